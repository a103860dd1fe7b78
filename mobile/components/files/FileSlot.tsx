import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { space } from '@/theme';

/**
 * One of several files that take turns in a drawer. On Android one that was shown is only hidden until the drawer
 * closes, since unmounting a PDF that is still being drawn crashes the app.
 */
export function FileSlot({
  isShown,
  children,
}: {
  isShown: boolean;
  children: ReactNode;
}): ReactElement | null {
  const [wasShown, setWasShown] = useState(isShown);
  if (isShown && !wasShown) setWasShown(true);
  if (!(Platform.OS === 'android' ? wasShown : isShown)) return null;
  return (
    <View collapsable={false} aria-hidden={!isShown} style={[styles.slot, !isShown && styles.hidden]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { gap: space.lg },
  // It keeps its width, or the viewer would draw again.
  hidden: { height: 0, marginTop: -space.lg, overflow: 'hidden', pointerEvents: 'none' },
});
