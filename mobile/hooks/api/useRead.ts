import { hashKey, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useOwnScope, useScope } from '@/hooks/session/useScope';
import type { ReadSpec } from '@/lib/query/reads';
import { runtime } from '@/lib/runtime';
import type { ReadKey } from '@/lib/query/travelKeys';

export interface Read<T> {
  data: T | undefined;
  /** The last attempt's failure. What was read before it stays in `data`. */
  error: Error | null;
  /** There is nothing to show yet, and no failure. */
  isPending: boolean;
  /** Never of a stored read, whose refresh draws nothing again until it brings something. */
  isFetching: boolean;
  refetch(): Promise<unknown>;
  /** When the server last confirmed `data`, in epoch milliseconds. */
  updatedAt: number | undefined;
  /** `data` is stored on this device. */
  saved: boolean;
}

export function useRead<T>(spec: ReadSpec<T>, enabled = true): Read<T> {
  const options = runtime.reads.options<T>(spec);
  const query = useQuery({ ...options, enabled: enabled && spec.scope.accountId !== '' });

  // With nothing to show, the cache forgets a failure while it tries again, and every hint would flash a spinner.
  const [failure, setFailure] = useState<{ key: string; error: Error } | null>(null);
  const key = hashKey(options.queryKey);
  if (!query.data && query.error && failure?.error !== query.error) setFailure({ key, error: query.error });
  const error =
    query.error ?? (!query.data && query.isFetching && failure?.key === key ? failure.error : null);

  return {
    data: query.data?.value,
    error,
    isPending: !query.data && !error,
    isFetching: !spec.stored && query.isFetching,
    refetch() {
      const answer = query.refetch();
      setFailure(null);
      return answer;
    },
    updatedAt: query.data?.fetchedAt,
    saved: query.data?.saved ?? false,
  };
}

/** Reads as the person on screen. The answer is stored, and shown before any network call. */
export function useStoredRead<T>(key: ReadKey<T>, enabled = true): Read<T> {
  return useRead<T>({ scope: useScope(), key, stored: true }, enabled);
}

/** Reads as the account itself. The whole team's data is never stored on a device. */
export function useOfficeRead<T>(key: ReadKey<T>, enabled = true): Read<T> {
  return useRead<T>({ scope: useOwnScope(), key, stored: false }, enabled);
}
