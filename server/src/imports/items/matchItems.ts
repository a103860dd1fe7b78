import { compareText } from '@crew-travel/contract/plan/planRecords';
import { appendTo } from '@crew-travel/contract/trip/personalPlan';
import type { Prints } from '../importer/merge';
import { quoted, type Questions } from '../importer/questions';
import { idsIn, type ItemValues } from './itemValues';
import type { ItemRow } from './readRows';

const MAX_TIED = 10;
const MAX_COMPARED = 100;

/** An item that a row could stand for. One removed in the app since it was imported has no `values`. */
export interface Candidate {
  id: string;
  label: string;
  values: ItemValues | undefined;
  /** Whom its sheet lists or, if it is on none, who is on it. */
  people: string[];
  current: Prints | undefined;
  remembered: Prints | undefined;
}

/** The item of each row, null for a new one. A row that is missing has been asked about. */
export type Matches = Map<ItemRow, Candidate | null>;

type Views = (candidate: Candidate) => (Prints | undefined)[];

export function countShared(some: string[], others: string[]): number {
  const among = new Set(others);
  return some.filter((id) => among.has(id)).length;
}

function alikeIn(marks: string[], allRows: ItemRow[], candidates: Iterable<Candidate>, viewsOf: Views) {
  const keyOf = (prints: Prints): string => marks.map((mark) => prints[mark]).join(' ');
  const [rows, items] = [new Map<string, ItemRow[]>(), new Map<string, Candidate[]>()];
  for (const row of allRows) appendTo(rows, keyOf(row.marks), row);
  for (const candidate of rows.size > 0 ? candidates : []) {
    const keys = viewsOf(candidate).flatMap((view) => (view ? [keyOf(view)] : []));
    for (const key of new Set(keys)) appendTo(items, key, candidate);
  }
  return [...rows].map(([key, alike]) => ({ rows: alike, items: items.get(key) ?? [] }));
}

function hasMostlySamePeople({ said }: ItemRow, { people }: Candidate): boolean {
  const ids = idsIn(said.people ?? '');
  return 2 * countShared(ids, people) > Math.max(ids.length, people.length);
}

/** Another coach at another time for other people may well be another coach. */
function isUnlike({ said, marks }: ItemRow, { people, current, remembered, values }: Candidate): boolean {
  if (said.flightIata)
    return !!said.from && !!values?.from && said.from !== values.from && said.to !== values.to;
  const ids = idsIn(said.people ?? '');
  return (
    ids.length > 0 &&
    people.length > 0 &&
    countShared(ids, people) === 0 &&
    ![current?.$time, remembered?.$time].includes(marks.$time)
  );
}

