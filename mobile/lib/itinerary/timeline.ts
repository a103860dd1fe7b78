import { endOf, isHeld, isLost, overAt } from '@crew-travel/contract/journey/steps';
import { connectionInWords } from '@crew-travel/contract/journey/troubleWords';
import { durationInWords } from '@crew-travel/contract/time/durations';
import { dateAt, daysBetween, MINUTE_MS, toInstant } from '@crew-travel/contract/time/time';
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
  /** The time to connect, or since the item before it on the same day, in words. */
  gap: string;
  startsDay: boolean;
}

export type TimelineRow = DayRow | LineRow;

function gapText(previous: PlanLine | undefined, line: PlanLine): string {
  const { step } = line;
  if (step.connection) return connectionInWords(step);
  // The time around a broken step would be a promise, and its chip says what is wrong.
  if (!previous || line.mark === 'cancelled' || step.trouble || previous.step.trouble) return '';
  const hasEnd = previous.step.endMs !== null && !isHeld(previous.step);
  const gapMs =
    (line.type === 'flight' ? step.readyMs : step.startMs) -
    (hasEnd ? endOf(previous.step) : previous.step.startMs);
  if (gapMs < 0) return line.type === 'hotel' ? '' : 'Starts before that ends';
  if (gapMs < SHORTEST_GAP_MS) return '';
  return `${durationInWords(gapMs)} ${hasEnd ? 'gap' : 'later'}`;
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
    if (line.mark !== 'cancelled' && !isLost(line.step)) previous = line;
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
  return overAt(line.step) <= nowMs;
}

/** The row of the first item that is not over, or -1. */
export function rowAtNow(rows: TimelineRow[], nowMs: number): number {
  return rows.findIndex((row) => row.kind === 'line' && !isPast(row.line, nowMs));
}
