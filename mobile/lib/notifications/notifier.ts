import type { Device } from '@crew-travel/contract/notifications/subscriptions';
import {
  CHANNEL_NAMES,
  channelFor,
  readPushData,
  type Channel,
  type PushData,
  type PushMessage,
} from '@crew-travel/contract/notifications/push';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import Constants from 'expo-constants';
import * as expoPush from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { Notifier } from './notifier.types';

// Each event has one owner. expo-notifications gets the token, receives pushes, and hears taps on those that
// the system showed. Notifee shows pushes in the foreground and reminders, and hears the taps on its own.

const ignore = (): undefined => undefined;

let tapListener: ((data: PushData) => void) | undefined;
let unheardTap: PushData | undefined;

function tapped(raw: Record<string, unknown> | undefined): void {
  const data = readPushData(raw);
  if (data && tapListener) tapListener(data);
  else unheardTap = data ?? unheardTap;
}

function onNotifeeEvent({ type, detail }: Event): void {
  if (type === EventType.PRESS) tapped(detail.notification?.data);
}

function onSystemTap(response: expoPush.NotificationResponse | null): void {
  if (!response) return;
  expoPush.clearLastNotificationResponse();
  tapped(response.notification.request.content.data);
}

// Set as the bundle loads, since a tap can start the app.
notifee.onBackgroundEvent(async (event) => onNotifeeEvent(event));
notifee.onForegroundEvent(onNotifeeEvent);

function deviceWith({ data }: expoPush.DevicePushToken): Device {
  const isSandbox =
    Platform.OS === 'ios' && (__DEV__ || Constants.expoConfig?.extra?.apnsMode === 'development');
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  return { token: String(data), platform, environment: isSandbox ? 'sandbox' : 'production' };
}

function createChannels(): Promise<void> {
  const channels = Object.entries(CHANNEL_NAMES).map(([id, name]) => ({
    id,
    name,
    sound: 'default',
    importance: id === 'office' ? AndroidImportance.DEFAULT : AndroidImportance.HIGH,
  }));
  return notifee.createChannels(channels);
}

/** On Android, Notifee reads titles and bodies as HTML. */
function asPlainText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>');
}

function notificationOf({ id, title, body, data }: PushMessage, channelId: Channel): Notification {
  return {
    id,
    title: asPlainText(title),
    body: asPlainText(body),
    data: { ...data },
    ios: { sound: 'default' },
    android: {
      channelId,
      smallIcon: 'notification_icon',
      pressAction: { id: 'default' },
      ...(body !== '' && { style: { type: AndroidStyle.BIGTEXT, text: asPlainText(body) } }),
    },
  };
}

async function allowsExactAlarms(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return Platform.OS !== 'android' || android.alarm !== AndroidNotificationSetting.DISABLED;
}

export const notifier: Notifier = {
  async permission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus < AuthorizationStatus.AUTHORIZED) return 'blocked';
    return (await allowsExactAlarms()) ? 'allowed' : 'inexact';
  },
  askPermission: () => notifee.requestPermission().then(ignore),
  openSettings: (permission) =>
    permission === 'inexact' ? notifee.openAlarmPermissionSettings() : Linking.openSettings(),

  async device() {
    await createChannels();
    return deviceWith(await expoPush.getDevicePushTokenAsync());
  },

  listen({ onToken, onPush, onTap }) {
    const hidden = {
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    };
    expoPush.setNotificationHandler({ handleNotification: () => Promise.resolve(hidden) });
    const subscriptions = [
      expoPush.addPushTokenListener((token) => onToken(deviceWith(token))),
      expoPush.addNotificationResponseReceivedListener(onSystemTap),
      expoPush.addNotificationReceivedListener(({ request: { identifier, content } }) => {
        const data = readPushData(content.data);
        if (data) onPush({ id: identifier, title: content.title ?? '', body: content.body ?? '', data });
      }),
    ];
    tapListener = onTap;
    if (unheardTap) onTap(unheardTap);
    unheardTap = undefined;
    onSystemTap(expoPush.getLastNotificationResponse());
    // On iOS the tap that started the app comes as an event.
    if (Platform.OS === 'android')
      notifee
        .getInitialNotification()
        .then((initial) => tapped(initial?.notification.data))
        .catch(ignore);
    return () => {
      tapListener = undefined;
      for (const subscription of subscriptions) subscription.remove();
    };
  },

  show: (message) =>
    notifee.displayNotification(notificationOf(message, channelFor(message.data))).then(ignore),

  async schedule(reminders) {
    const wanted = new Set(reminders.map(({ id }) => id));
    const stale = (await notifee.getTriggerNotificationIds()).filter((id) => !wanted.has(id));
    if (stale.length > 0) await notifee.cancelTriggerNotifications(stale);
    await createChannels();
    // Android drops an exact alarm for which it has no permission.
    const isExact = await allowsExactAlarms();
    const type = isExact ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    for (const reminder of reminders) {
      if (reminder.atMs <= Date.now()) continue;
      await notifee.createTriggerNotification(notificationOf(reminder, 'reminders'), {
        type: TriggerType.TIMESTAMP,
        timestamp: reminder.atMs,
        alarmManager: { type },
      });
    }
  },

  async wipe() {
    // After an offline sign-out the server still has the token. Giving it up may need a connection, so nothing waits.
    expoPush.unregisterForNotificationsAsync().catch(ignore);
    await Promise.all([notifee.cancelAllNotifications(), expoPush.dismissAllNotificationsAsync()]);
  },
};
