import { instantsShowing } from '@crew-travel/contract/time/time';
import { ENTRY_DEFAULTS } from '@crew-travel/contract/trip/entryFields';
import type { ItineraryItem, Trip } from '@crew-travel/contract/trip/trip';

/** A wall time and its zone, as in `['2027-04-12T17:00', 'Asia/Tokyo']`. */
export type When = [wall: string, zone: string];

export const instantOf = ([wall, zone]: When) => instantsShowing(wall, zone)[0]!;

export function sampleItem(
  title: string,
  start: When,
  more: Partial<ItineraryItem> & { end?: When } = {},
): ItineraryItem {
  const { end, ...fields } = more;
  return {
    id: title,
    weekendId: 'weekend',
    type: 'callTime',
    title,
    startAt: instantOf(start),
    dueAt: instantOf(start),
    startZone: start[1],
    endAt: end ? instantOf(end) : null,
    endZone: end?.[1] ?? null,
    ...ENTRY_DEFAULTS,
    stay: null,
    assigneeIds: [],
    companions: [],
    flightStatus: null,
    version: 1,
    updatedAt: instantOf(start),
    ...fields,
  };
}

export function sampleTrip(
  timezone: string,
  items: ItineraryItem[],
  changeLog: Trip['changeLog'] = [],
): Trip {
  const dates = { startDate: '2027-04-09', endDate: '2027-04-11' };
  return {
    weekend: {
      id: 'weekend',
      teamId: 'team',
      name: 'Round 3',
      venue: '',
      timezone,
      dutyPhone: '',
      minRestHours: 8,
      airportLeadMinutes: 120,
      country: '',
      passportMonths: 0,
      ...dates,
    },
    personId: 'ilka',
    inParty: true,
    items,
    stays: [],
    vehicles: [],
    revision: changeLog.at(-1)?.revision ?? 0,
    acknowledgedRevision: 0,
    changeLog,
    names: {},
  };
}
