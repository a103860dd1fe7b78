import type { IconName } from '@/components/core';
import { usePushSettings } from '@/hooks/api/useAlerts';
import { usePermission } from '@/hooks/notifications/usePermission';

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
  const wantsPushes = usePushSettings().data?.enabled;
  const prompts: (Prompt | false | undefined)[] = [
    permission === 'blocked' &&
      wantsPushes && {
        icon: 'notifications',
        title: 'Allow notifications',
        detail: 'Hear of a delay or an earlier call while the app is closed.',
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
