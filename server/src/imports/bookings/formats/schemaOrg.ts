import { isRealDate, toInstant, wallTimeAt } from '@crew-travel/contract/time/time';
import { findAirport } from '../../../flightData/airports';
import {
  distinct,
  missing,
  unclear,
  type Doubt,
  type Itinerary,
  type Segment,
  type Status,
  type Stay,
} from '../reading/reading';
import { checkedSegment, requireBookingSize } from '../reading/segments';
import { airlineCalled, flightNumberOf } from '../text/airlines';
import { placeCalled, wordsIn } from '../text/gazetteer';
import { seatOf } from '../text/writtenSeats';
import { withoutTitle } from '../text/writtenNames';
import { isOfType, textAt, thingsIn, valuesOf, type Thing } from './things';

const TIMESTAMP =
  /^(\d{4}-\d\d-\d\d)(?:[T ]((?:[01]\d|2[0-3]):[0-5]\d)(?::\d\d(?:\.\d+)?)? ?(Z|[+-]\d\d:?\d\d)?)?/;

function namesOn(reservation: Thing): string[] {
  const onTickets = valuesOf(reservation, 'reservedTicket').flatMap((ticket) =>
    valuesOf(ticket, 'underName'),
  );
  const names = (onTickets.length > 0 ? onTickets : valuesOf(reservation, 'underName')).map(
    (person) =>
      textAt(person) ??
      textAt(person, 'name') ??
      `${textAt(person, 'givenName') ?? ''} ${textAt(person, 'familyName') ?? ''}`,
  );
  return names.map(withoutTitle).filter(Boolean);
}

function statusOf(reservation: Thing): Status {
  const status =
    textAt(reservation, 'reservationStatus') ?? textAt(reservation, 'reservationStatus', '@id') ?? '';
  return /cancel/i.test(status) ? 'cancelled' : /pending|hold/i.test(status) ? 'requested' : 'confirmed';
}

function referenceOf(reservation: Thing): string | null {
  return textAt(reservation, 'reservationNumber') ?? textAt(reservation, 'reservationId');
}

function airportAt(flight: unknown, property: string): string | null {
  const name =
    textAt(flight, property, 'iataCode')?.toUpperCase() ??
    textAt(flight, property, 'name') ??
    textAt(flight, property) ??
    '';
  const code = /(?<=^|\()[A-Z]{3}(?=$|\))/.exec(name)?.[0];
  const codes = code ? [code] : (placeCalled(wordsIn(name).join(' '))?.codes ?? []);
  return codes.length === 1 ? (codes[0] ?? null) : null;
}

/** Some senders put the wrong offset on a local time. The clocks that the mail shows its reader settle it. */
function localTime(
  written: string | null,
  airport: string | null,
  shown: Set<string>,
): { date: string | null; time: string | null; choices: string[] } {
  const [, date = '', time = null, offset] = TIMESTAMP.exec(written ?? '') ?? [];
  if (!isRealDate(date) || date < '1980' || date > '2200') return { date: null, time: null, choices: [] };
  const [zone, epochMs] = [findAirport(airport ?? '')?.zone, Date.parse(`${date}T${time}${offset}`)];
  if (!zone || !time || Number.isNaN(epochMs)) return { date, time, choices: [] };
  const [dateThere = date, timeThere = time] = wallTimeAt(toInstant(epochMs), zone).split('T');
  if (timeThere === time || (shown.has(time) && !shown.has(timeThere))) return { date, time, choices: [] };
  return {
    date: dateThere,
    time: timeThere,
    choices: shown.has(timeThere) || offset === 'Z' ? [] : [timeThere, time],
  };
}

function airlineOf(thing: unknown): string | undefined {
  const [airline] = ['airline', 'provider', 'carrier'].flatMap((property) => valuesOf(thing, property));
  const name = textAt(airline, 'name') ?? textAt(airline) ?? '';
  const code = textAt(airline, 'iataCode') ?? (name.length === 2 ? name : airlineCalled(name));
  return code?.toUpperCase();
}

function seatOn(reservation: Thing): string | null {
  const [row, number] = ['seatRow', 'seatNumber'].map((part) =>
    textAt(reservation, 'reservedTicket', 'ticketedSeat', part),
  );
  return seatOf(textAt(reservation, 'airplaneSeat') ?? number) ?? seatOf(`${row}${number}`);
}

