import { FieldError } from '../common/fieldError';
import { naming, type FieldsOf, type RecordKind } from './kinds';
import { MAX_RECORDS_IN_PLAN, SCHEMAS } from './plan';
import type { ItemFields, Moment, Plan, RoomFields } from './plan';
import type { Operation } from './planChanges';
import { recordsByKind } from './planOperations';
import { recordCount } from './planRecords';
import type { VehicleFields } from './vehicleFields';
import { daysBetween, instantInWords, toInstant, wallTimeAt } from '../time/time';
import type { WeekendFields } from './weekends';

// The rules that span fields. Each throws a `FieldError`, so forms and the server say the same thing.

export const MAX_SPAN_DAYS = 90;

function checkMoment({ at, wall, zone }: Moment, field: string): void {
  if (at !== toInstant(Date.parse(at)) || at < '1980' || at >= '2200' || wallTimeAt(at, zone) !== wall) {
    throw new FieldError(field, 'The clock time does not match the instant and its zone.');
  }
}

export function checkItem({ start, end }: ItemFields): void {
  checkMoment(start, 'startAt');
  if (!end) return;
  checkMoment(end, 'endAt');
  if (end.at < start.at) {
    const [ends, starts] = [instantInWords(end.at, end.zone), instantInWords(start.at, start.zone)];
    throw new FieldError('endAt', `It would end on ${ends}, before it starts on ${starts}.`);
  }
}

export function checkNights({ checkIn, checkOut }: { checkIn: string; checkOut: string }): void {
  if (checkOut <= checkIn) throw new FieldError('checkOut', 'Check-out must be after check-in.');
  if (daysBetween(checkIn, checkOut) > MAX_SPAN_DAYS) {
    throw new FieldError('checkOut', `A stay can last at most ${MAX_SPAN_DAYS} nights.`);
  }
}

function checkRoom(room: RoomFields): void {
  [room, ...room.occupants].forEach(checkNights);
}

export function checkVehicle({ pickUp, dropOff }: VehicleFields): void {
  if (pickUp) checkMoment(pickUp, 'pickUp.at');
  if (dropOff) checkMoment(dropOff, 'dropOff.at');
  if (pickUp && dropOff && dropOff.at < pickUp.at)
    throw new FieldError('dropOff.at', 'The car would go back before it is picked up.');
}

export function checkWeekendDates({
  startDate,
  endDate,
}: Pick<WeekendFields, 'startDate' | 'endDate'>): void {
  if (endDate < startDate) throw new FieldError('endDate', 'The last day cannot be before the first.');
  if (daysBetween(startDate, endDate) > MAX_SPAN_DAYS) {
    throw new FieldError('endDate', `A weekend can last at most ${MAX_SPAN_DAYS} days.`);
  }
}

const CHECKS: { [Kind in RecordKind]?: (fields: FieldsOf<Kind>) => void } = {
  item: checkItem,
  room: checkRoom,
  vehicle: checkVehicle,
  weekend: checkWeekendDates,
};

function checkRecord<Kind extends RecordKind>(kind: Kind, record: unknown): void {
  const { data, error } = SCHEMAS[kind].safeParse(record);
  const [issue] = error?.issues ?? [];
  if (issue) throw new FieldError(issue.path.join('.'), issue.message);
  CHECKS[kind]?.(data as FieldsOf<Kind>);
}

/**
 * Checks every record that the operations left in the plan, one at each step, so a caller can pause between them.
 * Away from a record's own editor, a refusal `namesRecord`.
 */
export function* planChecks(plan: Plan, operations: Operation[], namesRecord = false): Generator<void> {
  if (recordCount(plan) > MAX_RECORDS_IN_PLAN) {
    throw new FieldError('operations', `A weekend holds at most ${MAX_RECORDS_IN_PLAN} items and rooms.`);
  }
  const records = recordsByKind(plan);
  for (const { kind, id } of operations) {
    const record = records[kind].get(id);
    if (record && namesRecord) naming(kind, record, () => checkRecord(kind, record));
    else if (record) checkRecord(kind, record);
    yield;
  }
  if (plan.rooms.some((room) => !records.hotel.has(room.hotelId))) {
    throw new FieldError('hotelId', "A room's hotel must be part of the weekend. Remove its rooms with it.");
  }
}
