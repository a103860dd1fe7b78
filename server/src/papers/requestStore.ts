import { randomUUID } from 'node:crypto';
import { FieldError } from '@crew-travel/contract/common/fieldError';
import type { NewPaperRequest, Paper, PaperRequest } from '@crew-travel/contract/paperwork/papers';
import { requireActiveTeammates, requireSameTeam, requireTeammate } from '../access/scope';
import type { Viewer } from '../access/viewer';
import { notify } from '../notifications/notify';
import type { Db, Trx } from '../platform/database';
import { forbidden, notFound, Refusal } from '../platform/refusal';
import type { Services } from '../platform/services';
import { hintOwnerAndOffice, ownerFilter } from '../submissions/ownRows';
import { paperRequestPush } from '../submissions/pushes';

type RequestRow = PaperRequest & { teamId: string };

declare module '../platform/tables' {
  interface Tables {
    paperRequests: RequestRow;
  }
}

function findRequest(db: Db, id: string): Promise<RequestRow | undefined> {
  return db.selectFrom('paperRequests').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function requireTeamRequest(db: Db, viewer: Viewer, id: string): Promise<RequestRow> {
  const request = await findRequest(db, id);
  if (!request) throw notFound('request');
  requireSameTeam(viewer, request.teamId);
  return request;
}

export function listRequests(db: Db, viewer: Viewer, mine: string | undefined): Promise<PaperRequest[]> {
  return db
    .selectFrom('paperRequests')
    .selectAll()
    .where((row) => row.and({ teamId: viewer.teamId, ...ownerFilter(viewer, mine) }))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

export async function addRequest(
  services: Services,
  trx: Trx,
  viewer: Viewer,
  { userId, type, description, dueDate = null }: NewPaperRequest,
): Promise<PaperRequest> {
  const { teamId } = await requireTeammate(trx, viewer, userId);
  await requireActiveTeammates(trx, teamId, [userId], 'userId');
  const request: RequestRow = {
    id: randomUUID(),
    teamId,
    userId,
    type,
    description,
    dueDate,
    state: 'open',
    paperId: null,
    rejectReason: null,
    createdAt: services.clock.instant(),
  };
  await trx.insertInto('paperRequests').values(request).execute();
  await notify(services, trx, paperRequestPush, { people: [userId] }, request.id);
  await hintOwnerAndOffice(services, trx, request, { topic: 'papers' });
  return request;
}

export async function cancelRequest(
  services: Services,
  trx: Trx,
  viewer: Viewer,
  id: string,
): Promise<PaperRequest> {
  const request = await requireTeamRequest(trx, viewer, id);
  if (request.state === 'fulfilled')
    throw new Refusal(409, 'alreadyFulfilled', 'A paper has already been sent for this request.');
  await trx.updateTable('paperRequests').set({ state: 'cancelled' }).where('id', '=', id).execute();
  await hintOwnerAndOffice(services, trx, request, { topic: 'papers' });
  return { ...request, state: 'cancelled' };
}

/** A request that was closed while the paper waited on a phone stays as it is, and the paper is still kept. */
export async function fulfilRequest(trx: Trx, requestId: string, paper: Paper): Promise<void> {
  const request = await findRequest(trx, requestId);
  if (!request) throw new FieldError('requestId', 'There is no such request.');
  if (request.userId !== paper.userId) throw forbidden('This request is for someone else.');
  if (request.type !== paper.type)
    throw new FieldError('type', `This request is for a paper of the type "${request.type}".`);
  await trx
    .updateTable('paperRequests')
    .set({ state: 'fulfilled', paperId: paper.id, rejectReason: null })
    .where((row) => row.and({ id: requestId, state: 'open' }))
    .execute();
}

export async function reopenRequestOf(
  services: Services,
  trx: Trx,
  { id, userId, rejectReason }: Paper,
): Promise<void> {
  const reopened = await trx
    .updateTable('paperRequests')
    .set({ state: 'open', paperId: null, rejectReason })
    .where('paperId', '=', id)
    .returning('id')
    .execute();
  for (const request of reopened)
    await notify(services, trx, paperRequestPush, { people: [userId] }, request.id);
}
