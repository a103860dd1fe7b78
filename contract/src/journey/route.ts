import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/time';
import { LONGEST_CONNECTION_MS } from './direction';
import { endOf, endZoneOf, isLost, plannedEndOf, type JourneyItem, type Step } from './steps';

/** Gates close about this long before a flight leaves. */
export const MISSED_UNDER_MS = 20 * MINUTE_MS;
/** Airlines sell shorter connections than this, so one is at risk only once a delay has cut it. */
const AT_RISK_UNDER_MS = 45 * MINUTE_MS;
const CHANGE_OF_AIRPORT_MS = HOUR_MS;
const REBOOKED_WITHIN_MS = 3 * DAY_MS;
/** Flights that bear on each other stand this close in a person's list, which keeps a long list linear. */
const NEARBY_FLIGHTS = 6;

/** Flights that connect, from setting off to arriving. */
export interface Passage<Item = JourneyItem> {
  flights: Step<Item>[];
  first: Step<Item>;
  last: Step<Item>;
}

const same = (code: string | null, other: string | null): boolean => code !== null && code === other;

/** Both cover one stretch: London to Bologna, be it from Heathrow or from Gatwick. */
function sameStretch(a: Step, b: Step): boolean {
  if (same(a.item.to, b.item.from)) return false;
  const [sameStart, sameEnd] = [same(a.item.from, b.item.from), same(a.item.to, b.item.to)];
  if (sameStart && sameEnd) return true;
  const sameZones = a.item.startZone === b.item.startZone && endZoneOf(a) === endZoneOf(b);
  return sameZones && (sameStart || sameEnd || a.item.startZone !== endZoneOf(a));
}

/** The second leaves from where the first lands, and so soon that it depends on it. */
function feeds(first: Step, second: Step): boolean {
  const [a, b] = [first.item, second.item];
  const isRival = same(a.from, b.from) || same(a.to, b.to);
  const isThere = same(a.to, b.from) || (endZoneOf(first) === b.startZone && !isRival);
  // With no airport in common, two flights planned at once are a clash, not a connection.
  const follows = same(a.to, b.from) || second.plannedStartMs >= plannedEndOf(first);
  const waitMs = second.plannedStartMs - Math.max(plannedEndOf(first), endOf(first));
  return isThere && follows && waitMs < LONGEST_CONNECTION_MS;
}

/** As `feeds`, less the flight back from a day's visit. */
function connects(first: Step, second: Step): boolean {
  const goesOn = first.weekend === second.weekend ? first.isInbound === second.isInbound : !first.isInbound;
  return goesOn && !same(first.item.from, second.item.to) && feeds(first, second);
}

/** In planned order, except that a first leg which was moved past its second still comes first. */
export function inFlyingOrder<Flight extends Step>(flights: Flight[]): Flight[] {
  const ordered: Flight[] = [];
  for (const flight of flights) {
    const [before, onward] = [ordered.at(-2), ordered.at(-1)];
    const isOvertaken =
      onward?.weekend === flight.weekend &&
      same(flight.item.to, onward.item.from) &&
      !same(before?.item.to ?? null, onward.item.from) &&
      !same(onward.item.to, flight.item.from) &&
      endZoneOf(onward) !== flight.item.startZone &&
      flight.plannedStartMs - onward.plannedStartMs < 2 * DAY_MS;
    ordered.splice(ordered.length - Number(isOvertaken), 0, flight);
  }
  return ordered;
}

function judgeConnection(flight: Step, earlier: Step[]): void {
  const feeders = earlier.filter((other) => feeds(other, flight));
  const from = feeders.filter((other) => !isLost(other)).at(-1) ?? feeders.at(-1);
  if (!from) return;
  const wait =
    isLost(from) || isLost(flight) || from.endMs === null
      ? null
      : {
          ms: flight.startMs - from.endMs,
          plannedMs: flight.plannedStartMs - (from.plannedEndMs ?? from.endMs),
        };
  if (connects(from, flight)) flight.connection = { from, wait };
  if (isLost(from) && flight.connection) flight.trouble ??= { kind: 'missed', cause: from };
  // A stop under one flight number waits for its own aircraft.
  if (!wait || same(from.item.flightIata, flight.item.flightIata)) return;

  const changesAirport = from.item.to && flight.item.from && from.item.to !== flight.item.from;
  const spareMs = wait.ms - (changesAirport ? CHANGE_OF_AIRPORT_MS : 0);
  // An onward flight that is itself delayed, by nobody knows how much, may yet be caught.
  if (spareMs < MISSED_UNDER_MS)
    flight.trouble = { kind: flight.awaitsNews ? 'atRisk' : 'missed', cause: from };
  else if (spareMs < AT_RISK_UNDER_MS && wait.ms < wait.plannedMs)
    flight.trouble = { kind: 'atRisk', cause: from };
}

/** Another flight from or to the same place, with no turning round between the two. */
function replacementOf<Flight extends Step>(lost: Flight, nearby: Flight[]): Flight | undefined {
  const { from, to } = lost.item;
  const turnsRound = (flight: Step): boolean => flight.isInbound !== lost.isInbound;
  return nearby.find((other, index) => {
    if (isLost(other) || Math.abs(other.plannedStartMs - lost.plannedStartMs) > REBOOKED_WITHIN_MS)
      return false;
    if (lost.connection?.from === other) return false;
    const own = nearby.indexOf(lost);
    if (nearby.slice(Math.min(own, index) + 1, Math.max(own, index)).some(turnsRound)) return false;
    if (sameStretch(lost, other)) return true;
    const isSameWeekend = other.weekend === lost.weekend;
    // Across weekends, one flight straight on stands in for the flight home, or for the flight out.
    if (turnsRound(other))
      return !isSameWeekend && (lost.isInbound ? same(to, other.item.to) : same(from, other.item.from));
    const namesNoAirport = !(from ?? to) || !(other.item.from ?? other.item.to);
    return same(from, other.item.from) || same(to, other.item.to) || (isSameWeekend && namesNoAirport);
  });
}

/**
 * Marks what is missed, replaced or booked twice, and gives the way that the person is meant to go. A lost flight
 * stays on it until it is replaced, so that the gap it leaves is one fault and not many.
 */
export function routeOf<Item extends JourneyItem>(flights: Step<Item>[]): Passage<Item>[] {
  const around = (index: number, after: number) =>
    flights.slice(Math.max(0, index - NEARBY_FLIGHTS), index + after);
  flights.forEach((flight, index) => judgeConnection(flight, around(index, 0)));
  flights.forEach((flight, index) => {
    if (isLost(flight)) flight.replacedBy = replacementOf(flight, around(index, NEARBY_FLIGHTS)) ?? null;
  });

  const passages: Passage<Item>[] = [];
  for (const flight of inFlyingOrder(flights.filter(({ replacedBy }) => !replacedBy))) {
    const passage = passages.at(-1);
    const twin = passage?.flights.slice(-NEARBY_FLIGHTS).find((other) => {
      const isSoon = flight.plannedStartMs - other.plannedStartMs < REBOOKED_WITHIN_MS;
      return (isSoon || other.weekend === flight.weekend) && sameStretch(other, flight);
    });
    if (passage && connects(passage.last, flight)) {
      passage.flights.push(flight);
      passage.last = flight;
    } else if (twin) {
      flight.trouble ??= { kind: 'doubled', cause: twin };
    } else {
      passages.push({ flights: [flight], first: flight, last: flight });
    }
  }
  return passages;
}
