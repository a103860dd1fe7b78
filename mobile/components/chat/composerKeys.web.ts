import type { TextInputProps } from 'react-native';

/** At a desk Enter sends and Shift+Enter starts a new line. A touch keyboard keeps its Return. */
export function composerKeys(onEnter: () => void): TextInputProps {
  return {
    numberOfLines: 1,
    onKeyPress(event) {
      const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
      if (key !== 'Enter' || shiftKey || isComposing || window.matchMedia('(pointer: coarse)').matches)
        return;
      event.preventDefault();
      onEnter();
    },
  };
}

export const growingField = { fieldSizing: 'content' };
