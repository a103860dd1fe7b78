import { isLost } from '@crew-travel/contract/journey/steps';
import { troubleInWords } from '@crew-travel/contract/journey/troubleWords';
import type { Difference } from '@crew-travel/contract/plan/differences';
import { durationInWords } from '@crew-travel/contract/time/durations';
import { MINUTE_MS } from '@crew-travel/contract/time/time';
import { ESTIMATE_LABELS } from '@crew-travel/contract/trip/flightNewsWords';
import { isCalledOff, type PlanLine } from './planLines';

/** How far an item's start has been moved, or a flight brought forward, since the last "Got it". Negative is earlier. */
function movedByMs({ change }: PlanLine): number {
  if (!change?.before || !change.after || change.after.stay || change.after.car) return 0;
  const { before, after } = change;
  const expectedMs = ({ flightNews, startAt }: typeof after): number =>
    Date.parse(flightNews?.departsAt ?? startAt);
  return (
    Date.parse(after.startAt) - Date.parse(before.startAt) ||
    // A cancellation, or a delay with no new time, brings nothing forward.
    (after.flightNews?.departsAt === null ? 0 : Math.min(0, expectedMs(after) - expectedMs(before)))
  );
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

function statusText(line: PlanLine): string {
  if (isCalledOff(line)) return 'Cancelled';
  if (line.change?.restored) return 'Back on';
  if (!line.change?.after?.flightNews) return '';
  return line.step.trouble?.kind === 'missed' ? troubleInWords(line.step) : delayText(line);
}

/** What a change comes to, in a few words, and the differences that those leave unsaid. */
export function meaningOf(line: PlanLine): { meaning: string; details: Difference[] } {
  const status = statusText(line);
  if (!status) return { meaning: moveText(line), details: line.differences };
  const isSaid = ({ label, was }: Difference): boolean =>
    label === 'Status' && (was !== 'cancelled' || line.change?.restored === true);
  return { meaning: status, details: line.differences.filter((difference) => !isSaid(difference)) };
}

/** A ticket strikes its planned times through, so beside one only an earlier estimate is worth giving. */
export function detailsBesideTicket(line: PlanLine): Difference[] {
  const before = line.change?.before;
  const wasAsPlanned = !before?.flightNews && before?.startAt === line.startAt && before.endAt === line.endAt;
  const struck = wasAsPlanned ? Object.values(ESTIMATE_LABELS) : [];
  return meaningOf(line).details.filter(({ label }) => !struck.includes(label));
}

/** What would make someone late comes first, then what they would turn up to for nothing. */
function urgency(line: PlanLine): number {
  if (isCalledOff(line) || isLost(line.step)) return 1;
  const ms = movedByMs(line);
  return ms < 0 ? 0 : ms > 0 || delayText(line) ? 2 : 3;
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
