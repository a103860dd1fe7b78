import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Drawer } from '@/components/core';
import { KEY_GUIDE } from '@/hooks/board/useBoardKeys';
import { space } from '@/theme';

export function KeyGuide({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Drawer open small title="Keyboard shortcuts" onClose={onClose}>
      <View style={styles.keys}>
        {KEY_GUIDE.map(([keys, does]) => (
          <View key={keys} style={styles.line}>
            <AppText variant="mono" style={styles.key}>
              {keys}
            </AppText>
            <AppText tone="quiet" style={styles.does}>
              {does}
            </AppText>
          </View>
        ))}
      </View>
    </Drawer>
  );
}

const styles = StyleSheet.create({
  keys: { gap: space.sm },
  line: { flexDirection: 'row', gap: space.md },
  key: { minWidth: 100 },
  does: { flex: 1 },
});
