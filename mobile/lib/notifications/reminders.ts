import { journeyOf } from '@crew-travel/contract/journey/journey';
import { isLost, type Step } from '@crew-travel/contract/journey/steps';
import { troubleInWords } from '@crew-travel/contract/journey/troubleWords';
import { MINUTE_MS, toInstant } from '@crew-travel/contract/time/time';
import type { ItineraryItem, Trip } from '@crew-travel/contract/trip/trip';
import { durationInWords } from '@crew-travel/contract/time/durations';
import { dotted, whereText } from '@/lib/itinerary/itemWords';
import { clockText, instantText } from '@/lib/time/formats';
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

function reminderFor(step: Step<ItineraryItem>, atMs: number, accountId: string): ItemReminder {
  const { item, readyMs } = step;
  const { id: itemId, weekendId } = item;
  return {
    item,
    id: `reminder ${weekendId} ${itemId}`,
    atMs,
    title: `${item.title} in ${durationInWords(readyMs - atMs)}`,
    body: dotted(
      instantText(toInstant(readyMs), item.startZone),
      whereText(item),
      troubleInWords(step, clockText),
    ),
    data: { opens: 'itinerary', weekendId, itemId, personId: accountId, accountId },
  };
}

/** The reminders still to come for a person's own trips, soonest first. */
export function remindersFor(trips: Trip[], leads: ReminderLeads, nowMs: number): ItemReminder[] {
  const minutesBefore: Record<string, number | undefined> = leads;
  const accountId = trips[0]?.personId ?? '';
  return journeyOf(trips)
    .steps.flatMap((step) => {
      const minutes = minutesBefore[step.item.type];
      return minutes && !isLost(step) ? [{ step, atMs: step.readyMs - minutes * MINUTE_MS }] : [];
    })
    .filter(({ atMs }) => atMs > nowMs)
    .sort((a, b) => a.atMs - b.atMs)
    .slice(0, MAX_REMINDERS)
    .map(({ step, atMs }) => reminderFor(step, atMs, accountId));
}
