import { useCallback, useSyncExternalStore } from 'react';
import { throttled } from '@/lib/chat/throttled';

const REDRAW_PAUSE_MS = 80;

/** Follows a store, drawing a burst of changes in batches and one alone at once. */
export function usePacedStore<Value>(watch: (onChange: () => void) => () => void, read: () => Value): Value {
  const subscribe = useCallback(
    (redraw: () => void) => {
      const paced = throttled(redraw, REDRAW_PAUSE_MS);
      const unwatch = watch(paced.call);
      return () => {
        unwatch();
        paced.stop();
      };
    },
    [watch],
  );
  return useSyncExternalStore(subscribe, read);
}
