import { DELAYED_FROM_MS, isPlausible, type FlightFacts } from '@crew-travel/contract/flights/flightStatus';
import type { PlanItem } from '@crew-travel/contract/plan/plan';
import { DAY_MS, HOUR_MS, MINUTE_MS, nearestInstant } from '@crew-travel/contract/time/time';

/** Flights seldom leave early, so a minute early fits the plan as badly as this many late. */
const WEIGHT_OF_EARLY = 5;
/** How much longer or shorter than planned a flight may be expected to take. */
const USUAL_LENGTH_ERROR_MS = 45 * MINUTE_MS;
/** This long before a flight, its estimate is nearly always its schedule. */
const BEFORE_DELAYS_MS = 6 * HOUR_MS;

/** One take-off as the source gave it. A time is an instant or, with no Z, the airport's wall time. */
export interface ReportedLeg extends FlightFacts {
  from: string | null;
  departureScheduled?: string | null;
  /** How its times said that they are UTC. Some sources say so of the airport's clock, most often as `+00:00`. */
  utcLabel?: 'Z' | '+00:00' | null;
  /** Whether such times are really the airport's, once an early reply has shown it. */
  isWallTime?: boolean | undefined;
}

type Flight = Pick<PlanItem, 'start' | 'end' | 'from'>;
type Reading = FlightFacts & { departureScheduled: string | null };

function readLeg(leg: ReportedLeg, { start, end }: Flight, asWallTime: boolean): Reading {
  const instantOf = (time: string | null | undefined, zone: string | undefined): string | null => {
    if (!time || (time.endsWith('Z') && !asWallTime)) return time ?? null;
    return zone ? nearestInstant(time.slice(0, 16), zone) : null;
  };
  return {
    status: leg.status,
    departureScheduled: instantOf(leg.departureScheduled, start.zone),
    departureEstimated: instantOf(leg.departureEstimated, start.zone),
    departureGate: leg.departureGate,
    arrivalEstimated: instantOf(leg.arrivalEstimated, end?.zone),
  };
}

const msAfter = (time: string | null, planned: string | undefined): number | null =>
  time && planned ? Date.parse(time) - Date.parse(planned) : null;

/** How badly a reading fits the plan. A schedule may be of another day, and still tell which clock it is on. */
function misfit(reading: Reading, { start, end }: Flight): number {
  const withinDay = (ms: number): number => ms - Math.round(ms / DAY_MS) * DAY_MS;
  const scheduledMs = msAfter(reading.departureScheduled, start.at);
  if (scheduledMs !== null) return Math.abs(withinDay(scheduledMs));

  // With only estimates, the lesser delay is the safer mistake, unless the flight's length speaks against it.
  const [leavesMs, landsMs] = [
    msAfter(reading.departureEstimated, start.at),
    msAfter(reading.arrivalEstimated, end?.at),
  ];
  const lengthErrorMs = leavesMs === null || landsMs === null ? 0 : Math.abs(landsMs - leavesMs);
  const lateMs = leavesMs ?? landsMs ?? 0;
  return (
    (lengthErrorMs > USUAL_LENGTH_ERROR_MS ? 2 * lengthErrorMs : 0) +
    (lateMs < 0 ? -lateMs * (leavesMs === null ? 1 : WEIGHT_OF_EARLY) : lateMs)
  );
}

function likelierReading(leg: ReportedLeg, flight: Flight): Reading {
  const asLabelled = readLeg(leg, flight, false);
  // A Z is nearly always true, so only the schedule may overrule it.
  if (leg.utcLabel !== '+00:00' && !(leg.utcLabel && leg.departureScheduled)) return asLabelled;
  const asWallTime = readLeg(leg, flight, true);
  if (!leg.departureScheduled && leg.isWallTime !== undefined)
    return leg.isWallTime ? asWallTime : asLabelled;
  const arrivalMisfit = (reading: Reading): number =>
    misfit({ ...reading, departureScheduled: null }, flight);
  // Where the departure airport keeps UTC, only the arrival tells the two apart.
  const gain =
    misfit(asLabelled, flight) - misfit(asWallTime, flight) ||
    arrivalMisfit(asLabelled) - arrivalMisfit(asWallTime);
  return gain >= 0 ? asWallTime : asLabelled;
}

/** One number can cover several take-offs and days. Rather no status than that of another. */
function matchOf(
  flight: Flight,
  legs: ReportedLeg[],
): { leg: ReportedLeg; facts: FlightFacts; movedMs: number } | undefined {
  const { start } = flight;
  const [nearest, next] = legs
    .filter(({ from }) => !from || !flight.from || from === flight.from)
    .map((leg) => ({ leg, ...likelierReading(leg, flight) }))
    .filter(({ departureScheduled }) => Math.abs(msAfter(departureScheduled, start.at) ?? 0) < DAY_MS / 2)
    .filter(({ departureEstimated }) => !departureEstimated || isPlausible(departureEstimated, start.at))
    .map(({ leg, departureScheduled, ...facts }) => ({
      leg,
      facts,
      movedMs: msAfter(departureScheduled, start.at) ?? 0,
    }))
    .sort((a, b) => Math.abs(a.movedMs) - Math.abs(b.movedMs));
  return nearest && next && Math.abs(next.movedMs) === Math.abs(nearest.movedMs) ? undefined : nearest;
}

/** Undefined unless the estimate is the plan's time on just one of the two clocks. */
function showsWallTime(leg: ReportedLeg, flight: Flight, nowMs: number): boolean | undefined {
  if (leg.utcLabel !== '+00:00' || Date.parse(flight.start.at) - nowMs < BEFORE_DELAYS_MS) return undefined;
  const [asWallTime, asLabelled] = [true, false].map(
    (isWall) => msAfter(readLeg(leg, flight, isWall).departureEstimated, flight.start.at) === 0,
  );
  return asWallTime === asLabelled ? undefined : asWallTime;
}

/**
 * A reply, with what the last one knew and it does not: which clock it is on, and any take-off that it leaves out.
 * Undefined if it has stopped speaking of these flights at all. Silence withdraws no cancellation.
 */
export function reportAfter(
  last: ReportedLeg[],
  reply: ReportedLeg[],
  flights: Flight[],
  nowMs: number,
): ReportedLeg[] | undefined {
  const legs = reply.map((leg) => {
    const flight = flights.find(({ from }) => !from || !leg.from || from === leg.from);
    const known = flight && matchOf(flight, last)?.leg.isWallTime;
    return { ...leg, isWallTime: known ?? (flight && showsWallTime(leg, flight, nowMs)) };
  });
  const unanswered = flights.filter((flight) => !matchOf(flight, legs));
  const kept = new Set(unanswered.flatMap((flight) => matchOf(flight, last)?.leg ?? []));
  return kept.size > 0 && unanswered.length === flights.length ? undefined : [...legs, ...kept];
}

export function factsFromReport(flight: Flight, legs: ReportedLeg[]): FlightFacts | undefined {
  const match = matchOf(flight, legs);
  if (!match) return undefined;
  const { facts, movedMs } = match;
  const lateMs = msAfter(facts.departureEstimated, flight.start.at);
  // By the source's own schedule too, so that a delay which the plan has overtaken never reads as leaving early.
  const isLate = lateMs !== null && (lateMs < 0 ? lateMs - movedMs : lateMs) >= DELAYED_FROM_MS;
  return isLate && facts.status !== 'cancelled' ? { ...facts, status: 'delayed' } : facts;
}
