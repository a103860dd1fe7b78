import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '@/components/core';
import { useIsWide } from '@/hooks/ui/useIsWide';
import type { Search } from '@/hooks/ui/useSearch';
import { space } from '@/theme';

interface Props {
  search: Search<unknown>;
  searchLabel: string;
  /** The control that chooses which list is shown. */
  views?: ReactNode;
  children?: ReactNode;
}

/** A table's views, search and further tools: on one line on a desk, and stacked on a phone. */
export function DeskTools({ search, searchLabel, views, children }: Props): ReactElement {
  const wide = useIsWide();
  return (
    <View style={[styles.tools, wide && styles.line]}>
      {views}
      <SearchField
        label={searchLabel}
        value={search.text}
        onChangeText={search.setText}
        style={wide && styles.search}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { gap: space.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  search: { width: 320 },
});
