import { changesByPerson, peopleTouched } from '@crew-travel/contract/trip/entryChanges';
import { changeWithDefaults } from '@crew-travel/contract/trip/entryFields';
import type { Plan } from '@crew-travel/contract/plan/plan';
import { partyOf } from '@crew-travel/contract/plan/planRecords';
import type { EntryChange, Revision } from '@crew-travel/contract/trip/trip';
import { inBatches, type Db, type Trx } from '../platform/database';
import { giveWay } from '../platform/turns';

const PEOPLE_IN_A_TURN = 100;

export async function revisionByPerson(db: Db, weekendId: string): Promise<Map<string, number>> {
  const travellers = db
    .selectFrom('travellers')
    .select(['userId', 'revision'])
    .where('weekendId', '=', weekendId);
  return new Map((await travellers.execute()).map(({ userId, revision }) => [userId, revision]));
}

/** Keeps the party up to date, and raises and records a revision for each person whose own plan differs. */
export async function recordRevisions(
  trx: Trx,
  before: Plan,
  after: Plan,
  cause: { changeSetId: string; createdAt: string },
): Promise<{ touched: Set<string>; revisions: Map<string, Revision> }> {
  const weekendId = after.weekend.id;
  await giveWay();
  const touched = peopleTouched(before, after);
  const current = await revisionByPerson(trx, weekendId);
  const revisions = new Map<string, Revision>();
  for (const userIds of inBatches([...touched], PEOPLE_IN_A_TURN)) {
    for (const [userId, changes] of changesByPerson(before, after, new Set(userIds)))
      revisions.set(userId, { revision: (current.get(userId) ?? 0) + 1, changes });
    await giveWay();
  }

  const party = partyOf(after);
  for (const userIds of inBatches([...touched])) {
    const travellers = userIds.map((userId) => ({
      weekendId,
      userId,
      inParty: party.has(userId) ? (1 as const) : (0 as const),
      revision: revisions.get(userId)?.revision ?? current.get(userId) ?? 0,
    }));
    await trx
      .insertInto('travellers')
      .values(travellers)
      .onConflict((conflict) =>
        conflict.columns(['weekendId', 'userId']).doUpdateSet((row) => ({
          inParty: row.ref('excluded.inParty'),
          revision: row.ref('excluded.revision'),
        })),
      )
      .execute();
  }
  for (const batch of inBatches([...revisions], 100)) {
    const rows = batch.map(([userId, { revision, changes }]) => ({
      weekendId,
      userId,
      revision,
      changes: JSON.stringify(changes),
      ...cause,
    }));
    await trx.insertInto('revisions').values(rows).execute();
  }
  return { touched, revisions };
}

export function storedChanges(json: string): EntryChange[] {
  return (JSON.parse(json) as EntryChange[]).map(changeWithDefaults);
}

/** A person's revisions after `since`, oldest first. */
export async function changeLogOf(
  db: Db,
  weekendId: string,
  userId: string,
  since: number,
): Promise<Revision[]> {
  const rows = await db
    .selectFrom('revisions')
    .select(['revision', 'changes'])
    .where('userId', '=', userId)
    .where('weekendId', '=', weekendId)
    .where('revision', '>', since)
    .orderBy('revision')
    .execute();
  return rows.map(({ revision, changes }) => ({
    revision,
    changes: storedChanges(changes),
  }));
}
