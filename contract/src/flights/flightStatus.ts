import { z } from 'zod';
import { freeText, instantSchema } from '../common/schemas';
import { FieldError } from '../common/fieldError';
import { readMoment } from '../plan/moments';
import type { Moment, PlanItem } from '../plan/plan';
import { HOUR_MS, instantInWords, MINUTE_MS } from '../time/time';

/** Airlines call a flight delayed from a quarter of an hour. */
export const DELAYED_FROM_MS = 15 * MINUTE_MS;

const MAX_EARLY_MS = 3 * HOUR_MS;
const MAX_LATE_MS = 72 * HOUR_MS;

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

/** What a person is asked to acknowledge of a flight that is not as planned. */
export const flightNewsSchema = z.object({
  status: z.enum(['early', 'delayed', 'cancelled']),
  /** Null for a cancellation, and for a delay with no new time. */
  departsAt: instantSchema.nullable(),
  landsAt: instantSchema.nullable(),
  /** The person's own steps that it breaks, in any weekend. */
  affects: z.array(z.object({ itemId: z.string(), name: z.string(), trouble: z.string() })),
});
export type FlightNews = z.infer<typeof flightNewsSchema>;

/** `PUT /weekends/:id/itinerary/:itemId/flight-status`. A time with no offset is the airport's wall time. */
export const statusByHandSchema = z.object({
  status: flightStateSchema,
  departureEstimated: freeText(40).nullish(),
  departureGate: freeText(12).nullish(),
  arrivalEstimated: freeText(40).nullish(),
});
export type StatusByHand = z.infer<typeof statusByHandSchema>;

export type FlightFacts = Pick<FlightStatus, keyof StatusByHand>;

/** An estimate outside these bounds is a slip of the hand, or belongs to another leg or day. */
export function isPlausible(estimate: string, scheduled: string): boolean {
  const lateMs = Date.parse(estimate) - Date.parse(scheduled);
  return lateMs >= -MAX_EARLY_MS && lateMs <= MAX_LATE_MS;
}

function readEstimate(text: string | null | undefined, planned: Moment, field: string): string | null {
  if (!text) return null;
  const { at } = readMoment(text, planned, field);
  if (isPlausible(at, planned.at)) return at;
  throw new FieldError(field, `Check the date: the plan says ${instantInWords(planned.at, planned.zone)}.`);
}

/** Reads what the office typed for a flight, for the form and the server alike. Throws a `FieldError`. */
export function factsByHand(
  { start, end }: Pick<PlanItem, 'start' | 'end'>,
  typed: StatusByHand,
): FlightFacts {
  const { status } = typed;
  if (status === 'cancelled')
    return { status, departureEstimated: null, departureGate: null, arrivalEstimated: null };
  if (typed.arrivalEstimated && !end)
    throw new FieldError('arrivalEstimated', 'Give the flight its planned arrival first.');

  const departure = readEstimate(typed.departureEstimated, start, 'departureEstimated');
  const arrival = end && readEstimate(typed.arrivalEstimated, end, 'arrivalEstimated');
  const lateMs = Date.parse(departure ?? start.at) - Date.parse(start.at);
  if (departure && status === 'delayed' && lateMs <= 0) {
    const planned = instantInWords(start.at, start.zone);
    throw new FieldError('departureEstimated', `A delayed flight leaves after ${planned}.`);
  }
  if (status !== 'delayed' && lateMs >= DELAYED_FROM_MS)
    throw new FieldError('status', 'That departure is 15 minutes late or more. Choose Delayed.');
  if (arrival && arrival <= (departure ?? start.at))
    throw new FieldError('arrivalEstimated', 'The arrival must come after the departure.');
  const departureGate = typed.departureGate?.replace(/^gate\s*/i, '').toUpperCase() || null;
  return { status, departureEstimated: departure, departureGate, arrivalEstimated: arrival };
}
