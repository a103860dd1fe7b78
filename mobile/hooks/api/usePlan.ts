import type { OfficePlan } from '@crew-travel/contract/flights/officePlan';
import type { HistoryDetail, HistoryEntry, LiveChange } from '@crew-travel/contract/plan/planChanges';
import { countedPeople } from '@crew-travel/contract/text/counts';
import { useMemo } from 'react';
import { useOwnScope } from '@/hooks/session/useScope';
import { travelPaths } from '@/lib/api/travelPaths';
import { sendOnce } from '@/lib/api/sendOnce';
import { showToast } from '@/lib/feedback/toast';
import { chooseDrafting } from '@/lib/office/draftMode';
import { officeViewOf, type OfficeView } from '@/lib/office/officeView';
import { dropDraftStep, planAfterEdit, sendEdit, undoChange, type PlanEdit } from '@/lib/office/planWrites';
import type { Held } from '@/lib/query/reads';
import { runtime } from '@/lib/runtime';
import { travelKeys } from '@/lib/query/travelKeys';
import { useAppState } from '@/store/hooks';
import { useOfficeAction, type Outcome, type Send } from './useWrite';
import { useOfficeRead, type Read } from './useRead';

export interface OfficePlanRead {
  office: OfficeView | undefined;
  /** The last attempt's failure. What was read before it stays in `office`. */
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** A weekend's whole plan, with this coordinator's draft applied, and the team's people. */
export function useOfficePlan(weekendId: string): OfficePlanRead {
  const plan = useOfficeRead(travelKeys.plan(weekendId));
  const people = useOfficeRead(travelKeys.people);
  const chosen = useAppState(({ choices }) => choices.drafting[weekendId] ?? false);
  const office = useMemo(
    () => plan.data && people.data && officeViewOf(plan.data, people.data, chosen),
    [plan.data, people.data, chosen],
  );
  return {
    office,
    error: plan.error ?? people.error,
    refetch: () => Promise.all([plan.refetch(), people.refetch()]),
  };
}

export function useStartDraft(weekendId: string): () => void {
  return () => chooseDrafting(weekendId, true);
}

export const HISTORY_PAGE = 50;

/** One page of changes, newest first, from just below the number `before`. */
export function usePlanHistory(weekendId: string, before?: number): Read<HistoryEntry[]> {
  return useOfficeRead(travelKeys.history(weekendId, { before, limit: HISTORY_PAGE }));
}

export function usePlanChange(weekendId: string, changeId: string): Read<HistoryDetail> {
  return useOfficeRead(travelKeys.change(weekendId, changeId));
}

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
  affectedCount === 0
    ? 'No itinerary changed, so nobody was notified.'
    : `The plan changed for ${countedPeople(affectedCount)}.`;

export function usePlanAction(weekendId: string): PlanAction {
  const scope = useOwnScope();
  const action = useOfficeAction();
  const key = travelKeys.plan(weekendId);

  async function showPlan(change: (read: OfficePlan) => OfficePlan): Promise<void> {
    const { client, options } = runtime.reads;
    const { queryKey } = options({ scope, key, stored: false });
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
        await (planAfter ? showPlan((read) => planAfter(read, result)) : runtime.reads.refresh(key));
        return result;
      } finally {
        // The check and the receipts take longest to work out, and nobody need wait for them.
        void runtime.reads.refresh(travelKeys.allOfWeekend(weekendId));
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

export interface PlanWriter {
  /** True once the edit is saved, or if it changes nothing. It reports success, conflicts and errors itself. */
  submit: (edit: PlanEdit) => Promise<boolean>;
  busy: boolean;
}

/** The one way in which a screen changes the plan: live, or into the draft while drafting. */
export function usePlanWriter(weekendId: string): PlanWriter {
  const { office } = useOfficePlan(weekendId);
  const { run, announce, busy } = usePlanAction(weekendId);

  const submit = async (edit: PlanEdit): Promise<boolean> => {
    if (edit.operations.length === 0) return true;
    if (!office || busy) return false;
    const outcome = (await run((api) => sendEdit(api, office, edit), planAfterEdit))?.result;
    if (outcome?.went === 'live') announce('Saved', outcome.entry);
    if (outcome?.went === 'already') showToast('That was saved the first time.');
    if (outcome?.went === 'nowhere') showToast('Kept theirs. There was nothing else to save.');
    if (outcome?.went === 'draft') {
      // Undoing a draft's only edit must not make the next one live.
      chooseDrafting(weekendId, true);
      const onPress = (): void => void run((api) => dropDraftStep(api, office, outcome.step.id));
      showToast({
        message: edit.proposal ? 'The proposal is in your draft.' : 'Added to your draft.',
        action: { label: 'Undo', onPress },
      });
    }
    return outcome !== undefined;
  };

  return { submit, busy };
}

/** Changes this weekend and another together, live. `submit` reports success and errors itself. */
export function usePairedChange(weekendId: string): {
  submit: (change: Omit<LiveChange, 'id'>) => Promise<boolean>;
  busy: boolean;
} {
  const { run, undo, busy } = usePlanAction(weekendId);
  const submit = async (change: Omit<LiveChange, 'id'>): Promise<boolean> => {
    const done = await run((api) =>
      sendOnce([weekendId, change], (id) =>
        api.post<HistoryEntry>(travelPaths.plan.changes(weekendId), { ...change, id }),
      ),
    );
    if (change.alongWith) void runtime.reads.refresh(travelKeys.allOfWeekend(change.alongWith.weekendId));
    if (!done) return false;
    const { id, number } = done.result;
    showToast({
      message: 'Saved in both weekends.',
      action: number > 0 ? { label: 'Undo', onPress: () => void undo(id) } : undefined,
    });
    return true;
  };
  return { submit, busy };
}
