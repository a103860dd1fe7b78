import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/core';
import type { BoardActions } from '@/hooks/board/useBoardState';
import { useIsWide } from '@/hooks/ui/useIsWide';
import type { OfficeView } from '@/lib/office/officeView';
import { space } from '@/theme';
import { ReadinessStrip } from './ReadinessStrip';
import { useWeekendTools } from './useWeekendTools';

interface Props {
  office: OfficeView;
  actions: BoardActions;
}

/** A phone shows the screens of everyday work. The rest are under Tools. */
const EVERYDAY_GROUPS = 2;

export function BoardOverview({ office, actions }: Props): ReactElement {
  const wide = useIsWide();
  const groups = useWeekendTools(office.plan.weekend.id).slice(0, EVERYDAY_GROUPS);
  return (
    <View style={styles.overview}>
      <View style={styles.margins}>
        <ReadinessStrip office={office} actions={actions} />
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
