import { weekdayInWords } from '@crew-travel/contract/time/dateWords';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/core';
import { DESK_LIST } from '@/components/office/tables/deskList';
import type { RoomingEditor } from '@/hooks/rooms/useRoomingEditor';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { useSettled } from '@/hooks/ui/useSettled';
import { gridRows, personMatches } from '@/lib/rooms/gridRows';
import { dateText } from '@/lib/time/formats';
import { measure, space, usePalette, useTextScale } from '@/theme';
import type { GridLayout } from './gridLayout';
import { HotelRow } from './HotelRow';
import { RoomRow } from './RoomRow';

const LABEL_WIDTH = { desk: 210, phone: 88 };
const FULL_DATE_WIDTH = 110;

/** Rooms down the side and nights across the top. It scrolls sideways only when the nights do not fit. */
export function RoomGrid({ editor }: { editor: RoomingEditor }): ReactElement {
  const palette = usePalette();
  const wide = useIsWide();
  const fontScale = useTextScale();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const { board, office, held } = editor;
  const filter = { freeOnly: editor.freeOnly, search: useSettled(editor.search) };
  const { nights } = board;
  const labelWidth = LABEL_WIDTH[wide ? 'desk' : 'phone'] * fontScale;
  const nightWidth = Math.max(
    measure.touch * fontScale,
    (width - labelWidth - space.xs) / Math.max(1, nights.length),
  );
  const layout: GridLayout = {
    nights,
    visibleWidth: width,
    labelWidth,
    nightWidth,
    lineHeight: measure.touch * fontScale,
    wide,
  };

  const found = gridRows(board, office, filter, held);
  // Someone who was found among those waiting needs the rooms in view to be dragged to one.
  const foundOnlyWaiting =
    filter.search !== '' &&
    found.length === board.hotels.length &&
    editor.waiting.some(({ userId }) => personMatches(userId, filter.search, office));
  const rows = foundOnlyWaiting ? gridRows(board, office, { ...filter, search: '' }, held) : found;
  const noneFound = rows.length === board.hotels.length && office.plan.rooms.length > 0;

  return (
    <View testID="room-grid" style={styles.frame} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {width > 0 && (
        <ScrollView
          horizontal
          bounces={false}
          keyboardShouldPersistTaps="handled"
          style={StyleSheet.absoluteFill}
        >
          <View
            style={{ height, width: Math.max(width, Math.floor(labelWidth + nightWidth * nights.length)) }}
          >
            <View style={[styles.head, { borderColor: palette.rule }]}>
              <AppText
                variant="label"
                style={[wide ? styles.corner : styles.phoneCorner, { width: labelWidth }]}
              >
                {wide ? 'Night of' : 'Night'}
              </AppText>
              {nights.map((night) => (
                <AppText key={night} variant="label" tone="ink" style={[styles.night, { width: nightWidth }]}>
                  {nightWidth >= FULL_DATE_WIDTH
                    ? dateText(night)
                    : `${weekdayInWords(night)}\n${Number(night.slice(8))}`}
                </AppText>
              ))}
            </View>
            <FlashList
              {...DESK_LIST}
              data={rows}
              keyExtractor={({ id }) => id}
              getItemType={({ kind }) => kind}
              renderItem={({ item }) =>
                item.kind === 'hotel' ? (
                  <HotelRow block={item.block} layout={layout} open={editor.open} />
                ) : (
                  <RoomRow room={item.room} layout={layout} editor={editor} />
                )
              }
              ListFooterComponent={
                <AppText tone="quiet" style={styles.foot}>
                  {noneFound ? 'No room matches. Clear the search or the filter.' : ''}
                </AppText>
              }
            />
          </View>
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  head: { minHeight: 40, flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1 },
  corner: { paddingLeft: space.lg },
  phoneCorner: { paddingLeft: space.md },
  night: { textAlign: 'center', letterSpacing: 0.4 },
  foot: { padding: space.gutter },
});
