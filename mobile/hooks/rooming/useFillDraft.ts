import type { Plan } from '@crew-travel/contract/plan';
import { operationsBetween } from '@crew-travel/contract/planOperations';
import { showToast } from '@/lib/feedback/toast';
import { chooseDrafting } from '@/lib/office/draftMode';
import type { OfficeView } from '@/lib/office/officeView';
import { dropDraftStep, sendEdit } from '@/lib/office/planWrites';
import { usePlanAction } from '../api/usePlanAction';

/** Saves a proposal into the draft, whether or not the coordinator was drafting. */
export function useFillDraft(office: OfficeView): { propose(plan: Plan): Promise<boolean>; busy: boolean } {
  const weekendId = office.plan.weekend.id;
  const { run, busy } = usePlanAction(weekendId);

  const propose = async (plan: Plan): Promise<boolean> => {
    const edit = { summary: 'Filled the rooms', operations: operationsBetween(office.plan, plan) };
    const outcome = (await run((api) => sendEdit(api, { ...office, drafting: true }, edit)))?.result;
    if (outcome?.went !== 'draft') return false;
    chooseDrafting(weekendId, true);
    const onPress = (): void => void run((api) => dropDraftStep(api, weekendId, outcome.stepId));
    showToast({ message: 'The proposal is in your draft.', action: { label: 'Undo', onPress } });
    return true;
  };
  return { propose, busy };
}
