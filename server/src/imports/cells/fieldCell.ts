import type { z } from 'zod';
import { quoted, type Place, type Questions } from '../importer/questions';

const SCIENTIFIC = /^\d([.,]\d+)?E\+\d+$/i;
const DATE_LIKE =
  /^(20\d\d-\d\d-\d\d( 00:00)?|\d\d?-(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(-\d+)?)$/i;

/** A cell's text, checked by the rule that the app's forms use. Null when it must be mended. */
export function checkedCell(
  place: Place,
  rule: z.ZodType<string | null>,
  questions: Questions,
): string | null {
  if (!place.value) return '';
  const { data, error } = rule.safeParse(place.value);
  return error ? questions.askToMend(place, `${quoted(place.value)}: ${error.issues[0]?.message}`) : data;
}

/** For codes such as 3-12 and 12E34, which a spreadsheet turns into a date or a number as they are typed. */
export function codeCell(place: Place, rule: z.ZodType<string | null>, questions: Questions): string | null {
  if (!SCIENTIFIC.test(place.value) && !DATE_LIKE.test(place.value))
    return checkedCell(place, rule, questions);
  return questions.askToMend(
    place,
    `The spreadsheet has turned this into ${quoted(place.value)}. Enter it as it was written.`,
  );
}
