import type { FlightStatus } from '../flights/flightStatus';
import type { Link } from '../plan/linkWords';
import type { Weekend } from '../plan/weekends';
import { DAY_MS, HOUR_MS, MINUTE_MS, offsetMinutes } from '../time/time';
import type { Entry } from '../trip/trip';
import { isHireCar } from './wordSigns';

/** How long a step with no end stays under way, and how long any step leads once it has begun. */
export const LINGER_MS = 15 * MINUTE_MS;
/** How long a flight with no landing time waits for news of its delay. */
const OPEN_DELAY_MS = 6 * HOUR_MS;

type Place = 'location' | 'startZone' | 'endZone' | 'from' | 'to';
export type JourneyItem = Pick<Entry, 'id' | 'type' | 'title' | 'dueAt' | 'endAt' | 'flightIata' | Place> & {
  flightStatus?: FlightStatus | null;
  /** Known only to the office. */
  follows?: Link | null;
  /** Its `timesOf`, where many journeys share the item. */
  times?: Times;
};

export interface Times {
  plannedStartMs: number;
  plannedEndMs: number | null;
  /** As now expected. A ride and a check-in wait for a late landing. */
  startMs: number;
  endMs: number | null;
  /** The earlier of planned and expected, since bag drop may not move. Reminders and countdowns go by it. */
  readyMs: number;
  /** Delayed with no new time, so nobody knows whether it has left. */
  awaitsNews: boolean;
}

/** What is broken about a step. The `cause` is a flight. */
export type Trouble<Item> =
  | { kind: 'cancelled'; cause?: undefined }
  /** A flight that the one before lands too late for, or does not reach at all. */
  | { kind: 'missed'; cause: Step<Item> }
  | { kind: 'atRisk'; cause: Step<Item> }
  /** A second flight for the same stretch. */
  | { kind: 'doubled'; cause: Step<Item> }
  /** A flight from somewhere that the last one did not bring them near. */
  | { kind: 'elsewhere'; cause: Step<Item> }
  | { kind: 'beforeArrival'; cause: Step<Item>; arrivesMs: number }
  | { kind: 'afterDeparture'; cause: Step<Item> }
  /** It follows straight on from a flight that is lost. */
  | { kind: 'stranded'; cause: Step<Item> };

export interface Connection<Item> {
  from: Step<Item>;
  /** Null where the flight before has no landing time, or is lost. */
  wait: { ms: number; plannedMs: number } | null;
}

export interface Step<Item = JourneyItem> extends Times {
  item: Item;
  /** The weekend under which it is filed. */
  weekend: Weekend;
  trouble: Trouble<Item> | null;
  /** For a flight: it goes towards its weekend. */
  isInbound: boolean;
  connection: Connection<Item> | null;
  /** For a lost flight: the one booked in its place. */
  replacedBy: Step<Item> | null;
  /** For a ride from the airport: the flight that it picks up. */
  meets: Step<Item> | null;
}

/** An item's times by its own flight status alone. */
export function timesOf({
  dueAt,
  endAt,
  flightStatus,
}: Pick<JourneyItem, 'dueAt' | 'endAt' | 'flightStatus'>): Times {
  const plannedStartMs = Date.parse(dueAt);
  const plannedEndMs = endAt && endAt > dueAt ? Date.parse(endAt) : null;
  const status = flightStatus?.status === 'cancelled' ? null : flightStatus;
  const leavesMs = status?.departureEstimated ? Date.parse(status.departureEstimated) : null;
  const landsMs = status?.arrivalEstimated ? Date.parse(status.arrivalEstimated) : null;
  const startMs = leavesMs ?? plannedStartMs;
  const carriedEndMs = plannedEndMs && plannedEndMs + Math.max(0, startMs - plannedStartMs);
  return {
    plannedStartMs,
    plannedEndMs,
    startMs,
    endMs: landsMs !== null && landsMs > startMs ? landsMs : carriedEndMs,
    readyMs: Math.min(startMs, plannedStartMs),
    awaitsNews: status?.status === 'delayed' && leavesMs === null && landsMs === null,
  };
}

