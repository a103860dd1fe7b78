import { randomUUID } from 'node:crypto';
import { doneSchema, idParamsSchema, idSchema } from '@crew-travel/contract/common/schemas';
import type { Plan, PlanHotel, PlanRoom } from '@crew-travel/contract/plan/plan';
import { operationsBetween, operationsFor } from '@crew-travel/contract/plan/planOperations';
import { compareText, peopleNamedIn } from '@crew-travel/contract/plan/planRecords';
import {
  newRoomSchema,
  planWithNewRoom,
  planWithRoomEdited,
  roomEditSchema,
  roomSchema,
  type Room,
  type RoomEdit,
  type SavedRoom,
} from '@crew-travel/contract/rooms/roomInput';
import { z } from 'zod';
import { forOffice } from '../access/routeRules';
import type { Viewer } from '../access/viewer';
import { changePlan } from '../plan/changePlan';
import { conflictRefusal } from '../plan/checkedApply';
import { readingFor } from '../plan/planReading';
import type { StoredPlan } from '../plan/planStore';
import { DONE, type Api } from '../platform/api';
import { inTransaction, type Trx } from '../platform/database';
import { notFound } from '../platform/refusal';
import type { Services } from '../platform/services';

function roomIn(plan: Plan, roomId: string): PlanRoom {
  const room = plan.rooms.find(({ id }) => id === roomId);
  if (!room) throw notFound('room');
  return room;
}

function officeRoom(weekendId: string, room: PlanRoom, hotel: PlanHotel, version = 1): Room {
  const occupantIds = [...new Set(peopleNamedIn(room))];
  return { ...room, weekendId, hotelName: hotel.name, hotelAddress: hotel.address, occupantIds, version };
}

function officeRooms({ plan, stampOf }: StoredPlan): Room[] {
  return [...plan.hotels]
    .sort((a, b) => compareText(a.name, b.name))
    .flatMap((hotel) =>
      plan.rooms
        .filter(({ hotelId }) => hotelId === hotel.id)
        .sort((a, b) => a.position - b.position)
        .map((room) => officeRoom(plan.weekend.id, room, hotel, stampOf('room', room.id)?.version)),
    );
}

async function editRoom(trx: Trx, stored: StoredPlan, roomId: string, edit: RoomEdit): Promise<SavedRoom> {
  const room = roomIn(stored.plan, roomId);
  if (edit.version !== undefined && edit.version !== stored.stampOf('room', roomId)?.version) {
    const operation = { kind: 'room', id: roomId, before: {}, after: {} } as const;
    const label = room.roomNumber ? `Room ${room.roomNumber}` : 'This room';
    throw await conflictRefusal(trx, stored, [{ operation, label, reason: 'changed', current: room }]);
  }
  return planWithRoomEdited(stored.plan, room, edit, randomUUID);
}

/** A change set of one room, and of its hotel if that is new. */
function saveRoom(
  services: Services,
  author: Viewer,
  weekendId: string,
  verb: 'Added' | 'Edited',
  save: (trx: Trx, stored: StoredPlan) => SavedRoom | Promise<SavedRoom>,
): Promise<Room> {
  return inTransaction(services.db, async (trx) => {
    const answers: Room[] = [];
    await changePlan(services, trx, { author, weekendId }, async (stored) => {
      const { plan, room, hotel } = await save(trx, stored);
      const operations = operationsBetween(stored.plan, plan);
      const raised = Number(operations.some(({ kind }) => kind === 'room'));
      answers.push(
        officeRoom(weekendId, room, hotel, (stored.stampOf('room', room.id)?.version ?? 0) + raised),
      );
      return { summary: `${verb} a room at ${hotel.name}`, operations };
    });
    const [answer] = answers;
    if (!answer) throw notFound('room');
    return answer;
  });
}

/** One room at a time, for scripts and outside clients. The rooming board sends change sets. */
export function addRoomRoutes(api: Api, services: Services): void {
  const params = idParamsSchema.extend({ roomId: idSchema });

  api.get(
    '/weekends/:id/rooms',
    forOffice({ summary: 'Every room', params: idParamsSchema, response: { 200: z.array(roomSchema) } }),
    async ({ viewer, params: { id } }) => {
      const reading = await readingFor(services, viewer, id);
      if (reading.deleted) throw notFound('weekend');
      return officeRooms(reading);
    },
  );

  api.post(
    '/weekends/:id/rooms',
    forOffice({
      summary: 'Add a room',
      params: idParamsSchema,
      body: newRoomSchema,
      response: { 201: roomSchema },
    }),
    ({ viewer, params: { id }, body }, reply) => {
      reply.code(201);
      return saveRoom(services, viewer, id, 'Added', (_, { plan }) =>
        planWithNewRoom(plan, body, randomUUID),
      );
    },
  );

  api.patch(
    '/weekends/:id/rooms/:roomId',
    forOffice({ summary: 'Edit a room', params, body: roomEditSchema, response: { 200: roomSchema } }),
    ({ viewer, params: { id, roomId }, body }) =>
      saveRoom(services, viewer, id, 'Edited', (trx, stored) => editRoom(trx, stored, roomId, body)),
  );

  api.delete(
    '/weekends/:id/rooms/:roomId',
    forOffice({ summary: 'Remove a room', params, response: { 200: doneSchema } }),
    async ({ viewer: author, params: { id: weekendId, roomId } }) => {
      await inTransaction(services.db, (trx) =>
        changePlan(services, trx, { author, weekendId }, ({ plan }) => ({
          summary: 'Removed a room',
          operations: operationsFor('room', roomIn(plan, roomId), undefined),
        })),
      );
      return DONE;
    },
  );
}
