import type { OfficePlan } from '@crew-travel/contract/flights/officePlan';
import type { HistoryEntry } from '@crew-travel/contract/plan/planChanges';
import { boardPaths } from '@/lib/api/paths/board';
import { showToast } from '@/lib/feedback/toast';
import { countedPeople } from '@/lib/office/counted';
import { undoChange } from '@/lib/office/planWrites';
import type { Held } from '@/lib/query/reads';
import { runtime } from '@/lib/runtime';
import { useOwnScope } from '../useScope';
import { useOfficeAction, type Outcome, type Send } from './useOfficeAction';

export interface PlanAction {
  /**
   * Runs a write, and ends once the plan on screen shows it. `planAfter` says what the write did to the plan, which
   * saves waiting for the whole of it again. A failure is shown, and gives undefined.
   */
  run: <Result>(
    send: Send<Result>,
    planAfter?: (read: OfficePlan, result: Result) => OfficePlan,
  ) => Outcome<Result>;
  /** Says that a change is live and for how many, and offers to undo it. */
  announce: (verb: string, entry: HistoryEntry) => void;
  undo: (changeId: string) => Promise<boolean>;
  busy: boolean;
}

const reach = ({ affectedCount }: HistoryEntry): string =>
  affectedCount === 0 ? 'Nobody’s plan changed.' : `The plan changed for ${countedPeople(affectedCount)}.`;

export function usePlanAction(weekendId: string): PlanAction {
  const scope = useOwnScope();
  const action = useOfficeAction();
  const path = boardPaths.plan(weekendId);

  async function showPlan(change: (read: OfficePlan) => OfficePlan): Promise<void> {
    const { client, options } = runtime.reads;
    const { queryKey } = options<OfficePlan>({ scope, path, stored: false });
    // An answer still on its way may be from before the write.
    await client.cancelQueries({ queryKey, exact: true });
    client.setQueryData<Held<OfficePlan> | null>(
      queryKey,
      (held) => held && { ...held, value: change(held.value), etag: null },
    );
  }

  const run: PlanAction['run'] = (send, planAfter) =>
    action.run(async (api) => {
      try {
        const result = await send(api);
        await (planAfter ? showPlan((read) => planAfter(read, result)) : runtime.reads.refresh(path));
        return result;
      } finally {
        // The check and the receipts take longest to work out, and nobody need wait for them.
        void runtime.reads.refresh(boardPaths.weekend(weekendId));
      }
    });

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

  return { run, announce, undo, busy: action.busy };
}
