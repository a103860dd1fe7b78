import { setTimeout as pause } from 'node:timers/promises';
import { CompiledQuery, SelectQueryNode, SqliteDriver } from 'kysely';
import type { DatabaseConnection, Driver, QueryResult, SqliteDatabase, TransactionSettings } from 'kysely';
import { giveWay } from './turns';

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

/** Takes the writing connection only once it needs it, so that a lone select never waits for a long write. */
class RoutingConnection implements DatabaseConnection {
  private writing: DatabaseConnection | undefined;

  constructor(
    private readonly writer: Driver,
    private readonly reading: DatabaseConnection,
  ) {}

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    // SQLite answers at once, so without this a long transaction would never leave the thread.
    await giveWay();
    if (!this.writing && SelectQueryNode.is(query.query)) return this.reading.executeQuery(query);
    if (this.writing) return this.writing.executeQuery(query);
    const writing = (this.writing = await this.writer.acquireConnection());
    return retryWhileBusy(() => writing.executeQuery(query));
  }

  streamQuery(): never {
    throw new Error('Read in pages: a stream would hold the connection.');
  }

  async release(): Promise<void> {
    if (this.writing) await this.writer.releaseConnection(this.writing);
  }
}

export function sqliteDriver(databases: { writer: SqliteDatabase; reader: SqliteDatabase }): Driver {
  const writer = new SqliteDriver({ database: databases.writer });
  const reader = new SqliteDriver({ database: databases.reader });
  let reading: DatabaseConnection;
  const run = async (connection: DatabaseConnection, sql: string): Promise<void> =>
    void (await connection.executeQuery(CompiledQuery.raw(sql)));

  return {
    async init() {
      await Promise.all([writer.init(), reader.init()]);
      reading = await reader.acquireConnection();
    },
    acquireConnection: async () => new RoutingConnection(writer, reading),
    releaseConnection: (connection: RoutingConnection) => connection.release(),
    // A deferred transaction fails, without waiting, when another process writes before it does.
    beginTransaction: (connection, { accessMode }: TransactionSettings) =>
      run(connection, accessMode === 'read only' ? 'begin' : 'begin immediate'),
    commitTransaction: (connection) => run(connection, 'commit'),
    // After a full disk SQLite has rolled back already, and that error is the one worth reporting.
    rollbackTransaction: (connection) => run(connection, 'rollback').catch(() => undefined),
    async destroy() {
      await reader.destroy();
      await writer.destroy();
    },
  };
}
