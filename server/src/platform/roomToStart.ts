import { randomBytes } from 'node:crypto';
import { rmSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Connection } from './database';

const ROOM_BYTES = 256 * 1024;

/**
 * Even to read, SQLite has to make an index file, which it removes on closing. So that a disk which fills meanwhile
 * cannot keep the server from starting, a file holds that room for as long as the database is closed.
 */
export function withRoomToStart(dataDir: string, open: (dataDir: string) => Connection): Connection {
  const file = join(dataDir, 'room-to-start');
  rmSync(file, { force: true });
  const connection = open(dataDir);
  return {
    ...connection,
    async close() {
      await connection.close();
      // Random, so that no file system compresses it. On a full disk it gets what closing has freed, which is enough.
      await writeFile(file, randomBytes(ROOM_BYTES), { mode: 0o600 }).catch(() => undefined);
    },
  };
}
