import { documentFieldsSchema, type DocumentCategory } from '@crew-travel/contract/paperwork/documents';
import type { Person } from '@crew-travel/contract/people/people';
import type { PlanItem } from '@crew-travel/contract/plan/plan';
import type { ReactElement } from 'react';
import { ChoiceField, CodeField, TextField } from '@/components/core';
import { PhotoField } from '@/components/files/PhotoField';
import { FormDrawer } from '@/components/forms/FormDrawer';
import { PeopleField } from '@/components/office/fields/PeopleField';
import { useDocumentActions } from '@/hooks/api/useDocuments';
import { useTeamNames } from '@/hooks/api/usePeople';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useFormFile } from '@/hooks/useFormFile';
import { choicesOf, DOCUMENT_CATEGORIES } from '@/lib/paperwork/words';
import { dayClockText } from '@/lib/time/formats';

interface Props {
  weekendId: string;
  items: readonly PlanItem[];
  onClose: () => void;
}

export function DocumentForm({ weekendId, items, onClose }: Props): ReactElement {
  const actions = useDocumentActions(weekendId);
  const { people } = useTeamNames();
  const form = useCheckedForm({
    userId: [] as Person['id'][],
    category: 'boardingPass' as DocumentCategory,
    title: '',
    bookingRef: '',
    itemId: '',
    file: 0,
  });
  const photo = useFormFile(form, `document ${weekendId}`);
  const { userId: userIds, category, title, itemId } = form.values;
  const file = photo.value;
  const isPass = category === 'boardingPass';
  const theirItems = items.filter(
    ({ type, assigneeIds }) =>
      (isPass ? type === 'flight' : type !== 'callTime') &&
      userIds.length > 0 &&
      userIds.every((userId) => assigneeIds.includes(userId)),
  );
  const item = theirItems.find(({ id }) => id === itemId);
  const usualTitle = item?.title ?? DOCUMENT_CATEGORIES[category].label;

  const submit = () =>
    form.submit(
      (values) =>
        documentFieldsSchema.parse({ ...values, title: title.trim() || usualTitle, itemId: item?.id }),
      async (fields) =>
        file &&
        actions.give({
          file,
          documents: userIds.map((userId) => ({ ...fields, userId, clientId: form.attemptId })),
        }),
      {
        file: file ? undefined : 'Add a PDF or a photo.',
        userId: userIds.length > 0 ? undefined : 'Choose whose it is.',
        itemId: isPass && theirItems.length > 0 && !item ? 'Choose its flight.' : undefined,
      },
    );

  return (
    <FormDrawer title="New document" form={form} submitLabel="Upload" onSubmit={submit} onClose={onClose}>
      <PeopleField
        label="For"
        people={people}
        hint="Each of them sees the whole file."
        {...form.choice('userId')}
      />
      <PhotoField label="File" hint="A PDF of up to 10 MB, or a photo." {...photo} />
      <ChoiceField label="Category" options={choicesOf(DOCUMENT_CATEGORIES)} {...form.choice('category')} />
      {theirItems.length > 0 && (
        <ChoiceField
          label="Goes with"
          hint={isPass ? 'The flight opens its pass, until it is rebooked.' : undefined}
          options={[
            ...(isPass ? [] : [{ value: '', label: 'Nothing' }]),
            ...theirItems.map(({ id, title: name, start }) => ({
              value: id,
              label: `${name} · ${dayClockText(start.at, start.zone)}`,
            })),
          ]}
          {...form.choice('itemId')}
        />
      )}
      <TextField label="Title" placeholder={usualTitle} {...form.text('title')} />
      <CodeField label="Booking reference" {...form.text('bookingRef')} />
    </FormDrawer>
  );
}
