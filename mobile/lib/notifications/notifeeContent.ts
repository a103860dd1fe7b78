import { CHANNEL_NAMES, type Channel, type PushMessage } from '@crew-travel/contract/notifications/push';
import notifee, { AndroidImportance, AndroidStyle, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';

export function createChannels(): Promise<void> {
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

export function notificationOf({ id, title, body, data }: PushMessage, channelId: Channel): Notification {
  return {
    id,
    title: asPlainText(title),
    body: asPlainText(body),
    data: { ...data },
    ios: { sound: 'default', interruptionLevel: channelId === 'plan' ? 'timeSensitive' : 'active' },
    android: {
      channelId,
      smallIcon: 'notification_icon',
      pressAction: { id: 'default' },
      ...(body !== '' && { style: { type: AndroidStyle.BIGTEXT, text: asPlainText(body) } }),
    },
  };
}
