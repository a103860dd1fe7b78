import { addDays, dateAt, HOUR_MS, MINUTE_MS, nearestInstant, offsetMinutes, toInstant } from '../time/time';
import type { Entry } from './trip';

// Where a check-in and a check-out stand among a person's other entries, which are in time order.

/** From the hotel's check-in hour on the first day to its check-out hour on the last. */
export interface HotelHours {
  opensAt: string;
  closesAt: string;
  zone: string;
}

/** A journey that starts before this hour still belongs to the evening before. */
const DAY_BEGINS = '03:00';
/** A transfer meets a flight, or another transfer, if it leaves within this time. */
const MEETS_WITHIN_MS = 3 * HOUR_MS;
/** A transfer or a call this long before a flight is the start of that journey. */
const SETS_OFF_WITHIN_MS = 6 * HOUR_MS;
/** With no transfer in the plan: an hour on the road, and two at the airport. */
const TO_CATCH_A_FLIGHT_MS = 3 * HOUR_MS;

function endOf(entry: Entry): string {
  return entry.endAt ?? entry.startAt;
}

function later(instant: string, ms: number): string {
  return toInstant(Date.parse(instant) + ms);
}

function keepsClockOf(zone: string, instant: string, otherZone: string | null): boolean {
  const at = Date.parse(instant);
  return !otherZone || offsetMinutes(at, otherZone) === offsetMinutes(at, zone);
}

const landsIn = (flight: Entry, zone: string): boolean => keepsClockOf(zone, endOf(flight), flight.endZone);
const leavesFrom = (flight: Entry, zone: string): boolean =>
  keepsClockOf(zone, flight.startAt, flight.startZone);

/** The flight of a guest whose bed is held from a night before they land. */
function lateArrival(
  { opensAt, closesAt, zone }: HotelHours,
  landings: Entry[],
  entries: Entry[],
): Entry | undefined {
  const [flight] = landings;
  if (!flight) return undefined;
  const before = entries.filter(({ startAt }) => startAt < flight.startAt);
  if (!leavesFrom(flight, zone)) {
    const wasHere = before.some(
      (leg) => leg.type === 'flight' && leg.startAt > opensAt && leavesFrom(leg, zone),
    );
    return wasHere ? undefined : flight;
  }
  // Within one zone, a flight on the last day may as well be the one that the guest stayed over for.
  const staysOn = dateAt(endOf(flight), zone) < dateAt(closesAt, zone);
  return staysOn && before.every(({ type }) => type === 'transfer' || type === 'hotel') ? flight : undefined;
}

/** When the flight in, and the transfers that meet it, have brought someone to the hotel. */
export function arrivalAt(hours: HotelHours, entries: Entry[], byRoadToo: boolean): string {
  const { opensAt, closesAt, zone } = hours;
  const date = dateAt(opensAt, zone);
  const dayStarts = nearestInstant(`${date}T00:00`, zone);
  const dayEnds = nearestInstant(`${addDays(date, 1)}T${DAY_BEGINS}`, zone);
  const legs = entries.filter((leg) => endOf(leg) >= dayStarts && endOf(leg) < closesAt);
  const landings = legs.filter((leg) => leg.type === 'flight' && landsIn(leg, zone));
  const transfers = legs.filter(({ type }) => type === 'transfer');
  const flight =
    landings.filter(({ startAt }) => startAt < dayEnds).pop() ?? lateArrival(hours, landings, entries);
  const drive = byRoadToo ? transfers.find(({ startAt }) => dateAt(startAt, zone) <= date) : undefined;

  let last = flight ?? drive;
  if (!last) return opensAt;
  let arrives = endOf(last);
  for (const transfer of transfers) {
    // With no landing time, the transfer that meets a flight can be any that day.
    const latest = last.type === 'flight' && !last.endAt ? dayEnds : later(arrives, MEETS_WITHIN_MS);
    const meets = transfer.startAt >= last.startAt && transfer.startAt <= latest;
    // Once the desk is open and the guest is off the road, a later transfer is an outing.
    const isOuting =
      last.type === 'transfer' && arrives >= opensAt && transfer.startAt > later(arrives, HOUR_MS / 2);
    if (!meets || isOuting) continue;
    last = transfer;
    if (endOf(transfer) > arrives) arrives = endOf(transfer);
  }
  return arrives > opensAt ? arrives : opensAt;
}

/** The first of the flights after which the guest does not come back. */
function flightOut({ closesAt, zone }: HotelHours, duringStay: Entry[]): Entry | undefined {
  const lastEvening = nearestInstant(`${addDays(dateAt(closesAt, zone), -1)}T12:00`, zone);
  const flights = duringStay.filter(({ type }) => type === 'flight');
  return flights.find((flight, index) => {
    const goesAbroad = !landsIn(flight, zone);
    const comesBack = flights
      .slice(index + 1)
      .some((back) => (flight.from && back.to === flight.from) || (goesAbroad && landsIn(back, zone)));
    return !comesBack && (goesAbroad || flight.startAt >= lastEvening);
  });
}

/** Before the last morning's first call or journey, or before setting off for an earlier flight. */
export function departureAt(hours: HotelHours, arrivesAt: string, entries: Entry[]): string {
  const { closesAt, zone } = hours;
  const lastMorning = nearestInstant(`${dateAt(closesAt, zone)}T${DAY_BEGINS}`, zone);
  const duringStay = entries.filter(
    ({ type, startAt }) => type !== 'hotel' && type !== 'other' && startAt > arrivesAt && startAt < closesAt,
  );
  const flight = flightOut(hours, duringStay);
  const setsOff = flight ? later(flight.startAt, -SETS_OFF_WITHIN_MS) : lastMorning;
  const leaves =
    duringStay.find(({ startAt }) => startAt >= setsOff || startAt >= lastMorning) ??
    entries.find(({ type, startAt }) => (type === 'flight' || type === 'transfer') && startAt >= closesAt);
  const due = leaves ? later(leaves.startAt, leaves.type === 'flight' ? -TO_CATCH_A_FLIGHT_MS : 0) : closesAt;
  const leavesAt = due < closesAt ? due : closesAt;
  return leavesAt > arrivesAt ? leavesAt : later(arrivesAt, MINUTE_MS);
}
