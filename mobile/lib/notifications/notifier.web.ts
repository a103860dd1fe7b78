import type { PushMessage } from '@crew-travel/contract/notifications/push';
import { DAY_MS } from '@crew-travel/contract/time/time';
import { showToast } from '@/lib/feedback/toast';
import type { Notifier, NotifierListeners } from './notifier.types';

/** A browser's timer overflows at 25 days. */
const LONGEST_WAIT_MS = 24 * DAY_MS;

let timers: ReturnType<typeof setTimeout>[] = [];
let listening: NotifierListeners | undefined;

async function show({ title, body, data }: PushMessage): Promise<void> {
  showToast({
    message: `${title}. ${body}`,
    action: { label: 'Open', onPress: () => listening?.onTap(data) },
  });
}

/** A browser gets no pushes, and is reminded only while the page is open. */
export const notifier: Notifier = {
  show,
  permission: async () => 'browser',
  askPermission: async () => undefined,
  openSettings: async () => undefined,
  device: async () => undefined,
  listen(listeners) {
    listening = listeners;
    return () => (listening = undefined);
  },
  async schedule(reminders) {
    timers.forEach(clearTimeout);
    timers = reminders
      .filter(({ atMs }) => atMs - Date.now() < LONGEST_WAIT_MS)
      // One that comes due while the computer sleeps is dropped, since its "in 30 min" would be wrong.
      .map((one) => setTimeout(() => Date.now() - one.atMs < 60_000 && show(one), one.atMs - Date.now()));
  },
  wipe: () => notifier.schedule([]),
};
