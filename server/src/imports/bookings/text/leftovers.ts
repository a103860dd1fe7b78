import { daysBetween } from '@crew-travel/contract/time/time';
import { distinct, unclear, type Doubt } from '../reading/reading';
import { isRoundTrip, lengthsOf } from './agreement';
import { isDateWord, isNear } from './dates';
import type { Evidence } from './evidence';
import { isSamePlace, Precision } from './gazetteer';
import { ownMail } from './history';
import type { Leg } from './legs';
import { openingHoursAmong, type WrittenTime } from './times';
import { mayBeAnAirport } from './places';
import { anyOf, indexFrom, within, type Found, type Scanner, type Span } from './scanner';
import { ANOTHER_SUBJECT, ANOTHER_VERSION, CHANGE, NOT_A_FIRST_NAME, OF_A_FLIGHT, ROUTINE } from './subjects';
import { nameWords } from './writtenNames';
import { CONDITION, GREETING_BEFORE, WEEKDAYS } from './vocabulary';

// Every time, date, airport and name in the text belongs to a flight that was read, or is shown to be about something else.

const WEEKDAY_NAMES = WEEKDAYS.map((names) => anyOf(names));
const LIKE_A_DATE =
  /(?<![\w.,/-])[0-3]?\d(?:(?:st|nd|rd|th)\b|[-/][01]\d(?![\w.,/-])|\.?[ -][a-z]{3,12}\.?[ -]20\d\d\b)/gi;
const STEPS_TO_A_DAY = 5;
const WORDS_IN_PROSE = 4;
const STEPS_IN_A_NAME = 6;
const BESIDE_STEPS = 12;
const DAYS_BEFORE_A_TRIP = 2;

const minutesOf = (time: string): number => 60 * parseInt(time) + Number(time.slice(3));

function isAside(scanner: Scanner, clue: Span, isTripWhole = false): boolean {
  const { start, end } = scanner.sentenceAround(clue);
  // A value on a line of its own is explained by the line above.
  const isBare = !/[a-z]{4}/i.test(scanner.rest.slice(start, end));
  const above = isBare && start > 0 ? scanner.before({ start: start - 1, end }) : '';
  const words = `${above} ${scanner.plain.slice(start, end)}`;
  const isProse = (scanner.rest.slice(start, end).match(/\b[a-z]{2,}/g)?.length ?? 0) >= WORDS_IN_PROSE;
  // With no flight missing, a few words of its own will do, unless they correct one.
  const hasSubject =
    isTripWhole &&
    !ANOTHER_VERSION.test(words) &&
    /[a-z]{3}\W.*[a-z]{3}/i.test(scanner.rest.slice(start, end));
  if ((isProse || hasSubject) && !OF_A_FLIGHT.test(words)) return true;
  return ANOTHER_SUBJECT.test(words) && (!CHANGE.test(words) || CONDITION.test(words));
}

/** One time with each flight, each as long before it leaves, is when check-in closes, in whatever words. */
function deadlinesAmong(spare: Found<WrittenTime>[], legs: Leg[]): Span[] {
  const leads = legs.map(({ times: [leaves] }, index) => {
    const time = spare[index];
    return time && leaves?.role ? minutesOf(leaves.value.time) - minutesOf(time.value.time) : NaN;
  });
  const [lead = NaN] = leads;
  return legs.length > 1 && leads.every((other) => other === lead) && lead > 0
    ? spare.slice(0, legs.length)
    : [];
}

