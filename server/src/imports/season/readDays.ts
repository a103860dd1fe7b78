import type { Weekend } from '@crew-travel/contract/plan/weekends';
import { plainPunctuation } from '@crew-travel/contract/text/matching';
import { writeDate } from '@crew-travel/contract/time/dateWords';
import { addDays, daysBetween } from '@crew-travel/contract/time/time';
import { readDate, type DateOrder } from '@crew-travel/contract/time/typedDate';
import { quoted, type Questions } from '../importer/questions';
import type { TableRow } from '../importer/table';
import type { SeasonColumn } from './layout';

export type Days = Pick<Weekend, 'startDate' | 'endDate'>;
type Row = TableRow<SeasonColumn>;

const ORDERS: DateOrder[] = ['dayFirst', 'monthFirst'];
const MOST_DAYS = 25;
/** A date with no year lies from a month before the row above it, or today, to eleven months after. */
const YEAR_MIDDLE_DAYS = 150;
const DASHED_DATE = /^\w+-\w+-\w+$/;
const RANGE = /^(.+?)(?: - | to |(?<=^\d\d?|\p{L}\.?|\p{L} \d\d?)-(?=\d\d?(?:[ ,./]|$)|\p{L}+ ))(.+)$/u;

export const daysInWords = ({ startDate, endDate }: Days): string =>
  `${writeDate(startDate)} – ${writeDate(endDate, { year: true })}`;

/** Both days may share a cell, and then a month: "7–9 May", "May 7–9, 2027". */
function textsOf(row: Row): [string, string] {
  const [first, last] = [plainPunctuation(row.text('startDate')).slice(0, 80), row.text('endDate')];
  const [, from, to] = (!last && !DASHED_DATE.test(first) && RANGE.exec(first)) || [];
  if (!from || !to) return [first, last || first];
  if (/^\d\d?$/.test(from)) return [to.replace(/\d+/, from), to];
  return [from, /^\d\d?(,? \d{4})?$/.test(to) ? from.replace(/\d+/, to) : to];
}

function daysOf(row: Row, order: DateOrder, after: string): Days | null {
  const [from, to] = textsOf(row);
  const guess = readDate(from, addDays(after, YEAR_MIDDLE_DAYS))[order];
  const endDate = guess && readDate(to, guess)[order];
  const startDate = endDate && readDate(from, endDate)[order];
  if (!startDate || !endDate) return null;
  return startDate <= endDate && daysBetween(startDate, endDate) < MOST_DAYS ? { startDate, endDate } : null;
}

/** Reads rows in their order. Day or month first is settled by which makes weekends of them, and else asked. */
export function daysReader(rows: Row[], today: string, questions: Questions): (row: Row) => Days | null {
  const readable = rows.filter((row) => ORDERS.some((order) => daysOf(row, order, today)));
  const possible = ORDERS.filter((order) => readable.every((row) => daysOf(row, order, today)));
  let after = today;

  function mend(row: Row): null {
    const isLastAtFault =
      row.text('endDate') && ORDERS.some((order) => readDate(row.text('startDate'), today)[order]);
    const place = row.place(isLastAtFault ? 'endDate' : 'startDate');
    const wanted = isLastAtFault ? `a date up to ${MOST_DAYS} days from the first day` : 'a real date';
    const fault = place.value ? `${quoted(place.value)} is not ${wanted}.` : 'This row has no date.';
    return questions.askToMend(place, `${fault} Write it like ${today}.`);
  }

  function choose(row: Row): Days | null {
    const [dayFirst, monthFirst] = ORDERS.map((order) => daysOf(row, order, after));
    if (!dayFirst || !monthFirst || dayFirst.startDate === monthFirst.startDate)
      return dayFirst ?? monthFirst ?? mend(row);
    const order =
      possible.length === 1
        ? possible[0]
        : questions.ask({
            key: `order ${possible.length > 0 ? 'of all' : row.number}`,
            place: row.place('startDate'),
            message: `Which date is ${quoted(row.text('startDate'))}?`,
            choices: [
              ['dayFirst', `${daysInWords(dayFirst)} (day first)`],
              ['monthFirst', `${daysInWords(monthFirst)} (month first)`],
            ],
          });
    return order ? (order === 'dayFirst' ? dayFirst : monthFirst) : null;
  }

  return (row) => {
    const days = choose(row);
    after = days?.startDate ?? after;
    return days;
  };
}
