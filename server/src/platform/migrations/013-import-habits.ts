import type { Kysely } from 'kysely';
import { createTable } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'importHabits', ['teamId', 'key'], {
    teamId: '-> teams',
    key: 'text',
    value: 'text',
  });
}
