import type { Person } from '@crew-travel/contract/people/people';
import type { PlanItem } from '@crew-travel/contract/plan/plan';
import { useState, type ReactElement } from 'react';
import { peopleDescriber } from '@/lib/office/peopleWords';
import { PeoplePicker } from './PeoplePicker';
import { PickerField } from '@/components/forms/PickerField';

interface Props {
  label: string;
  people: readonly Person[];
  value: readonly string[];
  onChange: (userIds: string[]) => void;
  single?: boolean;
  canAdd?: boolean;
  partyIds?: ReadonlySet<string>;
  items?: readonly PlanItem[];
  detailOf?: (person: Person) => string | undefined;
  error?: string | null;
  hint?: string;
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
