import type { Stay } from '@crew-travel/contract/trip/trip';
import { useState, type ReactElement } from 'react';
import { ActionButton, Drawer, TextField } from '@/components/core';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';

const LONGEST_NUMBER = 20;

interface Props {
  stay: Stay;
  current: string;
  onSave: (roomNumber: string) => Promise<unknown>;
  onClose: () => void;
}

export function NumberDrawer({ stay, current, onSave, onClose }: Props): ReactElement {
  const [typed, setTyped] = useState(current);
  const [error, setError] = useState<string | null>(null);
  const roomNumber = typed.trim();
  const { mayDiscard } = useUnsavedGuard(roomNumber !== current);

  const save = (): void => {
    if (!roomNumber) setError('Enter the room number.');
    else if (roomNumber === current) onClose();
    else onSave(roomNumber).then(onClose, () => setError('This could not be saved on the phone. Try again.'));
  };

  return (
    <Drawer
      open
      small
      label={stay.hotelName}
      title="Which room were you given?"
      onClose={async () => (await mayDiscard()) && onClose()}
      footer={<ActionButton label="Save the number" onPress={save} />}
    >
      <TextField
        mono
        autoFocus
        label="Room number"
        hint={`The travel office${stay.roommates.length > 0 ? ' and your roommate' : ''} will see it.`}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        maxLength={LONGEST_NUMBER}
        value={typed}
        error={error}
        onChangeText={(text) => {
          setTyped(text);
          setError(null);
        }}
        onSubmitEditing={save}
      />
    </Drawer>
  );
}
