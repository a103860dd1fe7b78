import type { KeyboardEvent } from 'react';

/** react-native-web presses only buttons with Space, but checkboxes, radios and tabs need it too. */
export function pressOnSpace(onPress: () => void): object {
  return {
    onKeyDown: (event: KeyboardEvent) => {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}
