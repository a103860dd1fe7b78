import { durationInWords } from '@crew-travel/contract/time/durations';
import { MINUTE_MS } from '@crew-travel/contract/time/time';
import { isCalledOff, type PlanLine } from './planLines';

/** How far the office has moved an item's start since the last "Got it". Negative is earlier. */
function movedByMs({ change }: PlanLine): number {
  if (!change?.before || !change.after || change.after.stay) return 0;
  return Date.parse(change.after.startAt) - Date.parse(change.before.startAt);
}

/** "45 min earlier". Empty where the start stands. */
export function moveText(line: PlanLine): string {
  const ms = movedByMs(line);
  return ms === 0 ? '' : `${durationInWords(Math.abs(ms))} ${ms < 0 ? 'earlier' : 'later'}`;
}

/** "Delayed 55 min". Empty unless a flight is delayed to a known time. */
export function delayText({ step, flightStatus }: PlanLine): string {
  const lateMs = step.startMs - step.plannedStartMs;
  return flightStatus?.status === 'delayed' && lateMs >= MINUTE_MS
    ? `Delayed ${durationInWords(lateMs)}`
    : '';
}

/** What would make someone late comes first, then what they would turn up to for nothing. */
function urgency(line: PlanLine): number {
  if (isCalledOff(line)) return 1;
  const ms = movedByMs(line);
  return ms < 0 ? 0 : ms > 0 ? 2 : 3;
}

export interface ChangeNews {
  /** What was moved, cancelled or altered, the most urgent first. */
  altered: PlanLine[];
  added: PlanLine[];
  /** What was added is the plan itself, and no change to it. */
  isFirstPlan: boolean;
}

export function changeNews(lines: PlanLine[], acknowledged: number): ChangeNews {
  const added = lines.filter(({ mark }) => mark === 'new');
  const altered = lines.filter(({ mark }) => mark !== null && mark !== 'new');
  return {
    altered: altered.sort((a, b) => urgency(a) - urgency(b)),
    added,
    isFirstPlan: added.length > 0 && (acknowledged === 0 || added.length === lines.length),
  };
}
