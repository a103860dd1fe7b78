import { foldText, wordsOf } from '../text/matching';

interface Named {
  displayName: string;
}

// How passports and airlines spell these letters.
const TICKET_LETTERS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', å: 'aa', ø: 'oe' };
const TITLES = new Set(['mr', 'mrs', 'ms', 'miss', 'mstr', 'mx', 'dr', 'prof']);

function spellingsOf(name: string): string[][] {
  const onTickets = name
    .normalize('NFC')
    .toLowerCase()
    .replace(/[äöüåø]/g, (letter) => TICKET_LETTERS[letter] ?? letter);
  return [wordsOf(name), wordsOf(onTickets)];
}

function anyOrderKey(words: string[]): string {
  return [...words].sort().join(' ');
}

function eachWordBegins(typed: string[], name: string[]): boolean {
  const unused = [...name];
  return [...typed]
    .sort((a, b) => b.length - a.length)
    .every((word) => {
      const index = unused.findIndex((part) => part.startsWith(word));
      return index >= 0 && unused.splice(index, 1).length > 0;
    });
}

export interface NameMatch<Person> {
  /** Set only when exactly one person has this whole name. Anything less is a question to ask. */
  person: Person | null;
  candidates: Person[];
}

/** Finds people by a name as sheets and tickets write it: "VARGA/ILKA MS", "Varga, Ilka". */
export function nameMatcher<Person extends Named>(people: Person[]): (typed: string) => NameMatch<Person> {
  const spelled = people.map((person) => ({ person, spellings: spellingsOf(person.displayName) }));
  const byWholeName = new Map<string, Set<Person>>();
  for (const { person, spellings } of spelled) {
    for (const key of spellings.map(anyOrderKey)) {
      byWholeName.set(key, (byWholeName.get(key) ?? new Set<Person>()).add(person));
    }
  }
  return (typed) => {
    const allWords = wordsOf(typed);
    const words = allWords.filter((word) => !TITLES.has(word));
    const whole = [...(byWholeName.get(anyOrderKey(allWords)) ?? byWholeName.get(anyOrderKey(words)) ?? [])];
    if (whole.length > 0 || words.length === 0) {
      return { person: whole.length === 1 ? (whole[0] ?? null) : null, candidates: whole };
    }
    const partial = spelled.filter(({ spellings }) => spellings.some((name) => eachWordBegins(words, name)));
    return { person: null, candidates: partial.map(({ person }) => person) };
  };
}

export function byDisplayName(a: Named, b: Named): number {
  const [first, second] = [foldText(a.displayName), foldText(b.displayName)];
  return first < second ? -1 : Number(first > second);
}
