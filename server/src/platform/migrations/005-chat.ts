import type { Kysely } from 'kysely';
import { createIndex, createTable } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'threads', ['weekendId'], { weekendId: '-> weekends', lastSeq: 'integer' });
  await createTable(db, 'messages', ['weekendId', 'seq'], {
    weekendId: '-> weekends',
    seq: 'integer',
    id: 'text',
    kind: 'text',
    senderId: '-> users',
    forId: '-> users?',
    clientId: 'text',
    body: 'text',
    searchText: 'text',
    mentions: 'text',
    sentAt: 'text',
    writtenAt: 'text?',
    deleted: 'integer',
    targetSeq: 'integer?',
    audienceSeq: 'integer?',
    audienceName: 'text?',
    itemId: 'text?',
    changeSetId: 'text?',
  });
  await createIndex(db, 'messages', ['weekendId', 'senderId', 'clientId'], { unique: true });
  await createIndex(db, 'messages', ['senderId', 'sentAt']);
  await createIndex(db, 'messages', ['weekendId', 'kind', 'seq']);
  await createTable(db, 'messageAudiences', ['weekendId', 'seq', 'userId'], {
    weekendId: '-> weekends',
    seq: 'integer',
    userId: '-> users',
  });
  await createTable(db, 'messageReceipts', ['weekendId', 'seq', 'userId', 'readerId'], {
    weekendId: '-> weekends',
    seq: 'integer',
    userId: '-> users',
    readerId: '-> users',
  });
  await createTable(db, 'readPositions', ['weekendId', 'userId', 'readerId'], {
    weekendId: '-> weekends',
    userId: '-> users',
    readerId: '-> users',
    readSeq: 'integer',
  });
  await createTable(db, 'threadMutes', ['weekendId', 'readerId'], {
    weekendId: '-> weekends',
    readerId: '-> users',
  });
}
