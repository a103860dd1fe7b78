import type { FlightStatus } from '@crew-travel/contract/flights/flightStatus';
import { entryOf } from '@crew-travel/contract/trip/personalPlan';
import type { PlanItem } from '@crew-travel/contract/plan/plan';
import { flightBadge, type FlightBadge } from '@/lib/itinerary/flightBadge';

/** The badge that those aboard a flight of the plan see. */
export function planBadge(item: PlanItem, status: FlightStatus | undefined, nowMs: number): FlightBadge {
  const personal = { weekendId: '', assigneeIds: [], companions: [], version: 0, updatedAt: '' };
  return flightBadge({ ...entryOf(item), ...personal, flightStatus: status ?? null }, nowMs);
}
