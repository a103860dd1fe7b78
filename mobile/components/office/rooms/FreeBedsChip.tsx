import type { ReactElement } from 'react';
import { Chip } from '@/components/core';
import type { RoomingEditor } from '@/hooks/rooms/useRoomingEditor';

export function FreeBedsChip({ editor: { freeOnly, setFreeOnly } }: { editor: RoomingEditor }): ReactElement {
  return <Chip label="Free beds" selected={freeOnly} onPress={() => setFreeOnly(!freeOnly)} />;
}
