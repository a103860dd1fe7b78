import { peopleTouched, personalChanges } from '@crew-travel/contract/trip/entryChanges';
import type { Plan } from '@crew-travel/contract/plan/plan';
import type { Operation } from '@crew-travel/contract/plan/planChanges';
import { partyOf } from '@crew-travel/contract/plan/planRecords';
import type { Entry, EntryChange, Revision } from '@crew-travel/contract/trip/trip';
import type { SelectQueryBuilder } from 'kysely';
import { followRetimings } from '../flightData/retiming';
import { compiledOnce } from '../platform/compiledOnce';
import { inBatches, type Db, type Trx } from '../platform/database';
import { yieldToRequests } from '../platform/yieldToRequests';
import type { Tables } from '../platform/tables';
import { storeChanges, withChanges } from './storedChanges';
import { addFlightNews } from './toldFlights';

const readTravellers = compiledOnce((db, { weekendId }: { weekendId: string }) =>
  db.selectFrom('travellers').select(['userId', 'revision']).where('weekendId', '=', weekendId),
);

export async function revisionByPerson(db: Db, weekendId: string): Promise<Map<string, number>> {
  const travellers = await readTravellers(db, { weekendId });
  return new Map(travellers.map(({ userId, revision }) => [userId, revision]));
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
  const lists = [...revisions.values()].map(({ changes }) => changes);
  const stored = await storeChanges(trx, weekendId, lists);
  const rows = [...revisions].map(([userId, { revision }], index) => ({
    weekendId,
    userId,
    revision,
    changes: stored[index]!,
    ...cause,
  }));
  for (const batch of inBatches(rows, 100)) await trx.insertInto('revisions').values(batch).execute();
  return revisions;
}

export type RevisionRow = Pick<Tables['revisions'], 'userId' | 'revision' | 'changes'> & {
  shown: Tables['shownRevisions']['shown'] | null;
};

export async function wholeRevisions(
  db: Db,
  weekendId: string,
  rows: RevisionRow[],
  atHand?: Entry[],
): Promise<Revision[]> {
  return (await withChanges(db, weekendId, rows, atHand)).map(({ revision, changes, shown }) =>
    shown ? { revision, changes, shown } : { revision, changes },
  );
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
  return wholeRevisions(db, weekendId, await log.where('revisions.revision', '>', since).execute());
}
