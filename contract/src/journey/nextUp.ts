import { DAY_MS, MINUTE_MS } from '../time/time';
import type { ItineraryItem } from '../trip/trip';

/** How long an item with no end stays under way, and how long any item leads once it has begun. */
export const LINGER_MS = 15 * MINUTE_MS;

export type Timed = Pick<ItineraryItem, 'type' | 'dueAt' | 'endAt'> &
  Partial<Pick<ItineraryItem, 'flightStatus'>>;

export interface NextUp<T> {
  /** What is under way. */
  now: T | null;
  /** The next start, which whatever is under way never hides. */
  next: T | null;
  /** The one of the two that needs the person's attention. */
  lead: T;
}

function delayMs({ dueAt, flightStatus }: Timed): number {
  const estimate = flightStatus?.status === 'cancelled' ? null : flightStatus?.departureEstimated;
  return estimate ? Math.max(0, Date.parse(estimate) - Date.parse(dueAt)) : 0;
}

function leadsUntil(item: Timed): number {
  return Date.parse(item.dueAt) + delayMs(item) + LINGER_MS;
}

/** When an item is over. A delayed flight stays until it lands; a stay is not "under way" for three nights. */
export function overAt(item: Timed): number {
  const { type, dueAt, endAt, flightStatus } = item;
  if (!endAt || endAt <= dueAt || type === 'hotel') return leadsUntil(item);
  const landing = flightStatus?.status === 'cancelled' ? null : flightStatus?.arrivalEstimated;
  const planned = Date.parse(endAt);
  return landing ? Math.max(planned, Date.parse(landing)) : planned + delayMs(item);
}

/** A hotel's hours are a window, so at the same minute a fixed time comes first. */
function byStart(a: Timed, b: Timed): number {
  return Date.parse(a.dueAt) - Date.parse(b.dueAt) || Number(a.type === 'hotel') - Number(b.type === 'hotel');
}

/** A flight outranks what was planned for after its landing; otherwise the latest start is what is happening. */
function byPresence(a: Timed, b: Timed): number {
  const rank = ({ type }: Timed) => (type === 'flight' ? 0 : type === 'hotel' ? 2 : 1);
  return rank(a) - rank(b) || Date.parse(b.dueAt) - Date.parse(a.dueAt);
}

/**
 * What a person must know now, from their items of any number of weekends, in any order. A countdown runs to
 * the scheduled time even when a flight is delayed, since bag drop may not move.
 */
export function nextUp<T extends Timed>(items: readonly T[], nowMs: number): NextUp<T> | null {
  const hasBegun = (item: T) => Date.parse(item.dueAt) <= nowMs;
  const now = items.filter((item) => hasBegun(item) && nowMs < overAt(item)).sort(byPresence)[0] ?? null;
  const next = items.filter((item) => !hasBegun(item)).sort(byStart)[0] ?? null;
  if (!now) return next && { now, next, lead: next };

  const isSettled = nowMs >= leadsUntil(now) && now.flightStatus?.status !== 'cancelled';
  const nextIsNear = next !== null && Date.parse(next.dueAt) - overAt(now) < DAY_MS;
  return { now, next, lead: isSettled && nextIsNear ? next : now };
}
