import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { ThreadKeeper, ThreadView } from '@/lib/chat/threadKeeper';
import { threads } from '@/lib/chat/threads';
import { useScope } from '../useScope';
import { usePacedStore } from './usePacedStore';

export interface OpenThread extends ThreadView {
  keeper: ThreadKeeper;
  focused: boolean;
}

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isInFront = (): boolean =>
  AppState.currentState !== 'background' && AppState.currentState !== 'inactive';

/** A weekend's thread for the person on screen, stored copy first. */
export function useThread(weekendId: string): OpenThread {
  const keeper = threads.of(useScope(), weekendId);
  const view = usePacedStore(keeper.subscribe, keeper.read);
  const focused = useIsFocused();
  const onScreen = useSyncExternalStore(watchAppState, isInFront) && focused;

  useEffect(() => {
    if (!onScreen) return undefined;
    void keeper.setWatched(true);
    return () => void keeper.setWatched(false);
  }, [keeper, onScreen]);

  return { ...view, keeper, focused };
}
