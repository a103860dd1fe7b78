import type { Person } from '@crew-travel/contract/people';
import type { SharingMarks } from '@crew-travel/contract/sharing';
import type { ReactElement } from 'react';
import { FieldError } from '@crew-travel/contract/fieldError';
import { ActionButton, ChoiceField, Notice, Sheet } from '@/components/core';
import { PeopleField } from '@/components/office/PeopleField';
import { useSharingEdit } from '@/hooks/api/useRooming';
import { useRoomForm } from '@/hooks/rooming/useRoomForm';
import { errorWords } from '@/lib/api/errors';
import { GroupNameField } from './GroupNameField';

const CHOICES = [
  { value: 'group', label: 'A sharing group' },
  { value: 'single', label: 'Single rooms' },
  { value: 'neither', label: 'Neither' },
] as const;

interface Values {
  userIds: string[];
  choice: (typeof CHOICES)[number]['value'];
  sharingGroup: string;
}

/** Joining a group leaves a single as they are, so that marking all the mechanics costs nobody their room. */
function editOf({ userIds, choice, sharingGroup }: Values) {
  if (userIds.length === 0) throw new FieldError('userIds', 'Choose at least one person.');
  if (choice === 'single') return { userIds, single: true };
  if (choice === 'neither') return { userIds, single: false, sharingGroup: '' };
  if (!sharingGroup.trim()) throw new FieldError('sharingGroup', 'Name the group.');
  return { userIds, sharingGroup };
}

interface Props {
  people: readonly Person[];
  marks: readonly SharingMarks[];
  onClose: () => void;
}

export function MarkManySheet({ people, marks, onClose }: Props): ReactElement {
  const form = useRoomForm<Values>({ userIds: [], choice: 'group', sharingGroup: '' }, onClose);
  const { mutate, isPending, error } = useSharingEdit();
  const { userIds, choice } = form.values;

  const save = (): void => {
    const edit = form.attempt(editOf);
    if (edit) mutate(edit, { onSuccess: onClose });
  };

  return (
    <Sheet
      open
      label="Only the office sees this"
      title="Mark several people"
      onClose={form.dismiss}
      footer={
        <>
          {error && <Notice tone="red" message={errorWords(error)} />}
          <ActionButton label="Save" busy={isPending} onPress={save} />
        </>
      }
    >
      <PeopleField
        label="People"
        people={people}
        value={userIds}
        error={form.errors.userIds}
        onChange={(ids) => form.change({ userIds: ids })}
      />
      <ChoiceField
        label="Mark them for"
        options={CHOICES}
        value={choice}
        onChange={(value) => form.change({ choice: value })}
      />
      {choice === 'group' && <GroupNameField marks={marks} {...form.text('sharingGroup')} />}
    </Sheet>
  );
}
