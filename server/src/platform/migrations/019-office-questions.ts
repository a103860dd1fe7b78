import { sql, type Kysely } from 'kysely';
import { createIndex } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const column of ['audienceId', 'officePart', 'about', 'photoUrl'])
    await db.schema.alterTable('messages').addColumn(column, 'text').execute();
  await db.schema.alterTable('messages').addColumn('conversationSeq', 'integer').execute();
  for (const [table, flag] of [
    ['messageAudiences', 'addedLater'],
    ['messageAudiences', 'takenOff'],
    ['attachments', 'shared'],
  ] as const) {
    await db.schema
      .alterTable(table)
      .addColumn(flag, 'integer', (column) => column.notNull().defaultTo(0))
      .execute();
  }
  await sql`update messages set "conversationSeq" = "audienceSeq"
    where "audienceSeq" is not null and kind in ('text', 'announcement')`.execute(db);
  // Deleting a weekend said that its chat went with it, and nobody can open these.
  await sql`delete from messages
    where "weekendId" in (select id from weekends where "deletedAt" is not null)`.execute(db);
  await createIndex(db, 'messages', ['officePart', 'weekendId', 'conversationSeq', 'seq']);
  await createIndex(db, 'messages', ['photoUrl']);
  await createIndex(db, 'messageAudiences', ['userId', 'weekendId', 'addedLater']);
}
