import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/core';
import { ListCell } from '@/components/core/ListCell';
import { useNow } from '@/hooks/ui/useNow';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import type { PlanLine } from '@/lib/itinerary/planLines';
import { isPast, nearDayText, rowAtNow, timelineRows, type TimelineRow } from '@/lib/itinerary/timeline';
import { space } from '@/theme';
import { DayHeading } from './DayHeading';
import { GapLine } from './GapLine';
import { ItemRow } from './ItemRow';

interface Props {
  lines: PlanLine[];
  /** Scrolls with the list where it cannot be pinned. The list then starts at now, with the past folded away. */
  head?: ReactElement;
  onOpen(line: PlanLine): void;
}

function openingRow(rows: TimelineRow[], nowRow: number): number | undefined {
  const row = rows[nowRow];
  if (row?.kind !== 'line' || nowRow <= 1) return undefined;
  return row.startsDay ? nowRow - 1 : nowRow;
}

export default function Timeline({ lines, head, onOpen }: Props): ReactElement {
  const nowMs = useNow();
  const [showsPast, setShowsPast] = useState(!head);
  const folded = showsPast
    ? 0
    : Math.max(
        0,
        lines.findIndex((line) => !isPast(line, nowMs)),
      );
  const rows = useMemo(() => timelineRows(lines.slice(folded)), [lines, folded]);
  const headings = useMemo(() => rows.flatMap((row, index) => (row.kind === 'day' ? [index] : [])), [rows]);
  const nowRow = rowAtNow(rows, nowMs);
  const currentZone = lines.find((line) => !isPast(line, nowMs))?.startZone;
  const [opensAt] = useState(() => openingRow(rows, nowRow));

  return (
    <FlashList
      {...usePullToRefresh()}
      testID="timeline"
      CellRendererComponent={ListCell}
      data={rows}
      extraData={nowMs}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      stickyHeaderIndices={headings}
      initialScrollIndex={opensAt}
      ListHeaderComponent={
        head && (
          <>
            {head}
            {folded > 0 && (
              <ActionButton
                compact
                kind="quiet"
                label="Show earlier items"
                onPress={() => setShowsPast(true)}
              />
            )}
          </>
        )
      }
      contentContainerStyle={styles.content}
      renderItem={({ item: row, index, target }) =>
        row.kind === 'day' ? (
          <View aria-hidden={target === 'StickyHeader'}>
            <DayHeading date={row.date} near={nearDayText(row, currentZone ?? row.zone, nowMs)} />
          </View>
        ) : (
          <View style={styles.row}>
            {(!row.startsDay || row.gap !== '') && (
              <GapLine gap={row.gap} isNow={index === nowRow && !row.line.step.connection} />
            )}
            <ItemRow line={row.line} nowMs={nowMs} onOpen={onOpen} />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.gutter },
  content: { paddingBottom: space.gutter },
});
