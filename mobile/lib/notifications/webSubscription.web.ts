import type { BrowserDevice } from '@crew-travel/contract/notifications/subscriptions';
import { SIGNED_OUT_MARK } from '@crew-travel/contract/notifications/webWorker';

/** The dropping of the last account's subscription, which a new one must not overtake. */
let dropping: Promise<unknown> = Promise.resolve();

function isTiedTo({ options }: PushSubscription, serverKey: string): boolean {
  const bytes = new Uint8Array(options.applicationServerKey ?? new ArrayBuffer(0));
  return String.fromCharCode(...bytes) === atob(serverKey.replace(/-/g, '+').replace(/_/g, '/'));
}

export function markSignedIn(): Promise<unknown> {
  return caches.delete(SIGNED_OUT_MARK);
}

export async function subscribe(serverKey: string): Promise<BrowserDevice['subscription']> {
  await dropping;
  const { pushManager } = await navigator.serviceWorker.ready;
  const kept = await pushManager.getSubscription();
  // A server that was set up afresh has new keys.
  if (kept && !isTiedTo(kept, serverKey)) await kept.unsubscribe();
  const subscription = await pushManager.subscribe({
    userVisibleOnly: true,
    applicationServerKey: serverKey,
  });
  return subscription.toJSON() as BrowserDevice['subscription'];
}

/** Stops pushes on the device itself, since after a sign-out with no connection the server still sends them. */
export async function dropSubscription(): Promise<void> {
  await caches.open(SIGNED_OUT_MARK);
  const registration = await navigator.serviceWorker.getRegistration();
  if (!registration) return;
  // Some browsers need a connection for it, so the sign-out does not wait.
  dropping = registration.pushManager
    .getSubscription()
    .then((subscription) => subscription?.unsubscribe())
    .catch(() => undefined);
  for (const shown of await registration.getNotifications()) shown.close();
}
