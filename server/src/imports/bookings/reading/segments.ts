import { unlikelyFlightTime } from '@crew-travel/contract/flights/distance';
import {
  MAX_FLIGHTS_IN_BOOKING,
  MAX_TRAVELLERS_IN_BOOKING,
} from '@crew-travel/contract/imports/bookingLimits';
import { addDays, instantsShowing, nearestInstant } from '@crew-travel/contract/time/time';
import { findAirport } from '../../../flightData/airports';
import {
  missing,
  unclear,
  Unreadable,
  type Doubt,
  type FlightFields,
  type Itinerary,
  type Segment,
} from './reading';

const NOTHING_KNOWN: Segment = {
  flightNumber: null,
  from: null,
  to: null,
  departureDate: null,
  departureTime: null,
  arrivalDate: null,
  arrivalTime: null,
  codeshare: null,
  departureTerminal: null,
  arrivalTerminal: null,
  status: 'confirmed',
  passengers: [{ name: null, seat: null, reference: null }],
  doubts: [],
  source: '',
};

export const FIELD_WORDS = {
  flightNumber: 'flight number',
  from: 'departure airport',
  to: 'arrival airport',
  departureDate: 'date',
  departureTime: 'departure time',
  arrivalTime: 'arrival time',
};
export const NEEDED_FIELDS = Object.keys(FIELD_WORDS) as (keyof typeof FIELD_WORDS)[];

export interface Landing {
  date: string;
  flyingMs: number;
  /** Why these times cannot be right for this route. */
  misfit: string | null;
}

/** Where no day of arrival is given, the zones and the distance leave only one. Null until the rest is known. */
export function landingOf(flight: Partial<FlightFields>): Landing | null {
  const { departureDate, departureTime, arrivalDate, arrivalTime } = flight;
  const [from, to] = [findAirport(flight.from ?? ''), findAirport(flight.to ?? '')];
  if (!from || !to || !departureDate || !departureTime || !arrivalTime) return null;
  const leavesMs = Date.parse(nearestInstant(`${departureDate}T${departureTime}`, from.zone));
  const msUntil = (date: string): number =>
    Date.parse(nearestInstant(`${date}T${arrivalTime}`, to.zone)) - leavesMs;
  const date =
    arrivalDate ?? addDays(departureDate, unlikelyFlightTime(from, to, msUntil(departureDate))?.daysOut ?? 0);
  const flyingMs = msUntil(date);
  return { date, flyingMs, misfit: unlikelyFlightTime(from, to, flyingMs)?.message ?? null };
}

function doubtsAtEnds(segment: Segment): Doubt[] {
  const ends = [
    ['from', 'departureDate', 'departureTime'],
    ['to', 'arrivalDate', 'arrivalTime'],
  ] as const;
  return ends.flatMap(([place, day, clock]) => {
    const [code, date, time] = [segment[place], segment[day], segment[clock]];
    if (!code) return [];
    const airport = findAirport(code);
    if (!airport) return [unclear(place, `No airport has the code ${code}.`)];
    if (place === 'to' && code === segment.from)
      return [unclear(place, `It leaves from and lands at ${code}.`)];
    const isOnce = !date || !time || instantsShowing(`${date}T${time}`, airport.zone).length === 1;
    return isOnce ? [] : [unclear(clock, `The clocks at ${code} change around ${time} that night.`)];
  });
}

/** Every reader's flights pass through here, so that all are held to the same checks. */
export function checkedSegment(found: Partial<Segment>): Segment {
  const landing = landingOf(found);
  const segment = { ...NOTHING_KNOWN, ...found, arrivalDate: landing?.date ?? found.arrivalDate ?? null };
  const doubts = [
    ...segment.doubts,
    ...doubtsAtEnds(segment),
    ...(landing?.misfit ? [unclear('arrivalTime', landing.misfit)] : []),
    ...NEEDED_FIELDS.filter((field) => !segment[field]).map((field) =>
      missing(field, `No ${FIELD_WORDS[field]} was found.`),
    ),
  ];
  return {
    ...segment,
    doubts: doubts.filter((doubt) => doubts.find(({ field }) => field === doubt.field) === doubt),
  };
}

export function isSameFlight(a: Segment, b: Segment): boolean {
  const numbers = [b.flightNumber, b.codeshare];
  const agree = (field: 'departureDate' | 'from'): boolean => !a[field] || !b[field] || a[field] === b[field];
  return (
    [a.flightNumber, a.codeshare].some((number) => number && numbers.includes(number)) &&
    agree('departureDate') &&
    agree('from')
  );
}

export function requireBookingSize(flights: number, travellers = 0): void {
  if (flights <= MAX_FLIGHTS_IN_BOOKING && travellers <= MAX_TRAVELLERS_IN_BOOKING) return;
  throw new Unreadable(
    'tooLarge',
    `One file can hold at most ${MAX_FLIGHTS_IN_BOOKING} flights and ${MAX_TRAVELLERS_IN_BOOKING} travellers. Split it.`,
  );
}

export function isEmpty({ segments, stays, doubts }: Itinerary): boolean {
  return segments.length + stays.length === 0 && !doubts.some(({ field }) => field === 'flights');
}

/** For choosing between two renderings of one source, such as a mail's HTML and its plain text. */
export function clarity(itineraries: Itinerary[]): number {
  const ofSegments = itineraries.flatMap(({ segments }) =>
    segments.map(({ doubts }) => 10 / (1 + 2 * doubts.length)),
  );
  return (
    ofSegments.reduce((sum, points) => sum + points, 0) -
    itineraries.flatMap(({ doubts }) => doubts).length / 10
  );
}
