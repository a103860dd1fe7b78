import { distinct, unclear, type Doubt, type Status } from '../reading/reading';
import type { Clues } from './clues';
import { isNear } from './dates';
import { isSamePlace, Precision } from './gazetteer';
import type { Leg } from './legs';
import { firstFrom, indexFrom, lastBefore, type Span } from './scanner';
import { nameWords, type Travellers } from './travellers';
import { BY_LAND, IN_UTC, NOT_A_CONFIRMATION } from './vocabulary';

// Signs, once the flights are read, that something was misread or left out.

const BESIDE_STEPS = 12;
const ASKING_PRICE = /(?:\d| {2})\W{0,3}(?:from|ab|desde) (?:only )?[£€$] ?\d/i;

/** Times, dates and airports that stand with a flight, and that no flight accounts for. */
function strays({ scanner, times, dates, places, near }: Clues, legs: Leg[]): string[] {
  const read = new Set(
    legs.flatMap(({ fields, doubts }) => [
      ...Object.values(fields),
      ...doubts.flatMap(({ choices }) => choices),
    ]),
  );
  const isBeside = (clue: Span, steps: number): boolean =>
    [lastBefore(legs, clue.start), firstFrom(legs, clue.start)].some(
      (leg) => leg?.isWhole && scanner.distance(leg, clue) <= steps,
    );
  const unread = [
    ...times.filter(
      (time) => !read.has(time.value.time) && isBeside(time, time.role ? Infinity : BESIDE_STEPS),
    ),
    ...dates.filter(
      (date) =>
        date.value.dates.every((day) => !read.has(day) && isNear(day, near)) &&
        isBeside(date, date.role ? Infinity : BESIDE_STEPS),
    ),
    ...places.filter(
      (place) =>
        place.value.precision > Precision.city &&
        !place.value.codes.some((code) => read.has(code)) &&
        isBeside(place, 0),
    ),
  ];
  return distinct(unread.map((clue) => scanner.written(clue))).slice(0, 6);
}

/** Nobody takes both, so they are offers, or an old flight and a new. */
function excludeEachOther(a: Leg, b: Leg): boolean {
  const [from, alsoFrom] = [a.places[0], b.places[0]];
  return a.isWhole && b.isWhole && !!from && !!alsoFrom && isSamePlace(from.value, alsoFrom.value);
}

function leavesTooSoon({ fields: first }: Leg, { fields: next }: Leg): boolean {
  const isKnown =
    !!first.to &&
    first.to === next.from &&
    !!first.arrivalDate &&
    !!first.arrivalTime &&
    !!next.departureDate &&
    !!next.departureTime;
  return (
    isKnown && `${next.departureDate}${next.departureTime}` <= `${first.arrivalDate}${first.arrivalTime}`
  );
}

/** It lands where the text's own route starts, and no flight takes that route. */
function mayBeReversed({ places }: Clues, legs: Leg[], { places: [from, to], fields }: Leg): boolean {
  const onward = to?.role === 'departure' && firstFrom(places, to.end);
  const isWritten = !!from && !!onward && onward.role === 'arrival' && isSamePlace(onward.value, from.value);
  return isWritten && !legs.some((other) => other.fields.from === fields.to);
}

/** Names that stand between the flights, and not the same names each time, may each have flights of their own. */
function mayTravelApart({ times, scanner }: Clues, legs: Leg[], { names, mentions }: Travellers): boolean {
  // "(Pavel only)"
  const words = new Set(names.length > 1 && legs.length > 1 ? names.flatMap(nameWords) : []);
  const asides = legs.flatMap((leg) => [
    scanner.before(leg, 40, scanner.rest),
    scanner.after(leg, 40, scanner.rest),
  ]);
  if (asides.flatMap(nameWords).some((word) => word.length > 2 && words.has(word))) return true;
  const clocks = new Set(legs.map(({ fields }) => fields.departureTime));
  const departures = legs.length > 1 ? times.filter(({ value }) => clocks.has(value.time)) : [];
  const byGap = new Map<number, Set<string>>();
  for (const { start, value } of mentions) {
    const gap = indexFrom(departures, start);
    byGap.set(gap, (byGap.get(gap) ?? new Set<string>()).add(value));
  }
  return [...byGap].some(([gap, named]) => gap > 0 && gap < departures.length && named.size < names.length);
}

export function leftoverDoubts(
  clues: Clues,
  legs: Leg[],
  statuses: Status[],
  travellers: Travellers,
): Doubt[] {
  const doubts: Doubt[] = [];
  const unread = strays(clues, legs);
  if (unread.length > 0)
    doubts.push(
      unclear(
        'flights',
        `It also gives ${unread.join(', ')}, which fits none of the flights that were read.`,
      ),
    );
  if (mayTravelApart(clues, legs, travellers))
    doubts.push(
      unclear('travellers', 'It names several people, who may not all be on every flight.', travellers.names),
    );
  const { scanner } = clues;
  const request =
    scanner.find(
      NOT_A_CONFIRMATION,
      (_, span) => span.start < (legs.at(-1)?.end ?? -Infinity) + 80 || null,
    )[0] ?? legs.find((leg) => ASKING_PRICE.test(scanner.excerpt(leg)));
  if (request)
    doubts.push(unclear('status', `This may not be a confirmation: "${scanner.excerpt(request)}"`));
  for (const leg of legs.filter((one) => BY_LAND.test(scanner.excerpt(one))))
    doubts.push(unclear('flights', `${leg.fields.flightNumber ?? 'One leg'} may be a train or a coach.`));
  for (const { fields } of legs.filter((leg) => leg.isWhole && mayBeReversed(clues, legs, leg)))
    doubts.push(unclear('flights', `${fields.flightNumber ?? 'One leg'} may go the other way.`));
  const isInUtc = (time: Span | undefined): boolean =>
    !!time && /^(?:Z| \(?UTC)\b(?! ?[+-] ?\d\d?(?!\d|:[1-5]))/.test(scanner.after(time, 14));
  if (legs.length > 0 && (IN_UTC.test(scanner.plain) || legs.some(({ times }) => times.some(isInUtc)))) {
    doubts.push(unclear('flights', "Its times are in UTC, and were read as the airports' own."));
  }
  const confirmed = legs.filter((_, index) => statuses[index] === 'confirmed');
  confirmed.forEach((leg, index) => {
    const before = confirmed[index - 1];
    if (!before || !(excludeEachOther(before, leg) || leavesTooSoon(before, leg))) return;
    const numbers = distinct([before.fields.flightNumber, leg.fields.flightNumber]);
    doubts.push(unclear('flights', `One person cannot take both flights: ${numbers.join(', ')}.`, numbers));
  });
  return doubts;
}
