// Runs in the service worker. A page that was open before an update still loads its own screens on demand,
// and neither the server nor the new release's store has those any more.
import { PREVIOUS_RELEASE } from './previousRelease';

async function setAsideStoredFiles(): Promise<void> {
  const current = (await caches.keys()).find((name) => name.includes('precache'));
  if (!current) return;
  await caches.delete(PREVIOUS_RELEASE.cacheName);
  const [from, to] = await Promise.all([caches.open(current), caches.open(PREVIOUS_RELEASE.cacheName)]);
  for (const request of await from.keys()) {
    const response = PREVIOUS_RELEASE.files.test(request.url) && (await from.match(request));
    if (response) await to.put(request, response);
  }
}

addEventListener('install', (event) => {
  (event as Event & { waitUntil(work: Promise<void>): void }).waitUntil(setAsideStoredFiles());
});
