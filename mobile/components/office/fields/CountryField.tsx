import { countryName, searchCountries } from '@crew-travel/contract/venues/countries';
import type { ReactElement } from 'react';
import { SearchPicker } from '@/components/forms/SearchPicker';

interface Props {
  /** An ISO code, or '' for none. */
  value: string;
  onChange: (country: string) => void;
  error?: string;
  hint?: string;
}

export function CountryField({ value, ...field }: Props): ReactElement {
  return (
    <SearchPicker
      label="Country"
      icon="flag"
      shown={countryName(value)}
      placeholder="Choose a country"
      searchLabel="Search countries"
      find={(search) => searchCountries(search).map(({ code, name }) => ({ value: code, title: name }))}
      {...field}
    />
  );
}
