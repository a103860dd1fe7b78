import { addDays, daysBetween, MINUTE_MS } from '@crew-travel/contract/time/time';
import { distinct, unclear, type Doubt, type FlightFields } from '../reading/reading';
import { landingOf, type Landing } from '../reading/segments';
import type { Clue, Clues, Ends, Role } from './clues';
import { isNear, type WrittenDate } from './dates';
import type { WrittenFlight } from './flightNumbers';
import { isSamePlace, Precision, reachableFrom, type Place } from './gazetteer';
import { airportsOf, placesOf, startsMidRoute, type Side } from './legPlaces';
import {
  countWithin,
  covering,
  firstFrom,
  indexFrom,
  lastBefore,
  within,
  type Found,
  type Span,
} from './scanner';
import type { WrittenTime } from './times';

/** Where a text puts a flight's times, seen from its number; and its airports and date, seen from its departure time. */
export interface Layout {
  times: Side;
  places: Side | 'route';
  date: 'before' | 'after';
}

/** One mention of a flight, read by one layout. */
export interface Leg extends Span {
  flight: Found<WrittenFlight> | undefined;
  times: Ends<WrittenTime>;
  places: Ends<Place>;
  dates: Ends<WrittenDate>;
  fields: FlightFields;
  doubts: Doubt[];
  /** Everything is there, and the times fit the route. */
  isWhole: boolean;
  /** Grows with what is found, fits and agrees with its label; falls with how far apart it all stands. */
  score: number;
}

const MAX_STEPS = 60;
const COST_A_STEP = 0.25;

function agreement([first, second]: Ends<unknown>): number {
  const points = (role: Role | undefined, wanted: Role): number => (!role ? 0 : role === wanted ? 1 : -8);
  return points(first?.role, 'departure') + points(second?.role, 'arrival');
}

function timesOf(
  { scanner, times, flights }: Clues,
  flight: Found<WrittenFlight>,
  side: Side,
): Ends<WrittenTime> {
  const at = indexFrom(times, flight.start) - { after: 0, around: 1, before: 2 }[side];
  const isItsOwn = (time: Span | undefined, neighbour: Span): boolean => {
    if (!time || scanner.distance(time, neighbour) > MAX_STEPS) return false;
    const { start, end } = covering(time, flight);
    return within(flights, start, end).every(({ value }) => value.number === flight.value.number);
  };
  const [first, second] = [times[at], times[at + 1]];
  if (
    first &&
    second &&
    isItsOwn(first, side === 'before' ? second : flight) &&
    isItsOwn(second, side === 'after' ? first : flight)
  ) {
    if (first.role !== 'arrival' && second.role !== 'departure') return [first, second];
  }
  const only = side === 'before' ? second : first;
  return !isItsOwn(only, flight) ? [] : only?.role === 'arrival' ? [undefined, only] : [only];
}

/** Too far for the two ends of one flight. */
function areDaysApart(a: Clue<WrittenDate>, b: Clue<WrittenDate>): boolean {
  return Math.abs(daysBetween(a.value.dates[0] ?? '', b.value.dates[0] ?? '')) > 2;
}

