import { weekdayInWords } from '@crew-travel/contract/time/dateWords';
import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Tappable } from '@/components/core';
import { isPast, type Day } from '@/lib/itinerary/timeline';
import { longDateText } from '@/lib/time/formats';
import { PINNED_TEXT_SCALE, measure, radius, space, usePalette } from '@/theme';

const DAYS_BEFORE_CHOSEN = 2;

interface Props {
  days: Day[];
  chosen: string | undefined;
  marksNew: boolean;
  nowMs: number;
  onChoose(day: Day): void;
  onNow(): void;
}

export function DayStrip({ days, chosen, marksNew, nowMs, onChoose, onNow }: Props): ReactElement {
  const palette = usePalette();
  const { width } = useWindowDimensions();
  const strip = useRef<ScrollView>(null);
  const firstShown = Math.max(0, days.findIndex(({ key }) => key === chosen) - DAYS_BEFORE_CHOSEN);
  const scrolledTo = useRef(0);
  useEffect(() => {
    if (scrolledTo.current === 0 && firstShown === 0) return;
    scrolledTo.current = firstShown;
    strip.current?.scrollTo({ x: firstShown * measure.touch, animated: false });
  }, [firstShown, width]);

  return (
    <View style={styles.strip}>
      <ScrollView ref={strip} horizontal showsHorizontalScrollIndicator={false}>
        {days.map((day) => {
          const isChosen = day.key === chosen;
          const isOver = day.rows.every(({ line }) => isPast(line, nowMs));
          const isChanged = day.rows.some(({ line: { mark } }) => mark && (marksNew || mark !== 'new'));
          return (
            <Tappable
              key={day.key}
              aria-label={`${longDateText(day.date)}${isChanged ? ', changed' : ''}${isChosen ? ', shown' : ''}`}
              onPress={() => onChoose(day)}
              style={[styles.day, isChosen && { backgroundColor: palette.card, borderColor: palette.ink }]}
            >
              <AppText variant="monoNote" tone="quiet" maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
                {weekdayInWords(day.date)}
              </AppText>
              <View style={[styles.date, isChanged && { backgroundColor: palette.amber }]}>
                <AppText
                  variant="mono"
                  tone={isChanged ? 'onAmber' : isOver && !isChosen ? 'quiet' : 'ink'}
                  maxFontSizeMultiplier={PINNED_TEXT_SCALE}
                  style={styles.number}
                >
                  {Number(day.date.slice(8))}
                </AppText>
              </View>
            </Tappable>
          );
        })}
      </ScrollView>
      <Tappable onPress={onNow} style={styles.now}>
        <View style={[styles.pill, { backgroundColor: palette.well }]}>
          <AppText variant="noteStrong" maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
            Now
          </AppText>
        </View>
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: 6 },
  day: {
    width: measure.touch,
    minHeight: measure.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.tile,
  },
  number: { lineHeight: 18 },
  date: { minWidth: 28, alignItems: 'center', borderRadius: radius.round },
  now: { minHeight: measure.touch, justifyContent: 'center' },
  pill: { minHeight: 36, justifyContent: 'center', paddingHorizontal: 14, borderRadius: radius.round },
});
