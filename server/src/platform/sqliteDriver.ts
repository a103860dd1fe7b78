import { setTimeout as pause } from 'node:timers/promises';
import { CompiledQuery, SelectQueryNode, SqliteDriver } from 'kysely';
import type { DatabaseConnection, Driver, QueryResult, SqliteDatabase, TransactionSettings } from 'kysely';
import { yieldToRequests } from './yieldToRequests';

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

/** No read waits for a long write: a lone select and a read-only transaction each have a connection of their own. */
type Role = 'writer' | 'reader' | 'snapshots';

/** Decides which of SQLite's connections it needs only at its first statement. */
class RoutingConnection implements DatabaseConnection {
  private held: { driver: Driver; connection: DatabaseConnection } | undefined;

  constructor(
    private readonly writer: Driver,
    private readonly reading: DatabaseConnection,
  ) {}

  async hold(driver: Driver): Promise<DatabaseConnection> {
    this.held = { driver, connection: await driver.acquireConnection() };
    return this.held.connection;
  }

  holds(driver: Driver): boolean {
    return this.held?.driver === driver;
  }

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    if (!this.held && SelectQueryNode.is(query.query)) return this.reading.executeQuery(query);
    // SQLite answers at once, so without this a long transaction would never leave the thread.
    await yieldToRequests();
    if (this.held) return this.held.connection.executeQuery(query);
    const writing = await this.hold(this.writer);
    return retryWhileBusy(() => writing.executeQuery(query));
  }

  streamQuery(): never {
    throw new Error('Read in pages: a stream would hold the connection.');
  }

  async release(): Promise<void> {
    await this.held?.driver.releaseConnection(this.held.connection);
  }
}

export function sqliteDriver(
  databases: Record<Role, SqliteDatabase>,
  commitWrite: (commit: () => Promise<void>) => Promise<void>,
): Driver {
  const writer = new SqliteDriver({ database: databases.writer });
  const reader = new SqliteDriver({ database: databases.reader });
  const snapshots = new SqliteDriver({ database: databases.snapshots });
  let reading: DatabaseConnection;
  const run = async (connection: DatabaseConnection, sql: string): Promise<void> =>
    void (await connection.executeQuery(CompiledQuery.raw(sql)));

  return {
    async init() {
      await Promise.all([writer.init(), reader.init(), snapshots.init()]);
      reading = await reader.acquireConnection();
    },
    acquireConnection: async () => new RoutingConnection(writer, reading),
    releaseConnection: (connection: RoutingConnection) => connection.release(),
    async beginTransaction(connection: RoutingConnection, { accessMode }: TransactionSettings) {
      // A deferred transaction fails, without waiting, when another process writes before it does.
      if (accessMode !== 'read only') return run(connection, 'begin immediate');
      await connection.hold(snapshots);
      await run(connection, 'begin');
    },
    commitTransaction(connection: RoutingConnection) {
      const commit = (): Promise<void> => run(connection, 'commit');
      return connection.holds(writer) ? commitWrite(commit) : commit();
    },
    // After a full disk SQLite has rolled back already, and that error is the one worth reporting.
    rollbackTransaction: (connection) => run(connection, 'rollback').catch(() => undefined),
    async destroy() {
      for (const driver of [reader, snapshots, writer]) await driver.destroy();
    },
  };
}
