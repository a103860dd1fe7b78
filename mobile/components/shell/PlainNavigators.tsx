import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StackRouter, TabRouter, useNavigationBuilder } from '@react-navigation/native';
import { Activity, useState, type CSSProperties, type ReactElement, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const IN_FRONT: CSSProperties = { position: 'absolute', inset: 0, display: 'flex', flexDirection: 'column' };

/** Draws its children in idle time, out of the page and without their effects, until they are shown. */
function DrawnAhead({ isShown, children }: { isShown: boolean; children: ReactNode }): ReactElement {
  const [holder] = useState(() =>
    Object.assign(document.createElement('div'), { style: 'display: contents' }),
  );
  return (
    <>
      {isShown && (
        <div ref={(place) => void (holder.isConnected || place?.append(holder))} style={IN_FRONT} />
      )}
      {createPortal(<Activity mode={isShown ? 'visible' : 'hidden'}>{children}</Activity>, holder)}
    </>
  );
}

interface SceneProps {
  isInFront: boolean;
  drawsAhead?: boolean;
  screen?: { render(): ReactNode };
}

/** A screen is mounted when it first comes to the front. It then stays so, and keeps what was typed into it. */
function Scene({ isInFront, drawsAhead, screen }: SceneProps): ReactElement | null {
  const [wasSeen, setWasSeen] = useState(isInFront);
  const [wasDrawnAhead, setWasDrawnAhead] = useState(false);
  if (isInFront && !wasSeen) setWasSeen(true);
  if (drawsAhead && !wasSeen && !wasDrawnAhead) setWasDrawnAhead(true);
  if (!wasSeen && !wasDrawnAhead) return null;
  return (
    <div aria-hidden={!isInFront} style={isInFront ? IN_FRONT : { display: 'none' }}>
      {wasDrawnAhead ? <DrawnAhead isShown={wasSeen}>{screen?.render()}</DrawnAhead> : screen?.render()}
    </div>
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
  /** The tab to draw before it is asked for. */
  drawnAhead?: string;
  tabBar(props: BottomTabBarProps): ReactNode;
}

export function PlainTabs({ tabBar, drawnAhead, ...options }: TabsProps): ReactNode {
  const { state, descriptors, navigation, render } = useNavigationBuilder(TabRouter, options);
  const insets = useSafeAreaInsets();
  return render(
    <>
      <View style={styles.scenes}>
        {state.routes.map(({ key, name }, index) => (
          <Scene
            key={key}
            isInFront={index === state.index}
            drawsAhead={name === drawnAhead}
            screen={descriptors[key]}
          />
        ))}
      </View>
      {tabBar({ state, descriptors, navigation, insets } as unknown as BottomTabBarProps)}
    </>,
  );
}

const styles = StyleSheet.create({
  scenes: { flex: 1, overflow: 'hidden' },
});
