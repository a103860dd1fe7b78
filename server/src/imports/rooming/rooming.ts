import { FORMER_MEMBER } from '@crew-travel/contract/common/protocol';
import type { Occupancy, PlanRoom } from '@crew-travel/contract/plan/plan';
import { appendTo } from '@crew-travel/contract/trip/personalPlan';
import type { JsonText } from '../../platform/tables';
import type { Learnt } from '../importer/memory';
import type { ImportContext } from '../importer/planImport';
import { formerRoomsOf, type FormerRooms } from './formerRooms';
import type { RoomColumn } from './layout';
import { roomKey, type SentList } from './sentLists';

export interface Stay {
  room: PlanRoom;
  own: Occupancy;
}

/** What a hotel may have been told. */
export interface RoomingPast {
  sent: Map<string, SentList>;
  history: JsonText[];
}

/** What every step of a rooms import works with. */
export interface Rooming extends ImportContext<RoomColumn> {
  sent: RoomingPast['sent'];
  former: FormerRooms;
  stays: Map<string, Stay[]>;
  roomById: Map<string, PlanRoom>;
  roomByKey: Map<string, PlanRoom>;
  learnt: Learnt;
  nameOf: (userId: string | null) => string;
}

export function staysByGuest(rooms: PlanRoom[]): Map<string, Stay[]> {
  const stays = new Map<string, Stay[]>();
  for (const room of rooms) for (const own of room.occupants) appendTo(stays, own.userId, { room, own });
  return stays;
}

export function roomingOf(context: ImportContext<RoomColumn>, { sent, history }: RoomingPast): Rooming {
  const { plan, live, team } = context;
  const names = new Map(team.map(({ id, displayName }) => [id, displayName]));
  return {
    ...context,
    sent,
    former: formerRoomsOf(plan, live, history),
    stays: staysByGuest(plan.rooms),
    roomById: new Map(plan.rooms.map((room) => [room.id, room])),
    roomByKey: new Map(plan.rooms.map((room) => [roomKey(room.id), room])),
    learnt: new Map(),
    nameOf: (userId) => (userId ? (names.get(userId) ?? FORMER_MEMBER) : 'No guest yet'),
  };
}
