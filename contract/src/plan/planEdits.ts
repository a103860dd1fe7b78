import { FieldError } from '../common/fieldError';
import type { Values } from './fields';
import { KINDS, naming, type Kind, type ListedKind } from './kinds';
import { withFollowersPlaced } from './links';
import { readMoment, type MomentZone } from './moments';
import type { Moment, Plan } from './plan';
import { planOf } from './planOperations';
import { keepingPeople } from './planRecords';
import { shifted } from './planShift';
import { daysBetween } from '../time/time';
import type { WeekendEdit } from './weekends';

// Whole-plan edits. Each gives the plan as it should become; `operationsBetween` makes the change set.

/** Applies `move` to each of a record's times, naming the record if a clock change gets in the way. */
export function withMomentsMoved<Some extends Values>(
  record: Some,
  move: (moment: Moment) => Moment,
  kind: ListedKind = 'item',
): Some {
  const { fields }: Kind = KINDS[kind];
  return naming(kind, record, () => {
    const moved = Object.entries(fields).flatMap(([name, { isMoment }]) => {
      const moment = isMoment && (record[name] as Moment | null);
      return moment ? [[name, { ...moment, ...move(moment) }]] : [];
    });
    return { ...record, ...Object.fromEntries(moved) };
  });
}

function followsWeekendZone({ items, vehicles }: Plan): boolean {
  return [
    ...items.flatMap(({ start, end }) => [start, end]),
    ...vehicles.flatMap(({ pickUp, dropOff }) => [pickUp, dropOff]),
  ].some((moment) => moment?.zoneSource === 'weekend');
}

/** Times set by an airport or by hand stay as they are when the weekend's zone changes, and linked ones go with their anchors. */
export function planAfterWeekendEdit(plan: Plan, { keep, movePlan, ...fields }: WeekendEdit): Plan {
  const weekend = { ...plan.weekend, ...fields };
  const [fromZone, toZone] = [plan.weekend.timezone, weekend.timezone];
  const days = movePlan ? daysBetween(plan.weekend.startDate, weekend.startDate) : 0;
  if (fromZone === toZone && days === 0) return { ...plan, weekend };
  if (fromZone !== toZone && !keep && followsWeekendZone(plan))
    throw new FieldError('keep', 'Say whether the new zone keeps the clocks or the instants.');

  const shift = { days, fromZone, toZone, keep: keep ?? 'clocks' };
  const readWall = (wall: string, where: MomentZone): Moment =>
    readMoment(wall, where, days ? 'startDate' : 'timezone');
  return withFollowersPlaced(
    planOf(weekend, (kind) =>
      plan[`${kind}s`].map((record) => naming(kind, record, () => shifted(record, kind, shift, readWall))),
    ),
  );
}

/** Takes people off every item, out of every room and out of the party. */
export function planWithoutPeople(plan: Plan, userIds: Iterable<string>): Plan {
  const leaving = new Set(userIds);
  const stays = (userId: string): boolean => !leaving.has(userId);
  const left = planOf(plan.weekend, (kind) => plan[`${kind}s`].map((record) => keepingPeople(record, stays)));
  return { ...left, members: plan.members.filter(({ id }) => stays(id)) };
}
