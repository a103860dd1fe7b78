import { MINUTE_MS } from '@crew-travel/contract/time/time';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const thisMinute = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

function onEachMinute(notify: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const tick = () => {
    clearTimeout(timer);
    timer = setTimeout(tick, thisMinute() + MINUTE_MS - Date.now());
    notify();
  };
  tick();
  // Timers stand still while the app is in the background.
  const foreground = AppState.addEventListener('change', tick);
  return () => {
    clearTimeout(timer);
    foreground.remove();
  };
}

/** The start of the current minute, in epoch milliseconds. */
export function useNow(): number {
  return useSyncExternalStore(onEachMinute, thisMinute);
}
