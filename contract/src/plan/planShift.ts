import { sameValue } from '../common/sameValue';
import { addDays, daysBetween, nearestInstant } from '../time/time';
import type { Values } from './fields';
import { KINDS, type Kind, type RecordKind } from './kinds';
import { momentAt, type MomentZone } from './moments';
import type { Moment, Plan, RoomFields } from './plan';
import type { ChangeSet, Operation } from './planChanges';

/** How a whole plan moves when its weekend gets other days or another zone. */
export interface Shift {
  days: number;
  fromZone: string;
  toZone: string;
  keep: 'clocks' | 'instants';
}

export const wallDaysLater = (wall: string, days: number): string =>
  `${addDays(wall.slice(0, 10), days)}${wall.slice(10)}`;

/** Of a room, or of some of its fields. */
export function nightsLater<Some extends Partial<RoomFields>>(room: Some, days: number): Some {
  return {
    ...room,
    ...(room.checkIn && { checkIn: addDays(room.checkIn, days) }),
    ...(room.checkOut && { checkOut: addDays(room.checkOut, days) }),
    ...(room.occupants && { occupants: room.occupants.map((own) => nightsLater(own, days)) }),
  };
}

const nearestMoment = (wall: string, where: MomentZone): Moment =>
  momentAt(nearestInstant(wall, where.zone), where);

/** A record, or some of its fields, after the shift. A zone set by an airport or by hand stays. */
export function shifted<Some extends Values>(
  record: Some,
  kind: RecordKind,
  { days, fromZone, toZone, keep }: Shift,
  readWall = nearestMoment,
): Some {
  const { fields }: Kind = KINDS[kind];
  const next: Values = kind === 'room' ? nightsLater(record, days) : { ...record };
  for (const [name, { isMoment }] of Object.entries(fields)) {
    const moment = isMoment && (record[name] as Moment | null | undefined);
    if (!moment) continue;
    const zone = moment.zoneSource === 'weekend' && moment.zone === fromZone ? toZone : moment.zone;
    const where = { zone, zoneSource: moment.zoneSource };
    const kept = keep === 'instants' ? momentAt(moment.at, where) : moment;
    const isPlaced = days === 0 && kept.zone === zone;
    next[name] = { ...moment, ...(isPlaced ? kept : readWall(wallDaysLater(kept.wall, days), where)) };
  }
  return next as Some;
}

/** The shift that a change made, as its records show it: a change set holds only its result. */
export function shiftBetween(before: Plan, after: Plan): Shift {
  const timesOf = ({ items, vehicles }: Plan): Map<string, Moment | null> =>
    new Map([
      ...items.map(({ id, start }) => [id, start] as const),
      ...vehicles.map(({ id, pickUp }) => [id, pickUp] as const),
    ]);
  const [old, checkIns] = [timesOf(before), new Map(before.rooms.map(({ id, checkIn }) => [id, checkIn]))];
  const zones = { fromZone: before.weekend.timezone, toZone: after.weekend.timezone };
  const recordsFitting = (shift: Shift): number =>
    [...timesOf(after)].filter(
      ([id, now]) => now && sameValue(shifted({ start: old.get(id) }, 'item', shift).start, now),
    ).length +
    after.rooms.filter(({ id, checkIn }) => checkIns.get(id) === addDays(checkIn, -shift.days)).length;

  const likeliest = (days: number): Shift | undefined => {
    const [clocks, instants] = [
      { ...zones, days, keep: 'clocks' },
      { ...zones, days, keep: 'instants' },
    ] as const;
    const [byClock, byInstant] = [recordsFitting(clocks), recordsFitting(instants)];
    if (byClock + byInstant === 0) return undefined;
    return byInstant > byClock ? instants : clocks;
  };

  // If anything stayed on its day, it was not the whole plan that moved.
  const days = daysBetween(before.weekend.startDate, after.weekend.startDate);
  return likeliest(0) ?? likeliest(days) ?? { ...zones, days: 0, keep: 'clocks' };
}

/** A draft that itself changes the zone or the first day is not moved for that: its author is asked. */
export function shiftedDraft(draft: ChangeSet[], live: Shift): ChangeSet[] {
  const changes = (field: 'timezone' | 'startDate'): boolean =>
    draft.some(({ operations }) =>
      operations.some(({ kind, before, after }) => kind === 'weekend' && before?.[field] !== after?.[field]),
    );
  const shift = {
    ...live,
    ...(changes('startDate') && { days: 0 }),
    ...(changes('timezone') && { toZone: live.fromZone }),
  };
  const move = ({ kind, id, before, after }: Operation): Operation =>
    ({
      kind,
      id,
      before: before && shifted(before, kind, shift),
      after: after && shifted(after, kind, shift),
    }) as Operation;
  return draft.map((step) => ({ ...step, operations: step.operations.map(move) }));
}
