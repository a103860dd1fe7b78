import { withDefaults } from '@crew-travel/contract/plan/fields';
import { KINDS } from '@crew-travel/contract/plan/kinds';
import type { Plan } from '@crew-travel/contract/plan/plan';
import type { Operation } from '@crew-travel/contract/plan/planChanges';
import { planOf, recordsByKind } from '@crew-travel/contract/plan/planOperations';
import { compareText } from '@crew-travel/contract/plan/planRecords';
import type { Weekend } from '@crew-travel/contract/plan/weekends';
import { compiledOnce } from '../platform/compiledOnce';
import { inBatches, type Db, type Trx } from '../platform/database';
import type { Tables } from '../platform/tables';
import { stampPlans } from '../platform/teamLock';
import { yieldToRequests } from '../platform/yieldToRequests';

export type RecordStamp = Pick<Tables['planRecords'], 'version' | 'updatedAt' | 'updatedBy'>;

export interface StoredPlan {
  plan: Plan;
  /** Who last changed a record, removed ones included. */
  stampOf(kind: string, id: string): RecordStamp | undefined;
}

export function emptyPlan(weekend: Weekend): Plan {
  return planOf(weekend, () => []);
}

/** A removed record is null. */
type LoadedRecord = RecordStamp & { kind: Tables['planRecords']['kind']; record: object | null };

export interface LoadedRecords {
  /** By kind and id, and in that order. */
  byKey: ReadonlyMap<string, LoadedRecord>;
  /** That of the latest write among them. */
  planStamp: number;
}

const NOTHING_LOADED: LoadedRecords = { byKey: new Map(), planStamp: -1 };

const readRecords = compiledOnce((db, { weekendId, since }: { weekendId: string; since: number }) =>
  db
    .selectFrom('planRecords')
    .select(['kind', 'id', 'fields', 'version', 'updatedAt', 'updatedBy', 'planStamp'])
    .where('weekendId', '=', weekendId)
    .where('planStamp', '>', since),
);

/** Fetches only the records written since an earlier load, and shares the rest, so never edit one in place. */
export async function loadPlan(
  db: Db,
  weekend: Weekend,
  earlier = NOTHING_LOADED,
): Promise<StoredPlan & { records: LoadedRecords }> {
  const rows = await readRecords(db, { weekendId: weekend.id, since: earlier.planStamp });
  let [byKey, planStamp] = [new Map(earlier.byKey), earlier.planStamp];
  for (const batch of inBatches(rows)) {
    await yieldToRequests();
    for (const { kind, id, fields, version, updatedAt, updatedBy, planStamp: writtenAt } of batch) {
      const record = fields && withDefaults(Object.assign(JSON.parse(fields), { id }), KINDS[kind].defaults);
      byKey.set(`${kind} ${id}`, { kind, version, updatedAt, updatedBy, record });
      planStamp = Math.max(planStamp, writtenAt);
    }
  }
  if (byKey.size > earlier.byKey.size) byKey = new Map([...byKey].sort(([a], [b]) => compareText(a, b)));
  const plan = emptyPlan(weekend);
  for (const { kind, record } of byKey.values()) if (record) plan[`${kind}s`].push(record as never);
  return { plan, stampOf: (kind, id) => byKey.get(`${kind} ${id}`), records: { byKey, planStamp } };
}

/** Writes the records that the operations name, as they stand in the new plan. */
export async function storePlan(
  trx: Trx,
  plan: Plan,
  operations: Operation[],
  edit: Omit<RecordStamp, 'version'>,
): Promise<void> {
  const { id: weekendId, teamId, ...weekendFields } = plan.weekend;
  const stamp = { ...edit, planStamp: await stampPlans(trx, teamId, weekendId) };
  if (operations.some(({ kind }) => kind === 'weekend')) {
    await trx.updateTable('weekends').set(weekendFields).where('id', '=', weekendId).execute();
  }
  const records = recordsByKind(plan);
  const named = operations.flatMap(({ kind, id }) => (kind === 'weekend' ? [] : { kind, id }));
  for (const batch of inBatches(named)) {
    const rows = batch.map(({ kind, id }) => {
      const record = records[kind].get(id);
      const fields = record ? JSON.stringify({ ...record, id: undefined }) : null;
      return { weekendId, kind, id, fields, version: 1, ...stamp };
    });
    await trx
      .insertInto('planRecords')
      .values(rows)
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
