import type { TextInputProps } from 'react-native';

/** On a phone the field grows by itself, and Return starts a new line. */
export function composerKeys(_onEnter: () => void): TextInputProps {
  return {};
}

export const growingField = {};
