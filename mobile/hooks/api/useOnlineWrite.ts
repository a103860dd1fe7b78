import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ApiClient } from '@/lib/api/client';
import { ApiError } from '@/lib/api/errors';
import { runtime } from '@/lib/runtime';
import { useOwnScope, useScope } from '../useScope';

interface WriteSettings {
  /** Path prefixes to read again afterwards. Left out, every read on screen is. */
  refresh?: string[];
  /** Send as the person on screen rather than as the account. */
  acting?: boolean;
}

/** A write that is not queued: without a connection it fails, and its error says so. */
export function useOnlineWrite<Result, Input = void>(
  send: (api: ApiClient, input: Input) => Promise<Result>,
  { refresh, acting = false }: WriteSettings = {},
): UseMutationResult<Result, Error, Input> {
  const onScreen = useScope();
  const own = useOwnScope();
  return useMutation({
    mutationFn: (input: Input) => send(runtime.api(acting ? onScreen : own), input),
    async onSettled(_, error) {
      // After a conflict, what is on screen is known to be old.
      const isOutdated = !error || (error instanceof ApiError && error.status === 409);
      if (isOutdated && refresh?.length !== 0) await runtime.reads.refresh(...(refresh ?? []));
    },
  });
}
