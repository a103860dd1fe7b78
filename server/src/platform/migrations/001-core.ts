import { randomUUID } from 'node:crypto';
import { PostgresAdapter, sql, type Kysely } from 'kysely';
import { createIndex, createTable } from './columns';

async function createPlatform(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'meta', ['name'], { name: 'text', value: 'text' });
  await sql`insert into meta (name, value) values ('epoch', ${randomUUID()})`.execute(db);
  await createTable(db, 'jobs', ['id'], {
    id: 'text',
    kind: 'text',
    payload: 'text',
    runAt: 'text',
    attempts: 'integer',
    dedupeKey: 'text?',
  });
  await createIndex(db, 'jobs', ['runAt']);
  await createIndex(db, 'jobs', ['dedupeKey'], { unique: true });
  await createTable(db, 'allowances', ['name'], { name: 'text', spent: 'integer', renewsAt: 'text' });
  // The Socket.IO adapter for PostgreSQL passes large events through a table of this shape.
  if (db.getExecutor().adapter instanceof PostgresAdapter) {
    await sql`create table socket_io_attachments
      (id bigserial unique, created_at timestamptz default now(), payload bytea)`.execute(db);
  }
}

async function createAccounts(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'teams', ['id'], {
    id: 'text',
    name: 'text',
    homeCurrency: 'text',
    stamp: 'integer',
  });
  await createTable(db, 'users', ['id'], {
    id: 'text',
    teamId: '-> teams',
    email: 'text',
    displayName: 'text',
    role: 'text',
    phone: 'text',
    groups: 'text',
    passwordHash: 'text?',
    createdAt: 'text',
    deactivatedAt: 'text?',
    deletionRequestedAt: 'text?',
    erasedAt: 'text?',
  });
  await createIndex(db, 'users', ['email'], { unique: true });
  await createIndex(db, 'users', ['teamId']);
  await createTable(db, 'representations', ['managerId', 'driverId'], {
    managerId: '-> users',
    driverId: '-> users',
  });
  await createIndex(db, 'representations', ['driverId']);
  await createTable(db, 'sessions', ['id'], {
    id: 'text',
    userId: '-> users',
    expiresAt: 'text',
    endedByDeactivation: 'integer',
  });
  await createIndex(db, 'sessions', ['userId']);
  await createTable(db, 'links', ['tokenHash'], {
    tokenHash: 'text',
    kind: 'text',
    userId: '-> users?',
    expiresAt: 'text',
    usedAt: 'text?',
  });
  await createIndex(db, 'links', ['userId']);
}

async function createPlans(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'weekends', ['id'], {
    id: 'text',
    teamId: '-> teams',
    name: 'text',
    venue: 'text',
    timezone: 'text',
    startDate: 'text',
    endDate: 'text',
    dutyPhone: 'text',
    minRestHours: 'double precision',
    deletedAt: 'text?',
  });
  await createIndex(db, 'weekends', ['teamId']);
  await createTable(db, 'planRecords', ['weekendId', 'kind', 'id'], {
    weekendId: '-> weekends',
    kind: 'text',
    id: 'text',
    fields: 'text?',
    version: 'integer',
    updatedAt: 'text',
    updatedBy: '-> users',
  });
  await createTable(db, 'travellers', ['weekendId', 'userId'], {
    weekendId: '-> weekends',
    userId: '-> users',
    inParty: 'integer',
    revision: 'integer',
  });
  await createIndex(db, 'travellers', ['userId']);
  await createTable(db, 'revisions', ['userId', 'weekendId', 'revision'], {
    weekendId: '-> weekends',
    userId: '-> users',
    revision: 'integer',
    changeSetId: 'text',
    changes: 'text',
    createdAt: 'text',
  });
  await createIndex(db, 'revisions', ['weekendId', 'changeSetId']);
  await createTable(db, 'planReceipts', ['weekendId', 'userId', 'readerId'], {
    weekendId: '-> weekends',
    userId: '-> users',
    readerId: '-> users',
    heldRevision: 'integer',
    acknowledgedRevision: 'integer',
  });
  await createTable(db, 'changeSets', ['weekendId', 'id'], {
    weekendId: '-> weekends',
    id: 'text',
    number: 'integer',
    authorId: '-> users',
    summary: 'text',
    operations: 'text',
    operationCount: 'integer',
    affectedCount: 'integer',
    undone: 'integer',
    createdAt: 'text',
  });
  await createIndex(db, 'changeSets', ['weekendId', 'number'], { unique: true });
  await createTable(db, 'draftSteps', ['weekendId', 'authorId', 'id'], {
    weekendId: '-> weekends',
    authorId: '-> users',
    id: 'text',
    position: 'integer',
    summary: 'text',
    operations: 'text',
  });
  await createTable(db, 'dismissedFindings', ['weekendId', 'findingKey'], {
    weekendId: '-> weekends',
    findingKey: 'text',
  });
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await createPlatform(db);
  await createAccounts(db);
  await createPlans(db);
}
