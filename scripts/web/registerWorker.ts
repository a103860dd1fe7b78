// Runs in the browser, beside the app. A new release is stored in the background and shows at the next start.
// Only a page that nobody has touched yet is reloaded for it, so a half-filled form is never lost.

async function keepCurrent(workers: ServiceWorkerContainer): Promise<void> {
  const registration = await workers.register('/sw.js');
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) registration.update().catch(tryAgainNextTime);
  });
}

function tryAgainNextTime(): void {}

function reloadUntouchedPage(workers: ServiceWorkerContainer): void {
  let controlled = workers.controller !== null;
  let touched = false;
  for (const type of ['pointerdown', 'keydown', 'input']) {
    addEventListener(type, () => (touched = true), { capture: true, once: true });
  }
  workers.addEventListener('controllerchange', () => {
    if (controlled && !touched) location.reload();
    controlled = true;
  });
}

if ('serviceWorker' in navigator) {
  reloadUntouchedPage(navigator.serviceWorker);
  // After the page has loaded, so that storing the whole app does not slow down its first screen.
  addEventListener('load', () => keepCurrent(navigator.serviceWorker).catch(tryAgainNextTime));
}

export {};
