// Runs in the service worker, which the browser starts for a push even when no page is open.
import { pathOfTap, readPushData, type PushMessage } from '@crew-travel/contract/notifications/push';
import { SIGNED_OUT_MARK } from '@crew-travel/contract/notifications/webWorker';

interface WorkerEvent {
  waitUntil(work: Promise<unknown>): void;
}

interface OpenPage {
  url: string;
  postMessage(message: unknown): void;
  focus(): Promise<unknown>;
}

/** TypeScript's library for workers cannot be loaded beside the one for pages. */
declare const self: {
  registration: ServiceWorkerRegistration;
  clients: {
    matchAll(filter: { type: 'window' }): Promise<OpenPage[]>;
    openWindow(url: string): Promise<unknown>;
  };
  addEventListener(
    type: 'push',
    listener: (event: WorkerEvent & { data: { json(): PushMessage } }) => void,
  ): void;
  addEventListener(
    type: 'notificationclick',
    listener: (event: WorkerEvent & { notification: Notification }) => void,
  ): void;
};

const LOOK = { icon: '/icons/icon-192.png', badge: '/icons/badge.png', renotify: true };

/** Every push has to show something, or Safari takes the permission away. */
async function show({ id, title, body, data }: PushMessage): Promise<void> {
  const { registration } = self;
  if (!(await caches.has(SIGNED_OUT_MARK)))
    return registration.showNotification(title, { ...LOOK, body, data, tag: id });

  // The browser could not drop its subscription at a sign-out with no connection. It has a connection now.
  await registration.showNotification('Crew Travel', {
    ...LOOK,
    body: 'You are signed out.',
    tag: SIGNED_OUT_MARK,
  });
  await (await registration.pushManager.getSubscription())?.unsubscribe();
}

/** A personal link's page is open under this worker too, and hears no tap. */
function runsTheApp({ url }: OpenPage): boolean {
  const { scope } = self.registration;
  return url.startsWith(scope) && !url.startsWith(`${scope}api/`);
}

/** A page that is open is told, not reloaded, so that nothing typed in it is lost. */
async function follow(notification: Notification): Promise<unknown> {
  notification.close();
  const data = readPushData(notification.data as Record<string, unknown> | undefined);
  const page = (await self.clients.matchAll({ type: 'window' })).find(runsTheApp);
  if (!page) return self.clients.openWindow(data ? pathOfTap(data) : '/');
  page.postMessage(data);
  return page.focus();
}

self.addEventListener('push', (event) => event.waitUntil(show(event.data.json())));
self.addEventListener('notificationclick', (event) => event.waitUntil(follow(event.notification)));
