import type { ComponentProps, ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Drawer, EmptyState, ListRow, SearchField } from '@/components/core';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { space } from '@/theme';

interface Props<Row> {
  title: string;
  search: ComponentProps<typeof SearchField>;
  found: readonly Row[];
  rowOf: (row: Row) => ComponentProps<typeof ListRow>;
  header?: ReactElement;
  empty?: ComponentProps<typeof EmptyState>;
  onClose: () => void;
}

/** A search field over the rows that it finds. */
export function PickerDrawer<Row>({
  search,
  found,
  rowOf,
  header,
  empty,
  ...drawer
}: Props<Row>): ReactElement {
  return (
    <Drawer open scroll={false} {...drawer}>
      <SearchField autoFocus={useIsWide()} {...search} />
      <FlatList
        data={found}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => <ListRow {...rowOf(item)} />}
        ListHeaderComponent={header}
        ListEmptyComponent={empty && <EmptyState {...empty} />}
        style={styles.toEdges}
      />
    </Drawer>
  );
}

const styles = StyleSheet.create({ toEdges: { marginHorizontal: -space.lg } });
