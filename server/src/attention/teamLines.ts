import type { AttentionLine } from '@crew-travel/contract/checks/attention';
import { distinct, listInWords, type NameOf } from '@crew-travel/contract/checks/finding';
import { claimsWarning } from '@crew-travel/contract/people/deletionWords';
import { counted, plural } from '@crew-travel/contract/text/counts';
import { toInstant } from '@crew-travel/contract/time/time';
import { LAST_CALL_MS, leaversOf, listDeletions, timeLeft } from '../deletion/requests';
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

function urgencyOfLoss(msLeft: number): AttentionLine['urgency'] {
  if (msLeft <= LAST_CALL_MS) return 'now';
  return msLeft <= 3 * LAST_CALL_MS ? 'soon' : 'waiting';
}

export const waitingDeletions: LineSource = async ({ db }, { viewer, now }) =>
  (await listDeletions(db, viewer.teamId)).flatMap(({ displayName, dueAt, ...claims }) => {
    if (!dueAt) return [];
    const warning = claimsWarning(claims);
    return {
      kind: 'waitingDeletions',
      weekendId: null,
      message:
        `${displayName} asked for the deletion of their data, which happens in ${timeLeft(dueAt, now)}. ${warning}`.trim(),
      urgency: warning ? urgencyOfLoss(Date.parse(dueAt) - Date.parse(now)) : 'waiting',
      at: dueAt,
      action: 'Review',
      path: '/office/deletions',
    };
  });

export const leaversOnFile: LineSource = async ({ db }, { viewer, nameOf }) => {
  const leavers = (await leaversOf(db, viewer.teamId)).map(({ id, deactivatedAt }) => ({
    userId: id,
    since: deactivatedAt,
  }));
  return lineFor(leavers, nameOf, (who) => ({
    kind: 'leaversOnFile',
    message: `${who} ${plural(leavers.length, 'has', 'have')} left. Delete their data, with any passport, once you no longer need it.`,
    urgency: 'waiting',
    action: 'Review',
    path: '/office/deletions',
  }));
};

export const missingSuccessor: LineSource = async ({ db }, { viewer: { teamId }, nameOf }) => {
  const office = await db
    .selectFrom('users')
    .select(['id as userId', 'deletionRequestedAt as since'])
    .where((row) => row.and({ teamId, role: 'coordinator' }))
    .where('deactivatedAt', 'is', null)
    .where('passwordHash', 'is not', null)
    .orderBy('deletionRequestedAt')
    .execute();
  if (office.some(({ since }) => !since)) return [];
  return lineFor(office, nameOf, (who) => ({
    kind: 'missingSuccessor',
    message: `Without ${who}, the team will have no travel office. Name a successor: make someone a coordinator.`,
    urgency: 'soon',
    action: 'Name one',
    path: '/office/people',
  }));
};

export const shutOutByRestore: LineSource = async ({ db }, { viewer: { teamId }, nameOf }) => {
  const people = await db
    .selectFrom('endedPasswords')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'endedAt as since'])
    .where('teamId', '=', teamId)
    .where('email', '<>', '')
    .orderBy('endedAt')
    .orderBy('displayName')
    .execute();
  return lineFor(people, nameOf, (who) => ({
    kind: 'shutOutByRestore',
    message: `${who} ${plural(people.length, 'is', 'are')} not back in since the restore, so their app shows no changes. Make sure that they have a link.`,
    urgency: 'soon',
    action: 'Invite',
    path: '/office/people',
  }));
};
