import type { ImportRow } from '@crew-travel/contract/imports/sheets';
import { dotted } from '@crew-travel/contract/text/dotted';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, AppText, Cluster, Note, StatusChip } from '@/components/core';
import { ChangeLine, OUTCOME_TONES } from '@/components/office/imports/PreviewRow';
import { SourceQuote } from '@/components/office/imports/SourceQuote';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { OUTCOME_WORDS } from '@/lib/imports/importWords';
import { space } from '@/theme';

const CHANGES_AT_FIRST = 4;

/** What was read, beside the words from which it was read. */
export function BookingRow({ row }: { row: ImportRow }): ReactElement {
  const { outcome, when, title, detail, changes, sources = [] } = row;
  const wide = useIsWide();
  const [isWhole, setWhole] = useState(false);
  const hasMore = changes.length > CHANGES_AT_FIRST || sources.length > 1;
  return (
    <View style={[styles.row, wide && styles.across]}>
      <View style={[styles.read, wide && styles.fill]}>
        <Cluster>
          <AppText variant="strong">{title}</AppText>
          <StatusChip label={OUTCOME_WORDS[outcome]} tone={OUTCOME_TONES[outcome]} />
        </Cluster>
        <Note>{dotted(when, detail)}</Note>
        {changes.slice(0, isWhole ? undefined : CHANGES_AT_FIRST).map((change, index) => (
          <ChangeLine key={index} {...change} />
        ))}
      </View>
      {sources.length > 0 && (
        <View style={[styles.sources, wide && styles.fill]}>
          {sources.slice(0, isWhole ? undefined : 1).map((source, index) => (
            <SourceQuote key={index} {...source} />
          ))}
          {hasMore && (
            <ActionButton
              compact
              kind="quiet"
              label={isWhole ? 'Show less' : `Show all ${Math.max(changes.length, sources.length)}`}
              onPress={() => setWhole(!isWhole)}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.md, padding: space.lg },
  across: { flexDirection: 'row', alignItems: 'flex-start', gap: space.lg },
  fill: { flex: 1 },
  read: { gap: space.xs },
  sources: { gap: space.sm },
});
