import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Notice } from '@/components/core';
import { usePermission } from '@/hooks/notifications/usePermission';
import { navigationRef } from '@/lib/navigation/navigationRef';
import type { Permission } from '@/lib/notifications/notifier.types';

const OBSTACLES: Record<Exclude<Permission, 'allowed'>, { message: string; label?: string }> = {
  blocked: {
    message: 'This phone blocks notifications from Crew Travel, so you get no changes or reminders.',
    label: 'Allow notifications',
  },
  inexact: {
    message: 'This phone may show a reminder late, to save battery.',
    label: 'Allow alarms and reminders',
  },
  unasked: {
    message: 'Hear at once when a flight or a call time moves, even with this page closed.',
    label: 'Allow notifications',
  },
  notOnHomeScreen: {
    message:
      'An iPhone tells you of changes, and keeps your plan, only once Crew Travel is on its home screen.',
    label: 'Show me how',
  },
  blockedInBrowser: {
    message: 'This browser blocks notifications from Crew Travel. Allow them in its settings for this site.',
  },
  unsupported: {
    message: 'This browser cannot show notifications. Open Crew Travel in Chrome, Safari or Firefox.',
  },
  unregistered: {
    message: 'Notifications could not be set up in this browser, so none will arrive here.',
    label: 'Try again',
  },
};

interface Props {
  /** Left out, any obstacle is shown. */
  when?: (permission: Permission) => boolean;
  /** What this reader would miss. */
  title?: string;
  style?: StyleProp<ViewStyle>;
}

/** Says what stands between the app and the lock screen, if anything does. */
export function PermissionNotice({ when, title, style }: Props): ReactElement | null {
  const { permission, allow } = usePermission();
  if (!permission || permission === 'allowed' || when?.(permission) === false) return null;
  const { message, label } = OBSTACLES[permission];
  const onPress = permission === 'notOnHomeScreen' ? () => navigationRef.navigate('HomeScreenGuide') : allow;
  return (
    <Notice
      tone="amber"
      icon="notifications-off"
      style={style}
      title={title}
      message={message}
      {...(label && { action: { label, onPress } })}
    />
  );
}
