import { useEffect, useState } from 'react';

/** The web app opens with no connection once its service worker has stored it. */
export function useAppSaved(): boolean {
  const [saved, setSaved] = useState(Boolean(navigator.serviceWorker?.controller));
  useEffect(() => {
    void navigator.serviceWorker?.ready.then(() => setSaved(true));
  }, []);
  return saved;
}
