import { sql } from 'kysely';
import type { Services } from './services';

/** SQLite's write-ahead log holds the old rows until it is emptied, which a backup under way puts off. */
export function emptyWriteAheadLog(services: Services): void {
  const { db, config, log } = services;
  if (config.databaseUrl) return;
  sql<{ busy: number }>`pragma wal_checkpoint(truncate)`
    .execute(db)
    .then(({ rows }) => rows[0]?.busy && setTimeout(emptyWriteAheadLog, 1000, services).unref())
    .catch((err: unknown) => log.warn({ err }, 'checkpoint failed'));
}
