import { FieldError } from '../common/fieldError';
import type { Values } from './fields';
import { KINDS, type Kind, type ListedKind } from './kinds';
import { withFollowersPlaced } from './links';
import { momentAt, momentDaysLater } from './moments';
import type { Moment, Plan } from './plan';
import { planOf } from './planOperations';
import { keepingPeople } from './planRecords';
import type { WeekendEdit } from './weekends';

// Whole-plan edits. Each gives the plan as it should become; `operationsBetween` makes the change set.

/** Applies `move` to each of a record's times, naming the record if a clock change gets in the way. */
export function withMomentsMoved<Some extends Values>(
  record: Some,
  move: (moment: Moment) => Moment,
  kind: ListedKind = 'item',
): Some {
  const { fields, nameOf }: Kind = KINDS[kind];
  try {
    const moved = Object.entries(fields).flatMap(([name, { isMoment }]) => {
      const moment = isMoment && (record[name] as Moment | null);
      return moment ? [[name, { ...moment, ...move(moment) }]] : [];
    });
    return { ...record, ...Object.fromEntries(moved) };
  } catch (error) {
    if (!(error instanceof FieldError)) throw error;
    throw new FieldError(error.field, `${nameOf(record)}: ${error.message}`, error.code);
  }
}

/** Times set by an airport or by hand stay as they are when the weekend's zone changes, and linked ones go with their anchors. */
export function planAfterWeekendEdit(plan: Plan, { keep, ...fields }: WeekendEdit): Plan {
  const weekend = { ...plan.weekend, ...fields };
  if (weekend.timezone === plan.weekend.timezone) return { ...plan, weekend };

  const rezone = (moment: Moment): Moment => {
    if (moment.zoneSource !== 'weekend') return moment;
    if (!keep) throw new FieldError('keep', 'Say whether the new zone keeps the clocks or the instants.');
    return keep === 'clocks'
      ? momentDaysLater(moment, 0, 'timezone', weekend.timezone)
      : momentAt(moment.at, { ...moment, zone: weekend.timezone });
  };
  return withFollowersPlaced(
    planOf(weekend, (kind) => plan[`${kind}s`].map((record) => withMomentsMoved(record, rezone, kind))),
  );
}

/** Takes people off every item, out of every room and out of the party. */
export function planWithoutPeople(plan: Plan, userIds: Iterable<string>): Plan {
  const leaving = new Set(userIds);
  const stays = (userId: string): boolean => !leaving.has(userId);
  const left = planOf(plan.weekend, (kind) => plan[`${kind}s`].map((record) => keepingPeople(record, stays)));
  return { ...left, members: plan.members.filter(({ id }) => stays(id)) };
}
