import type { ImportSource } from '@crew-travel/contract/imports/sheets';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Note } from '@/components/core';
import { radius, space, usePalette } from '@/theme';

export function SourceQuote({ origin, text }: ImportSource): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.quote, { backgroundColor: palette.well }]}>
      <Note>{origin}</Note>
      <AppText variant="monoNote" selectable>
        {text.trim()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ quote: { gap: space.xs, padding: space.md, borderRadius: radius.tile } });
