import type { SharingMarks } from '@crew-travel/contract/rooms/sharing';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { ActionButton, EmptyState, IconButton } from '@/components/core';
import { PlacingFrame } from '@/components/office/placing/PlacingFrame';
import { useRoomingDesk } from '@/hooks/rooms/useRoomingDesk';
import { useRoomingLink, type RoomingLink } from '@/hooks/rooms/useRoomingLink';
import { useIsWide } from '@/hooks/ui/useIsWide';
import type { OfficeView } from '@/lib/office/officeView';
import { HeldBar } from './HeldBar';
import { RoomGrid } from './RoomGrid';
import { RoomingPanels } from './RoomingPanels';
import { RoomingToolbar } from './RoomingToolbar';
import { WaitingList } from './WaitingList';

interface Props {
  office: OfficeView;
  marks: SharingMarks[];
  link: RoomingLink;
}

export function RoomingBoardView({ office, marks, link }: Props): ReactElement {
  const wide = useIsWide();
  const desk = useRoomingDesk(office, marks);
  const { held, dragging, open } = desk;
  const { weekend, hotels, rooms } = office.plan;
  useRoomingLink(link, desk);

  const actions = (
    <>
      {rooms.length > 0 && (
        <ActionButton
          compact
          icon="color-wand"
          label={wide ? 'Fill the rooms' : 'Fill'}
          accessibilityLabel="Fill the rooms"
          onPress={() => open({ kind: 'fill' })}
        />
      )}
      {!wide && (
        <IconButton icon="ellipsis-horizontal" label="Room tools" onPress={() => open({ kind: 'tools' })} />
      )}
    </>
  );

  return (
    <PlacingFrame
      weekendId={weekend.id}
      title="Rooms"
      actions={actions}
      toolbar={<RoomingToolbar desk={desk} />}
      waiting={<WaitingList desk={desk} />}
      inHand={held && !dragging && <HeldBar guest={held} desk={desk} />}
      panels={<RoomingPanels desk={desk} />}
    >
      {hotels.length > 0 ? (
        <RoomGrid desk={desk} />
      ) : (
        <ScrollView tabIndex={0}>
          <EmptyState
            icon="bed"
            title="No hotel yet"
            message="Add a hotel and its block of rooms, or import a rooming list."
            action={{ label: 'Add the first hotel', onPress: () => open({ kind: 'addHotel' }) }}
          />
        </ScrollView>
      )}
    </PlacingFrame>
  );
}
