import { partyOf } from '@crew-travel/contract/plan/planRecords';
import { counted, countedPeople } from '@crew-travel/contract/text/counts';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ActionButton, IconButton } from '@/components/core';
import { PlanFrame } from '@/components/office/drafts/PlanFrame';
import { useWeekendWrites } from '@/hooks/api/useWeekends';
import { usePlanWriter } from '@/hooks/api/usePlan';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';
import { askToConfirm } from '@/lib/feedback/confirm';
import { showToast } from '@/lib/feedback/toast';
import type { OfficeView } from '@/lib/office/officeView';
import { daysToMove, itemsInWeekendZone, readWeekendEdit, weekendFormOf } from '@/lib/office/weekendForm';
import { WeekendFormFields } from './WeekendFormFields';

export function WeekendEditor({ office: { plan, live, drafting } }: { office: OfficeView }): ReactElement {
  const navigation = useNavigation();
  const { id, name, timezone } = plan.weekend;
  const [opened] = useState(plan.weekend);
  const form = useCheckedForm(weekendFormOf(opened));
  const { release } = useUnsavedGuard(form.dirty);
  const { submit, busy } = usePlanWriter(id);
  const deletion = useWeekendWrites();

  const save = async (): Promise<void> => {
    const saved = await form.submit(
      (values) => readWeekendEdit(values, plan, opened),
      (operations) => submit({ summary: 'Changed the weekend’s details', operations }),
    );
    if (!saved) return;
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
      <WeekendFormFields
        form={form}
        onSubmit={save}
        days={form.values.startDate === opened.startDate ? 0 : daysToMove(form.values, plan)}
        rezoned={form.values.timezone === timezone ? 0 : itemsInWeekendZone(plan)}
      />
    </PlanFrame>
  );
}
