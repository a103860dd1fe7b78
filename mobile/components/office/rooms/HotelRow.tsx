import type { HotelBlock } from '@crew-travel/contract/rooms/roomingBoard';
import { counted } from '@crew-travel/contract/text/counts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton, Note, ToolButton } from '@/components/core';
import type { RoomingEditor } from '@/hooks/rooms/useRoomingEditor';
import { dateText } from '@/lib/time/formats';
import { space, usePalette } from '@/theme';
import type { GridLayout } from './gridLayout';

interface Props {
  block: HotelBlock;
  layout: GridLayout;
  open: RoomingEditor['open'];
}

/** A hotel's name and totals, over its rooms in use and held on each night. */
export function HotelRow({
  block: { hotel, rooms, roomNights, byNight },
  layout,
  open,
}: Props): ReactElement {
  const palette = usePalette();
  const { nights, visibleWidth, labelWidth, nightWidth, wide } = layout;
  const margin = { paddingLeft: wide ? space.lg : space.md };
  return (
    <View style={[styles.row, { backgroundColor: palette.page, borderColor: palette.rule }]}>
      <View style={[styles.title, margin, { width: visibleWidth }]}>
        <View style={styles.words}>
          <AppText variant="card" heading={2}>
            {hotel.name}
          </AppText>
          <Note>
            {rooms.length > 0
              ? `${counted(rooms.length, 'room')} · ${counted(roomNights, 'room-night')}`
              : 'No rooms yet'}
          </Note>
        </View>
        <ToolButton
          icon="add"
          label={wide ? 'Add rooms' : 'Rooms'}
          accessibilityLabel={`Add rooms at ${hotel.name}`}
          onPress={() => open({ kind: 'block', hotelId: hotel.id })}
        />
        <IconButton
          icon="pencil"
          label={`Edit ${hotel.name}`}
          onPress={() => open({ kind: 'hotel', hotelId: hotel.id })}
        />
      </View>
      {rooms.length > 0 && (
        <View style={styles.counts}>
          <Note style={[margin, { width: labelWidth }]}>{wide ? 'Rooms in use / held' : 'Used/held'}</Note>
          {nights.map((night) => {
            const { inUse, held, guests } = byNight.get(night) ?? { inUse: 0, held: 0, guests: 0 };
            return (
              <View
                key={night}
                accessible
                role="img"
                aria-label={`${hotel.name}, ${dateText(night)}: ${inUse} of ${counted(held, 'room')} in use, ${counted(guests, 'guest')}`}
                style={[styles.count, { width: nightWidth }]}
              >
                <AppText variant={wide ? 'mono' : 'monoNote'} tone={held ? 'ink' : 'quiet'}>
                  {held || inUse ? `${inUse}/${held}` : '–'}
                </AppText>
                {wide && guests > 0 && <Note>{counted(guests, 'guest')}</Note>}
              </View>
            );
          })}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm, paddingVertical: space.md, borderBottomWidth: 1 },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingRight: space.sm },
  words: { flex: 1 },
  counts: { flexDirection: 'row' },
  count: { alignItems: 'center' },
});
