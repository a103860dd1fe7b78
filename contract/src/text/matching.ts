// Letters that Unicode does not split into a base letter and an accent.
const WHOLE_LETTERS: Record<string, string> = {
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ł: 'l',
  ı: 'i',
  ß: 'ss',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
};

/** Drops the marks that come unseen with pasted text, and makes each kind of quote and dash the keyboard's. */
export function plainPunctuation(text: string): string {
  return text
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g, '')
    .replace(/[‘’ʼ´]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/[\u2010-\u2015\u2212]/g, '-');
}

/** Lower case with no accents, for comparing. Chat stores it for its search, so a change needs a migration. */
export function foldText(text: string): string {
  if (/^[ -~]*$/.test(text)) return text.toLowerCase();
  return plainPunctuation(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[øæœłıßđðþħ]/g, (letter) => WHOLE_LETTERS[letter] ?? letter);
}

/** Tickets, and people in a hurry, leave apostrophes out. */
export function foldForSearch(text: string): string {
  return foldText(text).replaceAll("'", '');
}

export function wordsOf(text: string): string[] {
  return foldForSearch(text)
    .split(/[\s,./()-]+/)
    .filter(Boolean);
}

/** True when every word searched for is somewhere in the text, whatever their accents and order. */
export function matchesSearch(text: string, search: string): boolean {
  const folded = wordsOf(text).join(' ');
  return wordsOf(search).every((word) => folded.includes(word));
}

/** 0 for the name itself, 1 for whole words of it, 2 for the starts of its words, and Infinity for anything less. */
export function matchRank(name: string, search: string): number {
  const [own, sought] = [wordsOf(name), wordsOf(search)];
  if (own.join(' ') === sought.join(' ')) return 0;
  if (sought.every((word) => own.includes(word))) return 1;
  return sought.every((word) => own.some((whole) => whole.startsWith(word))) ? 2 : Infinity;
}

/** Those with a name that matches, closest first. Equals keep their order. */
export function bestMatches<Value>(
  values: readonly Value[],
  search: string,
  namesOf: (value: Value) => string[],
): Value[] {
  return values
    .map((value) => ({ value, rank: Math.min(...namesOf(value).map((name) => matchRank(name, search))) }))
    .filter(({ rank }) => rank < Infinity)
    .sort((a, b) => a.rank - b.rank)
    .map(({ value }) => value);
}
