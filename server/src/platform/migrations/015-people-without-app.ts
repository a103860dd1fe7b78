import { sql, type Kysely } from 'kysely';
import { createIndex, createTable } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  // Any number of people may have no email.
  await db.schema.dropIndex('users_by_email').execute();
  await createIndex(db, 'users', ['email']);
  await db.schema
    .createIndex('users_with_email')
    .on('users')
    .column('email')
    .unique()
    .where('email', '<>', sql.lit(''))
    .execute();

  await createTable(db, 'personalLinks', ['weekendId', 'userId'], {
    weekendId: '-> weekends',
    userId: '-> users',
    tokenHash: 'text',
    createdAt: 'text',
  });
  await createIndex(db, 'personalLinks', ['tokenHash'], { unique: true });
}
