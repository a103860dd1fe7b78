import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette } from '@/theme';

export function LoadingState({ label = 'Loading' }: { label?: string }): ReactElement {
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={label} color={usePalette().quiet} />
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: 64 },
});
