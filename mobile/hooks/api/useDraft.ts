import type { Conflict, HistoryEntry } from '@crew-travel/contract/plan/planChanges';
import { draftAfterSettling } from '@crew-travel/contract/plan/settleConflicts';
import { counted } from '@crew-travel/contract/text/counts';
import { travelPaths } from '@/lib/api/travelPaths';
import { draftKeeping } from '@/lib/board/bulkEdits';
import { askToConfirm } from '@/lib/feedback/confirm';
import { chooseDrafting } from '@/lib/office/draftMode';
import { applyLinked } from '@/lib/office/linkedPlan';
import type { OfficeView } from '@/lib/office/officeView';
import { dropDraftStep, rewriteDraft } from '@/lib/office/planWrites';
import { sendOnce } from '@/lib/api/sendOnce';
import { usePlanAction } from './usePlan';

export interface DraftActions {
  publish: (postToChat: boolean) => Promise<boolean>;
  /** Asks first, unless the draft is empty. */
  discard: () => Promise<boolean>;
  dropStep: (stepId: string) => Promise<unknown>;
  /** Takes back the draft's deletion of an item. */
  restore: (itemId: string) => Promise<void>;
  settle: (conflicts: Conflict[], keep: 'mine' | 'theirs') => Promise<unknown>;
  busy: boolean;
}

export function useDraftActions(office: OfficeView): DraftActions {
  const { live, draft } = office;
  const weekendId = live.weekend.id;
  const { run, announce, busy } = usePlanAction(weekendId);
  const stepIds = draft.map(({ id }) => id);

  const publish = async (postToChat: boolean): Promise<boolean> => {
    const done = await run(
      (api) =>
        sendOnce([weekendId, 'publish', stepIds], (id) =>
          api.post<HistoryEntry>(travelPaths.plan.publish(weekendId), { id, postToChat }),
        ),
      (read) => ({
        ...read,
        plan: applyLinked(
          read,
          read.draft.flatMap((step) => step.operations),
        ).plan,
        draft: [],
      }),
    );
    // With no answer too: a draft that is still there keeps drafting on, and one that was published must not.
    chooseDrafting(weekendId, false);
    if (done) announce('Published', done.result);
    return done !== undefined;
  };

  const discard = async (): Promise<boolean> => {
    if (draft.length > 0) {
      const sure = await askToConfirm({
        title: 'Discard the draft?',
        message: `Its ${counted(draft.length, 'edit')} will be lost. The live plan stays as it is.`,
        confirmLabel: 'Discard',
        destructive: true,
      });
      if (!sure || !(await run((api) => api.delete(travelPaths.plan.draft(weekendId))))) return false;
    }
    chooseDrafting(weekendId, false);
    return true;
  };

  /** Emptying the draft by hand must not make the next edit live. */
  const revise: typeof run = (send) => {
    chooseDrafting(weekendId, true);
    return run(send);
  };

  const settle: DraftActions['settle'] = (conflicts, keep) =>
    revise((api) =>
      rewriteDraft(api, weekendId, (now) => [
        ...draftAfterSettling(draft, conflicts, keep).filter(({ id }) =>
          now.draft.some((step) => step.id === id),
        ),
        ...now.draft.filter(({ id }) => !stepIds.includes(id)),
      ]),
    );

  const restore: DraftActions['restore'] = async (itemId) => {
    await revise((api) => rewriteDraft(api, weekendId, (now) => draftKeeping(now.draft, itemId)));
  };

  return {
    publish,
    restore,
    discard,
    settle,
    busy,
    dropStep: (stepId) => revise((api) => dropDraftStep(api, office, stepId)),
  };
}
