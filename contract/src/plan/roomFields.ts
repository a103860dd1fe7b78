import {
  clockWords,
  dateWords,
  eachInWords,
  field,
  textField,
  type PerPerson,
  type ValuesOf,
} from './fields';

const COORDINATES = /^$|^-?[1-8]?\d\.\d+[, ] *-?(1[0-7]\d|[1-9]?\d)\.\d+$/;

/** Each weekend keeps its own copy of a hotel, so that editing it never rewrites another weekend. */
export const HOTEL_FIELDS = {
  name: field((rules) => rules.requiredText(160, "Enter the hotel's name."), {
    label: 'Name',
    seenBy: 'crew',
    control: { autoCapitalize: 'words' },
  }),
  address: textField(400, { label: 'Address', seenBy: 'crew', control: { multiline: true } }),
  localAddress: textField(400, {
    label: 'Address in the local script',
    seenBy: 'crew',
    control: { multiline: true, hint: 'Optional. Shown large for a taxi driver.' },
  }),
  coordinates: field(
    ({ freeText }) =>
      freeText(60).regex(COORDINATES, 'Enter latitude and longitude, such as 45.6156, 9.2811.'),
    {
      label: 'Coordinates',
      seenBy: 'crew',
      initial: '',
      sheet: { headings: 'coordinates hotelcoordinates gps latlong' },
      control: { mono: true, hint: 'Optional. Directions uses them in place of the address.' },
    },
  ),
  phone: field((rules) => rules.phoneSchema, {
    label: 'Phone',
    seenBy: 'crew',
    initial: '',
    control: { mono: true, inputMode: 'tel' },
  }),
  /** Null for the weekend's zone. */
  zone: field((rules) => rules.zoneSchema.nullable(), { label: 'Time zone', seenBy: 'crew', initial: null }),
  checkInFrom: field((rules) => rules.clockSchema, {
    label: 'Check-in from',
    seenBy: 'crew',
    initial: '15:00',
    words: clockWords,
  }),
  checkOutBy: field((rules) => rules.clockSchema, {
    label: 'Check-out by',
    seenBy: 'crew',
    initial: '11:00',
    words: clockWords,
  }),
  breakfast: textField(500, { label: 'Breakfast', seenBy: 'crew' }),
  parking: textField(500, { label: 'Parking', seenBy: 'crew' }),
  wifi: textField(500, {
    label: 'Wi-Fi',
    seenBy: 'crew',
    control: { autoCapitalize: 'none', autoCorrect: false },
  }),
};
export type HotelFields = ValuesOf<typeof HOTEL_FIELDS>;

export interface Occupancy {
  userId: string;
  checkIn: string;
  checkOut: string;
}

/** The most people who sleep there on any one night. */
export function peakOf(occupants: readonly Omit<Occupancy, 'userId'>[]): number {
  const sleepersOn = (night: string): number =>
    occupants.filter(({ checkIn, checkOut }) => checkIn <= night && night < checkOut).length;
  return Math.max(0, ...occupants.map(({ checkIn }) => sleepersOn(checkIn)));
}

const OCCUPANTS: PerPerson<Occupancy, { stays: Occupancy[] }> = {
  details: {
    stays: {
      label: 'Stay',
      words: eachInWords((stays, { date }) =>
        stays.map(({ checkIn, checkOut }) => `${date(checkIn)} to ${date(checkOut)}`).join(' and '),
      ),
    },
  },
  userIdOf: ({ userId }) => userId,
  detailsOf: (rows) => ({ stays: [...rows].sort((a, b) => Date.parse(a.checkIn) - Date.parse(b.checkIn)) }),
  rowsOf: (_userId, { stays }) => stays,
};

const BEDS_HINT = 'Enter from 1 to 20 beds.';

export const ROOM_FIELDS = {
  hotelId: field((rules) => rules.idSchema, {
    label: 'Hotel',
    seenBy: 'crew',
    words: () => ({ was: '', now: 'another one' }),
  }),
  /** Text, never a number: "0712" and "712" are different rooms. Null until it is known. */
  roomNumber: field((rules) => rules.requiredText(20, 'Enter the room number.').nullable(), {
    label: 'Room',
    ofOneBooking: true,
    seenBy: 'crew',
    initial: null,
    sheet: { headings: 'roomnumber roomno roomnr room rm number zimmer chambre' },
  }),
  numberFromGuest: field(({ z }) => z.boolean(), {
    label: 'Number',
    ofOneBooking: true,
    seenBy: 'crew',
    initial: false,
    words: eachInWords((fromGuest: boolean) => (fromGuest ? 'from a guest' : 'from the office')),
  }),
  confirmation: textField(60, {
    label: 'Confirmation',
    ofOneBooking: true,
    seenBy: 'crew',
    sheet: {
      headings:
        'confirmation confirmationnumber confirmationno confirmationcode conf confno reservation reservationnumber reservationno bookingreference bookingref bookingnumber reference ref',
    },
  }),
  roomType: textField(60, {
    label: 'Room type',
    seenBy: 'crew',
    sheet: { headings: 'roomtype type category' },
  }),
  beds: field(({ z }) => z.int({ error: BEDS_HINT }).min(1, BEDS_HINT).max(20, BEDS_HINT), {
    label: 'Beds',
    seenBy: 'office',
    initial: 1,
    sheet: { headings: 'beds' },
  }),
  /** The room's place in its hotel's list, which also names it until it has a number. */
  position: field(({ z }) => z.int().min(0).max(1_000_000), {
    label: 'Position',
    seenBy: 'office',
    initial: 0,
  }),
  /** The nights for which the room is held. Each occupant has dates of their own. */
  checkIn: field((rules) => rules.plainDateSchema, {
    label: 'Held from',
    seenBy: 'office',
    words: dateWords,
  }),
  checkOut: field((rules) => rules.plainDateSchema, {
    label: 'Held until',
    seenBy: 'office',
    words: dateWords,
  }),
  /** A guest gets their own nights, and of a roommate's only those that they share. */
  occupants: field(
    ({ z, idSchema, plainDateSchema }) =>
      z.array(z.object({ userId: idSchema, checkIn: plainDateSchema, checkOut: plainDateSchema })).max(100),
    {
      label: 'Guests',
      sentAs: 'occupantIds',
      seenBy: 'office',
      initial: [] as Occupancy[],
      perPerson: OCCUPANTS,
    },
  ),
};
export type RoomFields = ValuesOf<typeof ROOM_FIELDS>;
