import type { AttentionLine } from '@crew-travel/contract/checks/attention';
import { distinct, listInWords, type NameOf } from '@crew-travel/contract/checks/finding';
import { counted, plural } from '@crew-travel/contract/text/counts';
import { toInstant } from '@crew-travel/contract/time/time';
import { listDeletions } from '../deletion/requests';
import type { LineSource } from './season';

/** One line for a pile of like things, given oldest first. */
function lineFor(
  pile: { userId: string; since: string | null }[],
  nameOf: NameOf,
  describe: (who: string) => Omit<AttentionLine, 'weekendId' | 'at'>,
): AttentionLine[] {
  if (!pile[0]?.since) return [];
  const who = listInWords(distinct(pile.map(({ userId }) => userId)).map(nameOf));
  return [{ weekendId: null, at: toInstant(Date.parse(pile[0].since)), ...describe(who) }];
}

export const overduePapers: LineSource = async ({ db }, { viewer, now, nameOf }) => {
  const requests = await db
    .selectFrom('paperRequests')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'dueDate as since', 'type'])
    .where('paperRequests.teamId', '=', viewer.teamId)
    .where('state', '=', 'open')
    .where('dueDate', '<', now.slice(0, 10))
    .where('deactivatedAt', 'is', null)
    .orderBy('dueDate')
    .execute();
  const [type = 'other', another] = distinct(requests.map((request) => request.type));
  const papers = counted(requests.length, another || type === 'other' ? 'paper' : type);
  return lineFor(requests, nameOf, (who) => ({
    kind: 'overduePapers',
    message: `${papers} ${plural(requests.length, 'is', 'are')} overdue, from ${who}.`,
    urgency: 'soon',
    action: 'Chase',
    path: '/office/papers?view=requests',
  }));
};

export const waitingPapers: LineSource = async ({ db }, { viewer: { teamId }, nameOf }) => {
  const papers = await db
    .selectFrom('papers')
    .select(['userId', 'submittedAt as since'])
    .where((row) => row.and({ teamId, status: 'submitted' }))
    .orderBy('submittedAt')
    .execute();
  return lineFor(papers, nameOf, (who) => ({
    kind: 'waitingPapers',
    message: `${counted(papers.length, 'paper waits', 'papers wait')} for review, from ${who}.`,
    urgency: 'waiting',
    action: 'Review',
    path: '/office/papers',
  }));
};

export const waitingClaims: LineSource = async ({ db }, { viewer: { teamId }, nameOf }) => {
  const claims = await db
    .selectFrom('expenses')
    .select(['userId', 'createdAt as since'])
    .where((row) => row.and({ teamId, status: 'submitted' }))
    .orderBy('createdAt')
    .execute();
  return lineFor(claims, nameOf, (who) => ({
    kind: 'waitingClaims',
    message: `${counted(claims.length, 'expense claim waits', 'expense claims wait')} for approval, from ${who}.`,
    urgency: 'waiting',
    action: 'Review',
    path: '/office/expenses',
  }));
};

export const waitingDeletions: LineSource = async ({ db }, { viewer, nameOf }) => {
  const requests = (await listDeletions(db, viewer.teamId)).map(({ userId, requestedAt }) => ({
    userId,
    since: requestedAt,
  }));
  return lineFor(requests, nameOf, (who) => ({
    kind: 'waitingDeletions',
    message: `${who} asked for the deletion of their data.`,
    urgency: 'waiting',
    action: 'Review',
    path: '/office/deletions',
  }));
};
