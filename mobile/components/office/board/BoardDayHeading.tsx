import type { PlanItem } from '@crew-travel/contract/plan/plan';
import { offsetLabel } from '@crew-travel/contract/time/time';
import { counted } from '@crew-travel/contract/text/counts';
import { dotted } from '@crew-travel/contract/text/dotted';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Checkbox, IconButton, Note } from '@/components/core';
import type { BoardActions } from '@/hooks/board/useBoardState';
import { space, usePalette } from '@/theme';
import { dateText } from '@/lib/time/formats';

interface Props {
  day: string;
  items: PlanItem[];
  /** Null hides the day's checkbox. */
  selection: ReadonlySet<string> | null;
  actions: BoardActions;
}

export function BoardDayHeading({ day, items, selection, actions }: Props): ReactElement {
  const palette = usePalette();
  const ids = items.map(({ id }) => id);
  const chosen = ids.filter((id) => selection?.has(id)).length;
  // Items with one difference between their clock and UTC share a label, which is slow to work out.
  const starts = new Map(
    items.map(({ start }) => [Date.parse(`${start.wall}Z`) - Date.parse(start.at), start]),
  );
  const offsets = [...new Set([...starts.values()].map(({ at, zone }) => offsetLabel(at, zone)))];
  return (
    <View
      style={[
        styles.heading,
        !selection && styles.noBox,
        { backgroundColor: palette.page, borderColor: palette.rule },
      ]}
    >
      {selection && (
        <Checkbox
          hideLabel
          label={`Select all on ${dateText(day)}`}
          disabled={ids.length === 0}
          checked={chosen > 0 && (chosen === ids.length || 'mixed')}
          onChange={(on) => actions.select(ids, on)}
        />
      )}
      <AppText variant="card" heading={2}>
        {dateText(day)}
      </AppText>
      <Note mono style={styles.facts}>
        {dotted(counted(items.length, 'item'), offsets.join(', '))}
      </Note>
      <IconButton
        kind="bare"
        icon="add"
        label={`Add an item on ${dateText(day)}`}
        onPress={() => actions.create({}, day)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: 3,
    paddingRight: space.sm,
    borderBottomWidth: 1,
  },
  noBox: { paddingLeft: space.gutter },
  facts: { flex: 1, paddingLeft: space.sm },
});
