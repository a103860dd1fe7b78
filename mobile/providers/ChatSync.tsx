import { useEffect, useState, type ReactNode } from 'react';
import { useWeekendsAhead } from '@/hooks/api/useWeekends';
import { threads } from '@/lib/chat/threads';
import { useAppState } from '@/store/hooks';
import { scopeId, type Scope } from '@/store/scope';
import { selectKeptScopes } from '@/store/selectors';

/** The itinerary comes first. Until then, hints keep the unread counts current. */
const START_AFTER_MS = 1500;

function ThreadsAhead({ scope }: { scope: Scope }): null {
  const weekends = useWeekendsAhead(scope);
  useEffect(() => weekends.forEach(({ id }) => void threads.of(scope, id).connect()), [scope, weekends]);
  return null;
}

/** Keeps the threads of the current and next weekends up to date and stored, whichever screen is open. */
export function ChatSync(): ReactNode {
  const scopes = useAppState(selectKeptScopes);
  const [isStarted, setIsStarted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsStarted(true), START_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return isStarted && scopes.map((scope) => <ThreadsAhead key={scopeId(scope)} scope={scope} />);
}
