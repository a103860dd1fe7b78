import { revokeLinks } from '../accounts/links';
import { erasePerson } from '../deletion/erasePerson';
import { deactivatePerson } from '../people/peopleEdits';
import { inBatches, type Db, type Trx } from '../platform/database';
import type { Services } from '../platform/services';
import type { Tables } from '../platform/tables';

type User = Tables['users'];

/** What lets someone in or reaches them, each after the table that it refers to. */
const GRANTS = ['sessions', 'devices', 'links', 'calendarFeeds', 'personalLinks'] as const;
type Carried = (typeof GRANTS)[number] | 'representations' | 'endedLinks';
const CARRIED: Carried[] = [...GRANTS, 'representations', 'endedLinks'];
const PERSON_COLUMNS = ['userId', 'managerId', 'driverId'];

/** Leaves the backup's people with no way in, and no number shared. */
async function closeAccounts(trx: Trx, users: User[]): Promise<void> {
  for (const { id } of users) await revokeLinks(trx, id);
  for (const table of GRANTS) if (table !== 'sessions') await trx.deleteFrom(table).execute();
  // The others open nothing, and tell a leaver's phone to wipe itself.
  await trx.deleteFrom('sessions').where('endedByDeactivation', '=', 0).execute();
  await trx.updateTable('users').set({ passwordHash: null, sharedPhone: '' }).execute();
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
 * did not know has to be invited again.
 */
export async function keepingAccess(
  services: Services,
  trx: Trx,
  copyBackup: () => Promise<void>,
): Promise<void> {
  const idsIn = async (table: 'teams' | 'weekends'): Promise<Set<unknown>> =>
    new Set((await trx.selectFrom(table).select('id').execute()).map(({ id }) => id));
  const liveUsers = await trx.selectFrom('users').selectAll().execute();
  const liveRows = new Map<Carried, Record<string, unknown>[]>();
  for (const table of CARRIED) liveRows.set(table, await trx.selectFrom(table).selectAll().execute());

  await copyBackup();

  const restoredUsers = await trx.selectFrom('users').selectAll().execute();
  await closeAccounts(trx, restoredUsers);
  const restored = new Map(restoredUsers.map((user) => [user.id, user]));
  const [teams, weekends] = [await idsIn('teams'), await idsIn('weekends')];
  const known = liveUsers.filter(({ id, teamId }) => teams.has(teamId) && !restored.get(id)?.erasedAt);
  for (const user of known) await carryAccount(services, trx, user, restored.get(user.id));

  const people = new Set<unknown>(known.map(({ id }) => id));
  const stillApplies = (row: Record<string, unknown>): boolean =>
    PERSON_COLUMNS.every((column) => !(column in row) || people.has(row[column])) &&
    (!('weekendId' in row) || weekends.has(row.weekendId));
  for (const [table, rows] of liveRows) {
    for (const batch of inBatches(rows.filter(stillApplies)))
      await trx
        .insertInto(table)
        .values(batch as Tables[Carried][])
        .onConflict((conflict) => conflict.doNothing())
        .execute();
  }
}

/** The names of the teams in which nobody has a password. */
export async function closedTeams(db: Db): Promise<string[]> {
  const open = db.selectFrom('users').select('teamId').where('passwordHash', 'is not', null);
  const closed = await db.selectFrom('teams').select('name').where('id', 'not in', open).execute();
  return closed.map(({ name }) => name);
}
