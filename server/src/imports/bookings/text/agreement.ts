import { kilometresBetween } from '@crew-travel/contract/flights/distance';
import { MINUTE_MS, nearestInstant } from '@crew-travel/contract/time/time';
import { findAirport } from '../../../flightData/airports';
import { distinct, unclear, type Doubt } from '../reading/reading';
import type { Evidence } from './evidence';
import { isSamePlace } from './gazetteer';
import type { Leg } from './legs';
import { firstFrom, lastBefore, within, type Span } from './scanner';
import { BY_LAND, DURATION_BEFORE, IN_UTC, WITH_A_STOP } from './vocabulary';

// What was read agrees with the map, the clocks and the text's own labels.

const SLOW_KM_A_MINUTE = 10;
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

/** A stated length is that of a flight, a wait or a journey. */
function wrongLengths({ clues: { scanner, lengths }, legs }: Evidence): string[] {
  const ends = legs.flatMap(endsOf);
  if (ends.some(Number.isNaN)) return [];
  const spans = ends.flatMap((start, index) =>
    ends.slice(index + 1, index + ENDS_IN_A_JOURNEY).map((end) => end - start),
  );
  const known = new Set(spans);
  return lengths
    .filter((length) => !known.has(length.value) && DURATION_BEFORE.test(scanner.before(length, 40)))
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

/** It lands where the text's own route starts, and no flight takes that route. */
function mayBeReversed({ clues: { places }, legs }: Evidence, { places: [from, to], fields }: Leg): boolean {
  if (from?.role === 'arrival' && to?.role === 'departure') return true;
  const onward = to?.role === 'departure' && firstFrom(places, to.end);
  const isWritten = !!from && !!onward && onward.role === 'arrival' && isSamePlace(onward.value, from.value);
  return isWritten && !legs.some((other) => other.fields.from === fields.to);
}

/** Its date was taken from beneath it, while another leads its row, or the day on which it would land stands above. */
function hasRivalDate(
  { clues: { scanner, dates } }: Evidence,
  { start, flight, times, fields }: Leg,
): boolean {
  const [above, own, lands] = [lastBefore(dates, start), firstFrom(dates, start), times[1]];
  if (!above || !own || !lands || scanner.lineOf(own) <= scanner.lineOf(lands)) return false;
  // "29 Jun - 30 Jun" gives both days.
  const days: (string | null)[] = [above, lastBefore(dates, above.start)].flatMap((date) =>
    date && scanner.lineOf(date) === scanner.lineOf(above) ? date.value.dates : [],
  );
  const leadsItsRow = !!flight && scanner.lineOf(above) === scanner.lineOf(flight);
  return (leadsItsRow || days.includes(fields.arrivalDate)) && !days.includes(fields.departureDate);
}

const FAULTS: [(evidence: Evidence, leg: Leg) => boolean, string][] = [
  [isTooSlow, 'takes longer than a direct flight would'],
  [hasRivalDate, 'has one date above it and another beneath'],
  [mayBeReversed, 'may go the other way'],
  [({ clues }, leg) => BY_LAND.test(clues.scanner.excerpt(leg)), 'may be a train or a coach'],
];

/** Nobody takes both, so they are offers, or an old flight and a new. */
function excludeEachOther(first: Leg, next: Leg): boolean {
  const [from, alsoFrom] = [first.places[0], next.places[0]];
  if (first.isWhole && next.isWhole && from && alsoFrom && isSamePlace(from.value, alsoFrom.value))
    return true;
  const [[left = NaN, landed = NaN], [leaves = NaN, lands = NaN]] = [endsOf(first), endsOf(next)];
  return leaves <= landed && (first.fields.to === next.fields.from || lands >= left);
}

export function disagreements(evidence: Evidence): Doubt[] {
  const {
    clues: { scanner },
    legs,
    statuses,
  } = evidence;
  const messages = wrongLengths(evidence);
  for (const leg of legs.filter(({ isWhole }) => isWhole))
    for (const [isFaulty, words] of FAULTS)
      if (isFaulty(evidence, leg)) messages.push(`${leg.fields.flightNumber ?? 'One leg'} ${words}.`);
  const isInUtc = (time: Span | undefined): boolean =>
    !!time && /^(?:Z| \(?UTC)\b(?! ?[+-] ?\d\d?(?!\d|:[1-5]))/.test(scanner.after(time, 14));
  if (IN_UTC.test(scanner.plain) || legs.some(({ times }) => times.some(isInUtc)))
    messages.push("Its times are in UTC, and were read as the airports' own.");
  const confirmed = legs.filter((_, index) => statuses[index] === 'confirmed');
  confirmed.forEach((leg, index) => {
    const before = confirmed[index - 1];
    if (before && excludeEachOther(before, leg))
      messages.push(
        `One person cannot take both flights: ${distinct([before.fields.flightNumber, leg.fields.flightNumber]).join(', ')}.`,
      );
  });
  return messages.map((message) => unclear('flights', message));
}
