import type { ReminderLeads } from '@crew-travel/contract/notifications/reminderLeads';
import { remindersAfter, type ItemReminder } from '@crew-travel/contract/notifications/reminders';
import type { Trip } from '@crew-travel/contract/trip/trip';
import { clockText, instantText } from '@/lib/time/formats';

/** The reminders still to come, with times as this device writes them. */
export function remindersFor(trips: Trip[], leads: ReminderLeads, nowMs: number): ItemReminder[] {
  return remindersAfter(trips, leads, nowMs, { instant: instantText, clock: clockText });
}
