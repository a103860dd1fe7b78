import { KINDS, type RecordOf } from '@crew-travel/contract/plan/kinds';
import type { Plan } from '@crew-travel/contract/plan/plan';
import type { Operation } from '@crew-travel/contract/plan/planChanges';
import { operationsFor } from '@crew-travel/contract/plan/planOperations';
import { DONE } from '../platform/api';
import { inTransaction } from '../platform/database';
import { notFound } from '../platform/refusal';
import type { Services } from '../platform/services';
import { changePlan, type PlanChange, type Proposal } from './changePlan';
import { conflictRefusal } from './checkedApply';
import type { RecordStamp } from './planStore';

// Change sets of one item, room or vehicle, for scripts and outside clients. The app sends its own.

type Kind = 'item' | 'room' | 'vehicle';

export interface RecordTarget extends Pick<PlanChange, 'author' | 'weekendId'> {
  /** Left out for a new record. */
  id?: string;
}

function recordIn<Own extends Kind>(plan: Plan, kind: Own, id: string): RecordOf<Own> {
  const record = plan[`${kind}s`].find((one) => one.id === id);
  if (!record) throw notFound(kind);
  return record as RecordOf<Own>;
}

/** Gives the record as it then stands. With a `version`, it is refused if the record has changed since. */
export async function saveRecord<Own extends Kind>(
  services: Services,
  kind: Own,
  { author, weekendId, id, version }: RecordTarget & { version?: number },
  propose: (plan: Plan, old?: RecordOf<Own>) => Proposal & { id: string },
): Promise<{ plan: Plan; record: RecordOf<Own>; stamp: RecordStamp }> {
  let saved!: { id: string; stamp?: RecordStamp; isChanged: boolean };
  const { entry, plan } = await inTransaction(services.db, (trx) =>
    changePlan(services, trx, { author, weekendId }, async (stored) => {
      const old = id ? recordIn(stored.plan, kind, id) : undefined;
      const stamp = old && stored.stampOf(kind, old.id);
      if (old && version !== undefined && version !== stamp?.version) {
        const operation = { kind, id, before: {}, after: {} } as Operation;
        const label = KINDS[kind].nameOf(old);
        throw await conflictRefusal(trx, stored, [{ operation, label, reason: 'changed', current: old }]);
      }
      const proposal = propose(stored.plan, old);
      saved = { id: proposal.id, stamp, isChanged: proposal.operations.some((one) => one.kind === kind) };
      return proposal;
    }),
  );
  const { stamp, isChanged } = saved;
  const raised = {
    version: (stamp?.version ?? 0) + 1,
    updatedAt: entry.createdAt,
    updatedBy: entry.authorId,
  };
  const isWritten = isChanged && entry.operationCount > 0;
  return { plan, record: recordIn(plan, kind, saved.id), stamp: isWritten || !stamp ? raised : stamp };
}

export async function removeRecord(
  services: Services,
  kind: Kind,
  { author, weekendId, id }: Required<RecordTarget>,
): Promise<typeof DONE> {
  await inTransaction(services.db, (trx) =>
    changePlan(services, trx, { author, weekendId }, ({ plan }) => {
      const record = recordIn(plan, kind, id);
      const name = kind === 'room' ? 'a room' : KINDS[kind].nameOf(record);
      return { summary: `Removed ${name}`, operations: operationsFor(kind, record, undefined) };
    }),
  );
  return DONE;
}
