import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Cluster, ToolButton } from '@/components/core';
import { radius, space } from '@/theme';

const ENLARGEMENT = 2.5;

interface Props {
  children: ReactNode;
  moreButtons?: ReactNode;
}

/** A whole page fits a phone only with its barcode too small to scan. The buttons come first, since it may be long. */
export function Enlargeable({ children, moreButtons }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  const [enlarged, setEnlarged] = useState(false);
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Cluster>
        <ToolButton
          icon={enlarged ? 'contract' : 'expand'}
          label={enlarged ? 'Fit' : 'Enlarge'}
          onPress={() => setEnlarged(!enlarged)}
          grow
        />
        {moreButtons}
      </Cluster>
      <ScrollView horizontal scrollEnabled={enlarged} tabIndex={enlarged ? 0 : -1} style={styles.window}>
        <View style={{ width: width * (enlarged ? ENLARGEMENT : 1) }}>{children}</View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.sm },
  window: { borderRadius: radius.tile, flexGrow: 0 },
});
