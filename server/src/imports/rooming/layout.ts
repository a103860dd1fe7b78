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
export const isRoomType = like(/^(single|twin|double|triple|quad|suite|sgl|dbl|twn)\b/i);
const NUMBER = String.raw`((?:(?:room|rm|no)\.? ?|#)?[a-z]?\d[\da-z-]{0,7})`;
const GAP = '(?: ?[-–—:=] | ?[:=]| )';
/** "Ana Silva - 601" or "Room 601: Ana Silva". */
const NAME_AND_NUMBER = new RegExp(`^(?:(\\D{3,200}?)${GAP}${NUMBER}|${NUMBER}${GAP}(\\D{3,200}))$`, 'i');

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
    mentions: /^(?:hotel|allocated|assigned)?(?:rm|room|zimmer)(?:n[or]|num\w*|allocat\w*|assign\w*)?$/,
    looksLike: (text: string): boolean => isRoomNumber(text) && /^(\p{L}+ )?\S{1,5}$/u.test(text),
  },
  name: {
    label: 'Guest',
    headings:
      'guest guests guestname guestnames name names fullname occupant occupants who people person gast',
    mentions: /^(?:nameof|lead|main)?(?:guest|travell?er|attendee|client|passenger)s?(?:full)?(?:name)?$/,
    repeats: true,
    looksLike: (text: string): boolean =>
      /\p{L}[ ,/]+\p{L}/u.test(text) && !/[\d@]/.test(text) && !isRoomType(text),
  },
  ...NAME_COLUMNS,
  email: { label: 'Email', headings: 'email emailaddress guestemail', looksLike: like(/\w@\w/) },
  checkIn: {
    label: 'Check-in',
    headings: 'checkin checkindate arrival arrivaldate arrive arrives arr datein in from arrdate anreise',
    looksLike: isDate,
  },
  checkOut: {
    label: 'Check-out',
    headings:
      'checkout checkoutdate departure departuredate depart departs dep dateout out to until depdate abreise',
    looksLike: isDate,
  },
  nights: { label: 'Nights', headings: 'nights noofnights numberofnights' },
  confirmation: {
    ...confirmation,
    mentions: /^(?:hotel)?(?:conf|res|booking)(?!irmed|erved|.*date)/,
    looksLike: like(/^(?=.*\d)[\w-]{5,30}$/),
  },
  roomType: { ...roomType, mentions: /room|^rm|type|cat/, looksLike: isRoomType },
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
  splitLine(line) {
    const [, name, number = '', leadingNumber = '', laterName] = NAME_AND_NUMBER.exec(line) ?? [];
    return name ? [name, number] : laterName ? [laterName, leadingNumber] : [line];
  },
};

export const labelOf = (field: RoomColumn): string => columns[field].label;
