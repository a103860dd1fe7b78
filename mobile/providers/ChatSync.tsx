import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useWeekendsAhead } from '@/hooks/api/useWeekends';
import type { Threads } from '@/lib/chat/createThreads';
import { useAppState } from '@/store/hooks';
import { scopeId, type Scope } from '@/store/scope';
import { selectKeptScopes } from '@/store/selectors';

/** The itinerary comes first. Until then, hints keep the unread counts current. */
const START_AFTER_MS = 1500;

function ThreadsAhead({ threads, scope }: { threads: Threads; scope: Scope }): null {
  const weekends = useWeekendsAhead(scope);
  useEffect(
    () => weekends.forEach(({ id }) => void threads.of(scope, id).connect()),
    [threads, scope, weekends],
  );
  return null;
}

/** Keeps the threads of the current and next weekends up to date and stored, whichever screen is open. */
export function ChatSync(): ReactNode {
  const scopes = useAppState(selectKeptScopes);
  const [threads, setThreads] = useState<Threads>();

  useEffect(() => {
    if (threads) return undefined;
    function load(): void {
      import('@/lib/chat/threads').then(
        (loaded) => setThreads(loaded.threads),
        () => undefined,
      );
    }
    const timer = setTimeout(load, START_AFTER_MS);
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') load();
    });
    return () => {
      clearTimeout(timer);
      foreground.remove();
    };
  }, [threads]);

  return (
    threads && scopes.map((scope) => <ThreadsAhead key={scopeId(scope)} threads={threads} scope={scope} />)
  );
}
