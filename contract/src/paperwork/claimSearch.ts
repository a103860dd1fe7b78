import { matchesSearch, wordsOf } from '../text/matching';
import { moneyText } from './currencies';
import type { Expense } from './expenses';

export interface ClaimSearch {
  /** Those whose whole name the search starts with. Namesakes are both here. */
  namedIds: string[];
  found: readonly Expense[];
}

const inAnyOrder = (words: string[]): string => [...words].sort().join(' ');

/** The longest name wins, so Ana Roca Vidal is not taken for Ana Roca. */
function namedBy(search: string, names: ReadonlyMap<string, string>): string[] {
  const typed = wordsOf(search);
  const fitting = [...names]
    .map(([id, name]) => ({ id, words: wordsOf(name) }))
    .filter(({ words }) => inAnyOrder(words) === inAnyOrder(typed.slice(0, words.length)));
  const longest = Math.max(1, ...fitting.map(({ words }) => words.length));
  return fitting.filter(({ words }) => words.length === longest).map(({ id }) => id);
}

/**
 * The office's search, on the screen and for the sheet. What it finds is added up, so a whole name means that
 * person: not a longer name that holds it, nor a note that mentions them.
 */
export function searchClaims(
  claims: readonly Expense[],
  search: string,
  names: ReadonlyMap<string, string>,
): ClaimSearch {
  if (!search.trim()) return { namedIds: [], found: claims };
  const namedIds = namedBy(search, names);
  const textOf = (claim: Expense): string =>
    [names.get(claim.userId), claim.weekendName, claim.category, claim.note, moneyText(claim)].join(' ');
  const found = claims.filter(
    (claim) =>
      (namedIds.length === 0 || namedIds.includes(claim.userId)) && matchesSearch(textOf(claim), search),
  );
  return { namedIds, found };
}
