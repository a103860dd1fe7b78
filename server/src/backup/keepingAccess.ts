import { toInstant } from '@crew-travel/contract/time/time';
import { noteEndedPassword } from '../accounts/afterRestore';
import { erasePerson } from '../deletion/erasePerson';
import { deactivatePerson } from '../people/peopleEdits';
import { inBatches, type Db, type Trx } from '../platform/database';
import type { Services } from '../platform/services';
import type { Tables } from '../platform/tables';

type User = Tables['users'];

export interface Origin {
  backedUpAt: string | null;
  /** The server is a spare with an older copy, whose word on access is worth nothing. */
  isAheadOfServer: boolean;
}

/** What lets someone in or reaches them, each after the table that it refers to. */
const GRANTS = ['sessions', 'devices', 'links', 'calendarFeeds', 'personalLinks'] as const;
const CARRIED = [...GRANTS, 'representations', 'endedLinks', 'endedPasswords', 'peopleReviews'] as const;
type Carried = (typeof CARRIED)[number];
const PERSON_COLUMNS = ['userId', 'managerId', 'driverId'];

async function openLinksIn(trx: Trx): Promise<Set<string>> {
  const links = await trx
    .selectFrom('links')
    .select('tokenHash')
    .where('usedAt', 'is', null)
    .unionAll(trx.selectFrom('calendarFeeds').select('tokenHash'))
    .unionAll(trx.selectFrom('personalLinks').select('tokenHash'))
    .execute();
  return new Set(links.map(({ tokenHash }) => tokenHash));
}

/** Leaves the backup's people with no way in, and no number shared. */
async function closeAccounts(trx: Trx): Promise<void> {
  for (const table of GRANTS) if (table !== 'sessions') await trx.deleteFrom(table).execute();
  // An expired session opens nothing, but can still tell a leaver's phone to wipe itself.
  await trx
    .updateTable('sessions')
    .set({ expiresAt: toInstant(0) })
    .execute();
  await trx.updateTable('users').set({ passwordHash: null, sharedPhone: '' }).execute();
}

/** Nothing says who has left the teams that this server did not know. For the others, its own rows stand. */
async function demandReviews(
  services: Services,
  trx: Trx,
  knownTeams: Set<unknown>,
  backedUpAt: string | null,
): Promise<void> {
  await trx.deleteFrom('peopleReviews').execute();
  for (const { id: teamId } of await trx.selectFrom('teams').select('id').execute()) {
    const people = trx.selectFrom('users').select('id').where('teamId', '=', teamId);
    if (knownTeams.has(teamId)) {
      for (const table of ['devices', 'endedPasswords'] as const)
        await trx.deleteFrom(table).where('userId', 'in', people).execute();
      await trx
        .deleteFrom('sessions')
        .where('userId', 'in', people)
        .where('endedByDeactivation', '=', 0)
        .execute();
      continue;
    }
    await trx.insertInto('peopleReviews').values({ teamId, backedUpAt }).execute();
    const joined = people.where('passwordHash', 'is not', null).where('deactivatedAt', 'is', null);
    for (const { id } of await joined.execute()) await noteEndedPassword(services, trx, id);
  }
}

/** Only what the office typed about a person goes back to the backup's. */
async function carryAccount(
  services: Services,
  trx: Trx,
  live: User,
  restored: User | undefined,
): Promise<void> {
  if (restored && live.erasedAt) await erasePerson(services, trx, restored);
  else if (restored && live.deactivatedAt) await deactivatePerson(services, trx, restored);

  const { displayName, phone, groups } = restored && !live.erasedAt ? restored : live;
  const account = { ...live, displayName, phone, groups };
  // The email may have been someone else's then.
  if (live.email) await trx.updateTable('users').set({ email: '' }).where('email', '=', live.email).execute();
  await trx
    .insertInto('users')
    .values(account)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(account))
    .execute();
  await trx.deleteFrom('representations').where('managerId', '=', live.id).execute();
}

/**
 * Runs `copyBackup`, and then puts access back as it was just before: a backup grants nothing. Whoever this server
 * did not know needs a new link.
 */
export async function keepingAccess(
  services: Services,
  trx: Trx,
  copyBackup: () => Promise<void>,
  { backedUpAt, isAheadOfServer }: Origin,
): Promise<void> {
  const idsIn = async (table: 'teams' | 'weekends'): Promise<Set<unknown>> =>
    new Set((await trx.selectFrom(table).select('id').execute()).map(({ id }) => id));
  const liveTeams = isAheadOfServer ? new Set() : await idsIn('teams');
  const liveUsers = isAheadOfServer ? [] : await trx.selectFrom('users').selectAll().execute();
  const liveRows = new Map<Carried, Record<string, unknown>[]>();
  for (const table of isAheadOfServer ? [] : CARRIED)
    liveRows.set(table, await trx.selectFrom(table).selectAll().execute());

  await copyBackup();

  const restoredUsers = await trx.selectFrom('users').selectAll().execute();
  const restoredLinks = await openLinksIn(trx);
  await demandReviews(services, trx, liveTeams, backedUpAt);
  await closeAccounts(trx);
  const restored = new Map(restoredUsers.map((user) => [user.id, user]));
  const [teams, weekends] = [await idsIn('teams'), await idsIn('weekends')];
  const known = liveUsers.filter(({ id, teamId }) => teams.has(teamId) && !restored.get(id)?.erasedAt);
  for (const user of known) await carryAccount(services, trx, user, restored.get(user.id));

  const people = new Set<unknown>(known.map(({ id }) => id));
  const stillApplies = (row: Record<string, unknown>): boolean =>
    PERSON_COLUMNS.every((column) => !(column in row) || people.has(row[column])) &&
    (!('teamId' in row) || teams.has(row.teamId)) &&
    (!('weekendId' in row) || weekends.has(row.weekendId));
  const insert = async (table: Carried, rows: object[]): Promise<void> => {
    for (const batch of inBatches(rows))
      await trx
        .insertInto(table)
        .values(batch as Tables[Carried][])
        .onConflict((conflict) => conflict.doNothing())
        .execute();
  };
  for (const [table, rows] of liveRows) await insert(table, rows.filter(stillApplies));

  const stillOpen = await openLinksIn(trx);
  const ended = [...restoredLinks].filter((tokenHash) => !stillOpen.has(tokenHash));
  await insert(
    'endedLinks',
    ended.map((tokenHash) => ({ tokenHash, reason: 'linkEndedByRestore' })),
  );
}

/** The teams that wait for a review, and for the operator to name who makes it. */
export async function closedTeams(db: Db): Promise<string[]> {
  const closed = db.selectFrom('peopleReviews').innerJoin('teams', 'id', 'teamId').select('name');
  return (await closed.where('reviewerId', 'is', null).execute()).map(({ name }) => name);
}
