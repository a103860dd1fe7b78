import type { ImportRow } from '@crew-travel/contract/imports/sheets';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, StatusChip } from '@/components/core';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { OUTCOME_WORDS } from '@/lib/imports/importWords';
import { measure, space } from '@/theme';

export const OUTCOME_TONES = {
  new: 'green',
  changed: 'amber',
  gone: 'red',
  unchanged: 'neutral',
  skipped: 'neutral',
} as const;

interface Props {
  row: ImportRow;
  removing: boolean;
}

export function ChangeLine({ field, from, to }: ImportRow['changes'][number]): ReactElement {
  return (
    <AppText variant="note">
      {`${field}: `}
      <AppText variant="note" tone="quiet" style={styles.old}>
        {from}
      </AppText>
      {from && to ? ` → ${to}` : to}
    </AppText>
  );
}

export function PreviewRow({
  row: { outcome, row, when, title, detail, changes },
  removing,
}: Props): ReactElement {
  const wide = useIsWide();
  return (
    <View style={[styles.row, wide && styles.dense]}>
      <View style={styles.place}>
        {row !== null && (
          <AppText variant="monoNote" tone="quiet" aria-label={`Row ${row}`}>
            {row}
          </AppText>
        )}
      </View>
      <View style={[styles.fill, wide && styles.across]}>
        <AppText variant="monoNote" tone="quiet" style={wide && styles.when}>
          {when}
        </AppText>
        <View style={wide && styles.fill}>
          <AppText variant="strong">{title}</AppText>
          {changes.map((change) => (
            <ChangeLine key={change.field} {...change} />
          ))}
        </View>
        <AppText variant="note" tone="quiet" style={wide && styles.fill}>
          {detail}
        </AppText>
      </View>
      <View style={[styles.outcome, wide && styles.outcomeColumn]}>
        <StatusChip label={removing ? 'Remove' : OUTCOME_WORDS[outcome]} tone={OUTCOME_TONES[outcome]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.md },
  dense: { paddingVertical: space.sm },
  place: { minWidth: measure.touch, alignItems: 'center' },
  fill: { flex: 1 },
  across: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  when: { width: 190 },
  old: { textDecorationLine: 'line-through' },
  outcome: { alignItems: 'flex-end' },
  outcomeColumn: { width: 88 },
});
