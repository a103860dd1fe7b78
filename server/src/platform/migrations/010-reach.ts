import type { Kysely } from 'kysely';
import { createIndex, createTable } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const column of ['keys', 'reminderLeads', 'remindedUntil', 'pacedUntil', 'failedAt'])
    await db.schema.alterTable('devices').addColumn(column, 'text').execute();
  await db.schema.alterTable('users').addColumn('mailRefusedAt', 'text').execute();
  await createTable(db, 'endedLinks', ['tokenHash'], { tokenHash: 'text', reason: 'text' });
  await createTable(db, 'planNews', ['readerId', 'weekendId', 'userId'], {
    readerId: '-> users',
    weekendId: '-> weekends',
    userId: '-> users',
    pushedRevision: 'integer',
    mailedRevision: 'integer',
  });
  await createTable(db, 'planChases', ['weekendId', 'userId'], {
    weekendId: '-> weekends',
    userId: '-> users',
    toldAt: 'text',
    chasedRevision: 'integer',
    chasedUntil: 'text?',
    officeAt: 'text?',
    dueAt: 'text?',
  });
  await createIndex(db, 'planChases', ['dueAt']);
}
