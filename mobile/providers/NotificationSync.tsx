import { useEffect } from 'react';
import { usePushSettings } from '@/hooks/api/useAlerts';
import { usePermission } from '@/hooks/notifications/usePermission';
import { homeScreen } from '@/lib/homeScreen/homeScreen';
import { registerBackgroundTasks } from '@/lib/notifications/backgroundTasks';
import { listenForPushes } from '@/lib/notifications/listenForPushes';
import { syncReminders } from '@/lib/notifications/syncReminders';
import { notifier } from '@/lib/notifications/notifier';
import { runtime } from '@/lib/runtime';

/** What the signed-in account needs of the system: pushes, reminders and storage that lasts. */
export function NotificationSync(): null {
  useEffect(() => listenForPushes(runtime, notifier), []);
  useEffect(() => syncReminders(runtime, notifier), []);
  useEffect(() => registerBackgroundTasks(), []);
  useEffect(() => homeScreen.askForLastingStorage(), []);
  // Read ahead, so that Settings opens with its rows where they stay.
  usePermission();
  usePushSettings();
  return null;
}
