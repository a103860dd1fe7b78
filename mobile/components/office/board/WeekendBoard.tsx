import type { ReactElement } from 'react';
import { dotted } from '@crew-travel/contract/text/dotted';
import { StyleSheet, View } from 'react-native';
import { DESK_FRAME } from '@/components/office/tables/deskFrame';
import { PlanFrame } from '@/components/office/drafts/PlanFrame';
import { useBoard } from '@/hooks/board/useBoard';
import { useBoardLink, type BoardLink } from '@/hooks/board/useBoardLink';
import { useIsWide } from '@/hooks/ui/useIsWide';
import type { OfficeView } from '@/lib/office/officeView';
import { radius, space, usePalette } from '@/theme';
import { BoardButtons } from './BoardButtons';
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
  useBoardLink(link, items, board.actions);

  const dates = `${dateText(weekend.startDate)} – ${dateText(weekend.endDate)}`;

  return (
    <PlanFrame
      weekendId={weekend.id}
      {...DESK_FRAME}
      title={weekend.name}
      label={wide ? dotted('Board', weekend.venue, dates, weekend.timezone) : 'Board'}
      actions={<BoardButtons board={board} />}
      footer={board.selected.length > 0 && <SelectionBar board={board} />}
    >
      {wide && <BoardOverview board={board} />}
      <BoardToolbar board={board} />
      <View style={[styles.table, wide && [styles.boxed, { borderColor: palette.rule }]]}>
        {/* The list does not move its pinned day when it gains a header. */}
        {board.view === 'days' ? <DayList key={String(wide)} board={board} /> : <PeopleGrid board={board} />}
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
