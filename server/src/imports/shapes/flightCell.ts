import { normaliseFlightNumber } from '@crew-travel/contract/plan/flightNumber';
import { readClock } from '@crew-travel/contract/time/typedClock';
import { airportZone } from '../../flightData/airports';
import { CODES_BY_NAME, flightNumberOf } from '../bookings/text/airlines';
import { REGULAR_AIRPORTS } from '../bookings/text/gazetteer';
import { airportsCalled } from '../items/airportNames';
import { isDate } from '../cells/dateColumn';
import type { Place } from '../importer/questions';
import type { ItemColumn } from '../items/layout';

/** What may share a cell, as in "1 Jul BA389 BRU-LHR 09:00-08:55". */
export type FlightWords = Record<
  'flights' | 'dates' | 'clocks' | 'airports' | 'terminals' | 'references' | 'seats',
  string[]
>;
type FlightColumn = ItemColumn | 'route' | 'airline';

/** TBC and TBD are airports too, but nobody races there. */
export const UNKNOWN = /^(?:[-–—?]+|n\/a|t\.?b\.?[acd]\.?)$/i;
const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*';
const DAY = '\\d\\d?(?:st|nd|rd|th)?';
const DATE = new RegExp(
  `(?<![\\w:.+])(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? )?(?:${[
    '\\d{4}-\\d\\d-\\d\\d',
    '\\d\\d?/\\d\\d?(?:/(?:20)?\\d\\d)?',
    '\\d\\d?\\.\\d\\d?\\.(?:(?:20)?\\d\\d)?',
    `${DAY}[ -]?${MONTH}(?:-?\\d\\d|[ -]?20\\d\\d)?`,
    `${MONTH} ${DAY}`,
  ].join('|')})(?![\\w:])`,
  'gi',
);
const DAYS_LATER = '(?: ?\\(?\\+ ?[12]\\b\\)?)?';
const CLOCK = new RegExp(`\\b\\d\\d?(?:[:.h]\\d\\d(?: ?[ap]m)?| ?[ap]m)\\b${DAYS_LATER}`, 'gi');
const BARE_CLOCK = new RegExp(`\\b\\d{4}\\b${DAYS_LATER}`, 'g');
const FLIGHT = /\b([a-z]{2,3}|[a-z]\d|\d[a-z])[ -]?(\d{1,4}[a-z]?)\b/gi;
const REFERENCE =
  /\b(?:(?:PNR|[Rr]ef|REF)[.:]? ?[A-Z\d]{5,8}|(?![A-Z\d]{2}\d{3}|[A-Z]{3}(?:\d{3}|[A-Z]{3}))[A-Z\d]{6})\b/g;
/** An offset looks like a second time. */
const WITH_OFFSET = /\+\d\d|utc|gmt|^\d{4}-\d\d-\d\d [\d:]+-/i;
const FILLER = /\b(?:dep|departs?|arr|arrives?|etd|eta|from|to|at|on|flight|flt|hrs)\b/gi;
const AIRLINE = new RegExp(`\\b(?:${[...CODES_BY_NAME.keys()].join('|')})\\b`, 'gi');

function flightNumberIn(text: string): string | null {
  const [, airline, number] = /^([a-z]{3})[ -]?(\d+[a-z]?)$/i.exec(text) ?? [];
  return airline && number ? flightNumberOf(airline.toUpperCase(), number) : normaliseFlightNumber(text);
}

/** Null if the cell says anything else as well, such as "cancelled". */
export function flightWordsIn(text: string): FlightWords | null {
  if (text.length > 200 || UNKNOWN.test(text) || WITH_OFFSET.test(text)) return null;
  let rest = text;
  function take(pattern: RegExp, read: (found: string) => string | false | null): string[] {
    const taken: string[] = [];
    rest = rest.replace(pattern, (found) => {
      const value = read(found);
      if (value) taken.push(value);
      return value ? '|' : found;
    });
    return taken;
  }
  const isAirport = (code: string): boolean =>
    !!airportZone(code) && !/^(?:TB[ACD]|DEP|ARR|ET[AD]|CXL)$/.test(code);
  const dates = take(DATE, (found) => isDate(found) && found);
  const clocks = take(CLOCK, (found) => readClock(found) && found);
  const terminals = take(/\b(?:T|Terminal )\d[A-Z]?\b(?! \d{1,3}\b)/g, (found) => found.replace(/^\D+/, ''));
  const references = take(REFERENCE, (found) => found.replace(/^(?:pnr|ref)[.:]? ?(?=.{5})/i, ''));
  const flights = take(FLIGHT, flightNumberIn);
  if (clocks.length === 0) clocks.push(...take(BARE_CLOCK, (found) => readClock(found) && found));
  rest = rest.replace(AIRLINE, '|').replace(/\b([A-Z]{3})([A-Z]{3})\b/, '$1 $2');
  const airports = take(/\b[A-Z]{3}\b/g, (code) => isAirport(code) && code);
  const seats = take(
    /\b(?:seat )?\d\d?[A-L]\b/gi,
    (found) => /^seat |[A-L]$/.test(found) && found.replace(/^\D+/, ''),
  );
  rest = rest.replace(FILLER, '|');
  if (flights.length > 0 && airports.length === 0)
    airports.push(...take(/\p{L}+(?: \p{L}+)*/gu, (name) => !!airportsCalled(name) && name));
  return /[\p{L}\d?]/u.test(rest) ? null : { flights, dates, clocks, airports, terminals, references, seats };
}

