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
  await createTable(db, 'flightLegs', ['weekendId', 'itemId'], {
    weekendId: '-> weekends',
    itemId: 'text',
    teamId: '-> teams',
    legKey: 'text',
    flightKey: 'text?',
    departsAt: 'text',
  });
  await createIndex(db, 'flightLegs', ['flightKey']);
  await createIndex(db, 'flightLegs', ['departsAt']);
  await createTable(db, 'flightReports', ['flightKey'], {
    flightKey: 'text',
    askedAt: 'text',
    fetchedAt: 'text?',
    legs: 'text',
  });
  await createTable(db, 'flightOverrides', ['teamId', 'legKey'], {
    teamId: '-> teams',
    legKey: 'text',
    status: 'text',
  });
  await createTable(db, 'calendarFeeds', ['userId'], {
    userId: '-> users',
    tokenHash: 'text',
    createdAt: 'text',
  });
  await createIndex(db, 'calendarFeeds', ['tokenHash'], { unique: true });
}
