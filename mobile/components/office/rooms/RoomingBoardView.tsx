import type { SharingMarks } from '@crew-travel/contract/rooms/sharing';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActionButton, EmptyState, IconButton } from '@/components/core';
import { DESK_FRAME } from '@/components/office/tables/deskFrame';
import { PlanFrame } from '@/components/office/drafts/PlanFrame';
import { useRoomingDesk } from '@/hooks/rooms/useRoomingDesk';
import { useRoomingLink, type RoomingLink } from '@/hooks/rooms/useRoomingLink';
import { useHotkeys } from '@/hooks/ui/useHotkeys';
import { useIsWide } from '@/hooks/ui/useIsWide';
import type { OfficeView } from '@/lib/office/officeView';
import { radius, space, usePalette } from '@/theme';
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
  const palette = usePalette();
  const wide = useIsWide();
  const desk = useRoomingDesk(office, marks);
  const { held, dragging, open } = desk;
  const { weekend, hotels, rooms } = office.plan;
  useRoomingLink(link, desk);
  useHotkeys({ Escape: () => desk.hold(null) });

  const heldBar = held && !dragging && <HeldBar guest={held} desk={desk} />;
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
    <PlanFrame
      weekendId={weekend.id}
      {...DESK_FRAME}
      title="Rooms"
      actions={actions}
      footer={wide && heldBar}
    >
      {() => (
        <>
          {/* A phone has no height to spare, so whoever is in hand takes the place of the search and the strip. */}
          {!wide && heldBar && <View style={styles.hand}>{heldBar}</View>}
          <View style={!wide && heldBar && styles.hidden}>
            <RoomingToolbar desk={desk} />
            {!wide && <WaitingList desk={desk} />}
          </View>
          <View style={wide ? styles.desk : styles.fill}>
            <View style={[styles.fill, wide ? styles.boxed : styles.ruled, { borderColor: palette.rule }]}>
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
            </View>
            {wide && <WaitingList desk={desk} />}
          </View>
          <RoomingPanels desk={desk} />
        </>
      )}
    </PlanFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  // As tall as what it replaces, so that the rooms stay under the finger.
  hand: { minHeight: 154, paddingHorizontal: space.gutter, paddingBottom: space.sm },
  desk: {
    flex: 1,
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingBottom: space.sm,
  },
  boxed: { borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
  ruled: { borderTopWidth: 1 },
});
