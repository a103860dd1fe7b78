import type { TextInputKeyPressEvent } from 'react-native';

/** At a desk Enter sends and Shift+Enter starts a new line. A touch keyboard keeps its Return. */
export function isSendKey({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const { key, shiftKey, isComposing } = nativeEvent as Partial<KeyboardEvent>;
  return key === 'Enter' && !shiftKey && !isComposing && !window.matchMedia('(pointer: coarse)').matches;
}

export const growingField = { rows: 1, style: { fieldSizing: 'content' } };
