import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .alterTable('weekends')
    .addColumn('airportLeadMinutes', 'integer', (column) => column.notNull().defaultTo(120))
    .execute();
}
