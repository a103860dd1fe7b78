import type { HistoryEntry, Operation } from '@crew-travel/contract/plan/planChanges';
import { operationDescriber } from '@crew-travel/contract/plan/operationWords';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { ActionButton, AppText, Cluster, Divider, Drawer, Note, StatusChip } from '@/components/core';
import { ReadState } from '@/components/loading/ReadState';
import { usePlanAction, usePlanChange } from '@/hooks/api/usePlan';
import type { OfficeView } from '@/lib/office/officeView';
import { space } from '@/theme';
import { instantText } from '@/lib/time/formats';

const VERB_TONES = { Added: 'green', Changed: 'amber', Removed: 'red' } as const;

interface Props {
  office: OfficeView;
  entry: HistoryEntry;
  onClose: () => void;
}

/** One change, field by field, with the way to undo it. */
export function ChangeDrawer({ office: { live, nameOf }, entry, onClose }: Props): ReactElement {
  const read = usePlanChange(live.weekend.id, entry.id);
  const change = read.data;
  const { undo, busy } = usePlanAction(live.weekend.id);
  const describe = operationDescriber(live, nameOf);
  const { undone } = change ?? entry;

  const renderOperation = ({ item }: { item: Operation }): ReactElement => {
    const { verb, label, lines } = describe(item);
    return (
      <View style={styles.operation}>
        <Cluster>
          <StatusChip label={verb} tone={VERB_TONES[verb]} />
          <AppText variant="strong" style={styles.label}>
            {label}
          </AppText>
        </Cluster>
        {lines.map((line) => (
          <Note key={line}>{line}</Note>
        ))}
      </View>
    );
  };

  const footer = (
    <>
      {!undone && <Note>Undoing is live at once, and tells the people it affects.</Note>}
      <ActionButton
        icon="arrow-undo"
        label={undone ? 'Already undone' : 'Undo this change'}
        disabled={undone}
        busy={busy}
        onPress={async () => (await undo(entry.id)) && onClose()}
      />
    </>
  );

  return (
    <Drawer
      open
      scroll={false}
      label={`Change ${entry.number}`}
      title={entry.summary}
      footer={footer}
      onClose={onClose}
    >
      <Note>
        {nameOf(entry.authorId)} · {instantText(entry.createdAt, live.weekend.timezone)}
      </Note>
      {change ? (
        <FlatList
          tabIndex={0}
          data={change.operations}
          keyExtractor={({ kind, id }, index) => `${kind} ${id} ${index}`}
          renderItem={renderOperation}
          ItemSeparatorComponent={Divider}
        />
      ) : (
        <ReadState reads={[read]} />
      )}
    </Drawer>
  );
}

const styles = StyleSheet.create({
  operation: { gap: space.xs, paddingVertical: space.md },
  label: { flex: 1 },
});
