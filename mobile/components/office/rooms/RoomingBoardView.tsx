import { headCount } from '@crew-travel/contract/plan/roomNights';
import type { SharingMarks } from '@crew-travel/contract/rooms/sharing';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Cluster, IconButton, ToolButton } from '@/components/core';
import { PlacingFrame } from '@/components/office/placing/PlacingFrame';
import { useRoomingEditor } from '@/hooks/rooms/useRoomingEditor';
import { useRoomingLink, type RoomingLink } from '@/hooks/rooms/useRoomingLink';
import { useIsWide } from '@/hooks/ui/useIsWide';
import type { OfficeView } from '@/lib/office/officeView';
import { FreeBedsChip } from './FreeBedsChip';
import { HeldBar } from './HeldBar';
import { RoomGrid } from './RoomGrid';
import { RoomingPanels } from './RoomingPanels';
import { useRoomingTools } from './useRoomingTools';
import { WaitingList } from './WaitingList';

interface Props {
  office: OfficeView;
  marks: SharingMarks[];
  link: RoomingLink;
}

export function RoomingBoardView({ office, marks, link }: Props): ReactElement {
  const wide = useIsWide();
  const editor = useRoomingEditor(office, marks);
  const tools = useRoomingTools(editor);
  const { held, dragging, open, board, search, setSearch, waiting } = editor;
  const { weekend, hotels, rooms } = office.plan;
  useRoomingLink(link, editor);

  const lacking = headCount(waiting.filter(({ local }) => !local));
  const openTools = (): void => open({ kind: 'tools' });

  return (
    <PlacingFrame
      weekendId={weekend.id}
      title="Rooms"
      onFill={rooms.length > 0 ? () => open({ kind: 'fill' }) : undefined}
      actions={!wide && <IconButton icon="ellipsis-horizontal" label="Room tools" onPress={openTools} />}
      figures={[
        { label: 'Rooms', value: rooms.length },
        { label: 'Room-nights', value: board.hotels.reduce((sum, { roomNights }) => sum + roomNights, 0) },
        { label: 'Guests', value: headCount(rooms.flatMap(({ occupants }) => occupants)) },
        { label: 'Without a bed', value: lacking, attention: lacking > 0 },
        { label: 'Empty rooms', value: rooms.filter(({ occupants }) => occupants.length === 0).length },
        { label: 'No number yet', value: rooms.filter(({ roomNumber }) => !roomNumber).length },
      ]}
      search={{ label: 'Person or room', value: search, onChangeText: setSearch }}
      tools={
        <>
          <FreeBedsChip editor={editor} />
          {wide && (
            <Cluster style={styles.tools}>
              {tools.map((tool) => (
                <ToolButton key={tool.label} {...tool} />
              ))}
            </Cluster>
          )}
        </>
      }
      waiting={<WaitingList editor={editor} />}
      inHand={held && !dragging && <HeldBar guest={held} editor={editor} />}
      panels={<RoomingPanels editor={editor} />}
      empty={{
        icon: 'bed',
        title: 'No hotel yet',
        message: 'Add a hotel and its block of rooms, or import a rooming list.',
        action: { label: 'Add the first hotel', onPress: () => open({ kind: 'addHotel' }) },
      }}
    >
      {hotels.length > 0 && <RoomGrid editor={editor} />}
    </PlacingFrame>
  );
}

const styles = StyleSheet.create({ tools: { marginLeft: 'auto' } });
