import type { Conflict } from '@crew-travel/contract/plan/planChanges';
import { conflictInWords } from '@crew-travel/contract/plan/operationWords';
import { canKeepMine } from '@crew-travel/contract/plan/settleConflicts';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { ActionButton, AppText, Card, Cluster, Notice } from '@/components/core';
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
    <ActionButton
      compact
      kind="secondary"
      label={label}
      disabled={busy}
      onPress={() => onSettle(which, keep)}
    />
  );
  return (
    <FlatList
      data={conflicts}
      extraData={busy}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <Notice
          tone="red"
          message="The live plan changed under your draft. Settle each of these, then publish."
        />
      }
      ListFooterComponent={
        conflicts.length > 1 ? (
          <Cluster>
            {button('Keep all of theirs', conflicts, 'theirs')}
            {conflicts.every(canKeepMine) && button('Use all of mine', conflicts, 'mine')}
          </Cluster>
        ) : null
      }
      renderItem={({ item: conflict }) => (
        <Card>
          <AppText variant="strong">{conflict.label}</AppText>
          {conflictInWords(conflict, nameOf).map((line) => (
            <AppText key={line} variant="note">
              {line}
            </AppText>
          ))}
          <Cluster>
            {button(canKeepMine(conflict) ? 'Keep theirs' : 'Drop my edit', [conflict], 'theirs')}
            {canKeepMine(conflict) && button('Use mine', [conflict], 'mine')}
          </Cluster>
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md, paddingBottom: space.lg },
});
