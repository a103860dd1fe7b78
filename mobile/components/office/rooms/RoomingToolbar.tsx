import { headCount } from '@crew-travel/contract/plan/roomNights';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, FigureStrip, SearchField } from '@/components/core';
import type { RoomingDesk } from '@/hooks/rooms/useRoomingDesk';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { space } from '@/theme';
import { FreeBedsChip } from './FreeBedsChip';
import { useRoomingTools } from './useRoomingTools';

export function RoomingToolbar({ desk }: { desk: RoomingDesk }): ReactElement {
  const wide = useIsWide();
  const tools = useRoomingTools(desk);
  const { board, filter, setFilter, office, waiting } = desk;
  const { rooms } = office.plan;
  const lacking = headCount(waiting.filter(({ local }) => !local));

  return (
    <View style={styles.toolbar}>
      {wide && (
        <FigureStrip
          figures={[
            { label: 'Rooms', value: rooms.length },
            {
              label: 'Room-nights',
              value: board.hotels.reduce((sum, { roomNights }) => sum + roomNights, 0),
            },
            { label: 'Guests', value: headCount(rooms.flatMap(({ occupants }) => occupants)) },
            { label: 'Without a bed', value: lacking, attention: lacking > 0 },
            { label: 'Empty rooms', value: rooms.filter(({ occupants }) => occupants.length === 0).length },
            { label: 'No number yet', value: rooms.filter(({ roomNumber }) => !roomNumber).length },
          ]}
        />
      )}
      <View style={[styles.row, wide && styles.wrapping]}>
        <SearchField
          label="Person or room"
          value={filter.search}
          onChangeText={(search) => setFilter({ ...filter, search })}
          style={wide ? styles.deskSearch : styles.fill}
        />
        <FreeBedsChip desk={desk} />
        {wide && <View style={styles.fill} />}
        {wide &&
          tools.map(({ label, icon, onPress }) => (
            <ActionButton key={label} compact kind="secondary" label={label} icon={icon} onPress={onPress} />
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrapping: { flexWrap: 'wrap' },
  deskSearch: { width: 300 },
  fill: { flex: 1 },
});
