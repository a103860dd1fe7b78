import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StackRouter, TabRouter, useNavigationBuilder } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A screen is mounted when it first comes to the front. It then stays so, and keeps what was typed into it. */
function Scene({
  isInFront,
  screen,
}: {
  isInFront: boolean;
  screen?: { render(): ReactNode };
}): ReactElement | null {
  const [wasSeen, setWasSeen] = useState(isInFront);
  if (isInFront && !wasSeen) setWasSeen(true);
  if (!wasSeen) return null;
  return (
    <View aria-hidden={!isInFront} style={isInFront ? StyleSheet.absoluteFill : styles.hidden}>
      {screen?.render()}
    </View>
  );
}

export function PlainStack(options: { children: ReactNode }): ReactNode {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, options);
  return render(
    state.routes.map(({ key }, index) => (
      <Scene key={key} isInFront={index === state.index} screen={descriptors[key]} />
    )),
  );
}

interface TabsProps {
  children: ReactNode;
  tabBar(props: BottomTabBarProps): ReactNode;
}

export function PlainTabs({ tabBar, ...options }: TabsProps): ReactNode {
  const { state, descriptors, navigation, render } = useNavigationBuilder(TabRouter, options);
  const insets = useSafeAreaInsets();
  return render(
    <>
      <View style={styles.scenes}>
        {state.routes.map(({ key }, index) => (
          <Scene key={key} isInFront={index === state.index} screen={descriptors[key]} />
        ))}
      </View>
      {tabBar({ state, descriptors, navigation, insets } as unknown as BottomTabBarProps)}
    </>,
  );
}

const styles = StyleSheet.create({
  scenes: { flex: 1, overflow: 'hidden' },
  hidden: { display: 'none' },
});
