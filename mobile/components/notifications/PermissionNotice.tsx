import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Notice } from '@/components/core';
import { usePermission } from '@/hooks/notifications/usePermission';
import type { Permission } from '@/lib/notifications/notifier.types';

const OBSTACLES = {
  blocked: {
    message: 'This phone blocks notifications from Crew Travel, so you get no changes or reminders.',
    label: 'Allow notifications',
  },
  inexact: {
    message: 'This phone may show a reminder late, to save battery.',
    label: 'Allow alarms and reminders',
  },
};

interface Props {
  only?: Permission;
  style?: StyleProp<ViewStyle>;
}

/** Says what stands between the app and the lock screen, if anything does. */
export function PermissionNotice({ only, style }: Props): ReactElement | null {
  const { permission, allow } = usePermission();
  if (!permission || permission === 'allowed' || (only && only !== permission)) return null;
  if (permission === 'browser')
    return (
      <Notice
        style={style}
        message="A browser reminds you only while this page is open. The phone app does so when closed, too."
      />
    );
  const { message, label } = OBSTACLES[permission];
  return (
    <Notice
      tone="amber"
      icon="notifications-off"
      style={style}
      message={message}
      action={{ label, onPress: allow }}
    />
  );
}
