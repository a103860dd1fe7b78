import { ACCOUNT_DEACTIVATED, NOT_REPRESENTED, SESSION_EXPIRED } from '@crew-travel/contract/common/protocol';
import { withPrecondition, type Db, type Trx } from '../platform/database';
import { forbidden, Refusal } from '../platform/refusal';
import { lockTeam } from '../platform/teamLock';
import type { Viewer } from './viewer';

async function requireRightsKept(db: Db, viewer: Viewer): Promise<void> {
  const now = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('representations', (join) =>
      join.onRef('managerId', '=', 'users.id').on('driverId', '=', viewer.personId),
    )
    .select(['endedByDeactivation', 'deactivatedAt', 'role', 'driverId'])
    .where('sessions.id', '=', viewer.sessionId)
    .executeTakeFirst();
  if (!now) throw new Refusal(401, SESSION_EXPIRED, 'You were signed out before this was saved.');
  if (now.endedByDeactivation || now.deactivatedAt)
    throw new Refusal(401, ACCOUNT_DEACTIVATED, 'This account was deactivated before this was saved.');
  if (viewer.role === 'coordinator' && now.role !== 'coordinator')
    throw forbidden('You are no longer in the travel office.');
  if (viewer.acting === 'manager' && !now.driverId)
    throw new Refusal(403, NOT_REPRESENTED, 'You no longer represent this person.');
}

/**
 * Minutes can pass between letting a request in and its write. So each transaction of `work` checks the viewer's
 * rights under the team's lock, which whoever takes rights away holds too.
 */
export async function writingAs<Result>(
  db: Db,
  viewer: Viewer,
  work: () => Promise<Result>,
): Promise<Result> {
  let checked = false;
  const check = async (trx: Trx): Promise<void> => {
    checked = true;
    await lockTeam(trx, viewer.teamId);
    await requireRightsKept(trx, viewer);
  };
  try {
    return await withPrecondition(check, work);
  } finally {
    // A preview writes nothing, but its answer tells of the team as it is now.
    if (!checked) await requireRightsKept(db, viewer);
  }
}
