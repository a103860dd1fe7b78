import { addDays, dateInWords } from '@crew-travel/contract/time/time';
import type { Weekend } from '@crew-travel/contract/plan/weekends';
import { readDate, type DateOrder, type DateReadings } from '@crew-travel/contract/time/typedDate';
import { quoted, type Place, type Questions } from '../importer/questions';

const ORDERS: DateOrder[] = ['dayFirst', 'monthFirst'];
const NEAR_DAYS = 14;
const FAR_DAYS = 60;

export type DateReader = (place: Place) => string | null;

function dateWithYear(date: string): string {
  return `${dateInWords(date)} ${date.slice(0, 4)}`;
}

function isWithin(days: number, date: string | null, { startDate, endDate }: Weekend): boolean {
  return date !== null && date >= addDays(startDate, -days) && date <= addDays(endDate, days);
}

/** Reads one column's dates. Day or month first is decided by the column, then by the weekend, else asked. */
export function dateColumn(texts: string[], weekend: Weekend, questions: Questions): DateReader {
  const within = (days: number, date: string | null): boolean => isWithin(days, date, weekend);
  const readings = new Map([...new Set(texts)].map((text) => [text, readDate(text, weekend.startDate)]));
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
    const reading = readings.get(place.value) ?? readDate(place.value, weekend.startDate);
    if (!reading.dayFirst && !reading.monthFirst) {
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
