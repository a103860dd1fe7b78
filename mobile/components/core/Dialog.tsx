import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { usePalette } from '@/theme';
import { ToastHost } from './ToastHost';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** The layer over the app that sheets and questions share: it traps focus, and Escape or Back closes it. */
export function Dialog({ label, onClose, children }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <View style={[styles.layer, { backgroundColor: palette.scrim }]}>
        <View style={styles.content}>{children}</View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </View>
      <ToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, zIndex: 0 },
  content: { flex: 1, zIndex: 1, pointerEvents: 'box-none' },
});
