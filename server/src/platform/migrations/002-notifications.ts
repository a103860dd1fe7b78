import type { Kysely } from 'kysely';
import { createIndex, createTable } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'devices', ['token'], {
    token: 'text',
    platform: 'text',
    environment: 'text',
    userId: '-> users',
    sessionId: 'text',
  });
  await createIndex(db, 'devices', ['userId']);
  await createIndex(db, 'devices', ['sessionId']);
  await createTable(db, 'mutedAccounts', ['userId'], { userId: '-> users' });
  await createTable(db, 'planBursts', ['weekendId', 'userId'], {
    weekendId: '-> weekends',
    userId: '-> users',
    sinceRevision: 'integer',
    untilRevision: 'integer',
    firstAt: 'text',
    lastAt: 'text',
  });
}
