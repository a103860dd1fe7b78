import { listInWords as wholeListInWords } from '../text/counts';
import type { Fix } from './listedFindings';

/** Something that the plan check thinks is wrong. */
export interface Finding {
  /** Stays the same while the fault does, so that a dismissal holds. It holds no names. */
  key: string;
  kind: string;
  message: string;
  userIds: string[];
  /** Every item concerned, those of other weekends last. The one to open for the fix comes first. */
  itemIds: string[];
  roomIds: string[];
  vehicleIds?: string[];
  /** Ways to mend it in one step, the likeliest first. */
  fixes: Fix[];
  /** The neighbouring weekend whose check has the fix. */
  fixInWeekendId?: string | undefined;
  /** The instant or date at which it bites, for ordering. */
  at: string;
  /** The instant or date after which it is past, where that is not the end of its items. */
  until?: string | undefined;
  /** Findings that name the same cause are told as one. */
  cause?: string | undefined;
  /** Mending this one settles the others of its cause, so their fixes are left out. */
  settlesCause?: boolean | undefined;
}

/** A finding that concerns nobody and nothing but what is given. */
export function newFinding(
  given: Pick<Finding, 'key' | 'kind' | 'message' | 'at'> & Partial<Finding>,
): Finding {
  return { userIds: [], itemIds: [], roomIds: [], fixes: [], ...given };
}

export type NameOf = (userId: string) => string;

export const landingOf = (flight: { id: string }): string => `${flight.id} lands`;
export const departureOf = (flight: { id: string }): string => `${flight.id} leaves`;

const SPELLED_OUT = 3;

/** "Ilka Varga, Imre Varga, Zoë Ferrán and 4 more", but never "and 1 more". */
export function listInWords(words: string[]): string {
  return wholeListInWords(words, words.length > SPELLED_OUT + 1 ? SPELLED_OUT : Infinity);
}

export const distinct = <Value>(values: Value[]): Value[] => [...new Set(values)];

export function groupedBy<Value>(values: Value[], keyOf: (value: Value) => unknown): [Value, ...Value[]][] {
  const groups = new Map<unknown, [Value, ...Value[]]>();
  for (const value of values) {
    const key = keyOf(value);
    if (!groups.get(key)?.push(value)) groups.set(key, [value]);
  }
  return [...groups.values()];
}

/** First a fix that mends them all, then those for the first alone. */
function fixesOfAll([first, ...rest]: [Finding, ...Finding[]]): Fix[] {
  const [own] = first.fixes;
  if (!own || first.settlesCause) return first.fixes;
  const edits = [...own, ...rest.flatMap(({ fixes }) => fixes[0] ?? [])];
  const whole = groupedBy(edits, ({ words }) => words).map(([edit]) => edit);
  return own.length > 0 && whole.length > own.length ? [whole, ...first.fixes] : first.fixes;
}

/** The first finding of each cause takes in the rest. */
export function oneForEachCause(findings: Finding[]): Finding[] {
  return groupedBy(findings, (finding) => finding.cause ?? finding).map((all) => ({
    ...all[0],
    key: all.map(({ key }) => key).join('; '),
    message: all
      .slice(0, SPELLED_OUT)
      .map(({ message }) => message)
      .join(' '),
    userIds: distinct(all.flatMap(({ userIds }) => userIds)),
    itemIds: distinct(all.flatMap(({ itemIds }) => itemIds)),
    roomIds: distinct(all.flatMap(({ roomIds }) => roomIds)),
    ...(all.some(({ vehicleIds }) => vehicleIds) && {
      vehicleIds: distinct(all.flatMap(({ vehicleIds = [] }) => vehicleIds)),
    }),
    fixes: fixesOfAll(all),
  }));
}