export function matchItems(
  read: ItemRow[],
  candidates: Candidate[],
  hasType: boolean,
  questions: Questions,
): Matches {
  // Sorted by what they say, so that their order in the sheet decides nothing.
  const rows = read
    .map((row) => ({ row, key: JSON.stringify([row.marks, row.said, row.times.end?.clock]) }))
    .sort((a, b) => compareText(a.key, b.key))
    .map(({ row }) => row);
  const matched: Matches = new Map();
  const tied = new Set<ItemRow>();
  const free = new Map(candidates.map((candidate) => [candidate.id, candidate]));
  const pair = (row: ItemRow, item?: Candidate): void =>
    void (item && free.delete(item.id) && matched.set(row, item));
  const groups = (details: string[], viewsOf: Views) =>
    alikeIn(
      [...(hasType ? ['$type'] : []), '$name', ...details],
      rows.filter((row) => !matched.has(row)),
      free.values(),
      viewsOf,
    );
  const pairIfAlone = ({ rows: [row, ...others], items }: ReturnType<typeof groups>[number]): void =>
    row && others.length === 0 && items.length === 1 ? pair(row, items[0]) : undefined;

  // A copied row carries its original's id, so the row that still looks like the item has first claim.
  for (const marks of [['$name', '$time'], ['$name'], []]) {
    for (const row of rows) {
      const item = matched.has(row) ? undefined : free.get(row.row.text('id'));
      const view = item?.current ?? item?.remembered;
      if (marks.every((mark) => view?.[mark] === row.marks[mark])) pair(row, item);
    }
  }

  const views: Views[] = [
    ({ current, remembered }) => [current && remembered],
    ({ current }) => [current],
    ({ remembered }) => [remembered],
  ];
  for (const details of [
    ['$time', '$who', '$rest'],
    ['$time', '$who'],
  ]) {
    for (const viewsOf of views) {
      for (const { rows: alike, items } of groups(details, viewsOf))
        alike.forEach((row, index) => pair(row, items[index]));
    }
  }
  // People count for more than the clock: when two coaches slip by half an hour, one takes the other's time.
  for (const viewsOf of views)
    groups(['$who'], viewsOf)
      .filter(({ rows: [row] }) => row?.said.people)
      .forEach(pairIfAlone);
  for (const { rows: alike, items } of groups([], ({ current, remembered }) => [current, remembered])) {
    for (const row of alike.length + items.length > MAX_COMPARED ? [] : alike) {
      const theirs = items.filter((item) => hasMostlySamePeople(row, item));
      const rivals = alike.filter((other) => theirs.some((item) => hasMostlySamePeople(other, item)));
      pairIfAlone({ rows: rivals, items: theirs });
    }
  }
  for (const viewsOf of views) groups(['$time'], viewsOf).forEach(pairIfAlone);

  function settleTie(row: ItemRow, items: Candidate[]): void {
    const open = items.slice(0, MAX_COMPARED).filter(({ id }) => free.has(id));
    if (open.length === 0) return;
    open.sort((a, b) => compareText(a.values?.start ?? '', b.values?.start ?? ''));
    const name = quoted(row.said.title ?? row.said.flightIata ?? '');
    const answer = questions.ask({
      key: `tie ${row.row.number}${row.said.flightIata ?? ''}`,
      place: row.row.place(row.said.title ? 'title' : 'flightIata'),
      message: `There is ${items.length > 1 ? 'more than one' : 'already a'} ${name} that day. Which is this row?`,
      choices: [
        ...open.slice(0, MAX_TIED).map(({ id, label }) => [id, label] as const),
        ['new', 'A new item'],
      ],
    });
    if (answer === null) tied.add(row);
    else pair(row, free.get(answer));
  }

  for (const { rows: alike, items } of groups([], ({ current, remembered }) =>
    current ? [current, remembered] : [],
  )) {
    for (const row of alike) {
      const isPlain = alike.length + items.length === 2 && !items.some((item) => isUnlike(row, item));
      if (isPlain) pair(row, items[0]);
      else settleTie(row, items);
    }
  }
  groups([], ({ current, remembered }) => (current ? [] : [remembered]))
    .filter(({ rows: [row], items: [item] }) => row && item && !tied.has(row) && !isUnlike(row, item))
    .forEach(pairIfAlone);

  return new Map(rows.flatMap((row) => (tied.has(row) ? [] : [[row, matched.get(row) ?? null]])));
}

/** By item, the one row that is the same but for its title, or but for its date. */
export function likelyEdits(rows: ItemRow[], items: Candidate[]): Map<Candidate, ItemRow> {
  const edits = new Map<Candidate, ItemRow>();
  for (const marks of [
    ['$day', '$time', '$who'],
    ['$what', '$time', '$who'],
    ['$what', '$who'],
  ]) {
    const taken = new Set(edits.values());
    const groups = alikeIn(
      marks,
      rows.filter((row) => !taken.has(row)),
      items.filter((item) => !edits.has(item)),
      ({ current, remembered }) => [{ ...current, ...remembered }],
    );
    for (const {
      rows: [row, ...otherRows],
      items: [item, ...otherItems],
    } of groups) {
      if (!row || !item?.values || otherRows.length + otherItems.length > 0) continue;
      // Another number is another flight, and a flight moves only with everyone aboard.
      const { flightIata = '', people } = row.said;
      if (flightIata === item.values.flightIata && (!flightIata || (people ?? '') === item.values.people))
        edits.set(item, row);
    }
  }
  return edits;
}
