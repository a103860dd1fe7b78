import type { Plan, PlanRoom } from '@crew-travel/contract/plan/plan';
import type { Operation } from '@crew-travel/contract/plan/planChanges';
import { peopleNamedIn } from '@crew-travel/contract/plan/planRecords';
import { appendTo } from '@crew-travel/contract/trip/personalPlan';
import type { Db } from '../../platform/database';
import type { JsonText } from '../../platform/tables';

/** The operations of each change that touched a room's guests, latest first. They are parsed in the worker. */
export async function guestHistory(db: Db, weekendId: string): Promise<JsonText[]> {
  const changes = await db
    .selectFrom('changeSets')
    .select('operations')
    .where('weekendId', '=', weekendId)
    .where('operations', 'like', '%"occupants"%')
    .orderBy('number', 'desc')
    .execute();
  return changes.map(({ operations }) => operations);
}

/** By guest, the rooms that they have been taken out of, latest first. A hotel may be answering any earlier list. */
export type FormerRooms = Map<string, PlanRoom[]>;

export function formerRoomsOf(plan: Plan, live: Plan, history: JsonText[]): FormerRooms {
  const rooms = new Map(plan.rooms.map((room) => [room.id, room]));
  const earlier = [
    ...live.rooms.map((room) => ({ id: room.id, before: room })),
    ...history.flatMap((json) => JSON.parse(json) as Operation[]).filter(({ kind }) => kind === 'room'),
  ];
  const former: FormerRooms = new Map();
  for (const { id, before } of earlier) {
    const room = rooms.get(id);
    const present = peopleNamedIn(room);
    for (const userId of peopleNamedIn(before))
      if (room && !present.includes(userId) && !former.get(userId)?.includes(room))
        appendTo(former, userId, room);
  }
  return former;
}
