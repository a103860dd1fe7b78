import type { OfficePlan } from '@crew-travel/contract/flights/officePlan';
import { delaysIn } from '@crew-travel/contract/journey/linkedDelays';
import type { PlanWithStatus } from '@crew-travel/contract/journey/planJourneys';
import { withLinksKept } from '@crew-travel/contract/plan/links';
import type { Plan } from '@crew-travel/contract/plan/plan';
import type { Conflict, Operation } from '@crew-travel/contract/plan/planChanges';
import { applyOperations, type ApplyOptions } from '@crew-travel/contract/plan/planOperations';

type Planned = Pick<OfficePlan, 'plan' | 'flightStatusByItem'>;

export function withStatus({ plan, flightStatusByItem }: Planned): PlanWithStatus {
  return { plan, statusByItem: new Map(Object.entries(flightStatusByItem)) };
}

/** Applies operations as the server does. `edited` is the plan before any follower has moved. */
export function applyLinked(
  planned: Planned,
  operations: Operation[],
  options?: ApplyOptions,
): { plan: Plan; edited: Plan; conflicts: Conflict[] } {
  if (operations.length === 0) return { plan: planned.plan, edited: planned.plan, conflicts: [] };
  const { plan: edited, conflicts } = applyOperations(planned.plan, operations, options);
  return {
    edited,
    conflicts,
    plan: withLinksKept(planned.plan.items, edited, delaysIn(withStatus(planned).statusByItem)),
  };
}
