import { counted } from '@crew-travel/contract/text/counts';
import { appendTo } from '@crew-travel/contract/trip/personalPlan';
import { printOf } from '../importer/merge';
import { quoted, type Questions } from '../importer/questions';
import { isOnASheet } from './itemMemory';
import { idsIn } from './itemValues';
import { countShared, likelyEdits, type Candidate, type Matches } from './matchItems';
import type { ItemRow } from './readRows';

/** Fewer than this, missing from one day or of one type, have been deleted and not merely left out. */
const FEWEST_IN_A_PART = 3;

/** How much of the plan a file speaks for. An office may keep several sheets, and paste a few rows of one. */
export interface Scope {
  /** The items of the sheets of which it is the next version. What it lacks of those is gone. */
  replaces: Set<Candidate>;
  /** The name by which its own sheet is remembered. */
  sheet: string;
}

/** Whether a row could be an item's whole list, and not just some more people for it. */
export function restates({ said }: ItemRow, { people, values }: Candidate): boolean {
  if (said.people === undefined) return true;
  const ids = idsIn(said.people);
  const shared = countShared(ids, people);
  return (
    ids.length >= people.length || (values?.type === 'flight' ? 2 * shared >= people.length : shared > 0)
  );
}

/** Also adds to `matches` the rows whose title or date was edited. */
export function settleScope(matches: Matches, candidates: Candidate[], questions: Questions): Scope {
  const sheets = new Map<string, Candidate[]>();
  for (const item of candidates)
    if (item.values && isOnASheet(item.remembered)) appendTo(sheets, item.remembered?.$sheet ?? '', item);
  const rows = [...matches.keys()];
  const rowOf = new Map([...matches].map(([row, item]) => [item, row]));
  const edits = likelyEdits(
    rows.filter((row) => !matches.get(row)),
    [...sheets.values()].flat().filter((item) => !rowOf.has(item)),
  );
  const days = new Set(rows.map(({ times }) => times.start.date));
  const hasFlights = new Set(rows.map(({ said }) => !!said.flightIata));

  function isReplaced(items: Candidate[]): boolean {
    const missing = items.flatMap((item) => (rowOf.has(item) ? [] : (item.values ?? [])));
    const isAnotherPart =
      missing.length >= FEWEST_IN_A_PART &&
      missing.every(
        ({ start, flightIata }) => !days.has(start.slice(0, 10)) || !hasFlights.has(!!flightIata),
      );
    const restated = items.filter((item) => {
      const row = rowOf.get(item);
      return row && restates(row, item);
    });
    return !isAnotherPart && 2 * restated.length >= items.length;
  }

  function proposeEdit(item: Candidate, row: ItemRow, isLikely: boolean): void {
    const answer = questions.ask({
      key: `edited ${item.id}`,
      topic: 'edited',
      place: row.row.place(row.said.title ? 'title' : 'flightIata'),
      message: `${quoted(item.values?.title ?? '')} (${item.label}) is not in this sheet, but this row is much like it.`,
      choices: [
        ['same', `The same item, with a new ${item.remembered?.$day === row.marks.$day ? 'title' : 'date'}`],
        ['new', 'Another item'],
      ],
      // On another day it is another flight, so the office must say.
      safely: isLikely && !row.said.flightIata ? 'same' : undefined,
    });
    if (answer === null) matches.delete(row);
    if (answer !== 'same') return;
    matches.set(row, item);
    rowOf.set(item, row);
  }

  const replaced = [...sheets].filter(([, items]) => {
    const [isSure, isAllThere] = [
      isReplaced(items),
      items.every((item) => rowOf.has(item) || edits.has(item)),
    ];
    for (const item of items) {
      const row = edits.get(item);
      // In a part of the plan, the same thing on another day is as a rule a repeat.
      if (row && (isSure || isAllThere || (row.said.people && item.remembered?.$day === row.marks.$day)))
        proposeEdit(item, row, isSure);
    }
    if (isSure || isReplaced(items)) return true;
    if (!items.some((item) => rowOf.has(item))) return false;
    const answer = questions.ask({
      key: 'scope',
      message: `This holds only part of an earlier sheet of ${counted(items.length, 'item')}.`,
      choices: [
        ['part', 'Add to it, and leave the rest'],
        ['whole', 'It replaces that sheet'],
      ],
      safely: 'part',
    });
    return answer === 'whole';
  });

  const [largest] = replaced.toSorted(([, a], [, b]) => b.length - a.length);
  return {
    replaces: new Set(replaced.flatMap(([, items]) => items)),
    sheet:
      largest?.[0] ??
      printOf(
        rows
          .map(({ marks }) => `${marks.$name}${marks.$time}`)
          .sort()
          .join(),
      ),
  };
}
