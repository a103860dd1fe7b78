import { MINUTE_MS } from '@crew-travel/contract/time';
import type { PlanLine } from '@/lib/itinerary/planLines';
import { durationText } from '@/lib/time/formats';

/** "in 2 h 15 min" before the scheduled start, and "due 5 min ago" after it. */
export function countdownText({ dueAt }: PlanLine, nowMs: number): string {
  const untilMs = Date.parse(dueAt) - nowMs;
  if (untilMs > 0) return `in ${durationText(Math.max(untilMs, MINUTE_MS))}`;
  return untilMs > -MINUTE_MS ? 'due now' : `due ${durationText(-untilMs)} ago`;
}
