import { ITEM_FIELDS } from '@crew-travel/contract/plan/itemFields';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { Cluster, Note, StatusChip } from '@/components/core';
import { moveText } from '@/lib/itinerary/changeNews';
import type { PlanLine } from '@/lib/itinerary/planLines';
import { space } from '@/theme';
import { MARK_CHIPS } from './markChips';
import { textStyles } from './textStyles';

const START = ITEM_FIELDS.start.label;

/** A row shows what stands now, so its mark adds only what stood before. A flight's ticket and badges tell its news. */
export function RowChange({ line }: { line: PlanLine }): ReactElement | null {
  if (!line.mark) return null;
  const { label: word, tone } = MARK_CHIPS[line.mark];
  const move = moveText(line);
  return (
    <Cluster style={styles.change}>
      <StatusChip label={move || word} tone={tone} />
      {line.differences
        .filter(({ label, was }) => was && (label === START || (!move && line.type !== 'flight')))
        .map(({ label, was }) => (
          <Note key={label} numberOfLines={2}>
            {label === START ? '' : `${label} `}was <Text style={textStyles.struck}>{was}</Text>
          </Note>
        ))}
    </Cluster>
  );
}

const styles = StyleSheet.create({
  change: { columnGap: 6, rowGap: 2, paddingTop: space.xs, paddingBottom: 2 },
});
