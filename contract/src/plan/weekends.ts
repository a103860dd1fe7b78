import { z } from 'zod';
import { clientIdSchema, idSchema } from '../common/schemas';
import { schemaOf } from './fieldRules';
import { defaultsOf } from './fields';
import { WEEKEND_FIELDS } from './weekendFields';

export type { WeekendFields } from './weekendFields';

export const weekendFieldsSchema = schemaOf(WEEKEND_FIELDS);
export const WEEKEND_DEFAULTS = defaultsOf(WEEKEND_FIELDS);

export const weekendSchema = weekendFieldsSchema.extend({ id: idSchema, teamId: idSchema });
export type Weekend = z.infer<typeof weekendSchema>;

/** A row of `GET /weekends`, by start date. A coordinator gets the whole team's. */
export const listedWeekendSchema = weekendSchema.extend({
  /** False for a coordinator who is not travelling, and for someone taken off. */
  inParty: z.boolean(),
  /** Deleted or taken away: it is listed only until its cancellations are acknowledged. */
  withdrawn: z.boolean(),
  /** They are still in the party, but all that was planned for them has gone. */
  emptied: z.literal(true).optional(),
  revision: z.number(),
  acknowledgedRevision: z.number(),
});
export type ListedWeekend = z.infer<typeof listedWeekendSchema>;

/** `POST /weekends` */
export const newWeekendSchema = weekendFieldsSchema
  .partial({
    dutyPhone: true,
    minRestHours: true,
    airportLeadMinutes: true,
    country: true,
    passportMonths: true,
  })
  .extend({ clientId: clientIdSchema.optional() });
export type NewWeekend = z.infer<typeof newWeekendSchema>;

/** `PATCH /weekends/:id`. A new zone needs `keep` once items follow the weekend's zone. */
export const weekendEditSchema = weekendFieldsSchema.partial().extend({
  keep: z.enum(['clocks', 'instants'], { error: 'Choose clocks or instants.' }).optional(),
  /** Moves every item, room and car by as many days as the first day moves. */
  movePlan: z.boolean({ error: 'Send true or false.' }).optional(),
});
export type WeekendEdit = z.infer<typeof weekendEditSchema>;

/** `POST /weekends/:id/copy`: makes a new weekend, with the plan in the coordinator's draft. */
export const weekendCopySchema = weekendFieldsSchema
  .pick({
    name: true,
    venue: true,
    timezone: true,
    startDate: true,
  })
  .extend({ clientId: clientIdSchema.optional() });
export type WeekendCopy = z.infer<typeof weekendCopySchema>;

/** A row of `GET /airports?search=`; an exact code comes first, then the busy airports. */
export const airportSchema = z.object({
  code: z.string(),
  name: z.string(),
  city: z.string(),
  zone: z.string(),
  /** ISO 3166, such as GB. */
  country: z.string(),
  latitude: z.number(),
  longitude: z.number(),
});
export type Airport = z.infer<typeof airportSchema>;
