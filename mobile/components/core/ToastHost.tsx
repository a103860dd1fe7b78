import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toastSlot } from '@/lib/feedback/toast';
import { measure, radius, space, usePalette } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { openDialogs } from './openDialogs';
import { Tappable } from './Tappable';

const BRIEF_MS = 4000;
const LONG_MS = 10_000;
const ABOVE_BARS = 84;

/** An open dialog covers the app's host, so each has its own, and only the topmost speaks. */
export function ToastHost({ dialogId }: { dialogId?: string }): ReactElement | null {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const topmost = useSyncExternalStore(openDialogs.watch, openDialogs.read).at(-1);
  const latest = useSyncExternalStore(toastSlot.watch, toastSlot.read);
  const note = topmost === dialogId ? latest : null;

  useEffect(() => {
    if (!note) return undefined;
    AccessibilityInfo.announceForAccessibility(note.message);
    const stay = note.action || note.tone === 'error' ? LONG_MS : BRIEF_MS;
    const timer = setTimeout(() => toastSlot.write(null), stay);
    return () => clearTimeout(timer);
  }, [note]);

  if (!note) return null;
  const { action } = note;
  return (
    <View style={[styles.layer, { bottom: bottom + ABOVE_BARS }]}>
      <View role="alert" style={[styles.toast, { backgroundColor: palette.ink }]}>
        {note.tone === 'error' && <Icon name="warning" tone="onInk" />}
        <AppText tone="onInk" style={styles.message}>
          {note.message}
        </AppText>
        {action && (
          <Tappable
            style={styles.action}
            onPress={() => {
              toastSlot.write(null);
              action.onPress();
            }}
          >
            <AppText variant="strong" tone="onInk" style={styles.actionLabel}>
              {action.label}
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
