import type { PlanReceipt } from '@crew-travel/contract/trip/trip';
import { requireMembership } from '../access/scope';
import { readerIdOf, type Viewer } from '../access/viewer';
import { inSmallTransaction, preparedRead } from '../platform/database';
import type { Services } from '../platform/services';
import { hintOffice, hintPeople } from '../realtime/hints';
import { selectRevisions, type RevisionRow } from './revisions';
import { recordShown } from './shownRevisions';

const readUnacknowledged = preparedRead((db) => {
  const acknowledged = db
    .selectFrom('planReceipts')
    .select('acknowledgedRevision')
    .where((row) => row.and({ weekendId: '', userId: '', readerId: '' }));
  return selectRevisions(db, '', '')
    .where('revisions.userId', '=', '')
    .where((row) => row('revisions.revision', '>', row.fn.coalesce(acknowledged, row.lit(0))));
});

/** The person's revisions to which this reader has not said "Got it", oldest first. */
export function unacknowledgedRows(
  services: Services,
  viewer: Viewer,
  weekendId: string,
): Promise<RevisionRow[]> {
  const traveller = [weekendId, viewer.personId];
  const readerId = readerIdOf(viewer);
  return readUnacknowledged(services, readerId, ...traveller, ...traveller, readerId);
}

/** Receipts only ever rise, so they may arrive late, twice or out of order. */
export function recordReceipt(
  services: Services,
  viewer: Viewer,
  weekendId: string,
  receipt: PlanReceipt,
): Promise<void> {
  const { personId: userId, accountId: readerId } = viewer;
  return inSmallTransaction(services.db, async (trx) => {
    const { revision } = await requireMembership(trx, viewer, weekendId, 'former');
    // A revision that this server never made comes from before a restore, and says nothing of today's plan.
    if (revision === null || receipt.revision > revision) return;

    const reader = { weekendId, userId, readerId };
    if (receipt.acknowledged) {
      const shown = trx.deleteFrom('shownRevisions').where((row) => row.and(reader));
      await shown.where('revision', '<=', receipt.revision).execute();
    } else
      await recordShown(trx, receipt.inBackground ? 'sent' : 'held', [
        { ...reader, revision: receipt.revision },
      ]);
    await trx
      .updateTable('users')
      .set((row) => ({ receiptStamp: row('receiptStamp', '+', 1) }))
      .where('id', '=', readerId)
      .execute();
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
    // A late receipt changes what "was" is on the reader's other devices.
    if (receipt.acknowledged || receipt.revision < revision)
      await hintPeople(services, trx, [readerId], { topic: 'trip', weekendId });
  });
}
