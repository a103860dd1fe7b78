import type { PlanItem } from '@crew-travel/contract/plan';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import type { BoardActions } from '@/hooks/board/useBoardState';
import { useIsWide } from '@/hooks/useIsWide';
import { rowsByDay, type BoardRow } from '@/lib/board/boardRows';
import type { OfficeView } from '@/lib/office/officeView';
import { peopleDescriber } from '@/lib/office/peopleWords';
import { BoardDayHeading } from './BoardDayHeading';
import { BoardItemRow } from './BoardItemRow';

const NOTHING_SELECTED: ReadonlySet<string> = new Set();
const PLACE_NOT_HELD = { disabled: true };

interface Props {
  office: OfficeView;
  items: PlanItem[];
  selection: ReadonlySet<string> | null;
  cursorId: string | null;
  actions: BoardActions;
  header: ReactElement | null;
  empty: ReactElement;
}

export function DayList({ office, items, selection, cursorId, actions, header, empty }: Props): ReactElement {
  const wide = useIsWide();
  const list = useRef<FlashListRef<BoardRow>>(null);
  const rows = rowsByDay(items);
  const describe = peopleDescriber(office.people);
  const liveItems = new Map(office.live.items.map((item) => [item.id, item]));
  const weekendZone = office.plan.weekend.timezone;

  const bringIntoView = useEffectEvent((itemId: string | null) => {
    const index = rows.findIndex(({ key }) => key === itemId);
    const visible = index >= 0 && list.current?.computeVisibleIndices();
    if (visible && (index <= visible.startIndex + 1 || index >= visible.endIndex)) {
      void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
    }
  });
  useEffect(() => bringIntoView(cursorId), [cursorId]);

  const renderRow = ({ item: row }: { item: BoardRow }): ReactElement => {
    if ('day' in row) {
      return (
        <BoardDayHeading
          day={row.day}
          items={row.items}
          selection={selection ?? (wide ? NOTHING_SELECTED : null)}
          actions={actions}
        />
      );
    }
    const { item } = row;
    const live = liveItems.get(item.id);
    return (
      <BoardItemRow
        item={item}
        audience={describe(item.assigneeIds)}
        weekendZone={weekendZone}
        wide={wide}
        selecting={selection !== null}
        selected={selection?.has(item.id) ?? false}
        underCursor={item.id === cursorId}
        inDraft={live === item ? undefined : live ? 'edited' : 'new'}
        flightState={office.flightStatusByItem[item.id]?.status}
        actions={actions}
      />
    );
  };

  return (
    <FlashList
      ref={list}
      testID="board-days"
      data={rows}
      renderItem={renderRow}
      keyExtractor={({ key }) => key}
      getItemType={(row) => ('day' in row ? 'day' : 'item')}
      stickyHeaderIndices={rows.flatMap((row, index) => ('day' in row ? index : []))}
      maintainVisibleContentPosition={PLACE_NOT_HELD}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
    />
  );
}
