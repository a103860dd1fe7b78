import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Icon, Tappable } from '@/components/core';
import { useDayScroll } from '@/hooks/itinerary/useDayScroll';
import { useGrowingCount } from '@/hooks/ui/useGrowingCount';
import { useNow } from '@/hooks/ui/useNow';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import type { PlanLine } from '@/lib/itinerary/planLines';
import {
  firstRows,
  foldPast,
  isPast,
  nearDayText,
  rowCount,
  rowsFilling,
  timelineDays,
  type Day,
} from '@/lib/itinerary/timeline';
import { measure, PINNED_TEXT_SCALE, space, useTextScale } from '@/theme';
import { DayCard } from './DayCard';
import { DayStrip } from './DayStrip';
import { NextUpBar } from './NextUpBar';

/** The card's own padding: any further, and its first line would be cut. */
const SHRINKS_AFTER = space.md;
/** The least that the title, the strip, the card, a heading and the tabs take. */
const AROUND_ROWS = { usually: 370, withTicket: 450 };

interface Props {
  lines: PlanLine[];
  /** What Next up leads with, which may be another weekend's. */
  lead: PlanLine | undefined;
  marksNew: boolean;
  /** With large text, this and the strip of days scroll away, and leave the screen to the rows. */
  banner: ReactNode;
  card(isShrunk: boolean): ReactNode;
  /** `isClipped` once its top has scrolled out of sight. */
  notice(isClipped: boolean): ReactNode;
  onOpen(line: PlanLine): void;
}

/** The days from now on, under Next up. The card scrolls with them and leaves a bar behind. */
export function Timeline({ lines, lead, marksNew, banner, card, notice, onOpen }: Props): ReactElement {
  const nowMs = useNow();
  const { height } = useWindowDimensions();
  const pull = usePullToRefresh();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const cardHeight = useRef(0);
  const headHeight = useRef(0);
  const pinsStrip = useTextScale() <= PINNED_TEXT_SCALE;
  const covered = lead ? measure.touch : 0;
  const { dayInView, hasJumped, holdDay, measureDays, follow, jumpTo } = useDayScroll(
    scroller,
    content,
    covered,
  );
  const [isShrunk, setIsShrunk] = useState(false);
  const [isNoticeClipped, setIsNoticeClipped] = useState(false);
  const [unfoldedFrom, setUnfoldedFrom] = useState(Infinity);

  const days = useMemo(() => timelineDays(lines), [lines]);
  const shown = foldPast(days, nowMs, unfoldedFrom);
  const screenful = rowsFilling(
    shown,
    height - AROUND_ROWS[lead?.type === 'flight' ? 'withTicket' : 'usually'],
  );
  const drawnCount = useGrowingCount(rowCount(shown), screenful);
  const drawn = hasJumped ? shown : firstRows(shown, drawnCount);
  const currentZone = lines.find((line) => !isPast(line, nowMs))?.startZone;
  const lastFolded = days.findLastIndex((day) => !shown.includes(day));

  function onScroll(offset: number): void {
    const intoCard = offset - (pinsStrip ? 0 : headHeight.current);
    setIsShrunk(intoCard > SHRINKS_AFTER);
    setIsNoticeClipped(intoCard > Math.max(0, cardHeight.current - covered) + SHRINKS_AFTER);
    follow(offset);
  }

  function showDay(day: Day): void {
    setUnfoldedFrom(Math.min(unfoldedFrom, days.indexOf(day)));
    jumpTo(day.key);
  }

  function showNow(): void {
    setUnfoldedFrom(Infinity);
    jumpTo();
  }

  function restAfter({ key }: Day): Day['rows'][number]['gap'] {
    const gap = days[days.findIndex((day) => day.key === key) + 1]?.rows[0]?.gap;
    return gap?.kind === 'rest' ? gap : null;
  }

  const earlier = (
    <Tappable
      aria-label="Show earlier items"
      onPress={() => setUnfoldedFrom(lastFolded)}
      style={styles.earlier}
    >
      <AppText variant="noteStrong" tone="quiet">
        Earlier
      </AppText>
      <Icon name="chevron-up" size={14} tone="quiet" />
    </Tappable>
  );

  const strip = (
    <DayStrip
      days={days}
      chosen={dayInView ?? shown[0]?.key}
      marksNew={marksNew}
      nowMs={nowMs}
      onChoose={showDay}
      onNow={showNow}
    />
  );

  return (
    <>
      {pinsStrip && strip}
      <View style={styles.fill}>
        <ScrollView
          ref={scroller}
          testID="timeline"
          refreshControl={<RefreshControl {...pull} />}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y)}
          onContentSizeChange={measureDays}
        >
          <View ref={content} collapsable={false} style={styles.content}>
            {!pinsStrip && (
              <View
                style={styles.head}
                onLayout={({ nativeEvent }) => void (headHeight.current = nativeEvent.layout.height)}
              >
                {banner}
                <View style={styles.edgeToEdge}>{strip}</View>
              </View>
            )}
            <View onLayout={({ nativeEvent }) => void (cardHeight.current = nativeEvent.layout.height)}>
              {card(isShrunk)}
            </View>
            {notice(isNoticeClipped)}
            {drawn.map((day, index) => (
              <View
                key={day.key}
                ref={holdDay(day.key)}
                collapsable={false}
                // The last day needs room beneath it to reach the top.
                style={hasJumped && index === drawn.length - 1 && { minHeight: height - 4 * measure.touch }}
              >
                <DayCard
                  day={day}
                  near={nearDayText(day, currentZone, nowMs)}
                  action={index === 0 && lastFolded >= 0 ? earlier : undefined}
                  rest={restAfter(day) ?? undefined}
                  leadId={lead?.id}
                  marksNew={marksNew}
                  nowMs={nowMs}
                  onOpen={onOpen}
                />
              </View>
            ))}
          </View>
        </ScrollView>
        {lead && isShrunk && <NextUpBar line={lead} nowMs={nowMs} onPress={showNow} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: space.gutter, paddingBottom: space.gutter },
  head: { gap: space.xs },
  edgeToEdge: { marginHorizontal: -space.gutter },
  earlier: {
    minHeight: measure.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
});
