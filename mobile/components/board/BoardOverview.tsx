import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { Chip, Cluster, FigureStrip, type StripFigure } from '@/components/core';
import type { BoardActions } from '@/hooks/board/useBoardState';
import { useIsWide } from '@/hooks/useIsWide';
import { readinessOf } from '@/lib/board/boardRows';
import type { OfficeView } from '@/lib/office/officeView';
import { space } from '@/theme';

const TOOLS = [
  { label: 'Rooms', icon: 'bed', route: 'OfficeRooms' },
  { label: 'Import', icon: 'download', route: 'OfficeImport' },
  { label: 'Check', icon: 'shield-checkmark', route: 'OfficeCheck' },
  { label: 'Who has the plan', icon: 'checkmark-done', route: 'OfficeReceipts' },
  { label: 'History', icon: 'time', route: 'OfficeHistory' },
  { label: 'Documents', icon: 'ticket', route: 'OfficeDocuments' },
  { label: 'Chat', icon: 'chatbubble', route: 'Weekend' },
  { label: 'Swap a person', icon: 'swap-horizontal', route: 'OfficeSwap' },
  { label: 'Export', icon: 'share', route: 'OfficeExport' },
  { label: 'Copy weekend', icon: 'copy', route: 'OfficeCopy' },
  { label: 'Edit weekend', icon: 'create', route: 'OfficeWeekend' },
] as const;

interface Props {
  office: OfficeView;
  actions: BoardActions;
}

/** How ready the weekend is, and the way to each of its other screens. */
export function BoardOverview({ office, actions }: Props): ReactElement {
  const wide = useIsWide();
  const navigation = useNavigation();
  const weekendId = office.plan.weekend.id;
  const { party, withNoItem, withBed } = readinessOf(office.plan);

  const go = (route: (typeof TOOLS)[number]['route']): void => {
    if (route === 'Weekend') navigation.navigate(route, { weekendId, screen: 'Chat' });
    else if (route === 'OfficeImport') navigation.navigate(route, { weekendId, kind: 'itinerary' });
    else navigation.navigate(route, { weekendId });
  };

  const figures: StripFigure[] = [
    { label: 'Party', value: party, onPress: () => actions.show('people', {}) },
    {
      label: 'No items',
      value: withNoItem,
      attention: withNoItem > 0,
      onPress: () => actions.show('people', { gapsOnly: true }),
    },
    ...(wide ? [{ label: 'With a bed', value: withBed, onPress: () => go('OfficeRooms') }] : []),
  ];

  const tools = TOOLS.map(({ label, icon, route }) => (
    <Chip key={route} label={label} icon={icon} onPress={() => go(route)} />
  ));

  return wide ? (
    <View style={styles.desk}>
      <View style={styles.deskFigures}>
        <FigureStrip figures={figures} />
      </View>
      <Cluster role="navigation" aria-label="Weekend tools" style={styles.deskTools}>
        {tools}
      </Cluster>
    </View>
  ) : (
    <View style={styles.phone}>
      <View style={styles.margins}>
        <FigureStrip figures={figures} />
      </View>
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
  deskTools: { flex: 5, rowGap: 0 },
  phone: { gap: space.sm },
  margins: { paddingHorizontal: space.gutter },
  phoneTools: { gap: space.sm },
});
