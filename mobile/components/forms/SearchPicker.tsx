import { useState, type ComponentProps, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Drawer, EmptyState, ListRow, SearchField } from '@/components/core';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { space } from '@/theme';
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
  const wide = useIsWide();
  const [search, setSearch] = useState<string | null>(null);
  const found = search === null ? [] : find(search);
  const pick = (value: string): void => {
    onChange(value);
    setSearch(null);
  };
  return (
    <>
      <PickerField {...field} onPress={() => setSearch('')} />
      {search !== null && (
        <Drawer open scroll={false} title={field.label} onClose={() => setSearch(null)}>
          <SearchField
            label={searchLabel}
            autoFocus={wide}
            value={search}
            onChangeText={setSearch}
            onSubmitEditing={() => search !== '' && found[0] && pick(found[0].value)}
          />
          <FlatList
            data={found}
            keyExtractor={({ value }) => value}
            keyboardShouldPersistTaps="handled"
            renderItem={({ item: { value, title, detail } }) => (
              <ListRow title={title} detail={detail} onPress={() => pick(value)} />
            )}
            style={styles.toEdges}
            ListEmptyComponent={
              <EmptyState title={`No ${field.label.toLowerCase()} found`} message="Try another spelling." />
            }
          />
        </Drawer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toEdges: { marginHorizontal: -space.lg },
});
