import type { Identity } from '@crew-travel/contract/people/accounts';
import { useState } from 'react';
import { useAppState } from '@/store/hooks';

/** For signed-in screens only. A screen that is animating away after sign-out keeps what it had. */
export function useAccount(): Identity {
  const account = useAppState((state) => state.session.account);
  const [first] = useState(account);
  const known = account ?? first;
  if (!known) throw new Error('useAccount needs a signed-in screen');
  return known;
}

export function useIsSignedIn(): boolean {
  return useAppState((state) => state.session.account !== null);
}

export function useIsSignedOut(): boolean {
  return !useIsSignedIn();
}

export function useIsCoordinator(): boolean {
  return useAppState((state) => state.session.account?.user.role === 'coordinator');
}
