import { distinct, unclear } from '../reading/reading';
import { FIELD_WORDS, NEEDED_FIELDS } from '../reading/segments';
import type { Clues } from './clues';
import { isSamePlace } from './gazetteer';
import type { Side } from './legPlaces';
import { readLeg, type Layout, type Leg } from './legs';
import { firstFrom, inOrder, lastBefore, type Found, type Span } from './scanner';
import { CURRENT, FORMER } from './vocabulary';

// A text lays out each of its flights in the same way. So the whole text is read by every layout, and the reading
// in which most is found, fits and connects wins. Where another comes close and differs, that is a doubt.

const SIDES: Side[] = ['after', 'around', 'before'];
const LAYOUTS: Layout[] = SIDES.flatMap((times) =>
  [...SIDES, 'route' as const].flatMap((places) =>
    (['before', 'after'] as const).map((date) => ({ times, places, date })),
  ),
);
const TOO_CLOSE_TO_CALL = 1;

export interface ChosenLeg extends Leg {
  /** Under a heading such as "Your original flight". */
  isFormer: boolean;
}

/** Each way in which each mention's date and times can be read. */
type Readings = Set<string>;
const readingKey = (mention: Span | undefined, { fields }: Leg): string =>
  `${mention?.start} ${fields.departureDate} ${fields.departureTime} ${fields.arrivalTime}`;

interface Attempt {
  legs: ChosenLeg[];
  score: number;
}

function withRival(leg: ChosenLeg, rival: Leg, message: (words: string) => string): ChosenLeg {
  const doubts = NEEDED_FIELDS.flatMap((field) => {
    const choices = distinct([leg.fields[field], rival.fields[field]]);
    const isNew = choices.length > 1 && !leg.doubts.some((doubt) => doubt.field === field);
    return isNew ? [unclear(field, message(FIELD_WORDS[field]), choices)] : [];
  });
  return { ...leg, doubts: [...leg.doubts, ...doubts] };
}

function isSameEnd(a: Leg, endOfA: number, b: Leg, endOfB: number): boolean {
  const [first, second] = [a.places[endOfA], b.places[endOfB]];
  return !!first && !!second && isSamePlace(first.value, second.value);
}

/** A flight is often mentioned again, in a subject or beside a seat. Its best mention stands for it. */
function oneForEachFlight(
  { scanner, flights }: Clues,
  mentions: ChosenLeg[],
  readings: Readings,
): ChosenLeg[] {
  const byFlight = new Map<string, ChosenLeg[]>();
  // "IB756, IB1759" has the times of the whole journey.
  const isInAList = ({ flight }: Leg): boolean =>
    !!flight &&
    [lastBefore(flights, flight.start), firstFrom(flights, flight.end)].some(
      (other) => other && scanner.distance(other, flight) <= 1,
    );
  const usedTimes = new Set<Span | undefined>();
  for (const leg of [...mentions].sort((a, b) => b.score - a.score)) {
    const key = `${leg.fields.flightNumber} ${leg.isFormer}`;
    const [best, ...stops] = byFlight.get(key) ?? [];
    const standsAlone = leg.isWhole && !leg.times.some((time) => usedTimes.has(time));
    // A summary may be laid out in another way than the details that it repeats.
    if (best && (!standsAlone || isInAList(leg) || readings.has(readingKey(leg.flight, best)))) continue;
    leg.times.forEach((time) => usedTimes.add(time));
    if (!best) byFlight.set(key, [leg]);
    // One number can carry on from a stop.
    else if (stops.length === 0 && isSameEnd(best, 1, leg, 0) !== isSameEnd(leg, 1, best, 0))
      byFlight.set(key, [best, leg]);
    else
      byFlight.set(key, [
        withRival(best, leg, (words) => `This flight is given twice, each time with another ${words}.`),
        ...stops,
      ]);
  }
  return [...byFlight.values()].flat().sort((a, b) => (a.flight?.start ?? 0) - (b.flight?.start ?? 0));
}

function pointsForFollowing(previous: ChosenLeg, leg: ChosenLeg): number {
  const sharesTime = leg.times.some((time) => time && previous.times.includes(time));
  if (sharesTime) return -30;
  if (previous.isFormer !== leg.isFormer) return 0;
  const [lands, leaves] = [previous.fields, leg.fields];
  const isInOrder =
    !!lands.arrivalDate &&
    !!leaves.departureDate &&
    `${lands.arrivalDate}${lands.arrivalTime}` < `${leaves.departureDate}${leaves.departureTime}`;
  const sharesRoute = !!leg.places[0] && leg.places[0] === previous.places[0];
  const sharesPlace = leg.places.some((place) => place && previous.places.includes(place));
  return (
    2 * Number(isSameEnd(previous, 1, leg, 0)) +
    2 * Number(isInOrder) -
    10 * Number(sharesRoute) -
    3 * Number(sharesPlace)
  );
}

