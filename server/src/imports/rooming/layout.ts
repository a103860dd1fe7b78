import { columnsOf } from '@crew-travel/contract/plan/fields';
import { HOTEL_FIELDS, ROOM_FIELDS } from '@crew-travel/contract/plan/roomFields';
import { NAME_COLUMNS } from '../cells/nameColumns';
import type { Layout } from '../importer/columns';
import { isRoomNumber } from './roomNumbers';

const { roomNumber, confirmation, roomType, ...details } = columnsOf(ROOM_FIELDS);

const like =
  (pattern: RegExp) =>
  (text: string): boolean =>
    pattern.test(text);
const isDate = like(/^\d{1,4}[-./]\d\d?[-./]\d{2,4}$|^(\p{L}{3,9},? )?\d\d?(st|nd|rd|th)? \p{L}{3}/u);
const isType = like(/^(single|twin|double|triple|quad|suite|sgl|dbl|twn)\b/i);

const columns = {
  hotel: {
    label: 'Hotel',
    headings: 'hotel hotelname property accommodation',
    looksLike: like(/\b(hotel|inn|lodge|resort)\b/i),
  },
  address: { label: 'Address', headings: 'address hoteladdress' },
  ...columnsOf(HOTEL_FIELDS),
  roomNumber: {
    ...roomNumber,
    looksLike: (text: string): boolean => isRoomNumber(text) && /^(\p{L}+ )?\S{1,5}$/u.test(text),
  },
  name: {
    label: 'Guest',
    headings: 'guest guests guestname guestnames name names fullname occupant occupants who people person',
    repeats: true,
    looksLike: (text: string): boolean =>
      /\p{L}[ ,/]+\p{L}/u.test(text) && !/[\d@]/.test(text) && !isType(text),
  },
  ...NAME_COLUMNS,
  email: { label: 'Email', headings: 'email emailaddress guestemail', looksLike: like(/\w@\w/) },
  checkIn: {
    label: 'Check-in',
    headings: 'checkin checkindate arrival arrivaldate arrive arrives arr datein in from',
    looksLike: isDate,
  },
  checkOut: {
    label: 'Check-out',
    headings: 'checkout checkoutdate departure departuredate depart departs dep dateout out to until',
    looksLike: isDate,
  },
  nights: { label: 'Nights', headings: 'nights noofnights numberofnights' },
  confirmation: { ...confirmation, looksLike: like(/^(?=.*\d)[\w-]{5,30}$/) },
  roomType: { ...roomType, looksLike: isType },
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

export const labelOf = (field: RoomColumn): string => columns[field].label;
