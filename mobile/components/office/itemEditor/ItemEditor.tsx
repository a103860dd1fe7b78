import { operationsFor } from '@crew-travel/contract/plan/planOperations';
import type { ItemFields } from '@crew-travel/contract/plan/plan';
import { counted } from '@crew-travel/contract/text/counts';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, AppText, Checkbox, Drawer, Notice } from '@/components/core';
import { usePlanWriter } from '@/hooks/api/usePlan';
import { useAirports } from '@/hooks/api/useWeekends';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useHotkeys } from '@/hooks/ui/useHotkeys';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';
import { readItemForm, TIME_FIELDS, type EditorSubject, type ItemForm } from '@/lib/board/itemForm';
import { isFlightTimeMeant } from '@/lib/board/flightTimeQuestion';
import { linkedAsTyped } from '@/lib/board/linkForm';
import { mayDropDetails } from '@/lib/board/typeQuestion';
import { refuseFields } from '@/lib/forms/faults';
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
  const form = useCheckedForm(initial, TIME_FIELDS);
  const { values, change, errors, problem, busy } = form;
  const [from, to] = [useAirports(values.from), useAirports(values.to)];
  const airportZones = { start: from.exact?.zone, end: to.exact?.zone };
  const context = { weekendZone: weekend.timezone, original, airportZones };
  const awaitsZone = (from.searching && !values.start.zone) || (to.searching && !values.end.zone);
  const { submit } = usePlanWriter(weekend.id);
  const { mayDiscard } = useUnsavedGuard(form.dirty);
  const [postToChat, setPostToChat] = useState(false);
  const faults = Object.keys(errors).length;
  // A draft's item, or one with a zone or an anchor that only the draft knows, has nothing to stand on in the live plan.
  const canSkipDraft =
    office.drafting &&
    weekend.timezone === office.live.weekend.timezone &&
    !office.draft.some((step) =>
      step.operations.some((operation) => [id, values.follows?.itemId].includes(operation.id)),
    );

  const read = (typed: ItemForm): ItemFields => {
    const reading = readItemForm(typed, context);
    return linkedAsTyped(reading.item ?? refuseFields(reading.errors), original, office.plan.items);
  };
  const save = async (live = false): Promise<void> => {
    if (awaitsZone) return;
    const saved = await form.submit(read, async (fields) => {
      if (!(await isFlightTimeMeant(fields, original, [from.exact, to.exact]))) return false;
      if (!(await mayDropDetails(values, { ...fields, id }, original, office))) return false;
      const summary = `${original ? 'Changed' : 'Added'} “${fields.title}”`;
      const operations = operationsFor('item', original, { ...fields, id });
      return submit({ summary, operations, postToChat, live });
    });
    if (saved) onClose();
  };
  useHotkeys({ 'mod+Enter': () => void save() }, 'dialog');

  const footer = (
    <>
      {problem && <Notice tone="red" message={problem} />}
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
          busy={busy || awaitsZone}
          grow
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
      <ItemFormFields
        itemId={id}
        state={{ form: values, change, context, errors }}
        office={office}
        onSubmit={() => save()}
      />
    </Drawer>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  chat: { paddingRight: space.md },
});