function readMentions(clues: Clues, layout: Layout, eras: Found<boolean>[]): ChosenLeg[] {
  let previous: Leg | undefined;
  return clues.flights.map((flight) => {
    const leg = readLeg(clues, flight, layout, previous);
    if (leg.isWhole) previous = leg;
    return { ...leg, isFormer: lastBefore(eras, (leg.times[0] ?? flight).start)?.value ?? false };
  });
}

/** A summary, the details and a table of seats give the numbers in one order, so the first mentions must too. */
export function keepsOrder({ flights }: Clues, legs: ChosenLeg[]): boolean {
  const read = distinct(legs.filter(({ isWhole }) => isWhole).map(({ fields }) => fields.flightNumber));
  const isRead = new Set(read);
  const written = distinct(flights.map(({ value }) => value.number)).filter((number) => isRead.has(number));
  return legs.some(({ isFormer }) => isFormer) || written.join() === read.join();
}

function attempt(clues: Clues, legs: ChosenLeg[]): Attempt {
  const score = legs.reduce((sum, leg, index) => {
    const before = legs[index - 1];
    return sum + leg.score + (before ? pointsForFollowing(before, leg) : 0);
  }, 0);
  const lastWritten = new Map<string | null, number>(
    clues.dates.flatMap(({ start, value }) => value.dates.map((day) => [day, start] as const)),
  );
  // A date that stands only above a flight is not the day on which it lands.
  const days = legs.flatMap(({ start, fields: { departureDate, arrivalDate } }) => [
    lastWritten.has(departureDate) ? departureDate : null,
    (lastWritten.get(arrivalDate) ?? -1) >= start ? arrivalDate : null,
  ]);
  return { legs, score: score + 2 * distinct(days).length - (keepsOrder(clues, legs) ? 0 : 10) };
}

/** Two times that fit two airports are a flight, even where no number was found for it. */
function legsWithoutNumber(clues: Clues, known: Leg[]): ChosenLeg[] {
  const clocks = new Set(known.flatMap(({ fields }) => [fields.departureTime, fields.arrivalTime]));
  const legs: ChosenLeg[] = [];
  for (let index = 0; index + 1 < clues.times.length; index++) {
    const [leaves, lands] = [clues.times[index], clues.times[index + 1]];
    if (!leaves || !lands || clocks.has(leaves.value.time) || clocks.has(lands.value.time)) continue;
    if (clues.scanner.distance(leaves, lands) > 20) continue;
    const [best] = LAYOUTS.filter(({ times }) => times === 'after')
      .map((layout) => readLeg(clues, [leaves, lands], layout, legs.at(-1)))
      .sort((a, b) => b.score - a.score);
    if (!best?.isWhole || known.some(({ places }) => places.some((place) => best.places.includes(place))))
      continue;
    legs.push({ ...best, isFormer: false });
    index++;
  }
  return legs;
}

export function chooseLegs(clues: Clues): ChosenLeg[] {
  const [former, current] = [
    clues.scanner.find(FORMER, () => true),
    clues.scanner.find(CURRENT, () => false),
  ];
  const eras = former.length > 0 && current.length > 0 ? inOrder(former, current) : [];
  const byLayout = LAYOUTS.map((layout) => readMentions(clues, layout, eras));
  const readings = new Set(byLayout.flat().map((leg) => readingKey(leg.flight, leg)));
  const [best, ...others] = byLayout
    .map((mentions) => attempt(clues, oneForEachFlight(clues, mentions, readings)))
    .sort((a, b) => b.score - a.score);
  if (!best) return [];
  const rivals = others
    .filter(({ score }) => best.score - score < TOO_CLOSE_TO_CALL)
    .map(({ legs }) => new Map(legs.map((leg) => [leg.flight, leg])));
  const legs = best.legs.map((leg) =>
    rivals.reduce(
      (doubted, byFlight) =>
        withRival(
          doubted,
          byFlight.get(leg.flight) ?? leg,
          (words) => `The ${words} can be read in two ways.`,
        ),
      leg,
    ),
  );
  return inOrder(legs, legsWithoutNumber(clues, legs));
}
