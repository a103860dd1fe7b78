import { doneSchema, idParamsSchema, idSchema } from '@crew-travel/contract/common/schemas';
import type { Plan } from '@crew-travel/contract/plan/plan';
import { operationsFor } from '@crew-travel/contract/plan/planOperations';
import { peopleNamedIn } from '@crew-travel/contract/plan/planRecords';
import { overlaps } from '@crew-travel/contract/plan/roomNights';
import { sameWords } from '@crew-travel/contract/rooms/hotelNames';
import { givenNumberSchema } from '@crew-travel/contract/rooms/roomInput';
import type { z } from 'zod';
import { forPerson } from '../access/routeRules';
import { changePlan, type Proposal } from '../plan/changePlan';
import { DONE, type Api } from '../platform/api';
import { inTransaction } from '../platform/database';
import { forbidden, Refusal } from '../platform/refusal';
import type { Services } from '../platform/services';

function numberGiven(
  plan: Plan,
  personId: string,
  roomId: string,
  { roomNumber, replaces, lookedAgain }: z.infer<typeof givenNumberSchema>,
): Proposal {
  const room = plan.rooms.find(({ id }) => id === roomId);
  // One answer for a room that is gone and a room that is another's, so that neither can be told apart.
  if (!room || !peopleNamedIn(room).includes(personId)) throw forbidden('This is no longer your room.');
  const setByOffice = room.roomNumber !== null && !room.numberFromGuest;
  if (setByOffice && room.roomNumber !== roomNumber) {
    const message = `The travel office has this as room ${room.roomNumber}. If that is wrong, tell them.`;
    throw new Refusal(409, 'numberAlreadySet', message);
  }
  const isNew = room.roomNumber !== roomNumber;
  if (isNew && room.roomNumber !== null && replaces !== undefined && replaces !== room.roomNumber) {
    const message = `Room ${room.roomNumber} was entered in the meantime. If that is wrong, correct it.`;
    throw new Refusal(409, 'numberChanged', message);
  }
  const isTaken = plan.rooms.some(
    (other) =>
      other !== room &&
      other.hotelId === room.hotelId &&
      sameWords(other.roomNumber ?? '', roomNumber) &&
      overlaps(other, room),
  );
  if (isNew && isTaken && !lookedAgain) {
    throw new Refusal(409, 'numberTaken', 'Another room has that number. Look at your key card again.');
  }
  return {
    summary: `A guest entered room number ${roomNumber}`,
    operations: operationsFor('room', room, { ...room, roomNumber, numberFromGuest: !setByOffice }),
  };
}

export function addGuestNumberRoute(api: Api, services: Services): void {
  api.put(
    '/weekends/:id/rooms/:roomId/number',
    forPerson({
      summary: 'Enter or correct the number of your own room, unless the office has set it',
      params: idParamsSchema.extend({ roomId: idSchema }),
      body: givenNumberSchema,
      response: { 200: doneSchema },
    }),
    async ({ viewer: author, params: { id: weekendId, roomId }, body }) => {
      await inTransaction(services.db, (trx) =>
        changePlan(services, trx, { author, weekendId, id: body.clientId }, ({ plan }) =>
          numberGiven(plan, author.personId, roomId, body),
        ),
      );
      return DONE;
    },
  );
}
