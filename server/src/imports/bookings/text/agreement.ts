import { kilometresBetween } from '@crew-travel/contract/flights/distance';
import { MINUTE_MS, nearestInstant } from '@crew-travel/contract/time/time';
import { findAirport } from '../../../flightData/airports';
import { distinct, unclear, type Doubt, type FlightFields } from '../reading/reading';
import {
  borrowsACity,
  hasRivalDate,
  lacksOneDate,
  mayLeaveAtCheckIn,
  reachesTooFar,
  sharesItsDay,
} from './borrowing';
import type { Evidence } from './evidence';
import { isSamePlace, Precision, type Place } from './gazetteer';
import { keepsOrder } from './layouts';
import type { Leg } from './legs';
import { countWithin, firstFrom, within, type Span } from './scanner';
import { BY_LAND, CONFIRMED, DURATION_BEFORE, IN_UTC, WITH_A_STOP } from './vocabulary';

// What was read agrees with the map, the clocks and the text's own labels.

const STATUS_CELL = new RegExp(`${CONFIRMED.source}|(?<= )(?:OK|HK\\d?)\\b(?! {1,2}\\d{3})`, 'gi');
const STATUS_COLUMN = /^(?=.{0,120}\b(?:dep|from)).{0,160}(?: {2}|\| )status(?: {2}| \||$)/im;
const OTHER_GOOD_STATUS = /\b(?:booked|ticketed|issued|open|scheduled|on time)\b/i;
const SLOW_KM_A_MINUTE = 10;
const ROAD_KM_A_MINUTE = 1.5;
const LONG_TAXI_MINUTES = 65;
/** A journey of four flights has eight ends. */
const ENDS_IN_A_JOURNEY = 8;

/** When it leaves and lands, in minutes. */
function endsOf({ fields }: Leg): number[] {
  return [
    [fields.from, fields.departureDate, fields.departureTime],
    [fields.to, fields.arrivalDate, fields.arrivalTime],
  ].map(([code, date, time]) => {
    const zone = findAirport(code ?? '')?.zone;
    return zone && date && time ? Date.parse(nearestInstant(`${date}T${time}`, zone)) / MINUTE_MS : NaN;
  });
}

/** Of each flight, wait and journey, in minutes. */
export function lengthsOf(legs: Leg[]): Set<number> {
  const ends = legs.flatMap(endsOf);
  return new Set(
    ends.flatMap((start, index) =>
      ends.slice(index + 1, index + ENDS_IN_A_JOURNEY).map((end) => end - start),
    ),
  );
}

function wrongLengths({ clues: { scanner, lengths }, legs }: Evidence): string[] {
  const known = lengthsOf(legs);
  if (known.has(NaN)) return [];
  return lengths
    .filter(
      (length) =>
        !known.has(length.value) &&
        DURATION_BEFORE.test(scanner.before(length, 40)) &&
        !/minim|least|mindest/i.test(scanner.before(length, 40)),
    )
    .slice(0, WITH_A_STOP.test(scanner.plain) ? 0 : 1)
    .map((length) => `It gives a length of ${scanner.written(length)}, which does not fit its times.`);
}

/** The plan allows for a stop on the way. A text has to say that there is one, or how long it all takes. */
function isTooSlow({ clues: { scanner, lengths } }: Evidence, leg: Leg): boolean {
  const [from, to] = [findAirport(leg.fields.from ?? ''), findAirport(leg.fields.to ?? '')];
  const [leaves = NaN, lands = NaN] = endsOf(leg);
  const [start, end] = [Math.max(0, leg.start - 160), leg.end + 160];
  return (
    !!from &&
    !!to &&
    lands - leaves > kilometresBetween(from, to) / SLOW_KM_A_MINUTE + LONG_TAXI_MINUTES &&
    !within(lengths, start, end).some(({ value }) => value === lands - leaves) &&
    !WITH_A_STOP.test(scanner.plain.slice(start, end))
  );
}

/** Each flight leaves from where the last one landed, and the last goes home, so none can be missing. */
export function isRoundTrip(flights: Pick<FlightFields, 'from' | 'to'>[]): boolean {
  const cityOf = (code?: string | null): Place => ({ codes: code ? [code] : [], precision: Precision.city });
  return (
    flights.length > 1 &&
    flights.every(({ from }, index) => isSamePlace(cityOf(from), cityOf(flights.at(index - 1)?.to)))
  );
}

