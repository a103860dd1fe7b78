import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spinner } from './Spinner';

export function LoadingState({ label = 'Loading' }: { label?: string }): ReactElement {
  return (
    <View style={styles.state}>
      <Spinner label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: 64 },
});
