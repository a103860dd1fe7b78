import { partyOf } from '@crew-travel/contract/plan/planRecords';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionButton, IconButton } from '@/components/core';
import { PlanFrame } from '@/components/office/drafts/PlanFrame';
import { useWeekendWrites } from '@/hooks/api/useOfficeWeekends';
import { usePlanWriter } from '@/hooks/api/usePlanWriter';
import { useWeekendForm } from '@/hooks/board/useWeekendForm';
import { askToConfirm } from '@/lib/feedback/confirm';
import { showToast } from '@/lib/feedback/toast';
import { counted, countedPeople } from '@/lib/office/counted';
import type { OfficeView } from '@/lib/office/officeView';
import { itemsInWeekendZone } from '@/lib/office/weekendForm';
import { WeekendFormFields } from './WeekendFormFields';

export function WeekendEditor({ office: { plan, live, drafting } }: { office: OfficeView }): ReactElement {
  const navigation = useNavigation();
  const { id, name, timezone } = plan.weekend;
  const { form, errors, onChange, read, release } = useWeekendForm(plan);
  const { submit, busy } = usePlanWriter(id);
  const deletion = useWeekendWrites();

  const save = async (): Promise<void> => {
    const { fields, operations } = read();
    if (!fields || !(await submit({ summary: 'Changed the weekend’s details', operations }))) return;
    release();
    navigation.goBack();
  };

  const remove = async (): Promise<void> => {
    const party = partyOf(live).size;
    const sure = await askToConfirm({
      title: `Delete ${name}?`,
      message: `Its ${counted(live.items.length, 'item')}, rooms, documents and chat go with it${party > 0 ? `, and ${countedPeople(party)} will be told` : ''}. This cannot be undone.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!sure || !(await deletion.remove(id))) return;
    release();
    navigation.dispatch(StackActions.popTo('Office'));
    showToast(`${name} is deleted.`);
  };

  return (
    <PlanFrame
      weekendId={id}
      title="Edit weekend"
      actions={<IconButton icon="trash" label="Delete weekend" disabled={deletion.busy} onPress={remove} />}
      footer={<ActionButton label={drafting ? 'Add to draft' : 'Save'} busy={busy} onPress={save} />}
    >
      {() => (
        <WeekendFormFields
          form={form}
          errors={errors}
          onChange={onChange}
          onSubmit={save}
          rezoned={form.timezone === timezone ? 0 : itemsInWeekendZone(plan)}
        />
      )}
    </PlanFrame>
  );
}