function datesOf(
  { scanner, dates, times }: Clues,
  [leaves, lands]: Ends<WrittenTime>,
  anchor: Span,
  leg: Span,
  side: Layout['date'],
): Ends<WrittenDate> {
  const at = indexFrom(dates, anchor.start) - Number(side === 'before');
  const [earlier, date] = [dates[at - 1], dates[at]];
  if (!date || scanner.distance(date, leg) > MAX_STEPS) return [];
  // The last day of a ticket's validity may stand between the two ends.
  const later =
    dates
      .slice(at + 1, at + 3)
      .find((other) => other.start < (lands?.start ?? 0) && !areDaysApart(date, other)) ?? dates[at + 1];
  // The times of the whole journey may stand between a date and its first flight.
  const headsJourney = firstFrom(times, date.end)?.value.time === leaves?.value.time;
  if (
    countWithin(times, date.end, anchor.start) > (headsJourney ? 2 : 0) ||
    countWithin(times, leg.end, date.start) > 0
  )
    return [];
  if (
    side === 'before' &&
    date.role === 'arrival' &&
    earlier?.role === 'departure' &&
    countWithin(times, earlier.end, anchor.start) === 0
  )
    return [earlier, date];
  const areColumns = (a: Clue<WrittenDate>, b: Clue<WrittenDate>): boolean =>
    countWithin(times, a.end, b.start) === 0 &&
    scanner.distance(a, b) <= (scanner.lineOf(a) === scanner.lineOf(b) ? 6 : 3) &&
    !areDaysApart(a, b);
  const isInside = !!later && !!leaves && !!lands && later.start > leaves.start && later.start < lands.start;
  // The same day on the line above may close the row before, so it does not say when this flight lands.
  const isRepeated =
    !!earlier &&
    earlier.value.dates[0] === date.value.dates[0] &&
    scanner.lineOf(earlier) < scanner.lineOf(date) &&
    scanner.lineOf(date) === scanner.lineOf(leg);
  const landsLater = !!lands?.value.daysLater && earlier?.value.dates[0] === date.value.dates[0];
  if (side === 'before' && earlier && !isInside && !isRepeated && !landsLater && areColumns(earlier, date))
    return [earlier, date];
  if (!later || !lands || later.role === 'departure') return [date];
  const follows =
    countWithin(times, lands.end, later.start) === 0 &&
    scanner.distance(lands, later) <=
      (later.role
        ? areDaysApart(date, later)
          ? 3
          : 16
        : side === 'after'
          ? scanner.distance(anchor, date) + 1
          : 0);
  return isInside || follows ? [date, later] : [date];
}

function standsWithArrival(
  { scanner }: Clues,
  date: Span | undefined,
  [leaves, lands]: Ends<WrittenTime>,
): boolean {
  return (
    !!date &&
    !!leaves &&
    !!lands &&
    date.start < lands.start &&
    scanner.distance(date, lands) < scanner.distance(date, leaves)
  );
}

/** An onward flight with no date of its own leaves on the day that the one before it lands. */
function connectingDate(
  previous: Leg | undefined,
  [from, to]: Ends<Place>,
  time: string | null,
): string | null {
  const [start, stop] = previous?.places ?? [];
  const { arrivalDate = null, arrivalTime } = previous?.fields ?? {};
  if (!start || !stop || !from || !to || !arrivalTime || !time) return null;
  const isOnward =
    isSamePlace({ ...stop.value, precision: Precision.city }, from.value) &&
    !isSamePlace(start.value, to.value);
  return isOnward && time > arrivalTime ? arrivalDate : null;
}

function doubtsOf(
  { scanner, dates, times: allTimes }: Clues,
  times: Ends<WrittenTime>,
  places: Ends<Place>,
  airports: string[][],
  [date, landingDate]: Ends<WrittenDate>,
): Doubt[] {
  const doubts: Doubt[] = [];
  (['from', 'to'] as const).forEach((field, end) => {
    const [place, codes = []] = [places[end], airports[end]];
    if (place && codes.length > 1)
      doubts.push(unclear(field, `"${scanner.written(place)}" can mean more than one airport.`, codes));
  });
  (['departureTime', 'arrivalTime'] as const).forEach((field, end) => {
    const time = times[end];
    if (time?.value.lacksHalf) doubts.push(unclear(field, `${scanner.written(time)} has no am or pm.`));
  });
  if (date?.value.doubt) doubts.push(unclear('departureDate', date.value.doubt, date.value.dates));
  if (date && times[0]?.value.daysLater)
    doubts.push(
      unclear('departureDate', `It leaves at ${scanner.written(times[0])}, which may be a later day.`),
    );
  // "1 Jul - 5 Jul" is the whole trip.
  const rival = date && lastBefore(dates, date.start);
  if (
    date &&
    rival &&
    !landingDate &&
    scanner.distance(rival, date) <= 2 &&
    countWithin(allTimes, rival.end, date.start) === 0
  ) {
    const choices = distinct([...rival.value.dates, ...date.value.dates]);
    if (choices.length > 1)
      doubts.push(unclear('departureDate', 'Two dates stand beside this flight.', choices));
  }
  return doubts;
}

