import { fieldsWith, namesOf, pick } from '@crew-travel/contract/plan/fields';
import { ITEM_FIELDS } from '@crew-travel/contract/plan/itemFields';
import { itemAfterEdit } from '@crew-travel/contract/plan/itemInput';
import type { ItemType, Moment, PlanItem } from '@crew-travel/contract/plan/plan';
import { checkItem } from '@crew-travel/contract/plan/planRules';
import { instantsShowing, offsetLabel } from '@crew-travel/contract/time/time';
import { readClock } from '@crew-travel/contract/time/typedClock';
import { airportZone } from '../../flightData/airports';
import { ITEM_LAYOUT, type ItemColumn } from './layout';

const IN_SHEET = pick(ITEM_FIELDS, fieldsWith(ITEM_FIELDS, 'sheet'));

/** The fields whose cell is their value. A flight number has a reading of its own. */
export const TEXT_FIELDS = fieldsWith(IN_SHEET, 'control').filter((name) => name !== 'flightIata');
export const TICKET_FIELDS = namesOf(ITEM_FIELDS.tickets.perPerson.details);

export type ItemField = Exclude<ItemColumn, 'date' | 'endDate' | 'id' | 'version'>;
/** An item as flat text, so that it can be compared with a row field by field. People are ids. */
export type ItemValues = Record<ItemField, string>;
export type TicketField = (typeof TICKET_FIELDS)[number];

const { date: _date, endDate: _endDate, id: _id, version: _version, ...compared } = ITEM_LAYOUT.columns;
const blanks = namesOf(compared).map((field) => [field, field === 'type' ? 'other' : '']);
export const NO_VALUES = Object.fromEntries(blanks) as ItemValues;

export const idsIn = (people: string): string[] => people.split(' ').filter(Boolean);

export function ticketsValue(held: (readonly [string, string])[]): string {
  const byPerson = [...new Map(held.filter(([, text]) => text))].sort();
  return byPerson.length > 0 ? JSON.stringify(byPerson) : '';
}

export function ticketsIn(value: string): [string, string][] {
  return value ? (JSON.parse(value) as [string, string][]) : [];
}

/** The zones that an item's clocks are in. A zone of its own outranks its airport's. */
export function zonesOf(values: ItemValues, weekendZone: string): Record<'start' | 'end', string> {
  const start = values.startZone || (airportZone(values.from) ?? weekendZone);
  return {
    start,
    end: values.endZone || (airportZone(values.to) ?? (values.type === 'flight' ? weekendZone : start)),
  };
}

/** The clock reading, with its offset only in the hour that happens twice. */
export function timeValue({ at, wall, zone }: Moment): string {
  return instantsShowing(wall, zone).length > 1
    ? wall + readClock(`00:00 ${offsetLabel(at, zone)}`)?.offset
    : wall;
}

export function valuesOf(item: PlanItem, weekendZone: string): ItemValues {
  const { start, end } = item;
  const values: ItemValues = {
    ...NO_VALUES,
    type: item.type,
    start: timeValue(start),
    end: end ? timeValue(end) : '',
    flightIata: item.flightIata ?? '',
    from: item.from ?? '',
    to: item.to ?? '',
    people: item.assigneeIds.join(' '),
  };
  for (const field of TEXT_FIELDS) values[field] = item[field];
  for (const field of TICKET_FIELDS)
    values[field] = ticketsValue(item.tickets.map((held) => [held.userId, held[field]]));
  if (start.zone !== zonesOf(values, weekendZone).start) values.startZone = start.zone;
  if (end && end.zone !== zonesOf(values, weekendZone).end) values.endZone = end.zone;
  return values;
}

/** The item that these values describe, by the same rules as the editor. Throws `FieldError`. */
export function itemFrom(values: ItemValues, id: string, weekendZone: string, old?: PlanItem): PlanItem {
  const assigneeIds = idsIn(values.people);
  const [seats, references] = [new Map(ticketsIn(values.seat)), new Map(ticketsIn(values.bookingRef))];
  const tickets = assigneeIds
    .map((userId) => ({ userId, seat: seats.get(userId) ?? '', bookingRef: references.get(userId) ?? '' }))
    .filter(({ seat, bookingRef }) => seat || bookingRef);
  const airportOr = (code: string, zone: string): string | null =>
    zone || (code && !airportZone(code) ? weekendZone : null);
  const made = itemAfterEdit(
    undefined,
    {
      // A field that has no column stays as it is.
      ...old,
      ...pick(values, TEXT_FIELDS),
      type: values.type as ItemType,
      startAt: values.start,
      endAt: values.end || null,
      startZone: airportOr(values.from, values.startZone),
      endZone: airportOr(values.to, values.endZone),
      flightIata: values.flightIata || null,
      from: values.from || null,
      to: values.to || null,
      assigneeIds,
      tickets,
    },
    { weekendZone, airportZone },
  );
  checkItem(made);
  const kept = (moment: Moment, was?: Moment | null): Moment =>
    was?.at === moment.at && was.zone === moment.zone ? was : moment;
  return { ...made, id, start: kept(made.start, old?.start), end: made.end && kept(made.end, old?.end) };
}
