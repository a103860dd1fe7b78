import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, RowGroup, StatusChip } from '@/components/core';
import type { PlanLine } from '@/lib/itinerary/planLines';
import { instantText } from '@/lib/time/formats';
import { space } from '@/theme';
import { DifferenceList } from './DifferenceList';
import { MARK_CHIPS } from './markChips';
import { textStyles } from './textStyles';

/** Every change in full, where there are too many to show above the timeline. */
export function ChangeReview({ lines }: { lines: PlanLine[] }): ReactElement {
  return (
    <RowGroup>
      {lines.map(({ id, title, mark, dueAt, startZone, differences }) => (
        <View key={id} accessible style={styles.change}>
          <View style={styles.head}>
            <AppText variant="card" style={styles.title}>
              {title}
            </AppText>
            {mark && <StatusChip {...MARK_CHIPS[mark]} />}
          </View>
          <AppText tone="quiet" style={mark === 'cancelled' && textStyles.struck}>
            {instantText(dueAt, startZone)}
          </AppText>
          <DifferenceList differences={differences} variant="body" />
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  change: { gap: 2, paddingHorizontal: space.lg, paddingVertical: space.md },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
