import { type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { measure, radius, space, usePalette } from '@/theme';
import { Dialog } from './Dialog';
import { DraggableDrawer } from './DraggableDrawer';
import { DrawerBody, type DrawerContent } from './DrawerBody';

interface Props extends DrawerContent {
  open: boolean;
  /** On a wide window, a small centred box in place of the side panel. */
  small?: boolean;
}

/** It rises from the bottom on a phone, and stands at the side on a desk. One among its children closes with it. */
export function Drawer({ open, small = false, ...content }: Props): ReactElement | null {
  const palette = usePalette();
  const wide = useIsWide();
  const { top } = useSafeAreaInsets();
  if (!open) return null;
  const surface = { backgroundColor: palette.card, borderColor: palette.rule };
  return (
    <Dialog label={content.title} onClose={content.onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.layer, wide && (small ? styles.centre : styles.side)]}
      >
        {wide ? (
          <View style={[small ? styles.box : [styles.panel, { paddingTop: top + space.lg }], surface]}>
            <DrawerBody {...content} />
          </View>
        ) : (
          <DraggableDrawer {...content} />
        )}
      </KeyboardAvoidingView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
  side: { alignItems: 'flex-end' },
  centre: { alignItems: 'center', justifyContent: 'center' },
  panel: { flex: 1, width: measure.sidePanel, borderLeftWidth: 1 },
  box: {
    width: 420,
    maxHeight: '90%',
    paddingTop: space.lg,
    borderRadius: radius.hero,
    borderWidth: 1,
  },
});
