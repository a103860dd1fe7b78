import { clockAt, dateAt, MINUTE_MS, offsetLabel, toInstant } from '@crew-travel/contract/time/time';
import { weekdayInWords, writeDate, type DateStyle } from '@crew-travel/contract/time/dateWords';
import { languageTag, uses24Hours } from './deviceLocale';

// The device's locale decides how a time is written, and never which time it is.

const MONTH_FIRST = /^(en(-CA)?$|(ja|ko|zh|hu)\b)|-(US|PH)\b/;
const TWELVE_HOURS = /^(en(-CA)?$|(ar|hi|ko)\b)|-(US|PH|AU|NZ|IN|SG|MY|HK|TW|AE|MX)\b/;

let habits: { monthFirst: boolean; twelveHours: boolean } | undefined;

function deviceHabits(): NonNullable<typeof habits> {
  return (habits ??= {
    monthFirst: MONTH_FIRST.test(languageTag()),
    twelveHours: !(uses24Hours() ?? !TWELVE_HOURS.test(languageTag())),
  });
}

function dateAs(style: DateStyle): (date: string) => string {
  return (date) => writeDate(date, { ...style, monthFirst: deviceHabits().monthFirst });
}

/** A plain date as "9 Apr". */
export const shortDateText = dateAs({});
/** A plain date as "Fri 9 Apr". */
export const dateText = dateAs({ weekday: true });
/** A plain date as "Friday 9 April". */
export const longDateText = dateAs({ weekday: true, long: true });
/** A plain date as "9 Apr 2027". */
export const dateWithYearText = dateAs({ year: true });

/** Receipts, expiry dates and typed dates go by the calendar where the person is. */
export function localToday(nowMs: number): string {
  return toInstant(nowMs - new Date(nowMs).getTimezoneOffset() * MINUTE_MS).slice(0, 10);
}

/** A clock reading such as "15:00", in the device's 12 or 24 hours. */
export function hourText(clock: string): string {
  if (!deviceHabits().twelveHours) return clock;
  const hour = Number(clock.slice(0, 2));
  return `${String(hour % 12 || 12).padStart(2, '0')}${clock.slice(2)}\u00a0${hour < 12 ? 'AM' : 'PM'}`;
}

export function clockText(instant: string, zone: string): string {
  return hourText(clockAt(instant, zone));
}

/** "Fri 07:30" */
export function dayClockText(instant: string, zone: string): string {
  return `${weekdayInWords(dateAt(instant, zone))} ${clockText(instant, zone)}`;
}

/** "Fri 9 Apr 07:30 (UTC+9)" */
export function instantText(instant: string, zone: string): string {
  return `${dateText(dateAt(instant, zone))} ${clockText(instant, zone)} (${offsetLabel(instant, zone)})`;
}

/** "14:05 (UTC+9)", and the day as well when that is not today there. */
export function recentText(epochMs: number, zone: string, nowMs: number): string {
  const instant = toInstant(epochMs);
  const date = dateAt(instant, zone);
  const time = `${clockText(instant, zone)} (${offsetLabel(instant, zone)})`;
  return date === dateAt(toInstant(nowMs), zone)
    ? time
    : `${time}, ${dateText(date).replaceAll(' ', '\u00a0')}`;
}
