import { withDefaults } from '@crew-travel/contract/plan/fields';
import { KINDS } from '@crew-travel/contract/plan/kinds';
import type { Plan } from '@crew-travel/contract/plan/plan';
import type { Operation } from '@crew-travel/contract/plan/planChanges';
import { planOf, recordsByKind } from '@crew-travel/contract/plan/planOperations';
import type { Weekend } from '@crew-travel/contract/plan/weekends';
import { inBatches, type Db, type Trx } from '../platform/database';
import type { Tables } from '../platform/tables';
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

/** By kind and id. A removed record is null. */
export type LoadedRecords = ReadonlyMap<string, RecordStamp & { record: object | null }>;

const MAX_FETCHED_BY_ID = 500;

/** Given the records of an earlier load, it fetches only those whose version differs, and shares the rest. */
export async function loadPlan(
  db: Db,
  weekend: Weekend,
  earlier?: LoadedRecords,
): Promise<StoredPlan & { records: LoadedRecords }> {
  const records = new Map(earlier);
  const stampOf = (kind: string, id: string) => records.get(`${kind} ${id}`);
  const listing = db
    .selectFrom('planRecords')
    .select(['kind', 'id', 'version'])
    .where('weekendId', '=', weekend.id)
    .orderBy('kind')
    .orderBy('id');
  const listed = earlier && (await listing.execute());
  const stale = listed?.filter(({ kind, id, version }) => stampOf(kind, id)?.version !== version);
  const wanted =
    stale && stale.length <= MAX_FETCHED_BY_ID
      ? listing.where(
          'id',
          'in',
          stale.map(({ id }) => id),
        )
      : listing;
  const rows = stale?.length === 0 ? [] : await wanted.select(['fields', 'updatedAt', 'updatedBy']).execute();
  for (const batch of inBatches(rows)) {
    await yieldToRequests();
    for (const { kind, id, fields, version, updatedAt, updatedBy } of batch) {
      const record = fields && withDefaults(Object.assign(JSON.parse(fields), { id }), KINDS[kind].defaults);
      records.set(`${kind} ${id}`, { version, updatedAt, updatedBy, record });
    }
  }
  const plan = emptyPlan(weekend);
  for (const { kind, id } of listed ?? rows) {
    const record = stampOf(kind, id)?.record;
    if (record) plan[`${kind}s`].push(record as never);
  }
  return { plan, stampOf, records };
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
