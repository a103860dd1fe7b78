import type { PlanItem } from '@crew-travel/contract/plan/plan';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Chip, Cluster, Icon, StatusChip } from '@/components/core';
import { TYPE_ICONS } from '@/components/itinerary/typeIcons';
import { clockOf } from '@/lib/board/itemWords';
import { space, usePalette } from '@/theme';

interface Props {
  item: PlanItem;
  wide: boolean;
  busy: boolean;
  onRestore: () => void;
}

/** An item that the draft deletes. Crew still have it, so it keeps its place until the draft is published. */
export function DeletedItemRow({ item, wide, busy, onRestore }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View
      testID="deleted-item"
      style={[
        styles.row,
        wide ? styles.desk : styles.phone,
        { backgroundColor: palette.card, borderColor: palette.rule },
      ]}
    >
      <AppText variant="mono" tone="quiet" style={[styles.struck, wide ? styles.deskTime : styles.phoneTime]}>
        {clockOf(item.start)}
      </AppText>
      <Cluster style={styles.words}>
        {wide && <Icon name={TYPE_ICONS[item.type]} size={17} tone="quiet" />}
        <AppText variant="strong" tone="quiet" style={[styles.struck, styles.title]}>
          {item.title}
        </AppText>
        <StatusChip tone="red" label="Draft: deleted" />
      </Cluster>
      <Chip
        icon={wide ? 'arrow-undo' : undefined}
        label="Restore"
        accessibilityLabel={`Restore ${item.title}`}
        onPress={() => busy || onRestore()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, borderBottomWidth: 1 },
  // The time and the title line up with those of a BoardItemRow.
  desk: { paddingLeft: 51, paddingRight: space.md },
  deskTime: { minWidth: 286 },
  phone: { paddingHorizontal: space.gutter, paddingVertical: space.md },
  phoneTime: { minWidth: 60, alignSelf: 'flex-start' },
  words: { flex: 1, columnGap: 10, rowGap: 3 },
  title: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
});
