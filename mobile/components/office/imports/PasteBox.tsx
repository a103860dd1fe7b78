import type { ReactElement } from 'react';
import { ActionButton, TextField } from '@/components/core';

export interface Pasting {
  pasted: string;
  reading: boolean;
  onPaste: (text: string) => void;
  onReadPasted: () => void;
}

type Props = Pasting & Record<'label' | 'placeholder' | 'action', string>;

export function PasteBox({ pasted, reading, onPaste, onReadPasted, action, ...words }: Props): ReactElement {
  return (
    <>
      <TextField
        {...words}
        value={pasted}
        onChangeText={onPaste}
        multiline
        numberOfLines={6}
        mono
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ActionButton label={action} onPress={onReadPasted} disabled={!pasted.trim()} busy={reading} />
    </>
  );
}
