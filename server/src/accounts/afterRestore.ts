import { DAY_MS } from '@crew-travel/contract/time/time';
import type { Db, Trx } from '../platform/database';
import { Refusal } from '../platform/refusal';
import type { Services } from '../platform/services';
import type { Tables } from '../platform/tables';

// A team that a backup brings to a server which did not know it is closed until one coordinator has reviewed its
// people. Nobody else has a password, session or link by then, so it stays closed by making no link for them.

declare module '../platform/tables' {
  interface Tables {
    peopleReviews: { teamId: string; reviewerId: string | null; backedUpAt: string | null };
    /** Whose password a restore ended, until they choose another. */
    endedPasswords: { userId: string; endedAt: string };
  }
}

const EXPLAINED_FOR_MS = 30 * DAY_MS;
const RESTORED = 'This server was restored from a backup, which ended all earlier passwords.';
const UNDER_REVIEW = `${RESTORED} Your travel office is checking who is in the team, and will then send you a link to choose a new one.`;
const REVIEWED = `${RESTORED} If you have not chosen a new one since, open the link from your travel office, or ask them for one.`;

export function reviewOf(db: Db, teamId: string): Promise<Tables['peopleReviews'] | undefined> {
  return db.selectFrom('peopleReviews').selectAll().where('teamId', '=', teamId).executeTakeFirst();
}

export async function isAnyShutOut(db: Db, userIds: string[]): Promise<boolean> {
  if (userIds.length === 0) return false;
  const closed = await db
    .selectFrom('peopleReviews')
    .innerJoin('users', 'users.teamId', 'peopleReviews.teamId')
    .select(['id', 'reviewerId'])
    .where('id', 'in', userIds)
    .execute();
  return closed.some(({ id, reviewerId }) => id !== reviewerId);
}

/** Call it before making anything that lets these people in. */
export async function requireAdmitted(db: Db, userIds: string[]): Promise<void> {
  if (await isAnyShutOut(db, userIds))
    throw new Refusal(
      409,
      'awaitingReview',
      'This team was restored from a backup. Nobody else gets a link until its coordinator has reviewed the people.',
    );
}

/** For the routes that anyone may call, which must not tell whose email has an account. */
export async function requireAnOpenTeam(db: Db): Promise<void> {
  const teams = await db
    .selectFrom('teams')
    .leftJoin('peopleReviews', 'teamId', 'id')
    .select('teamId')
    .execute();
  if (teams.length > 0 && teams.every(({ teamId }) => teamId))
    throw new Refusal(409, 'awaitingReview', UNDER_REVIEW);
}

/** Why a password may have stopped working. It is the same for every email, for the reason above. */
export async function restoreNotice({ db, clock }: Services): Promise<string | undefined> {
  if (await db.selectFrom('peopleReviews').select('teamId').limit(1).executeTakeFirst()) return UNDER_REVIEW;
  const lately = db
    .selectFrom('endedPasswords')
    .select('userId')
    .where('endedAt', '>', clock.instant(-EXPLAINED_FOR_MS));
  return (await lately.limit(1).executeTakeFirst()) && REVIEWED;
}

export async function noteEndedPassword({ clock }: Services, trx: Trx, userId: string): Promise<void> {
  await trx
    .insertInto('endedPasswords')
    .values({ userId, endedAt: clock.instant() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function forgetEndedPassword(trx: Trx, { userId }: { userId: string }): Promise<void> {
  await trx.deleteFrom('endedPasswords').where('userId', '=', userId).execute();
}
