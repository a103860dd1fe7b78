import type { PlanReceipt } from '@crew-travel/contract/trip/trip';
import { notInParty, requireSameTeam } from '../access/scope';
import type { Viewer } from '../access/viewer';
import { inTransaction, preparedRead } from '../platform/database';
import { notFound } from '../platform/refusal';
import type { Services } from '../platform/services';
import { hintOffice, hintPeople } from '../realtime/hints';

/** A manager has a "Got it" of their own for each driver; "View as" shows the person's. */
export function receiptReaderOf(viewer: Viewer): string {
  return viewer.acting === 'viewAs' ? viewer.personId : viewer.accountId;
}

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
  const receipt = await readAcknowledged(services, weekendId, viewer.personId, receiptReaderOf(viewer));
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
    const traveller = await trx
      .selectFrom('weekends')
      .leftJoin('travellers', (join) => join.onRef('weekendId', '=', 'id').on('userId', '=', userId))
      .select(['teamId', 'revision'])
      .where('id', '=', weekendId)
      .executeTakeFirst();
    if (!traveller) throw notFound('weekend');
    requireSameTeam(viewer, traveller.teamId);
    if (traveller.revision === null && !viewer.isOffice) throw notInParty();
    // A revision that this server never made comes from before a restore, and says nothing of today's plan.
    if (traveller.revision === null || receipt.revision > traveller.revision) return;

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
