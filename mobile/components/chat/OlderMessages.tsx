import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatusChip, ToolButton } from '@/components/core';
import { useOnline } from '@/hooks/session/useOnline';
import { space } from '@/theme';

interface Props {
  loading: boolean;
  onLoad: () => void;
}

/** Floats over the top of the list. As a header, it would make the list hold its place by an unmeasured row. */
export function OlderMessages({ loading, onLoad }: Props): ReactElement {
  const online = useOnline();
  return (
    <View style={styles.top}>
      <View>
        {online && !loading ? (
          <ToolButton label="Show earlier messages" onPress={onLoad} />
        ) : (
          <StatusChip
            tone="ink"
            label={online ? 'Loading earlier messages' : 'Earlier messages need a connection'}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  top: {
    position: 'absolute',
    top: space.xs,
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
