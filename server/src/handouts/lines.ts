import type { FlightStatus } from '@crew-travel/contract/flights/flightStatus';
import { airportByMs, endZoneOf, isLost, type Step } from '@crew-travel/contract/journey/steps';
import { connectionInWords, troubleInWords } from '@crew-travel/contract/journey/troubleWords';
import { clockAt, dateAt, dateInWords, offsetLabel, toInstant } from '@crew-travel/contract/time/time';
import { whereText } from '@crew-travel/contract/trip/placeWords';
import type { Entry } from '@crew-travel/contract/trip/trip';
import { dotted } from '@crew-travel/contract/text/dotted';

export type EntryStep = Step<Entry & { flightStatus: FlightStatus | null }>;

/** One item in words, the same on a link, on paper and in a text. */
export interface Line {
  date: string;
  clock: string;
  /** Its offset where that is not the weekend's, and the planned time where another is expected. */
  clockNotes: string[];
  title: string;
  flag: string;
  isLost: boolean;
  facts: string[];
  /** What stands beside it: someone's own booking, or who is on it. */
  aside: string[];
}

export interface Day {
  date: string;
  lines: Line[];
}

type Words = string | false | null | undefined;
export const said = (...parts: Words[]): string[] => parts.filter((part): part is string => Boolean(part));

function flagOf(step: EntryStep): string {
  const status = step.item.flightStatus?.status;
  const delay = step.awaitsNews ? 'Delayed, no new time yet' : 'Delayed';
  return dotted(status === 'cancelled' && 'Cancelled', status === 'delayed' && delay, troubleInWords(step));
}

/** A line that `isShared` gives no time to be at the airport, since some on a flight may be connecting. */
export function lineOf(step: EntryStep, { isShared = false } = {}): Line {
  const { item, weekend, startMs, endMs, plannedStartMs } = step;
  const { type, stay, startZone, driverName, driverPhone } = item;
  const start = toInstant(startMs);
  const date = dateAt(start, startZone);
  const offsetOf = (at: string, zone: string): Words =>
    offsetLabel(at, zone) !== offsetLabel(at, weekend.timezone) && offsetLabel(at, zone);
  const when = (ms: number, zone = startZone): string => {
    const at = toInstant(ms);
    const day = dateAt(at, zone);
    const changesClocks = offsetLabel(at, zone) !== offsetLabel(start, startZone);
    return said(
      day !== date && dateInWords(day),
      clockAt(at, zone),
      changesClocks && `(${offsetLabel(at, zone)})`,
    ).join(' ');
  };
  const ends = type === 'flight' ? 'Lands' : type === 'transfer' ? 'Arrives' : 'Until';
  const airportBy = isShared ? null : airportByMs(step);
  const gate = item.flightStatus?.departureGate;
  return {
    date,
    clock: clockAt(start, startZone),
    clockNotes: said(
      stay && { checkIn: 'or later', checkOut: 'latest' }[stay.edge],
      offsetOf(start, startZone),
      !stay && startMs !== plannedStartMs && `planned ${when(plannedStartMs)}`,
    ),
    title: item.title,
    flag: flagOf(step),
    isLost: isLost(step),
    facts: said(
      dotted(whereText(item), gate && `Gate ${gate}`, !stay && item.address),
      dotted(
        airportBy !== null && `At the airport by ${when(airportBy)}`,
        connectionInWords(step),
        endMs !== null && !isLost(step) && `${ends} ${when(endMs, endZoneOf(step))}`,
        item.vehicle,
        (driverName || driverPhone) && said('Driver', driverName, driverPhone).join(' '),
      ),
      item.note,
    ),
    aside: said(item.seat && `Seat ${item.seat}`, item.bookingRef && `Ref ${item.bookingRef}`),
  };
}

/** Keeps their order, so a day comes twice for someone who flies back over the date line. */
export function daysOf(lines: Line[]): Day[] {
  const days: Day[] = [];
  for (const line of lines) {
    const last = days.at(-1);
    if (last?.date === line.date) last.lines.push(line);
    else days.push({ date: line.date, lines: [line] });
  }
  return days;
}
