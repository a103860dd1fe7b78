import { hash } from 'node:crypto';
import { tidyText } from '../files/grid';
import type { Questions } from './questions';

/** A record's fields as text. */
export type Values<Field extends string = string> = Partial<Record<Field, string>>;

/** Fingerprints of values: enough to tell whether one has changed, with no seat, reference or note in them. */
export type Prints = Values;

export function printOf(value: string): string {
  return value && hash('sha1', tidyText(value), 'base64url').slice(0, 12);
}

export function printsOf(values: Values): Prints {
  return Object.fromEntries(Object.entries(values).map(([field, value]) => [field, printOf(value ?? '')]));
}

export interface Difference {
  key: string;
  place: Parameters<Questions['ask']>[0]['place'];
  /** Such as "The start of “Lobby call”". */
  subject: string;
  inApp: string;
  inSheet: string;
  /** What is imported, if it is no sheet. */
  noun?: string;
}

/**
 * Whether the sheet's value replaces the app's, given what the sheet said last time. An edit made in the app
 * is kept; if the sheet has changed too, the office is asked. What no sheet has said was entered in the app.
 */
export function sheetWins(
  { base, app, sheet }: { base: string | undefined; app: string; sheet: string },
  questions: Questions,
  describe: () => Difference,
): boolean {
  if (app === sheet || printOf(app) === printOf(sheet)) return false;
  if ((base ?? '') === printOf(app)) return true;
  const bothChanged = (base ?? '') !== printOf(sheet);
  const { key, place, subject, inApp, inSheet, noun = 'sheet' } = describe();
  const answer = questions.ask({
    key,
    topic: bothChanged ? 'conflict' : 'kept',
    place,
    message: bothChanged
      ? `${subject} ${base === undefined ? `is not the same in the app and the ${noun}` : `was changed in the app, and in the ${noun} too`}. Which is right?`
      : `${subject} was changed in the app, and the ${noun} has not caught up.`,
    choices: [
      ['app', `Keep the app’s: ${inApp || 'nothing'}`],
      ['sheet', `Use the ${noun}’s: ${inSheet || 'nothing'}`],
    ],
    safely: bothChanged ? undefined : 'app',
  });
  return answer === 'sheet';
}
