import { FieldError } from '../common/fieldError';
import type { Moment } from './plan';
import {
  addDays,
  dateInWords,
  instantsShowing,
  isRealDate,
  MINUTE_MS,
  offsetLabel,
  toInstant,
  wallTimeAt,
} from '../time/time';

export type MomentZone = Pick<Moment, 'zone' | 'zoneSource'>;

const TYPED_TIME =
  /^((?:19[89]|2[01]\d)\d-\d\d-\d\d)[T ]((?:[01]\d|2[0-3]):[0-5]\d)(:[0-5]\d(?:\.\d+)?)?(Z|[+-]\d\d:?\d\d)?$/;

export function momentAt(instant: string, { zone, zoneSource }: MomentZone): Moment {
  return { at: toInstant(Date.parse(instant)), wall: wallTimeAt(instant, zone), zone, zoneSource };
}

/**
 * Reads a time as the API takes it: with an offset it is an instant, and without one it is wall time in the
 * zone. Throws a `FieldError` whose code is `timeDoesNotExist` or `timeHappensTwice` around a clock change.
 */
export function readMoment(text: string, where: MomentZone, field: string): Moment {
  const [, date, clock, seconds = '', offset] = TYPED_TIME.exec(text.trim()) ?? [];
  const epochMs = Date.parse(`${date}T${clock}${seconds}${offset ?? 'Z'}`);
  if (!date || !isRealDate(date) || Number.isNaN(epochMs)) {
    throw new FieldError(field, 'Enter a real date and time, such as 2027-07-02T06:20.');
  }
  if (offset) return momentAt(toInstant(epochMs), where);

  const [first, second] = instantsShowing(`${date}T${clock}`, where.zone);
  const typed = `${clock} on ${dateInWords(date)}`;
  if (!first) {
    const message = `${typed} does not exist in ${where.zone}: the clocks go forward then.`;
    throw new FieldError(field, message, 'timeDoesNotExist');
  }
  if (second) {
    const choices = `${offsetLabel(first, where.zone)} or ${offsetLabel(second, where.zone)}`;
    const message = `${typed} happens twice in ${where.zone}, as the clocks go back. Say which: ${choices}.`;
    throw new FieldError(field, message, 'timeHappensTwice');
  }
  return momentAt(first, where);
}

export function momentMinutesLater(moment: Moment, minutes: number): Moment {
  return momentAt(toInstant(Date.parse(moment.at) + minutes * MINUTE_MS), moment);
}

/** The same clock reading some days later, and in another zone if one is given. */
export function momentDaysLater(moment: Moment, days: number, field: string, zone = moment.zone): Moment {
  const wall = `${addDays(moment.wall.slice(0, 10), days)}${moment.wall.slice(10)}`;
  return readMoment(wall, { zone, zoneSource: moment.zoneSource }, field);
}
