import { dateInWords, daysBetween } from '@crew-travel/contract/time/time';
import { readDate } from '@crew-travel/contract/time/typedDate';
import { distinct } from '../reading/reading';
import { inOrder, type Found, type Scanner, type Span } from './scanner';
import { MONTHS, WEEKDAYS } from './vocabulary';

export interface WrittenDate {
  /** Two where day and month could be either way round. */
  dates: string[];
  doubt: string | null;
}

/** Travel this close to a weekend is taken to be for it. */
const NEAR_DAYS = 14;
const FAR_DAYS = 45;
export const MONTH = `(?:${MONTHS.join('|')})(?![a-z])`;
const WEEKDAY = `(${WEEKDAYS.join('|')})`;
const whole = (pattern: string): RegExp => new RegExp(`^(?:${pattern})$`, 'i');
const [MONTH_WORDS, WEEKDAY_WORDS] = [MONTHS.map(whole), WEEKDAYS.map(whole)];

const WEEKDAY_BEFORE = new RegExp(`\\b${WEEKDAY}\\.?,? {0,2}(?:(?:the|den|der|le) )?$`, 'i');
const WEEKDAY_AFTER = new RegExp(`^ ?\\(${WEEKDAY}\\.?\\)`, 'i');
const YEAR_FIRST = /(?<![\d/.-])(20\d\d)([-/]|\. ?)(\d\d?)\2(\d\d?)(?:T|(?!\d))/g;
const EAST_ASIAN = /(?<!\d)(?:(20\d\d) ?[年년] ?)?(\d\d?) ?[月월] ?(\d\d?) ?[日일]/g;
const IN_FIGURES = /(?<![\w/.:])(\d\d?)([-/.]) ?(\d\d?)\2 ?((?:19|20)\d\d|(?<! )\d\d)(?![\d:]|[./]\d)/g;
const WITHOUT_YEAR =
  /(?<![\w/.:,])(\d\d?)(?:(\.)(\d\d?)\.|(?:\/|(?<=\b\d\d:?\d\d {1,2}\d\d)-)(\d\d?)(?!:\d))(?![\d/])/g;
const YEAR = `(?:\\.?,? {0,2}(?:del? )?[-/]?(20\\d\\d)(?!\\d)|(?:\\.? '?|[-/'])?(\\d\\d)(?![\\w:]|\\.\\d| ${MONTH}))?`;
const DAY_FIRST = new RegExp(
  `(?<![\\d:])(\\d\\d?)(?:st|nd|rd|th|er|o|°)?\\.?[ \\n/-]?(?:(?:de|of) )?(${MONTH})${YEAR}`,
  'gi',
);
const MONTH_FIRST = new RegExp(
  `\\b(?:(20[1-3]\\d)\\.? )?(${MONTH})\\.?[ -]?(\\d\\d?)(?:st|nd|rd|th)?(?![\\w:])(?:,? (20\\d\\d)(?!\\d))?`,
  'gi',
);

export function isDateWord(word: string): boolean {
  return [...MONTH_WORDS, ...WEEKDAY_WORDS].some((pattern) => pattern.test(word));
}

export function isNear(date: string, near: string): boolean {
  return Math.abs(daysBetween(near, date)) <= NEAR_DAYS;
}

/** With no year, the one that brings it nearest to the weekend. The month is a number or a name. */
export function dateOf(day: string, month: string, year: string | undefined, near: string): string | null {
  const number = Number(month) || MONTH_WORDS.findIndex((word) => word.test(month)) + 1;
  return readDate([day, number, ...(year ? [year] : [])].join('/'), near).dayFirst;
}

export function wrongWeekday(date: string): string {
  return `The weekday does not fit: in ${date.slice(0, 4)} that date is ${dateInWords(date)}.`;
}

