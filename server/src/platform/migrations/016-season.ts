import { countryOfVenue } from '@crew-travel/contract/venues/circuits';
import type { Kysely } from 'kysely';
import { createIndex, createTable } from './columns';

type Weekends = Kysely<{ weekends: { id: string; venue: string; timezone: string; country: string } }>;

async function fillCountries(db: Weekends): Promise<void> {
  for (const weekend of await db.selectFrom('weekends').select(['id', 'venue', 'timezone']).execute())
    await db
      .updateTable('weekends')
      .set({ country: countryOfVenue(weekend) })
      .where('id', '=', weekend.id)
      .execute();
}

export async function up(db: Kysely<unknown>): Promise<void> {
  const weekends = db.schema.alterTable('weekends');
  await weekends.addColumn('country', 'text', (column) => column.notNull().defaultTo('')).execute();
  await weekends.addColumn('passportMonths', 'integer', (column) => column.notNull().defaultTo(0)).execute();
  await fillCountries(db as Weekends);
  await createTable(db, 'storedChecks', ['weekendId'], {
    weekendId: '-> weekends',
    teamId: '-> teams',
    planStamp: 'integer',
    surroundings: 'text',
    outcome: 'text',
  });
  await createIndex(db, 'storedChecks', ['teamId']);
}
