import { defaultsOf, type PerPerson, type Values } from './fields';
import { KINDS, LISTED_KINDS, type Kind } from './kinds';
import type { Plan, PlanItem } from './plan';

export const ITEM_DEFAULTS = defaultsOf(KINDS.item.fields);
export const HOTEL_DEFAULTS = defaultsOf(KINDS.hotel.fields);
export const ROOM_DEFAULTS = defaultsOf(KINDS.room.fields);
export const VEHICLE_DEFAULTS = defaultsOf(KINDS.vehicle.fields);

/** The fields in which records name people. One that only its owner sees does not put them on the record. */
const PEOPLE_FIELDS = Object.values<Kind>(KINDS).flatMap(({ fields }) =>
  Object.entries(fields).flatMap(([name, { perPerson, seenBy }]) =>
    perPerson ? [{ name, perPerson, isPrivate: seenBy === 'owner' }] : [],
  ),
);
type PeopleField = (typeof PEOPLE_FIELDS)[number];

function rowsIn(record: object | null | undefined, { name }: PeopleField): unknown[] | undefined {
  return (record as Values | null | undefined)?.[name] as unknown[] | undefined;
}

function withRows<Some extends object>(
  record: Some,
  change: (rows: unknown[], field: PeopleField) => unknown[],
): Some {
  const copy = { ...record } as Values;
  for (const field of PEOPLE_FIELDS) {
    const rows = rowsIn(record, field);
    if (rows) copy[field.name] = change(rows, field);
  }
  return copy as Some;
}

export function rowsByPerson(perPerson: PerPerson, rows: unknown): Map<string, unknown[]> {
  const byPerson = new Map<string, unknown[]>();
  for (const row of (rows ?? []) as unknown[]) {
    const userId = perPerson.userIdOf(row);
    const own = byPerson.get(userId);
    if (own) own.push(row);
    else byPerson.set(userId, [row]);
  }
  return byPerson;
}

/** Who is on a record. Someone with two stays in a room is named twice. */
export function peopleNamedIn(record: object | null | undefined): string[] {
  const named: string[] = [];
  for (const field of PEOPLE_FIELDS) {
    const rows = field.isPrivate ? undefined : rowsIn(record, field);
    if (rows) for (const row of rows) named.push(field.perPerson.userIdOf(row));
  }
  return named;
}

export function recordCount(plan: Plan): number {
  return LISTED_KINDS.reduce((count, kind) => count + (kind === 'member' ? 0 : plan[`${kind}s`].length), 0);
}

/** The travel party: those whom the office added, and everyone on a record. */
export function partyOf(plan: Plan): Set<string> {
  const party = new Set(plan.members.map((member) => member.id));
  for (const kind of LISTED_KINDS)
    for (const record of plan[`${kind}s`]) for (const userId of peopleNamedIn(record)) party.add(userId);
  return party;
}

/** A record, or some of its fields, with only the people who are kept. One that loses nobody is not copied. */
export function keepingPeople<Some extends object>(record: Some, keep: (userId: string) => boolean): Some {
  const losesSomeone = PEOPLE_FIELDS.some((field) =>
    rowsIn(record, field)?.some((row) => !keep(field.perPerson.userIdOf(row))),
  );
  if (!losesSomeone) return record;
  return withRows(record, (rows, { perPerson }) => rows.filter((row) => keep(perPerson.userIdOf(row))));
}

/** What is left of a record when someone is erased: that they were on it, and nothing that was theirs alone. */
export function withoutPrivateRowsOf<Some extends object>(userId: string, record: Some): Some {
  return withRows(record, (rows, { perPerson, isPrivate }) =>
    rows.filter((row) => !isPrivate || perPerson.userIdOf(row) !== userId),
  );
}

/** Puts a whole record's lists of people in one order, so that equal plans compare equal. */
export function withPeopleInOrder<Whole extends object>(record: Whole): Whole {
  const people = [...new Set(peopleNamedIn(record))].sort();
  return withRows(record, (rows, { perPerson }) => {
    const byPerson = rowsByPerson(perPerson, rows);
    const inOrder: unknown[] = [];
    for (const userId of people) {
      const own = byPerson.get(userId);
      if (own) inOrder.push(...perPerson.rowsOf(userId, perPerson.detailsOf(own)));
    }
    return inOrder;
  });
}

export function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

export function byStart(a: PlanItem, b: PlanItem): number {
  return compareText(a.start.at, b.start.at) || compareText(a.title, b.title) || compareText(a.id, b.id);
}
