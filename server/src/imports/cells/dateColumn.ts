import { addDays, dateInWords } from '@crew-travel/contract/time/time';
import type { Weekend } from '@crew-travel/contract/plan/weekends';
import { readDate, type DateOrder, type DateReadings } from '@crew-travel/contract/time/typedDate';
import { quoted, type Place, type Questions } from '../importer/questions';

const ORDERS: DateOrder[] = ['dayFirst', 'monthFirst'];
const NEAR_DAYS = 14;
const FAR_DAYS = 60;
const WEEKDAY = /^(mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?\b\.?/i;
const DAY_ALONE = new RegExp(`${WEEKDAY.source}(?:,? (\\d\\d?)(?:st|nd|rd|th)?)?$`, 'i');

export type DateReader = (place: Place) => string | null;

function dateWithYear(date: string): string {
  return `${dateInWords(date)} ${date.slice(0, 4)}`;
}

function isWithin(days: number, date: string | null, { startDate, endDate }: Weekend): boolean {
  return date !== null && date >= addDays(startDate, -days) && date <= addDays(endDate, days);
}

/** Whether a cell can be a date in some year. */
export function isDate(text: string): boolean {
  return (
    DAY_ALONE.test(text) || Object.values(readDate(text.replace(WEEKDAY, ''), '2028-01-01')).some(Boolean)
  );
}

/** The days around the weekend that "Mon" or "Mon 5th" can be. */
function daysCalled(text: string, weekend: Weekend): string[] {
  const [, weekday, number] = DAY_ALONE.exec(text) ?? [];
  if (!weekday) return [];
  const reach = number ? NEAR_DAYS : 7;
  const days = Array.from({ length: 3 * NEAR_DAYS }, (_, later) => addDays(weekend.startDate, later - reach));
  return days.filter(
    (day) =>
      isWithin(reach, day, weekend) &&
      (!number || Number(number) === Number(day.slice(8))) &&
      readDate(`${weekday} ${day}`, day).dayFirst,
  );
}

export function readSheetDate(text: string, weekend: Weekend): DateReadings {
  const [day, another] = daysCalled(text, weekend);
  return day && !another ? { dayFirst: day, monthFirst: day } : readDate(text, weekend.startDate);
}

/** Reads one column's dates. Day or month first is decided by the column, then by the weekend, else asked. */
export function dateColumn(
  texts: string[],
  weekend: Weekend,
  questions: Questions,
  { isAtTheRace = false } = {},
): DateReader {
  const within = (days: number, date: string | null): boolean => isWithin(days, date, weekend);
  const readings = new Map([...new Set(texts)].map((text) => [text, readSheetDate(text, weekend)]));
  const telling = [...readings.values()].filter(({ dayFirst, monthFirst }) => dayFirst !== monthFirst);
  const possible = ORDERS.filter((order) => telling.every((reading) => reading[order]));
  const nearby = possible.filter((order) => telling.some((reading) => within(NEAR_DAYS, reading[order])));
  const settled = [possible, nearby].find((orders) => orders.length === 1)?.[0];

  function choose({ dayFirst, monthFirst }: DateReadings, place: Place): string | null {
    if (!dayFirst || !monthFirst || dayFirst === monthFirst) return dayFirst ?? monthFirst;
    const order =
      settled ??
      questions.ask({
        // A column that mixes both orders says nothing about any one of its cells.
        key: `order ${possible.length > 0 ? place.cell?.replace(/\d+/, '') : place.value}`,
        place,
        message: `Which date is ${quoted(place.value)}?`,
        choices: [
          ['dayFirst', `${dateWithYear(dayFirst)} (day first)`],
          ['monthFirst', `${dateWithYear(monthFirst)} (month first)`],
        ],
      });
    return order && (order === 'dayFirst' ? dayFirst : monthFirst);
  }

  let hasWarned = false;
  return (place) => {
    const reading = readings.get(place.value) ?? readSheetDate(place.value, weekend);
    if (!reading.dayFirst && !reading.monthFirst) {
      const days = daysCalled(place.value, weekend);
      // People travel days before and after, but a schedule's Saturday is the weekend's own.
      const likely = isAtTheRace ? days.filter((day) => within(1, day)) : [];
      if (days.length > 0) {
        return questions.ask({
          key: `day ${place.cell?.replace(/\d+/, '')} ${days.join()}`,
          place,
          message: `Which day is ${quoted(place.value)}?`,
          choices: days.map((day) => [day, dateInWords(day)]),
          safely: likely.length === 1 ? likely[0] : undefined,
        });
      }
      const fault = place.value ? `${quoted(place.value)} is not a real date.` : 'This row has no date.';
      return questions.askToMend(place, `${fault} Enter one such as ${weekend.startDate}.`);
    }
    const date = choose(reading, place);
    if (date && !hasWarned && !within(FAR_DAYS, date)) {
      hasWarned = true;
      questions.notices.add(
        `Cell ${place.cell} reads as ${dateWithYear(date)}, which is far from this weekend.`,
      );
    }
    return date;
  };
}

/** A sheet with no date near the weekend is most likely another weekend's, or last year's. */
export function askIfFarOff(
  dated: { date: string; place: Place }[],
  weekend: Weekend,
  questions: Questions,
): void {
  const [first] = dated;
  if (!first || dated.some(({ date }) => isWithin(NEAR_DAYS, date, weekend))) return;
  questions.ask({
    key: 'far off',
    message: `Every date in this sheet is over ${NEAR_DAYS} days from ${weekend.name}, which starts on ${dateWithYear(weekend.startDate)}. Row ${first.place.row} has ${dateWithYear(first.date)}. Is it the right sheet?`,
    choices: [['yes', 'Yes, import these dates']],
  });
}
