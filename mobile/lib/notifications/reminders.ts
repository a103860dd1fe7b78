import type { ReminderLeads } from '@crew-travel/contract/notifications/reminderLeads';
import { remindersAfter, type ItemReminder } from '@crew-travel/contract/notifications/reminders';
import { HOUR_MS, MINUTE_MS, toInstant } from '@crew-travel/contract/time/time';
import type { Trip } from '@crew-travel/contract/trip/trip';
import { Platform } from 'react-native';
import type { Held } from '@/lib/query/reads';
import { clockText, instantText, recentText } from '@/lib/time/formats';
import type { Reminder } from './notifier.types';

/** The reminders still to come, with times as this device writes them. */
export function remindersFor(trips: Trip[], leads: ReminderLeads, nowMs: number): ItemReminder[] {
  return remindersAfter(trips, leads, nowMs, { instant: instantText, clock: clockText });
}

/** A phone's reminder may show late, and from an old plan. So it gives its clock time, and when the plan was checked. */
export function remindersToSet(held: Held<Trip>[], leads: ReminderLeads, nowMs: number): Reminder[] {
  const minutesBefore: Record<string, number | undefined> = leads;
  // Android may hold one back for an hour, and it must not be cancelled meanwhile.
  const sinceMs = Platform.OS === 'android' ? nowMs - HOUR_MS : nowMs;
  return remindersFor(
    held.map(({ value }) => value),
    leads,
    sinceMs,
  ).map(({ item, ...reminder }) => {
    if (Platform.OS === 'web') return reminder;
    const { atMs, body } = reminder;
    const dueAt = toInstant(atMs + (minutesBefore[item.type] ?? 0) * MINUTE_MS);
    const checkedMs = held.find(({ value }) => value.weekend.id === item.weekendId)?.fetchedAt ?? nowMs;
    return {
      ...reminder,
      title: `${item.title} at ${clockText(dueAt, item.startZone)}`,
      body: `${body}\nPlan last checked ${recentText(checkedMs, item.startZone, atMs)}`,
    };
  });
}
