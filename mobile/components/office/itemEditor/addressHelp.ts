import { addressBook, leavesPlace } from '@crew-travel/contract/plan/places';
import type { Plan } from '@crew-travel/contract/plan/plan';
import { zoneOfEdge } from '@/lib/board/itemForm';
import type { ItemFormState } from './itemFormState';

/** Shows the address that the typed place already has in this weekend. */
export function addressHelp(
  plan: Plan,
  { form, context }: ItemFormState,
): { placeholder: string; hint: string } {
  const zone = zoneOfEdge(form, 'start', context)?.zone ?? context.weekendZone;
  const known = addressBook(plan)({ location: form.location, start: { zone } });
  const { original } = context;
  if (original?.address && original.address === form.address && leavesPlace(original, form, known))
    return {
      placeholder: known,
      hint: `This is the address of “${original.location}”, so saving takes it off this item.`,
    };
  return {
    placeholder: known,
    hint: known
      ? `“${form.location.trim()}” is at ${known}. Another address here corrects it for every item there.`
      : 'Gives crew Directions. Enter it once: every item of this weekend at the same place uses it.',
  };
}
