import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ActionButton, Notice, ScreenFrame } from '@/components/core';
import { WeekendFormFields } from '@/components/office/home/WeekendFormFields';
import { useWeekendWrites } from '@/hooks/api/useOfficeWeekends';
import { useWeekendForm } from '@/hooks/board/useWeekendForm';
import { errorWords } from '@/lib/api/errors';

export default function OfficeNewWeekendScreen(): ReactElement {
  const navigation = useNavigation();
  const { form, errors, onChange, read, release } = useWeekendForm();
  const { create, busy } = useWeekendWrites();
  const [problem, setProblem] = useState<string>();

  const save = (): void => {
    const { fields } = read();
    if (!fields || busy) return;
    setProblem(undefined);
    create(fields).then(
      ({ id }) => {
        release();
        navigation.dispatch(StackActions.replace('OfficeBoard', { weekendId: id }));
      },
      (error: unknown) => setProblem(errorWords(error)),
    );
  };

  return (
    <ScreenFrame
      label="New weekend"
      title="Where to next?"
      footer={
        <>
          {problem && <Notice tone="red" message={problem} />}
          <ActionButton label="Create weekend" busy={busy} onPress={save} />
        </>
      }
    >
      <WeekendFormFields form={form} errors={errors} onChange={onChange} onSubmit={save} />
    </ScreenFrame>
  );
}
