import { DELETION_AFTER_DAYS, type PendingDeletion } from '@crew-travel/contract/people/deletion';
import { counted } from '@crew-travel/contract/text/counts';
import { DAY_MS, toInstant } from '@crew-travel/contract/time/time';
import { requireTeammate } from '../access/scope';
import type { Viewer } from '../access/viewer';
import { owedTo } from '../expenses/expenseRows';
import { definePush, notify } from '../notifications/notify';
import { changingPeople, requireAnotherCoordinator } from '../people/peopleEdits';
import { inTransaction, type Db, type Trx } from '../platform/database';
import { Refusal } from '../platform/refusal';
import type { Services } from '../platform/services';
import type { Tables } from '../platform/tables';
import { hintPeople } from '../realtime/hints';
import { erasePerson } from './erasePerson';

const WAIT_MS = DELETION_AFTER_DAYS * DAY_MS;
/** This long before a deletion, whatever it would lose becomes urgent. */
export const LAST_CALL_MS = 7 * DAY_MS;
export const LAST_CALL_JOB = 'deletionLastCall';

export interface DeletionRequest {
  id: string;
  deletionRequestedAt: string;
}

function waiting(db: Db) {
  return db
    .selectFrom('users')
    .selectAll()
    .where('deletionRequestedAt', 'is not', null)
    .where('erasedAt', 'is', null);
}

const dueAtOf = (requestedAt: string): string => toInstant(Date.parse(requestedAt) + WAIT_MS);

const deletionAsked = definePush<{ userId: string }>('deletionAsked', async ({ db, clock }, { userId }) => {
  const user = await waiting(db).where('id', '=', userId).executeTakeFirst();
  if (!user?.deletionRequestedAt) return undefined;
  const left = timeLeft(dueAtOf(user.deletionRequestedAt), clock.instant());
  const claims = (await hasOpenClaims(db, userId)) ? ` Settle their expense claims within ${left}.` : '';
  return {
    title: 'Data deletion requested',
    body: `${user.displayName} has asked for their data to be deleted.${claims}`,
    target: { opens: 'officeDeletions' },
  };
});

export function timeLeft(dueAt: string, now: string): string {
  return counted(Math.max(1, Math.round((Date.parse(dueAt) - Date.parse(now)) / DAY_MS)), 'day');
}

async function hasOpenClaims(db: Db, userId: string): Promise<boolean> {
  const { approved, submitted } = await owedTo(db, userId);
  return approved.length + submitted.length > 0;
}

async function tellOffice(services: Services, trx: Trx, teamId: string, userId: string): Promise<void> {
  const office = await trx
    .selectFrom('users')
    .select('id')
    .where('teamId', '=', teamId)
    .where('role', '=', 'coordinator')
    .execute();
  await notify(services, trx, deletionAsked, { accounts: office.map(({ id }) => id) }, { userId });
}

/** Asking again changes nothing: the 30 days run from the first time. */
export function requestDeletion(services: Services, { accountId, teamId }: Viewer): Promise<void> {
  return changingPeople(services, teamId, async (trx) => {
    const request: DeletionRequest = { id: accountId, deletionRequestedAt: services.clock.instant() };
    const { numUpdatedRows } = await trx
      .updateTable('users')
      .set({ deletionRequestedAt: request.deletionRequestedAt })
      .where('id', '=', accountId)
      .where('deletionRequestedAt', 'is', null)
      .executeTakeFirst();
    if (numUpdatedRows === 0n) return;
    await tellOffice(services, trx, teamId, accountId);
    await services.jobs.add(trx, { kind: LAST_CALL_JOB, payload: request, delayMs: WAIT_MS - LAST_CALL_MS });
    await hintPeople(services, trx, [accountId], { topic: 'account' });
  });
}

export function withdrawDeletion(services: Services, { accountId, teamId }: Viewer): Promise<void> {
  return changingPeople(services, teamId, async (trx) => {
    await trx.updateTable('users').set({ deletionRequestedAt: null }).where('id', '=', accountId).execute();
    await hintPeople(services, trx, [accountId], { topic: 'account' });
  });
}

/** Tells the office again, if this very request still stands and has claims that are not settled. */
export function giveLastCall(services: Services, request: DeletionRequest): Promise<void> {
  return inTransaction(services.db, async (trx) => {
    const user = await waiting(trx)
      .where((row) => row.and(request))
      .executeTakeFirst();
    if (user && (await hasOpenClaims(trx, user.id))) await tellOffice(services, trx, user.teamId, user.id);
  });
}

/** Those who have left without asking for deletion, and whose data is still held. Earliest first. */
export function leaversOf(db: Db, teamId: string): Promise<Tables['users'][]> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('teamId', '=', teamId)
    .where('deactivatedAt', 'is not', null)
    .where('deletionRequestedAt', 'is', null)
    .where('erasedAt', 'is', null)
    .orderBy('deactivatedAt')
    .execute();
}

export async function listDeletions(db: Db, teamId: string, withLeavers = false): Promise<PendingDeletion[]> {
  const asked = await waiting(db).where('teamId', '=', teamId).orderBy('deletionRequestedAt').execute();
  const leavers = withLeavers ? await leaversOf(db, teamId) : [];
  const pending: PendingDeletion[] = [];
  for (const { id: userId, displayName, deletionRequestedAt: requestedAt } of [...asked, ...leavers]) {
    const { approved: owed, submitted } = await owedTo(db, userId);
    pending.push({
      userId,
      displayName,
      requestedAt,
      dueAt: requestedAt && dueAtOf(requestedAt),
      owed,
      submitted,
    });
  }
  return pending;
}

export function eraseNow(services: Services, viewer: Viewer, userId: string): Promise<void> {
  return changingPeople(services, viewer.teamId, async (trx) => {
    const user = await requireTeammate(trx, viewer, userId);
    if (!user.deletionRequestedAt && !user.deactivatedAt) {
      throw new Refusal(
        409,
        'notRequested',
        `${user.displayName} is still in the team, and has not asked for their data to be deleted.`,
      );
    }
    await requireAnotherCoordinator(trx, user);
    await erasePerson(services, trx, user);
  });
}

/** The promise holds for a team's last coordinator too. A restored request may have been withdrawn, so it waits for the review. */
export async function eraseThoseDue(services: Services): Promise<void> {
  const due = (db: Db) =>
    waiting(db)
      .where('deletionRequestedAt', '<=', services.clock.instant(-WAIT_MS))
      .where('teamId', 'not in', db.selectFrom('peopleReviews').select('teamId'));
  for (const { id, teamId } of await due(services.db).execute()) {
    await changingPeople(services, teamId, async (trx) => {
      const user = await due(trx).where('id', '=', id).executeTakeFirst();
      if (user) await erasePerson(services, trx, user);
    });
  }
}
