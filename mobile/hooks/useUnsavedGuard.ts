import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { askToConfirm } from '@/lib/feedback/confirm';
import { warnBeforeUnload } from '@/lib/feedback/unloadWarning';

interface UnsavedGuard {
  /** Asks first if there is typing to lose. Use it before closing a drawer. */
  mayDiscard: () => Promise<boolean>;
  /** Call after a save, just before navigating away, so that leaving asks nothing. */
  release: () => void;
}

const askToDiscard = (): Promise<boolean> =>
  askToConfirm({
    title: 'Discard your changes?',
    message: 'What you typed has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });

/** Asks before the screen is left, by any route, while a form holds unsaved typing. */
export function useUnsavedGuard(dirty: boolean): UnsavedGuard {
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    if (released.current || (await askToDiscard())) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!dirty) return undefined;
    released.current = false;
    return warnBeforeUnload();
  }, [dirty]);

  return {
    mayDiscard: async () => !dirty || askToDiscard(),
    release: () => {
      released.current = true;
    },
  };
}
