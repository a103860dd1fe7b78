import { channelFor, readPushData, type PushData } from '@crew-travel/contract/notifications/push';
import notifee, { AuthorizationStatus, EventType, type Event } from '@notifee/react-native';
import * as expoPush from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { createChannels, notificationOf } from './notifeeContent';
import type { Notifier } from './notifier.types';
import { deviceWith, dropToken, takeToken } from './pushToken';
import { allowsExactAlarms, setSystemReminders } from './systemReminders';

// Each event has one owner. expo-notifications gets the token, receives pushes, and hears taps on those that
// the system showed. Notifee shows pushes in the foreground and Android's reminders, and hears the taps on its own.
// A reminder on iOS takes the way of a push.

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
    return takeToken();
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
      expoPush.addPushTokenListener((token) => void deviceWith(token).then(onToken, ignore)),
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

  schedule: (reminders) => setSystemReminders(reminders),

  async wipe() {
    // After an offline sign-out the server still has the token. Giving it up may need a connection, so nothing waits.
    void dropToken();
    await Promise.all([
      setSystemReminders([]),
      notifee.cancelAllNotifications(),
      expoPush.dismissAllNotificationsAsync(),
    ]);
  },
};
