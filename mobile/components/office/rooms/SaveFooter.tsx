import type { ReactElement } from 'react';
import { ActionButton, AppText } from '@/components/core';
import type { RoomingDesk } from '@/hooks/rooms/useRoomingDesk';
import type { Messages } from '@/hooks/useCheckedForm';

interface Props {
  label: string;
  errors: Messages;
  desk: RoomingDesk;
  onSave: () => void;
}

/** A form's main button. It says when a field is wrong, since that field may be scrolled out of view. */
export function SaveFooter({ label, errors, desk, onSave }: Props): ReactElement {
  return (
    <>
      {Object.keys(errors).length > 0 && (
        <AppText variant="note" tone="red">
          Not saved: check what is marked in red.
        </AppText>
      )}
      <ActionButton label={desk.office.drafting ? 'Add to draft' : label} busy={desk.busy} onPress={onSave} />
    </>
  );
}
