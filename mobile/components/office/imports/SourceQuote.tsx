import type { ImportSource } from '@crew-travel/contract/imports/sheets';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Note } from '@/components/core';
import { radius, space, usePalette } from '@/theme';

export function SourceQuote({ origin, text, image }: ImportSource): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.quote, { backgroundColor: palette.well }]}>
      <Note>{origin}</Note>
      {image ? (
        <Image
          source={{ uri: image }}
          accessibilityLabel={`The picture in ${origin}`}
          cachePolicy="none"
          contentFit="contain"
          style={styles.picture}
        />
      ) : (
        <AppText variant="monoNote" selectable>
          {text.trim()}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { gap: space.xs, padding: space.md, borderRadius: radius.tile },
  picture: { width: '100%', height: 320 },
});
