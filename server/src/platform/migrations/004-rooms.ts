import type { Kysely } from 'kysely';
import { createIndex, createTable } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'sharingMarks', ['userId'], {
    userId: '-> users',
    single: 'integer',
    sharingGroup: 'text',
  });
  await createTable(db, 'sharingPairs', ['userId', 'otherId'], {
    userId: '-> users',
    otherId: '-> users',
    kind: 'text',
  });
  await createIndex(db, 'sharingPairs', ['otherId']);
}
