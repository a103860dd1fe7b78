import type { NewPerson, Person } from '@crew-travel/contract/people/people';
import type { ReactElement } from 'react';
import { ChoiceField, TextField } from '@/components/core';
import { PeopleField } from '@/components/office/fields/PeopleField';
import type { CheckedForm } from '@/hooks/useCheckedForm';
import { groupsOf } from '@/lib/office/peopleWords';
import { GroupsField } from './GroupsField';
import { ROLE_CHOICES, ROLE_HINTS } from './personWords';

interface Props {
  form: CheckedForm<Required<NewPerson>>;
  people: Person[];
  onSubmit: () => void;
}

export function PersonFields({ form, people, onSubmit }: Props): ReactElement {
  const { values } = form;
  const text = (name: 'displayName' | 'email' | 'phone') => ({
    ...form.text(name),
    onSubmitEditing: onSubmit,
    autoComplete: 'off' as const,
    autoCorrect: false,
  });
  return (
    <>
      <TextField label="Name" autoCapitalize="words" {...text('displayName')} />
      <TextField
        label="Email"
        keyboardType="email-address"
        autoCapitalize="none"
        hint={
          values.email
            ? undefined
            : 'Needed only to invite them. Without one, send their plan as a link, a text or on paper.'
        }
        {...text('email')}
      />
      <TextField label="Phone" keyboardType="phone-pad" mono {...text('phone')} />
      <ChoiceField
        label="Role"
        options={ROLE_CHOICES}
        value={values.role}
        hint={ROLE_HINTS[values.role]}
        onChange={(role) => form.change({ role, ...(role !== 'manager' && { representedUserIds: [] }) })}
      />
      {values.role === 'manager' && (
        <PeopleField
          label="Represents"
          people={people.filter(({ role }) => role === 'crew')}
          {...form.choice('representedUserIds')}
        />
      )}
      <GroupsField known={[...groupsOf(people).keys()]} {...form.choice('groups')} />
    </>
  );
}
