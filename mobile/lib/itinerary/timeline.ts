import { overAt } from '@crew-travel/contract/journey/nextUp';
import { dateAt, daysBetween, MINUTE_MS, toInstant } from '@crew-travel/contract/time/time';
import { durationText } from '../time/formats';
import type { PlanLine } from './planLines';

const SHORTEST_GAP_MS = 5 * MINUTE_MS;

export interface DayRow {
  kind: 'day';
  key: string;
  date: string;
  /** Where its first item starts, which decides whether it is "Today". */
  zone: string;
}

export interface LineRow {
  kind: 'line';
  key: string;
  line: PlanLine;
  /** The time since the item before it on the same day, in words. */
  gap: string;
  startsDay: boolean;
}

export type TimelineRow = DayRow | LineRow;

function gapText(previous: PlanLine | undefined, line: PlanLine): string {
  if (!previous || line.mark === 'cancelled') return '';
  const hasEnd = previous.endAt !== null && previous.type !== 'hotel';
  const gapMs = Date.parse(line.dueAt) - Date.parse((hasEnd && previous.endAt) || previous.dueAt);
  if (gapMs < 0) return line.type === 'hotel' ? '' : 'Starts before that ends';
  if (gapMs < SHORTEST_GAP_MS) return '';
  return `${durationText(gapMs)} ${hasEnd ? 'gap' : 'later'}`;
}

/** A heading begins whenever the day changes where an item starts, even backwards over the date line. */
export function timelineRows(lines: PlanLine[]): TimelineRow[] {
  const rows: TimelineRow[] = [];
  let day: string | undefined;
  let previous: PlanLine | undefined;
  for (const line of lines) {
    const date = dateAt(line.dueAt, line.startZone);
    const startsDay = date !== day;
    if (startsDay) {
      rows.push({ kind: 'day', key: `${date} ${line.id}`, date, zone: line.startZone });
      previous = undefined;
    }
    rows.push({ kind: 'line', key: line.id, line, gap: gapText(previous, line), startsDay });
    day = date;
    if (line.mark !== 'cancelled') previous = line;
  }
  return rows;
}

/**
 * "Today" or "Tomorrow", but only where that is true both there and where the person now is: on Monday
 * evening in London, Melbourne's Wednesday is not tomorrow.
 */
export function nearDayText(day: DayRow, currentZone: string, nowMs: number): string | undefined {
  const today = dateAt(toInstant(nowMs), day.zone);
  if (today !== dateAt(toInstant(nowMs), currentZone)) return undefined;
  return ['Today', 'Tomorrow'][daysBetween(today, day.date)];
}

export function isPast(line: PlanLine, nowMs: number): boolean {
  return overAt(line) <= nowMs;
}

/** The row of the first item that is not over, or -1. */
export function rowAtNow(rows: TimelineRow[], nowMs: number): number {
  return rows.findIndex((row) => row.kind === 'line' && !isPast(row.line, nowMs));
}
