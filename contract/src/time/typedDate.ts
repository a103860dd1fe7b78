import { addDays, daysBetween, isRealDate } from './time';
import { foldText } from '../text/matching';

const MONTHS = [
  'january januar janvier enero gennaio',
  'february februar fevrier febrero febbraio',
  'march marz mars marzo',
  'april avril abril aprile',
  'may mai mayo maggio',
  'june juni juin junio giugno',
  'july juli juillet julio luglio',
  'august aout agosto',
  'september septembre septiembre settembre',
  'october oktober octobre octubre ottobre',
  'november novembre noviembre',
  'december dezember decembre diciembre dicembre',
].map((names) => names.split(' '));
const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const SERIAL_DAY_ZERO = '1899-12-30';

export type DateOrder = 'dayFirst' | 'monthFirst';
/** The same date twice where the order makes no difference; null where that order gives no real date. */
export type DateReadings = Record<DateOrder, string | null>;

/** Splits "02/07/2027 06:20" into its date and its time; either may be empty. */
export function splitDateAndTime(text: string): [string, string] {
  const [, serial, fraction] = /^([3-6]\d{4})[.,](\d+)$/.exec(text) ?? [];
  if (serial) return [serial, `0.${fraction?.padEnd(3, '0')}`];
  const time = /(?:^|(?<=\d)T|[\s,]+(?:at )?)(\d{1,2}(?::\d\d.*|(?:\.\d\d)? ?[ap]m.*|h\d\d.*))$/i.exec(
    text.slice(0, 80),
  );
  return time ? [text.slice(0, time.index), time[1] ?? ''] : [text, ''];
}

function monthOf(word: string): number {
  const found = MONTHS.filter((names) => word.length >= 3 && names.some((name) => name.startsWith(word)));
  return found.length === 1 && found[0] ? MONTHS.indexOf(found[0]) + 1 : 0;
}

function weekdayOf(word: string): number {
  return WEEKDAYS.findIndex((name) => word.length >= 3 && name.startsWith(word));
}

/** With no year, the one that brings the date nearest to `near`. */
function dateFrom(
  year: string | undefined,
  month: number | string,
  day: string,
  near: string,
): string | null {
  const thisYear = Number(near.slice(0, 4));
  const years = year ? [year.length === 2 ? `20${year}` : year] : [thisYear - 1, thisYear, thisYear + 1];
  const distance = (date: string): number => Math.abs(daysBetween(near, date));
  const [nearest] = years
    .map((candidate) => `${candidate}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`)
    .filter((date) => isRealDate(date) && date >= '1980' && date < '2200')
    .sort((a, b) => distance(a) - distance(b));
  return nearest ?? null;
}

function readingsOf(numbers: string[], month: number, near: string): (string | null)[] {
  const [a = '', b = '', c] = numbers;
  if (numbers.length > (month ? 2 : 3)) return [];
  if (month) return [a.length === 4 ? dateFrom(a, month, b, near) : dateFrom(b, month, a, near)];
  if (a.length === 4) return [dateFrom(a, b, c ?? '', near)];
  if (b) return [dateFrom(c, b, a, near), dateFrom(c, a, b, near)];
  if (a.length === 8) return [dateFrom(a.slice(0, 4), a.slice(4, 6), a.slice(6), near)];
  return /^[3-6]\d{4}$/.test(a) ? [addDays(SERIAL_DAY_ZERO, Number(a))] : [];
}

/** Every way to read a date. A weekday beside it must agree. */
export function readDate(text: string, near: string): DateReadings {
  const folded = foldText(splitDateAndTime(text)[0].slice(0, 60)).replace(
    /(?<=\d)(st|nd|rd|th)\b|\b(of|de)\b/g,
    '',
  );
  const words = folded.match(/\p{L}+/gu) ?? [];
  const month = words.map(monthOf).find(Boolean) ?? 0;
  const weekday = words.map(weekdayOf).find((day) => day >= 0);
  const isDate = words.length === Number(month > 0) + Number(weekday !== undefined);
  const readings = (isDate ? readingsOf(folded.match(/\d+/g) ?? [], month, near) : []).map((date) =>
    date && (weekday ?? new Date(date).getUTCDay()) === new Date(date).getUTCDay() ? date : null,
  );
  return { dayFirst: readings[0] ?? null, monthFirst: readings.at(-1) ?? null };
}

/** What settles a year that was left out. */
export interface DateSetting {
  today: string;
  /** A date that it belongs with, such as the weekend's first day. */
  near?: string;
  /** The latest that it can be, as for a receipt. */
  max?: string;
}

const HALF_A_YEAR = 182;

/** The middle of the twelve months in which a date with no year falls. Plans look ahead, and receipts back. */
function middleOf({ today, near, max }: DateSetting): string {
  if (max) return addDays(max, 7 - HALF_A_YEAR);
  return near ? addDays(near, HALF_A_YEAR - 60) : addDays(today, HALF_A_YEAR - 7);
}

/** A date alone, as typed in a field. Null for what could be two, as "2/7/2027" could. */
export function readTypedDate(text: string, setting: DateSetting): string | null {
  if (splitDateAndTime(text)[1]) return null;
  // The field shows a weekday, which goes stale as the day beside it is edited.
  const date = text.replace(/^\s*[a-z]+/i, (word) => (weekdayOf(foldText(word.trim())) < 0 ? word : ''));
  const { dayFirst, monthFirst } = readDate(date, middleOf(setting));
  return dayFirst && monthFirst && dayFirst !== monthFirst ? null : (dayFirst ?? monthFirst);
}
