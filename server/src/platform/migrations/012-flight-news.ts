import { sql, type Kysely } from 'kysely';
import { createTable } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'toldFlights', ['weekendId', 'userId', 'itemId'], {
    weekendId: '-> weekends',
    userId: '-> users',
    itemId: 'text',
    news: 'text',
  });
  await createTable(db, 'shownRevisions', ['userId', 'weekendId', 'revision', 'readerId'], {
    userId: '-> users',
    weekendId: '-> weekends',
    revision: 'integer',
    readerId: '-> users',
    shown: 'text',
  });
  // Only the newest revision on each phone was recorded, so any before it may have been shown.
  await sql`
    insert into "shownRevisions" ("userId", "weekendId", "revision", "readerId", "shown")
    select "userId", "weekendId", "revision", "readerId", 'held'
    from "revisions" join "planReceipts" using ("userId", "weekendId")
    where "revision" > "acknowledgedRevision" and "revision" <= "heldRevision"`.execute(db);
  await db.schema.alterTable('calendarFeeds').addColumn('versions', 'text').execute();
}
