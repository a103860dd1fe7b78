import { dateAt, MINUTE_MS, offsetLabel, toInstant, wallTimeAt } from '@crew-travel/contract/time/time';
import { getCalendars, getLocales } from 'expo-localization';

// The device's locale decides how a time is written, and never which time it is: each wall time is worked
// out first and then formatted as if it were UTC.

function formatter(options: Intl.DateTimeFormatOptions): (wallTime: string) => string {
  let format: Intl.DateTimeFormat | undefined;
  return (wallTime) => {
    if (!format) {
      const uses24Hours = options.hour ? getCalendars()[0].uses24hourClock : null;
      format = new Intl.DateTimeFormat(getLocales()[0].languageTag, {
        ...options,
        ...(typeof uses24Hours === 'boolean' && { hourCycle: uses24Hours ? 'h23' : 'h12' }),
        // Tickets and hotels use this calendar, whichever the locale prefers.
        calendar: 'gregory',
        timeZone: 'UTC',
      });
    }
    return format.format(Date.parse(`${wallTime}${wallTime.includes('T') ? '' : 'T00:00'}Z`));
  };
}

const hourAndMinute = formatter({ hour: '2-digit', minute: '2-digit' });

/** A plain date as "Fri". */
export const weekdayText = formatter({ weekday: 'short' });
/** A plain date as "Fri 9 Apr". */
export const dateText = formatter({ weekday: 'short', day: 'numeric', month: 'short' });
/** A plain date as "Friday 9 April". */
export const longDateText = formatter({ weekday: 'long', day: 'numeric', month: 'long' });
/** A plain date as "9 Apr 2027". */
export const dateWithYearText = formatter({ day: 'numeric', month: 'short', year: 'numeric' });
export const monthText = formatter({ month: 'short' });

/** A clock reading such as "15:00", in the device's 12 or 24 hours. */
export function hourText(clock: string): string {
  return hourAndMinute(`2000-01-01T${clock}`);
}

export function clockText(instant: string, zone: string): string {
  return hourAndMinute(wallTimeAt(instant, zone));
}

/** "Fri 07:30" */
export function dayClockText(instant: string, zone: string): string {
  return `${weekdayText(dateAt(instant, zone))} ${clockText(instant, zone)}`;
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

/** "45 min", "2 h 15 min", "3 days 4 h". Never rounded up, so a countdown never promises time that is not there. */
export function durationText(ms: number): string {
  const minutes = Math.floor(ms / MINUTE_MS);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (days >= 7) return `${days} days`;
  if (days >= 2) return `${days} days${hours % 24 ? ` ${hours % 24} h` : ''}`;
  if (hours >= 1) return `${hours} h${minutes % 60 ? ` ${minutes % 60} min` : ''}`;
  return `${minutes} min`;
}
