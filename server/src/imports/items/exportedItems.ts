import type { Plan, PlanItem } from '@crew-travel/contract/plan/plan';
import type { Operation } from '@crew-travel/contract/plan/planChanges';
import { applyOperations, reverseOperations } from '@crew-travel/contract/plan/planOperations';
import { loadPlan } from '../../plan/planStore';
import type { Db } from '../../platform/database';

/** The items as they were exported: the live plan with every later change taken back. */
export async function itemsAtVersion(db: Db, { weekend }: Plan, version: string): Promise<PlanItem[]> {
  if (!/^\d{1,9}$/.test(version)) return [];
  const later = await db
    .selectFrom('changeSets')
    .select('operations')
    .where('weekendId', '=', weekend.id)
    .where('number', '>', Number(version))
    .orderBy('number')
    .execute();
  const operations = later.flatMap((change) => JSON.parse(change.operations) as Operation[]);
  const { plan } = await loadPlan(db, weekend);
  return applyOperations(plan, reverseOperations(operations), { overwrite: true }).plan.items;
}
