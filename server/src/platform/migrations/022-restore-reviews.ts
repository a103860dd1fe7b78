import type { Kysely } from 'kysely';
import { createTable } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'peopleReviews', ['teamId'], {
    teamId: '-> teams',
    reviewerId: '-> users?',
    backedUpAt: 'text?',
  });
  await createTable(db, 'endedPasswords', ['userId'], { userId: '-> users', endedAt: 'text' });
}
