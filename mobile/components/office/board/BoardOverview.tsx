import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/core';
import type { Board } from '@/hooks/board/useBoard';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { space } from '@/theme';
import { ReadinessStrip } from './ReadinessStrip';
import { useWeekendTools } from './useWeekendTools';

/** A phone shows the screens of everyday work. The rest are under Tools. */
const EVERYDAY_GROUPS = 2;

export function BoardOverview({ board }: { board: Board }): ReactElement {
  const wide = useIsWide();
  const groups = useWeekendTools(board.office.plan.weekend.id).slice(0, EVERYDAY_GROUPS);
  return (
    <View style={styles.overview}>
      <View style={styles.margins}>
        <ReadinessStrip office={board.office} actions={board.actions} />
      </View>
      {!wide && (
        <ScrollView
          horizontal
          role="navigation"
          aria-label="Weekend tools"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={[styles.margins, styles.overview]}
        >
          {groups.flatMap(({ tools }) => tools.map((tool) => <Chip key={tool.label} {...tool} />))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: space.sm },
  margins: { paddingHorizontal: space.gutter },
});
