import type { PlanReceipt, Revision } from '@crew-travel/contract/trip/trip';
import { requireMembership } from '../access/scope';
import { readerIdOf, type Viewer } from '../access/viewer';
import { inTransaction, preparedRead } from '../platform/database';
import type { Services } from '../platform/services';
import { hintOffice, hintPeople } from '../realtime/hints';
import { storedChanges } from './revisions';

const readUnacknowledged = preparedRead((db) => {
  const acknowledged = db
    .selectFrom('planReceipts')
    .select('acknowledgedRevision')
    .where((row) => row.and({ weekendId: '', userId: '', readerId: '' }));
  return db
    .selectFrom('revisions')
    .select(['revision', 'changes'])
    .where((row) => row.and({ weekendId: '', userId: '' }))
    .where((row) => row('revision', '>', row.fn.coalesce(acknowledged, row.lit(0))))
    .orderBy('revision');
});

/** The person's revisions to which this reader has not said "Got it", oldest first. */
export async function unacknowledgedRevisions(
  services: Services,
  viewer: Viewer,
  weekendId: string,
): Promise<Revision[]> {
  const traveller = [weekendId, viewer.personId];
  const rows = await readUnacknowledged(services, ...traveller, ...traveller, readerIdOf(viewer));
  return rows.map(({ revision, changes }) => ({ revision, changes: storedChanges(changes) }));
}

/** Receipts only ever rise, so they may arrive late, twice or out of order. */
export function recordReceipt(
  services: Services,
  viewer: Viewer,
  weekendId: string,
  receipt: PlanReceipt,
): Promise<void> {
  const { personId: userId, accountId: readerId } = viewer;
  return inTransaction(services.db, async (trx) => {
    const { revision } = await requireMembership(trx, viewer, weekendId, 'former');
    // A revision that this server never made comes from before a restore, and says nothing of today's plan.
    if (revision === null || receipt.revision > revision) return;

    if (receipt.acknowledged) {
      await trx
        .updateTable('users')
        .set((row) => ({ receiptStamp: row('receiptStamp', '+', 1) }))
        .where('id', '=', readerId)
        .execute();
    }
    const reached = {
      heldRevision: receipt.revision,
      acknowledgedRevision: receipt.acknowledged ? receipt.revision : 0,
    };
    await trx
      .insertInto('planReceipts')
      .values({ weekendId, userId, readerId, ...reached })
      .onConflict((conflict) =>
        conflict.columns(['weekendId', 'userId', 'readerId']).doUpdateSet((row) => {
          const higher = (column: keyof typeof reached) =>
            row
              .case()
              .when(`planReceipts.${column}`, '>', reached[column])
              .then(row.ref(`planReceipts.${column}`))
              .else(reached[column])
              .end();
          return {
            heldRevision: higher('heldRevision'),
            acknowledgedRevision: higher('acknowledgedRevision'),
          };
        }),
      )
      .execute();
    hintOffice(services, trx, viewer.teamId, { topic: 'receipts', weekendId });
    if (receipt.acknowledged) await hintPeople(services, trx, [readerId], { topic: 'trip', weekendId });
  });
}
