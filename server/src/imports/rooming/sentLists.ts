import { hash } from 'node:crypto';
import type { PlanRoom } from '@crew-travel/contract/plan/plan';
import type { Db, Trx } from '../../platform/database';
import type { JsonText } from '../../platform/tables';

declare module '../../platform/tables' {
  interface Tables {
    /** The rooms that a hotel was last told of, with their guests by id. */
    sentRoomingLists: { weekendId: string; hotelId: string; sentAt: string; rooms: JsonText };
  }
}

export interface SentList {
  sentAt: string;
  rooms: PlanRoom[];
}

/** Names a room before it has a number, so that the hotel can see who shares and its reply can be matched. */
export function roomKey(roomId: string): string {
  return `R${parseInt(hash('sha1', roomId).slice(0, 12), 16).toString(36).slice(-6).toUpperCase()}`;
}

export async function sentLists(db: Db, weekendId: string): Promise<Map<string, SentList>> {
  const lists = await db
    .selectFrom('sentRoomingLists')
    .selectAll()
    .where('weekendId', '=', weekendId)
    .execute();
  return new Map(
    lists.map(({ hotelId, sentAt, rooms }) => [hotelId, { sentAt, rooms: JSON.parse(rooms) as PlanRoom[] }]),
  );
}

export async function recordSent(
  trx: Trx,
  weekendId: string,
  hotelId: string,
  { sentAt, rooms }: SentList,
): Promise<void> {
  const list = { sentAt, rooms: JSON.stringify(rooms) };
  await trx
    .insertInto('sentRoomingLists')
    .values({ weekendId, hotelId, ...list })
    .onConflict((conflict) => conflict.columns(['weekendId', 'hotelId']).doUpdateSet(list))
    .execute();
}
