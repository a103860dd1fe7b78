import { MINUTE_MS } from '@crew-travel/contract/time/time';
import type { ItineraryItem, Trip } from '@crew-travel/contract/trip/trip';
import { durationInWords } from '@crew-travel/contract/time/durations';
import { dotted, whereText } from '@/lib/itinerary/itemWords';
import { instantText } from '@/lib/time/formats';
import type { ReminderLeads } from '@/store/slices/choicesSlice';
import type { Reminder } from './notifier.types';

/** iOS keeps 64 and Android about 50. The rest are set as these go by. */
const MAX_REMINDERS = 48;

/** Minutes before the start. */
export const LEAD_CHOICES = {
  flight: [120, 180, 240],
  transfer: [15, 30, 60],
  callTime: [15, 30, 60],
} as const;
export type RemindedType = keyof typeof LEAD_CHOICES;

export type { ReminderLeads };

export const DEFAULT_LEADS: ReminderLeads = { flight: 180, transfer: 30, callTime: 30 };

export interface ItemReminder extends Reminder {
  item: ItineraryItem;
}

function reminderFor(item: ItineraryItem, leadMs: number, accountId: string): ItemReminder {
  const { id: itemId, weekendId, startAt, startZone, flightStatus } = item;
  // A delay never postpones it, since bag drop may not move. An earlier departure does bring it forward.
  const estimate = flightStatus?.departureEstimated;
  const dueAt = estimate && Date.parse(estimate) < Date.parse(startAt) ? estimate : startAt;
  return {
    item,
    id: `reminder ${weekendId} ${itemId}`,
    atMs: Date.parse(dueAt) - leadMs,
    title: `${item.title} in ${durationInWords(leadMs)}`,
    body: dotted(instantText(dueAt, startZone), whereText(item)),
    data: { opens: 'itinerary', weekendId, itemId, personId: accountId, accountId },
  };
}

/** The reminders still to come for a person's own trips, soonest first. */
export function remindersFor(trips: Trip[], leads: ReminderLeads, nowMs: number): ItemReminder[] {
  const minutesBefore: Record<string, number | undefined> = leads;
  return trips
    .flatMap(({ items, personId }) =>
      items.flatMap((item) => {
        const minutes = minutesBefore[item.type];
        const isWanted = minutes && item.flightStatus?.status !== 'cancelled';
        return isWanted ? [{ item, personId, leadMs: minutes * MINUTE_MS }] : [];
      }),
    )
    .filter(({ item, leadMs }) => Date.parse(item.startAt) - leadMs > nowMs)
    .sort((a, b) => Date.parse(a.item.startAt) - a.leadMs - (Date.parse(b.item.startAt) - b.leadMs))
    .slice(0, MAX_REMINDERS)
    .map(({ item, leadMs, personId }) => reminderFor(item, leadMs, personId))
    .filter(({ atMs }) => atMs > nowMs);
}
