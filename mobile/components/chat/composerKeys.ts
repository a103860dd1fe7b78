import type { TextInputKeyPressEvent } from 'react-native';

/** On a phone the field grows by itself, and Return starts a new line. */
export function isSendKey(_event: TextInputKeyPressEvent): boolean {
  return false;
}

export const growingField: { rows?: number; style?: object } = {};
