import { clockAt, dateAt, offsetLabel } from '../time/time';
import type { Moment, Ticket } from './fieldRules';
import { eachInWords, field, listedAs, namesOf, textField } from './fields';
import type { PerPerson, ValuesOf, Wording, Words } from './fields';
import { linkInWords, MAX_LINK_MINUTES, type Link } from './linkWords';

export const MAX_PEOPLE_ON_ITEM = 2000;

export const TYPE_NAMES = {
  flight: 'Flight',
  transfer: 'Transfer',
  hotel: 'Hotel',
  callTime: 'Call time',
  other: 'Other',
};
export type ItemType = keyof typeof TYPE_NAMES;

type When = Pick<Moment, 'at' | 'zone'> | null;

/** Only the clocks where nothing else differs; otherwise the day and offset too, on both. */
function momentWords(was: When, now: When, wording: Wording): Words {
  const [old, next] = [was, now].map(
    (moment) =>
      moment && {
        day: wording.date(dateAt(moment.at, moment.zone)),
        clock: wording.clock(clockAt(moment.at, moment.zone)),
        offset: offsetLabel(moment.at, moment.zone),
        yearAndZone: `${dateAt(moment.at, moment.zone).slice(0, 4)}, ${moment.zone}`,
      },
  );
  const isSameDay = old && next && old.day === next.day && old.offset === next.offset;
  if (isSameDay && old.clock !== next.clock)
    return { was: old.clock, now: next.clock, when: `${next.day}, ${next.offset}` };
  const inFull = (time: typeof old): string =>
    time ? `${time.day} ${time.clock} (${isSameDay ? time.yearAndZone : time.offset})` : '';
  return { was: inFull(old), now: inFull(next) };
}

const TICKETS: PerPerson<Ticket, Omit<Ticket, 'userId'>> = {
  details: {
    seat: { label: 'Seat' },
    bookingRef: {
      label: 'Reference',
      brief: ({ now }) => (now ? 'new booking reference' : 'booking reference removed'),
    },
  },
  userIdOf: ({ userId }) => userId,
  detailsOf: (rows) => ({ seat: rows.at(-1)?.seat ?? '', bookingRef: rows.at(-1)?.bookingRef ?? '' }),
  rowsOf: (userId, { seat, bookingRef }) => (seat || bookingRef ? [{ userId, seat, bookingRef }] : []),
};

const WHOLE_MINUTES = 'Enter whole minutes, within 90 days either way.';

