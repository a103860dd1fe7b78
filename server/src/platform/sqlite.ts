import { chmodSync, mkdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteDialect } from 'kysely';
import type { CompiledQuery, DialectAdapter, Driver } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Connection } from './database';
import { offloadLargeCommits } from './largeCommits';
import { sqliteDriver, type OpenDatabase } from './sqliteDriver';
import type { Tables } from './tables';

const READERS = 4;

export function sqliteFileIn(dataDir: string): string {
  return join(dataDir, 'crew-travel.sqlite');
}

/** Runs the migrations in one transaction, so that a crash or a second process cannot leave half a schema. */
class AtomicMigrationAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function withStatementCache(database: Sqlite.Database): OpenDatabase {
  // The system's own cache holds the file, so the driver's 16 MB for each connection would be a second copy.
  database.pragma('cache_size = -2000');
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    maxSize: 500_000,
    maxEntrySize: 4000,
    sizeCalculation: (_statement, sql) => sql.length,
    memoMethod: (sql) => database.prepare(sql),
  });
  return { prepare: (sql) => statements.memo(sql), close: () => void database.close() };
}

/** The folder may be open to all. SQLite gives the files that it adds later the database's own mode. */
function keepToOwner(database: string): void {
  for (const file of [database, `${database}-wal`, `${database}-shm`]) {
    const found = statSync(file, { throwIfNoEntry: false });
    if (found && found.uid === process.getuid?.() && found.mode & 0o077) chmodSync(file, 0o600);
  }
}

export function openSqlite(dataDir: string): Connection {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const writer = new Sqlite(sqliteFileIn(dataDir), { timeout: 10_000 });
  keepToOwner(sqliteFileIn(dataDir));
  writer.pragma('journal_mode = WAL');
  writer.pragma('synchronous = FULL');
  writer.pragma('foreign_keys = ON');
  writer.pragma('secure_delete = ON');
  // From here on the driver does the waiting.
  writer.pragma('busy_timeout = 20');
  const openReader = () => withStatementCache(new Sqlite(sqliteFileIn(dataDir), { readonly: true }));
  const databases = {
    writer: withStatementCache(writer),
    readers: Array.from({ length: READERS }, openReader),
    shared: openReader(),
  };
  const largeCommits = offloadLargeCommits(writer);

  class CrewTravelDialect extends SqliteDialect {
    override createDriver(): Driver {
      return sqliteDriver(databases, largeCommits.wrap);
    }
    override createAdapter(): DialectAdapter {
      return new AtomicMigrationAdapter();
    }
  }
  const db = new Kysely<Tables>({ dialect: new CrewTravelDialect({ database: databases.writer }) });
  return {
    db,
    readRows: async <Row>({ sql }: CompiledQuery<Row>, parameters: unknown[]) =>
      databases.shared.prepare(sql).all(parameters) as Row[],
    close: () => largeCommits.copied().then(() => db.destroy()),
  };
}