function segmentOf(reservation: Thing, flight: unknown, shown: Set<string>): Segment {
  const [from, to] = [airportAt(flight, 'departureAirport'), airportAt(flight, 'arrivalAirport')];
  const [leavesAt, landsAt] = [textAt(flight, 'departureTime'), textAt(flight, 'arrivalTime')];
  const [leaves, lands] = [localTime(leavesAt, from, shown), localTime(landsAt, to, shown)];
  const [, prefix, digits = ''] =
    /^([A-Z]{2,3}|[A-Z]\d|\d[A-Z])?[ -]?(\d{1,4}[A-Z]?)$/.exec(
      textAt(flight, 'flightNumber')?.toUpperCase() ?? '',
    ) ?? [];
  const airline = prefix ?? airlineOf(flight) ?? airlineOf(reservation) ?? '';
  const [names, reference] = [namesOn(reservation), referenceOf(reservation)];
  const isOneSeat = names.length <= 1 && valuesOf(reservation, 'reservationFor').length === 1;
  const seat = isOneSeat ? seatOn(reservation) : null;
  const ofOffset = (field: Doubt['field'], choices: string[]): Doubt[] =>
    choices.length > 0
      ? [unclear(field, "Its time is marked with a zone that is not the airport's.", choices)]
      : [];
  return checkedSegment({
    flightNumber: flightNumberOf(airline, digits),
    from,
    to,
    departureDate: leaves.date,
    departureTime: leaves.time,
    arrivalDate: lands.date,
    arrivalTime: lands.time,
    departureTerminal: textAt(flight, 'departureTerminal'),
    arrivalTerminal: textAt(flight, 'arrivalTerminal'),
    status: statusOf(reservation),
    passengers: (names.length > 0 ? names : [null]).map((name) => ({ name, seat, reference })),
    doubts: [...ofOffset('departureTime', leaves.choices), ...ofOffset('arrivalTime', lands.choices)],
    source: [
      [...names, reference, seat],
      [airline + digits, from, leavesAt, to, landsAt],
    ]
      .map((line) => line.filter(Boolean).join('  '))
      .join('\n'),
  });
}

function stayOf(reservation: Thing): Stay {
  const [hotel] = valuesOf(reservation, 'reservationFor');
  const [checkIn = null, checkOut = null] = ['checkin', 'checkout'].map(
    (end) =>
      localTime(textAt(reservation, `${end}Date`) ?? textAt(reservation, `${end}Time`), null, new Set()).date,
  );
  const parts = ['streetAddress', 'addressLocality', 'postalCode', 'addressCountry'].map((part) =>
    textAt(hotel, 'address', part),
  );
  const [name, guests, reference] = [textAt(hotel, 'name'), namesOn(reservation), referenceOf(reservation)];
  return {
    hotel: name,
    address: textAt(hotel, 'address') ?? (distinct(parts).join(', ') || null),
    phone: textAt(hotel, 'telephone'),
    checkIn,
    checkOut,
    guests,
    reference,
    status: statusOf(reservation),
    doubts: [
      ...(name ? [] : [missing('stay', "The hotel's name was not found.")]),
      ...(!checkIn || !checkOut
        ? [missing('stay', 'The dates of the stay were not found.')]
        : checkIn < checkOut
          ? []
          : [unclear('stay', 'Check-out is not after check-in.')]),
    ],
    source: [
      [...guests, reference],
      [name, checkIn, checkOut],
    ]
      .map((line) => line.filter(Boolean).join('  '))
      .join('\n'),
  };
}

/** The format has a reservation for each person on each flight. */
function joinPassengers(segments: Segment[]): Segment[] {
  const byFlight = new Map<string, Segment>();
  for (const segment of segments) {
    const { passengers, source, ...flight } = segment;
    const known = byFlight.get(JSON.stringify(flight));
    const added = passengers.filter(({ name }) => !known?.passengers.some((other) => other.name === name));
    if (!known) byFlight.set(JSON.stringify(flight), segment);
    else if (added.length > 0)
      Object.assign(known, {
        passengers: [...known.passengers, ...added],
        source: `${source.split('\n')[0]}\n${known.source}`,
      });
  }
  return [...byFlight.values()];
}

/** `shown` holds the clocks in the words around the data. */
export function readReservations(data: unknown[], shown: Set<string>): Itinerary {
  const things = thingsIn(data);
  const [flights = [], lodgings = []] = ['FlightReservation', 'LodgingReservation'].map((type) =>
    things.filter((thing) => isOfType(thing, type)),
  );
  // A package's parts share its names, so the parts are counted first.
  requireBookingSize(flights.length + lodgings.length);
  const travellers = distinct([...flights, ...lodgings].flatMap(namesOn));
  const legs = flights.flatMap((reservation) =>
    valuesOf(reservation, 'reservationFor').map((flight) => ({ reservation, flight })),
  );
  requireBookingSize(legs.length + lodgings.length, travellers.length);
  return {
    travellers,
    segments: joinPassengers(legs.map(({ reservation, flight }) => segmentOf(reservation, flight, shown))),
    stays: [...new Map(lodgings.map(stayOf).map((stay) => [JSON.stringify(stay), stay])).values()],
    doubts: [],
  };
}
