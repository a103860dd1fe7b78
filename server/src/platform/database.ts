import { AsyncLocalStorage } from 'node:async_hooks';
import type { CompiledQuery, Kysely, Transaction } from 'kysely';
import { LendingQueue } from './lendingQueue';
import type { Tables } from './tables';

/** The database or a transaction. Inside a transaction always pass it on: on SQLite the outer one would wait. */
export type Db = Kysely<Tables>;
export type Trx = Transaction<Tables>;

/** Reads committed rows with a statement that is prepared once, for the queries that most requests make. */
export type RowReader = <Row>(query: CompiledQuery<Row>, parameters: unknown[]) => Promise<Row[]>;

export interface Connection {
  db: Db;
  readRows: RowReader;
  close(): Promise<void>;
}

const waitingOnCommit = new WeakMap<Trx, (() => void)[]>();

type Precondition = (trx: Trx, isSmall: boolean) => Promise<void>;
const precondition = new AsyncLocalStorage<Precondition | undefined>();
let preconditionsInForce = 0;

/** Every transaction that `work` begins starts with `check`, which refuses it by throwing. */
export async function withPrecondition<Result>(
  check: Precondition,
  work: () => Promise<Result>,
): Promise<Result> {
  // A timer that `work` starts outlives it, and must not be held to its check.
  let over = false;
  preconditionsInForce += 1;
  try {
    return await precondition.run(async (trx, isSmall) => (over ? undefined : check(trx, isSmall)), work);
  } finally {
    over = true;
    preconditionsInForce -= 1;
    // Before Node 24, a storage that is enabled slows every promise, those of reads too.
    if (preconditionsInForce === 0) precondition.disable();
  }
}

async function transact<Result>(
  db: Db,
  isSmall: boolean,
  work: (trx: Trx) => Promise<Result>,
): Promise<Result> {
  const effects: (() => void)[] = [];
  const check = precondition.getStore();
  const result = await db.transaction().execute(async (trx) => {
    waitingOnCommit.set(trx, effects);
    await check?.(trx, isSmall);
    return work(trx);
  });
  // What a commit sets going, such as jobs, is the server's own work.
  for (const effect of effects) precondition.run(undefined, effect);
  return result;
}

/** Each may keep a connection while it waits for a team's lock, so PostgreSQL's pool is larger than this. */
export const MAX_OPEN_TRANSACTIONS = 10;
const placesByDb = new WeakMap<Db, LendingQueue<object>>();

export async function inTransaction<Result>(db: Db, work: (trx: Trx) => Promise<Result>): Promise<Result> {
  const places =
    placesByDb.get(db) ?? new LendingQueue(Array.from({ length: MAX_OPEN_TRANSACTIONS }, () => ({})));
  placesByDb.set(db, places);
  const place = await places.take();
  return transact(db, false, work).finally(() => places.giveBack(place));
}

/**
 * For a write of a few rows, such as a message, that must not wait for the team's long ones. It holds the writer's
 * account, so it would deadlock if it asked for the team's lock.
 */
export function inSmallTransaction<Result>(db: Db, work: (trx: Trx) => Promise<Result>): Promise<Result> {
  return transact(db, true, work);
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

/** Compiles a query once. Write its parameters as empty strings, and give their values in that order. */
export function preparedRead<Row>(
  query: (db: Db) => { compile(): CompiledQuery<Row> },
): (connection: Connection, ...parameters: string[]) => Promise<Row[]> {
  const compiled = new WeakMap<Db, CompiledQuery<Row>>();
  return ({ db, readRows }, ...parameters) => {
    if (!compiled.has(db)) compiled.set(db, query(db).compile());
    return readRows(compiled.get(db)!, parameters);
  };
}
