export interface Clock {
  /** "06:20" */
  time: string;
  /** From a "+1" after it; null when nothing says. */
  daysLater: number | null;
  /** "+01:00" when one was written, which makes the time an instant. */
  offset: string;
}

const MINUTES_A_DAY = 24 * 60;
const CLOCK =
  /^(?:(\d{1,2})(?:[:.h ](\d\d)(?::\d\d(?:\.\d+)?)?|(?= ?[aph]|$))|(\d{1,2})(\d\d)) ?(?:([ap])\.?m?\.?|h|hrs|uhr|lt|local)?/;
const OFFSET = /^(?:z|utc|(?:utc|gmt)([+-])(\d{1,2})(?::?(\d\d))?|([+-])(\d\d):?(\d\d))$/;

const twoDigits = (value: number | string): string => String(value).padStart(2, '0');

function clockOf(minutes: number, daysLater: number | null, offset = ''): Clock {
  const time = `${twoDigits(Math.floor(minutes / 60) % 24)}:${twoDigits(minutes % 60)}`;
  return { time, daysLater: minutes === MINUTES_A_DAY ? 1 : daysLater, offset };
}

/** Reads 9, 06.20, 9:30 am, noon, 2135, 9h30, 17:40 +1, 02:30 UTC+11, or a spreadsheet's fraction of a day. */
export function readClock(typed: string): Clock | null {
  const text = typed
    .slice(0, 60)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^(12 )?(noon|midday)$/, '12:00');
  if (/^0[.,]\d{3,}$/.test(text))
    return clockOf(Math.round(Number(text.replace(',', '.')) * MINUTES_A_DAY), null);
  // Twenty-five past midnight, or a quarter of a day?
  if (text === '0.25') return null;
  const match = CLOCK.exec(text);
  if (!match) return null;
  const [hours, minutes, half] = [Number(match[1] ?? match[3]), Number(match[2] ?? match[4] ?? 0), match[5]];
  if (half === 'a' && hours > 12) return null;
  const total = 60 * (half && hours <= 12 ? (hours % 12) + (half === 'p' ? 12 : 0) : hours) + minutes;
  if (minutes > 59 || total > MINUTES_A_DAY) return null;

  const rest = text.slice(match[0].length).replace(/[() ]/g, '');
  if (!rest) return clockOf(total, null);
  const days = /^(\+[12]|-1)(d|days?)?$/.exec(rest);
  if (days) return clockOf(total, Number(days[1]));
  const zone = OFFSET.exec(rest);
  if (!zone) return null;
  const [sign = '+', hoursAhead = 0, minutesAhead = 0] = zone.slice(1).filter(Boolean);
  return clockOf(total, null, `${sign}${twoDigits(hoursAhead)}:${twoDigits(minutesAhead)}`);
}

/** A time alone, as HH:mm, for a field that has its date and zone beside it. */
export function readTypedTime(typed: string): string | null {
  const clock = readClock(typed);
  return clock && !clock.daysLater && !clock.offset ? clock.time : null;
}
