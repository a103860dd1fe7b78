import { hash } from 'node:crypto';
import { inBatches, type Db, type Trx } from '../../platform/database';

declare module '../../platform/tables' {
  interface Tables {
    /** What a team's imports have settled for every weekend: columns, answers, and its last staff list. */
    importHabits: { teamId: string; key: string; value: string };
  }
}

/** By the fingerprint of what was asked, so that no name is kept. */
export type Habits = Map<string, string>;

export const habitKey = (name: string): string => hash('sha1', name, 'base64url');

/** The name under which the last staff list's row for someone is kept. */
export const staffRowOf = (userId: string): string => `person ${userId}`;

export async function habitsOf(db: Db, teamId: string): Promise<Habits> {
  const rows = await db.selectFrom('importHabits').selectAll().where('teamId', '=', teamId).execute();
  return new Map(rows.map(({ key, value }) => [key, value]));
}

export async function keepHabits(trx: Trx, teamId: string, habits: Habits = new Map()): Promise<void> {
  for (const batch of inBatches([...habits])) {
    await trx
      .insertInto('importHabits')
      .values(batch.map(([key, value]) => ({ teamId, key, value })))
      .onConflict((conflict) =>
        conflict.columns(['teamId', 'key']).doUpdateSet((row) => ({ value: row.ref('excluded.value') })),
      )
      .execute();
  }
}

export async function forgetStaffRow(
  trx: Trx,
  { teamId, userId }: { teamId: string; userId: string },
): Promise<void> {
  const ofTeam = trx.deleteFrom('importHabits').where('teamId', '=', teamId);
  await ofTeam.where('key', '=', habitKey(staffRowOf(userId))).execute();
}

/** Also forgets which spellings of a name meant them. */
export async function forgetPerson(trx: Trx, person: { teamId: string; userId: string }): Promise<void> {
  await forgetStaffRow(trx, person);
  const ofTeam = trx.deleteFrom('importHabits').where('teamId', '=', person.teamId);
  await ofTeam.where('value', 'like', `%${person.userId}%`).execute();
}
