import { useEffect } from 'react';
import { listenForPushes } from '@/lib/notifications/listenForPushes';
import { syncReminders } from '@/lib/notifications/syncReminders';
import { notifier } from '@/lib/notifications/notifier';
import { runtime } from '@/lib/runtime';

/** Pushes and reminders for the signed-in account. */
export function NotificationSync(): null {
  useEffect(() => listenForPushes(runtime, notifier), []);
  useEffect(() => syncReminders(runtime, notifier), []);
  return null;
}
