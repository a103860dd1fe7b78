import { airportByMs, endZoneOf, LINGER_MS, sameClocks } from '@crew-travel/contract/journey/steps';
import { dateAt, daysBetween, MINUTE_MS, offsetLabel, toInstant } from '@crew-travel/contract/time/time';
import { clockText, dayClockText } from '../time/formats';
import { EDGE_NAMES } from './itemWords';
import type { PlanLine } from './planLines';

/** The start or the end of an item, on the clock of the place where it happens. */
export interface Edge {
  /** For a flight, as it is now expected. */
  instant: string;
  zone: string;
  date: string;
  clock: string;
  offset: string;
  /** The planned clock where that differs, with its weekday if that does too. */
  planned: string | null;
  /** "+1" when it ends on a later day than it starts, "-1" on an earlier one, else empty. */
  dayShift: string;
  /** Its clock is not the weekend's. */
  isAway: boolean;
}

export interface Edges {
  start: Edge;
  end: Edge | null;
}

export function edgesOf({ step, type, dueAt, startZone, weekendZone }: PlanLine): Edges {
  // Nobody has promised that a ride will wait for a late landing, so it keeps its planned time.
  const isFlight = type === 'flight';
  const startMs = isFlight ? step.startMs : Date.parse(dueAt);
  const endMs = isFlight ? step.endMs : step.plannedEndMs;

  function edge(epochMs: number, plannedMs: number | null, zone: string): Edge {
    const instant = toInstant(epochMs);
    const date = dateAt(instant, zone);
    const days = daysBetween(dateAt(toInstant(startMs), startZone), date);
    const isMoved = isFlight && plannedMs !== null && Math.abs(epochMs - plannedMs) >= MINUTE_MS;
    const planned = isMoved ? toInstant(plannedMs) : null;
    return {
      instant,
      zone,
      date,
      clock: clockText(instant, zone),
      offset: offsetLabel(instant, zone),
      planned: planned && (dateAt(planned, zone) === date ? clockText : dayClockText)(planned, zone),
      dayShift: days === 0 ? '' : `${days > 0 ? '+' : ''}${days}`,
      isAway: !sameClocks(epochMs, zone, weekendZone),
    };
  }

  return {
    start: edge(startMs, step.plannedStartMs, startZone),
    end: endMs !== null && endMs > startMs ? edge(endMs, step.plannedEndMs, endZoneOf(step)) : null,
  };
}

/** "Event time: departs Tue 07:00 (UTC+11)". Empty where both ends keep the weekend's clock. */
export function eventTimeText({ type, weekendZone }: PlanLine, edges: Edges): string {
  const away = (['start', 'end'] as const).flatMap((name) => {
    const edge = edges[name];
    if (!edge?.isAway) return [];
    const time = `${dayClockText(edge.instant, weekendZone)} (${offsetLabel(edge.instant, weekendZone)})`;
    return `${EDGE_NAMES[type][name].toLowerCase()} ${time}`;
  });
  return away.length > 0 ? `Event time: ${away.join(', ')}` : '';
}

export function airportByText({ step, mark, startZone }: PlanLine, nowMs: number): string {
  const byMs = airportByMs(step);
  if (byMs === null || mark === 'cancelled' || nowMs >= step.readyMs + LINGER_MS) return '';
  const by = toInstant(byMs);
  const isSameDay = dateAt(by, startZone) === dateAt(toInstant(step.startMs), startZone);
  return `Be at the airport by ${(isSameDay ? clockText : dayClockText)(by, startZone)}`;
}
