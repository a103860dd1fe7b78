import { countryName, searchCountries } from '@crew-travel/contract/venues/countries';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Drawer, EmptyState, ListRow, SearchField } from '@/components/core';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { space } from '@/theme';
import { PickerField } from './PickerField';

interface Props {
  /** An ISO code, or '' for none. */
  value: string;
  onChange: (country: string) => void;
  error?: string;
  hint?: string;
}

export function CountryField({ value, onChange, error, hint }: Props): ReactElement {
  const wide = useIsWide();
  const [search, setSearch] = useState<string | null>(null);
  const found = search === null ? [] : searchCountries(search);
  const pick = (code: string): void => {
    onChange(code);
    setSearch(null);
  };
  return (
    <>
      <PickerField
        label="Country"
        icon="flag"
        shown={countryName(value)}
        placeholder="Choose a country"
        error={error}
        hint={hint}
        onPress={() => setSearch('')}
      />
      {search !== null && (
        <Drawer open scroll={false} title="Country" onClose={() => setSearch(null)}>
          <SearchField
            label="Search countries"
            autoFocus={wide}
            value={search}
            onChangeText={setSearch}
            onSubmitEditing={() => search !== '' && found[0] && pick(found[0].code)}
          />
          <FlatList
            data={found}
            keyExtractor={({ code }) => code}
            keyboardShouldPersistTaps="handled"
            renderItem={({ item }) => <ListRow title={item.name} onPress={() => pick(item.code)} />}
            style={styles.toEdges}
            ListEmptyComponent={<EmptyState title="No country found" message="Try its English name." />}
          />
        </Drawer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toEdges: { marginHorizontal: -space.lg },
});
