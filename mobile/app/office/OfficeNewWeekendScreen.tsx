import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement } from 'react';
import { ActionButton, Notice, ScreenFrame } from '@/components/core';
import { WeekendFormFields } from '@/components/office/home/WeekendFormFields';
import { useWeekendWrites } from '@/hooks/api/useWeekends';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';
import { readWeekendForm, weekendFormOf } from '@/lib/office/weekendForm';

export default function OfficeNewWeekendScreen(): ReactElement {
  const navigation = useNavigation();
  const form = useCheckedForm(weekendFormOf());
  const { release } = useUnsavedGuard(form.dirty);
  const { create } = useWeekendWrites();

  const save = (): Promise<boolean> =>
    form.submit(readWeekendForm, async (fields) => {
      const { id } = await create(fields);
      release();
      navigation.dispatch(StackActions.replace('OfficeBoard', { weekendId: id }));
    });

  return (
    <ScreenFrame
      label="New weekend"
      title="Where to next?"
      footer={
        <>
          {form.problem && <Notice tone="red" message={form.problem} />}
          <ActionButton label="Create weekend" busy={form.busy} onPress={save} />
        </>
      }
    >
      <WeekendFormFields form={form} onSubmit={save} />
    </ScreenFrame>
  );
}
