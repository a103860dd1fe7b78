import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { usePalette } from '@/theme';
import { useAppAction, useAppState } from '@/store/hooks';
import { dialogClosed, dialogOpened } from '@/store/slices/overlaySlice';
import { DialogLayer } from './DialogLayer';
import { ToastHost } from './ToastHost';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** The layer over the app that drawers and questions share: it traps focus, and Escape or Back closes it. */
export function Dialog({ label, onClose, children }: Props): ReactElement {
  const palette = usePalette();
  const id = useId();
  const covered = useAppState(({ overlay }) => overlay.dialogIds.slice(0, -1).includes(id));
  const dispatch = useAppAction();

  useEffect(() => {
    dispatch(dialogOpened(id));
    return () => void dispatch(dialogClosed(id));
  }, [dispatch, id]);

  return (
    <DialogLayer label={label} covered={covered} onClose={onClose}>
      <View style={[styles.layer, { backgroundColor: palette.scrim }]}>
        <View style={styles.content}>{children}</View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </View>
      <ToastHost dialogId={id} />
    </DialogLayer>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, zIndex: 0 },
  content: { flex: 1, zIndex: 1, pointerEvents: 'box-none' },
});
