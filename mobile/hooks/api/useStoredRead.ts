import { useScope } from '../useScope';
import { useRead, type Read, type ReadSettings } from './useRead';

/** Reads as the person on screen. The answer is stored, and shown before any network call. */
export function useStoredRead<T>(path: string, { params, enabled }: ReadSettings = {}): Read<T> {
  return useRead<T>({ scope: useScope(), path, params, stored: true }, enabled);
}
