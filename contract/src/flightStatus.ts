import { z } from 'zod';
import { instantSchema } from './common';

export const flightStateSchema = z.enum(['scheduled', 'onTime', 'delayed', 'cancelled'], {
  error: 'Choose scheduled, onTime, delayed or cancelled.',
});
export type FlightState = z.infer<typeof flightStateSchema>;

export const flightStatusSchema = z.object({
  flightIata: z.string(),
  date: z.string(),
  status: flightStateSchema,
  departureEstimated: instantSchema.nullable(),
  departureGate: z.string().nullable(),
  arrivalEstimated: instantSchema.nullable(),
  /** The "as of" time; null while nothing is known. */
  fetchedAt: instantSchema.nullable(),
  setByOffice: z.boolean(),
});
export type FlightStatus = z.infer<typeof flightStatusSchema>;
