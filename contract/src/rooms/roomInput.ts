import { z } from 'zod';
import { freeText, idSchema, requiredText } from '../common/schemas';
import { FieldError } from '../common/fieldError';
import { sameWords } from './hotelNames';
import { hotelFieldsSchema, planRoomSchema, roomFieldsSchema } from '../plan/plan';
import type { Occupancy, Plan, PlanHotel, PlanRoom } from '../plan/plan';
import { HOTEL_DEFAULTS, peopleNamedIn, ROOM_DEFAULTS } from '../plan/planRecords';
import { checkNights } from '../plan/planRules';
import { peakOf } from '../plan/roomFields';
import { nextPosition, overlaps, spanOf, withOccupants, type Nights } from '../plan/roomNights';

const MAX_BEDS = 20;

/** `PATCH /weekends/:id/rooms/:roomId` */
export const roomEditSchema = roomFieldsSchema
  .pick({ checkIn: true, checkOut: true, roomType: true, beds: true, confirmation: true, occupants: true })
  .extend({
    hotelName: hotelFieldsSchema.shape.name,
    hotelAddress: hotelFieldsSchema.shape.address,
    /** Blank or null while it is not known. */
    roomNumber: z
      .string({ error: 'Send the room number as text, such as "0712".' })
      .pipe(freeText(20))
      .nullable(),
    /** They stay for the room's nights. `occupants` gives each person dates of their own instead. */
    occupantIds: z
      .array(idSchema, { error: 'List the people by id.' })
      .max(MAX_BEDS, `A room holds at most ${MAX_BEDS} people.`),
    version: z.int({ error: 'Send the version as it was read.' }),
  })
  .partial();
export type RoomEdit = z.infer<typeof roomEditSchema>;

/** `POST /weekends/:id/rooms` */
export const newRoomSchema = roomEditSchema.omit({ version: true }).extend({
  hotelName: hotelFieldsSchema.shape.name,
  checkIn: roomFieldsSchema.shape.checkIn,
  checkOut: roomFieldsSchema.shape.checkOut,
});
export type NewRoom = z.infer<typeof newRoomSchema>;

/** A row of `GET /weekends/:id/rooms`, which only the office reads. */
export const roomSchema = planRoomSchema.extend({
  weekendId: idSchema,
  hotelName: z.string(),
  hotelAddress: z.string(),
  occupantIds: z.array(idSchema),
  version: z.number(),
});
export type Room = z.infer<typeof roomSchema>;

/** `PUT /weekends/:id/rooms/:roomId/number`: the number that an occupant was given at the desk. */
export const givenNumberSchema = z.object({
  roomNumber: requiredText(20, 'Enter the room number.'),
  /** The number that the guest saw, or null for none. If another has been entered since, that one stands. */
  replaces: freeText(20).nullish(),
  /** The guest has looked again, and the number is right although another room has it. */
  lookedAgain: z.boolean({ error: 'Send true or false.' }).optional(),
  /** Sent again, it changes nothing. */
  clientId: idSchema.optional(),
});

/** Two hotels of one chain can share a name, so a different address is a different hotel. */
function hotelNamed(plan: Plan, name: string, address: string, newId: () => string): PlanHotel {
  const namesakes = plan.hotels.filter((hotel) => sameWords(hotel.name, name));
  const known =
    namesakes.find((hotel) => sameWords(hotel.address, address)) ??
    namesakes.find((hotel) => !hotel.address || !address);
  if (!known) return { ...HOTEL_DEFAULTS, id: newId(), name, address };
  return known.address ? known : { ...known, address };
}

function replacing<Record extends { id: string }>(records: Record[], next: Record): Record[] {
  return [...records.filter(({ id }) => id !== next.id), next];
}

