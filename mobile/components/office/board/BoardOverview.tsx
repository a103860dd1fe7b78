import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip, Cluster } from '@/components/core';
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

/** How ready the weekend is, and the way to each of its other screens. */
export function BoardOverview({ office, actions }: Props): ReactElement {
  const wide = useIsWide();
  const figures = <ReadinessStrip office={office} actions={actions} />;
  const tools = useWeekendTools(office.plan.weekend.id).map((tool) => (
    <Chip key={tool.label} bare={wide} {...tool} />
  ));

  return wide ? (
    <View style={styles.desk}>
      <View style={styles.deskFigures}>{figures}</View>
      <Cluster role="navigation" aria-label="Weekend tools" style={styles.deskTools}>
        {tools}
      </Cluster>
    </View>
  ) : (
    <View style={styles.phone}>
      <View style={styles.margins}>{figures}</View>
      <ScrollView
        horizontal
        role="navigation"
        aria-label="Weekend tools"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.margins, styles.phoneTools]}
      >
        {tools}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { flexDirection: 'row', alignItems: 'center', gap: space.gutter, paddingHorizontal: space.gutter },
  deskFigures: { flex: 4, minWidth: 480 },
  deskTools: { flex: 5, gap: 0 },
  phone: { gap: space.sm },
  margins: { paddingHorizontal: space.gutter },
  phoneTools: { gap: space.sm },
});
