import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useContext, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Tappable } from '@/components/core';
import { usePlanNews } from '@/hooks/itinerary/usePlanNews';
import { WeekendIdContext } from '@/hooks/navigation/useWeekendId';
import { useScope } from '@/hooks/session/useScope';
import { gravestNews, PLAN_NEWS } from '@/lib/trips/planNews';
import { PINNED_TEXT_SCALE, measure, radius, space, usePalette } from '@/theme';

/** Leads to a change that the screen does not show itself. The weekend list has chips, and an itinerary its own notice. */
export function PlanNewsBar(): ReactElement | null {
  const palette = usePalette();
  const navigation = useNavigation();
  const screen: string = useRoute().name;
  const isFocused = useIsFocused();
  const openWeekendId = useContext(WeekendIdContext);
  const waiting = usePlanNews([useScope()]).filter(
    ({ weekend, news }) =>
      news !== PLAN_NEWS.new && !(screen === 'Itinerary' && weekend.id === openWeekendId),
  );
  const gravest = gravestNews(waiting.map(({ news }) => news));
  const first = waiting.find(({ news }) => news === gravest);
  if (!first || !isFocused || screen === 'Weekends') return null;

  const { weekend, news } = first;
  const isGrave = news.tone === 'red';
  const tone = isGrave ? 'red' : 'ink';
  return (
    <Tappable
      testID="plan-news"
      aria-live="polite"
      onPress={() =>
        navigation.navigate('Weekend', { weekendId: weekend.id, screen: 'Itinerary' }, { pop: true })
      }
      style={[styles.bar, { backgroundColor: isGrave ? palette.redWash : palette.amberWash }]}
    >
      <Icon name={isGrave ? 'warning' : 'alert-circle'} tone={tone} />
      <AppText
        variant="noteStrong"
        tone={tone}
        numberOfLines={2}
        maxFontSizeMultiplier={PINNED_TEXT_SCALE}
        style={styles.words}
      >
        {news.label} · {weekend.name}
        {waiting.length > 1 && `, and ${waiting.length - 1} more`}
      </AppText>
      <Icon name="chevron-forward" size={16} tone={tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: measure.touch,
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.tile,
  },
  words: { flex: 1, paddingVertical: space.xs },
});
