import type { ReactElement } from 'react';
import { Chip } from '@/components/core';
import type { RoomingDesk } from '@/hooks/rooms/useRoomingDesk';

export function FreeBedsChip({ desk: { filter, setFilter } }: { desk: RoomingDesk }): ReactElement {
  const { freeOnly } = filter;
  return (
    <Chip
      label="Free beds"
      selected={freeOnly}
      onPress={() => setFilter({ ...filter, freeOnly: !freeOnly })}
    />
  );
}
