import { normaliseFlightNumber } from '../plan/flightNumber';
import type { PlanItem } from '../plan/plan';
import { HOUR_MS } from '../time/time';
import type { TravelDocument } from './documents';

/** The flight as it was when its pass was filed. */
export type PassedFlight = Pick<PlanItem, 'flightIata' | 'from' | 'to' | 'start'>;

/** A retiming keeps its passes, past midnight too. The same number a day later is another flight. */
const LONGEST_RETIMING_MS = 12 * HOUR_MS;

export function passedFlight({ flightIata, from, to, start }: PassedFlight): PassedFlight {
  return { flightIata, from, to, start };
}

/** Whether a pass still boards its owner. Filling in what the item lacked is no rebooking. */
export function passStillBoards(
  userId: string,
  was: PassedFlight | null,
  item: PlanItem | undefined,
): boolean {
  if (!item?.assigneeIds.includes(userId)) return false;
  if (!was) return true;
  return (
    (['flightIata', 'from', 'to'] as const).every((field) => !was[field] || was[field] === item[field]) &&
    (was.start.wall.slice(0, 10) === item.start.wall.slice(0, 10) ||
      Math.abs(Date.parse(was.start.at) - Date.parse(item.start.at)) < LONGEST_RETIMING_MS)
  );
}

/** One of the flights that a pass which was given none may be for. */
export type PossibleFlight = PassedFlight & Pick<PlanItem, 'id'>;

/** Those that the number or the airports in a pass's title do not rule out. */
export function fittingTitle<Flight extends PassedFlight>(flights: Flight[], title: string): Flight[] {
  const numbers = (title.match(/\b(?:[a-z][a-z\d]|\d[a-z]) ?\d{1,4}\b/gi) ?? []).map(normaliseFlightNumber);
  const [, start, end] = /\b([A-Z]{3})(?:\W{1,3}| to )([A-Z]{3})\b/.exec(title) ?? [];
  return flights.filter(
    ({ flightIata, from, to }) =>
      (numbers.length === 0 || numbers.includes(flightIata)) && (!start || (from === start && to === end)),
  );
}

export function possibleFlights(
  items: readonly PlanItem[],
  { userId, title }: Pick<TravelDocument, 'userId' | 'title'>,
): PossibleFlight[] {
  const own = items.filter(({ type, assigneeIds }) => type === 'flight' && assigneeIds.includes(userId));
  return fittingTitle(own, title).map((item) => ({ id: item.id, ...passedFlight(item) }));
}

export interface PassCount {
  held: number;
  /** Those aboard who have none. */
  missingIds: string[];
}

/** By item id, for each flight on which anybody has a pass. */
export function passCounts(
  items: readonly Pick<PlanItem, 'id' | 'type' | 'assigneeIds'>[],
  documents: readonly TravelDocument[],
): Map<string, PassCount> {
  const holders = new Set(
    documents.flatMap(({ category, isWithdrawn, itemId, userId }) =>
      category === 'boardingPass' && !isWithdrawn ? `${itemId} ${userId}` : [],
    ),
  );
  const counts = new Map<string, PassCount>();
  for (const { id, assigneeIds } of items.filter(({ type }) => type === 'flight')) {
    const missingIds = assigneeIds.filter((userId) => !holders.has(`${id} ${userId}`));
    const held = assigneeIds.length - missingIds.length;
    if (held > 0) counts.set(id, { held, missingIds });
  }
  return counts;
}

/** "Passes 28 of 30" */
export function passCountInWords({ held, missingIds }: PassCount): string {
  return `Passes ${held} of ${held + missingIds.length}`;
}
