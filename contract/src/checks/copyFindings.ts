import { labelOf } from '../plan/fields';
import { ITEM_FIELDS } from '../plan/itemFields';
import type { Plan, PlanItem } from '../plan/plan';
import { readingOf, UNBOOKED_HOTEL, type NotKept } from '../plan/planCopy';
import { listInWords } from '../text/counts';
import { landingOf, newFinding, type Finding } from './finding';

function lossInWords(item: PlanItem, { field, was, left }: NotKept): string {
  const label = labelOf(ITEM_FIELDS[field], item.type).toLowerCase();
  if (!left) return `its ${label} (was ${was})`;
  const why = was === left ? `${was} happens twice that night` : `now ${left}, as the clocks skip ${was}`;
  return `its ${label} (${why})`;
}

/** What a copy of a weekend could not keep, until the office has entered it. */
export function leftByCopy({ weekend, items, hotels }: Plan): Finding[] {
  const ofItems = items.flatMap((item) => {
    const open = item.notKept?.filter(({ field, left }) => readingOf(item, field) === left) ?? [];
    if (open.length === 0) return [];
    return newFinding({
      key: `notKept ${item.id} ${open.map(({ field }) => field).join(' ')}`,
      kind: 'notKept',
      message: `${item.title} was copied without ${listInWords(open.map((loss) => lossInWords(item, loss)))}.`,
      userIds: item.assigneeIds,
      itemIds: [item.id],
      at: item.start.at,
      cause: landingOf(item),
    });
  });
  const ofHotels = hotels
    .filter(({ name }) => name.startsWith(UNBOOKED_HOTEL))
    .map(({ id, name }) =>
      newFinding({
        key: `hotelNotKept ${id}`,
        kind: 'hotelNotKept',
        message: `The rooms of “${name}” were copied without their hotel. Enter its name and address.`,
        at: weekend.startDate,
        until: weekend.endDate,
      }),
    );
  return [...ofItems, ...ofHotels];
}
