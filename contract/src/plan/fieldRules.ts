import { z } from 'zod';
import * as common from '../common/schemas';
import { FLIGHT_NUMBER_HINT, normaliseFlightNumber } from './flightNumber';

/** An instant with the wall time and zone that were entered. Make one with moments.ts. */
const momentSchema = z.object({
  at: common.instantSchema,
  wall: z.string().max(16),
  zone: common.zoneSchema,
  /** Only a time in the `weekend`'s zone follows when that zone changes. */
  zoneSource: z.enum(['weekend', 'airport', 'chosen']),
});
export type Moment = z.infer<typeof momentSchema>;

export const flightNumberSchema = common
  .freeText(20)
  .refine((typed) => normaliseFlightNumber(typed) !== null, FLIGHT_NUMBER_HINT)
  .overwrite((typed) => normaliseFlightNumber(typed) ?? typed);

export const airportCodeSchema = common
  .freeText(20)
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Enter a three-letter airport code such as LHR.');

export const ticketSchema = z.object({
  userId: common.idSchema,
  seat: common.freeText(10),
  bookingRef: common.freeText(40),
});
export type Ticket = z.infer<typeof ticketSchema>;

const RULES = { z, ...common, momentSchema, flightNumberSchema, airportCodeSchema, ticketSchema };

/** A field is handed what it validates with, so that reading the definitions does not load zod. */
export type Rule<Schema extends z.ZodType = z.ZodType> = (rules: typeof RULES) => Schema;

type Ruled = Record<string, { rule: Rule }>;
export type SchemaOf<Fields extends Ruled> = z.ZodObject<{
  -readonly [Name in keyof Fields]: ReturnType<Fields[Name]['rule']>;
}>;

export function schemaOf<Fields extends Ruled>(fields: Fields): SchemaOf<Fields> {
  const shape = Object.entries(fields).map(([name, { rule }]) => [name, rule(RULES)]);
  return z.object(Object.fromEntries(shape)) as SchemaOf<Fields>;
}