/** It lands where the text's own route starts, and no flight takes that route. */
function mayBeReversed({ clues: { places }, legs }: Evidence, { places: [from, to], fields }: Leg): boolean {
  if (from?.role === 'arrival' && to?.role === 'departure') return true;
  const onward = to?.role === 'departure' && firstFrom(places, to.end);
  const isWritten = !!from && !!onward && onward.role === 'arrival' && isSamePlace(onward.value, from.value);
  return isWritten && !legs.some((other) => other.fields.from === fields.to);
}

const FAULTS: [(evidence: Evidence, leg: Leg) => boolean, string][] = [
  [isTooSlow, 'takes longer than a direct flight would'],
  [mayLeaveAtCheckIn, 'may have its check-in time in place of its departure'],
  [hasRivalDate, 'has one date above it and another beneath'],
  [lacksOneDate, 'flies overnight, and its one date may be the day that it lands'],
  [sharesItsDay, 'comes back on the day of the flight out'],
  [reachesTooFar, 'has a number or an airport that may not be its own'],
  [borrowsACity, 'has a city that may not be its own'],
  [mayBeReversed, 'may go the other way'],
  [({ clues }, leg) => BY_LAND.test(clues.scanner.excerpt(leg)), 'may be a train or a coach'],
];

/** Where each flight has its status, one that lacks "confirmed" has some other, in words that may not be known. */
function lackingStatus({ clues: { scanner }, legs, statuses }: Evidence): string[] {
  const [first, last] = [legs[0], legs.at(-1)];
  if (!first || !last || statuses.some((status) => status !== 'confirmed')) return [];
  const marks = scanner.find(STATUS_CELL, (_, { start }) => start > first.start - 80 || null, scanner.plain);
  if (
    STATUS_COLUMN.test(scanner.plain.slice(Math.max(0, first.start - 160), first.start)) &&
    marks.length === 0 &&
    !OTHER_GOOD_STATUS.test(scanner.excerpt(first))
  )
    return ['Its column of statuses does not say "confirmed".'];
  // One beneath them all is for them all.
  const isAmongFlights = countWithin(marks, first.start, last.end + scanner.after(last, 40).length) > 0;
  return isAmongFlights && marks.length < legs.filter(({ flight }) => flight).length
    ? ['It marks only some of its flights as confirmed.']
    : [];
}

/** Nobody takes both, so they are offers, an old flight and a new, or misread. */
function excludeEachOther(first: Leg, next: Leg, home?: string | null): boolean {
  const [from, alsoFrom] = [first.places[0], next.places[0]];
  if (first.isWhole && next.isWhole && from && alsoFrom && isSamePlace(from.value, alsoFrom.value))
    // Unless the second goes home, after a stretch by land.
    if (next.fields.to !== home) return true;
  const [[left = NaN, landed = NaN], [leaves = NaN, lands = NaN]] = [endsOf(first), endsOf(next)];
  const [stop, start] = [findAirport(first.fields.to ?? ''), findAirport(next.fields.from ?? '')];
  if (stop && start && leaves > landed)
    return kilometresBetween(stop, start) > (leaves - landed) * ROAD_KM_A_MINUTE;
  return leaves <= landed && (first.fields.to === next.fields.from || lands >= left);
}

export function disagreements(evidence: Evidence): Doubt[] {
  const {
    clues: { scanner },
    legs,
    statuses,
  } = evidence;
  const messages = [...wrongLengths(evidence), ...lackingStatus(evidence)];
  for (const leg of legs.filter(({ isWhole }) => isWhole))
    for (const [isFaulty, words] of FAULTS)
      if (isFaulty(evidence, leg)) messages.push(`${leg.fields.flightNumber ?? 'One leg'} ${words}.`);
  if (!keepsOrder(evidence.clues, legs))
    messages.push('Its flight numbers may belong with each other’s times.');
  const isInUtc = (time: Span | undefined): boolean =>
    !!time && /^(?:Z| \(?UTC)\b(?! ?[+-] ?\d\d?(?!\d|:[1-5]))/.test(scanner.after(time, 14));
  if (IN_UTC.test(scanner.plain) || legs.some(({ times }) => times.some(isInUtc)))
    messages.push("Its times are in UTC, and were read as the airports' own.");
  const confirmed = legs.filter((_, index) => statuses[index] === 'confirmed');
  confirmed.forEach((leg, index) => {
    const before = confirmed[index - 1];
    if (before && excludeEachOther(before, leg, confirmed[0]?.fields.from))
      messages.push(
        `One person cannot take both flights: ${distinct([before.fields.flightNumber, leg.fields.flightNumber]).join(', ')}.`,
      );
  });
  return messages.map((message) => unclear('flights', message));
}
