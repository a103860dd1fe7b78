import { FORMER_MEMBER } from '@crew-travel/contract/common/protocol';
import type { Difference } from '@crew-travel/contract/plan/differences';
import { differencesIn } from '@crew-travel/contract/trip/changeWords';
import { inItineraryOrder } from '@crew-travel/contract/trip/personalPlan';
import type { EntryChange, ItineraryItem, Trip } from '@crew-travel/contract/trip/trip';
import { dateText, hourText } from '../time/formats';
import { unseenChanges } from './unseenChanges';

export type Mark = 'new' | 'changed' | 'cancelled';

/** An item as the screens show it: with its weekend, and what has changed about it. */
export interface PlanLine extends ItineraryItem {
  weekendName: string;
  weekendZone: string;
  mark: Mark | null;
  differences: Difference[];
}

/** Taken off the plan by the office, or cancelled by the airline. */
export function isCalledOff({ mark, flightStatus }: PlanLine): boolean {
  return mark === 'cancelled' || flightStatus?.status === 'cancelled';
}

function markOf(change: EntryChange | undefined): Mark | null {
  if (!change) return null;
  return change.after ? (change.before ? 'changed' : 'new') : 'cancelled';
}

/** A trip's items in order, with the cancelled ones still in their places until they are acknowledged. */
export function planLines({ weekend, items, changeLog, names }: Trip, acknowledged: number): PlanLine[] {
  const changes = new Map(unseenChanges(changeLog, acknowledged).map((change) => [change.itemId, change]));
  const wording = { nameOf: (id: string) => names[id] ?? FORMER_MEMBER, date: dateText, clock: hourText };
  const gone = { weekendId: weekend.id, assigneeIds: [], companions: [], flightStatus: null, version: 0 };
  const cancelled = [...changes.values()].flatMap(({ before, after }): ItineraryItem[] =>
    before && !after ? [{ ...before, ...gone, updatedAt: before.startAt }] : [],
  );
  return [...items, ...cancelled].sort(inItineraryOrder).map((item) => {
    const change = changes.get(item.id);
    return {
      ...item,
      weekendName: weekend.name,
      weekendZone: weekend.timezone,
      mark: markOf(change),
      differences: change ? differencesIn(change, wording) : [],
    };
  });
}