function strayValues({ clues: { scanner, times, dates, places, near }, legs }: Evidence): Span[] {
  const read = new Set(
    legs.flatMap(({ fields, doubts }) => [
      ...Object.values(fields),
      ...doubts.flatMap(({ choices }) => choices),
    ]),
  );
  const [firstDay = near] = distinct(legs.map(({ fields }) => fields.departureDate)).sort();
  const isBeside = (clue: Span, steps = BESIDE_STEPS): boolean => scanner.isNearAny(clue, legs, steps);
  const isOfAnotherTime = (date: (typeof dates)[number]): boolean =>
    date.value.dates.some(
      (day) =>
        !isNear(day, near) ||
        (!date.role && !isBeside(date) && daysBetween(day, firstDay) > DAYS_BEFORE_A_TRIP),
    ) && !date.value.dates.some((day) => read.has(day));
  const isStamp = (time: Span): boolean =>
    within(dates, time.start - 40, time.end + 12).some(
      (date) => scanner.distance(date, time) <= 3 && isOfAnotherTime(date),
    );
  const openingHours = new Set(
    openingHoursAmong(
      scanner,
      times.filter((time) => !isBeside(time, 0)),
    ),
  );
  const isTripWhole = isRoundTrip(legs.map(({ fields }) => fields));
  const lengths = lengthsOf(legs);
  const deadlines = new Set(
    deadlinesAmong(
      times.filter((time) => !read.has(time.value.time) && !ANOTHER_VERSION.test(scanner.before(time, 30))),
      legs,
    ),
  );
  const answered = within(times, ownMail(scanner, legs).end, Infinity).filter((time) => !isStamp(time));
  const moments = [
    ...times.filter(
      (time) =>
        !read.has(time.value.time) &&
        !isStamp(time) &&
        !openingHours.has(time) &&
        !deadlines.has(time) &&
        (!!time.role || !lengths.has(minutesOf(time.value.time))) &&
        (answered.length > 1 || time !== answered[0]),
    ),
    ...dates.filter((date) => !date.value.dates.some((day) => read.has(day)) && !isOfAnotherTime(date)),
  ];
  const flown = distinct(legs.flatMap(({ fields }) => [fields.from, fields.to]));
  // A city alone is as often an address. One end of a route is not, nor is an airport among the flights or near one of theirs.
  const airports = places.filter((place, index) => {
    const isItsCity = (code: string): boolean =>
      isSamePlace(place.value, { codes: [code], precision: Precision.city });
    if (place.value.codes.some((code) => read.has(code))) return false;
    const isInRoute = [places[index - 1], places[index + 1]].some(
      (other) =>
        other?.role && place.role && other.role !== place.role && scanner.distance(other, place) <= 2,
    );
    const isCity = place.value.precision === Precision.city;
    if (!isCity && isBeside(place, 0)) return true;
    const isNearby = flown.some(isItsCity);
    return (
      (isCity ? isInRoute && !isNearby : isInRoute || isNearby || CHANGE.test(scanner.wordsAround(place))) &&
      !isAside(scanner, place)
    );
  });
  return [
    ...moments.filter(
      (clue) =>
        (clue.role && isBeside(clue, 0)) || !isAside(scanner, clue, isTripWhole && !isBeside(clue, 2)),
    ),
    ...airports,
  ];
}

/** A small airport's code that was passed over, in a cell of its own inside a flight. */
function strayCodes({ clues: { scanner }, legs }: Evidence): Span[] {
  const flown = new Set(legs.flatMap(({ fields }) => [fields.from, fields.to]));
  return scanner.find(
    /(?<=^| {2})[A-Z]{3}(?=$| {2})/gm,
    ([code], span) =>
      (!flown.has(code) && scanner.isNearAny(span, legs, 0) && mayBeAnAirport(code) && !isDateWord(code)) ||
      null,
  );
}

