import { FieldError } from '@crew-travel/contract/common/fieldError';
import type { PlanItem } from '@crew-travel/contract/plan/plan';
import { countedPeople } from '@crew-travel/contract/text/counts';
import { deleting, itemsInWords } from '@/lib/board/bulkEdits';
import { askToConfirm } from '@/lib/feedback/confirm';
import { showToast } from '@/lib/feedback/toast';
import type { OfficeView } from '@/lib/office/officeView';
import type { PlanEdit } from '@/lib/office/planWrites';
import { usePlanWriter } from '@/hooks/api/usePlan';
import type { BoardActions } from './useBoardState';

export interface BulkEdits {
  /** Saves an edit, then closes the open drawer and ends the selection. */
  apply: (makeEdit: () => PlanEdit) => Promise<void>;
  remove: (items: PlanItem[]) => Promise<void>;
  busy: boolean;
}

function editOrRefusal(makeEdit: () => PlanEdit): PlanEdit | FieldError {
  try {
    return makeEdit();
  } catch (error) {
    if (error instanceof FieldError) return error;
    throw error;
  }
}

export function useBulkEdits(office: OfficeView, actions: BoardActions): BulkEdits {
  const { submit, busy } = usePlanWriter(office.plan.weekend.id);

  const apply: BulkEdits['apply'] = async (makeEdit) => {
    const edit = editOrRefusal(makeEdit);
    if (edit instanceof FieldError) return showToast({ tone: 'error', message: edit.message });
    if (edit.operations.length === 0) showToast('Nothing to change: the plan already says that.');
    if (!(await submit(edit))) return;
    actions.open(null);
    actions.endSelection();
  };

  const remove: BulkEdits['remove'] = async (items) => {
    if (items.length === 0) return;
    const audience = new Set(items.flatMap((item) => item.assigneeIds)).size;
    const when = office.drafting ? 'once you publish' : 'at once';
    const told =
      audience === 0
        ? 'Nobody is on it, so nobody is told.'
        : `${countedPeople(audience)} will see the cancellation ${when}.`;
    const ids = new Set(items.map(({ id }) => id));
    const followers = office.plan.items.filter(
      ({ id, follows }) => follows && ids.has(follows.itemId) && !ids.has(id),
    );
    const sure = await askToConfirm({
      title: `Delete ${itemsInWords(items)}?`,
      message:
        followers.length > 0 ? `${told} ${itemsInWords(followers)} will be unlinked, and not move.` : told,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (sure) await apply(() => deleting(items));
  };

  return { apply, remove, busy };
}
