import type { HistoryDetail, HistoryEntry, Operation } from '@crew-travel/contract/plan/planChanges';
import type { Db, Trx } from '../platform/database';

const LISTED = [
  'id',
  'number',
  'summary',
  'authorId',
  'createdAt',
  'operationCount',
  'affectedCount',
  'undone',
] as const;

export async function listHistory(
  db: Db,
  weekendId: string,
  page: { before?: number; limit: number },
): Promise<HistoryEntry[]> {
  const all = db.selectFrom('changeSets').select(LISTED).where('weekendId', '=', weekendId);
  const older = page.before ? all.where('number', '<', page.before) : all;
  const rows = await older.orderBy('number', 'desc').limit(page.limit).execute();
  return rows.map((row) => ({ ...row, undone: row.undone === 1 }));
}

export async function findChangeSet(
  db: Db,
  weekendId: string,
  id: string,
): Promise<HistoryDetail | undefined> {
  const row = await db
    .selectFrom('changeSets')
    .select([...LISTED, 'operations'])
    .where('weekendId', '=', weekendId)
    .where('id', '=', id)
    .executeTakeFirst();
  return row && { ...row, undone: row.undone === 1, operations: JSON.parse(row.operations) as Operation[] };
}

const updateOf = (trx: Trx, weekendId: string, id: string) =>
  trx.updateTable('changeSets').where('weekendId', '=', weekendId).where('id', '=', id);

export async function recordUndo(
  trx: Trx,
  weekendId: string,
  { id, undoes }: { id: string; undoes: string },
): Promise<void> {
  await updateOf(trx, weekendId, id).set({ undoes }).execute();
}

/** Undoing an undo lets the change behind it stand again, and so on back. Gives the change that began it all. */
export async function markUndone(
  trx: Trx,
  weekendId: string,
  id: string,
  undone = true,
): Promise<Pick<HistoryEntry, 'summary' | 'undone'>> {
  const { summary, undoes } = await updateOf(trx, weekendId, id)
    .set({ undone: undone ? 1 : 0 })
    .returning(['summary', 'undoes'])
    .executeTakeFirstOrThrow();
  return undoes ? markUndone(trx, weekendId, undoes, !undone) : { summary, undone };
}
