import { ACCOUNT_DEACTIVATED, NOT_REPRESENTED, SESSION_EXPIRED } from '@crew-travel/contract/common/protocol';
import { PostgresAdapter } from 'kysely';
import { compiledOnce } from '../platform/compiledOnce';
import { withPrecondition, type Db, type Trx } from '../platform/database';
import { forbidden, Refusal } from '../platform/refusal';
import { lockTeam } from '../platform/teamLock';
import type { Viewer } from './viewer';

const readRights = compiledOnce((db, { personId, sessionId }: { personId: string; sessionId: string }) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('representations', (join) =>
      join.onRef('managerId', '=', 'users.id').on('driverId', '=', personId),
    )
    .select(['endedByDeactivation', 'deactivatedAt', 'role', 'driverId'])
    .where('sessions.id', '=', sessionId),
);

async function requireRightsKept(db: Db, viewer: Viewer): Promise<void> {
  const [now] = await readRights(db, viewer);
  if (!now) throw new Refusal(401, SESSION_EXPIRED, 'You were signed out before this was saved.');
  if (now.endedByDeactivation || now.deactivatedAt)
    throw new Refusal(401, ACCOUNT_DEACTIVATED, 'This account was deactivated before this was saved.');
  if (viewer.role === 'coordinator' && now.role !== 'coordinator')
    throw forbidden('You are no longer in the travel office.');
  if (viewer.acting === 'manager' && !now.driverId)
    throw new Refusal(403, NOT_REPRESENTED, 'You no longer represent this person.');
}

/** Whoever takes a right away writes one of these rows. SQLite has one writer, and needs no more. */
async function lockRights(trx: Trx, { accountId, personId, sessionId }: Viewer): Promise<void> {
  if (!(trx.getExecutor().adapter instanceof PostgresAdapter)) return;
  const people = trx.selectFrom('users').select('id').where('id', 'in', [accountId, personId]);
  await people.orderBy('id').forNoKeyUpdate().execute();
  await trx.selectFrom('sessions').select('id').where('id', '=', sessionId).forKeyShare().execute();
}

/**
 * Minutes can pass between letting a request in and its write. So each transaction of `work` checks the viewer's
 * rights under a lock that whoever takes rights away holds too: the team's or, for a small write, the viewer's own.
 */
export async function writingAs<Result>(
  db: Db,
  viewer: Viewer,
  work: () => Promise<Result>,
): Promise<Result> {
  let checked = false;
  const check = async (trx: Trx, isSmall: boolean): Promise<void> => {
    checked = true;
    await (isSmall ? lockRights(trx, viewer) : lockTeam(trx, viewer.teamId));
    await requireRightsKept(trx, viewer);
  };
  try {
    return await withPrecondition(check, work);
  } finally {
    // A preview writes nothing, but its answer tells of the team as it is now.
    if (!checked) await requireRightsKept(db, viewer);
  }
}
