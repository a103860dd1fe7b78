import { namesOf } from '@crew-travel/contract/plan/fields';
import { ITEM_FIELDS, TYPE_NAMES } from '@crew-travel/contract/plan/itemFields';
import { operationDescriber } from '@crew-travel/contract/plan/operationWords';
import type { ItemFields, PlanItem } from '@crew-travel/contract/plan/plan';
import { operationsFor } from '@crew-travel/contract/plan/planOperations';
import { askToConfirm } from '../feedback/confirm';
import type { OfficeView } from '../office/officeView';
import { hasDetail, type ItemForm } from './itemForm';

/** Lists what the form still holds and the chosen type has no place for, such as a flight's seats, and asks. */
export async function mayDropDetails(
  form: ItemForm,
  item: PlanItem,
  original: ItemFields | undefined,
  { plan, nameOf }: OfficeView,
): Promise<boolean> {
  const hidden = namesOf(ITEM_FIELDS).filter((name) => form[name] && !hasDetail(form, name, original));
  const whole = { ...item, ...Object.fromEntries(hidden.map((name) => [name, form[name]])) };
  const lines = operationsFor('item', whole, item).flatMap(
    (loss) => operationDescriber(plan, nameOf)(loss).lines,
  );
  if (lines.length === 0) return true;
  return askToConfirm({
    title: `Change its type to ${TYPE_NAMES[item.type]}?`,
    message: ['That type has no place for these details:', ...lines].join('\n'),
    confirmLabel: 'Drop them and save',
    cancelLabel: 'Keep editing',
    destructive: true,
  });
}
