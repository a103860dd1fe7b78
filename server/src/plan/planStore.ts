import { withDefaults } from '@crew-travel/contract/plan/fields';
import { KINDS } from '@crew-travel/contract/plan/kinds';
import type { Plan } from '@crew-travel/contract/plan/plan';
import type { Operation } from '@crew-travel/contract/plan/planChanges';
import { planOf, recordsByKind } from '@crew-travel/contract/plan/planOperations';
import type { Weekend } from '@crew-travel/contract/plan/weekends';
import { inBatches, type Db, type Trx } from '../platform/database';
import type { Tables } from '../platform/tables';

export type RecordStamp = Pick<Tables['planRecords'], 'version' | 'updatedAt' | 'updatedBy'>;

export interface StoredPlan {
  plan: Plan;
  /** Who last changed a record, removed ones included. */
  stampOf(kind: string, id: string): RecordStamp | undefined;
}

export function emptyPlan(weekend: Weekend): Plan {
  return planOf(weekend, () => []);
}

export async function loadPlan(db: Db, weekend: Weekend): Promise<StoredPlan> {
  const rows = await db
    .selectFrom('planRecords')
    .select(['kind', 'id', 'fields', 'version', 'updatedAt', 'updatedBy'])
    .where('weekendId', '=', weekend.id)
    .orderBy('kind')
    .orderBy('id')
    .execute();
  const plan = emptyPlan(weekend);
  const stamps = new Map<string, RecordStamp>();
  for (const { kind, id, fields, version, updatedAt, updatedBy } of rows) {
    stamps.set(`${kind} ${id}`, { version, updatedAt, updatedBy });
    if (fields)
      plan[`${kind}s`].push(withDefaults(Object.assign(JSON.parse(fields), { id }), KINDS[kind].defaults));
  }
  return { plan, stampOf: (kind, id) => stamps.get(`${kind} ${id}`) };
}

/** Writes the records that the operations name, as they stand in the new plan. */
export async function storePlan(
  trx: Trx,
  plan: Plan,
  operations: Operation[],
  stamp: Omit<RecordStamp, 'version'>,
): Promise<void> {
  const { id: weekendId, teamId: _teamId, ...weekendFields } = plan.weekend;
  if (operations.some(({ kind }) => kind === 'weekend')) {
    await trx.updateTable('weekends').set(weekendFields).where('id', '=', weekendId).execute();
  }
  const records = recordsByKind(plan);
  const rows = operations.flatMap(({ kind, id }) => {
    const record = records[kind].get(id);
    const fields = record ? JSON.stringify({ ...record, id: undefined }) : null;
    return kind === 'weekend' ? [] : [{ weekendId, kind, id, fields, version: 1, ...stamp }];
  });
  for (const batch of inBatches(rows)) {
    await trx
      .insertInto('planRecords')
      .values(batch)
      .onConflict((conflict) =>
        conflict.columns(['weekendId', 'kind', 'id']).doUpdateSet((row) => ({
          ...stamp,
          fields: row.ref('excluded.fields'),
          version: row('planRecords.version', '+', 1),
        })),
      )
      .execute();
  }
}