/** `subject` is a flight number, or the two times of a flight whose number was not found. */
export function readLeg(
  clues: Clues,
  subject: Found<WrittenFlight> | Ends<WrittenTime>,
  layout: Layout,
  previous?: Leg,
): Leg {
  const { scanner } = clues;
  const [flight, times] = Array.isArray(subject)
    ? [undefined, subject]
    : [subject, timesOf(clues, subject, layout.times)];
  const core = covering(flight, ...times);
  const anchor = times[0] ?? core;
  const places = placesOf(clues, anchor, core, layout.places);
  const body = covering(core, ...places);
  const dates = datesOf(clues, times, anchor, body, layout.date);
  const [starts = [], ends = []] = [0, 1].map((end) => airportsOf(clues, places[end], body));
  const [origins, destinations] = [reachableFrom(ends, starts), reachableFrom(starts, ends)];

  const [departureTime = null, arrivalTime = null] = times.map((time) => time?.value.time);
  const departureDate =
    dates[0]?.value.dates[0] ??
    (layout.date === 'before' ? connectingDate(previous, places, departureTime) : null);
  // Where both times have a "+1", each counts from the day on which the journey starts.
  const [leavesLater, landsLater] = times.map((time) => time?.value.daysLater);
  const daysLater = landsLater && landsLater - (leavesLater ?? 0);
  const arrivalDate =
    dates[1]?.value.dates[0] ?? (departureDate && daysLater ? addDays(departureDate, daysLater) : null);
  const when = { departureDate: departureDate ?? clues.near, departureTime, arrivalDate, arrivalTime };

  const routes = origins.flatMap((from) =>
    destinations.map((to) => ({ from, to, landing: landingOf({ from, to, ...when }) })),
  );
  const lengths = within(clues.lengths, body.start - 40, body.end + 160).map(
    ({ value }) => value * MINUTE_MS,
  );
  const isAsLong = (landing: Landing | null): boolean => !!landing && lengths.includes(landing.flyingMs);
  const fitting = routes.filter(({ landing }) => landing && !landing.misfit);
  const proved = fitting.filter(({ landing }) => isAsLong(landing));
  const likely = proved.length > 0 ? proved : fitting;
  const airports =
    likely.length > 0
      ? [distinct(likely.map(({ from }) => from)), distinct(likely.map(({ to }) => to))]
      : [origins, destinations];
  const [from = null, to = null] = airports.map((codes) => (codes.length === 1 ? codes[0] : null));

  const clocks = times[0] ? covering(...times) : core;
  const steps = [
    flight ? scanner.distance(flight, covering(clocks, ...places, ...dates)) : 0,
    times[0] && times[1] ? scanner.distance(times[0], times[1]) / 2 : 0,
    ...places.map((place, end) => (place ? Math.min(scanner.distance(place, times[end] ?? core), 12) : 0)),
    dates[0] ? Math.min(scanner.distance(dates[0], body), 20) : 0,
  ];
  const skipsAnAirport = within(clues.places, body.start, body.end).some(
    ({ value }) =>
      value.precision > Precision.city && !places.some((end) => end && isSamePlace(end.value, value)),
  );
  const points = [
    8 * [...times, ...places, departureDate].filter(Boolean).length,
    fitting.length > 0 ? 10 : routes.some(({ landing }) => landing) ? -6 : 0,
    proved.length > 0 ? 2 : 0,
    fitting.length > 0 && dates[1] ? 1 : 0,
    standsWithArrival(clues, dates[0], times) ? -4 : 0,
    skipsAnAirport ? -3 : 0,
    scanner.plain.slice(core.end, places[0]?.start ?? 0).includes('\n\n') ? -2 : 0,
    startsMidRoute(clues, places) ? -4 : 0,
    departureDate && isNear(departureDate, clues.near) ? 3 : 0,
    agreement(times) + agreement(places) + agreement(dates),
    ...steps.map((count) => -COST_A_STEP * count),
  ];
  return {
    ...covering(body, ...dates),
    flight,
    times,
    places,
    dates,
    fields: {
      flightNumber: flight?.value.number ?? null,
      from,
      to,
      ...when,
      departureDate,
      arrivalDate: departureDate && (likely[0]?.landing?.date ?? arrivalDate),
    },
    doubts: doubtsOf(clues, times, places, airports, dates),
    isWhole: fitting.length > 0 && !!departureDate,
    score: points.reduce((sum, part) => sum + part, 0),
  };
}
