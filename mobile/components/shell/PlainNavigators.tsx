import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StackRouter, TabRouter, useNavigationBuilder } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A screen that is not in front stays mounted, and so keeps what was typed into it. */
function Scene({ isInFront, children }: { isInFront: boolean; children: ReactNode }): ReactElement {
  return (
    <View aria-hidden={!isInFront} style={isInFront ? StyleSheet.absoluteFill : styles.hidden}>
      {children}
    </View>
  );
}

export function PlainStack(options: { children: ReactNode }): ReactNode {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, options);
  return render(
    state.routes.map(({ key }, index) => (
      <Scene key={key} isInFront={index === state.index}>
        {descriptors[key]?.render()}
      </Scene>
    )),
  );
}

interface TabsProps {
  children: ReactNode;
  tabBar(props: BottomTabBarProps): ReactNode;
}

/** A tab is mounted when it is first opened. */
export function PlainTabs({ tabBar, ...options }: TabsProps): ReactNode {
  const { state, descriptors, navigation, render } = useNavigationBuilder(TabRouter, options);
  const insets = useSafeAreaInsets();
  const [opened, setOpened] = useState([state.index]);
  if (!opened.includes(state.index)) setOpened([...opened, state.index]);
  return render(
    <>
      <View style={styles.scenes}>
        {state.routes.map(
          ({ key }, index) =>
            opened.includes(index) && (
              <Scene key={key} isInFront={index === state.index}>
                {descriptors[key]?.render()}
              </Scene>
            ),
        )}
      </View>
      {tabBar({ state, descriptors, navigation, insets } as unknown as BottomTabBarProps)}
    </>,
  );
}

const styles = StyleSheet.create({
  scenes: { flex: 1, overflow: 'hidden' },
  hidden: { display: 'none' },
});
