import { DELAYED_FROM_MS, type FlightStatus } from '../flights/flightStatus';
import { itemsById, movesBetween, withLinksKept, type DelayOf, type Move } from '../plan/links';
import type { Plan, PlanItem } from '../plan/plan';
import { MINUTE_MS } from '../time/time';
import { appendTo, entryOf } from '../trip/personalPlan';
import { timesOf } from './steps';

type Statuses = ReadonlyMap<string, FlightStatus> | undefined;

export function delaysIn(statusByItem: Statuses): DelayOf {
  return ({ edge, minutes }, anchor) => {
    const flightStatus = statusByItem?.get(anchor.id);
    if (!flightStatus) return 0;
    const { plannedStartMs, plannedEndMs, startMs, endMs, readyMs } = timesOf({
      ...entryOf(anchor),
      flightStatus,
    });
    // Bag drop may not move, so what comes before a departure is only ever brought forward.
    const leavesLateMs = (minutes < 0 ? readyMs : startMs) - plannedStartMs;
    const lateMs = edge === 'start' ? leavesLateMs : Math.max(0, (endMs ?? 0) - (plannedEndMs ?? 0));
    return Math.abs(lateMs) < DELAYED_FROM_MS ? 0 : Math.round(lateMs / MINUTE_MS);
  };
}

export interface Wait {
  itemId: string;
  /** The whole delay and not what it has grown by, so that accepting it twice moves nothing twice. */
  delayMinutes: number;
}

function planAfterWaits(plan: Plan, waits: readonly Wait[]): Plan {
  const delayById = new Map(waits.map(({ itemId, delayMinutes }) => [itemId, delayMinutes]));
  const waiting = (item: PlanItem): PlanItem => {
    const delayMinutes = delayById.get(item.id);
    return delayMinutes === undefined ? item : { ...item, delayMinutes };
  };
  return withLinksKept(plan.items, { ...plan, items: plan.items.map(waiting) });
}

export interface DelayProposal {
  flight: PlanItem;
  waits: Wait[];
  /** With the followers' own followers. */
  moves: Move[];
}

/** For each flight, what its followers must do to keep up with its status. A few minutes either way are let pass. */
export function delayProposals(plan: Plan, statusByItem: Statuses): DelayProposal[] {
  const [items, delayOf] = [itemsById(plan.items), delaysIn(statusByItem)];
  const waitsByFlight = new Map<PlanItem, Wait[]>();
  for (const { id: itemId, follows, delayMinutes: waited } of plan.items) {
    const flight = follows && items.get(follows.itemId);
    if (!follows || flight?.type !== 'flight') continue;
    const flightStatus = statusByItem?.get(flight.id) ?? null;
    if (flightStatus?.status === 'cancelled' || timesOf({ ...entryOf(flight), flightStatus }).awaitsNews)
      continue;
    const delayMinutes = delayOf(follows, flight);
    if (Math.abs(delayMinutes - waited) * MINUTE_MS >= DELAYED_FROM_MS)
      appendTo(waitsByFlight, flight, { itemId, delayMinutes });
  }
  return [...waitsByFlight].map(([flight, waits]) => ({
    flight,
    waits,
    moves: movesBetween(plan.items, planAfterWaits(plan, waits).items),
  }));
}
