// Runs in the browser, beside the app. A new release is downloaded in the background and takes over only
// in a page that nobody has touched yet, so a half-filled form is never lost to an update.

async function keepCurrent(workers: ServiceWorkerContainer): Promise<void> {
  let touched = false;
  let superseded = false;
  let controlled = workers.controller !== null;

  for (const type of ['pointerdown', 'keydown']) {
    addEventListener(type, () => (touched = true), { capture: true, once: true });
  }

  workers.addEventListener('controllerchange', () => {
    superseded = controlled;
    controlled = true;
    if (superseded && !touched) location.reload();
  });

  // Another tab moved on to a new release, and this one's screens that load on demand are gone.
  addEventListener(
    'error',
    (event) => {
      if (superseded && event.target instanceof HTMLScriptElement) location.reload();
    },
    true,
  );

  const registration = await workers.register('/sw.js');
  const takeOver = (): void => {
    if (!touched) registration.waiting?.postMessage({ type: 'SKIP_WAITING' });
  };
  const watchDownload = (): void => registration.installing?.addEventListener('statechange', takeOver);
  registration.addEventListener('updatefound', watchDownload);
  watchDownload();
  takeOver();

  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) registration.update().catch(tryAgainNextTime);
  });
}

function tryAgainNextTime(): void {}

// After the page has loaded, so that storing the whole app does not slow down its first screen.
addEventListener('load', () => {
  if ('serviceWorker' in navigator) keepCurrent(navigator.serviceWorker).catch(tryAgainNextTime);
});

export {};
