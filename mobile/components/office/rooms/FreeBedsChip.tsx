import type { ReactElement } from 'react';
import { Chip } from '@/components/core';
import type { RoomingDesk } from '@/hooks/rooms/useRoomingDesk';

export function FreeBedsChip({ desk: { freeOnly, setFreeOnly } }: { desk: RoomingDesk }): ReactElement {
  return <Chip label="Free beds" selected={freeOnly} onPress={() => setFreeOnly(!freeOnly)} />;
}
