import { normaliseFlightNumber } from '@crew-travel/contract/plan/flightNumber';
import { NAME_COLUMNS } from '../cells/nameColumns';
import type { Column } from '../importer/columns';
import { ITEM_LAYOUT, type ItemColumn } from '../items/layout';

// The columns that a plan's sheet can have beyond an item's own.

const item = ITEM_LAYOUT.columns;

export const isFlightNumber = (text: string): boolean => normaliseFlightNumber(text) !== null;

/** "BRU-LHR", "BRU to LHR" or "BRULHR" as its two ends. */
export function endsOfRoute(text: string): string[] {
  const [, ...ends] =
    /^([A-Z]{3}) ?([A-Z]{3})$/.exec(text) ?? /^(.{1,80}?) ?(?:[-–—/>→]+| to ) ?(.+)$/i.exec(text) ?? [];
  return ends.length > 0 ? ends : [text, ''];
}

const route: Column = {
  label: 'Route',
  headings: 'route? routing? sector? fromto? airports?',
  fits: (text) => endsOfRoute(text).every((end) => item.from.fits?.(end)),
};

/** In a sheet with a row for each person, these repeat for each flight. */
export const LEG_COLUMNS = {
  flightIata: {
    ...item.flightIata,
    headings: `${item.flightIata.headings} no? number?`,
    fits: isFlightNumber,
  },
  date: { ...item.date, headings: `${item.date.headings} departure? depart? dep?` },
  start: item.start,
  endDate: { ...item.date, headings: 'arrivaldate arrdate arrival? arrive? arr?' },
  end: { ...item.end, headings: `${item.end.headings} lands landing` },
  from: item.from,
  to: item.to,
  route,
  terminal: item.terminal,
  seat: item.seat,
  bookingRef: { ...item.bookingRef, headings: `${item.bookingRef.headings} reference ref locator booking` },
} satisfies Record<string, Column>;
export type LegColumn = keyof typeof LEG_COLUMNS;

/** And these stand once. */
export const PERSON_COLUMNS = {
  name: {
    label: 'Person (a row for each)',
    headings:
      'name fullname passenger passengername traveller traveler person who crewmember teammember employee staff crew',
  },
  ...NAME_COLUMNS,
  hotel: { label: 'Hotel', headings: 'hotel hotelname accommodation accommodationname' },
  roomType: {
    label: 'Room type',
    headings: 'roomtype hoteltype accommodationtype room?',
    fits: (text) => !/\d/.test(text),
  },
  roomNumber: { label: 'Room number', headings: 'roomnumber roomno room' },
  sharing: {
    label: 'Sharing with',
    headings:
      'sharingwith shareswith sharewith sharedwith sharing share sharer roommate roommates roomingwith roomwith',
  },
  checkIn: { label: 'Check-in', headings: 'checkin checkindate hotelin hotelfrom hotelarrival' },
  checkOut: { label: 'Check-out', headings: 'checkout checkoutdate hotelout hotelto hoteldeparture' },
  confirmation: {
    label: 'Hotel confirmation',
    headings: 'hotelconfirmation hotelconf hotelref hotelreference hotelbookingref',
  },
  car: { label: 'Car', headings: 'car hirecar carhire rentalcar vehicle carno carnumber carallocation' },
} satisfies Record<string, Column>;

export type PlanColumn = ItemColumn | keyof typeof PERSON_COLUMNS | 'route' | 'mark';

export const PLAN_COLUMNS: Record<PlanColumn, Column> = {
  ...item,
  route,
  mark: { label: 'Marks (x for who is on)', headings: '?', repeats: true },
  ...PERSON_COLUMNS,
};
