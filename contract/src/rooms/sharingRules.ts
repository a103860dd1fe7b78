import { appendTo } from '../trip/personalPlan';
import type { PlanRoom } from '../plan/plan';
import { overlaps } from '../plan/roomNights';
import type { SharingMarks } from './sharing';
import { foldText } from '../text/matching';

export type Pair = [string, string];

export interface SharingRules {
  marksOf(userId: string): SharingMarks;
  /** The sharing group in a form for comparing, or '' for none. */
  groupOf(userId: string): string;
  pastRoommatesOf(userId: string): string[];
  keptApart(a: string, b: string): boolean;
  /** Each is in a sharing group, but not the same one, and they are not usual roommates. */
  acrossGroups(a: string, b: string): boolean;
  /** A proposal can put nobody with them. */
  staysAlone(userId: string): boolean;
  /** Whether a proposal may put these two together: never on a guess. */
  mayPair(a: string, b: string): boolean;
}

export function noMarks(userId: string): SharingMarks {
  return { userId, single: false, sharingGroup: '', usualRoommateId: null, neverWithIds: [] };
}

/** Everyone who shares at least one night in these rooms. */
export function pairsIn(rooms: readonly Pick<PlanRoom, 'occupants'>[]): Pair[] {
  return rooms.flatMap(({ occupants }) =>
    occupants.flatMap((first, index) =>
      occupants
        .slice(index + 1)
        .filter((second) => second.userId !== first.userId && overlaps(first, second))
        .map((second): Pair => [first.userId, second.userId]),
    ),
  );
}

export function sharingRules(
  marks: readonly SharingMarks[],
  pairedBefore: readonly Pair[] = [],
): SharingRules {
  const byPerson = new Map(marks.map((own) => [own.userId, own]));
  const groups = new Map(marks.map(({ userId, sharingGroup }) => [userId, foldText(sharingGroup)]));
  const past = new Map<string, string[]>();
  for (const [a, b] of pairedBefore) {
    appendTo(past, a, b);
    appendTo(past, b, a);
  }
  const marksOf = (userId: string): SharingMarks => byPerson.get(userId) ?? noMarks(userId);
  const groupOf = (userId: string): string => groups.get(userId) ?? '';
  const pastRoommatesOf = (userId: string): string[] => past.get(userId) ?? [];
  const keptApart = (a: string, b: string): boolean =>
    marksOf(a).neverWithIds.includes(b) || marksOf(b).neverWithIds.includes(a);
  const areUsual = (a: string, b: string): boolean =>
    marksOf(a).usualRoommateId === b || marksOf(b).usualRoommateId === a;
  const acrossGroups = (a: string, b: string): boolean =>
    groupOf(a) !== '' && groupOf(b) !== '' && groupOf(a) !== groupOf(b) && !areUsual(a, b);

  const mayPair = (a: string, b: string): boolean => {
    if (marksOf(a).single || marksOf(b).single || keptApart(a, b)) return false;
    return (
      (groupOf(a) !== '' && groupOf(a) === groupOf(b)) || areUsual(a, b) || pastRoommatesOf(a).includes(b)
    );
  };
  const staysAlone = (userId: string): boolean =>
    marksOf(userId).single || !(groupOf(userId) || marksOf(userId).usualRoommateId || past.has(userId));
  return { staysAlone, marksOf, groupOf, pastRoommatesOf, keptApart, acrossGroups, mayPair };
}
