import { useState, type ComponentProps, type ReactElement } from 'react';
import { PickerDrawer } from './PickerDrawer';
import { PickerField } from './PickerField';

export interface PickerOption {
  value: string;
  title: string;
  detail?: string;
}

interface Props extends Omit<ComponentProps<typeof PickerField>, 'onPress'> {
  searchLabel: string;
  /** The best match first, which Enter picks. */
  find: (search: string) => PickerOption[];
  onChange: (value: string) => void;
}

/** One of a list that is too long for chips. */
export function SearchPicker({ searchLabel, find, onChange, ...field }: Props): ReactElement {
  const [search, setSearch] = useState<string | null>(null);
  const found = search === null ? [] : find(search);
  const pick = (value: string): void => {
    onChange(value);
    setSearch(null);
  };
  const pickFirst = () => search !== '' && found[0] && pick(found[0].value);
  return (
    <>
      <PickerField {...field} onPress={() => setSearch('')} />
      {search !== null && (
        <PickerDrawer
          title={field.label}
          search={{ label: searchLabel, value: search, onChangeText: setSearch, onSubmitEditing: pickFirst }}
          found={found}
          rowOf={({ value, ...words }) => ({ ...words, onPress: () => pick(value) })}
          empty={{ title: `No ${field.label.toLowerCase()} found`, message: 'Try another spelling.' }}
          onClose={() => setSearch(null)}
        />
      )}
    </>
  );
}
