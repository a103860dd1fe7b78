import { useEffect } from 'react';
import { keepPush } from '@/lib/alerts/keepPush';
import { keepReminders } from '@/lib/alerts/keepReminders';
import { notifier } from '@/lib/alerts/notifier';
import { runtime } from '@/lib/runtime';

/** Pushes and reminders for the signed-in account. */
export function SignalsProvider(): null {
  useEffect(() => keepPush(runtime, notifier), []);
  useEffect(() => keepReminders(runtime, notifier), []);
  return null;
}
