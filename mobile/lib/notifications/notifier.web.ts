import { readPushData, type PushData, type PushMessage } from '@crew-travel/contract/notifications/push';
import { DAY_MS } from '@crew-travel/contract/time/time';
import { showToast } from '@/lib/feedback/toast';
import { homeScreen } from '@/lib/homeScreen/homeScreen';
import type { Notifier, NotifierListeners, Permission } from './notifier.types';
import { dropSubscription, markSignedIn, subscribe } from './webSubscription.web';

/** A browser's timer overflows at 25 days. */
const LONGEST_WAIT_MS = 24 * DAY_MS;
const PERMISSIONS = { granted: 'allowed', default: 'unasked', denied: 'blockedInBrowser' } as const;

const hasPush = 'serviceWorker' in navigator && 'PushManager' in window && 'Notification' in window;

/** What the address says was tapped, in a notification or a mail. It is taken out, so that a reload stays put. */
function takeLaunchTap(): PushData | undefined {
  const data = readPushData(Object.fromEntries(new URLSearchParams(location.search)));
  if (data) history.replaceState(null, '', '/');
  return data;
}

let timers: ReturnType<typeof setTimeout>[] = [];
let listening: NotifierListeners | undefined;
let unheardTap = takeLaunchTap();

if (hasPush) {
  navigator.serviceWorker.onmessage = (event: MessageEvent<Record<string, unknown> | undefined>) => {
    const data = readPushData(event.data);
    if (data && listening) listening.onTap(data);
    else unheardTap = data ?? unheardTap;
  };
}

async function show({ title, body, data }: PushMessage): Promise<void> {
  showToast({
    message: `${title}. ${body}`,
    action: { label: 'Open', onPress: () => listening?.onTap(data) },
  });
}

function permissionNow(): Permission {
  if (hasPush) return PERMISSIONS[Notification.permission];
  return homeScreen.tabOn() === 'ios' ? 'notOnHomeScreen' : 'unsupported';
}

/** The service worker shows pushes, the server's reminders among them. An open page also reminds with no connection. */
export const notifier: Notifier = {
  show,
  permissionNow,
  permission: async () => permissionNow(),
  async askPermission() {
    if (!hasPush || (await Notification.requestPermission()) !== 'granted') return;
    // Chrome grants it to a site that may notify.
    homeScreen.askForLastingStorage();
    listening?.onAllowed();
  },
  openSettings: async () => undefined,
  async device(serverKey) {
    if (!hasPush) return undefined;
    await markSignedIn();
    if (Notification.permission !== 'granted') return undefined;
    return { platform: 'web', subscription: await subscribe(await serverKey()) };
  },
  listen(listeners) {
    listening = listeners;
    if (unheardTap) listeners.onTap(unheardTap);
    unheardTap = undefined;
    return () => (listening = undefined);
  },
  async schedule(reminders) {
    timers.forEach(clearTimeout);
    timers = reminders
      .filter(({ atMs }) => atMs - Date.now() < LONGEST_WAIT_MS)
      // One that comes due while the computer sleeps is dropped, since its "in 30 min" would be wrong.
      .map((one) => setTimeout(() => Date.now() - one.atMs < 60_000 && show(one), one.atMs - Date.now()));
  },
  async wipe() {
    await notifier.schedule([]);
    if (hasPush) await dropSubscription();
  },
};
