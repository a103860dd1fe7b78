import { type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '@/hooks/useIsWide';
import { measure, radius, space, usePalette } from '@/theme';
import { Dialog } from './Dialog';
import { loadedOnDemand } from './loadedOnDemand';
import { SheetBody, type SheetContent } from './SheetBody';

const DraggableSheet = loadedOnDemand(() => import('./DraggableSheet'));

interface Props extends SheetContent {
  open: boolean;
  /** On a wide window, a small centred box in place of the side panel. */
  small?: boolean;
}

/**
 * A bottom sheet on a phone and a side panel on a desk. To open one sheet from another, render it
 * among the first one's children: iOS presents only nested modals over each other.
 */
export function Sheet({ open, small = false, ...content }: Props): ReactElement | null {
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
            <SheetBody {...content} />
          </View>
        ) : (
          <DraggableSheet {...content} />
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
