import { sameValue } from '@crew-travel/contract/common/sameValue';
import { anchorsOf, itemsById, minutesBetween, startingAt, UNLINKED } from '@crew-travel/contract/plan/links';
import type { Link } from '@crew-travel/contract/plan/linkWords';
import { momentAt } from '@crew-travel/contract/plan/moments';
import type { ItemFields, Moment, PlanItem } from '@crew-travel/contract/plan/plan';
import { MINUTE_MS, toInstant } from '@crew-travel/contract/time/time';
import { formOf, readEdge, zoneOfEdge, type FormContext, type ItemForm } from './itemForm';

// In the editor the start that is shown is always the one that is saved, and a link's gap is read from it.

const BESIDE_A_FLIGHT = {
  end: { usual: 60, least: 0, most: 4 * 60 },
  start: { usual: -3 * 60, least: -8 * 60, most: -1 },
};
const MOST_OFFERED = 3;

/** The links that a transfer beside a flight most likely wants: at its own time or, with none yet, the usual one. */
export function offeredLinks(
  form: ItemForm,
  start: Moment | null,
  items: readonly PlanItem[],
): [Link, PlanItem][] {
  const { type, assigneeIds } = form;
  const flights = items.filter(
    (item) =>
      type === 'transfer' &&
      item.type === 'flight' &&
      item.assigneeIds.some((userId) => assigneeIds.length === 0 || assigneeIds.includes(userId)),
  );
  return (['end', 'start'] as const)
    .flatMap((edge) =>
      flights.flatMap((flight): [Link, PlanItem][] => {
        const [moment, { usual, least, most }] = [flight[edge], BESIDE_A_FLIGHT[edge]];
        if (!moment || (!start && !moment.wall.startsWith(form.start.date))) return [];
        const minutes = start ? minutesBetween(moment, start) : usual;
        return minutes >= least && minutes <= most ? [[{ itemId: flight.id, edge, minutes }, flight]] : [];
      }),
    )
    .sort(([a], [b]) => Math.abs(a.minutes) - Math.abs(b.minutes))
    .slice(0, MOST_OFFERED);
}

/** Everything but the item itself and what follows it. */
export function possibleAnchors(itemId: string, items: readonly PlanItem[]): PlanItem[] {
  const byId = itemsById(items);
  return items.filter((item) => ![item, ...anchorsOf(item, byId)].some(({ id }) => id === itemId));
}

/** The form's times, moved so that it starts some minutes from a moment. */
export function timesFrom(
  form: ItemForm,
  moment: Moment,
  minutes: number,
  context: FormContext,
): Partial<ItemForm> {
  const startMs = Date.parse(moment.at) + minutes * MINUTE_MS;
  const typed = readEdge(form, 'start', context).moment;
  const where = zoneOfEdge(form, 'start', context) ?? moment;
  const ends = typed && readEdge(form, 'end', context).moment;
  const { start, end, startedOn } = formOf(
    startingAt({ start: typed ?? momentAt(toInstant(startMs), where), end: ends }, startMs),
  );
  return { start, startedOn, ...(ends && { end }) };
}

/** Gives a new or edited link the gap that is shown. An untouched one is left to `withLinksKept`. */
export function linkedAsTyped(
  item: ItemFields,
  original: ItemFields | undefined,
  items: readonly PlanItem[],
): ItemFields {
  const { follows, delayMinutes } = item;
  if (sameValue([follows, delayMinutes], [original?.follows, original?.delayMinutes])) return item;
  const edge = follows && items.find(({ id }) => id === follows.itemId)?.[follows.edge];
  if (!follows || !edge) return { ...item, ...UNLINKED };
  return { ...item, follows: { ...follows, minutes: minutesBetween(edge, item.start) - delayMinutes } };
}
