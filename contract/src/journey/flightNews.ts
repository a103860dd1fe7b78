import type { FlightNews } from '../flights/flightStatus';
import { DAY_MS, MINUTE_MS, toInstant } from '../time/time';
import { journeyOf, type JourneyPart } from './journey';
import { endOf, isFlight, overAt, plannedEndOf, type JourneyItem, type Step } from './steps';
import { flightName } from './troubleWords';

const DELAY_TO_TELL_MS = 30 * MINUTE_MS;
/** A source's estimate wobbles by a few minutes. What the office types is meant to the minute. */
const WOBBLE_MS = 5 * MINUTE_MS;

/** A flight as it stands for one person, and what its status breaks that the plan alone did not. */
export interface FlightOutlook {
  flight: Step;
  affects: FlightNews['affects'];
}

/** What a missed connection strands is the doing of the flight before it. */
function firstCauseOf({ trouble }: Step): Step | undefined {
  const cause = trouble?.cause;
  return cause?.trouble?.kind === 'missed' ? firstCauseOf(cause) : cause;
}

/** By item id, for every flight of one person's weekends. */
export function flightOutlooks(parts: readonly JourneyPart<JourneyItem>[]): Map<string, FlightOutlook> {
  const { steps } = journeyOf(parts);
  const troubled = steps.filter(({ trouble, replacedBy }) => trouble?.cause && !replacedBy);
  const asPlanned = parts.map((part) => ({
    ...part,
    items: part.items.map((item) => ({ ...item, flightStatus: null })),
  }));
  const plannedSteps = troubled.length > 0 ? journeyOf(asPlanned).steps : [];
  const plannedTrouble = new Map(plannedSteps.map(({ item, trouble }) => [item.id, trouble?.kind]));
  const affectedBy = (flight: Step): FlightNews['affects'] =>
    troubled.flatMap((step) => {
      const { item, trouble } = step;
      if (!trouble || firstCauseOf(step) !== flight || trouble.kind === plannedTrouble.get(item.id))
        return [];
      const name = isFlight(step) ? `the connection to ${flightName(step)}` : item.title;
      return [{ itemId: item.id, name, trouble: trouble.kind }];
    });
  return new Map(
    steps.filter(isFlight).map((flight) => [flight.item.id, { flight, affects: affectedBy(flight) }]),
  );
}

function newsOf({ flight, affects }: FlightOutlook): FlightNews | undefined {
  const { item, startMs, endMs, plannedStartMs, awaitsNews } = flight;
  const untimed = { departsAt: null, landsAt: null, affects };
  if (item.flightStatus?.status === 'cancelled') return { status: 'cancelled', ...untimed };
  if (awaitsNews) return { status: 'delayed', ...untimed };
  if (startMs === plannedStartMs && endOf(flight) <= (flight.plannedEndMs ?? Infinity)) return undefined;
  const times = { departsAt: toInstant(startMs), landsAt: endMs === null ? null : toInstant(endMs) };
  return { status: startMs < plannedStartMs ? 'early' : 'delayed', ...times, affects };
}

function isWorthTelling(
  { flight, affects }: FlightOutlook,
  told: FlightNews | undefined,
  nowMs: number,
): boolean {
  const status = flight.item.flightStatus;
  const toldStartMs = told?.departsAt ? Date.parse(told.departsAt) : flight.plannedStartMs;
  const toldEndMs = told?.landsAt ? Date.parse(told.landsAt) : flight.plannedEndMs;
  const overMs = Math.max(overAt(flight), plannedEndOf(flight), toldEndMs ?? toldStartMs);
  const [isCancelled, wasCancelled] = [status?.status === 'cancelled', told?.status === 'cancelled'];
  if (isCancelled || wasCancelled) return isCancelled !== wasCancelled && nowMs < overMs + DAY_MS;
  if (nowMs >= overMs) return false;

  const leastMs = status && !status.setByOffice ? WOBBLE_MS : MINUTE_MS;
  const leavesLaterMs = flight.startMs - toldStartMs;
  const landsLaterMs = flight.endMs === null || toldEndMs === null ? 0 : flight.endMs - toldEndMs;
  // A source says "left early" of a flight with everyone aboard.
  const leavesEarlier = leavesLaterMs <= -leastMs && nowMs < flight.startMs;
  const isAsPlanned =
    !flight.awaitsNews &&
    Math.abs(flight.startMs - flight.plannedStartMs) < leastMs &&
    endOf(flight) - (flight.plannedEndMs ?? Infinity) < leastMs;
  const isWithdrawn =
    told !== undefined &&
    isAsPlanned &&
    (!told.departsAt || Math.max(Math.abs(leavesLaterMs), -landsLaterMs) >= leastMs);
  const breaksMore = affects.some(
    ({ itemId, trouble }) =>
      !told?.affects.some((known) => known.itemId === itemId && [trouble, 'missed'].includes(known.trouble)),
  );
  const isMended = affects.length < (told?.affects.length ?? 0) && landsLaterMs <= -leastMs;
  const isLater = Math.max(leavesLaterMs, landsLaterMs) >= DELAY_TO_TELL_MS;
  return leavesEarlier || isLater || isWithdrawn || breaksMore || isMended;
}

/**
 * What a person should know of a flight by now: what they were `told`, until it has moved far enough from that.
 * So a delay that creeps up in small steps is told once they add up. Undefined is "as planned".
 */
export function flightNewsToTell(
  outlook: FlightOutlook,
  told: FlightNews | undefined,
  nowMs: number,
): FlightNews | undefined {
  return isWorthTelling(outlook, told, nowMs) ? newsOf(outlook) : told;
}
