import type { Stay } from '@crew-travel/contract/trip/trip';
import { FieldError } from '@crew-travel/contract/common/fieldError';
import type { ReactElement } from 'react';
import { CodeField } from '@/components/core';
import { FormDrawer } from '@/components/forms/FormDrawer';
import { useCheckedForm } from '@/hooks/useCheckedForm';

const LONGEST_NUMBER = 20;

interface Props {
  stay: Stay;
  current: string;
  onSave: (roomNumber: string) => Promise<unknown>;
  onClose: () => void;
}

function readNumber({ roomNumber }: { roomNumber: string }): string {
  if (!roomNumber.trim()) throw new FieldError('roomNumber', 'Enter the room number.');
  return roomNumber.trim();
}

export function NumberDrawer({ stay, current, onSave, onClose }: Props): ReactElement {
  const form = useCheckedForm({ roomNumber: current });
  const keep = async (roomNumber: string): Promise<void> => {
    if (roomNumber !== current) await onSave(roomNumber);
    onClose();
  };
  const save = (): void => void form.submit(readNumber, keep);

  return (
    <FormDrawer
      small
      label={stay.hotelName}
      title="Which room were you given?"
      form={form}
      submitLabel="Save the number"
      onSubmit={save}
      onClose={onClose}
    >
      <CodeField
        autoFocus
        label="Room number"
        hint={`The travel office${stay.roommates.length > 0 ? ' and your roommate' : ''} will see it.`}
        returnKeyType="done"
        maxLength={LONGEST_NUMBER}
        {...form.text('roomNumber')}
        onSubmitEditing={save}
      />
    </FormDrawer>
  );
}
