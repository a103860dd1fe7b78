import { showToast } from '@/lib/feedback/toast';
import { chooseDrafting } from '@/lib/office/draftMode';
import { dropDraftStep, planAfterEdit, sendEdit, type PlanEdit } from '@/lib/office/planWrites';
import { useOfficePlan } from './useOfficePlan';
import { usePlanAction } from './usePlanAction';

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
    if (outcome?.went === 'draft') {
      // Undoing a draft's only edit must not make the next one live.
      chooseDrafting(weekendId, true);
      const onPress = (): void => void run((api) => dropDraftStep(api, weekendId, outcome.step.id));
      showToast({
        message: edit.proposal ? 'The proposal is in your draft.' : 'Added to your draft.',
        action: { label: 'Undo', onPress },
      });
    }
    return outcome !== undefined && outcome.went !== 'nowhere';
  };

  return { submit, busy };
}
