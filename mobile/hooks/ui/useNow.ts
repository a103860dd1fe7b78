import { MINUTE_MS } from '@crew-travel/contract/time/time';
import { useSyncExternalStore } from 'react';
import { AppState, type NativeEventSubscription } from 'react-native';

const thisMinute = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

// One timer serves every reader, so a new minute is drawn in one pass.
const readers = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;
let foreground: NativeEventSubscription | undefined;

function tick(): void {
  clearTimeout(timer);
  timer = setTimeout(tick, thisMinute() + MINUTE_MS - Date.now());
  readers.forEach((notify) => notify());
}

function onEachMinute(notify: () => void): () => void {
  if (readers.size === 0) {
    tick();
    // Timers stand still while the app is in the background.
    foreground = AppState.addEventListener('change', tick);
  }
  readers.add(notify);
  return () => {
    readers.delete(notify);
    if (readers.size > 0) return;
    clearTimeout(timer);
    foreground?.remove();
  };
}

/** The start of the current minute, in epoch milliseconds. */
export function useNow(): number {
  return useSyncExternalStore(onEachMinute, thisMinute);
}
