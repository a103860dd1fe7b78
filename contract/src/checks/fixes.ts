import { momentAt, momentMinutesLater } from '../plan/moments';
import type { Plan, PlanItem, PlanRoom } from '../plan/plan';
import { withMomentsMoved } from '../plan/planEdits';
import { keepingPeople } from '../plan/planRecords';
import { overlaps, withOccupants } from '../plan/roomNights';
import { MINUTE_MS } from '../time/time';
import { distinct } from './finding';
import type { Fix, FixEdit } from './readiness';

type StayEdit = Extract<FixEdit, { action: 'stay' }>;

function startingAt(item: PlanItem, startAt: string): PlanItem {
  const minutes = (Date.parse(startAt) - Date.parse(item.start.at)) / MINUTE_MS;
  return withMomentsMoved(item, (moment) => momentMinutesLater(moment, minutes));
}

function itemsAfter(item: PlanItem, edit: Exclude<FixEdit, StayEdit>, newId: () => string): PlanItem[] {
  const without = (userIds: string[]): PlanItem => keepingPeople(item, (userId) => !userIds.includes(userId));
  switch (edit.action) {
    case 'land':
      return [{ ...item, end: momentAt(edit.endAt, item.end ?? item.start) }];
    case 'takeOff':
      return [without(edit.userIds)];
    case 'putOn':
      return [{ ...item, assigneeIds: distinct([...item.assigneeIds, ...edit.userIds]) }];
    case 'move':
      return [startingAt(item, edit.startAt)];
    case 'split': {
      // Another ride is another booking, with a vehicle and a driver of its own.
      const unbooked = { tickets: [], vehicle: '', driverName: '', driverPhone: '' };
      return [
        without(edit.userIds),
        { ...startingAt(item, edit.startAt), ...unbooked, id: newId(), assigneeIds: edit.userIds },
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

/** The plan as a fix leaves it; `operationsBetween` makes the change set. */
export function planAfterFix(plan: Plan, fix: Fix, newId: () => string): Plan {
  return fix.reduce(
    (edited, edit): Plan =>
      edit.action === 'stay'
        ? { ...edited, rooms: edited.rooms.map((room) => roomAfter(room, edit.stays)) }
        : {
            ...edited,
            items: edited.items.flatMap((item) =>
              item.id === edit.itemId ? itemsAfter(item, edit, newId) : [item],
            ),
          },
    plan,
  );
}
