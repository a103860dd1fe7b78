import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DESK_FRAME } from '@/components/office/tables/deskFrame';
import { PlanFrame } from '@/components/office/drafts/PlanFrame';
import { useBoard } from '@/hooks/board/useBoard';
import { useBoardLink, type BoardLink } from '@/hooks/board/useBoardLink';
import { useIsWide } from '@/hooks/ui/useIsWide';
import type { OfficeView } from '@/lib/office/officeView';
import { radius, space, usePalette } from '@/theme';
import { BoardButtons } from './BoardButtons';
import { BoardEmpty } from './BoardEmpty';
import { BoardOverview } from './BoardOverview';
import { BoardPanels } from './BoardPanels';
import { BoardToolbar } from './BoardToolbar';
import { DayList } from './DayList';
import { PeopleGrid } from './PeopleGrid';
import { SelectionBar } from './SelectionBar';
import { dateText } from '@/lib/time/formats';

export function WeekendBoard({ office, link }: { office: OfficeView; link: BoardLink }): ReactElement {
  const palette = usePalette();
  const wide = useIsWide();
  const { weekend, items } = office.plan;
  const board = useBoard(office);
  const { view, selection, cursorId, actions, listed, deleted, settledFilter } = board;
  useBoardLink(link, items, actions);

  const overview = <BoardOverview office={office} actions={actions} />;
  const empty = <BoardEmpty board={board} />;
  const dates = `${dateText(weekend.startDate)} – ${dateText(weekend.endDate)}`;

  return (
    <PlanFrame
      weekendId={weekend.id}
      {...DESK_FRAME}
      title={weekend.name}
      label={wide ? ['Board', weekend.venue, dates, weekend.timezone].filter(Boolean).join(' · ') : 'Board'}
      actions={<BoardButtons board={board} />}
      footer={board.selected.length > 0 && <SelectionBar board={board} />}
    >
      {wide && overview}
      <BoardToolbar board={board} />
      <View style={[styles.table, wide && [styles.boxed, { borderColor: palette.rule }]]}>
        {view === 'days' ? (
          <DayList
            // The list does not move its pinned day when it gains a header.
            key={String(wide)}
            office={office}
            items={listed}
            deleted={deleted}
            selection={selection}
            cursorId={cursorId}
            actions={actions}
            header={wide ? null : overview}
            empty={empty}
          />
        ) : (
          <PeopleGrid office={office} filter={settledFilter} actions={actions} empty={empty} />
        )}
      </View>
      <BoardPanels board={board} />
    </PlanFrame>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1, overflow: 'hidden' },
  boxed: {
    marginHorizontal: space.gutter,
    marginBottom: space.xs,
    borderWidth: 1,
    borderRadius: radius.card,
  },
});
