import type { Identity, SignedIn } from '@crew-travel/contract/people/accounts';
import { byDisplayName } from '@crew-travel/contract/people/names';
import { sql } from 'kysely';
import { mintToken } from '../access/tokens';
import { SESSION_LIFE_MS } from '../access/viewer';
import { afterCommit, inBatches, inTransaction, type Db, type Trx } from '../platform/database';
import type { Services } from '../platform/services';
import { sessionRoom } from '../realtime/rooms';
import { reviewOf } from './afterRestore';

/**
 * Put before an ended session's id, so that no token finds it. A deactivation takes it off again, since a lost phone
 * whose password was changed must still be told to wipe itself.
 */
const ENDED = 'ended ';

export async function identityOf(db: Db, userId: string): Promise<Identity> {
  const user = await db
    .selectFrom('users')
    .select(['id', 'email', 'displayName', 'role', 'teamId', 'createdAt', 'deletionRequestedAt'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const team = await db
    .selectFrom('teams')
    .select(['id', 'name', 'homeCurrency'])
    .where('id', '=', user.teamId)
    .executeTakeFirstOrThrow();
  const represented = await db
    .selectFrom('representations')
    .innerJoin('users', 'id', 'driverId')
    .select(['id', 'displayName'])
    .where('managerId', '=', userId)
    .execute();
  const review = await reviewOf(db, team.id);
  const closed = review && { awaitsReview: { backedUpAt: review.backedUpAt } };
  return { user, team: { ...team, ...closed }, represented: represented.sort(byDisplayName) };
}

export async function startSession({ clock }: Services, db: Db, userId: string): Promise<SignedIn> {
  const { token, hash } = mintToken();
  await db
    .insertInto('sessions')
    .values({ id: hash, userId, expiresAt: clock.instant(SESSION_LIFE_MS), endedByDeactivation: 0 })
    .execute();
  return { token, ...(await identityOf(db, userId)) };
}

export async function sessionIdsOf(db: Db, userId: string): Promise<string[]> {
  const sessions = db.selectFrom('sessions').select('id').where('userId', '=', userId);
  return (await sessions.where('endedByDeactivation', '=', 0).execute()).map(({ id }) => id);
}

/** Ends sessions and closes their sockets in every process. */
export async function endSessions(
  { events, io }: Services,
  trx: Trx,
  ids: string[],
  { byDeactivation = false } = {},
): Promise<void> {
  const tokenHash = sql<string>`replace(id, ${ENDED}, '')`;
  const ended = byDeactivation
    ? { id: tokenHash, endedByDeactivation: 1 as const }
    : { id: sql<string>`${ENDED} || ${tokenHash}` };
  for (const sessionIds of inBatches(ids)) {
    await events.announce(trx, 'sessionsEnding', { sessionIds });
    await trx.updateTable('sessions').set(ended).where('id', 'in', sessionIds).execute();
    afterCommit(trx, () => io.in(sessionIds.map(sessionRoom)).disconnectSockets(true));
  }
}

/** An expired session keeps its row, so that a later deactivation still tells its phone to wipe itself. */
export async function closeExpiredSockets({ db, clock, io }: Services, sinceMs: number): Promise<void> {
  const expired = await db
    .selectFrom('sessions')
    .select('id')
    .where('expiresAt', '<=', clock.instant())
    .where('expiresAt', '>', clock.instant(-sinceMs))
    .execute();
  for (const { id } of expired) io.in(sessionRoom(id)).disconnectSockets(true);
}

export function signOut(services: Services, sessionId: string): Promise<void> {
  return inTransaction(services.db, (trx) => endSessions(services, trx, [sessionId]));
}
