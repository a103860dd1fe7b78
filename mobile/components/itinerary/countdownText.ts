import { LINGER_MS, overAt } from '@crew-travel/contract/journey/nextUp';
import { MINUTE_MS } from '@crew-travel/contract/time/time';
import { EDGE_NAMES } from '@/lib/itinerary/itemWords';
import { isCalledOff, type PlanLine } from '@/lib/itinerary/planLines';
import { durationText } from '@/lib/time/formats';

/** Counts to the scheduled start; after it, to a delayed departure and then to the end. */
export function countdownText(line: PlanLine, nowMs: number): string {
  if (isCalledOff(line)) return 'cancelled';
  const until = (epochMs: number) => `in ${durationText(Math.max(epochMs - nowMs, MINUTE_MS))}`;
  const dueMs = Date.parse(line.dueAt);
  if (dueMs > nowMs) return until(dueMs);

  const expectedMs = Date.parse(line.flightStatus?.departureEstimated ?? line.dueAt);
  if (expectedMs > nowMs) return `expected ${until(expectedMs)}`;
  const lateMs = nowMs - Math.max(dueMs, expectedMs);
  if (lateMs < MINUTE_MS) return 'due now';
  if (lateMs < LINGER_MS) return `due ${durationText(lateMs)} ago`;
  const isJourney = line.type === 'flight' || line.type === 'transfer';
  return `${isJourney ? EDGE_NAMES[line.type].end.toLowerCase() : 'ends'} ${until(overAt(line))}`;
}
