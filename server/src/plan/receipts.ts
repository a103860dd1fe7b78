import type { PlanReceipt } from '@crew-travel/contract/trip/trip';
import { requireMembership } from '../access/scope';
import { readerIdOf, type Viewer } from '../access/viewer';
import { inTransaction, preparedRead } from '../platform/database';
import type { Services } from '../platform/services';
import { hintOffice, hintPeople } from '../realtime/hints';

const readAcknowledged = preparedRead((db) =>
  db
    .selectFrom('planReceipts')
    .select('acknowledgedRevision')
    .where('weekendId', '=', '')
    .where('userId', '=', '')
    .where('readerId', '=', ''),
);

export async function acknowledgedRevisionOf(
  services: Services,
  viewer: Viewer,
  weekendId: string,
): Promise<number> {
  const receipt = await readAcknowledged(services, weekendId, viewer.personId, readerIdOf(viewer));
  return receipt?.acknowledgedRevision ?? 0;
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
