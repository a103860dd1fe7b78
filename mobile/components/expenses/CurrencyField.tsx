import { searchCurrencies } from '@crew-travel/contract/paperwork/currencies';
import type { ReactElement } from 'react';
import { SearchPicker, type PickerOption } from '@/components/forms/SearchPicker';

interface Props {
  value: string;
  onChange: (currency: string) => void;
  error?: string;
  /** Listed first. */
  likely: (string | undefined)[];
}

export function CurrencyField({ value, likely, ...field }: Props): ReactElement {
  const find = (search: string): PickerOption[] =>
    searchCurrencies(search)
      .sort((one, other) => Number(likely.includes(other.code)) - Number(likely.includes(one.code)))
      .map(({ code, name }) => ({ value: code, title: code, detail: name }));
  return (
    <SearchPicker
      label="Currency"
      icon="receipt"
      shown={value}
      placeholder="Choose"
      searchLabel="Search currencies"
      find={find}
      {...field}
    />
  );
}
