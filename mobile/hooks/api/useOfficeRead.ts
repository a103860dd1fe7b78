import { useOwnScope } from '../useScope';
import { useRead, type Read, type ReadSettings } from './useRead';

/** Reads as the account itself. The whole team's data is never stored on a device. */
export function useOfficeRead<T>(path: string, { params, enabled }: ReadSettings = {}): Read<T> {
  return useRead<T>({ scope: useOwnScope(), path, params, stored: false }, enabled);
}
