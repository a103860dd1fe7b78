import { passCountInWords, passCounts } from '@crew-travel/contract/paperwork/passes';
import { listInWords } from '@crew-travel/contract/text/counts';
import { sameValue } from '@crew-travel/contract/common/sameValue';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useMemo, useRef, type ReactElement } from 'react';
import { DESK_LIST } from '@/components/office/tables/deskList';
import { useWeekendDocuments } from '@/hooks/api/useDocuments';
import { useDraftActions } from '@/hooks/api/useDraft';
import type { Board } from '@/hooks/board/useBoard';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { rowsByDay, type BoardRow } from '@/lib/board/boardRows';
import { peopleDescriber } from '@/lib/office/peopleWords';
import { BoardDayHeading } from './BoardDayHeading';
import { BoardEmpty } from './BoardEmpty';
import { BoardItemRow } from './BoardItemRow';
import { BoardOverview } from './BoardOverview';
import { DeletedItemRow } from './DeletedItemRow';

const NAMES_WITHOUT_PASS = 6;
const NOTHING_SELECTED: ReadonlySet<string> = new Set();

export function DayList({ board }: { board: Board }): ReactElement {
  const { office, listed: items, deleted, selection, cursorId, actions } = board;
  const wide = useIsWide();
  const list = useRef<FlashListRef<BoardRow>>(null);
  const { restore, busy } = useDraftActions(office);
  const rows = useMemo(() => rowsByDay(items), [items]);
  const describe = useMemo(() => peopleDescriber(office.people, office.partyIds), [office]);
  const liveItems = useMemo(() => new Map(office.live.items.map((item) => [item.id, item])), [office]);
  const documents = useWeekendDocuments(office.plan.weekend.id).data;
  const passes = useMemo(() => passCounts(office.plan.items, documents ?? []), [office, documents]);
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
          items={row.items.filter((item) => !deleted.has(item))}
          selection={selection ?? (wide ? NOTHING_SELECTED : null)}
          actions={actions}
        />
      );
    }
    const { item } = row;
    if (deleted.has(item))
      return <DeletedItemRow item={item} wide={wide} busy={busy} onRestore={() => void restore(item.id)} />;
    const live = liveItems.get(item.id);
    const passCount = passes.get(item.id);
    return (
      <BoardItemRow
        item={item}
        audience={describe(item.assigneeIds)}
        weekendZone={weekendZone}
        wide={wide}
        selecting={selection !== null}
        selected={selection?.has(item.id) ?? false}
        underCursor={item.id === cursorId}
        inDraft={live ? (live === item || sameValue(live, item) ? undefined : 'edited') : 'new'}
        passes={passCount && passCountInWords(passCount)}
        withoutPass={listInWords((passCount?.missingIds ?? []).map(office.nameOf).sort(), NAMES_WITHOUT_PASS)}
        flight={office.flightStatusByItem[item.id]}
        actions={actions}
      />
    );
  };

  return (
    <FlashList
      {...DESK_LIST}
      ref={list}
      testID="board-days"
      data={rows}
      renderItem={renderRow}
      keyExtractor={({ key }) => key}
      getItemType={(row) => ('day' in row ? 'day' : deleted.has(row.item) ? 'deleted' : 'item')}
      stickyHeaderIndices={rows.flatMap((row, index) => ('day' in row ? index : []))}
      ListHeaderComponent={wide ? null : <BoardOverview board={board} />}
      ListEmptyComponent={<BoardEmpty board={board} />}
    />
  );
}
