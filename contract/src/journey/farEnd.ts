import type { Weekend } from '../plan/weekends';
import { DAY_MS, HOUR_MS, MINUTE_MS, offsetMinutes } from '../time/time';
import type { FindAirport } from './overland';
import type { Passage } from './route';
import { duringWeekend, endZoneOf, isDuty, isTransfer, plannedEndOf, sameClocks, type Step } from './steps';
import {
  goesToAirport,
  goesToHotel,
  namesAirport,
  namesEndOfRide,
  namesVenue,
  soundsLikeBase,
  soundsLikeDeparture,
  soundsLikeVenue,
} from './wordSigns';

/** A call or a transfer this long before a flight may be the start of that journey. */
const SETTING_OFF_MS = { least: 30 * MINUTE_MS, most: 6 * HOUR_MS };
/** Hardly any flight leaves between midnight and this time of day. */
const FIRST_FLIGHTS_MS = 6 * HOUR_MS;

/** What only the office knows. With it the journey finds more; it never finds otherwise. */
export interface Knowledge {
  findAirport?: FindAirport | undefined;
  /** The ids of items that others attend while they are known to be at the venue. */
  seenAtVenue?: ReadonlySet<string>;
}

export interface Approach extends Knowledge {
  passage: Passage;
  /** The weekend that it brings them to. */
  reaches: Weekend | undefined;
  /** Nothing before this was planned for the far end: they were on their way, or meant to be. */
  notBeforeMs: number;
}

/** Given when no transfer meets the landing as it is now planned. */
export interface UnmetLanding {
  /** The start of the last duty at the far end that the landing is too late for. */
  missedWorkMs: number;
}

export function isPlainlyAtVenue({ item, weekend }: Step, { seenAtVenue }: Knowledge): boolean {
  if (item.startZone !== weekend.timezone || soundsLikeBase(item)) return false;
  return seenAtVenue?.has(item.id) === true || soundsLikeVenue(item) || namesVenue(item, weekend.venue);
}

/** A ride that is timed to catch the flight, and is linked to it or too early in the day to have met another. */
function catchesFlight({ item, plannedStartMs }: Step, { first, last }: Passage): boolean {
  if (item.follows?.itemId === first.item.id && item.follows.edge === 'start') return true;
  const leadMs = first.plannedStartMs - plannedStartMs;
  if (leadMs < SETTING_OFF_MS.least || leadMs > SETTING_OFF_MS.most) return false;
  const otherLeftMs = plannedStartMs - (plannedEndOf(last) - first.plannedStartMs);
  return (
    (otherLeftMs + offsetMinutes(otherLeftMs, first.item.startZone) * MINUTE_MS) % DAY_MS < FIRST_FLIGHTS_MS
  );
}

/**
 * Whether a step, due while the person is still on the ground short of where they are flying to, takes place at that
 * far end. Most items carry the weekend's zone only because nobody chose another, so that zone proves little.
 */
export function isAtFarEnd(step: Step, approach: Approach, unmet?: UnmetLanding): boolean {
  const { item, weekend, plannedStartMs } = step;
  const { passage, reaches, findAirport } = approach;
  const { first, last } = passage;
  const wasAfterLanding = last.plannedEndMs !== null && plannedStartMs >= last.plannedEndMs;
  const hasOwnZone = item.startZone !== weekend.timezone;
  if (!(hasOwnZone || wasAfterLanding || weekend === reaches) || goesToAirport(item)) return false;
  if (hasOwnZone)
    return item.startZone === endZoneOf(last) && (wasAfterLanding || item.startZone !== first.item.startZone);
  if (wasAfterLanding) return reaches !== undefined || (isTransfer(step) && !goesToHotel(item));
  if (weekend !== reaches || plannedStartMs < approach.notBeforeMs) return false;

  const leaves = passage.flights.find(({ startMs }) => startMs > plannedStartMs) ?? last;
  if (soundsLikeBase(item) || soundsLikeDeparture(item) || namesAirport(item, leaves.item.from, findAirport))
    return false;
  if (approach.seenAtVenue?.has(item.id)) return true;

  const leadMs = first.plannedStartMs - plannedStartMs;
  const isOnEventDay = duringWeekend(weekend)(step);
  if (!isOnEventDay && leadMs > (isDuty(step) ? DAY_MS : 2 * DAY_MS)) return false;
  if (isPlainlyAtVenue(step, approach)) return true;
  if (namesAirport({ title: '', location: item.location }, last.item.to, findAirport)) return true;
  const isTooLateToSetOff = first.plannedStartMs - plannedEndOf(step) < SETTING_OFF_MS.least;
  if (isDuty(step)) {
    const aheadMinutes =
      offsetMinutes(plannedStartMs, item.startZone) - offsetMinutes(plannedStartMs, first.item.startZone);
    // Its time may have been meant on the clock at home.
    const leastLeadMs = leadMs - Math.max(0, aheadMinutes) * MINUTE_MS;
    return leadMs < SETTING_OFF_MS.least || (isOnEventDay && leastLeadMs > SETTING_OFF_MS.most);
  }

  // A transfer that was left behind when the flight moved leaves the landing unmet.
  if (!unmet) return false;
  if (goesToHotel(item) || (leaves === first && isTooLateToSetOff)) return true;
  if (catchesFlight(step, passage)) return false;
  if (namesAirport(item, last.item.to, findAirport)) return true;
  // Without the airport's name, "Taxi to Heathrow" would pass for one.
  const origin = findAirport?.(leaves.item.from ?? '');
  if (!origin) return false;
  if (plannedStartMs < unmet.missedWorkMs) return true;
  const startsElsewhere = item.location !== '' && !namesEndOfRide(item);
  return !startsElsewhere && !sameClocks(plannedStartMs, item.startZone, origin.zone);
}
