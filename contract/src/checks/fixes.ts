import { startingAt, UNLINKED } from '../plan/links';
import { momentAt } from '../plan/moments';
import type { Plan, PlanItem, PlanRoom } from '../plan/plan';
import { withMomentsMoved } from '../plan/planEdits';
import { keepingPeople } from '../plan/planRecords';
import { overlaps, withOccupants } from '../plan/roomNights';
import { nearestInstant } from '../time/time';
import { distinct } from './finding';
import type { Fix, FixEdit } from './listedFindings';

type ItemEdit = Extract<FixEdit, { itemId: string }>;
type StayEdit = Extract<FixEdit, { action: 'stay' }>;

/** Another ride is another booking, with a vehicle and a driver of its own. */
export const UNBOOKED = { tickets: [], vehicle: '', driverName: '', driverPhone: '' };

function itemsAfter(item: PlanItem, edit: ItemEdit, newId: () => string): PlanItem[] {
  const without = (userIds: string[]): PlanItem => keepingPeople(item, (userId) => !userIds.includes(userId));
  switch (edit.action) {
    case 'land':
      return [{ ...item, end: momentAt(edit.endAt, item.end ?? item.start) }];
    case 'rezone': {
      const where = { zone: edit.zone, zoneSource: 'chosen' } as const;
      return [withMomentsMoved(item, ({ wall }) => momentAt(nearestInstant(wall, edit.zone), where))];
    }
    case 'takeOff':
      return [without(edit.userIds)];
    case 'putOn':
      return [{ ...item, assigneeIds: distinct([...item.assigneeIds, ...edit.userIds]) }];
    case 'wait':
      return [{ ...item, delayMinutes: edit.delayMinutes }];
    case 'move':
      return [startingAt(item, Date.parse(edit.startAt))];
    case 'split': {
      return [
        without(edit.userIds),
        {
          ...startingAt(item, Date.parse(edit.startAt)),
          ...UNBOOKED,
          ...UNLINKED,
          id: newId(),
          assigneeIds: edit.userIds,
        },
      ];
    }
  }
}

function roomAfter(room: PlanRoom, stays: StayEdit['stays']): PlanRoom {
  const own = stays.filter(({ roomId }) => roomId === room.id).map(({ roomId: _roomId, ...stay }) => stay);
  if (own.length === 0) return room;
  const kept = room.occupants.filter(
    (old) => !own.some((stay) => stay.userId === old.userId && overlaps(stay, old)),
  );
  return withOccupants(room, [...kept, ...own]);
}

export const editsItem = (edit: FixEdit): edit is ItemEdit => 'itemId' in edit;

function planAfterEdit(plan: Plan, edit: FixEdit, newId: () => string): Plan {
  if (editsItem(edit))
    return {
      ...plan,
      items: plan.items.flatMap((item) => (item.id === edit.itemId ? itemsAfter(item, edit, newId) : [item])),
    };
  if (edit.action === 'stay')
    return { ...plan, rooms: plan.rooms.map((room) => roomAfter(room, edit.stays)) };
  const records = plan[`${edit.kind}s`].map((record) =>
    keepingPeople(record, (userId) => userId !== edit.userId),
  );
  return { ...plan, [`${edit.kind}s`]: records };
}

/** The plan as a fix leaves it, before followers move; `operationsBetween` makes the change set. */
export function planAfterFix(plan: Plan, fix: Fix, newId: () => string): Plan {
  return fix.reduce((edited, edit) => planAfterEdit(edited, edit, newId), plan);
}
