import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/core';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { measure, space } from '@/theme';

/** What finishing would do, beside the buttons that do it. */
export function ImportFooter({ note, children }: { note: string; children: ReactNode }): ReactElement {
  const wide = useIsWide();
  return (
    <View style={wide ? styles.desk : styles.phone}>
      <AppText variant="note" tone="quiet" aria-live="polite" style={wide && styles.note}>
        {note}
      </AppText>
      <View style={[styles.buttons, wide && styles.deskButtons]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  phone: { gap: space.sm },
  desk: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  note: { flex: 1, textAlign: 'right' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  deskButtons: { width: measure.sidePanel },
});
