import { isLostBySignOut } from '@/lib/queueKinds';
import { runtime } from '@/lib/runtime';
import { useAppState } from '@/store/hooks';

/** `unsent` counts the claims, papers, messages and taps on "Got it" that a sign-out would lose. */
export function useSignOut(): { unsent: number; signOut(): Promise<void> } {
  const unsent = useAppState((state) => state.queue.filter(isLostBySignOut).length);
  return { unsent, signOut: runtime.session.signOut };
}
