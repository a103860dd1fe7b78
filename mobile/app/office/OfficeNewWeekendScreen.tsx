import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionButton, Notice, ScreenFrame } from '@/components/core';
import { WeekendFormFields } from '@/components/officeHome/WeekendFormFields';
import { useCreateWeekend } from '@/hooks/api/useOfficeWeekends';
import { useWeekendForm } from '@/hooks/board/useWeekendForm';
import { errorWords } from '@/lib/api/errors';

export default function OfficeNewWeekendScreen(): ReactElement {
  const navigation = useNavigation();
  const { form, errors, onChange, read, release } = useWeekendForm();
  const create = useCreateWeekend();

  const save = (): void => {
    const { fields } = read();
    if (!fields || create.isPending) return;
    create.mutate(fields, {
      onSuccess: ({ id }) => {
        release();
        navigation.dispatch(StackActions.replace('OfficeBoard', { weekendId: id }));
      },
    });
  };

  return (
    <ScreenFrame
      label="New weekend"
      title="Where to next?"
      footer={
        <>
          {create.error && <Notice tone="red" message={errorWords(create.error)} />}
          <ActionButton label="Create weekend" busy={create.isPending} onPress={save} />
        </>
      }
    >
      <WeekendFormFields form={form} errors={errors} onChange={onChange} onSubmit={save} />
    </ScreenFrame>
  );
}
