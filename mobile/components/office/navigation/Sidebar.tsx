import { CommonActions, type NavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAttention } from '@/hooks/api/useAttention';
import { useActing } from '@/hooks/session/useActing';
import { useSidebarWidths } from '@/hooks/ui/useSidebarWidths';
import { navigationRef } from '@/lib/navigation/navigationRef';
import { isAt, stackLeadingTo, weekendIdOf } from '@/lib/navigation/officeStack';
import { space, usePalette } from '@/theme';
import { OFFICE_HOME, type Place } from './places';
import { SidebarLink } from './SidebarLink';
import { useWaiting } from './useWaiting';
import { WeekendLinks } from './WeekendLinks';

/** The team's screens in a rail and, beside it, those of the weekend in hand. */
export default function Sidebar({ state }: { state: NavigationState }): ReactElement | null {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { rail, weekend, hasLabels } = useSidebarWidths();
  const waiting = useWaiting();
  const pressing = useAttention().data?.filter(({ urgency }) => urgency === 'now' || urgency === 'soon');
  const current = state.routes[state.index];
  const weekendId = weekendIdOf(current);
  if (useActing().readOnly) return null;

  function go(place: Place): void {
    const routes = stackLeadingTo(state.routes, place);
    navigationRef.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
  }
  const linkTo = (place: Place) => ({ place, isCurrent: isAt(current, place), onPress: () => go(place) });
  const column = (width: number) => [styles.column, { width, borderColor: palette.rule }];
  const edges = { paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left };

  return (
    <View style={[styles.sidebar, edges, { backgroundColor: palette.card }]}>
      {(hasLabels || !weekendId) && (
        <ScrollView
          role="navigation"
          aria-label="Office"
          style={column(rail)}
          contentContainerStyle={[styles.links, styles.tiles]}
        >
          <SidebarLink look="tile" count={pressing?.length} {...linkTo(OFFICE_HOME)} />
          {waiting.map(({ place, count }) => (
            <SidebarLink key={place.label} look="tile" count={count} {...linkTo(place)} />
          ))}
        </ScrollView>
      )}
      {weekendId && (
        <ScrollView
          role="navigation"
          aria-label="Weekend tools"
          style={column(weekend)}
          contentContainerStyle={styles.links}
        >
          {!hasLabels && <SidebarLink look="icon" count={pressing?.length} {...linkTo(OFFICE_HOME)} />}
          <WeekendLinks weekendId={weekendId} hasLabels={hasLabels} linkTo={linkTo} />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { flexDirection: 'row' },
  column: { flexGrow: 0, borderRightWidth: 1 },
  links: { paddingHorizontal: 6, paddingVertical: space.md },
  tiles: { gap: space.xs },
});
