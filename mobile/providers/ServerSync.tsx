import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { runtime } from '@/lib/runtime';

/** Keeps the socket and the queue running, and catches up on foreground and when the network changes. */
export function ServerSync(): null {
  useEffect(() => {
    // Its own probe would call Google. Whether we are online is learnt from our own server.
    NetInfo.configure({ reachabilityShouldRun: () => false, shouldFetchWiFiSSID: false });
    const stop = runtime.start();
    let network: string | undefined;
    const stopWatchingNetwork = NetInfo.addEventListener(({ type, isConnected }) => {
      const previous = network;
      network = `${type} ${isConnected}`;
      if (previous !== undefined && previous !== network) runtime.catchUp();
    });
    // In Chromium the library hears only of a change in the kind of connection.
    const recheck = (): void => void NetInfo.refresh();
    globalThis.addEventListener?.('online', recheck);
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') runtime.catchUp();
    });
    return () => {
      foreground.remove();
      globalThis.removeEventListener?.('online', recheck);
      stopWatchingNetwork();
      stop();
    };
  }, []);
  return null;
}
