import { kilometresBetween } from '@crew-travel/contract/flights/distance';
import { takeOff } from '@crew-travel/contract/mending/itemEdits';
import type { PlanItem } from '@crew-travel/contract/plan/plan';
import { HOUR_MS } from '@crew-travel/contract/time/time';
import { appendTo } from '@crew-travel/contract/trip/personalPlan';
import { findAirport } from '../../../flightData/airports';
import { isSameFlight } from '../reading/segments';
import { askAbout, leaveOut } from './asking';
import type { Joining } from './drop';
import { flightInWords } from './flightRows';
import { plannedFlight, type Leg } from './settleLegs';

type Flight = Pick<PlanItem, 'from' | 'to' | 'start' | 'end'>;

const ONE_CITY_KM = 100;
const SAME_DAY_MS = 18 * HOUR_MS;
const NEXT_DAYS_MS = 54 * HOUR_MS;
const STATUS_WORDS = {
  confirmed: 'Confirmed',
  cancelled: 'Cancelled',
  waitlisted: 'On the waiting list',
  requested: 'Not confirmed yet',
  unknown: 'Not confirmed',
};

function inOneCity(a: string | null, b: string | null): boolean {
  const [first, second] = [findAirport(a ?? ''), findAirport(b ?? '')];
  return !!first && !!second && kilometresBetween(first, second) < ONE_CITY_KM;
}

const haveOneRoute = (a: Flight, b: Flight): boolean => inOneCity(a.from, b.from) && inOneCity(a.to, b.to);

/** Whether one person would take either flight, but hardly both. */
export function areAlternatives(a: Flight, b: Flight): boolean {
  const apartMs = Math.abs(Date.parse(a.start.at) - Date.parse(b.start.at));
  if (!a.from || !b.from || apartMs > NEXT_DAYS_MS) return false;
  const overlap = a.start.at < (b.end ?? b.start).at && b.start.at < (a.end ?? a.start).at;
  const shareAnEnd = inOneCity(a.from, b.from) || inOneCity(a.to, b.to);
  return overlap || haveOneRoute(a, b) || (shareAnEnd && apartMs < SAME_DAY_MS);
}

function disagree(a: Leg, b: Leg): boolean {
  if (a.entry === b.entry || a.entry.pass || b.entry.pass) return false;
  if (isSameFlight(a.segment, b.segment)) return (a.status === 'confirmed') !== (b.status === 'confirmed');
  const [first, second] = [a, b].map(({ segment, start, end }) => start && { ...segment, start, end });
  return !!first && !!second && areAlternatives(first, second);
}

/** A booking and its reissue may come in one drop, where nothing says which is the later. */
export function withoutOutdated(joining: Joining, legs: Leg[]): Leg[] {
  const legsOf = new Map<string, Leg[]>();
  const outdated = new Set<string>();
  const labelOf = ({ title, segment, status }: Leg): string =>
    `${title} ${segment.departureDate ?? ''} ${segment.departureTime ?? ''}: ${STATUS_WORDS[status].toLowerCase()}`;
  for (const leg of legs) {
    for (const { userId } of leg.tickets) {
      for (const other of (legsOf.get(userId) ?? []).filter((earlier) => disagree(earlier, leg))) {
        const labels = [labelOf(other), labelOf(leg)].sort();
        const answer = askAbout(joining, { ...leg, key: userId }, `either ${labels.join()}`, {
          message: `${other.entry.origin} and ${leg.entry.origin} disagree about ${joining.nameOf(userId)}. Which stands?`,
          choices: [
            ...labels.map((label) => [label, label] as const),
            ...(leg.status === other.status ? [['both', 'Both'] as const] : []),
          ],
        });
        for (const one of [other, leg])
          if (answer !== 'both' && answer !== labelOf(one)) outdated.add(`${one.key} ${userId}`);
      }
      appendTo(legsOf, userId, leg);
    }
  }
  return legs.map((leg) => ({
    ...leg,
    tickets: leg.tickets.filter(({ userId }) => !outdated.has(`${leg.key} ${userId}`)),
  }));
}

/** Asks whether people come off the flights that the drop cancels or replaces. Neither answer is safe to assume. */
export function offerMoves(
  joining: Joining,
  legs: Leg[],
  boardings: { leg: Leg; itemId: string; ticket: Leg['tickets'][number] }[],
): void {
  const { plan, items, losses, nameOf } = joining;
  const flightsOf = new Map<string, PlanItem[]>();
  for (const item of plan.items.filter(({ type }) => type === 'flight'))
    for (const userId of item.assigneeIds) appendTo(flightsOf, userId, item);
  const settled = new Set(boardings.map(({ itemId, ticket }) => `off ${itemId} ${ticket.userId}`));

  function offer(old: PlanItem, userId: string, leg: Leg, detail: string, safely?: 'stay'): void {
    const id = `off ${old.id} ${userId}`;
    if (settled.has(id)) return;
    settled.add(id);
    const answer = askAbout(joining, { ...leg, key: userId }, `off ${old.id}`, {
      message: `Take ${nameOf(userId)} off ${flightInWords(old)}? ${detail}.`,
      choices: [
        ['off', 'Take them off'],
        ['stay', leg.status === 'confirmed' ? 'Keep both flights' : 'Keep them on it'],
      ],
      safely,
    });
    if (answer !== 'off') return;
    losses.tell({ message: `${nameOf(userId)}’s place on ${flightInWords(old)}`, detail });
    takeOff(items, old.id, [userId]);
    const holdsWork = old.note || plan.items.some(({ follows }) => follows?.itemId === old.id);
    if (items.get(old.id)?.assigneeIds.length === 0 && !holdsWork) items.delete(old.id);
  }

  for (const { leg, itemId, ticket } of boardings) {
    const [flight, own = []] = [items.get(itemId), flightsOf.get(ticket.userId)];
    if (!flight) continue;
    const isNew = !own.some(({ id }) => id === itemId);
    const isReissued = (old: PlanItem): boolean =>
      isNew &&
      !!ticket.bookingRef &&
      haveOneRoute(old, flight) &&
      old.tickets.some(
        ({ userId, bookingRef }) => userId === ticket.userId && bookingRef === ticket.bookingRef,
      );
    for (const old of own.filter((item) => areAlternatives(item, flight) || isReissued(item)))
      offer(old, ticket.userId, leg, `Now booked on ${flightInWords(flight)}`, isNew ? undefined : 'stay');
  }
  for (const leg of legs.filter(({ status, tickets }) => status !== 'confirmed' && tickets.length > 0)) {
    const userIds = leg.tickets.map(({ userId }) => userId);
    leaveOut(joining, leg, `${STATUS_WORDS[leg.status]}: ${userIds.map(nameOf).join(', ')}`);
    for (const userId of userIds) {
      const old = plannedFlight(flightsOf.get(userId) ?? [], leg.segment);
      if (old) offer(old, userId, leg, `${STATUS_WORDS[leg.status]}, says ${leg.entry.origin}`);
    }
  }
}
