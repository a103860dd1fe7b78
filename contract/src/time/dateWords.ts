// Written out by hand: Intl is slow to start, and on an iPhone it follows the locale's calendar, not the ticket's.

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const MONTHS = 'January February March April May June July August September October November December'.split(
  ' ',
);

export interface DateStyle {
  weekday?: boolean;
  year?: boolean;
  /** Whole names, not their first three letters. */
  long?: boolean;
  /** "Fri, Apr 9, 2027" for "Fri 9 Apr 2027". */
  monthFirst?: boolean;
}

const weekdayName = (date: string): string => WEEKDAYS[new Date(`${date}T00:00Z`).getUTCDay()] ?? '';
const monthName = (date: string): string => MONTHS[Number(date.slice(5, 7)) - 1] ?? '';

/** "Fri" */
export const weekdayInWords = (date: string): string => weekdayName(date).slice(0, 3);
/** "Apr" */
export const monthInWords = (date: string): string => monthName(date).slice(0, 3);
/** "April 2027" */
export const monthAndYearInWords = (date: string): string => `${monthName(date)} ${date.slice(0, 4)}`;

export function writeDate(date: string, { weekday, year, long, monthFirst }: DateStyle = {}): string {
  const [day, month] = [Number(date.slice(8, 10)), (long ? monthName : monthInWords)(date)];
  const parts = [
    weekday && (long ? weekdayName : weekdayInWords)(date),
    monthFirst ? `${month} ${day}` : `${day} ${month}`,
    year && date.slice(0, 4),
  ];
  return parts.filter(Boolean).join(monthFirst ? ', ' : ' ');
}
