import { peopleTouched, personalChanges } from '@crew-travel/contract/trip/entryChanges';
import { changeWithDefaults } from '@crew-travel/contract/trip/entryFields';
import type { Plan } from '@crew-travel/contract/plan/plan';
import type { Operation } from '@crew-travel/contract/plan/planChanges';
import { partyOf } from '@crew-travel/contract/plan/planRecords';
import type { EntryChange, Revision, ToldEntry } from '@crew-travel/contract/trip/trip';
import type { SelectQueryBuilder } from 'kysely';
import { followRetimings } from '../flightData/retiming';
import { inBatches, type Db, type Trx } from '../platform/database';
import { yieldToRequests } from '../platform/yieldToRequests';
import type { Tables } from '../platform/tables';
import { addFlightNews } from './toldFlights';

export async function revisionByPerson(db: Db, weekendId: string): Promise<Map<string, number>> {
  const travellers = db
    .selectFrom('travellers')
    .select(['userId', 'revision'])
    .where('weekendId', '=', weekendId);
  return new Map((await travellers.execute()).map(({ userId, revision }) => [userId, revision]));
}

interface Cause {
  changeSetId: string;
  createdAt: string;
}

/** Keeps the party up to date, and raises and records a revision for each person whose own plan differs. */
export async function recordRevisions(
  trx: Trx,
  before: Plan,
  after: Plan,
  operations: Operation[],
  cause: Cause,
): Promise<{ touched: Set<string>; revisions: Map<string, Revision> }> {
  // First, so that no revision tells of an estimate that this very change drops.
  await followRetimings(trx, before, after);
  await yieldToRequests();
  const touched = peopleTouched(before, after, operations);
  await yieldToRequests();
  const changesFor = personalChanges(before, after);
  const changesOf = new Map<string, EntryChange[]>();
  for (const userId of touched) {
    await yieldToRequests();
    const changes = changesFor(userId);
    if (changes.length > 0) changesOf.set(userId, changes);
  }
  return { touched, revisions: await raiseRevisions(trx, after, changesOf, cause, touched) };
}

/** Records each person's changes, with the news of the flights among them, as their next revision. */
export async function raiseRevisions(
  trx: Trx,
  plan: Plan,
  changesOf: Map<string, EntryChange[]>,
  cause: Cause,
  touched?: Set<string>,
): Promise<Map<string, Revision>> {
  const weekendId = plan.weekend.id;
  const current = await revisionByPerson(trx, weekendId);
  const revisions = new Map<string, Revision>();
  for (const [userId, changes] of await addFlightNews(trx, plan, changesOf, Date.parse(cause.createdAt)))
    revisions.set(userId, { revision: (current.get(userId) ?? 0) + 1, changes });

  const party = partyOf(plan);
  for (const userIds of inBatches([...(touched ?? revisions.keys())])) {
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
  return revisions;
}

type RevisionRow = Pick<Tables['revisions'], 'userId' | 'revision' | 'changes'> & {
  shown: Tables['shownRevisions']['shown'] | null;
};

export function storedRevision(row: RevisionRow): Revision {
  const { revision, shown } = row;
  const changes = (JSON.parse(row.changes) as EntryChange[]).map(changeWithDefaults);
  return shown ? { revision, changes, shown } : { revision, changes };
}

/** A weekend's revisions, oldest first, and whether each was shown to a reader: unless given, its own person. */
export function selectRevisions(
  db: Db,
  weekendId: string,
  readerId?: string,
): SelectQueryBuilder<Tables, 'revisions', RevisionRow> {
  return db
    .selectFrom('revisions')
    .leftJoin('shownRevisions as reached', (join) =>
      join
        .onRef('reached.userId', '=', 'revisions.userId')
        .onRef('reached.weekendId', '=', 'revisions.weekendId')
        .onRef('reached.revision', '=', 'revisions.revision')
        .on((row) => row('reached.readerId', '=', readerId ?? row.ref('revisions.userId'))),
    )
    .select(['revisions.userId', 'revisions.revision', 'changes', 'shown'])
    .where('revisions.weekendId', '=', weekendId)
    .orderBy('revisions.revision');
}

/** A person's revisions after `since`, oldest first. */
export async function changeLogOf(
  db: Db,
  weekendId: string,
  userId: string,
  since: number,
  readerId = userId,
): Promise<Revision[]> {
  const log = selectRevisions(db, weekendId, readerId).where('revisions.userId', '=', userId);
  return (await log.where('revisions.revision', '>', since).execute()).map(storedRevision);
}

/** Empties these text fields in all that a weekend's people were told: everywhere, or where they hold `only`. */
export async function blankInRevisions(
  trx: Trx,
  weekendId: string,
  fields: (keyof ToldEntry)[],
  only?: string,
): Promise<void> {
  const isBlanked = (field: string, value: unknown): boolean =>
    typeof value === 'string' && (only ?? value) === value && (fields as string[]).includes(field);
  const rows = await trx
    .selectFrom('revisions')
    .select(['weekendId', 'userId', 'revision', 'changes'])
    .where('weekendId', '=', weekendId)
    .execute();
  for (const { changes: stored, ...key } of rows) {
    if (only && !stored.includes(JSON.stringify(only))) continue;
    await yieldToRequests();
    const changes = JSON.stringify(JSON.parse(stored), (field, value: unknown) =>
      isBlanked(field, value) ? '' : value,
    );
    if (changes !== stored)
      await trx
        .updateTable('revisions')
        .set({ changes })
        .where((row) => row.and(key))
        .execute();
  }
}
