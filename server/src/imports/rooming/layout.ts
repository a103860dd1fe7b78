import { columnsOf } from '@crew-travel/contract/plan/fields';
import { HOTEL_FIELDS, ROOM_FIELDS } from '@crew-travel/contract/plan/roomFields';
import { NAME_COLUMNS } from '../cells/nameColumns';
import type { Layout } from '../importer/columns';

const { roomNumber, ...details } = columnsOf(ROOM_FIELDS);

const columns = {
  hotel: { label: 'Hotel', headings: 'hotel hotelname property accommodation' },
  address: { label: 'Address', headings: 'address hoteladdress' },
  ...columnsOf(HOTEL_FIELDS),
  roomNumber,
  name: {
    label: 'Guest',
    headings: 'guest guests guestname guestnames name names fullname occupant occupants who people person',
    repeats: true,
  },
  ...NAME_COLUMNS,
  email: { label: 'Email', headings: 'email emailaddress guestemail' },
  checkIn: {
    label: 'Check-in',
    headings: 'checkin checkindate arrival arrivaldate arrive arrives arr datein in from',
  },
  checkOut: {
    label: 'Check-out',
    headings: 'checkout checkoutdate departure departuredate depart departs dep dateout out to until',
  },
  nights: { label: 'Nights', headings: 'nights noofnights numberofnights' },
  ...details,
  key: { label: 'Room key', headings: 'roomkey' },
  status: { label: 'Change', headings: 'change status' },
};

export type RoomColumn = keyof typeof columns;

export const ROOM_LAYOUT: Layout<RoomColumn> = {
  columns,
  needs: [
    ['name', 'lastName', 'email'],
    ['roomNumber', 'confirmation', 'checkIn'],
  ],
};
