import { useQuery } from '@tanstack/react-query';
import type { Params } from '@/lib/api/client';
import type { ReadSpec } from '@/lib/query/reads';
import { runtime } from '@/lib/runtime';

export interface ReadSettings {
  params?: Params;
  enabled?: boolean;
}

export interface Read<T> {
  data: T | undefined;
  /** The last attempt's failure. What was read before it stays in `data`. */
  error: Error | null;
  /** There is nothing to show yet, and no failure. */
  isPending: boolean;
  isFetching: boolean;
  refetch(): Promise<unknown>;
  /** When the server last confirmed `data`, in epoch milliseconds. */
  updatedAt: number | undefined;
  /** `data` is stored on this device. */
  saved: boolean;
}

export function useRead<T>(spec: ReadSpec, enabled = true): Read<T> {
  const query = useQuery({
    ...runtime.reads.options<T>(spec),
    enabled: enabled && spec.scope.accountId !== '',
  });
  return {
    data: query.data?.value,
    error: query.error,
    isPending: !query.data && !query.error,
    isFetching: query.isFetching,
    refetch: () => query.refetch(),
    updatedAt: query.data?.fetchedAt,
    saved: query.data?.saved ?? false,
  };
}
