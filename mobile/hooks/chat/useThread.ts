import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { WeekendChat, ThreadView } from '@/lib/chat/weekendChat';
import { firstUnread } from '@/lib/chat/thread';
import { threads } from '@/lib/chat/threads';
import { useScope } from '@/hooks/session/useScope';

export interface OpenThread extends ThreadView {
  /** The last attempt's failure. */
  error: Error | null;
  chat: WeekendChat;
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
  const chat = threads.of(useScope(), weekendId);
  const { data, error } = useSyncExternalStore(chat.subscribe, chat.result);
  const focused = useIsFocused();
  const onScreen = useSyncExternalStore(watchAppState, isInFront) && focused;
  // Known before the first drawing, or the list would be laid out at its end and then again at this row.
  const [wasWatched, setWasWatched] = useState(false);
  if (!wasWatched && data?.watched) setWasWatched(true);
  const opening = !wasWatched && { firstNewSeq: firstUnread(data?.thread, chat.scope.accountId) };

  useEffect(() => {
    if (!onScreen) return undefined;
    void chat.setWatched(true);
    return () => void chat.setWatched(false);
  }, [chat, onScreen]);

  return { watched: false, ...data, ...opening, error, chat, focused };
}
