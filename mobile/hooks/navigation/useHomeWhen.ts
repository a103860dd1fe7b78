import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useIsSignedIn } from '@/hooks/session/useAccount';

/** The weekend list or, for someone signed out, sign-in, with nothing to go back to. */
export function useGoHome(): () => void {
  const navigation = useNavigation();
  const name = useIsSignedIn() ? 'Weekends' : 'SignIn';
  return () => navigation.dispatch(CommonActions.reset({ index: 0, routes: [{ name }] }));
}

export function useHomeWhen(done: boolean): void {
  const goHome = useEffectEvent(useGoHome());
  useEffect(() => {
    if (done) goHome();
  }, [done]);
}
