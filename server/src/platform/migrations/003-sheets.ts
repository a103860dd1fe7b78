import type { Kysely } from 'kysely';
import { createTable } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'sheetImports', ['weekendId', 'id'], {
    weekendId: '-> weekends',
    id: 'text',
    number: 'integer',
    authorId: '-> users',
    carrierId: 'text',
    state: 'text',
    memory: 'text',
    effects: 'text',
  });
  await createTable(db, 'sentRoomingLists', ['weekendId', 'hotelId'], {
    weekendId: '-> weekends',
    hotelId: 'text',
    sentAt: 'text',
    rooms: 'text',
  });
}
