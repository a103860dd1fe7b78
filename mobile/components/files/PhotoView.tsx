import { Image } from 'expo-image';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/core';
import type { UploadFile } from '@/lib/api/multipart';
import { dataUri } from '@/lib/files/dataUri';
import { radius, space } from '@/theme';

const ENLARGEMENT = 2.5;

export function PhotoView({ file, label }: { file: UploadFile; label: string }): ReactElement {
  const source = useMemo(() => ({ uri: dataUri(file.bytes, file.mime) }), [file]);
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  const [width, setWidth] = useState(0);
  const [enlarged, setEnlarged] = useState(false);
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ScrollView horizontal scrollEnabled={enlarged} style={styles.window}>
        <Image
          source={source}
          accessibilityLabel={label}
          cachePolicy="none"
          allowDownscaling={false}
          contentFit="contain"
          onLoad={({ source: loaded }) => setAspectRatio(loaded.width / loaded.height)}
          style={{ width: width * (enlarged ? ENLARGEMENT : 1), aspectRatio }}
        />
      </ScrollView>
      <ActionButton
        compact
        kind="secondary"
        icon={enlarged ? 'contract' : 'expand'}
        label={enlarged ? 'Fit' : 'Enlarge'}
        onPress={() => setEnlarged(!enlarged)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.sm },
  window: { borderRadius: radius.tile, flexGrow: 0 },
  button: { alignSelf: 'center' },
});