/** The fields in a cell that holds more than its column's own. A lone time under "Arrives" is the landing. */
function fieldsIn(column: FlightColumn, text: string): [ItemColumn, string][] {
  const words = normaliseFlightNumber(text) ? null : flightWordsIn(text);
  if (!words) return [];
  const { flights, dates, clocks, airports, terminals, references, seats } = words;
  const isOneFlight = flights.length < 2 && [dates, clocks, airports].every(({ length }) => length < 3);
  const isOfFlight = column === 'flightIata' ? flights.length > 0 : flights.length + airports.length > 0;
  // Beside a time, BST and JST are more likely zones than airstrips.
  const isZone =
    clocks.length > 0 &&
    airports.length === 1 &&
    airports.some((code) => /^..T$/.test(code) && !REGULAR_AIRPORTS.has(code));
  if (isZone || !isOneFlight || !(isOfFlight || clocks.length > 1)) return [];
  const isLanding = ['end', 'endDate', 'to'].includes(column);
  const ends = (values: string[], first: ItemColumn, last = first): [ItemColumn, string][] =>
    values.map((value, at) => [at > 0 || (isLanding && values.length === 1) ? last : first, value]);
  return [
    ...ends(flights, 'flightIata'),
    ...ends(dates, 'date', 'endDate'),
    ...ends(clocks, 'start', 'end'),
    ...ends(airports, 'from', 'to'),
    ...ends(references, 'bookingRef'),
    ...ends(seats, 'seat'),
    // An item's terminal is the one that it leaves from.
    ...ends(isLanding || airports.length > 1 ? [] : terminals.slice(0, 1), 'terminal'),
  ];
}

/** "BRU-LHR", "Brussels to London" or "BRULHR" as its two ends. */
export function endsOfRoute(text: string): string[] {
  const [, ...ends] =
    /^([A-Z]{3}) ?([A-Z]{3})$/.exec(text) ?? /^(.{1,80}?) ?(?:[-–—/>→]+| to ) ?(.+)$/i.exec(text) ?? [];
  return ends.length > 0 ? ends : [text, ''];
}

const SHARING_CELLS = ['flightIata', 'route', 'date', 'start', 'from', 'endDate', 'end', 'to'] as const;

/** Where each of an item's fields is written, though several may stand in one cell. Its own column comes first. */
export function flightPlaces(placeOf: (column: FlightColumn) => Place): (field: ItemColumn) => Place {
  const places = new Map<FlightColumn, Place>();
  const partOf = (place: Place, value: string): Place => ({ ...place, value, whole: place.value });
  const flight = placeOf('flightIata');
  const parts: [ItemColumn, Place][] = [];
  for (const column of SHARING_CELLS) {
    const place = placeOf(column);
    if (!place.value) continue;
    const isUnknown =
      !!flight.value && !['flightIata', 'date', 'start'].includes(column) && UNKNOWN.test(place.value);
    const fields = flight.value ? fieldsIn(column, place.value) : [];
    if (column === 'route' && fields.length === 0 && !isUnknown) {
      const [from = '', to = ''] = endsOfRoute(place.value);
      fields.push(['from', from], ['to', to]);
    }
    if (isUnknown || fields.length > 0)
      places.set(column, partOf(place, new Map<string, string>(fields).get(column) ?? ''));
    for (const [field, value] of fields) parts.push([field, partOf(place, value)]);
  }
  const airline = placeOf('airline').value;
  const code = CODES_BY_NAME.get(airline.toLowerCase()) ?? airline.toUpperCase();
  const withAirline = /^\d{1,4}$/.test(flight.value) && flightNumberOf(code, flight.value);
  if (withAirline) places.set('flightIata', partOf(flight, withAirline));

  const placeFor = (field: ItemColumn): Place => places.get(field) ?? placeOf(field);
  for (const [field, part] of parts) if (!placeFor(field).value) places.set(field, part);
  return placeFor;
}
