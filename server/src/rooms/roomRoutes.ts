import { randomUUID } from 'node:crypto';
import { doneSchema, idParamsSchema, idSchema } from '@crew-travel/contract/common/schemas';
import type { Plan, PlanHotel, PlanRoom } from '@crew-travel/contract/plan/plan';
import { operationsBetween } from '@crew-travel/contract/plan/planOperations';
import { compareText, peopleNamedIn } from '@crew-travel/contract/plan/planRecords';
import {
  newRoomSchema,
  planWithNewRoom,
  planWithRoomEdited,
  roomEditSchema,
  roomSchema,
  type Room,
  type SavedRoom,
} from '@crew-travel/contract/rooms/roomInput';
import { z } from 'zod';
import { forOffice } from '../access/routeRules';
import { removeRecord, saveRecord, type RecordTarget } from '../plan/oneRecord';
import { readingFor } from '../plan/planReading';
import type { StoredPlan } from '../plan/planStore';
import type { Api } from '../platform/api';
import { notFound } from '../platform/refusal';
import type { Services } from '../platform/services';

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

/** It also adds the room's hotel, if that is new. */
async function saveRoom(
  services: Services,
  target: RecordTarget & { version?: number },
  save: (plan: Plan, old?: PlanRoom) => SavedRoom,
): Promise<Room> {
  const { plan, record, stamp } = await saveRecord(services, 'room', target, (before, old) => {
    const { plan: after, room, hotel } = save(before, old);
    const summary = `${old ? 'Edited' : 'Added'} a room at ${hotel.name}`;
    return { id: room.id, summary, operations: operationsBetween(before, after) };
  });
  const hotel = plan.hotels.find(({ id }) => id === record.hotelId)!;
  return officeRoom(target.weekendId, record, hotel, stamp.version);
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
    ({ viewer: author, params: { id: weekendId }, body }, reply) => {
      reply.code(201);
      return saveRoom(services, { author, weekendId }, (plan) => planWithNewRoom(plan, body, randomUUID));
    },
  );

  api.patch(
    '/weekends/:id/rooms/:roomId',
    forOffice({ summary: 'Edit a room', params, body: roomEditSchema, response: { 200: roomSchema } }),
    ({ viewer: author, params: { id: weekendId, roomId: id }, body }) =>
      saveRoom(services, { author, weekendId, id, version: body.version }, (plan, old) =>
        planWithRoomEdited(plan, old!, body, randomUUID),
      ),
  );

  api.delete(
    '/weekends/:id/rooms/:roomId',
    forOffice({ summary: 'Remove a room', params, response: { 200: doneSchema } }),
    ({ viewer: author, params: { id: weekendId, roomId: id } }) =>
      removeRecord(services, 'room', { author, weekendId, id }),
  );
}
