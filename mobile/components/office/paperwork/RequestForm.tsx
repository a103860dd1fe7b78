import { paperRequestFieldsSchema, type PaperType } from '@crew-travel/contract/paperwork/papers';
import type { ReactElement } from 'react';
import { ChoiceField, TextField } from '@/components/core';
import { DateField } from '@/components/core/DateField';
import { FormDrawer } from '@/components/forms/FormDrawer';
import { PeopleField } from '@/components/office/fields/PeopleField';
import { usePaperWrites } from '@/hooks/api/usePapers';
import { useTeamNames } from '@/hooks/api/usePeople';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { choicesOf, PAPER_TYPES } from '@/lib/paperwork/words';

export interface RequestStart {
  userId: string[];
  type: PaperType;
}

export function RequestForm({ start, onClose }: { start: RequestStart; onClose: () => void }): ReactElement {
  const desk = usePaperWrites();
  const { people } = useTeamNames();
  const form = useCheckedForm({ ...start, description: '', dueDate: '' });
  const { userId: userIds } = form.values;

  const submit = () =>
    form.submit(
      (values) => paperRequestFieldsSchema.parse({ ...values, dueDate: values.dueDate || null }),
      (fields) => desk.request(userIds.map((userId) => ({ ...fields, userId, clientId: form.attemptId }))),
      { userId: userIds.length > 0 ? undefined : 'Choose whom to ask.' },
    );

  return (
    <FormDrawer
      title="Request a paper"
      form={form}
      submitLabel="Send request"
      onSubmit={submit}
      onClose={onClose}
    >
      <PeopleField label="From" people={people} {...form.choice('userId')} />
      <ChoiceField label="Type" options={choicesOf(PAPER_TYPES)} {...form.choice('type')} />
      <TextField
        label="What is needed"
        multiline
        placeholder="The photo page, for the visa"
        {...form.text('description')}
      />
      <DateField label="Due date" hint="Optional." {...form.choice('dueDate')} />
    </FormDrawer>
  );
}
