import { writeDate } from './dateWords';
import { isKnownZone, offsetMinutes } from './zones';

// Three kinds of value, all strings: an instant (ISO 8601 in UTC), a wall time ("2027-04-09T07:30") that
// means nothing without its zone, and a plain date ("2027-04-09"). The device's own zone is never read.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export { isKnownZone, offsetMinutes };

export function toInstant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

/** "UTC+5:30", "UTC-8", "UTC+0". Numeric, because zone names are ambiguous and unreliable on phones. */
export function offsetLabel(instant: string, zone: string): string {
  const offset = offsetMinutes(Date.parse(instant), zone);
  const minutes = Math.abs(offset) % 60;
  const hours = Math.floor(Math.abs(offset) / 60);
  return `UTC${offset < 0 ? '-' : '+'}${hours}${minutes ? `:${String(minutes).padStart(2, '0')}` : ''}`;
}

export function wallTimeAt(instant: string, zone: string): string {
  const epochMs = Date.parse(instant);
  return toInstant(epochMs + offsetMinutes(epochMs, zone) * MINUTE_MS).slice(0, 16);
}

export function dateAt(instant: string, zone: string): string {
  return wallTimeAt(instant, zone).slice(0, 10);
}

/** "06:10" */
export function clockAt(instant: string, zone: string): string {
  return wallTimeAt(instant, zone).slice(11);
}

/** Every instant at which the zone's clocks show this wall time: none in a gap, two when they go back. */
export function instantsShowing(wall: string, zone: string): string[] {
  const asUtc = Date.parse(`${wall}Z`);
  const nearbyOffsets = new Set([offsetMinutes(asUtc - DAY_MS, zone), offsetMinutes(asUtc + DAY_MS, zone)]);
  return [...nearbyOffsets]
    .filter((offset) => offsetMinutes(asUtc - offset * MINUTE_MS, zone) === offset)
    .map((offset) => toInstant(asUtc - offset * MINUTE_MS))
    .sort();
}

/** For times that nobody typed, such as a hotel's hours, where a clock change must not be an error. */
export function nearestInstant(wall: string, zone: string): string {
  const asUtc = Date.parse(`${wall}Z`);
  return instantsShowing(wall, zone)[0] ?? toInstant(asUtc - offsetMinutes(asUtc - DAY_MS, zone) * MINUTE_MS);
}

export function isRealDate(date: string): boolean {
  const epochMs = Date.parse(`${date}T00:00Z`);
  return /^\d{4}-\d\d-\d\d$/.test(date) && !Number.isNaN(epochMs) && toInstant(epochMs).startsWith(date);
}

export function addDays(date: string, days: number): string {
  return toInstant(Date.parse(`${date}T00:00Z`) + days * DAY_MS).slice(0, 10);
}

export function daysBetween(from: string, to: string): number {
  return Math.round((Date.parse(`${to}T00:00Z`) - Date.parse(`${from}T00:00Z`)) / DAY_MS);
}

/** The dates from `from` up to but not including `to`: the nights of a stay. */
export function nightsBetween(from: string, to: string): string[] {
  return Array.from({ length: Math.max(0, daysBetween(from, to)) }, (_, night) => addDays(from, night));
}

/** Today where it is latest: no date after this one has begun anywhere. */
export function latestDateOnEarth(nowMs: number): string {
  return toInstant(nowMs + 14 * HOUR_MS).slice(0, 10);
}

/** "Fri 9 Apr", for text made where the reader's locale is not known. */
export function dateInWords(date: string): string {
  return writeDate(date, { weekday: true });
}

/** "Fri 9 Apr 07:30 (UTC+9)" */
export function instantInWords(instant: string, zone: string): string {
  return `${dateInWords(dateAt(instant, zone))} ${clockAt(instant, zone)} (${offsetLabel(instant, zone)})`;
}
