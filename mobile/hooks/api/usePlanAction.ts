import type { HistoryEntry } from '@crew-travel/contract/planChanges';
import type { ApiClient } from '@/lib/api/client';
import { errorWords } from '@/lib/api/errors';
import { boardPaths } from '@/lib/api/paths/board';
import { showToast } from '@/lib/feedback/toast';
import { countedPeople } from '@/lib/office/counted';
import { undoChange } from '@/lib/office/planWrites';
import { useOnlineWrite } from './useOnlineWrite';

export interface PlanAction {
  /** Runs a write and reads the weekend again. A failure is shown, and gives undefined. */
  run: <Result>(write: (api: ApiClient) => Promise<Result>) => Promise<{ result: Result } | undefined>;
  /** Says that a change is live and for how many, and offers to undo it. */
  announce: (verb: string, entry: HistoryEntry) => void;
  undo: (changeId: string) => Promise<boolean>;
  busy: boolean;
}

const reach = ({ affectedCount }: HistoryEntry): string =>
  affectedCount === 0 ? 'Nobody’s plan changed.' : `The plan changed for ${countedPeople(affectedCount)}.`;

export function usePlanAction(weekendId: string): PlanAction {
  const { mutateAsync, isPending } = useOnlineWrite(
    (api, write: (api: ApiClient) => Promise<unknown>) => write(api),
    { refresh: [boardPaths.weekend(weekendId)] },
  );

  const run: PlanAction['run'] = <Result>(write: (api: ApiClient) => Promise<Result>) =>
    mutateAsync(write).then(
      (result) => ({ result: result as Result }),
      (error: unknown) => void showToast({ tone: 'error', message: errorWords(error) }),
    );

  const undo = async (changeId: string): Promise<boolean> => {
    const done = await run((api) => undoChange(api, weekendId, changeId));
    if (done) showToast(`Undone. ${reach(done.result)}`);
    return done !== undefined;
  };

  const announce: PlanAction['announce'] = (verb, entry) =>
    showToast({
      message: `${verb}. ${reach(entry)}`,
      action: entry.number > 0 ? { label: 'Undo', onPress: () => void undo(entry.id) } : undefined,
    });

  return { run, announce, undo, busy: isPending };
}
