import type { ApiClient } from '@/lib/api/client';
import { errorWords } from '@/lib/api/errors';
import { showToast } from '@/lib/feedback/toast';
import { useOnlineWrite } from './useOnlineWrite';

export interface OfficeAction {
  /** Runs a write and reads again what it touches. A failure is shown, and gives undefined. */
  run: <Result>(write: (api: ApiClient) => Promise<Result>) => Promise<{ result: Result } | undefined>;
  busy: boolean;
}

export function useOfficeAction(...refresh: string[]): OfficeAction {
  const { mutateAsync, isPending } = useOnlineWrite(
    (api, write: (api: ApiClient) => Promise<unknown>) => write(api),
    { refresh },
  );
  const run: OfficeAction['run'] = <Result>(write: (api: ApiClient) => Promise<Result>) =>
    mutateAsync(write).then(
      (result) => ({ result: result as Result }),
      (error: unknown) => void showToast({ tone: 'error', message: errorWords(error) }),
    );
  return { run, busy: isPending };
}
