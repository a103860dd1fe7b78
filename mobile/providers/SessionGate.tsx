import { useEffect, type ReactNode } from 'react';
import { runtime } from '@/lib/runtime';
import { useAppState } from '@/store/hooks';

const RETRY_MS = 1000;

/** Holds the screens back until the device has said who is signed in. */
export function SessionGate({ children }: { children: ReactNode }): ReactNode {
  const phase = useAppState((state) => state.session.phase);

  useEffect(() => {
    if (phase === 'restoring') void runtime.session.restore();
    if (phase !== 'locked') return;
    const timer = setInterval(() => void runtime.session.restore(), RETRY_MS);
    return () => clearInterval(timer);
  }, [phase]);

  return phase === 'ready' ? children : null;
}
