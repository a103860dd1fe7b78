import type { PlanItem } from '@crew-travel/contract/plan/plan';
import { counted } from '@crew-travel/contract/text/counts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Note, Tappable } from '@/components/core';
import { TYPE_ICONS } from '@/components/itinerary/typeIcons';
import { clockOf } from '@/lib/board/itemWords';
import { space, usePalette } from '@/theme';

interface Props {
  /** The person and the day, for screen readers. */
  name: string;
  items: PlanItem[] | undefined;
  hasBed: boolean;
  wide: boolean;
  onPress: () => void;
}

/** One person's day: when it starts, which kinds of item it holds, and whether it ends in a bed. */
export function GridCell({ name, items = [], hasBed, wide, onPress }: Props): ReactElement {
  const palette = usePalette();
  const [first] = items;
  const types = new Set([...items.map(({ type }) => type), ...(hasBed ? (['hotel'] as const) : [])]);
  const holds = first ? `${counted(items.length, 'item')} from ${clockOf(first.start)}` : 'nothing planned';
  return (
    <Tappable
      feedback="wash"
      aria-label={`${name}: ${holds}${hasBed ? ', has a bed' : ''}`}
      onPress={onPress}
      style={[
        styles.cell,
        wide ? styles.desk : styles.phone,
        { borderColor: palette.rule },
        !first && { backgroundColor: palette.page },
      ]}
    >
      <AppText variant="monoNote" tone={first ? 'ink' : 'quiet'} numberOfLines={1}>
        {first ? clockOf(first.start) : '–'}
        {wide && first && <AppText variant="note">{`  ${first.title}`}</AppText>}
      </AppText>
      <View style={styles.kinds}>
        {[...types].slice(0, wide ? undefined : 3).map((type) => (
          <Icon key={type} name={TYPE_ICONS[type]} size={14} tone="quiet" />
        ))}
        {wide && items.length > 1 && <Note mono>+{items.length - 1}</Note>}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, minHeight: 52, justifyContent: 'center', gap: 2, borderLeftWidth: 1, overflow: 'hidden' },
  desk: { paddingHorizontal: space.md },
  phone: { alignItems: 'center' },
  kinds: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
