import { offsetMinutes } from '@crew-travel/contract/time/time';
import notifee, { type TimestampTrigger } from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import * as polling from 'expo-background-task';
import * as expoPush from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

const HOME_ZONE = 'Europe/London';

/** The system's reminders, set in London. `firesAt` gives the moment at which one shows on a phone that is then in a zone. */
export function standInForReminders() {
  const set = new Map();
  jest.mocked(notifee.getTriggerNotificationIds).mockImplementation(async () => [...set.keys()]);
  jest.mocked(notifee.cancelTriggerNotification).mockImplementation(async (id) => void set.delete(id));
  jest.mocked(notifee.cancelAllNotifications).mockImplementation(async () => set.clear());
  jest.mocked(notifee.createTriggerNotification).mockImplementation(async (shown, given) => {
    const { timestamp, alarmManager } = validateTrigger(given) as TimestampTrigger;
    // On iOS, Notifee keeps the clock time and loses the zone.
    const driftMs = (zone: string) =>
      (offsetMinutes(timestamp, HOME_ZONE) - offsetMinutes(timestamp, zone)) * 60_000;
    const firesAt = (zone: string) => timestamp + (Platform.OS === 'ios' ? driftMs(zone) : 0);
    set.set(shown.id, { ...validateNotification(shown), alarmManager, firesAt });
    return String(shown.id);
  });
  jest
    .mocked(expoPush.getAllScheduledNotificationsAsync)
    .mockImplementation(async () =>
      [...set].map(([identifier, content]) => ({ identifier, content, trigger: null })),
    );
  jest
    .mocked(expoPush.cancelScheduledNotificationAsync)
    .mockImplementation(async (id) => void set.delete(id));
  jest
    .mocked(expoPush.scheduleNotificationAsync)
    .mockImplementation(async ({ identifier, content, trigger }) => {
      const { type, date } = trigger as expoPush.DateTriggerInput;
      if (type !== 'date' || Number(date) <= Date.now())
        throw new Error('time interval must be greater than 0');
      set.set(identifier, { ...content, firesAt: () => Number(date) });
      return String(identifier);
    });
  return set;
}

/** Runs the task that is registered for a push or for polling, as the system does with the app closed. */
export function runTask(on: 'push' | 'timer') {
  const [taskName] = jest.mocked((on === 'push' ? expoPush : polling).registerTaskAsync).mock.lastCall!;
  const [, task] = jest
    .mocked(defineTask)
    .mock.calls.filter(([name]) => name === taskName)
    .at(-1)!;
  return task({ data: {}, error: null, executionInfo: { taskName, eventId: '1' } });
}