/** Takes in the weekday beside the date, which has to agree. Of two readings, the one that is `near` wins. */
function settled(
  scanner: Scanner,
  span: Span,
  readings: (string | null)[],
  near: string | null,
): WrittenDate | null {
  const all = distinct(readings);
  if (!all[0]) return null;
  const lead = WEEKDAY_BEFORE.exec(scanner.before(span, 24, scanner.rest));
  const tail = WEEKDAY_AFTER.exec(scanner.after(span, 16));
  const weekday = (lead ?? tail)?.[1];
  const onTheDay = all.filter((date) => weekday && WEEKDAY_WORDS[new Date(date).getUTCDay()]?.test(weekday));
  // VIE is Vienna as well as Friday.
  if (weekday && weekday !== 'VIE') {
    span.start -= lead?.[0].length ?? 0;
    span.end += tail?.[0].length ?? 0;
    if (onTheDay.length === 0) return { dates: all, doubt: wrongWeekday(all[0]) };
  }
  const possible = onTheDay.length > 0 ? onTheDay : all;
  const close = possible.filter((date) => near && isNear(date, near));
  const dates = close.length === 1 ? close : possible;
  return {
    dates,
    doubt:
      dates.length > 1 ? `${scanner.written(span)} can be ${dates.map(dateInWords).join(' or ')}.` : null,
  };
}

/** The order that suits the weekend must suit every date, and the clocks too unless the other is months away. */
function weekendSettlesOrder(scanner: Scanner, near: string): boolean {
  const pairs = scanner
    .find(IN_FIGURES, ([, a = '', mark, b = '', year]) =>
      mark === '.' ? null : [dateOf(a, b, year, near), dateOf(b, a, year, near)],
    )
    .map(({ value }) => value);
  const [dayFirst = 0, monthFirst = 0] = [0, 1].map(
    (order) => pairs.filter(({ [order]: date }) => date && isNear(date, near)).length,
  );
  const order = Number(monthFirst > dayFirst);
  const isFar = (date?: string | null): boolean => !date || Math.abs(daysBetween(near, date)) > FAR_DAYS;
  return (
    pairs.every((pair) => pair[order] ?? !pair[1 - order]) &&
    (pairs.length === 0 ||
      order === Number(/\d ?[ap]m\b/i.test(scanner.rest)) ||
      pairs.some((pair) => isFar(pair[1 - order])))
  );
}

export function takeDatesInFigures(scanner: Scanner, near: string): Found<WrittenDate>[] {
  const decider = weekendSettlesOrder(scanner, near) ? near : null;
  const eitherWay = (
    span: Span,
    a: string,
    mark: string | undefined,
    b: string,
    year?: string,
  ): WrittenDate | null =>
    settled(
      scanner,
      span,
      [dateOf(a, b, year, near), mark === '.' ? null : dateOf(b, a, year, near)],
      decider,
    );
  return inOrder(
    scanner.take(YEAR_FIRST, ([, year, , month = '', day = ''], span) =>
      settled(scanner, span, [dateOf(day, month, year, near)], near),
    ),
    scanner.take(EAST_ASIAN, ([, year, month = '', day = ''], span) =>
      settled(scanner, span, [dateOf(day, month, year, near)], near),
    ),
    scanner.take(IN_FIGURES, ([, a = '', mark, b = '', year], span) => eitherWay(span, a, mark, b, year)),
    scanner.take(WITHOUT_YEAR, ([, a = '', mark, afterDot, afterSlash = ''], span) => {
      // "1/7" may be a page.
      if (afterSlash.length === 1 && !WEEKDAY_BEFORE.test(scanner.before(span, 24))) return null;
      const date = eitherWay(span, a, mark, afterDot ?? afterSlash);
      return date?.dates.some((day) => isNear(day, near)) ? date : null;
    }),
  );
}

export function takeDatesInWords(scanner: Scanner, near: string): Found<WrittenDate>[] {
  const dayFirst = scanner.take(DAY_FIRST, ([written, day = '', month = '', longYear, shortYear], span) => {
    // In "Leg 1 Jul 05, 2027" the 1 is no day.
    const fromMonth = { start: span.start, end: span.start + written.indexOf(month) + month.length };
    if (/^\.? \d\d?(?:st|nd|rd|th)?,? 20\d\d\b/.test(scanner.after(fromMonth, 16, scanner.rest))) return null;
    // Nor, in "01JUL 2015 2240", is a quarter past eight a year.
    const isClock =
      !!longYear && /^\d+[a-z]+ /i.test(written) && Math.abs(Number(longYear) - Number(near.slice(0, 4))) > 1;
    if (isClock) span.end = fromMonth.end;
    return settled(
      scanner,
      span,
      [dateOf(day, month, isClock ? undefined : (longYear ?? shortYear), near)],
      near,
    );
  });
  const monthFirst = scanner.take(MONTH_FIRST, ([, leadingYear, month = '', day = '', year], span) =>
    settled(scanner, span, [dateOf(day, month, year ?? leadingYear, near)], near),
  );
  return inOrder(dayFirst, monthFirst);
}
