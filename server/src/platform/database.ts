import type { CompiledQuery, Kysely, Transaction } from 'kysely';
import type { Tables } from './tables';

/** The database or a transaction. Inside a transaction always pass it on: on SQLite the outer one would wait. */
export type Db = Kysely<Tables>;
export type Trx = Transaction<Tables>;

/** Reads one committed row with a statement that is prepared once, for the query that every request makes. */
export type RowReader = <Row>(query: CompiledQuery<Row>, parameters: unknown[]) => Promise<Row | undefined>;

export interface Connection {
  db: Db;
  readRow: RowReader;
  close(): Promise<void>;
}

const waitingOnCommit = new WeakMap<Trx, (() => void)[]>();

export async function inTransaction<Result>(db: Db, work: (trx: Trx) => Promise<Result>): Promise<Result> {
  const effects: (() => void)[] = [];
  const result = await db.transaction().execute((trx) => {
    waitingOnCommit.set(trx, effects);
    return work(trx);
  });
  for (const effect of effects) effect();
  return result;
}

/** Runs once the transaction's writes can be seen, and never if it rolls back. */
export function afterCommit(trx: Trx, effect: () => void): void {
  const effects = waitingOnCommit.get(trx);
  if (!effects) throw new Error('afterCommit needs a transaction begun by inTransaction');
  effects.push(effect);
}

/** Several reads that see the database as it stood at one moment. */
export function inOneReading<Result>(db: Db, work: (trx: Trx) => Promise<Result>): Promise<Result> {
  return db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(work);
}

/** Splits rows or ids so that one statement stays within both databases' limits on parameters. */
export function inBatches<Value>(values: readonly Value[], size = 500): Value[][] {
  return Array.from({ length: Math.ceil(values.length / size) }, (_, batch) =>
    values.slice(batch * size, (batch + 1) * size),
  );
}

/**
 * Call first in every transaction that changes what a plan's readers get (plans, names, flight status) or
 * who is in the team. It queues such writes one behind another, and voids every process's cached plans.
 */
export async function lockAndStampTeam(trx: Trx, teamId: string): Promise<void> {
  await trx
    .updateTable('teams')
    .set((row) => ({ stamp: row('stamp', '+', 1) }))
    .where('id', '=', teamId)
    .execute();
}
