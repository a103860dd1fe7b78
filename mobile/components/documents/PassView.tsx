import type { TravelDocument } from '@crew-travel/contract/paperwork/documents';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Segmented } from '@/components/core';
import { FileSlot } from '@/components/files/FileSlot';
import { FileView } from '@/components/files/FileView';
import { lightPalette, radius, space } from '@/theme';

const SIDES = [
  { value: 'barcode', label: 'Barcode' },
  { value: 'page', label: 'Airline’s page' },
] as const;

interface Props {
  pass: TravelDocument;
  barcode: NonNullable<TravelDocument['barcode']>;
  list: string;
}

/** The barcode comes inside the list of documents, so it is on the phone before any file is. */
export function PassView({ pass: { title, fileUrl, mime }, barcode, list }: Props): ReactElement {
  const [side, setSide] = useState<'barcode' | 'page'>('barcode');
  // A PDF417's rows may be any height, and tall ones are easier to aim at.
  const isStriped = barcode.symbology === 'pdf417';
  return (
    <>
      {barcode.hasPage && <Segmented label="Show" options={SIDES} value={side} onChange={setSide} />}
      <FileSlot isShown={side === 'page'}>
        <FileView source={{ fileUrl, mime, list }} label={title} />
      </FileSlot>
      {side === 'barcode' && (
        <View style={styles.paper}>
          <Image
            source={{ uri: barcode.image }}
            accessibilityLabel="Barcode for the gate"
            cachePolicy="none"
            contentFit={isStriped ? 'fill' : 'contain'}
            style={isStriped ? styles.stripes : styles.square}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // A scanner needs white around the code, in dark mode too.
  paper: {
    alignItems: 'center',
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: lightPalette.card,
  },
  stripes: { width: '100%', aspectRatio: 2 },
  square: { width: '100%', maxWidth: 300, aspectRatio: 1 },
});
