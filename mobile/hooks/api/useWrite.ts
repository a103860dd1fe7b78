import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { shallowEqual } from 'react-redux';
import { useOwnScope, useScope } from '@/hooks/session/useScope';
import type { ApiClient } from '@/lib/api/client';
import { ApiError, errorWords, isOffline } from '@/lib/api/errors';
import { showToast } from '@/lib/feedback/toast';
import { entriesOf } from '@/lib/queue/entriesOf';
import type { AddOptions, QueueEntry, QueueKind } from '@/lib/queue/types';
import { runtime } from '@/lib/runtime';
import { useAppState } from '@/store/hooks';
import type { KeyFilter } from '@/lib/query/travelKeys';

interface WriteSettings {
  /** What to read again afterwards. Left out, every read on screen is. */
  refresh?: KeyFilter[];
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

export type Send<Result> = (api: ApiClient) => Promise<Result>;
export type Outcome<Result> = Promise<{ result: Result } | undefined>;

export interface OfficeAction {
  /** Sends a write and reads again what it touches. A failure is left to the caller, to show in its form. */
  write: <Result>(send: Send<Result>) => Promise<Result>;
  /** The same, but a failure is shown, and gives undefined. */
  run: <Result>(send: Send<Result>) => Outcome<Result>;
  busy: boolean;
}

// With no answer, nobody knows whether the write arrived. Each Office write is therefore safe to repeat.
const NO_ANSWER = 'No answer from the server. Check your connection and try again: nothing is saved twice.';

/** The way in which the Office writes. `refresh` names what is read again before a write ends. */
export function useOfficeAction(...refresh: KeyFilter[]): OfficeAction {
  const { mutateAsync, isPending } = useOnlineWrite((api, send: Send<unknown>) => send(api), { refresh });
  const write: OfficeAction['write'] = <Result>(send: Send<Result>) =>
    (mutateAsync(send) as Promise<Result>).catch((error: unknown) => {
      throw isOffline(error) ? new ApiError(0, 'offline', NO_ANSWER) : error;
    });
  const run: OfficeAction['run'] = (send) =>
    write(send).then(
      (result) => ({ result }),
      (error: unknown) => void showToast({ tone: 'error', message: errorWords(error) }),
    );
  return { write, run, busy: isPending };
}

export interface Queued<Payload> {
  /** Pending and refused entries of the person on screen, oldest first. */
  entries: QueueEntry<Payload>[];
  add(payload: Payload, options?: AddOptions): Promise<QueueEntry<Payload>>;
  retry(id: string): Promise<void>;
  discard(id: string): Promise<void>;
}

export function useQueue<Payload, Result>(kind: QueueKind<Payload, Result>): Queued<Payload> {
  const scope = useScope();
  return {
    entries: useAppState((state) => entriesOf(state.queue, kind, scope), shallowEqual),
    add: (payload, options) => runtime.queue.add(kind, scope, payload, options),
    retry: runtime.queue.retry,
    discard: runtime.queue.discard,
  };
}
