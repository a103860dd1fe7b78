import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '@/components/core';

/** Who sees an item. */
export function Audience({ count, words }: { count: number; words: string }): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={count === 0 ? 'eye-off' : 'eye'} size={15} tone="quiet" />
      {count > 0 && (
        <AppText variant="monoNote" style={styles.count}>
          {count}
        </AppText>
      )}
      <AppText variant="note" tone={count === 0 ? 'quiet' : 'ink'} numberOfLines={1} style={styles.words}>
        {count === 0 ? 'Office only' : words}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  count: { minWidth: 16 },
  words: { flex: 1 },
});
