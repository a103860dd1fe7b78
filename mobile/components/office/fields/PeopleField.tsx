import { useState, type ReactElement } from 'react';
import type { FieldWords } from '@/components/core';
import { peopleDescriber } from '@/lib/office/peopleWords';
import { PeoplePicker, type PeopleOnOffer } from './PeoplePicker';
import { PickerField } from '@/components/forms/PickerField';

interface Props extends FieldWords, PeopleOnOffer {
  value: readonly string[];
  onChange: (userIds: string[]) => void;
}

export function PeopleField({ label, value, onChange, error, hint, ...picker }: Props): ReactElement {
  const [picking, setPicking] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        icon={picker.single ? 'person' : 'people'}
        shown={peopleDescriber(picker.people, picker.partyIds)(value)}
        placeholder={picker.single ? 'Choose a person' : 'Choose people'}
        error={error}
        hint={hint}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <PeoplePicker
          {...picker}
          title={label}
          selectedIds={value}
          onClose={() => setPicking(false)}
          onDone={(userIds) => {
            onChange(userIds);
            setPicking(false);
          }}
        />
      )}
    </>
  );
}
