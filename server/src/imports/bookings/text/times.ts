import { readClock } from '@crew-travel/contract/time/typedClock';
import { inOrder, type Found, type Scanner, type Span } from './scanner';
import { ARRIVAL, DEPARTURE, DURATION_BEFORE } from './vocabulary';

export interface WrittenTime {
  /** "06:20" */
  time: string;
  /** From a "+1" after it. */
  daysLater: number | null;
  /** "7:50" in a text that may count to 12. */
  lacksHalf: boolean;
}

const HALF = '(?: ?([ap])\\.? ?m\\b\\.?|([ap])\\b)';
const WITH_COLON = new RegExp(
  `(?<![\\d.+]|\\d:|(?:UTC|GMT) ?-)(\\d\\d?):(\\d\\d)(?::00)?(?!:?\\d)${HALF}?`,
  'gi',
);
const WITH_HALF = new RegExp(`(?<![\\w:.,])(\\d\\d?)(?:\\.?(\\d\\d)${HALF}| ?([ap])m\\b)`, 'gi');
const WITH_H = /(?<![\w:.,])(\d\d?)(?:[hu]| h )(\d\d)\b(?! ?m(?:in|n)?\b)/gi;
const WITH_DOT =
  /(?<![\w:.,]|[€$£] ?|(?:EUR|GBP|USD|CHF|[Ff]are|[Tt]ax(?:es)?|[Ff]ees?|[Tt]otal):? {1,2})(\d\d?)\.(\d\d)(?![\d%]|[.,]\d| {0,2}(?:[€$£]|EUR|GBP|USD|CHF|kg|KG))/g;
