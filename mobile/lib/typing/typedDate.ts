import { DateTime } from 'luxon';

const PLAIN = { zone: 'utc', locale: 'en-US' };
const SHOWN = 'ccc d LLL yyyy';
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]* /i;
const SPELLED = ['d LLL', 'd LLLL', 'LLL d', 'LLLL d'];

function readWithYear(text: string): string[] {
  const formats = ['yyyy M d', ...[...SPELLED, 'd M', 'M d'].map((format) => `${format} yyyy`)];
  const dates = formats.map((format) => DateTime.fromFormat(text, format, PLAIN).toISODate());
  return [...new Set(dates.filter((date) => date !== null))];
}

/**
 * Reads "2027-07-02", "2 Jul 2027", "13/7/2027" or "2 jul" (in the year that puts it closest to
 * `near`) as an ISO date. Gives null for what is no date, or could be two, as "2/7/2027" could.
 */
export function readTypedDate(text: string, near: string): string | null {
  const words = text
    .trim()
    .replace(/[\s,./-]+/g, ' ')
    .replace(WEEKDAY, '');
  if (/\d{4}/.test(words)) {
    const [only, another] = readWithYear(words);
    return only && !another ? only : null;
  }
  const anchor = DateTime.fromISO(near, PLAIN);
  const distance = (date: string): number => Math.abs(+DateTime.fromISO(date, PLAIN) - +anchor);
  const byYear = [-1, 0, 1].map((step) => readWithYear(`${words} ${anchor.year + step}`));
  if (byYear.some((dates) => dates.length > 1)) return null;
  return byYear.flat().sort((a, b) => distance(a) - distance(b))[0] ?? null;
}

export function isIsoDate(text: string): boolean {
  return DateTime.fromFormat(text, 'yyyy-MM-dd', PLAIN).isValid;
}

/** A date as a field shows it, in a form that `readTypedDate` reads back. */
export function spellDate(isoDate: string): string {
  return DateTime.fromISO(isoDate, PLAIN).toFormat(SHOWN);
}
