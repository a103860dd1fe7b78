import { takeDatesInFigures, takeDatesInWords, type WrittenDate } from './dates';
import { takeFlightNumbers, type WrittenFlight } from './flightNumbers';
import type { Place } from './gazetteer';
import { takePlaces } from './places';
import {
  countWithin,
  firstFrom,
  inOrder,
  lastBefore,
  within,
  type Found,
  type Scanner,
  type Span,
} from './scanner';
import { takeBareTimes, takeTimes, type WrittenTime } from './times';
import {
  ARRIVAL,
  AT_THE_AIRPORT,
  DEPARTURE,
  FROM_BEFORE,
  OTHER_MOMENT,
  PAPERWORK_MOMENT,
  TO_BEFORE,
} from './vocabulary';

/** `other` is boarding, check-in and the like; `paperwork` is when something was booked or issued. */
export type Role = 'departure' | 'arrival' | 'other' | 'paperwork';

export interface Clue<Value> extends Found<Value> {
  role?: Role;
}

export type Ends<Value> = [Clue<Value>?, Clue<Value>?];

/** All that may belong to a flight, each kind in the order of the text. */
export interface Clues {
  scanner: Scanner;
  near: string;
  flights: Found<WrittenFlight>[];
  times: Clue<WrittenTime>[];
  dates: Clue<WrittenDate>[];
  places: Clue<Place>[];
  /** In minutes. */
  lengths: Found<number>[];
  terminals: Found<string>[];
}

const TERMINAL =
  /\b(?:(?:[Tt]erminal|TERMINAL|Aerogare|AEROGARE):? {1,2}T?(\d[A-Z]?|[A-Z]{1,2}|North|South)|T(\d[A-Z]?))(?![\w:]|\.\d)/g;
