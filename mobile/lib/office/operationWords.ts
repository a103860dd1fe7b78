import type { ItemType, Moment, Occupancy, Plan, Ticket } from '@crew-travel/contract/plan/plan';
import type { Conflict, Operation } from '@crew-travel/contract/plan/planChanges';
import { recordsByKind } from '@crew-travel/contract/plan/planOperations';
import { sameValue } from '@crew-travel/contract/common/sameValue';
import { dateInWords, instantInWords, isRealDate } from '@crew-travel/contract/time/time';
import { TYPE_NAMES } from '../itinerary/itemWords';
import type { NameOf } from './officeView';

type Fields = Record<string, unknown>;

const MOST_LISTED = 8;
const FIELD_NAMES: Record<string, string> = {
  location: 'Place',
  flightIata: 'Flight',
  assigneeIds: 'People',
  tickets: 'Seats and references',
  timezone: 'Time zone',
  startDate: 'First day',
  endDate: 'Last day',
  minRestHours: 'Least rest',
  hotelId: 'Hotel',
};

function fieldName(field: string): string {
  const spaced = field.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return FIELD_NAMES[field] ?? spaced.charAt(0).toUpperCase() + spaced.slice(1);
}

function listed(words: string[]): string {
  const more = words.length - MOST_LISTED;
  return words.slice(0, MOST_LISTED).join(', ') + (more > 0 ? ` and ${more} more` : '');
}

function memberInWords(member: string | Ticket | Occupancy, nameOf: NameOf): string {
  if (typeof member === 'string') return nameOf(member);
  const details =
    'seat' in member
      ? [member.seat, member.bookingRef].join(' ').trim()
      : `${dateInWords(member.checkIn)} to ${dateInWords(member.checkOut)}`;
  return `${nameOf(member.userId)} (${details})`;
}

function valueInWords(field: string, value: unknown): string {
  if (value === null || value === undefined || value === '') return 'none';
  if (field === 'start' || field === 'end')
    return instantInWords((value as Moment).at, (value as Moment).zone);
  if (field === 'type') return TYPE_NAMES[value as ItemType];
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  return isRealDate(String(value)) ? dateInWords(String(value)) : String(value);
}

/** "Start: Fri 2 Jul 06:10 (UTC+1), was Fri 2 Jul 06:40 (UTC+1)", or for a list, who came and went. */
function differenceInWords(field: string, was: unknown, now: unknown, nameOf: NameOf): string {
  if (field === 'hotelId') return 'Moved to another hotel';
  if (!Array.isArray(was) || !Array.isArray(now)) {
    return `${fieldName(field)}: ${valueInWords(field, now)}, was ${valueInWords(field, was)}`;
  }
  const onlyIn = (list: typeof now, other: typeof now, verb: string): string[] => {
    const members = list.filter((member) => !other.some((known) => sameValue(known, member)));
    return members.length
      ? [`${verb} ${listed(members.map((member) => memberInWords(member, nameOf)))}`]
      : [];
  };
  return `${fieldName(field)}: ${[...onlyIn(now, was, 'added'), ...onlyIn(was, now, 'removed')].join('; ')}`;
}

function differences(before: Fields | null, after: Fields, nameOf: NameOf): string[] {
  return Object.keys(after).map((field) => differenceInWords(field, before?.[field], after[field], nameOf));
}

export interface OperationInWords {
  verb: 'Added' | 'Changed' | 'Removed';
  label: string;
  lines: string[];
}

export function operationDescriber(plan: Plan, nameOf: NameOf): (operation: Operation) => OperationInWords {
  const records = recordsByKind(plan);
  return ({ kind, id, before, after }) => {
    const verb = !before ? 'Added' : after ? 'Changed' : 'Removed';
    if (kind === 'member') return { verb, label: nameOf(id), lines: ['The travel party'] };
    const record: Fields = { ...records[kind].get(id), ...before, ...after };
    const label =
      kind === 'room'
        ? `Room ${record.roomNumber ?? 'with no number'}`
        : String(record.title ?? record.name ?? `A removed ${kind}`);
    if (before && after) return { verb, label, lines: differences(before, after, nameOf) };
    const people = (record.assigneeIds ?? record.occupants ?? []) as (string | Occupancy)[];
    const lines = [
      record.start ? valueInWords('start', record.start) : '',
      listed(people.map((member) => memberInWords(member, nameOf))),
    ];
    return { verb, label, lines: lines.filter(Boolean) };
  };
}

/** What the other coordinator did, and what this one wanted in its place. */
export function conflictInWords({ operation, reason, current }: Conflict, nameOf: NameOf): string[] {
  if (reason === 'removed') return ['It has been removed.'];
  if (reason === 'exists') return ['It is already in the plan.'];
  const after: Fields | null = operation.after;
  const mine = after && Object.fromEntries(Object.keys(current).map((field) => [field, after[field]]));
  return [
    `Theirs. ${differences(operation.before, current, nameOf).join('. ')}`,
    `Yours. ${mine ? differences(operation.before, mine, nameOf).join('. ') : 'Delete it'}`,
  ];
}
