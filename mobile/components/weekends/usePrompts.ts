import { useNavigation } from '@react-navigation/native';
import type { IconName } from '@/components/core';
import { usePushSettings } from '@/hooks/api/useAlerts';
import { usePermission } from '@/hooks/notifications/usePermission';
import { homeScreen } from '@/lib/homeScreen/homeScreen';

/** A row under Before you go. */
export interface Prompt {
  icon: IconName;
  title: string;
  detail: string;
  onPress: () => void;
  /** Gives the row a "Not now" button. */
  onDismiss?: () => void;
}

/** All that the app asks of this device. Nothing of the kind stands on the itinerary, or over it. */
export function usePrompts(): Prompt[] {
  const { permission, allow } = usePermission();
  const navigation = useNavigation();
  const wantsPushes = usePushSettings().data?.enabled;
  const prompts: (Prompt | false | undefined)[] = [
    (permission === 'blocked' || permission === 'unasked') &&
      wantsPushes && {
        icon: 'notifications',
        title: 'Allow notifications',
        detail: 'Hear of a delay or an earlier call while the app is closed.',
        onPress: allow,
      },
    (permission === 'notOnHomeScreen' || (permission === 'unasked' && homeScreen.tabOn() === 'android')) && {
      icon: 'add-circle',
      title: 'Add to your home screen',
      detail: 'From there it keeps your plan, and tells you of changes.',
      onPress: () => navigation.navigate('HomeScreenGuide'),
    },
    permission === 'unregistered' &&
      wantsPushes && {
        icon: 'notifications-off',
        title: 'Notifications could not be set up',
        detail: 'None will arrive in this browser. Tap to try again.',
        onPress: allow,
      },
    permission === 'inexact' && {
      icon: 'time',
      title: 'Allow alarms and reminders',
      detail: 'This phone may show a reminder late, to save battery.',
      onPress: allow,
    },
  ];
  return prompts.filter((prompt) => typeof prompt === 'object');
}
