import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, pressToastAction } from '@/lib/feedback/toast';
import { measure, radius, space, usePalette } from '@/theme';
import type { Toast } from '@/store/slices/overlaySlice';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

const BRIEF_MS = 4000;
const LONG_MS = 10_000;
const ABOVE_BARS = 84;

export function ToastNote({ note }: { note: Toast }): ReactElement {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(note.message);
    const stay = note.actionLabel || note.tone === 'error' ? LONG_MS : BRIEF_MS;
    const timer = setTimeout(hideToast, stay);
    return () => clearTimeout(timer);
  }, [note]);

  return (
    <View style={[styles.layer, { bottom: bottom + ABOVE_BARS }]}>
      <View role="alert" style={[styles.toast, { backgroundColor: palette.ink }]}>
        {note.tone === 'error' && <Icon name="warning" tone="onInk" />}
        <AppText tone="onInk" style={styles.message}>
          {note.message}
        </AppText>
        {note.actionLabel && (
          <Tappable style={styles.action} onPress={pressToastAction}>
            <AppText variant="strong" tone="onInk" style={styles.actionLabel}>
              {note.actionLabel}
            </AppText>
          </Tappable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  // Only the action takes taps, so a toast never blocks what lies under it.
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    pointerEvents: 'box-none',
  },
  message: { flexShrink: 1, maxWidth: 520, paddingVertical: space.md, pointerEvents: 'none' },
  action: { minHeight: measure.touch, minWidth: measure.touch, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