function occupantsAfter(old: PlanRoom | undefined, edit: RoomEdit, nights: Nights): Occupancy[] {
  if (edit.occupants) return edit.occupants;
  // Whoever arrives or leaves with the room follows its new dates; the rest keep theirs within them.
  const kept = (old?.occupants ?? []).map(({ userId, checkIn, checkOut }) => ({
    userId,
    checkIn: checkIn === old?.checkIn || checkIn < nights.checkIn ? nights.checkIn : checkIn,
    checkOut: checkOut === old?.checkOut || checkOut > nights.checkOut ? nights.checkOut : checkOut,
  }));
  const occupants = [...new Set(edit.occupantIds ?? peopleNamedIn(old))].flatMap((userId) => {
    const own = kept.filter((occupant) => occupant.userId === userId);
    return own.length > 0 ? own : [{ userId, ...nights }];
  });
  if (occupants.some(({ checkIn, checkOut }) => checkOut <= checkIn)) {
    throw new FieldError('checkOut', 'These dates leave one of the occupants with no night in the room.');
  }
  return occupants;
}

function editedRoom(base: PlanRoom, old: PlanRoom | undefined, edit: RoomEdit): PlanRoom {
  const nights = { checkIn: edit.checkIn ?? base.checkIn, checkOut: edit.checkOut ?? base.checkOut };
  [nights, ...(edit.occupants ?? [])].forEach(checkNights);
  const roomNumber = edit.roomNumber === undefined ? base.roomNumber : edit.roomNumber || null;
  const room = {
    ...base,
    ...nights,
    roomNumber,
    numberFromGuest: base.numberFromGuest && roomNumber === base.roomNumber,
    roomType: edit.roomType ?? base.roomType,
    confirmation: edit.confirmation ?? base.confirmation,
    beds: edit.beds ?? base.beds,
  };
  return withOccupants(room, occupantsAfter(old, edit, nights));
}

export interface SavedRoom {
  plan: Plan;
  room: PlanRoom;
  hotel: PlanHotel;
}

function saved(plan: Plan, room: PlanRoom, hotel: PlanHotel): SavedRoom {
  return {
    plan: { ...plan, hotels: replacing(plan.hotels, hotel), rooms: replacing(plan.rooms, room) },
    room,
    hotel,
  };
}

/** A number that the hotel already has on these nights is the same room, so the newcomers join it. */
export function planWithNewRoom(plan: Plan, input: NewRoom, newId: () => string): SavedRoom {
  const hotel = hotelNamed(plan, input.hotelName, input.hotelAddress ?? '', newId);
  const nights = { checkIn: input.checkIn, checkOut: input.checkOut };
  const same = plan.rooms.find(
    (room) =>
      room.hotelId === hotel.id &&
      room.roomNumber !== null &&
      room.roomNumber === input.roomNumber &&
      overlaps(room, nights),
  );
  const position = nextPosition(plan, hotel.id);
  const base = same ?? { ...ROOM_DEFAULTS, ...nights, id: newId(), hotelId: hotel.id, position };
  const added = editedRoom(base, undefined, input);
  const room = withOccupants({ ...added, ...spanOf(added, [base]) }, [...base.occupants, ...added.occupants]);
  const beds = input.beds ?? Math.min(MAX_BEDS, Math.max(base.beds, peakOf(room.occupants)));
  return saved(plan, { ...room, beds }, hotel);
}

/** A new `hotelName` moves the room; a new `hotelAddress` alone corrects its hotel's address. */
export function planWithRoomEdited(
  plan: Plan,
  old: PlanRoom,
  edit: RoomEdit,
  newId: () => string,
): SavedRoom {
  const current = plan.hotels.find(({ id }) => id === old.hotelId);
  const hotel =
    current && sameWords(current.name, edit.hotelName ?? current.name)
      ? { ...current, address: edit.hotelAddress ?? current.address }
      : hotelNamed(plan, edit.hotelName ?? '', edit.hotelAddress ?? '', newId);
  const position = hotel.id === old.hotelId ? old.position : nextPosition(plan, hotel.id);
  return saved(plan, editedRoom({ ...old, hotelId: hotel.id, position }, old, edit), hotel);
}
