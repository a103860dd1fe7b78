import { z } from 'zod';
import {
  clockSchema,
  freeText,
  idSchema,
  instantSchema,
  phoneSchema,
  plainDateSchema,
  requiredText,
  zoneSchema,
} from '../common/schemas';
import { FLIGHT_NUMBER_HINT, normaliseFlightNumber } from './flightNumber';
import { weekendSchema } from './weekends';

// The office's whole plan of one weekend. Crew never receive these records; they get trip.ts.

export const MAX_PEOPLE_ON_ITEM = 2000;
export const MAX_RECORDS_IN_PLAN = 25_000;

export const itemTypeSchema = z.enum(['flight', 'transfer', 'hotel', 'callTime', 'other'], {
  error: 'Choose flight, transfer, hotel, callTime or other.',
});
export type ItemType = z.infer<typeof itemTypeSchema>;

/** An instant with the wall time and zone that were entered. Make one with moments.ts. */
const momentSchema = z.object({
  at: instantSchema,
  wall: z.string().max(16),
  zone: zoneSchema,
  /** Only a time in the `weekend`'s zone follows when that zone changes. */
  zoneSource: z.enum(['weekend', 'airport', 'chosen']),
});
export type Moment = z.infer<typeof momentSchema>;

export const flightNumberSchema = freeText(20)
  .refine((typed) => normaliseFlightNumber(typed) !== null, FLIGHT_NUMBER_HINT)
  .overwrite((typed) => normaliseFlightNumber(typed) ?? typed);

export const airportCodeSchema = freeText(20)
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Enter a three-letter airport code such as LHR.');

export const ticketSchema = z.object({ userId: idSchema, seat: freeText(10), bookingRef: freeText(40) });
export type Ticket = z.infer<typeof ticketSchema>;

export const itemFieldsSchema = z.object({
  type: itemTypeSchema,
  title: requiredText(200, 'Enter a title.'),
  start: momentSchema,
  end: momentSchema.nullable(),
  /** Where to be: a call time's place, a transfer's meeting point. */
  location: freeText(300),
  note: freeText(2000),
  flightIata: flightNumberSchema.nullable(),
  from: airportCodeSchema.nullable(),
  to: airportCodeSchema.nullable(),
  terminal: freeText(40),
  vehicle: freeText(100),
  driverName: freeText(100),
  driverPhone: phoneSchema,
  assigneeIds: z
    .array(idSchema, { error: 'List the people by id.' })
    .max(MAX_PEOPLE_ON_ITEM, `Assign at most ${MAX_PEOPLE_ON_ITEM} people.`),
  tickets: z.array(ticketSchema).max(MAX_PEOPLE_ON_ITEM),
});
export type ItemFields = z.infer<typeof itemFieldsSchema>;

/** Each weekend keeps its own copy of a hotel, so that editing it never rewrites another weekend. */
export const hotelFieldsSchema = z.object({
  name: requiredText(160, "Enter the hotel's name."),
  address: freeText(400),
  localAddress: freeText(400),
  phone: phoneSchema,
  /** Null for the weekend's zone. */
  zone: zoneSchema.nullable(),
  checkInFrom: clockSchema,
  checkOutBy: clockSchema,
  breakfast: freeText(500),
  parking: freeText(500),
  wifi: freeText(500),
});
export type HotelFields = z.infer<typeof hotelFieldsSchema>;

const occupancySchema = z.object({
  userId: idSchema,
  checkIn: plainDateSchema,
  checkOut: plainDateSchema,
});
export type Occupancy = z.infer<typeof occupancySchema>;

const BEDS_HINT = 'Enter from 1 to 20 beds.';

export const roomFieldsSchema = z.object({
  hotelId: idSchema,
  /** Text, never a number: "0712" and "712" are different rooms. Null until it is known. */
  roomNumber: requiredText(20, 'Enter the room number.').nullable(),
  numberFromGuest: z.boolean(),
  roomType: freeText(60),
  beds: z.int({ error: BEDS_HINT }).min(1, BEDS_HINT).max(20, BEDS_HINT),
  confirmation: freeText(60),
  /** The room's place in its hotel's list, which also names it until it has a number. */
  position: z.int().min(0).max(1_000_000),
  /** The nights for which the room is held. Each occupant has dates of their own. */
  checkIn: plainDateSchema,
  checkOut: plainDateSchema,
  occupants: z.array(occupancySchema).max(100),
});
export type RoomFields = z.infer<typeof roomFieldsSchema>;

const planItemSchema = itemFieldsSchema.extend({ id: idSchema });
const planHotelSchema = hotelFieldsSchema.extend({ id: idSchema });
export const planRoomSchema = roomFieldsSchema.extend({ id: idSchema });
export type PlanItem = z.infer<typeof planItemSchema>;
export type PlanHotel = z.infer<typeof planHotelSchema>;
export type PlanRoom = z.infer<typeof planRoomSchema>;

export const planSchema = z.object({
  weekend: weekendSchema,
  items: z.array(planItemSchema),
  hotels: z.array(planHotelSchema),
  rooms: z.array(planRoomSchema),
  /** Those whom the office added to the party, by user id. `partyOf` adds everyone with an item or a bed. */
  members: z.array(z.object({ id: idSchema })),
});
export type Plan = z.infer<typeof planSchema>;
