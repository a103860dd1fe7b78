import { normaliseFlightNumber } from '@crew-travel/contract/plan/flightNumber';
import { airportsCalled } from '../items/airportNames';
import { NAME_COLUMNS } from '../cells/nameColumns';
import type { Column } from '../importer/columns';
import { ITEM_LAYOUT, type ItemColumn } from '../items/layout';
import { isRoomType, ROOM_LAYOUT } from '../rooming/layout';
import { endsOfRoute, flightWordsIn, type FlightWords } from './flightCell';

// The columns that a plan's sheet can have beyond an item's own.

const item = ITEM_LAYOUT.columns;

export const DITTO = /^(?:["”“〃^]+|''|-["”]-|ditto|(?:same )?as above|same)$/i;

/** Whether a cell holds this, by itself or beside a flight's other facts. */
export const holds =
  (kind: keyof FlightWords, alone?: (text: string) => unknown) =>
  (text: string): boolean =>
    !!alone?.(text) || !!flightWordsIn(text)?.[kind].length;

export const namesFlight = holds('flights', normaliseFlightNumber);
const namesTime = holds('clocks', item.start.fits);
const namesAirport = holds('airports', item.from.fits);

const route: Column = {
  label: 'Route',
  headings: 'route? routing? sector? fromto? airports? journey? strecke?',
  fits: holds('airports', (text) =>
    endsOfRoute(text).every((end) => item.from.fits?.(end) || airportsCalled(end)),
  ),
};
const airline: Column = { label: 'Airline', headings: 'airline carrier' };

/** In a sheet with a row for each person, these repeat for each flight. */
export const LEG_COLUMNS = {
  flightIata: {
    ...item.flightIata,
    headings: `${item.flightIata.headings} no? number? details? travel? arrival? departure? vol? flug?`,
    mentions:
      /^(?:arr|arrival|dep|departure)?(?:flight|flt)(?:s|no|nr|number|details?|info|(?:and)?times?)?$/,
    fits: namesFlight,
  },
  date: { ...item.date, headings: `${item.date.headings} departure? depart? dep? dateoftravel? travel?` },
  start: {
    ...item.start,
    headings: `${item.start.headings} times? leaves? takeoff? abflug?`,
    fits: namesTime,
  },
  endDate: { ...item.date, headings: 'arrivaldate arrdate arrival? arrive? arr?' },
  end: { ...item.end, headings: `${item.end.headings} lands landing ankunft?`, fits: namesTime },
  from: {
    ...item.from,
    headings: `${item.from.headings} depairport departingfrom? flyingfrom? von?`,
    fits: namesAirport,
  },
  to: { ...item.to, headings: `${item.to.headings} arrairport flyingto? nach?`, fits: namesAirport },
  route,
  airline,
  terminal: item.terminal,
  seat: item.seat,
  bookingRef: {
    ...item.bookingRef,
    headings: `${item.bookingRef.headings} reference ref locator booking`,
    mentions: /pnr|locator|^(?:airline|booking|ticket)ref|^booking(?:no|number|code)/,
  },
} satisfies Record<string, Column>;
export type LegColumn = keyof typeof LEG_COLUMNS;

/** And these stand once. */
export const PERSON_COLUMNS = {
  name: {
    label: 'Person (a row for each)',
    headings:
      'name fullname passenger passengername traveller traveler person who crewmember teammember employee staff crew staffname crewname employeename travellername travelername',
  },
  ...NAME_COLUMNS,
  hotel: { label: 'Hotel', headings: 'hotel hotelname accommodation accommodationname accom' },
  roomType: {
    label: 'Room type',
    headings: 'roomtype hoteltype accommodationtype room? zimmer?',
    fits: (text) => !/\d/.test(text),
    mentions: /room|^rm|twin|single|sgl|occupancy|bed|type/,
    looksLike: isRoomType,
  },
  roomNumber: {
    ...ROOM_LAYOUT.columns.roomNumber,
    label: 'Room number',
    headings: 'roomnumber roomno room zimmer',
  },
  sharing: {
    label: 'Sharing with',
    headings:
      'sharingwith shareswith sharewith sharedwith sharing share sharer roommate roommates roomingwith roomwith hotelwith',
    mentions: /^(?:shar\w*room|room(?:shar|partner|swith)|twin\w*with)/,
  },
  checkIn: { label: 'Check-in', headings: 'checkin checkindate hotelin hotelfrom hotelarrival' },
  checkOut: { label: 'Check-out', headings: 'checkout checkoutdate hotelout hotelto hoteldeparture' },
  confirmation: {
    label: 'Hotel confirmation',
    headings: 'hotelconfirmation hotelconf hotelref hotelreference hotelbookingref',
    mentions: /^hotel(?:conf(?!irmed)|ref|res|booking(?:no|number))/,
  },
  car: { label: 'Car', headings: 'car hirecar carhire rentalcar vehicle carno carnumber carallocation' },
} satisfies Record<string, Column>;

export type PlanColumn = ItemColumn | keyof typeof PERSON_COLUMNS | 'route' | 'airline' | 'mark';

export const PLAN_COLUMNS: Record<PlanColumn, Column> = {
  ...item,
  route,
  airline,
  mark: { label: 'Marks (x for who is on)', headings: '?', repeats: true },
  ...PERSON_COLUMNS,
};
