import { foldText, wordsOf } from '../text/matching';
import { formsAgree, formsOf, isSlipFor, looseWords, spellingsOf, withoutTitles } from './nameForms';

interface Named {
  displayName: string;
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

/** 0 without the surname, give or take a slip; more as the first name agrees too. */
function likeness(typed: string[], [first = '', ...rest]: string[]): number {
  const surnames = rest.filter((word) => word.length > 3 || word === rest.at(-1));
  const surname = typed.find((word) => surnames.some((own) => isSlipFor(word, own)));
  if (!surname) return 0;
  const others = typed.filter((word) => word !== surname);
  return (
    Number(surnames.includes(surname)) +
    Number(others.some((word) => word[0] === first[0])) +
    Number(others.some((word) => isSlipFor(word, first) || word.startsWith(first)))
  );
}

export interface NameMatch<Person> {
  /** Set only when this is the first name and surname of exactly one person. Anything less is a question. */
  person: Person | null;
  /** Those whose name it is, or begins. */
  candidates: Person[];
  /** Failing those, who is most likely meant: Tom Berg for "BERG/THOMAS". */
  likely?: Person[];
}

/** Finds people by a name as sheets and tickets write it: "Varga, Ilka", "MUELLER/JOERG PETERMR". */
export function nameMatcher<Person extends Named>(people: Person[]): (typed: string) => NameMatch<Person> {
  const spelled = people.map((person) => ({
    person,
    spellings: spellingsOf(person.displayName),
    forms: formsOf(person.displayName),
  }));
  const byWholeName = new Map<string, Set<Person>>();
  for (const { person, spellings } of spelled) {
    for (const key of spellings.map(anyOrderKey)) {
      byWholeName.set(key, (byWholeName.get(key) ?? new Set<Person>()).add(person));
    }
  }
  const those = (fits: (entry: (typeof spelled)[number]) => boolean): Person[] =>
    spelled.filter(fits).map(({ person }) => person);

  return (typed) => {
    const allWords = wordsOf(typed);
    const words = withoutTitles(allWords);
    const written = formsOf(typed);
    const exact = byWholeName.get(anyOrderKey(allWords)) ?? byWholeName.get(anyOrderKey(words));
    // A name that was cut may spell one person exactly and still be another's.
    const agreeing =
      exact && !written.some(({ mayBeCut }) => mayBeCut)
        ? []
        : those(({ forms }) => forms.some((form) => written.some((other) => formsAgree(form, other))));
    const whole = [...new Set([...(exact ?? []), ...agreeing])];
    if (whole.length > 0 || words.length === 0) {
      return { person: whole.length === 1 ? (whole[0] ?? null) : null, candidates: whole };
    }
    const candidates = those(({ spellings }) => spellings.some((name) => eachWordBegins(words, name)));
    if (candidates.length > 0) return { person: null, candidates };
    const scores = spelled.map(({ spellings }) =>
      Math.max(...spellings.map((name) => likeness(words, name))),
    );
    const best = scores.reduce((most, score) => Math.max(most, score), 1);
    return { person: null, candidates, likely: people.filter((_, at) => scores[at] === best) };
  };
}

/** Finds everyone for whom this is a first name, a surname or initials, as at the head of a narrow column. */
export function shortNameMatcher<Person extends Named>(people: Person[]): (typed: string) => Person[] {
  const initialsOf = (name: string[]): string => name.map((word) => word[0]).join('');
  const spelled = people.map((person) => {
    const spellings = spellingsOf(person.displayName);
    const initials = spellings.flatMap((name) => [name, [name[0] ?? '', name.at(-1) ?? '']].map(initialsOf));
    return { person, spellings, initials };
  });
  return (typed) => {
    const [words, letters] = [withoutTitles(wordsOf(typed)), wordsOf(typed).join('')];
    const isShortFor = (name: string[]): boolean =>
      words.some((word) => name.includes(word)) && eachWordBegins(words, name);
    return spelled
      .filter(({ spellings, initials }) => initials.includes(letters) || spellings.some(isShortFor))
      .map(({ person }) => person);
  };
}

/** Whether two mentions in one booking are of one person. There, a part of the name is enough: "Mr Doe". */
export function isSamePerson(a: string, b: string): boolean {
  const [fewer = [], more = []] = [looseWords(a), looseWords(b)].sort((x, y) => x.length - y.length);
  if (fewer.length > 0 && fewer.every((word) => more.includes(word))) return true;
  const others = formsOf(b);
  return formsOf(a).some((form) => others.some((other) => formsAgree(form, other)));
}

/** The order of `byDisplayName`, with each name folded once. */
export function inNameOrder<Some extends Named>(people: Some[]): Some[] {
  return people
    .map((person) => ({ person, name: foldText(person.displayName) }))
    .sort((a, b) => (a.name < b.name ? -1 : Number(a.name > b.name)))
    .map(({ person }) => person);
}

export function byDisplayName(a: Named, b: Named): number {
  const [first, second] = [foldText(a.displayName), foldText(b.displayName)];
  return first < second ? -1 : Number(first > second);
}
