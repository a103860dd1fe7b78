import { canAttend } from '@crew-travel/contract/journey/nextUp';
import {
  airportByMs,
  dayAt,
  endOf,
  endZoneOf,
  isHeld,
  overAt,
  type Step,
} from '@crew-travel/contract/journey/steps';
import { connectionInWords } from '@crew-travel/contract/journey/troubleWords';
import { durationInWords } from '@crew-travel/contract/time/durations';
import { dateAt, daysBetween, HOUR_MS, toInstant } from '@crew-travel/contract/time/time';
import type { PlanLine } from './planLines';

/** What happens before this hour belongs to the evening before. */
const DAY_TURNS_MS = 3 * HOUR_MS;
/** A shorter gap over that hour is only a wait, and a longer one needs no counting. */
const REST_MS = { least: 3 * HOUR_MS, most: 14 * HOUR_MS };

const LEAST_HEIGHTS = { row: 52, ticket: 150, badge: 24, heading: 44 };

export interface Gap {
  kind: 'connection' | 'rest';
  text: string;
  isTight: boolean;
}

export interface TimelineRow {
  line: PlanLine;
  /** What lies before it, where that matters. */
  gap: Gap | null;
}

export interface Day {
  key: string;
  date: string;
  /** Where its first item starts, which decides whether it is "Today". */
  zone: string;
  rows: TimelineRow[];
}

/** The day, counted from 1970, that a moment belongs to for someone who stays up past midnight. */
export const wakingDayAt = (epochMs: number, zone: string): number => dayAt(epochMs - DAY_TURNS_MS, zone);

const busyUntil = (step: Step): number => (isHeld(step) ? step.startMs : endOf(step));

function connectionBefore({ step }: PlanLine): Gap | null {
  const text = connectionInWords(step);
  const isTight = step.trouble?.kind === 'atRisk' || step.trouble?.kind === 'missed';
  return text ? { kind: 'connection', text, isTight } : null;
}

function restBetween(last: Step, { step, startZone }: PlanLine): Gap | null {
  const [fromMs, toMs] = [busyUntil(last), airportByMs(step) ?? step.readyMs];
  const restMs = toMs - fromMs;
  const isOvernight = wakingDayAt(step.readyMs, startZone) > wakingDayAt(fromMs, endZoneOf(last));
  if (!isOvernight || restMs < REST_MS.least || restMs > REST_MS.most) return null;
  return {
    kind: 'rest',
    text: `${fromMs === last.startMs ? 'Under ' : ''}${durationInWords(restMs)} of rest`,
    isTight: restMs < step.weekend.minRestHours * HOUR_MS,
  };
}

/** A day begins whenever the date changes where an item starts, even backwards over the date line. */
export function timelineDays(lines: PlanLine[]): Day[] {
  const days: Day[] = [];
  let last: Step | undefined;
  for (const line of lines) {
    const { step, dueAt, startZone: zone } = line;
    const keepsBusy = line.mark !== 'cancelled' && line.type !== 'hotel' && canAttend(step, step.startMs);
    const gap = connectionBefore(line) ?? (last && keepsBusy ? restBetween(last, line) : null);
    const date = dateAt(dueAt, zone);
    const day = days.at(-1);
    if (day?.date === date) day.rows.push({ line, gap });
    else {
      const repeats = days.filter((earlier) => earlier.date === date).length;
      days.push({ key: `${date} ${repeats}`, date, zone, rows: [{ line, gap }] });
    }
    if (keepsBusy && (!last || busyUntil(step) > busyUntil(last))) last = step;
  }
  return days;
}

export function isPast(line: PlanLine, nowMs: number): boolean {
  return overAt(line.step) <= nowMs;
}

/** The days without what is over, except from the day `unfoldedFrom` on. Once all is over, nothing is folded. */
export function foldPast(days: Day[], nowMs: number, unfoldedFrom = Infinity): Day[] {
  const shown = days
    .map((day, index) => {
      const rows = index >= unfoldedFrom ? day.rows : day.rows.filter(({ line }) => !isPast(line, nowMs));
      return rows.length === day.rows.length ? day : { ...day, rows };
    })
    .filter(({ rows }) => rows.length > 0);
  return shown.length > 0 ? shown : days;
}

export const rowCount = (days: Day[]): number => days.reduce((sum, { rows }) => sum + rows.length, 0);

/** How many of the first rows it takes to fill a height, by the least that each can be. */
export function rowsFilling(days: Day[], height: number): number {
  let left = height;
  const rows = days.flatMap((day) => day.rows);
  const last = rows.findIndex((row, index) => {
    left -= LEAST_HEIGHTS[row.line.type === 'flight' && index > 0 ? 'ticket' : 'row'];
    if (row.line.step.trouble) left -= LEAST_HEIGHTS.badge;
    if (days.some((day) => day.rows.at(-1) === row)) left -= LEAST_HEIGHTS.heading;
    return left <= 0;
  });
  return last < 0 ? rows.length : last + 1;
}

export function firstRows(days: Day[], count: number): Day[] {
  let left = count;
  return days.flatMap((day) => {
    const room = left;
    left -= day.rows.length;
    return left >= 0 ? day : room > 0 ? { ...day, rows: day.rows.slice(0, room) } : [];
  });
}

/**
 * "Today" or "Tomorrow", but only where that is true both there and where the person now is: on Monday
 * evening in London, Melbourne's Wednesday is not tomorrow.
 */
export function nearDayText(day: Day, currentZone: string | undefined, nowMs: number): string | undefined {
  const today = dateAt(toInstant(nowMs), day.zone);
  if (today !== dateAt(toInstant(nowMs), currentZone ?? day.zone)) return undefined;
  return ['Today', 'Tomorrow'][daysBetween(today, day.date)];
}
