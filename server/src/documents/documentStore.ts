import { randomUUID } from 'node:crypto';
import type { NewDocument, TravelDocument } from '@crew-travel/contract/paperwork/documents';
import { FieldError } from '@crew-travel/contract/common/fieldError';
import { passedFlight, possibleFlights } from '@crew-travel/contract/paperwork/passes';
import type { PlanItem } from '@crew-travel/contract/plan/plan';
import { partyOf } from '@crew-travel/contract/plan/planRecords';
import { requireActiveTeammates, requireWeekend, teamWeekend } from '../access/scope';
import type { Viewer } from '../access/viewer';
import { attachFile, detachFiles } from '../files/attachments';
import { changePlan } from '../plan/changePlan';
import { inBatches, type Db, type Trx } from '../platform/database';
import type { ServerEvents } from '../platform/events';
import { notFound } from '../platform/refusal';
import type { Services } from '../platform/services';
import { hintOffice, hintPeople } from '../realtime/hints';
import { hintOwnerAndOffice, ownerFilter } from '../submissions/ownRows';
import { currentDocuments, documentOf, type DocumentRow } from './standing';

type NewRow = Omit<DocumentRow, 'id' | 'weekendId' | 'mime' | 'uploadedAt'>;

export async function listDocuments(
  db: Db,
  viewer: Viewer,
  weekendId: string,
  mine: string | undefined,
): Promise<TravelDocument[]> {
  await requireWeekend(db, viewer, weekendId);
  const owner = ownerFilter(viewer, mine);
  const documents = await currentDocuments(db, { weekendId, ...owner });
  return owner.userId
    ? documents.filter(({ isWithdrawn }) => !isWithdrawn)
    : documents.map((document) => ({ ...document, barcode: undefined }));
}

export async function insertDocuments(
  services: Services,
  trx: Trx,
  author: Viewer,
  weekendId: string,
  documents: NewRow[],
): Promise<DocumentRow[]> {
  const rows: DocumentRow[] = [];
  const uploadedAt = services.clock.instant();
  for (const document of documents) {
    const id = randomUUID();
    const mime = await attachFile(trx, author, { ...document, recordId: id, field: 'fileUrl' });
    rows.push({ ...document, id, weekendId, mime, uploadedAt });
  }
  for (const batch of inBatches(rows)) await trx.insertInto('documents').values(batch).execute();
  const hint = { topic: 'documents', weekendId } as const;
  hintOffice(services, trx, author.teamId, hint);
  await hintPeople(services, trx, new Set(rows.map(({ userId }) => userId)), hint);
  return rows;
}

/** Only a pass that knows its flights can be withdrawn with them. */
function tieOf(
  items: PlanItem[],
  pass: Pick<DocumentRow, 'userId' | 'title' | 'itemId'>,
): Pick<DocumentRow, 'itemId' | 'flight'> {
  const flights = pass.itemId ? items.filter(({ id }) => id === pass.itemId) : possibleFlights(items, pass);
  const [first, another] = flights;
  return first && !another
    ? { itemId: first.id, flight: JSON.stringify(passedFlight(first)) }
    : { itemId: null, flight: first ? JSON.stringify(flights) : null };
}

/** A pass that came before any flight that fits it is for the first that do, and not for their replacements. */
export async function tieWaitingPasses(trx: Trx, { after }: ServerEvents['planChanged']): Promise<void> {
  const waiting = await trx
    .selectFrom('documents')
    .select(['id', 'userId', 'title'])
    .where((row) => row.and({ weekendId: after.weekend.id, category: 'boardingPass' }))
    .where('itemId', 'is', null)
    .where('flight', 'is', null)
    .execute();
  for (const pass of waiting) {
    const flights = possibleFlights(after.items, pass);
    if (flights.length === 0) continue;
    await trx
      .updateTable('documents')
      .set({ flight: JSON.stringify(flights) })
      .where('id', '=', pass.id)
      .execute();
  }
}

/** Its owner joins the travel party by name, and so stays in it when their last item or bed is taken away. */
export async function addDocument(
  services: Services,
  trx: Trx,
  author: Viewer,
  weekendId: string,
  { userId, category, title, fileUrl, bookingRef, itemId = null }: NewDocument,
): Promise<TravelDocument> {
  const { plan: published } = await changePlan(services, trx, { author, weekendId }, async ({ plan }) => {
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
  const tie =
    category === 'boardingPass'
      ? tieOf(published.items, { userId, title, itemId })
      : { itemId, flight: null };
  const given = { userId, category, title, bookingRef: bookingRef || null, fileUrl, ...tie };
  const unread = { barcode: null, issuedOn: null, importId: null, fingerprint: null };
  const [row] = await insertDocuments(services, trx, author, weekendId, [{ ...given, ...unread }]);
  return documentOf(row as DocumentRow, new Map(published.items.map((item) => [item.id, item])));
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
    .returning(['userId', 'itemId', 'category', 'barcode', 'uploadedAt'])
    .executeTakeFirst();
  if (!removed) throw notFound('document');
  const { barcode, uploadedAt, ...leg } = removed;
  // The passes that it replaced must not come back in its place.
  const replaced = barcode
    ? await trx
        .deleteFrom('documents')
        .where((row) => row.and({ weekendId, ...leg }))
        .where('uploadedAt', '<=', uploadedAt)
        .returning('id')
        .execute()
    : [];
  await detachFiles(services, trx, [id, ...replaced.map((row) => row.id)]);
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

/** Tells those whose passes this change may withdraw or bring back, and those whose import it publishes or undoes. */
export async function hintDocumentOwners(
  services: Services,
  trx: Trx,
  { after, changeSetId, revisions }: ServerEvents['planChanged'],
): Promise<void> {
  const weekendId = after.weekend.id;
  const carried = trx
    .selectFrom('sheetImports')
    .select('id')
    .where((row) => row.and({ weekendId, carrierId: changeSetId }));
  const owners = trx.selectFrom('documents').select('userId').distinct().where('weekendId', '=', weekendId);
  const ofPasses = await owners.where('category', '=', 'boardingPass').execute();
  const ofImports = await owners.where('importId', 'in', carried).execute();
  const told = [...ofPasses.filter(({ userId }) => revisions.has(userId)), ...ofImports];
  await hintPeople(services, trx, new Set(told.map(({ userId }) => userId)), {
    topic: 'documents',
    weekendId,
  });
}

/** What a discarded draft would have filed was never shown to anyone. */
export async function removeDiscardedDocuments(services: Services, trx: Trx): Promise<void> {
  const kept = trx
    .selectFrom('sheetImports')
    .select('id')
    .where((row) =>
      row.or([
        row('state', '!=', 'drafted'),
        row('carrierId', 'in', trx.selectFrom('draftSteps').select('id')),
      ]),
    );
  const removed = await trx
    .deleteFrom('documents')
    .where('importId', 'is not', null)
    .where('importId', 'not in', kept)
    .returning('id')
    .execute();
  await detachFiles(
    services,
    trx,
    removed.map(({ id }) => id),
  );
}
