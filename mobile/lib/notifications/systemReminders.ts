import notifee, { AlarmType, AndroidNotificationSetting, TriggerType } from '@notifee/react-native';
import * as expoPush from 'expo-notifications';
import { Platform } from 'react-native';
import { createChannels, notificationOf } from './notifeeContent';
import type { Reminder } from './notifier.types';

/** Both systems refuse a time that is past, and iOS counts in whole seconds. */
const SOONEST_MS = 2000;

interface ReminderList {
  ids(): Promise<string[]>;
  cancel(id: string): Promise<void>;
  set(reminder: Reminder): Promise<unknown>;
}

export async function allowsExactAlarms(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return Platform.OS !== 'android' || android.alarm !== AndroidNotificationSetting.DISABLED;
}

/** Notifee would give iOS a clock time with no zone, which moves as the phone travels. This gives it an interval. */
const onIos: ReminderList = {
  ids: async () => (await expoPush.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  cancel: (id) => expoPush.cancelScheduledNotificationAsync(id),
  set: ({ id, title, body, data, atMs }) =>
    expoPush.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { ...data }, sound: 'default', interruptionLevel: 'timeSensitive' },
      trigger: { type: expoPush.SchedulableTriggerInputTypes.DATE, date: atMs },
    }),
};

const onAndroid: ReminderList = {
  ids: () => notifee.getTriggerNotificationIds(),
  cancel: (id) => notifee.cancelTriggerNotification(id),
  async set(reminder) {
    // Android drops an exact alarm for which it has no permission.
    const type = (await allowsExactAlarms())
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    const trigger = {
      type: TriggerType.TIMESTAMP,
      timestamp: reminder.atMs,
      alarmManager: { type },
    } as const;
    return notifee.createTriggerNotification(notificationOf(reminder, 'reminders'), trigger);
  },
};

/** One whose time has come is left as it is, since the system may still be holding it back. */
export async function setSystemReminders(reminders: Reminder[]): Promise<void> {
  const system = Platform.OS === 'ios' ? onIos : onAndroid;
  const wanted = reminders.map((reminder) => ({ ...reminder, id: `${reminder.id} ${reminder.atMs}` }));
  for (const id of await system.ids())
    if (!wanted.some((reminder) => reminder.id === id)) await system.cancel(id);
  await createChannels();
  for (const reminder of wanted) if (reminder.atMs > Date.now() + SOONEST_MS) await system.set(reminder);
}
