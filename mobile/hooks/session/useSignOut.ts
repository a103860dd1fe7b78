import { isOwnWork } from '@/lib/queueKinds';
import { runtime } from '@/lib/runtime';
import { useAppState } from '@/store/hooks';

/** `unsent` counts the claims, papers and messages that a sign-out would lose. */
export function useSignOut(): { unsent: number; signOut(): Promise<void> } {
  const unsent = useAppState((state) => state.queue.filter(isOwnWork).length);
  return { unsent, signOut: runtime.session.signOut };
}