/** An item on its own, before the journey relates it to the others. */
export function stepOf<Item extends JourneyItem>(item: Item, weekend: Weekend): Step<Item> {
  const trouble = item.flightStatus?.status === 'cancelled' ? ({ kind: 'cancelled' } as const) : null;
  const times = item.times ?? timesOf(item);
  // Spelled out, since a spread would give steps many shapes and make the check several times slower.
  return {
    item,
    weekend,
    plannedStartMs: times.plannedStartMs,
    plannedEndMs: times.plannedEndMs,
    startMs: times.startMs,
    endMs: times.endMs,
    readyMs: times.readyMs,
    awaitsNews: times.awaitsNews,
    trouble,
    isInbound: false,
    connection: null,
    replacedBy: null,
    meets: null,
  };
}

export const isFlight = ({ item }: Step): boolean => item.type === 'flight';
export const isTransfer = ({ item }: Step): boolean => item.type === 'transfer';
export const isDuty = ({ item }: Step): boolean => item.type === 'callTime' || item.type === 'other';

/** A flight that the person will not be on. */
export const isLost = ({ trouble }: Step): boolean =>
  trouble?.kind === 'cancelled' || trouble?.kind === 'missed';

/** When to be at the airport. A delay never moves it, since bag drop may not; whoever connects is there already. */
export function airportByMs(step: Step): number | null {
  const leadMs = step.weekend.airportLeadMinutes * MINUTE_MS;
  const applies = step.item.type === 'flight' && leadMs > 0 && !step.connection && !isLost(step);
  return applies ? step.readyMs - leadMs : null;
}

export const endOf = ({ startMs, endMs }: Times): number => endMs ?? startMs;
export const plannedEndOf = ({ plannedStartMs, plannedEndMs }: Times): number =>
  plannedEndMs ?? plannedStartMs;
export const endZoneOf = ({ item }: Step): string => item.endZone ?? item.startZone;

/** A stay or a hire car is held for days, and keeps nobody busy meanwhile. */
export function isHeld(step: Step): boolean {
  const { item, weekend, startMs } = step;
  if (item.type === 'hotel') return true;
  if (endOf(step) - startMs <= DAY_MS / 2 || isFlight(step)) return false;
  // Whatever it is called, no ride lasts from the weekend's first day to its last.
  const days = [startMs, endOf(step)].map((ms) => dayAt(ms, weekend.timezone) * DAY_MS) as [number, number];
  const lastsThrough = days[0] <= Date.parse(weekend.startDate) && days[1] >= Date.parse(weekend.endDate);
  return isHireCar(item) || (isTransfer(step) && lastsThrough && weekend.startDate < weekend.endDate);
}

export function overAt(step: Step): number {
  if (step.endMs !== null && !isHeld(step)) return step.endMs;
  return step.startMs + (step.awaitsNews ? OPEN_DELAY_MS : LINGER_MS);
}

export function sameClocks(epochMs: number, zone: string, otherZone: string): boolean {
  return zone === otherZone || offsetMinutes(epochMs, zone) === offsetMinutes(epochMs, otherZone);
}

/** The day on a zone's clocks, counted from 1970. */
export function dayAt(epochMs: number, zone: string): number {
  return Math.floor((epochMs + offsetMinutes(epochMs, zone) * MINUTE_MS) / DAY_MS);
}

/** Tells whether a step is planned on one of the weekend's own days. */
export function duringWeekend({ startDate, endDate, timezone }: Weekend): (step: Step) => boolean {
  const [first, last] = [Date.parse(startDate) / DAY_MS, Date.parse(endDate) / DAY_MS];
  return ({ plannedStartMs }) => {
    const day = dayAt(plannedStartMs, timezone);
    return day >= first && day <= last;
  };
}
