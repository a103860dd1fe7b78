import { setTimeout as pause } from 'node:timers/promises';
import type { Statement } from 'better-sqlite3';
import { CompiledQuery, SelectQueryNode, SqliteDriver } from 'kysely';
import type { DatabaseConnection, Driver, QueryResult, TransactionSettings } from 'kysely';
import { LendingQueue } from './lendingQueue';
import { listYielding, yieldToRequests } from './yieldToRequests';

const LOCK_TIMEOUT_MS = 10_000;
const LOCK_RETRY_MS = 5;

/** SQLite's own wait for another process's write, such as a restore, would hold the thread. */
async function retryWhileBusy<Result>(attempt: () => Promise<Result>): Promise<Result> {
  const deadline = performance.now() + LOCK_TIMEOUT_MS;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (!(error as { code?: string }).code?.startsWith('SQLITE_BUSY') || performance.now() > deadline)
        throw error;
      await pause(LOCK_RETRY_MS);
    }
  }
}

export interface OpenDatabase {
  prepare(sql: string): Statement;
  close(): void;
  /** The select under way, in the middle of which the database cannot be closed. */
  selecting?: Promise<unknown[]> | undefined;
}

/** No read waits for a long write, or for another long read. */
export interface Databases {
  writer: OpenDatabase;
  /** Each is lent to one select or read-only transaction at a time. */
  readers: OpenDatabase[];
  /** For reads that are over at once, and for any select that finds no reader idle. */
  shared: OpenDatabase;
}

interface Line {
  database: OpenDatabase;
  connection: DatabaseConnection;
}

interface Lines {
  writer: LendingQueue<Line>;
  readers: LendingQueue<Line>;
  shared: Line;
}

async function lineTo(database: OpenDatabase): Promise<Line> {
  const driver = new SqliteDriver({ database });
  await driver.init();
  return { database, connection: await driver.acquireConnection() };
}

/** A select may pause between its rows, since nothing else uses a line that is lent. */
async function executeOn<Row>(
  { database, connection }: Line,
  query: CompiledQuery,
): Promise<QueryResult<Row>> {
  if (!SelectQueryNode.is(query.query)) return connection.executeQuery(query);
  database.selecting = listYielding(database.prepare(query.sql).iterate(query.parameters));
  return { rows: (await database.selecting.finally(() => (database.selecting = undefined))) as Row[] };
}

/** Decides which of SQLite's connections it needs only at its first statement. */
class RoutingConnection implements DatabaseConnection {
  private held: { lender: LendingQueue<Line>; line: Line } | undefined;

  constructor(private readonly lines: Lines) {}

  async hold(lender: LendingQueue<Line>): Promise<Line> {
    this.held = { lender, line: await lender.take() };
    return this.held.line;
  }

  get isWriting(): boolean {
    return this.held?.lender === this.lines.writer;
  }

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    const { writer, readers, shared } = this.lines;
    // SQLite answers at once, so without this a run of statements would never leave the thread.
    await yieldToRequests();
    if (this.held) return executeOn(this.held.line, query);
    if (!SelectQueryNode.is(query.query)) {
      const line = await this.hold(writer);
      return retryWhileBusy(() => executeOn(line, query));
    }
    const idle = readers.takeIfIdle();
    return idle
      ? executeOn<Row>(idle, query).finally(() => readers.giveBack(idle))
      : shared.connection.executeQuery(query);
  }

  streamQuery(): never {
    throw new Error('Read in pages: a stream would hold the connection.');
  }

  async release(): Promise<void> {
    this.held?.lender.giveBack(this.held.line);
  }
}

export function sqliteDriver(
  { writer, readers, shared }: Databases,
  commitWrite: (commit: () => Promise<void>) => Promise<void>,
): Driver {
  let lines: Lines;
  const run = async (connection: DatabaseConnection, sql: string): Promise<void> =>
    void (await connection.executeQuery(CompiledQuery.raw(sql)));

  return {
    async init() {
      lines = {
        writer: new LendingQueue([await lineTo(writer)]),
        readers: new LendingQueue(await Promise.all(readers.map(lineTo))),
        shared: await lineTo(shared),
      };
    },
    acquireConnection: async () => new RoutingConnection(lines),
    releaseConnection: (connection: RoutingConnection) => connection.release(),
    async beginTransaction(connection: RoutingConnection, { accessMode }: TransactionSettings) {
      // A deferred transaction fails, without waiting, when another process writes before it does.
      if (accessMode !== 'read only') return run(connection, 'begin immediate');
      await connection.hold(lines.readers);
      await run(connection, 'begin');
    },
    commitTransaction(connection: RoutingConnection) {
      const commit = (): Promise<void> => run(connection, 'commit');
      return connection.isWriting ? commitWrite(commit) : commit();
    },
    // After a full disk SQLite has rolled back already, and that error is the one worth reporting.
    rollbackTransaction: (connection) => run(connection, 'rollback').catch(() => undefined),
    async destroy() {
      for (const database of [shared, ...readers, writer]) {
        while (database.selecting) await Promise.allSettled([database.selecting]);
        database.close();
      }
    },
  };
}
