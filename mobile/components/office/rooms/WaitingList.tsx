import { headCount } from '@crew-travel/contract/plan/roomNights';
import { isSameGuest } from '@crew-travel/contract/rooms/roomMoves';
import { dotted } from '@crew-travel/contract/text/dotted';
import type { ReactElement } from 'react';
import { StatusChip } from '@/components/core';
import { WaitingPane } from '@/components/office/placing/WaitingPane';
import type { RoomingEditor } from '@/hooks/rooms/useRoomingEditor';
import { marksText } from '@/lib/rooms/markWords';
import { nightsText } from '@/lib/rooms/nightWords';
import { shortDateText } from '@/lib/time/formats';

export function WaitingList({ editor }: { editor: RoomingEditor }): ReactElement {
  const { waiting, held, office, rules } = editor;
  const lacking = headCount(waiting.filter(({ local }) => !local));
  const locals = waiting.filter(({ local }) => local).length;
  const allPlaced = lacking === 0 && office.plan.rooms.some(({ occupants }) => occupants.length > 0);

  return (
    <WaitingPane
      title="Without a bed"
      chips={
        <>
          {lacking > 0 && <StatusChip tone="amber" label={String(lacking)} />}
          {allPlaced && (
            <StatusChip
              tone="green"
              icon="checkmark"
              label={locals ? 'All who fly have one' : 'Everyone has one'}
            />
          )}
          {locals > 0 && <StatusChip label={`${locals} with no flight`} />}
        </>
      }
      hint="People appear here with the nights that their flights call for. Drag a guest here to free their bed."
      waiting={waiting.map((want) => ({ ...want, roomId: null }))}
      editor={editor}
      describe={(want) => {
        const travel = want.local ? 'No flight' : '';
        return {
          detail: nightsText(want),
          more: dotted(travel, marksText(rules.marksOf(want.userId), office.nameOf)),
          brief: travel || `${shortDateText(want.checkIn)} – ${shortDateText(want.checkOut)}`,
          isHeld: held?.roomId === null && isSameGuest(held, want),
        };
      }}
      onDrop={held?.roomId ? () => void editor.move(held, null) : undefined}
    />
  );
}
