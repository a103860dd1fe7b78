import { isSamePerson } from '@crew-travel/contract/people/names';
import { addDays } from '@crew-travel/contract/time/time';
import { readClock } from '@crew-travel/contract/time/typedClock';
import { unclear, type Doubt, type Itinerary, type Segment, type Status } from '../reading/reading';
import { checkedSegment, isSameFlight, requireBookingSize } from '../reading/segments';
import { flightNumberOf } from './airlines';
import { dateOf, wrongWeekday } from './dates';
import { seatOf } from './writtenSeats';
import { withoutTitle } from './writtenNames';

// Amadeus, Sabre and Galileo print the same things in the same order, with different spacing:
//   3  BA 389 Y 01JUL 4 BRULHR HK2  0900 0855  01JUL  E  BA/KX7P2Q
//   1 BA  11Y 05JUL M LHRSIN HK2   935P  540P  06JUL T /DCBA*R5T2NB /E
//   1. BA   11 Y  05JUL LHRSIN HK2  2135  #1740  O*  E MO

const SEGMENT =
  /^(?:\d{1,3} ?\.? {1,2})?(?<airline>[A-Z\d]{2})(?::[A-Z\d]{2})?[ *]{0,2}(?<number>\d{1,4}) {0,2}[A-Z]{0,2} {1,2}(?<day>\d\d?)(?<month>[A-Z]{3})(?<year>\d\d)?(?: {1,2}(?<weekday>[1-7MTWQFJS]))?[ *]{1,3}(?<from>[A-Z]{3}) ?(?<to>[A-Z]{3})[ *]{1,3}(?:(?<status>[A-Z]{2}) ?(?<seats>\d{1,2})\b|FLWN)(?<rest>.{0,120})/;
const LIKE_A_SEGMENT =
  /^\d{1,3} ?\.? {1,2}[A-Z\d]{2}[ *]{0,2}(?:(?:\d{1,4}|OPEN) {0,2}[A-Z]{0,2} .{0,20}\b[A-Z]{6}\b|.{0,24}\b[A-Z]{6}[ *]HK\d)/;
const NOT_A_FLIGHT = /^\d{1,3} ?\.? {1,2}(?:HHL|HTL|HHT|CCR|CAR|TRN) /;
const CLOCK = /(?<![\w/])([#*¥+-]?)(\d{3,4})([APNM]?)(?: ?([+#¥‡|-])(\d)?(?!\d))?(?![\w/])/g;
const NAME =
  /(?<![\w./])\d{1,3}\. ?(?:I\/)?(\d{0,2})([A-Z][A-Z' -]{0,50}(?:\/(?:[A-Z'-]| (?! )){1,50}){1,9})/g;
