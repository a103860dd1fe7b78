import type { FlightStatus } from '@crew-travel/contract/flightStatus';
import { entryOf } from '@crew-travel/contract/personalPlan';
import type { PlanItem } from '@crew-travel/contract/plan';
import { flightBadge, type FlightBadge } from '../itinerary/flightBadge';

/** The badge that those aboard a flight of the plan see. */
export function planBadge(item: PlanItem, status: FlightStatus | undefined, nowMs: number): FlightBadge {
  const personal = { weekendId: '', assigneeIds: [], companions: [], version: 0, updatedAt: '' };
  return flightBadge({ ...entryOf(item), ...personal, flightStatus: status ?? null }, nowMs);
}
