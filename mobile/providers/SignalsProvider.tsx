import { useEffect } from 'react';
import { keepPush } from '@/lib/notifications/keepPush';
import { keepReminders } from '@/lib/notifications/keepReminders';
import { notifier } from '@/lib/notifications/notifier';
import { runtime } from '@/lib/runtime';

/** Pushes and reminders for the signed-in account. */
export function SignalsProvider(): null {
  useEffect(() => keepPush(runtime, notifier), []);
  useEffect(() => keepReminders(runtime, notifier), []);
  return null;
}
