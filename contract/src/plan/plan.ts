import { z } from 'zod';
import { idSchema } from '../common/schemas';
import { schemaOf } from './fieldRules';
import type { Fields } from './fields';
import { KINDS, LISTED_KINDS, RECORD_KINDS, type ListedKind, type RecordKind, type RecordOf } from './kinds';
import { weekendSchema, type Weekend } from './weekends';

// The office's whole plan of one weekend. Crew never receive these records; they get trip.ts.

export { airportCodeSchema, flightNumberSchema, ticketSchema, type Moment, type Ticket } from './fieldRules';
export { MAX_PEOPLE_ON_ITEM, type ItemFields, type ItemType } from './itemFields';
export type { HotelFields, Occupancy, RoomFields } from './roomFields';

export const MAX_RECORDS_IN_PLAN = 25_000;

export const SCHEMAS = Object.fromEntries(
  RECORD_KINDS.map((kind) => [kind, schemaOf<Fields>(KINDS[kind].fields)]),
) as { [Kind in RecordKind]: ReturnType<typeof schemaOf<(typeof KINDS)[Kind]['fields']>> };
export const { item: itemFieldsSchema, hotel: hotelFieldsSchema, room: roomFieldsSchema } = SCHEMAS;
export const planRoomSchema = roomFieldsSchema.extend({ id: idSchema });

export type PlanItem = RecordOf<'item'>;
export type PlanHotel = RecordOf<'hotel'>;
export type PlanRoom = RecordOf<'room'>;
export type PlanVehicle = RecordOf<'vehicle'>;
export type Plan = { weekend: Weekend } & { [Kind in ListedKind as `${Kind}s`]: RecordOf<Kind>[] };

const lists = LISTED_KINDS.map((kind) => [
  `${kind}s`,
  z.object({ ...SCHEMAS[kind].shape, id: idSchema }).array(),
]);
export const planSchema = z.object({
  weekend: weekendSchema,
  ...Object.fromEntries(lists),
}) as unknown as z.ZodType<Plan, Plan>;
