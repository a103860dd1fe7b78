import type { Kysely } from 'kysely';
import { createTable } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'sharedEntries', ['weekendId', 'key'], {
    weekendId: '-> weekends',
    key: 'text',
    entry: 'text',
  });
}