const GATE = /\b(?:gate|flugsteig|porte|puerta|uscita):? {1,2}[A-Z]?\d{1,3}[A-Z]?(?![\w:]|\.\d)/gi;
const RANGE = /^ ?(?:-|to|and|bis|und|a|et|y|e) ?$/;
const ROUTE_MARK = /^[)\]]? ?(?:-{1,8}>?|[>✈]\ufe0f?|to|nach|naar|vers) ?[([]?$/;
const ENDS_WITH_ARRIVAL = new RegExp(`\\d ${ARRIVAL.source}\\.?$`, 'i');
const ENDS_A_SENTENCE = /(?<!\b(?:dep|arr|term|n[or]))[.!]\s/i;
const STEPS_FROM_FLIGHT = 20;
const STEPS_FROM_LABEL: Record<Role, number> = { departure: 16, arrival: 16, other: 7, paperwork: 6 };

/** Labels with no value between them, such as the headings of a table. */
function runsOf(scanner: Scanner, labels: Found<Role>[], values: Span[]): Found<Role>[][] {
  // "Departure date" and "Departure time" head one clock, and "Boarding" and "Gate closes" two.
  const areTwoColumns = (a: Found<Role>, b: Span): boolean =>
    a.value === 'other' && scanner.plain.slice(a.end, b.start).includes('  ');
  const areApart = (a: Span, b: Span): boolean =>
    countWithin(values, a.end, b.start) > 0 ||
    scanner.distance(a, b) > 6 ||
    ENDS_A_SENTENCE.test(scanner.plain.slice(a.start, b.start));
  const runs: Found<Role>[][] = [];
  for (const label of labels) {
    const run = runs.at(-1) ?? [];
    const last = run.at(-1);
    if (!last || areApart(last, label)) runs.push([label]);
    else if (last.value === label.value && !areTwoColumns(last, label)) run[run.length - 1] = label;
    else run.push(label);
  }
  return runs;
}

/** Where "Check-in" is among the headings, the row beneath has a time for each, and may have a date for each. */
function applyToFirstRow({ scanner, times, dates }: Clues, headings: Found<Role>[], last: Span): void {
  const kinds: Clue<unknown>[][] = [times, dates];
  for (const kind of kinds) {
    const first = firstFrom(kind, last.end);
    if (!first || ![1, 2].includes(scanner.lineOf(first) - scanner.lineOf(last))) continue;
    const row = within(kind, first.start, first.end + scanner.after(first).length);
    if (row.length === headings.length) row.forEach((cell, index) => (cell.role = headings[index]?.value));
  }
}

function applyHeadings({ scanner, times }: Clues, headings: Found<Role>[], last: Span, until: number): void {
  const beneath = within(times, last.end, until);
  const firstGap = beneath.findIndex(
    (time, index) => scanner.distance(beneath[index - 1] ?? last, time) > 40,
  );
  const cells = firstGap < 0 ? beneath : beneath.slice(0, firstGap);
  if (cells.length % headings.length !== 0) return;
  cells.forEach((time, index) => (time.role = headings[index % headings.length]?.value));
}

function followsClosely({ scanner, flights }: Clues, time: Span, date: Span): boolean {
  const next = firstFrom(flights, date.end);
  const startsRow = !!next && scanner.lineOf(next) === scanner.lineOf(date);
  const isNear =
    scanner.lineOf(time) === scanner.lineOf(date) || (scanner.distance(time, date) <= 3 && !startsRow);
  return isNear && countWithin(flights, time.end, date.start) === 0;
}

/** A table's later rows are like its first, whatever stands between them. */
function repeatRows({ scanner, times }: Clues): void {
  const rows = new Map<number, Clue<WrittenTime>[]>();
  for (const time of times)
    if (!rows.get(scanner.lineOf(time))?.push(time)) rows.set(scanner.lineOf(time), [time]);
  let model: Clue<WrittenTime>[] = [];
  for (const row of rows.values()) {
    if (row.length > 2 && row.every(({ role }) => role)) model = row;
    else if (row.length === model.length) row.forEach((time, index) => (time.role ??= model[index]?.role));
  }
}

function isInSentence(scanner: Scanner, label: Span): boolean {
  return (
    /\b[a-z]{2,12} $/.test(scanner.before(label, 14)) &&
    /^(?:[a-z].{3}|Abflug|Ankunft)/.test(scanner.written(label))
  );
}

/** A word in a sentence, or in another label's value, says nothing of what follows that. */
function reaches({ scanner, flights }: Clues, label: Found<Role>, next: Span): boolean {
  const [lead, between] = [scanner.before(label, 40), scanner.rest.slice(label.end, next.start)];
  if (isInSentence(scanner, label) && /(?:^|[a-z]{3})[.!](?:\n| [A-Z])|\n\n/.test(between)) return false;
  if (label.value === 'departure' || label.value === 'arrival') return true;
  const isValue = /[a-z] ?: [\w ]*$/i.test(lead) && between.startsWith('\n');
  const isApart =
    /[a-z]{3}[.!] |\n.*\w/.test(between) ||
    (between.includes('\n') && /[^\s:]/.test(between.replace(/^ (?:time|date|at|on)/i, '')));
  return !isValue && !isApart && countWithin(flights, label.end, next.start) === 0;
}

function applyLabel(clues: Clues, label: Found<Role>, until: number): void {
  const { scanner, times, dates, places } = clues;
  const isOfFlight = label.value === 'departure' || label.value === 'arrival';
  // "06:00 Bag drop closes", or "08:05 Dep. 09:05 Arr."
  const lead = lastBefore(times, label.start);
  const isAlone = lead && !/\d[:.h]?\d\d/.test(scanner.after(label)) && !/\w/.test(scanner.before(lead, 20));
  const trails = isOfFlight && ENDS_WITH_ARRIVAL.test(scanner.after(label));
  if (lead && !lead.role && (isAlone || trails) && scanner.distance(lead, label) <= 1) {
    lead.role = label.value;
    return;
  }
  const isOfDate = isOfFlight && /^ date ?:/i.test(scanner.after(label, 8));
  const kinds: Clue<unknown>[][] = isOfDate ? [dates] : isOfFlight ? [times, dates, places] : [times, dates];
  for (const kind of kinds) {
    const next = firstFrom(kind, label.end);
    if (!next || next.start >= until || scanner.distance(label, next) > STEPS_FROM_LABEL[label.value])
      continue;
    if (!reaches(clues, label, next)) continue;
    // A date that comes well after this end's time is the next flight's.
    const time = firstFrom(times, label.end);
    if (isOfFlight && kind === dates && time && time.start < next.start && !followsClosely(clues, time, next))
      continue;
    next.role ??= label.value;
    const rangeEnd = firstFrom(kind, next.end);
    if (!isOfFlight && rangeEnd && RANGE.test(scanner.plain.slice(next.end, rangeEnd.start)))
      rangeEnd.role ??= label.value;
  }
}

/** "London - Prague" says which way it goes. A longer chain names each stop as both ends. */
function markRoutes({ scanner, places }: Clues): void {
  const leadsOn = (index: number): boolean => {
    const [from, to] = [places[index], places[index + 1]];
    return !!from && !!to && ROUTE_MARK.test(scanner.plain.slice(from.end, to.start));
  };
  places.forEach((from, index) => {
    const to = places[index + 1];
    if (!to || !leadsOn(index) || leadsOn(index - 1) || leadsOn(index + 1)) return;
    from.role = 'departure';
    to.role = 'arrival';
  });
}

function giveRoles(clues: Clues): void {
  const { scanner, times, dates, places, flights } = clues;
  for (const place of places) {
    const before = scanner.rest.slice(Math.max(0, place.start - 24), place.start);
    // A word at the end of the line above is this place's label only if it has that line to itself.
    if (/\S +\S+\n+$/.test(before)) continue;
    if (FROM_BEFORE.test(before)) place.role = 'departure';
    else if (TO_BEFORE.test(before) && !FROM_BEFORE.test(before.replace(TO_BEFORE, '')))
      place.role = 'arrival';
  }
  const labels = inOrder(
    scanner.find<Role>(PAPERWORK_MOMENT, () => 'paperwork'),
    scanner.find<Role>(OTHER_MOMENT, () => 'other'),
    scanner.find<Role>(DEPARTURE, () => 'departure'),
    scanner.find<Role>(ARRIVAL, (_, span) => (/^ by\b/i.test(scanner.after(span, 4)) ? null : 'arrival')),
  ).filter(({ start }, index, all) => start >= (all[index - 1]?.end ?? 0));
  const values = inOrder<Span>(times, dates, places, flights);
  const runs = runsOf(scanner, labels, values);
  runs.forEach((run, index) => {
    const [last, until] = [run.at(-1), runs[index + 1]?.[0]?.start ?? Infinity];
    if (!last) return;
    const isProse = run.every(
      (label) => isInSentence(scanner, label) || (label !== last && label.value === 'other'),
    );
    if (isProse) return applyLabel(clues, last, until);
    const inOneRow = run.filter((label) => scanner.lineOf(label) === scanner.lineOf(last));
    if (last.value === 'departure' && scanner.written(inOneRow[0] ?? last).search(AT_THE_AIRPORT) >= 0)
      applyToFirstRow(clues, inOneRow, last);
    const next = firstFrom(values, last.end);
    const hasBothEnds = ['departure', 'arrival'].every((role) => run.some(({ value }) => value === role));
    const endsItsLine = !next || scanner.lineOf(next) > scanner.lineOf(last);
    if (run.length > 1 && (endsItsLine || hasBothEnds)) applyHeadings(clues, run, last, until);
    else applyLabel(clues, last, until);
  });
}

/** A ticket's columns "NVB" and "NVA" say from when and until when it is valid. */
function markValidity({ scanner, dates, times }: Clues): void {
  if (!/\bNVB {1,2}NVA\b/.test(scanner.plain)) return;
  dates.forEach((first, index) => {
    const [last, time] = [dates[index + 1], lastBefore(times, first.start)];
    const isPair = last && /^ +$/.test(scanner.plain.slice(first.end, last.start));
    if (isPair && time && scanner.lineOf(time) === scanner.lineOf(first))
      first.role = last.role = 'paperwork';
  });
}

/** The order matters: each pass takes what a later one would mistake. */
export function takeClues(scanner: Scanner, near: string): Clues {
  const inFigures = takeDatesInFigures(scanner, near);
  const { times: clocks, lengths } = takeTimes(scanner);
  scanner.take(GATE, () => true);
  const terminals = scanner.take(
    TERMINAL,
    ([, long, short], span) =>
      long ?? (/^ \d{3,4}\b/.test(scanner.after(span, 6)) && clocks.length > 1 ? null : short),
  );
  const flights = takeFlightNumbers(scanner, clocks);
  const dates = inOrder(inFigures, takeDatesInWords(scanner, near));
  // A signature's opening hours do not show how the flights' times are written.
  const hasClocks =
    clocks.length > 1 && clocks.some((clock) => scanner.isNearAny(clock, flights, STEPS_FROM_FLIGHT));
  const times = flights.length > 0 ? inOrder(clocks, takeBareTimes(scanner, hasClocks)) : clocks;
  const clues: Clues = {
    scanner,
    near,
    flights,
    times,
    dates,
    lengths,
    terminals,
    places: takePlaces(scanner),
  };
  markRoutes(clues);
  giveRoles(clues);
  repeatRows(clues);
  markValidity(clues);
  const isOfFlight = ({ role }: Clue<unknown>): boolean => role !== 'other' && role !== 'paperwork';
  return { ...clues, times: clues.times.filter(isOfFlight), dates: clues.dates.filter(isOfFlight) };
}
