import { operationDescriber } from '@crew-travel/contract/plan/operationWords';
import { operationsFor } from '@crew-travel/contract/plan/planOperations';
import { changesByPerson } from '@crew-travel/contract/trip/entryChanges';
import { counted, countedPeople } from '@crew-travel/contract/text/counts';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  ActionButton,
  AppText,
  Checkbox,
  Divider,
  Drawer,
  EmptyState,
  IconButton,
  ListRow,
  Note,
  Segmented,
} from '@/components/core';
import { useDraftActions } from '@/hooks/api/useDraft';
import type { OfficeView } from '@/lib/office/officeView';
import { space } from '@/theme';
import { DraftConflicts } from './DraftConflicts';
import { PersonChanges } from './PersonChanges';

interface Props {
  office: OfficeView;
  onClose: () => void;
}

/** What publishing the draft would change for each person, and the button that does it. */
export function DraftReview({ office, onClose }: Props): ReactElement {
  const { live, plan, draft, conflicts, nameOf } = office;
  const { publish, discard, dropStep, settle, busy } = useDraftActions(office);
  const [view, setView] = useState<'people' | 'edits'>('people');
  const [postToChat, setPostToChat] = useState(false);
  const affected = useMemo(
    () => [...changesByPerson(live, plan)].sort(([a], [b]) => nameOf(a).localeCompare(nameOf(b))),
    [live, plan, nameOf],
  );
  const forEveryone = operationsFor('weekend', live.weekend, plan.weekend).flatMap(
    (operation) => operationDescriber(plan, nameOf)(operation).lines,
  );

  const footer = (
    <>
      <Checkbox
        label="Post to chat"
        detail="Adds a notice to the weekend’s chat."
        checked={postToChat}
        onChange={setPostToChat}
      />
      <View style={styles.buttons}>
        <ActionButton kind="secondary" label="Discard" onPress={async () => (await discard()) && onClose()} />
        <ActionButton
          label={affected.length > 0 ? `Publish to ${countedPeople(affected.length)}` : 'Publish'}
          busy={busy}
          disabled={conflicts.length > 0 || draft.length === 0}
          style={styles.main}
          onPress={async () => (await publish(postToChat)) && onClose()}
        />
      </View>
    </>
  );

  return (
    <Drawer open scroll={false} label="Draft" title="What will change" onClose={onClose} footer={footer}>
      {conflicts.length > 0 ? (
        <DraftConflicts conflicts={conflicts} nameOf={nameOf} busy={busy} onSettle={settle} />
      ) : (
        <>
          <Segmented
            label="Preview"
            value={view}
            onChange={setView}
            options={[
              {
                value: 'people',
                label: `For ${forEveryone.length > 0 ? 'everyone' : countedPeople(affected.length)}`,
              },
              { value: 'edits', label: counted(draft.length, 'edit') },
            ]}
          />
          {view === 'people' ? (
            <FlatList
              key="people"
              tabIndex={0}
              data={affected}
              keyExtractor={([userId]) => userId}
              ItemSeparatorComponent={Divider}
              renderItem={({ item: [userId, changes] }) => (
                <PersonChanges name={nameOf(userId)} changes={changes} nameOf={nameOf} />
              )}
              ListHeaderComponent={
                forEveryone.length > 0 ? (
                  <View style={styles.everyone}>
                    <AppText variant="strong">Everyone in the party</AppText>
                    <Note>{forEveryone.join('\n')}</Note>
                  </View>
                ) : null
              }
              ListEmptyComponent={
                forEveryone.length > 0 ? null : (
                  <EmptyState title="Nobody’s plan changes" message="Publishing will notify nobody." />
                )
              }
            />
          ) : (
            <FlatList
              key="edits"
              data={draft}
              style={styles.toEdges}
              keyExtractor={({ id }) => id}
              renderItem={({ item: step }) => (
                <ListRow
                  title={step.summary}
                  detail={counted(step.operations.length, 'change')}
                  actions={
                    <IconButton
                      icon="arrow-undo"
                      label={`Take out: ${step.summary}`}
                      disabled={busy}
                      onPress={() => dropStep(step.id)}
                    />
                  }
                />
              )}
            />
          )}
        </>
      )}
    </Drawer>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  main: { flex: 1 },
  everyone: { gap: space.xs, paddingVertical: space.md },
  toEdges: { marginHorizontal: -space.lg },
});
