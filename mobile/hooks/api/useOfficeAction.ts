import type { ApiClient } from '@/lib/api/client';
import { ApiError, errorWords, isOffline } from '@/lib/api/errors';
import { showToast } from '@/lib/feedback/toast';
import { useOnlineWrite } from './useOnlineWrite';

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

/** The way in which the Office writes. `refresh` names the paths that are read again before a write ends. */
export function useOfficeAction(...refresh: string[]): OfficeAction {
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
