import type { NavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { isInOffice } from '@/lib/navigation/officeStack';
import { lazyScreen } from './lazyScreen';

const Sidebar = lazyScreen('OfficeSidebar', () => null);

/** Stands around the whole stack, so that the Office's sidebar stays while its screens change. */
export function RootLayout({
  state,
  children,
}: {
  state: NavigationState;
  children: ReactNode;
}): ReactElement {
  const wide = useIsWide();
  return (
    <View style={styles.window}>
      {wide && isInOffice(state.routes) && <Sidebar state={state} />}
      <View style={styles.screens}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1 },
});
