import { dateWords, field, type ValuesOf } from './fields';

const REST_HINT = 'Enter a number of hours from 0 to 24.';
const LEAD_HINT = 'Enter whole minutes from 0 to 360.';

/** Each is a column of `weekends`, and the whole party is sent all of them. */
export const WEEKEND_FIELDS = {
  name: field((rules) => rules.requiredText(120, "Enter the weekend's name."), {
    label: 'Name',
    seenBy: 'crew',
  }),
  venue: field((rules) => rules.freeText(160), { label: 'Venue', seenBy: 'crew' }),
  timezone: field((rules) => rules.zoneSchema, { label: 'Time zone', seenBy: 'crew' }),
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
} satisfies Record<string, { seenBy: 'crew' }>;
export type WeekendFields = ValuesOf<typeof WEEKEND_FIELDS>;
