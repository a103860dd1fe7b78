import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Tappable } from '@/components/core';
import { measure, space } from '@/theme';

export interface Column<Row> {
  title: string;
  /** A fixed width, or else a share of what is left. */
  width?: number;
  flex?: number;
  /** How a cell that is plain text is set. */
  look?: keyof typeof LOOKS;
  cell: (row: Row) => ReactNode;
}

interface Props<Row> {
  row: Row;
  columns: readonly Column<Row>[];
  onPress?: () => void;
  label?: string;
  /** Buttons at the end, outside the row's own tap target. */
  actions?: ReactNode;
  actionsWidth?: number;
  testID?: string;
}

const LOOKS = {
  name: { variant: 'strong' },
  plain: { variant: 'note' },
  quiet: { variant: 'note', tone: 'quiet' },
  code: { variant: 'monoNote' },
  amount: { variant: 'mono', style: { textAlign: 'right' } },
} as const;

export function columnSize({
  width,
  flex = 1,
}: {
  width?: number;
  flex?: number;
}): { width: number } | { flex: number } {
  return width ? { width } : { flex };
}

/** One dense line of a table on a desk. */
export function DeskRow<Row>({
  row,
  columns,
  onPress,
  label,
  actions,
  actionsWidth,
  testID,
}: Props<Row>): ReactElement {
  const cells = columns.map((column) => {
    const content = column.cell(row);
    return (
      <View key={column.title} style={columnSize(column)}>
        {typeof content === 'string' ? (
          <AppText {...LOOKS[column.look ?? 'plain']}>{content}</AppText>
        ) : (
          content
        )}
      </View>
    );
  });
  return (
    <View testID={testID} style={styles.row}>
      {onPress ? (
        <Tappable feedback="wash" aria-label={label} onPress={onPress} style={styles.cells}>
          {cells}
        </Tappable>
      ) : (
        <View style={styles.cells}>{cells}</View>
      )}
      {actionsWidth ? <View style={[styles.actions, { width: actionsWidth }]}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  cells: {
    flex: 1,
    minHeight: measure.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: 6,
  },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', paddingRight: space.sm },
});
