import type { Weekend } from '../plan/weekends';
import { dateAt, HOUR_MS } from '../time/time';
import { duringWeekend, endZoneOf, isDuty, plannedEndOf, type Step } from './steps';

/** A shorter wait between two flights is spent at the airport. */
export const LONGEST_CONNECTION_MS = 12 * HOUR_MS;

/** The plan does not name the venue's airport, so a flight's direction is read from the best sign at hand. */
function isInbound(flight: Step, flights: Step[], steps: Step[]): boolean {
  const { item, weekend, plannedStartMs } = flight;
  const [first = flight] = flights;
  const day = dateAt(item.dueAt, weekend.timezone);
  if (day > weekend.endDate) return false;
  const landsHere = endZoneOf(flight) === weekend.timezone;
  const crossesZones = landsHere !== (item.startZone === weekend.timezone);
  if (crossesZones && landsHere) return true;
  if (flight !== first && item.to !== null && item.to === first.item.from) return !first.isInbound;
  if (day < weekend.startDate) return true;
  // With no landing time, only the zone that it leaves is known.
  if (crossesZones && item.endZone !== null) return false;

  const duties = steps.filter(isDuty).filter(duringWeekend(weekend));
  const next = duties.find((duty) => duty.plannedStartMs > plannedStartMs);
  if (next) {
    const back = flights.find((other) => item.from !== null && other.item.to === item.from);
    const breaksOffWork = flight === first && next !== duties[0];
    return !(breaksOffWork && back && back.plannedStartMs < next.plannedStartMs);
  }
  if (duties.length > 0) return false;
  const previous = flights[flights.indexOf(flight) - 1];
  return (
    day < weekend.endDate && (!previous || plannedStartMs - plannedEndOf(previous) < LONGEST_CONNECTION_MS)
  );
}

export function markDirections(weekend: Weekend, allFlights: Step[], allSteps: Step[]): void {
  const isOwn = (step: Step): boolean => step.weekend === weekend;
  const [flights, steps] = [allFlights.filter(isOwn), allSteps.filter(isOwn)];
  for (const flight of flights) flight.isInbound = isInbound(flight, flights, steps);
}
