import type { Person } from '@crew-travel/contract/people/people';
import { appendTo } from '@crew-travel/contract/trip/personalPlan';
import type { ItemType, Plan, PlanItem } from '@crew-travel/contract/plan/plan';
import { byStart, partyOf } from '@crew-travel/contract/plan/planRecords';
import { nightsBetween } from '@crew-travel/contract/time/time';
import { matchesSearch } from '@crew-travel/contract/text/matching';
import { dayOf } from './boardDays';

export interface BoardFilter {
  search: string;
  types: ItemType[];
  day: string | null;
  /** People chosen one by one or by group. */
  personIds: string[];
  /** Only items that nobody is on, and only people with nothing. */
  gapsOnly: boolean;
}

export const NO_FILTER: BoardFilter = { search: '', types: [], day: null, personIds: [], gapsOnly: false };

export function filterCount({ search, types, day, personIds, gapsOnly }: BoardFilter): number {
  return [search.trim(), types.length, day, personIds.length, gapsOnly].filter(Boolean).length;
}

const isOfTypeAndDay = ({ types, day }: BoardFilter, item: PlanItem): boolean =>
  (types.length === 0 || types.includes(item.type)) && (day === null || day === dayOf(item));

function textOf(item: PlanItem): string {
  return [
    item.title,
    item.location,
    item.flightIata,
    item.from,
    item.to,
    item.vehicle,
    item.driverName,
    item.note,
    ...item.tickets.map(({ bookingRef }) => bookingRef),
  ].join(' ');
}

const namedIn = (person: Person, search: string): boolean =>
  matchesSearch([person.displayName, ...person.groups].join(' '), search);

/** The items that pass the filter, in time order. A search matches an item's words or its people. */
export function itemsShown(
  items: readonly PlanItem[],
  people: readonly Person[],
  filter: BoardFilter,
): PlanItem[] {
  const wanted = new Set(filter.personIds);
  const search = filter.search.trim();
  const named = new Set(search ? people.filter((person) => namedIn(person, search)).map(({ id }) => id) : []);
  return items
    .filter(
      (item) =>
        isOfTypeAndDay(filter, item) &&
        (!filter.gapsOnly || item.assigneeIds.length === 0) &&
        (wanted.size === 0 || item.assigneeIds.some((id) => wanted.has(id))) &&
        (!search || item.assigneeIds.some((id) => named.has(id)) || matchesSearch(textOf(item), search)),
    )
    .sort(byStart);
}

export type BoardRow = { key: string; day: string; items: PlanItem[] } | { key: string; item: PlanItem };

/** A heading begins whenever the day changes, even backwards over the date line. */
export function rowsByDay(items: readonly PlanItem[]): BoardRow[] {
  const rows: BoardRow[] = [];
  let heading: { key: string; day: string; items: PlanItem[] } | undefined;
  for (const item of items) {
    if (heading?.day !== dayOf(item)) {
      heading = { key: `day ${item.id}`, day: dayOf(item), items: [] };
      rows.push(heading);
    }
    heading.items.push(item);
    rows.push({ key: item.id, item });
  }
  return rows;
}

export interface GridRow {
  person: Person;
  itemsByDay: Map<string, PlanItem[]>;
  /** The nights on which they have a bed. */
  nights: Set<string>;
}

/** The travel party by name, each with their own items by day. */
export function gridRows(plan: Plan, people: readonly Person[], filter: BoardFilter): GridRow[] {
  const party = partyOf(plan);
  const rows = new Map<string, GridRow>(
    people
      .filter(({ id }) => party.has(id) && (filter.personIds.length === 0 || filter.personIds.includes(id)))
      .filter((person) => namedIn(person, filter.search))
      .map((person) => [person.id, { person, itemsByDay: new Map(), nights: new Set() }]),
  );
  for (const item of plan.items.filter((candidate) => isOfTypeAndDay(filter, candidate)).sort(byStart)) {
    for (const userId of item.assigneeIds) {
      const row = rows.get(userId);
      if (row) appendTo(row.itemsByDay, dayOf(item), item);
    }
  }
  for (const { userId, checkIn, checkOut } of plan.rooms.flatMap((room) => room.occupants)) {
    for (const night of nightsBetween(checkIn, checkOut)) rows.get(userId)?.nights.add(night);
  }
  return [...rows.values()].filter((row) => !filter.gapsOnly || row.itemsByDay.size === 0);
}

export interface Readiness {
  party: number;
  withNoItem: number;
  withBed: number;
}

export function readinessOf(plan: Plan): Readiness {
  const party = partyOf(plan).size;
  return {
    party,
    withNoItem: party - new Set(plan.items.flatMap((item) => item.assigneeIds)).size,
    withBed: new Set(plan.rooms.flatMap((room) => room.occupants.map(({ userId }) => userId))).size,
  };
}
