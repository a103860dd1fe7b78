import { scopeId, type Scope } from '@/store/scope';
import type { Params } from '../api/client';

export type ScopedKey = readonly [scope: string, ...parts: unknown[]];

/** Every cache key starts with the server, the account and the person acted for. */
export function scopedKey(scope: Scope, ...parts: unknown[]): ScopedKey {
  return [scopeId(scope), ...parts];
}

export function readKey(scope: Scope, path: string, stored: boolean, params: Params = {}): ScopedKey {
  return scopedKey(scope, path, stored ? 'stored' : 'live', params);
}

/** Whether a key's path, which follows its scope, is `prefix` or lies beneath it. */
export function isBeneath(path: unknown, prefix: string): boolean {
  return typeof path === 'string' && path.startsWith(prefix) && /^($|[/?])/.test(path.slice(prefix.length));
}
