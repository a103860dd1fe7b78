import { headCount } from '@crew-travel/contract/plan/roomNights';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Cluster, StatusChip } from '@/components/core';
import { DESK_LIST } from '@/components/office/tables/deskList';
import type { RoomingDesk } from '@/hooks/rooms/useRoomingDesk';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { useSettled } from '@/hooks/ui/useSettled';
import { personMatches } from '@/lib/rooms/gridRows';
import { radius, space, usePalette } from '@/theme';
import { DragArea } from './DragArea';
import { WaitingCard } from './WaitingCard';

/** The people still without a bed: a column beside the rooms on a desk, and a strip over them on a phone. */
export function WaitingList({ desk }: { desk: RoomingDesk }): ReactElement {
  const palette = usePalette();
  const wide = useIsWide();
  const { waiting, held, office } = desk;
  const search = useSettled(desk.filter.search);
  const shown = search ? waiting.filter(({ userId }) => personMatches(userId, search, office)) : waiting;
  const lacking = headCount(waiting.filter(({ local }) => !local));
  const locals = waiting.filter(({ local }) => local).length;
  const allPlaced = lacking === 0 && office.plan.rooms.some(({ occupants }) => occupants.length > 0);

  return (
    <DragArea
      role="region"
      aria-label="Without a bed"
      onDrop={held?.roomId ? () => void desk.move(held, null) : undefined}
      style={wide ? [styles.column, { borderColor: palette.rule }] : styles.strip}
    >
      <Cluster style={wide ? styles.columnHead : styles.stripHead}>
        <AppText variant="label" heading={2}>
          Without a bed
        </AppText>
        {lacking > 0 && <StatusChip tone="amber" label={String(lacking)} />}
        {allPlaced && (
          <StatusChip
            tone="green"
            icon="checkmark"
            label={locals ? 'All who fly have one' : 'Everyone has one'}
          />
        )}
        {locals > 0 && <StatusChip label={`${locals} with no flight`} />}
      </Cluster>
      {shown.length > 0 ? (
        <View style={wide && styles.list}>
          <FlashList
            {...DESK_LIST}
            horizontal={!wide}
            data={shown}
            keyExtractor={({ userId, checkIn }) => `${userId} ${checkIn}`}
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={wide ? styles.columnCards : styles.stripCards}
            renderItem={({ item }) => <WaitingCard want={item} desk={desk} wide={wide} />}
          />
        </View>
      ) : (
        wide && (
          <AppText variant="note" tone="quiet" style={styles.hint}>
            {waiting.length > 0
              ? 'Nobody here matches the search.'
              : 'People appear here with the nights that their flights call for. Drag a guest here to free their bed.'}
          </AppText>
        )
      )}
    </DragArea>
  );
}

const styles = StyleSheet.create({
  column: { width: 320, borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
  columnHead: { minHeight: 40, paddingHorizontal: space.lg, paddingVertical: space.sm },
  columnCards: { paddingHorizontal: space.sm, paddingBottom: space.sm },
  list: { flex: 1 },
  strip: { gap: space.xs, paddingBottom: space.sm },
  stripHead: { paddingHorizontal: space.gutter },
  stripCards: { paddingHorizontal: space.gutter - 3 },
  hint: { paddingHorizontal: space.lg },
});
