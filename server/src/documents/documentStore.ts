import { randomUUID } from 'node:crypto';
import type { NewDocument, TravelDocument } from '@crew-travel/contract/paperwork/documents';
import { FieldError } from '@crew-travel/contract/common/fieldError';
import { partyOf } from '@crew-travel/contract/plan/planRecords';
import { requireActiveTeammates, requireWeekend, teamWeekend } from '../access/scope';
import type { Viewer } from '../access/viewer';
import { attachFile, detachFiles } from '../files/attachments';
import { changePlan } from '../plan/changePlan';
import type { Db, Trx } from '../platform/database';
import { notFound } from '../platform/refusal';
import type { Services } from '../platform/services';
import { hintOwnerAndOffice, ownerFilter } from '../submissions/ownRows';

declare module '../platform/tables' {
  interface Tables {
    documents: TravelDocument;
  }
}

export async function listDocuments(
  db: Db,
  viewer: Viewer,
  weekendId: string,
  mine: string | undefined,
): Promise<TravelDocument[]> {
  await requireWeekend(db, viewer, weekendId);
  return db
    .selectFrom('documents')
    .selectAll()
    .where((row) => row.and({ weekendId, ...ownerFilter(viewer, mine) }))
    .orderBy('uploadedAt')
    .orderBy('id')
    .execute();
}

/** Its owner joins the travel party by name, and so stays in it when their last item or bed is taken away. */
export async function addDocument(
  services: Services,
  trx: Trx,
  author: Viewer,
  weekendId: string,
  { userId, category, title, fileUrl, bookingRef, itemId = null }: NewDocument,
): Promise<TravelDocument> {
  await changePlan(services, trx, { author, weekendId }, async ({ plan }) => {
    await requireActiveTeammates(trx, author.teamId, [userId], 'userId');
    if (itemId && !plan.items.some(({ id }) => id === itemId))
      throw new FieldError('itemId', "This item is not in the weekend's published plan.");
    const isMember = plan.members.some(({ id }) => id === userId);
    return {
      summary: 'Added someone with a document to the party',
      operations: isMember ? [] : [{ kind: 'member', id: userId, before: null, after: {} }],
      unlisted: partyOf(plan).has(userId),
    };
  });
  const id = randomUUID();
  const document = {
    id,
    weekendId,
    userId,
    category,
    title,
    bookingRef: bookingRef || null,
    itemId,
    fileUrl,
    mime: await attachFile(trx, author, { recordId: id, userId, fileUrl, field: 'fileUrl' }),
    uploadedAt: services.clock.instant(),
  };
  await trx.insertInto('documents').values(document).execute();
  await hintOwnerAndOffice(services, trx, { ...author, userId }, { topic: 'documents', weekendId });
  return document;
}

export async function removeDocument(
  services: Services,
  trx: Trx,
  viewer: Viewer,
  { weekendId, id }: { weekendId: string; id: string },
): Promise<void> {
  await teamWeekend(trx, viewer, weekendId);
  const removed = await trx
    .deleteFrom('documents')
    .where((row) => row.and({ weekendId, id }))
    .returning('userId')
    .executeTakeFirst();
  if (!removed) throw notFound('document');
  await detachFiles(services, trx, [id]);
  await hintOwnerAndOffice(services, trx, { ...viewer, ...removed }, { topic: 'documents', weekendId });
}

export async function removeWeekendDocuments(services: Services, trx: Trx, weekendId: string): Promise<void> {
  const removed = await trx
    .deleteFrom('documents')
    .where('weekendId', '=', weekendId)
    .returning('id')
    .execute();
  await detachFiles(
    services,
    trx,
    removed.map(({ id }) => id),
  );
}

export async function eraseDocuments(trx: Trx, userId: string): Promise<void> {
  await trx.deleteFrom('documents').where('userId', '=', userId).execute();
}
