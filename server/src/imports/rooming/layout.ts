import { NAME_COLUMNS } from '../cells/nameColumns';
import type { Layout } from '../importer/columns';

const columns = {
  hotel: { label: 'Hotel', headings: 'hotel hotelname property accommodation' },
  address: { label: 'Address', headings: 'address hoteladdress' },
  roomNumber: { label: 'Room', headings: 'roomnumber roomno roomnr room rm number zimmer chambre' },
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
  confirmation: {
    label: 'Confirmation',
    headings:
      'confirmation confirmationnumber confirmationno confirmationcode conf confno reservation reservationnumber reservationno bookingreference bookingref bookingnumber reference ref',
  },
  roomType: { label: 'Room type', headings: 'roomtype type category' },
  beds: { label: 'Beds', headings: 'beds' },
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
