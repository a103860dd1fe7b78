import { randomUUID } from 'node:crypto';
import { ALREADY_REVIEWED } from '@crew-travel/contract/paperwork/expenseRules';
import type { NewPaper, Paper, PaperRequest, PaperReview } from '@crew-travel/contract/paperwork/papers';
import { requireActiveTeammates, requireSameTeam } from '../access/scope';
import type { Viewer } from '../access/viewer';
import { attachFile, detachFiles } from '../files/attachments';
import type { Db, Trx } from '../platform/database';
import { forbidden, notFound, Refusal } from '../platform/refusal';
import type { Services } from '../platform/services';
import { hintOwnerAndOffice, ownerFilter } from '../submissions/ownRows';
import { fulfilRequest, reopenRequestOf, requireTeamRequest } from './requestStore';

type PaperRow = Paper & { teamId: string };

declare module '../platform/tables' {
  interface Tables {
    papers: PaperRow;
  }
}

export function listPapers(db: Db, viewer: Viewer, mine: string | undefined): Promise<Paper[]> {
  return db
    .selectFrom('papers')
    .selectAll()
    .where((row) => row.and({ teamId: viewer.teamId, ...ownerFilter(viewer, mine) }))
    .orderBy('submittedAt', 'desc')
    .orderBy('id')
    .execute();
}

export async function addPaper(
  services: Services,
  trx: Trx,
  viewer: Viewer,
  { requestId, expiresOn = null, ...fields }: NewPaper,
): Promise<Paper> {
  const { teamId, personId: userId } = viewer;
  await requireActiveTeammates(trx, teamId, [userId], 'userId');
  const id = randomUUID();
  const paper: PaperRow = {
    ...fields,
    id,
    teamId,
    userId,
    expiresOn,
    mime: await attachFile(trx, viewer, { recordId: id, userId, fileUrl: fields.fileUrl, field: 'fileUrl' }),
    status: 'submitted',
    rejectReason: null,
    submittedAt: services.clock.instant(),
  };
  await trx.insertInto('papers').values(paper).execute();
  if (requestId) await fulfilRequest(trx, requestId, paper);
  await hintOwnerAndOffice(services, trx, paper, { topic: 'papers' });
  return paper;
}

async function requireTeamPaper(trx: Trx, viewer: Viewer, id: string): Promise<PaperRow> {
  const paper = await trx.selectFrom('papers').selectAll().where('id', '=', id).executeTakeFirst();
  if (!paper) throw notFound('paper');
  requireSameTeam(viewer, paper.teamId);
  return paper;
}

export async function reviewPaper(
  services: Services,
  trx: Trx,
  viewer: Viewer,
  id: string,
  { status, rejectReason = null }: PaperReview,
): Promise<Paper> {
  const submitted = await requireTeamPaper(trx, viewer, id);
  if (submitted.status !== 'submitted')
    throw new Refusal(409, ALREADY_REVIEWED, `Already reviewed: this paper was ${submitted.status}.`);

  const verdict = { status, rejectReason: status === 'rejected' ? rejectReason : null };
  const paper = { ...submitted, ...verdict };
  await trx.updateTable('papers').set(verdict).where('id', '=', id).execute();
  if (status === 'rejected') await reopenRequestOf(services, trx, paper);
  await hintOwnerAndOffice(services, trx, paper, { topic: 'papers' });
  return paper;
}

export async function removePaper(services: Services, trx: Trx, viewer: Viewer, id: string): Promise<void> {
  const paper = await requireTeamPaper(trx, viewer, id);
  if (!viewer.isOffice && paper.userId !== viewer.personId)
    throw forbidden('Only its owner or the office can remove a paper.');
  await reopenRequestOf(services, trx, paper);
  await trx.deleteFrom('papers').where('id', '=', id).execute();
  await detachFiles(services, trx, [id]);
  await hintOwnerAndOffice(services, trx, paper, { topic: 'papers' });
}

/** Lets a paper that was sent without its request answer it. */
export async function tiePaper(
  services: Services,
  trx: Trx,
  viewer: Viewer,
  { requestId, paperId }: { requestId: string; paperId: string },
): Promise<PaperRequest> {
  const request = await requireTeamRequest(trx, viewer, requestId);
  const paper = await requireTeamPaper(trx, viewer, paperId);
  if (paper.status === 'rejected')
    throw new Refusal(409, 'paperRejected', 'A rejected paper cannot answer a request.');
  if (request.state !== 'open' && request.paperId !== paperId)
    throw new Refusal(409, 'requestClosed', `This request is already ${request.state}.`);
  await fulfilRequest(trx, requestId, paper);
  await hintOwnerAndOffice(services, trx, paper, { topic: 'papers' });
  return requireTeamRequest(trx, viewer, requestId);
}

export async function erasePapers(trx: Trx, userId: string): Promise<void> {
  await trx.deleteFrom('paperRequests').where('userId', '=', userId).execute();
  await trx.deleteFrom('papers').where('userId', '=', userId).execute();
}
