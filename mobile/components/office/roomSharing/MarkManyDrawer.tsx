import type { Person } from '@crew-travel/contract/people/people';
import { sharingEditSchema, type SharingMarks } from '@crew-travel/contract/rooms/sharing';
import type { ReactElement } from 'react';
import { ChoiceField } from '@/components/core';
import { FormDrawer } from '@/components/forms/FormDrawer';
import { PeopleField } from '@/components/office/fields/PeopleField';
import { useSharingEdit } from '@/hooks/api/useRooms';
import { useCheckedForm } from '@/hooks/useCheckedForm';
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
  if (choice === 'single') return { userIds, single: true };
  if (choice === 'neither') return { userIds, single: false, sharingGroup: '' };

  return { userIds, sharingGroup };
}

interface Props {
  people: readonly Person[];
  marks: readonly SharingMarks[];
  onClose: () => void;
}

export function MarkManyDrawer({ people, marks, onClose }: Props): ReactElement {
  const form = useCheckedForm<Values>({ userIds: [], choice: 'group', sharingGroup: '' });
  const send = useSharingEdit();
  const { userIds, choice, sharingGroup } = form.values;
  const save = (): Promise<boolean> =>
    form.submit((values) => sharingEditSchema.parse(editOf(values)), send, {
      userIds: userIds.length > 0 ? undefined : 'Choose at least one person.',
      sharingGroup: choice === 'group' && !sharingGroup.trim() ? 'Name the group.' : undefined,
    });

  return (
    <FormDrawer
      label="Only the office sees this"
      title="Mark several people"
      form={form}
      submitLabel="Save"
      onSubmit={save}
      onClose={onClose}
    >
      <PeopleField label="People" people={people} {...form.choice('userIds')} />
      <ChoiceField label="Mark them for" options={CHOICES} {...form.choice('choice')} />
      {choice === 'group' && <GroupNameField marks={marks} {...form.text('sharingGroup')} />}
    </FormDrawer>
  );
}
