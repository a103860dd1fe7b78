import { z } from 'zod';
import { isKnownZone, isRealDate } from '../time/time';
import { PHONE_FIELD, tidyPhone } from '../text/phone';

// PostgreSQL cannot store NUL, and half of a surrogate pair does not survive UTF-8.
const UNSTORABLE = /\0|[\uD800-\uDBFF](?![\uDC00-\uDFFF])|(?:^|[^\uD800-\uDBFF])[\uDC00-\uDFFF]/;

/** Users' text: trimmed, storable, and at most `max` characters. May be empty. */
export function freeText(max: number): z.ZodString {
  return z
    .string({ error: 'Enter some text.' })
    .trim()
    .max(max, `Use at most ${max} characters.`)
    .refine((text) => !UNSTORABLE.test(text), 'Remove the unreadable character.');
}

export function requiredText(max: number, whenEmpty: string): z.ZodString {
  return freeText(max).min(1, whenEmpty);
}

export const idSchema = z.string({ error: 'An id is needed.' }).regex(/^[\w-]{1,64}$/, 'This is not an id.');

/** For the `:id` of a route. */
export const idParamsSchema = z.object({ id: idSchema });

/** Chosen by the sender of a write, so that sending it again does not repeat it. */
export const clientIdSchema = requiredText(100, 'A client id is needed.');

const DATE_HINT = 'Enter a real date, such as 2027-07-02.';
export const plainDateSchema = z
  .string({ error: DATE_HINT })
  .refine((date) => isRealDate(date) && date >= '1900' && date < '2200', DATE_HINT);

export const clockSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time such as 15:00.');

export const instantSchema = z.iso.datetime({ error: 'Enter an instant in UTC.' });

const ZONE_HINT = 'Choose a time zone such as Europe/London.';
export const zoneSchema = z.string({ error: ZONE_HINT }).trim().max(64).refine(isKnownZone, ZONE_HINT);

const EMAIL_HINT = 'Enter an email address such as name@team.example.';
export const emailSchema = freeText(254)
  .toLowerCase()
  .regex(/^[^\s@<>(),;:"\\]+@[^\s@<>(),;:"\\.]+(\.[^\s@<>(),;:"\\.]+)+$/, EMAIL_HINT);

export const phoneSchema = freeText(80)
  .overwrite(tidyPhone)
  .regex(PHONE_FIELD, 'Enter a phone number such as +44 7700 900123.');

export const currencySchema = z
  .string({ error: 'Enter a currency code such as EUR.' })
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Enter a three-letter currency code such as EUR.');

/** A query-string switch: `?mine=true`. */
export const switchSchema = z.enum(['true', 'false'], { error: 'Use true or false.' }).optional();

export const doneSchema = z.object({ ok: z.literal(true) });

export const refusalSchema = z.looseObject({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type RefusalBody = z.infer<typeof refusalSchema>;