/** "HK 12C NA 1.1 FERRAN/ZOE" */
const SEAT_AND_NAME =
  /(?:^|\b[A-Z]{2} {1,2})(\d{1,3}[A-L])\b(?:.{0,24}\d\.\d {0,2}|.{0,24} {2})([A-Z][A-Z' -]{0,50}\/.*)/;
const AIRLINE_REFERENCE = /(?:\/DC[A-Z\d]{2}\*|\b[A-Z\d]{2}[/*]| \*)([A-Z\d]{5,8})\b/;
/** Amadeus ends its heading with the agent's reference, Galileo starts with it, and Sabre gives it a line. */
const AGENT_REFERENCE =
  /^(?:RP\/.{0,90} ([A-Z\d]{6})$|([A-Z\d]{6})\/[A-Z\d]{2} |\*?([A-Z\d]{6})[«]?$|\S{3,5}\.\S{3,12} \d{4}\/\d\d[A-Z]{3}\d\d ([A-Z]{6})\b)/;
const SABRE_WEEKDAYS = 'SMTWQFJ';
const GALILEO_WEEKDAYS = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
const DAY_MARKS: Record<string, number> = { '#': 1, '¥': 1, '‡': 1, '|': 1, '+': 1, '*': 2, '-': -1 };
const STATUS_CODES: [Status, string][] = [
  ['confirmed', 'HK KK KL RR TK SC HS SS DK LK GK AK BK PK YK OK'],
  ['cancelled', 'HX UN UC NO XX XK XL XR WK DX'],
  ['waitlisted', 'HL LL UU US TL WL DW GL PL AL BL PA PB PC PD SA'],
  ['requested', 'HN NN PN TN GN AN BN'],
];

interface Display {
  lines: string[];
  names: string[];
  /** The lines that are flights. */
  flights: RegExpExecArray[];
}

function namesIn(line: string): string[] {
  if (!/^\d{1,3}\. ?(?:I\/)?\d{0,2}[A-Z]/.test(line)) return [];
  return [...line.matchAll(NAME)].flatMap(([all, count, written = '']) => {
    if (/^\d+\. /.test(all) && !count && !/(?:MRS?|MS|MISS|MSTR) ?$/.test(all)) return [];
    const [surname = '', ...given] = written.split('/');
    return given.slice(0, Number(count) || 1).map((first) => withoutTitle(`${surname}/${first}`));
  });
}

/** Several may be pasted one after another. Each starts at its heading, or at its first name. */
function splitDisplays(text: string): Display[] {
  const displays: Display[] = [{ lines: [], names: [], flights: [] }];
  // Sabre wraps a long segment before the airline's reference.
  const lines = text
    .replaceAll('\n/DC', ' /DC')
    .split('\n')
    .map((line) => line.slice(0, 400));
  lines.forEach((line, index) => {
    const isFirstName = (candidate = ''): boolean =>
      /^1\.(?: ?\d{0,2}[A-Z][A-Z' -]{1,50}\/[A-Z]{2})/.test(candidate) &&
      !/^1\. ?(?:T-|TAW|SSR|OSI)/.test(candidate);
    const starts =
      line.startsWith('RP/') ||
      isFirstName(line) ||
      (AGENT_REFERENCE.test(line) && isFirstName(lines[index + 1] || lines[index + 2]));
    if (starts && displays.at(-1)?.flights.length) displays.push({ lines: [], names: [], flights: [] });
    const [display, flight] = [displays.at(-1), SEGMENT.exec(line)];
    display?.lines.push(line);
    if (flight) display?.flights.push(flight);
    else if (display?.flights.length === 0) display.names.push(...namesIn(line));
  });
  // Amadeus repeats the heading above the airlines' references.
  displays.forEach(({ flights, lines: own }, index) => {
    const above = displays[index - 1];
    if (flights.length === 0 && above?.lines.includes(own[0] ?? '')) above.lines = [...above.lines, ...own];
  });
  return displays.filter(({ flights }) => flights.length > 0);
}

function timesIn(rest: string, departureDate: string | null): Partial<Segment> {
  // Amadeus can put the time of check-in first, and an aircraft such as 320 last.
  const [clocks = ''] = rest.split(/(?<=\d{3}[APNM]? {1,2}\S?\d{3}\S{0,4}) {1,2}(?=\d\d[A-Z]{3}|[A-Z*/])/, 1);
  const all = [...clocks.matchAll(CLOCK)];
  const full = all.filter(([, , digits = '', half]) => digits.length === 4 || half);
  const [leaves, lands] = (full.length > 1 ? full : all).slice(0, 3).slice(-2);
  if (!leaves || !lands) return {};
  const clock = ([, , digits = '', half = '']: RegExpExecArray): string | null =>
    readClock(
      `${digits.slice(0, -2)}:${digits.slice(-2)}${{ A: 'am', M: 'am', P: 'pm', N: 'pm' }[half] ?? ''}`,
    )?.time ?? null;
  const [, day, month = ''] = /^ {1,2}(\d\d)([A-Z]{3})/.exec(rest.slice(lands.index + lands[0].length)) ?? [];
  const days = (DAY_MARKS[lands[1] || (lands[4] ?? '')] ?? 0) * Number(lands[5] ?? 1);
  const arrivalDate =
    departureDate &&
    (day ? dateOf(day, month, undefined, departureDate) : days ? addDays(departureDate, days) : null);
  return { departureTime: clock(leaves), arrivalTime: clock(lands), arrivalDate };
}

/** Amadeus: "BRULHR/12CN,P1/12DN,P2". The others give a route, and then a line for each seat. */
function seatsByRoute({ lines, names }: Display): Map<string, string | null> {
  const seats = new Map<string, string | null>();
  let pair: string | undefined;
  for (const line of lines) {
    const [, route, list = ''] = /\b(?:RQST|SEAT|NSST) .{0,12}\b([A-Z]{6})[/ ](.*)/.exec(line) ?? [];
    for (const [, seat, passenger] of list.matchAll(/\b(\d{1,3}[A-L])[A-Z]{0,2}\b(?:,P(\d+))?/g)) {
      const number = passenger ?? /\/P(\d+)$/.exec(list)?.[1] ?? (names.length === 1 ? 1 : 0);
      seats.set(`${route} ${names[Number(number) - 1]}`, seatOf(seat));
    }
    pair = /\b\d\d[A-Z]{3} {1,2}([A-Z]{6})\b/.exec(line)?.[1] ?? pair;
    const [, seat, owner] = SEAT_AND_NAME.exec(line) ?? [];
    const name = owner && names.find((own) => isSamePerson(own, withoutTitle(owner)));
    if (name) seats.set(`${pair} ${name}`, seatOf(seat));
  }
  return seats;
}

/** From Sunday, or -1. Galileo gives it after the times. */
function weekdayOf(mark: string | undefined, rest: string): number {
  if (mark) return /\d/.test(mark) ? Number(mark) % 7 : SABRE_WEEKDAYS.indexOf(mark);
  return GALILEO_WEEKDAYS.indexOf(/ O\W? .{0,6}?\b([A-Z]{2})\b/.exec(rest)?.[1] ?? '');
}

function readDisplay(display: Display, near: string): Itinerary {
  const { lines, names, flights } = display;
  const agentReference = lines
    .map((line) => AGENT_REFERENCE.exec(line)?.slice(1).find(Boolean))
    .find(Boolean);
  const vendors = lines.flatMap((line) => [
    ...line.matchAll(/(?:VLOC-|^\d{1,2}\. ?)([A-Z\d]{2})\*([A-Z\d]{5,8})\b/g),
    ...line.matchAll(/([A-Z\d]{2})\/([A-Z\d]{5,8})(?: +|$)/gy),
  ]);
  const byAirline = new Map(vendors.map(([, airline, code]) => [airline, code]));
  const seats = seatsByRoute(display);

  const segments = flights.flatMap(({ groups = {}, input }) => {
    const {
      airline = '',
      number = '',
      day = '',
      month = '',
      year,
      weekday,
      from = null,
      to = null,
      status: code,
      rest = '',
    } = groups;
    if (!code) return [];
    const departureDate = dateOf(day, month, year, near);
    const status = STATUS_CODES.find(([, codes]) => codes.includes(code))?.[0] ?? 'unknown';
    // Galileo files the reference of an airline that Amadeus hosts under 1A.
    const reference =
      AIRLINE_REFERENCE.exec(rest)?.[1] ??
      byAirline.get(airline) ??
      byAirline.get('1A') ??
      agentReference ??
      null;
    const doubts: Doubt[] = [];
    if (status === 'unknown')
      doubts.push(unclear('status', `The status ${code} is not a known one.`, ['confirmed', 'cancelled']));
    if (departureDate && ![-1, new Date(departureDate).getUTCDay()].includes(weekdayOf(weekday, rest))) {
      doubts.push(unclear('departureDate', wrongWeekday(departureDate), [departureDate]));
    }
    if (status === 'confirmed' && names.length > 0 && Number(groups.seats) !== names.length) {
      doubts.push(
        unclear(
          'travellers',
          `The flight is booked for ${Number(groups.seats)}, and the booking names ${names.length}.`,
          names,
        ),
      );
    }
    const passengers = (names.length > 0 ? names : [null]).map((name) => ({
      name,
      reference,
      seat: seats.get(`${from}${to} ${name}`) ?? null,
    }));
    const flightNumber = flightNumberOf(airline, number);
    return checkedSegment({
      flightNumber,
      from,
      to,
      departureDate,
      ...timesIn(rest, departureDate),
      status,
      passengers,
      doubts,
      source: input,
    });
  });

  const confirmed = segments.filter(({ status }) => status === 'confirmed');
  const headsSeats = (line: string): boolean =>
    flights.some(
      ({ groups: { number = '', from, to } = {} }) => line.endsWith(`${from}${to}`) && line.includes(number),
    );
  const unread = lines.filter(
    (line) => LIKE_A_SEGMENT.test(line) && !SEGMENT.test(line) && !headsSeats(line) && !/ \d\.\d/.test(line),
  );
  return {
    travellers: names,
    // A new time or class shows as one flight twice, of which only the confirmed line counts.
    segments: segments.filter(
      (segment) => segment.status === 'confirmed' || !confirmed.some((other) => isSameFlight(segment, other)),
    ),
    stays: [],
    notices: lines.some((line) => NOT_A_FLIGHT.test(line))
      ? ['Its hotel, car or train is not read. Add that by hand.']
      : [],
    doubts: unread.slice(0, 10).map((line) => unclear('flights', `This line was not understood: ${line}`)),
  };
}

/** What an agent wrote round the displays, which are all capitals. `mark` stands for each flight. */
export function coveringNote(text: string, mark: string): string {
  return text.replace(/^.+$/gm, (line) => (SEGMENT.test(line) ? mark : /[a-z]/.test(line) ? line : ''));
}

/** The agents' displays in a cleaned text, and the text without their flights. */
export function readDisplays(text: string, near: string): { itineraries: Itinerary[]; rest: string } {
  const displays = splitDisplays(text);
  requireBookingSize(
    displays.flatMap(({ flights }) => flights).length,
    displays.flatMap(({ names }) => names).length,
  );
  const rest = text.split('\n').filter((line) => !SEGMENT.test(line) && !LIKE_A_SEGMENT.test(line));
  return { itineraries: displays.map((display) => readDisplay(display, near)), rest: rest.join('\n') };
}