/** "Same flight, on the Friday", or beside a flight "back on the 5th" or a date in a form that is not read. */
function strayDays({ clues: { scanner }, legs }: Evidence): Span[] {
  const days = distinct(legs.flatMap(({ fields }) => [fields.departureDate, fields.arrivalDate])).map(
    (day) => new Date(day),
  );
  const [weekdays, numbers] = [
    new Set(days.map((day) => day.getUTCDay())),
    new Set(days.map((day) => day.getUTCDate())),
  ];
  const isBeside = (span: Span): boolean => scanner.isNearAny(span, legs, STEPS_TO_A_DAY);
  const named = WEEKDAY_NAMES.filter((_, weekday) => !weekdays.has(weekday)).flatMap((pattern) =>
    scanner.find(
      pattern,
      ([word], span) =>
        (word.length > 4 && (isBeside(span) || CHANGE.test(scanner.wordsAround(span)))) || null,
    ),
  );
  const numbered = scanner.find(
    LIKE_A_DATE,
    ([written], span) => (!numbers.has(parseInt(written)) && isBeside(span)) || null,
  );
  return [...named, ...numbered].filter((span) => !isAside(scanner, span));
}

/** "Tomas will take this one" */
function strayNames({ clues: { scanner }, travellers }: Evidence): Span[] {
  return scanner.find(/(?<![\w'-]|[A-Z]\w{0,30} )[A-Z][a-z]{2,30}(?![\w-]| [A-Z\d¤])/g, ([word], span) => {
    if (!travellers.othersFirstNames.has(nameWords(word)[0] ?? '') || NOT_A_FIRST_NAME.test(word))
      return null;
    const sentence = scanner.wordsAround(span);
    return (
      (/ [a-z]{2}/.test(sentence) &&
        !GREETING_BEFORE.test(scanner.before(span, 30)) &&
        !ROUTINE.test(sentence) &&
        !/\b(?:separate(?:ly)?|pick(?:s|ing)?|meet(?:s|ing)?|lift)\b/.test(sentence)) ||
      null
    );
  });
}

/** Both names of one of the team, in a form that was not read as a name: "Pavel Jan Horak", or on two lines. */
function strayFullNames({
  clues: { scanner },
  travellers: { othersFirstNames, othersSurnames },
}: Evidence): Span[] {
  const words = scanner.find(
    /\b[A-Z][A-Za-z]{2,30}\b/g,
    ([word]) => nameWords(word.replace(/(?<=[A-Z]{3})(?:MRS?|MS)$/, ''))[0] ?? '',
  );
  const firstNames = words.filter(({ value }) => othersFirstNames.has(value));
  return words.filter(
    (word) =>
      othersSurnames.has(word.value) &&
      !othersFirstNames.has(word.value) &&
      scanner.isNearAny(word, firstNames, STEPS_IN_A_NAME),
  );
}

/** Names that stand between the flights, and not the same names each time, may each have flights of their own. */
function mayTravelApart({
  clues: { times, scanner },
  legs,
  travellers: { names, mentions },
}: Evidence): boolean {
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
  // An invoice may give the whole trip again beneath each name.
  const isRepeatedForEach =
    departures.length === legs.length * names.length &&
    departures.every(({ value }, index) => value.time === legs[index % legs.length]?.fields.departureTime) &&
    names.every((name, index) => byGap.get(index * legs.length)?.has(name));
  return (
    !isRepeatedForEach &&
    [...byGap].some(([gap, named]) => gap > 0 && gap < departures.length && named.size < names.length)
  );
}

export function leftovers(evidence: Evidence): Doubt[] {
  const { clues, legs, travellers } = evidence;
  // A flight that is not whole is asked about anyway.
  const strays = legs.some(({ isWhole }) => isWhole)
    ? [strayValues, strayCodes, strayDays, strayNames, strayFullNames].flatMap((find) => find(evidence))
    : [];
  const unread = distinct(strays.map((clue) => clues.scanner.written(clue))).slice(0, 6);
  const doubts: Doubt[] = [];
  if (unread.length > 0)
    doubts.push(
      unclear(
        'flights',
        `It also gives ${unread.join(', ')}, which fits none of the flights that were read.`,
      ),
    );
  if (mayTravelApart(evidence))
    doubts.push(
      unclear('travellers', 'It names several people, who may not all be on every flight.', travellers.names),
    );
  return doubts;
}
