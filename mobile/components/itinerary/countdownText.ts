import { canAttend } from '@crew-travel/contract/journey/nextUp';
import { dayAt, isLost, LINGER_MS, overAt } from '@crew-travel/contract/journey/steps';
import { durationInWords } from '@crew-travel/contract/time/durations';
import { DAY_MS, MINUTE_MS } from '@crew-travel/contract/time/time';
import { EDGE_NAMES } from '@/lib/itinerary/itemWords';
import { isCalledOff, type PlanLine } from '@/lib/itinerary/planLines';

/** Where a line stands on the Next up card. It says "Now" only of what the person can be doing. */
export function stateText({ step }: PlanLine, nowMs: number): string {
  const isAhead = step.startMs > nowMs;
  if (isLost(step)) return isAhead && step.trouble?.kind === 'cancelled' ? 'Next up' : 'Flight';
  if (!canAttend(step, nowMs)) return 'Affected';
  if (isAhead) return 'Next up';
  return step.awaitsNews ? 'Delayed' : 'Now';
}

/** So far off that it is counted in days, and needs its date. */
export function isDistant({ step }: PlanLine, nowMs: number): boolean {
  return step.readyMs - nowMs >= 2 * DAY_MS;
}

/** Counts to the earlier of the planned and the expected start; after it, to a delayed departure and then to the end. */
export function countdownText(line: PlanLine, nowMs: number, length: 'full' | 'brief' = 'full'): string {
  const { step } = line;
  if (isCalledOff(line)) return 'cancelled';
  if (isLost(step)) return 'needs rebooking';
  const until = (epochMs: number): string => `in ${durationInWords(Math.max(epochMs - nowMs, MINUTE_MS))}`;
  // Nobody has promised that the ride will wait, so it gets no time of its own.
  if (step.meets && step.trouble) return 'after you land';
  if (isDistant(line, nowMs))
    return `in ${dayAt(step.readyMs, line.startZone) - dayAt(nowMs, line.startZone)} days`;
  const isDelayed = line.type === 'flight' && step.startMs > step.readyMs && step.startMs > nowMs;
  if (isDelayed && length === 'brief') return 'delayed';
  if (step.readyMs > nowMs && line.type === 'flight')
    return `${isDelayed ? 'planned ' : ''}${until(step.readyMs)}`;
  if (step.startMs > nowMs) return `${line.type === 'flight' ? 'expected ' : ''}${until(step.startMs)}`;
  if (step.awaitsNews) return 'no new time yet';

  const lateMs = nowMs - step.startMs;
  if (lateMs < MINUTE_MS) return 'due now';
  if (lateMs < LINGER_MS) return `due ${durationInWords(lateMs)} ago`;
  const isJourney = line.type === 'flight' || line.type === 'transfer';
  return `${isJourney ? EDGE_NAMES[line.type].end.toLowerCase() : 'ends'} ${until(overAt(step))}`;
}
