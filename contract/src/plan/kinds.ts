import { FieldError } from '../common/fieldError';
import { sameValue } from '../common/sameValue';
import { defaultsOf, type Fields, type Values, type ValuesOf } from './fields';
import { ITEM_FIELDS, type ItemFields } from './itemFields';
import { HOTEL_FIELDS, peakOf, ROOM_FIELDS, type RoomFields } from './roomFields';
import { VEHICLE_FIELDS, type VehicleFields } from './vehicleFields';
import { WEEKEND_FIELDS } from './weekendFields';

/** As an edit's author saw it, as someone else has left it since, and as the author wants it. */
export interface Sides<Value> {
  seen: Value;
  theirs: Value;
  mine: Value;
}

/** With the record that two edits would make together. */
type Mixed<Value> = Sides<Value> & { both: Value };

export interface Kind<Defined extends Fields = Fields, Some = Values> {
  fields: Defined;
  defaults: Values;
  /** What to call a record, of which only some fields may be known. */
  nameOf(record: Some): string;
  /** Every edit carries this field, so that the record can be named once it is gone. */
  namedBy?: string;
  /** Fields that depend on each other. An edit of one carries the rest, as its author saw them. */
  together?: readonly (readonly string[])[];
  /** Sets of fields in which half of each of two edits would make a record that nobody wrote. */
  unmixable?(sides: Mixed<Some>): string[][];
  /** Values that serve both of two edits, so that nobody need be asked. */
  agreed?(sides: Sides<Some>): Some;
}

function kind<Defined extends Fields>(
  fields: Defined,
  rules: Omit<Kind<Defined, Partial<ValuesOf<Defined>>>, 'fields' | 'defaults'>,
): Kind<Defined> {
  return { fields, defaults: defaultsOf(fields), ...rules };
}

const isBefore = (one?: string, other?: string): boolean => Boolean(one && other && one < other);

/** An airport belongs with a clock in its zone, an end with a start before it, and a link with the start that it sets. */
function unmixableTimes({ theirs, mine }: Sides<Partial<ItemFields>>): (keyof ItemFields)[][] {
  return [
    theirs.start?.zone === mine.start?.zone ? [] : ['start', 'from'],
    theirs.end?.zone === mine.end?.zone ? [] : ['end', 'to'],
    isBefore(theirs.end?.at, mine.start?.at) || isBefore(mine.end?.at, theirs.start?.at)
      ? ['start', 'end']
      : [],
    mine.follows ? ['start', 'follows'] : [],
  ];
}

/** Two edits that each fit, and together do not: both took the last bed or seat. */
function overfill<Some>({ theirs, mine, both }: Mixed<Some>, excessOf: (record: Some) => number): boolean {
  return excessOf(both) > Math.max(0, excessOf(theirs), excessOf({ ...theirs, ...mine }));
}

const withoutBed = ({ occupants = [], beds = 0 }: Partial<RoomFields>): number => peakOf(occupants) - beds;
const withoutSeat = ({ driverIds = [], riderIds = [], seats = 0 }: Partial<VehicleFields>): number =>
  new Set([...driverIds, ...riderIds]).size - seats;

/** A room is held for longer when a guest needs it, whoever else was put in or taken out meanwhile. */
function nightsForBoth({ seen, theirs, mine }: Sides<Partial<RoomFields>>): Partial<RoomFields> {
  const agreed: Partial<RoomFields> = {};
  for (const edge of ['checkIn', 'checkOut'] as const) {
    const [their, my] = [theirs[edge], mine[edge]];
    if (!their || !my || sameValue(seen.occupants, mine.occupants)) continue;
    const longer = (edge === 'checkIn' ? my < their : my > their) ? mine : theirs;
    const isNeeded = longer.occupants?.some(
      (own) => own[edge] === longer[edge] && !seen.occupants?.some((known) => sameValue(known, own)),
    );
    if (isNeeded) agreed[edge] = longer[edge];
  }
  return agreed;
}

const SEATING = ['seats', 'driverIds', 'riderIds'];

/** The records of a plan. `Plan` lists each kind but the weekend under its plural. */
export const KINDS = {
  weekend: kind(WEEKEND_FIELDS, {
    nameOf: ({ name }) => name ?? 'The weekend',
    together: [['startDate', 'endDate']],
    unmixable: ({ both }) => (isBefore(both.endDate, both.startDate) ? [['startDate', 'endDate']] : []),
  }),
  hotel: kind(HOTEL_FIELDS, { nameOf: ({ name }) => name ?? 'A hotel', namedBy: 'name' }),
  room: kind(ROOM_FIELDS, {
    nameOf: ({ roomNumber }) => (roomNumber ? `Room ${roomNumber}` : 'A room'),
    namedBy: 'roomNumber',
    together: [['beds', 'occupants']],
    unmixable: (sides) => (overfill(sides, withoutBed) ? [['beds', 'occupants']] : []),
    agreed: nightsForBoth,
  }),
  item: kind(ITEM_FIELDS, {
    nameOf: ({ title }) => title ?? 'An item',
    namedBy: 'title',
    together: [
      ['start', 'end', 'from', 'to'],
      ['follows', 'start'],
      ['assigneeIds', 'tickets'],
    ],
    unmixable: unmixableTimes,
  }),
  vehicle: kind(VEHICLE_FIELDS, {
    nameOf: ({ name }) => name ?? 'A car',
    namedBy: 'name',
    together: [SEATING, ['pickUp', 'dropOff']],
    unmixable: (sides) => [
      overfill(sides, withoutSeat) ? SEATING : [],
      isBefore(sides.both.dropOff?.at, sides.both.pickUp?.at) ? ['pickUp', 'dropOff'] : [],
    ],
  }),
  /** Someone whom the office added to the party, by user id. `partyOf` adds everyone on another record. */
  member: kind({}, { nameOf: () => 'The travel party' }),
};

export type RecordKind = keyof typeof KINDS;
export type ListedKind = Exclude<RecordKind, 'weekend'>;
export type FieldsOf<Name extends RecordKind> = ValuesOf<(typeof KINDS)[Name]['fields']>;
export type RecordOf<Name extends RecordKind> = FieldsOf<Name> & { id: string };

export const RECORD_KINDS = Object.keys(KINDS) as RecordKind[];
export const LISTED_KINDS = RECORD_KINDS.filter((name) => name !== 'weekend');

/** Runs `work`, and starts any refusal with the record's name. */
export function naming<Result>(name: RecordKind, record: Values, work: () => Result): Result {
  try {
    return work();
  } catch (error) {
    if (!(error instanceof FieldError)) throw error;
    throw new FieldError(error.field, `${KINDS[name].nameOf(record)}: ${error.message}`, error.code);
  }
}
