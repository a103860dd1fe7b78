import type { Conflict } from '@crew-travel/contract/plan/planChanges';
import { conflictInWords } from '@crew-travel/contract/plan/operationWords';
import { canKeepMine, conflictsByRecord } from '@crew-travel/contract/plan/settleConflicts';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { AppText, Card, Cluster, Notice, ToolButton } from '@/components/core';
import type { NameOf } from '@/lib/office/officeView';
import { space } from '@/theme';

interface Props {
  conflicts: Conflict[];
  nameOf: NameOf;
  busy: boolean;
  onSettle: (conflicts: Conflict[], keep: 'mine' | 'theirs') => void;
}

export function DraftConflicts({ conflicts, nameOf, busy, onSettle }: Props): ReactElement {
  const button = (label: string, which: Conflict[], keep: 'mine' | 'theirs'): ReactElement => (
    <ToolButton label={label} disabled={busy} onPress={() => onSettle(which, keep)} />
  );
  const records = conflictsByRecord(conflicts);
  return (
    <FlatList
      data={records}
      extraData={busy}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <Notice
          tone="red"
          message="The live plan changed under your draft. Settle each of these, then publish."
        />
      }
      ListFooterComponent={
        records.length > 1 ? (
          <Cluster>
            {button('Keep all of theirs', conflicts, 'theirs')}
            {conflicts.every(canKeepMine) && button('Use all of mine', conflicts, 'mine')}
          </Cluster>
        ) : null
      }
      renderItem={({ item: own }) => (
        <Card>
          <AppText variant="strong">{own[0]?.label}</AppText>
          {[...new Set(own.flatMap((conflict) => conflictInWords(conflict, nameOf)))].map((line) => (
            <AppText key={line} variant="note">
              {line}
            </AppText>
          ))}
          <Cluster>
            {button(own.every(canKeepMine) ? 'Keep theirs' : 'Drop my edit', own, 'theirs')}
            {own.every(canKeepMine) && button('Use mine', own, 'mine')}
          </Cluster>
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md, paddingBottom: space.lg },
});
