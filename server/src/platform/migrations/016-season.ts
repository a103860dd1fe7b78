import type { Kysely } from 'kysely';
import { createIndex, createTable } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  const weekends = db.schema.alterTable('weekends');
  await weekends.addColumn('country', 'text', (column) => column.notNull().defaultTo('')).execute();
  await weekends.addColumn('passportMonths', 'integer', (column) => column.notNull().defaultTo(0)).execute();
  await createTable(db, 'storedChecks', ['weekendId'], {
    weekendId: '-> weekends',
    teamId: '-> teams',
    planStamp: 'integer',
    surroundings: 'text',
    outcome: 'text',
  });
  await createIndex(db, 'storedChecks', ['teamId']);
}
