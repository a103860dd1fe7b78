import { statSync } from 'node:fs';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { scratchStorage } from '../../testing/testServer';
import { inTransaction } from './database';
import { openSqlite, sqliteFileIn } from './sqlite';

const MB = 1024 * 1024;

test('a large write can be read at once, and reaches the database file after its commit', async () => {
  const { env, remove } = await scratchStorage('');
  const { db, close } = openSqlite(env.DATA_DIR!);
  onTestFinished(() => close().then(remove));
  const file = sqliteFileIn(env.DATA_DIR!);
  const write = (bytes: number) =>
    inTransaction(db, (trx) => sql`insert into blobs values (zeroblob(${bytes}))`.execute(trx));
  await sql`create table blobs (bytes blob)`.execute(db);

  await write(20 * MB);
  expect(statSync(file).size).toBeLessThan(MB);
  expect((await sql`select length(bytes) as size from blobs`.execute(db)).rows).toEqual([{ size: 20 * MB }]);

  await vi.waitFor(
    async () => {
      await write(1);
      expect(statSync(file).size).toBeGreaterThan(20 * MB);
      expect(statSync(`${file}-wal`).size).toBeLessThan(20 * MB);
    },
    { timeout: 50_000, interval: 200 },
  );
}, 60_000);
