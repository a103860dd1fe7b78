import { appendTo } from '@crew-travel/contract/trip/personalPlan';
import { bareWord } from '../importer/columns';
import { printOf, type Prints, type Values } from '../importer/merge';
import { quoted, type Questions } from '../importer/questions';
import type { ItemField } from './itemValues';
import type { ItemRow } from './readRows';

const MAX_TIED = 10;

/** An item that a row could stand for. One removed in the app since it was imported has no `current`. */
export interface Candidate {
  id: string;
  label: string;
  current: Prints | undefined;
  remembered: Prints | undefined;
}

/** What tells one item from another, from its kind and day down to its details. */
export function marksOf(values: Values<ItemField>): Prints {
  const { type = '', flightIata, title = '', start = '', people = '', location = '', note = '' } = values;
  const name = `${flightIata || bareWord(title) || title} ${start.slice(0, 10)}`;
  const marks = {
    $type: type,
    $name: name,
    $time: start.slice(11, 16),
    $who: people,
    $rest: `${location} ${note}`,
  };
  return Object.fromEntries(Object.entries(marks).map(([mark, value]) => [mark, printOf(value)]));
}

/** The item of each row, null for a new one; a row that is missing from the answer is tied and has been asked about. */
export function matchItems(
  marksByRow: Map<ItemRow, Prints>,
  candidates: Candidate[],
  hasType: boolean,
  questions: Questions,
): Map<ItemRow, string | null> {
  const matched = new Map<ItemRow, string | null>();
  const tied = new Set<ItemRow>();
  const free = new Map(candidates.map((candidate) => [candidate.id, candidate]));
  const pair = (row: ItemRow, id: string): void => void (free.delete(id) && matched.set(row, id));
  const identity = hasType ? ['$type', '$name'] : ['$name'];

  function groups(marks: string[], viewsOf: (candidate: Candidate) => (Prints | undefined)[]) {
    const keyOf = (prints: Prints): string => marks.map((mark) => prints[mark]).join(' ');
    const [rows, items] = [new Map<string, ItemRow[]>(), new Map<string, Candidate[]>()];
    for (const [row, prints] of marksByRow) if (!matched.has(row)) appendTo(rows, keyOf(prints), row);
    for (const candidate of rows.size > 0 ? free.values() : []) {
      const keys = viewsOf(candidate).flatMap((view) => (view ? [keyOf(view)] : []));
      for (const key of new Set(keys)) appendTo(items, key, candidate);
    }
    return [...rows].map(([key, alike]) => ({ rows: alike, items: items.get(key) ?? [] }));
  }

  // A copied row carries its original's id, so the row that still looks like the item has first claim.
  for (const marks of [['$name', '$time'], ['$name'], []]) {
    for (const [row, prints] of marksByRow) {
      const item = matched.has(row) ? undefined : free.get(row.row.text('id'));
      const view = item?.current ?? item?.remembered;
      if (item && marks.every((mark) => view?.[mark] === prints[mark])) pair(row, item.id);
    }
  }

  const views = [
    ({ current, remembered }: Candidate) => [current && remembered],
    ({ current }: Candidate) => [current],
    ({ remembered }: Candidate) => [remembered],
  ];
  for (const details of [['$time', '$who', '$rest'], ['$time', '$who'], ['$time']]) {
    for (const viewsOf of views) {
      for (const { rows, items } of groups([...identity, ...details], viewsOf)) {
        if (details.length === 1 && rows.length + items.length > 2) continue;
        rows.forEach((row, index) => items[index] && pair(row, items[index].id));
      }
    }
  }

  const standing = ({ current, remembered }: Candidate) => (current ? [current, remembered] : []);
  for (const viewsOf of [standing, ({ current, remembered }: Candidate) => (current ? [] : [remembered])]) {
    for (const { rows, items } of groups(identity, viewsOf)) {
      const [only] = items;
      if (only && rows[0] && rows.length + items.length === 2) pair(rows[0], only.id);
      else if (only && viewsOf === standing) rows.forEach((row) => settleTie(row, items));
    }
  }

  function settleTie(row: ItemRow, items: Candidate[]): void {
    const open = items.slice(0, 10 * MAX_TIED).filter(({ id }) => free.has(id));
    if (open.length === 0) return;
    const answer = questions.ask({
      key: `tie ${row.row.number}`,
      place: row.row.place(row.said.title ? 'title' : 'flightIata'),
      message: `There is more than one ${quoted(row.said.title ?? row.said.flightIata ?? '')} that day. Which is this row?`,
      choices: [
        ...open.slice(0, MAX_TIED).map(({ id, label }) => [id, label] as const),
        ['new', 'A new item'],
      ],
    });
    if (answer === null) tied.add(row);
    else if (answer !== 'new') pair(row, answer);
  }

  for (const row of marksByRow.keys()) if (!matched.has(row) && !tied.has(row)) matched.set(row, null);
  return matched;
}