export const ITEM_FIELDS = {
  type: field(
    ({ z }) => z.enum(namesOf(TYPE_NAMES), { error: 'Choose flight, transfer, hotel, callTime or other.' }),
    {
      label: 'Type',
      seenBy: 'crew',
      words: eachInWords((type: ItemType) => TYPE_NAMES[type]),
      sheet: { headings: 'type itemtype kind category' },
    },
  ),
  title: field((rules) => rules.requiredText(200, 'Enter a title.'), {
    label: 'Title',
    seenBy: 'crew',
    brief: ({ was }) => `was called ${was}`,
    sheet: { headings: 'title what activity event item subject description session task duty name details' },
    control: {},
  }),
  start: field((rules) => rules.momentSchema, {
    label: 'Time',
    isMoment: true,
    seenBy: 'crew',
    words: momentWords,
    brief: ({ now, was, when }) => `now ${now}, was ${was}${when ? ` (${when})` : ''}`,
  }),
  end: field((rules) => rules.momentSchema.nullable(), {
    label: 'End',
    isMoment: true,
    labels: { flight: 'Landing', transfer: 'Arrival' },
    seenBy: 'crew',
    initial: null,
    words: momentWords,
  }),
  follows: field(
    ({ z, idSchema }) =>
      z
        .object({
          itemId: idSchema,
          edge: z.enum(['start', 'end'], { error: 'Choose start or end.' }),
          minutes: z
            .int(WHOLE_MINUTES)
            .min(-MAX_LINK_MINUTES, WHOLE_MINUTES)
            .max(MAX_LINK_MINUTES, WHOLE_MINUTES),
        })
        .nullable(),
    {
      label: 'Link',
      seenBy: 'office',
      initial: null,
      words: eachInWords((link: Link, wording) => linkInWords(link, wording.itemOf?.(link.itemId))),
    },
  ),
  /** How far a follower has been moved for its flight's delay, on top of its link. */
  delayMinutes: field(
    ({ z }) =>
      z.int(WHOLE_MINUTES).min(-MAX_LINK_MINUTES, WHOLE_MINUTES).max(MAX_LINK_MINUTES, WHOLE_MINUTES),
    {
      label: 'Wait for a delay',
      ofOneBooking: true,
      seenBy: 'office',
      initial: 0 as number,
      words: eachInWords((minutes: number) => (minutes ? `${minutes} min` : '')),
    },
  ),
  /** What a copy of the weekend could not keep, and what it `left` there. The check lists each until that changes. */
  notKept: field(
    ({ z, freeText }) =>
      z
        .array(
          z.object({ field: z.enum(['from', 'to', 'start', 'end']), was: freeText(20), left: freeText(20) }),
        )
        .max(4)
        .nullable(),
    {
      label: 'Not kept',
      ofOneBooking: true,
      seenBy: 'office',
      initial: null,
      words: () => ({ was: '', now: '' }),
    },
  ),
  flightIata: field((rules) => rules.flightNumberSchema.nullable(), {
    label: 'Flight',
    ofOneBooking: true,
    seenBy: 'crew',
    initial: null,
    types: ['flight'],
    sheet: { headings: 'flight flightno flightnumber flightnr flightiata flightcode flt fltno' },
    control: {
      label: 'Flight number',
      placeholder: 'BA123',
      mono: true,
      autoCapitalize: 'characters',
      autoCorrect: false,
    },
  }),
  from: field((rules) => rules.airportCodeSchema.nullable(), {
    label: 'Departure airport',
    seenBy: 'crew',
    initial: null,
    types: ['flight'],
    sheet: { label: 'From', headings: 'from origin departureairport fromairport departure? dep?' },
  }),
  to: field((rules) => rules.airportCodeSchema.nullable(), {
    label: 'Arrival airport',
    seenBy: 'crew',
    initial: null,
    types: ['flight'],
    sheet: { label: 'To', headings: 'to destination dest arrivalairport toairport arrival? arr?' },
  }),
  terminal: textField(40, {
    label: 'Terminal',
    seenBy: 'crew',
    types: ['flight'],
    sheet: { headings: 'terminal' },
  }),
  location: textField(300, {
    label: 'Place',
    labels: { transfer: 'Meeting point', hotel: 'Address' },
    seenBy: 'crew',
    sheet: {
      label: 'Location',
      headings: 'location where place venue meetingpoint pickuppoint pickup address',
    },
  }),
  /** Of the place, and so of every item that names it: see places.ts. A hotel item's place is its address. */
  address: field(
    ({ freeText }) =>
      freeText(600).refine(
        (typed) => !/^https?:/i.test(typed),
        'Enter the address or its coordinates, not a link.',
      ),
    {
      label: 'Address',
      labels: { hotel: 'On the map' },
      seenBy: 'crew',
      initial: '',
      types: ['flight', 'transfer', 'callTime', 'other'],
      brief: ({ now }) => (now ? `address: ${now}` : 'address removed'),
      sheet: { headings: 'address streetaddress fulladdress coordinates gps latlong' },
      control: { label: 'Address or coordinates' },
    },
  ),
  vehicle: textField(100, {
    label: 'Vehicle',
    seenBy: 'crew',
    types: ['transfer'],
    sheet: { headings: 'vehicle car van' },
    control: { placeholder: 'Van 2, grey Transit' },
  }),
  driverName: textField(100, {
    label: 'Driver',
    seenBy: 'crew',
    types: ['transfer'],
    sheet: { headings: 'driver drivername' },
    control: { label: 'Driver’s name' },
  }),
  driverPhone: field((rules) => rules.phoneSchema, {
    label: 'Driver’s phone',
    seenBy: 'crew',
    initial: '',
    types: ['transfer'],
    sheet: { label: 'Driver phone', headings: 'driverphone drivermobile drivertel' },
    control: { inputMode: 'tel' },
  }),
  note: textField(2000, {
    label: 'Note',
    seenBy: 'crew',
    brief: ({ now }) => (now ? `note: ${now}` : 'note removed'),
    sheet: { headings: 'note notes comment comments remarks remark details description info' },
    control: { multiline: true, hint: 'Everyone on the item reads this.' },
  }),
  assigneeIds: field(
    ({ z, idSchema }) =>
      z
        .array(idSchema, { error: 'List the people by id.' })
        .max(MAX_PEOPLE_ON_ITEM, `Assign at most ${MAX_PEOPLE_ON_ITEM} people.`),
    { label: 'People', seenBy: 'crew', initial: [] as string[], perPerson: listedAs('People') },
  ),
  tickets: field((rules) => rules.ticketSchema.array().max(MAX_PEOPLE_ON_ITEM), {
    label: 'Seats and references',
    ofOneBooking: true,
    seenBy: 'owner',
    initial: [] as Ticket[],
    types: ['flight'],
    perPerson: TICKETS,
  }),
};
export type ItemFields = ValuesOf<typeof ITEM_FIELDS>;
