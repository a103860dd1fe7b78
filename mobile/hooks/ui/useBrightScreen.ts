import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { AppState } from 'react-native';
import { setFullBrightness } from '@/lib/feedback/brightness';

/** Keeps the screen at its brightest, and awake, while a component is shown and the app is in front. */
export function useBrightScreen(): void {
  const tag = useId();
  useEffect(() => {
    // The pass must show whether or not the device allows either.
    const hold = (isOn: boolean): void =>
      void Promise.allSettled([
        setFullBrightness(isOn),
        (isOn ? activateKeepAwakeAsync : deactivateKeepAwake)(tag),
      ]);
    hold(true);
    const foreground = AppState.addEventListener('change', (state) => hold(state === 'active'));
    return () => {
      foreground.remove();
      hold(false);
    };
  }, [tag]);
}
