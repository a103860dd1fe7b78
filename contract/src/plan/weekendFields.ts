import { dateWords, field, type ValuesOf } from './fields';

const REST_HINT = 'Enter a number of hours from 0 to 24.';
const LEAD_HINT = 'Enter whole minutes from 0 to 360.';
const MONTHS_HINT = 'Enter whole months from 0 to 24.';
const COUNTRY_HINT = 'Enter a two-letter country code such as GB.';

/** Each is a column of `weekends`, and the whole party is sent all of them. */
export const WEEKEND_FIELDS = {
  name: field((rules) => rules.requiredText(120, "Enter the weekend's name."), {
    label: 'Name',
    seenBy: 'crew',
  }),
  venue: field((rules) => rules.freeText(160), { label: 'Venue', seenBy: 'crew' }),
  timezone: field((rules) => rules.zoneSchema, { label: 'Time zone', seenBy: 'crew' }),
  /** ISO 3166, or empty where it is not known. */
  country: field(
    (rules) =>
      rules
        .freeText(20)
        .toUpperCase()
        .regex(/^([A-Z]{2})?$/, COUNTRY_HINT),
    {
      label: 'Country',
      seenBy: 'crew',
      initial: '',
    },
  ),
  startDate: field((rules) => rules.plainDateSchema, {
    label: 'First day',
    seenBy: 'crew',
    words: dateWords,
  }),
  endDate: field((rules) => rules.plainDateSchema, { label: 'Last day', seenBy: 'crew', words: dateWords }),
  dutyPhone: field((rules) => rules.phoneSchema, { label: 'Duty phone', seenBy: 'crew', initial: '' }),
  /** The plan check reports less rest than this before a call time. */
  minRestHours: field(({ z }) => z.number({ error: REST_HINT }).min(0, REST_HINT).max(24, REST_HINT), {
    label: 'Least rest',
    seenBy: 'crew',
    initial: 8,
  }),
  /** Crew are told to be at the airport this long before a flight. With 0 they are told no time. */
  airportLeadMinutes: field(({ z }) => z.int({ error: LEAD_HINT }).min(0, LEAD_HINT).max(360, LEAD_HINT), {
    label: 'Minutes at the airport',
    seenBy: 'crew',
    initial: 120,
  }),
  /** The plan check reports a passport that does not last this long after the trip. */
  passportMonths: field(({ z }) => z.int({ error: MONTHS_HINT }).min(0, MONTHS_HINT).max(24, MONTHS_HINT), {
    label: 'Months of passport validity',
    seenBy: 'crew',
    initial: 0,
  }),
} satisfies Record<string, { seenBy: 'crew' }>;
export type WeekendFields = ValuesOf<typeof WEEKEND_FIELDS>;
