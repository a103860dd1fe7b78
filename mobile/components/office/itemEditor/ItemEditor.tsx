import { operationsFor } from '@crew-travel/contract/plan/planOperations';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, AppText, Checkbox, Drawer } from '@/components/core';
import { usePlanWriter } from '@/hooks/api/usePlanWriter';
import { useItemForm } from '@/hooks/board/useItemForm';
import { useHotkeys } from '@/hooks/useHotkeys';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';
import type { EditorSubject } from '@/lib/board/itemForm';
import { counted } from '@/lib/office/counted';
import type { OfficeView } from '@/lib/office/officeView';
import { space } from '@/theme';
import { ItemFormFields } from './ItemFormFields';

interface Props extends EditorSubject {
  office: OfficeView;
  onClose: () => void;
  /** More things to do with a saved item. Each asks `mayLeave` first. */
  tools?: (mayLeave: () => Promise<boolean>) => ReactNode;
}

export function ItemEditor({ id, initial, original, office, onClose, tools }: Props): ReactElement {
  const { weekend } = office.plan;
  const state = useItemForm(initial, weekend.timezone, original);
  const { submit, busy } = usePlanWriter(weekend.id);
  const { mayDiscard } = useUnsavedGuard(state.dirty);
  const [postToChat, setPostToChat] = useState(false);
  const faults = Object.keys(state.errors).length;
  // A draft's item, or one in a zone that only the draft knows, has nothing to stand on in the live plan.
  const canSkipDraft =
    office.drafting &&
    weekend.timezone === office.live.weekend.timezone &&
    !office.draft.some((step) => step.operations.some((operation) => operation.id === id));

  const save = async (live = false): Promise<void> => {
    const fields = state.waiting ? undefined : state.read();
    if (!fields) return;
    const summary = `${original ? 'Changed' : 'Added'} “${fields.title}”`;
    const operations = operationsFor('item', original, { ...fields, id });
    if (await submit({ summary, operations, postToChat, live })) onClose();
  };
  useHotkeys({ 'mod+Enter': () => void save() }, 'dialog');

  const footer = (
    <>
      {faults > 0 && (
        <AppText variant="note" tone="red">
          Not saved: check the {faults === 1 ? 'field' : counted(faults, 'field')} marked in red.
        </AppText>
      )}
      <View style={styles.buttons}>
        {!office.drafting && (
          <Checkbox label="Post to chat" checked={postToChat} onChange={setPostToChat} style={styles.chat} />
        )}
        {canSkipDraft && (
          <ActionButton kind="secondary" label="Save live now" disabled={busy} onPress={() => save(true)} />
        )}
        <ActionButton
          label={office.drafting ? 'Add to draft' : 'Save'}
          busy={busy || state.waiting}
          style={styles.main}
          onPress={() => save()}
        />
      </View>
    </>
  );

  return (
    <Drawer
      open
      label={office.drafting ? 'Draft' : 'Live once saved'}
      title={original ? 'Edit item' : 'New item'}
      footer={footer}
      onClose={async () => (await mayDiscard()) && onClose()}
    >
      {tools?.(mayDiscard)}
      <ItemFormFields state={state} office={office} onSubmit={() => save()} />
    </Drawer>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  chat: { paddingRight: space.md },
  main: { flexGrow: 1 },
});