const BARE = /(?<![\w:.,+#]|\+\d[\d ()]{0,10} )([0-2]\d)([0-5]\d)(?=(?:h|hrs)?(?![\w:]|[.,]\d))/gi;
const LENGTH =
  /(?<![\w:.,])(\d\d?) ?(?:h|hrs?|hours?|std|stunden?|heures?|or[ae]|horas?|uur|u(?= ?\d\d? ?m))(?:\(s\))?\.?,?(?: ?(?:(?:and|und|et|y|e|en) )?(\d\d?) ?(?:m|mn|mins?|minut[a-z]{1,2})?)?\b/gi;
const SHORTEST_OPENING_HOURS = 6;
const SEAT_H = /^\d+H(?! ?\d\d? ?M)/;
const DAYS_LATER =
  /^ {0,2}(?:h|hrs|uhr)? ?[([]?(?:[JD]?(\+ ?[12]|(?<=[([])-1)(?![\d:.]| \d{3})|(next day|folgetag|lendemain))/i;
const FLIGHT_LABEL_BEFORE = new RegExp(`(?:${DEPARTURE.source}|${ARRIVAL.source})\\W{1,4}$`, 'i');

function isLength(scanner: Scanner, { start }: Span): boolean {
  const before = scanner.plain.slice(Math.max(0, start - 60), start);
  // At the end of a row of headings, or in "1 escale", the word says nothing of what starts the next line.
  return DURATION_BEFORE.test(before) && !/(?:\S |\d|sans|sin|senza) [^\n]{1,20}\n+$/i.test(before);
}

function timeOf(
  scanner: Scanner,
  match: RegExpExecArray,
  span: Span,
): (WrittenTime & { hasHalf: boolean }) | null {
  const [, hours = '', minutes = '00', ...halves] = match;
  // German "am" leads to a date.
  const half = Number(hours) > 12 ? undefined : halves.find(Boolean);
  const clock = readClock(`${hours}:${minutes}${half ? `${half}m` : ''}`);
  if (!clock || clock.daysLater) return null;
  const [later = '', days, nextDay] = DAYS_LATER.exec(scanner.after(span, 20)) ?? [];
  span.end += later.length;
  const daysLater = days ? Number(days.replace(' ', '')) : nextDay ? 1 : null;
  return {
    time: clock.time,
    daysLater,
    hasHalf: !!half,
    lacksHalf: !half && /^(?:[1-9]|1[0-2])$/.test(hours),
  };
}

const minutesOf = ([, hours, minutes]: RegExpExecArray): number => 60 * Number(hours) + Number(minutes ?? 0);

export function openingHoursAmong<Time extends Found<WrittenTime>>(scanner: Scanner, times: Time[]): Time[] {
  return times.flatMap((opens, index) => {
    const closes = times[index + 1];
    if (!closes || scanner.distance(opens, closes) > 3) return [];
    const areRound = [opens, closes].every(({ value }) => /[03]0$/.test(value.time));
    return areRound && parseInt(closes.value.time) - parseInt(opens.value.time) >= SHORTEST_OPENING_HOURS
      ? [opens, closes]
      : [];
  });
}

/** Times of day, and lengths of time in minutes. A text writes its clocks one way, so "1h30" beside "07:50" is a length. */
export function takeTimes(scanner: Scanner): { times: Found<WrittenTime>[]; lengths: Found<number>[] } {
  const take = (pattern: RegExp): Found<WrittenTime & { hasHalf: boolean }>[] =>
    scanner.take(pattern, (match, span) => timeOf(scanner, match, span));
  const labelled = scanner.take(/\b(\d\d?)(?:[:hu.]| h )(\d\d)\b/gi, (match, span) =>
    isLength(scanner, span) || scanner.after(span, 4) === ' Std' ? minutesOf(match) : null,
  );
  const times = inOrder(take(WITH_COLON), take(WITH_HALF));
  const padsHours = /\b0\d[hu]\d\d\b/i.test(scanner.rest);
  const inWords = openingHoursAmong(scanner, times).filter(
    (time) => /[a-z] [a-z]|[a-z]-[A-Z]/.test(scanner.before(time)) && !/[A-Z]{3}/.test(scanner.before(time)),
  );
  const clockCount = times.length - inWords.length;
  const hasClocks = clockCount >= 2;
  const withH = scanner.take(WITH_H, (match, span) => {
    const isAmongClocks = hasClocks && scanner.isNearAny(span, times, 3);
    const isClock = padsHours ? match[1]?.length === 2 && !isAmongClocks : !hasClocks;
    return isClock ? timeOf(scanner, match, span) : null;
  });
  const withDot = scanner.take(WITH_DOT, (match, span) => {
    const isMarked =
      /^ ?(?:uhr|h|hrs)\b/i.test(scanner.after(span, 6)) ||
      /\b(?:klo?\.?|ore) $/i.test(scanner.before(span, 5)) ||
      FLIGHT_LABEL_BEFORE.test(scanner.before(span, 20));
    return isMarked || clockCount + withH.length < 2 ? timeOf(scanner, match, span) : null;
  });
  // "6:45pm / 18:45" is one time.
  const all = inOrder(times, withH, withDot).filter((time, index, list) => {
    const last = list[index - 1];
    const isRestated = last?.value.time === time.value.time && last.value.hasHalf !== time.value.hasHalf;
    return !isRestated || !/^ ?[/(] ?$/.test(scanner.plain.slice(last.end, time.start));
  });
  // Only an hour such as 07 or 19 shows that a text counts to 24.
  const mayCountTo12 =
    !/\b(?:\w{0,4}flug|vol|volo|voo|vlucht)\b/i.test(scanner.plain) &&
    all.every(({ value }) => value.lacksHalf) &&
    all.some(({ value }) => value.time < '10');
  all.forEach((time, index) => {
    const neighbours = [all[index - 1], all[index + 1]];
    time.value.lacksHalf &&=
      (mayCountTo12 &&
        !/^ ?(?:uhr|h|uur)\b/i.test(scanner.after(time, 6)) &&
        scanner.written(time).includes(':')) ||
      neighbours.some((other) => other?.value.hasHalf && scanner.distance(time, other) < 8);
  });
  return {
    times: all,
    lengths: inOrder(
      labelled,
      scanner.take(LENGTH, (match) => (SEAT_H.test(match[0]) ? null : minutesOf(match))),
    ),
  };
}

/** "0750", as agents write. Once flight numbers and years are gone. Among other clocks, it needs a label. */
export function takeBareTimes(scanner: Scanner, needsLabel: boolean): Found<WrittenTime>[] {
  return scanner.take(BARE, (match, span) => {
    if (
      needsLabel &&
      (!FLIGHT_LABEL_BEFORE.test(scanner.before(span, 20)) || /\d:\d/.test(scanner.after(span, 10)))
    )
      return null;
    const label = /([a-z.]{1,20}) ?[:#] {0,2}$/i.exec(scanner.before(span, 24))?.[1];
    if (label && !/^(?:time|dep|arr)/i.test(label) && !FLIGHT_LABEL_BEFORE.test(`${label}:`)) return null;
    const time = timeOf(scanner, match, span);
    return time && { ...time, lacksHalf: false };
  });
}
