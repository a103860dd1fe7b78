import { FlashList } from '@shopify/flash-list';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, EmptyState, Note } from '@/components/core';
import { ReadState } from '@/components/loading/ReadState';
import type { Read } from '@/hooks/api/useRead';
import type { Search } from '@/hooks/ui/useSearch';
import { radius, space, usePalette } from '@/theme';
import { DESK_LIST } from './deskList';
import { columnSize, DeskRow, type Column } from './DeskRow';
import { useFitsColumns } from './useFitsColumns';

interface Props<Row> {
  search: Search<Row>;
  /** Fewer than the search has found, where there are other filters. */
  rows?: readonly Row[];
  /** Stands in for the rows until it has answered. */
  read?: Read<unknown>;
  keyOf: (row: Row) => string;
  columns: readonly Column<Row>[];
  /** The same row where there is no room for columns. */
  phoneRow: (row: Row) => ReactElement;
  onOpen?: (row: Row) => void;
  labelOf?: (row: Row) => string;
  actions?: { width: number; of: (row: Row) => ReactNode };
  rowTestID?: string;
  /** Stays over the table on a desk, and scrolls away with it on a phone. */
  tools: ReactNode;
  empty: ComponentProps<typeof EmptyState>;
  note?: string;
}

/** The Office's lists: a table on a desk and plain rows on a phone. Only what is in view is drawn. */
export function DeskTable<Row>({
  search,
  rows = search.found,
  read,
  keyOf,
  columns,
  phoneRow,
  onOpen,
  labelOf,
  actions,
  rowTestID,
  tools,
  empty,
  note,
}: Props<Row>): ReactElement {
  const palette = usePalette();
  const wide = useFitsColumns();
  const rule = { borderColor: palette.rule };
  const head = <View style={styles.tools}>{tools}</View>;

  const renderRow = ({ item: row, index }: { item: Row; index: number }): ReactElement => (
    <View
      style={[
        styles.row,
        rule,
        { backgroundColor: palette.card },
        !wide && styles.phoneRow,
        !wide && index === 0 && styles.first,
      ]}
    >
      {wide ? (
        <DeskRow
          row={row}
          columns={columns}
          onPress={onOpen && (() => onOpen(row))}
          label={labelOf?.(row)}
          actions={actions?.of(row)}
          actionsWidth={actions?.width}
          testID={rowTestID}
        />
      ) : (
        phoneRow(row)
      )}
    </View>
  );

  const clear = { label: 'Clear the search', onPress: () => search.setText('') };
  const nothing = search.text.trim()
    ? ({ icon: 'search', title: 'Nothing matches', action: clear } as const)
    : empty;
  const list = (
    <FlashList
      {...DESK_LIST}
      tabIndex={0}
      data={rows}
      keyExtractor={keyOf}
      renderItem={renderRow}
      ListHeaderComponent={wide ? null : head}
      ListEmptyComponent={read && !read.data ? <ReadState reads={[read]} /> : <EmptyState {...nothing} />}
      ListFooterComponent={note ? <Note style={wide ? styles.deskNote : styles.note}>{note}</Note> : null}
    />
  );
  if (!wide) return list;
  return (
    <>
      {head}
      <View style={[styles.box, rule]}>
        {rows.length > 0 && (
          <View
            aria-hidden
            style={[styles.row, styles.titles, rule, { paddingRight: space.lg + (actions?.width ?? 0) }]}
          >
            {columns.map((column) => (
              <AppText
                key={column.title}
                variant="label"
                numberOfLines={1}
                style={[columnSize(column), column.look === 'amount' && styles.right]}
              >
                {column.title}
              </AppText>
            ))}
          </View>
        )}
        {list}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tools: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.md },
  box: {
    flex: 1,
    marginHorizontal: space.gutter,
    marginBottom: space.md,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  titles: { flexDirection: 'row', gap: space.lg, paddingLeft: space.lg, paddingVertical: space.md },
  right: { textAlign: 'right' },
  row: { borderBottomWidth: 1 },
  // With a row's own padding, this makes up the screen's margin.
  phoneRow: { paddingHorizontal: space.gutter - space.lg },
  first: { borderTopWidth: 1 },
  note: { padding: space.gutter },
  deskNote: { padding: space.lg },
});
