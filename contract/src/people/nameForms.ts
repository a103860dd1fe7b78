import { foldText, wordsOf } from '../text/matching';

// The ways in which sheets, tickets and barcodes write one name.

const TICKET_LETTERS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', å: 'aa', ø: 'oe' };
const TITLES = ['mr', 'mrs', 'ms', 'miss', 'mstr', 'mx', 'dr', 'prof'];
/** A boarding pass's barcode has room for this much of a name. */
const BARCODE_LENGTH = 20;
const MOST_WORDS = 7;
/** With one of these it is more than one person, or another of the family. */
const NO_MIDDLE_NAME = /[^\p{L}]|^(and|or|with|und|et|for|not|plus|jr|jnr|sr|snr|junior|senior)$/u;

export function spellingsOf(name: string): string[][] {
  const lower = name.normalize('NFC').toLowerCase();
  const onTickets = lower.replace(/[äöüåø]/g, (letter) => TICKET_LETTERS[letter] ?? letter);
  return [...new Set([lower, onTickets])].map(wordsOf);
}

export function withoutTitles(words: string[]): string[] {
  return words.filter((word) => !TITLES.includes(word));
}

/** One way to part a name. Tickets run a surname's words together, so `surname` has no spaces. */
export interface NameForm {
  given: string[];
  surname: string;
  mayBeCut: boolean;
}

export function formsOf(name: string): NameForm[] {
  const parts = name.split(/[/,]/);
  const words = wordsOf(name);
  if (parts.length > 2 || words.length > MOST_WORDS || words.some((word) => NO_MIDDLE_NAME.test(word)))
    return [];
  const isUntitled = name.includes('/') && withoutTitles(words).length === words.length;
  const mayBeCut = isUntitled && name.trim().length === BARCODE_LENGTH;
  return spellingsOf(name).flatMap((spelt) => {
    const own = withoutTitles(spelt);
    if (parts.length === 1) {
      return own
        .slice(1)
        .map((_, at) => ({ given: own.slice(0, at + 1), surname: own.slice(at + 1).join(''), mayBeCut }));
    }
    const surnameLength = withoutTitles(wordsOf(parts[0] ?? '')).length;
    const [surname, given] = [own.slice(0, surnameLength).join(''), own.slice(surnameLength)];
    const last = given.at(-1) ?? '';
    const glued = isUntitled ? TITLES.filter((end) => last.endsWith(end)) : [];
    return [given, ...glued.map((title) => [...given.slice(0, -1), last.slice(0, -title.length)])].map(
      (names) => ({ given: names, surname, mayBeCut: mayBeCut && names === given }),
    );
  });
}

function isCutFrom(cut: NameForm, whole: NameForm): boolean {
  return (
    cut.mayBeCut && TITLES.some((title) => (whole.given.join('') + title).startsWith(cut.given.join('')))
  );
}

/** Either may lack the other's middle names, shorten them, run them together or be cut short. */
export function formsAgree(a: NameForm, b: NameForm): boolean {
  if (a.surname !== b.surname) return false;
  if (a.given.join('') === b.given.join('') || isCutFrom(a, b) || isCutFrom(b, a)) return true;
  const [middle, other] = [a.given.slice(1).join(''), b.given.slice(1).join('')];
  return a.given[0] === b.given[0] && (middle.startsWith(other) || other.startsWith(middle));
}

/** For comparing two tickets, where either may spell ö as oe or as o. */
export function looseWords(name: string): string[] {
  return withoutTitles(
    foldText(name)
      .replace(/(?<=[aou])e|(?<=a)a|'/g, '')
      .match(/\p{L}+/gu) ?? [],
  );
}

/** The same but for one letter added, dropped, changed or exchanged with the next. */
export function isSlipFor(a: string, b: string): boolean {
  if (Math.min(a.length, b.length) < 4 || Math.abs(a.length - b.length) > 1) return a === b;
  const at = [...a].findIndex((letter, index) => letter !== b[index]);
  if (at < 0) return true;
  const [rest, other] = [a.slice(at), b.slice(at)];
  return (
    [other, other.slice(1)].includes(rest.slice(1)) ||
    [other.slice(1), other.charAt(1) + other.charAt(0) + other.slice(2)].includes(rest)
  );
}
