import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { CompiledQuery, Kysely, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import type { DatabaseConnection, DialectAdapter, Driver, TransactionSettings } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Connection } from './database';
import type { Tables } from './tables';

export function sqliteFileIn(dataDir: string): string {
  return join(dataDir, 'crew-travel.sqlite');
}

/** A deferred transaction fails, without waiting, when another process writes before it does. */
class WriteLockingDriver extends SqliteDriver {
  override async beginTransaction(
    connection: DatabaseConnection,
    settings?: TransactionSettings,
  ): Promise<void> {
    const reading = settings?.accessMode === 'read only';
    await connection.executeQuery(CompiledQuery.raw(reading ? 'begin' : 'begin immediate'));
  }

  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    // After a full disk SQLite has rolled back already, and that error is the one worth reporting.
    await super.rollbackTransaction(connection).catch(() => undefined);
  }
}

/** Runs the migrations in one transaction, so that a crash or a second process cannot leave half a schema. */
class AtomicMigrationAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function statementCache(database: Sqlite.Database): (sql: string) => Sqlite.Statement {
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    maxSize: 500_000,
    maxEntrySize: 4000,
    sizeCalculation: (_statement, sql) => sql.length,
    memoMethod: (sql) => database.prepare(sql),
  });
  return (sql) => statements.memo(sql);
}

export function openSqlite(dataDir: string): Connection {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const writer = new Sqlite(sqliteFileIn(dataDir), { timeout: 10_000 });
  writer.pragma('journal_mode = WAL');
  writer.pragma('synchronous = FULL');
  writer.pragma('foreign_keys = ON');
  writer.pragma('secure_delete = ON');
  const reader = new Sqlite(sqliteFileIn(dataDir), { readonly: true });
  // The system's own cache holds the file, so the driver's 16 MB for each connection would be a second copy.
  for (const connection of [writer, reader]) connection.pragma('cache_size = -2000');
  const prepareRead = statementCache(reader);
  const database = { prepare: statementCache(writer), close: () => void writer.close() };

  class CrewTravelDialect extends SqliteDialect {
    override createDriver(): Driver {
      return new WriteLockingDriver({ database });
    }
    override createAdapter(): DialectAdapter {
      return new AtomicMigrationAdapter();
    }
  }
  const db = new Kysely<Tables>({ dialect: new CrewTravelDialect({ database }) });
  return {
    db,
    readRow: async <Row>({ sql }: CompiledQuery<Row>, parameters: unknown[]) =>
      prepareRead(sql).get(parameters) as Row | undefined,
    close: async () => {
      reader.close();
      await db.destroy();
    },
  };
}
