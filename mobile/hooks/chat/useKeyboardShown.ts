import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function watchKeyboard(onChange: () => void): () => void {
  const listeners = (['keyboardDidShow', 'keyboardDidHide'] as const).map((event) =>
    Keyboard.addListener(event, onChange),
  );
  return () => listeners.forEach((listener) => listener.remove());
}

/** Always false in a browser, which does not say. */
export function useKeyboardShown(): boolean {
  return useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
}
