import { z } from 'zod';
import { idSchema, instantSchema } from '../common/schemas';
import { flightNewsSchema, flightStatusSchema } from '../flights/flightStatus';
import { schemaOf } from '../plan/fieldRules';
import { VEHICLE_FIELDS } from '../plan/vehicleFields';
import { weekendSchema } from '../plan/weekends';
import { ENTRY_FIELDS, OFFICE_FIELDS, STAY_FIELDS } from './entryFields';

// One person's part of a weekend. Nothing here holds another person's seat, reference, email or plans.

/** A line of someone's itinerary, holding only what is theirs: if it differs, their plan has changed. */
export const entrySchema = schemaOf(ENTRY_FIELDS).extend({
  id: z.string(),
  startAt: instantSchema,
  startZone: z.string(),
  endAt: instantSchema.nullable(),
  endZone: z.string().nullable(),
  /** Where it stands in the day, and what Next up counts to: `startAt`, but a check-in follows the arrival. */
  dueAt: instantSchema,
  /** A stay's is the hotel's address, which may be longer than an item's place. */
  location: z.string(),
  seat: z.string(),
  bookingRef: z.string(),
  /** Set on the check-in and check-out that are derived from a stay. */
  stay: z
    .object({
      edge: z.enum(['checkIn', 'checkOut']),
      hotelName: z.string(),
      date: z.string(),
      /** The hotel's hour: check-in from, or check-out by. */
      clock: z.string(),
      /** On the check-in only. */
      roomNumber: z.string().nullable(),
      roommateIds: z.array(idSchema),
    })
    .nullable(),
  /** Set on someone's place in a car, which is told in changes but is no item. */
  car: z.object({ driverIds: z.array(idSchema), riderIds: z.array(idSchema) }).optional(),
});
export type Entry = z.infer<typeof entrySchema>;

/** A row of `GET /weekends/:id/itinerary`, in order of `dueAt`. */
export const itineraryItemSchema = entrySchema.extend({
  weekendId: idSchema,
  assigneeIds: z.array(idSchema),
  /** The others on it, by name. */
  companions: z.array(z.object({ displayName: z.string() })),
  ...schemaOf(OFFICE_FIELDS).partial().shape,
  flightStatus: flightStatusSchema.nullable(),
  version: z.number(),
  updatedAt: instantSchema,
});
export type ItineraryItem = z.infer<typeof itineraryItemSchema>;

/** A row of `GET /weekends/:id/room`, in order of check-in. */
export const staySchema = schemaOf(STAY_FIELDS).extend({
  roomId: idSchema,
  hotelName: z.string(),
  hotelAddress: z.string(),
  hotelLocalAddress: z.string(),
  hotelPhone: z.string(),
  zone: z.string(),
  checkIn: z.string(),
  checkOut: z.string(),
  /** `from` and `to` bound the nights that are shared, not the roommate's own stay. */
  roommates: z.array(
    z.object({ userId: idSchema, displayName: z.string(), from: z.string(), to: z.string() }),
  ),
});
export type Stay = z.infer<typeof staySchema>;

/** An entry as a revision tells it: with the news of its flight, where that is not as planned. */
export const toldEntrySchema = entrySchema.extend({ flightNews: flightNewsSchema.optional() });
export type ToldEntry = z.infer<typeof toldEntrySchema>;

/** New (no `before`), cancelled (no `after`) or changed. */
export const entryChangeSchema = z.object({
  itemId: z.string(),
  before: toldEntrySchema.nullable(),
  after: toldEntrySchema.nullable(),
});
export type EntryChange = z.infer<typeof entryChangeSchema> & {
  /** Set by `netChanges`: it was shown as cancelled, and stands again. */
  restored?: boolean;
};

export const revisionSchema = z.object({
  revision: z.number(),
  changes: z.array(entryChangeSchema),
  /** The plan as this revision left it was `held` by the reader's open app, or only `sent`: by push, by mail or to a closed app. */
  shown: z.enum(['held', 'sent']).optional(),
});
export type Revision = z.infer<typeof revisionSchema>;

/** `GET /weekends/:id/trip`: all that a phone keeps of a weekend, a coordinator's own part included. */
export const tripSchema = z.object({
  weekend: weekendSchema,
  personId: idSchema,
  inParty: z.boolean(),
  items: z.array(itineraryItemSchema),
  stays: z.array(staySchema),
  /** Those that they are in. For a rider, `reference` is empty, and `pickUp` and `dropOff` are null. */
  vehicles: z.array(schemaOf(VEHICLE_FIELDS).extend({ id: idSchema })),
  revision: z.number(),
  /** The reader's own: a manager's "Got it" is not the driver's. */
  acknowledgedRevision: z.number(),
  /**
   * The revisions after `acknowledgedRevision`, oldest first. `netChanges` folds them. A first plan does not repeat its
   * items here until a second revision follows: see `withFirstPlanTold`.
   */
  changeLog: z.array(revisionSchema),
  /** Display names for roommates and those in their cars, now or in `changeLog`. */
  names: z.record(z.string(), z.string()),
});
export type Trip = z.infer<typeof tripSchema>;

/** `POST /weekends/:id/receipts`: this revision is stored on the phone, and perhaps acknowledged. */
export const planReceiptSchema = z.object({
  revision: z
    .int({ error: 'Send the revision as it was read.' })
    .min(0)
    .max(2 ** 31 - 1),
  acknowledged: z.boolean({ error: 'Send true or false.' }),
  /** Stored while the app was out of sight, so nobody need have seen it. */
  inBackground: z.boolean({ error: 'Send true or false.' }).optional(),
});
export type PlanReceipt = z.infer<typeof planReceiptSchema>;
