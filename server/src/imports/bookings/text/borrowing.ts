import type { Evidence } from './evidence';
import { isSamePlace, Precision } from './gazetteer';
import type { Leg } from './legs';
import { countWithin, firstFrom, lastBefore, within } from './scanner';
import { ARRIVAL, AT_THE_AIRPORT, DEPARTURE } from './vocabulary';

// Where a flight's own time, date, airport or number is not recognised, the nearest other one stands in. These are the signs.

const STEPS_TO_OWN_DATE = 16;
const STEPS_TO_OWN_CITY = 8;
const TIME_OR_FULL_STOP =
  /\d[:h]\d\d|\d (?:min|hour)|[a-z]{4}\.\s|(?<![\d.])\d\d?\.\d\d(?![\d.])|(?<=\s)(?!20[23]\d)[0-2]\d[0-5][05]\s/;

/** Its date was taken from beneath it, while another leads its row, or the day on which it would land stands above. */
export function hasRivalDate(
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

/** A night flight has one date, after its departure or where the others have two, so that may be the day on which it lands. */
export function lacksOneDate({ clues, legs }: Evidence, { start, end, dates, times, fields }: Leg): boolean {
  const isOvernight = fields.arrivalDate !== fields.departureDate;
  const written: (string | null)[] = within(clues.dates, start - 120, end + 120).flatMap(
    ({ value }) => value.dates,
  );
  if (!isOvernight || written.includes(fields.arrivalDate) || times[1]?.value.daysLater) return false;
  return (dates[0]?.start ?? 0) > (times[0]?.start ?? 0) || legs.some((other) => other.dates[1]);
}

/** It comes back on the day that it went, and one of the two flights has no date plainly its own. */
export function sharesItsDay({ clues: { scanner }, legs }: Evidence, back: Leg): boolean {
  const { to, departureDate } = back.fields;
  const out = legs.find(
    ({ start, fields }) => start < back.start && fields.from === to && fields.departureDate === departureDate,
  );
  const [went, came, leaves] = [out?.dates[0], back.dates[0], out?.times[0]];
  if (!out || !went || !came || !leaves) return false;
  return (
    came.start < out.end ||
    scanner.lineOf(went) > scanner.lineOf(leaves) ||
    scanner.distance(went, leaves) > STEPS_TO_OWN_DATE
  );
}

/** Its number or its airport comes from among the passengers, or from another flight. */
export function reachesTooFar(
  { clues: { scanner }, travellers, legs }: Evidence,
  { flight, places: [from, to], times: [, lands] }: Leg,
): boolean {
  if (!from || !to || !lands) return false;
  const farthest = Math.max(from.start < lands.start ? to.start : 0, flight?.start ?? 0);
  // A ticket may give each row only the airport that it leaves, and end with a row for the last one.
  const isInColumn = ({ places: [start, stop], times }: Leg): boolean =>
    !!start &&
    !!stop &&
    !scanner.before(start) &&
    !scanner.before(stop) &&
    times.every((time) => time && scanner.lineOf(time) === scanner.lineOf(start)) &&
    scanner.lineOf(stop) === scanner.lineOf(start) + 1;
  return (
    countWithin(travellers.mentions, lands.end, farthest) > 0 ||
    (legs.some(({ places }) => places[0] === to) && !legs.every(isInColumn))
  );
}

/** A heading such as "Check-in" has no time before the departure, or the departure's own label comes after its time. */
export function mayLeaveAtCheckIn(
  { clues: { scanner } }: Evidence,
  { times: [leaves, lands] }: Leg,
): boolean {
  if (!leaves || !lands) return false;
  const isLabelled = leaves.role === 'departure';
  const isHeading = (line: string): boolean => {
    const at = /\d| [a-z]+ [a-z]+ [a-z]| (?:before|vor) /.test(line) ? -1 : line.search(AT_THE_AIRPORT);
    return at >= 0 && (line.search(DEPARTURE) > at || (!isLabelled && line.search(ARRIVAL) > at));
  };
  const lead =
    scanner.plain
      .slice(Math.max(0, leaves.start - 200), leaves.start)
      .split(TIME_OR_FULL_STOP)
      .at(-1) ?? '';
  const between = scanner.plain.slice(leaves.end, lands.start);
  const [beside = ''] = between.split(/[\n\d]/, 1);
  return (
    lead.split('\n').some(isHeading) ||
    (!isLabelled && beside.search(AT_THE_AIRPORT) >= 0 && between.search(DEPARTURE) >= 0)
  );
}

/** One end has its code. The other is a bare city that stands well apart, and whose code is nowhere. */
export function borrowsACity({ clues: { scanner, places } }: Evidence, leg: Leg): boolean {
  return leg.places.some((place, end) => {
    const [other, time] = [leg.places[1 - end], leg.times[end]];
    if (
      !place ||
      !time ||
      place.value.precision !== Precision.city ||
      other?.value.precision !== Precision.code
    )
      return false;
    const hasCode = places.some(
      ({ value }) => value.precision === Precision.code && isSamePlace(value, place.value),
    );
    return (
      !hasCode && Math.min(scanner.distance(place, time), scanner.distance(place, other)) > STEPS_TO_OWN_CITY
    );
  });
}
