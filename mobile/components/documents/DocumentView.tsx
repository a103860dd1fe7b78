import type { TravelDocument } from '@crew-travel/contract/paperwork/documents';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { AppText, Note, Segmented } from '@/components/core';
import { FileSlot } from '@/components/files/FileSlot';
import { FileView } from '@/components/files/FileView';
import { space } from '@/theme';

const SIDES = [
  { value: 'file', label: 'Document' },
  { value: 'reference', label: 'Reference' },
] as const;

interface Props {
  document: TravelDocument;
  /** The stored list that it is kept under. The office keeps nothing. */
  list?: string;
}

/** The reference's code has a side of its own, so that a gate's scanner never sees two codes at once. */
export function DocumentView({ document, list }: Props): ReactElement {
  const { title, bookingRef, fileUrl, mime } = document;
  const [side, setSide] = useState<'file' | 'reference'>('file');
  return (
    <>
      {bookingRef && <Segmented label="Show" options={SIDES} value={side} onChange={setSide} />}
      {side === 'reference' && bookingRef ? (
        <View style={styles.reference}>
          <View accessible role="img" aria-label={`QR code of the booking reference ${bookingRef}`}>
            <QRCode value={bookingRef} size={220} quietZone={24} />
          </View>
          <AppText variant="figure" selectable>
            {bookingRef}
          </AppText>
          <Note style={styles.note}>Booking reference, for desks. It is not a boarding pass.</Note>
        </View>
      ) : null}
      <FileSlot isShown={side === 'file' || !bookingRef}>
        <FileView source={{ fileUrl, mime, list }} label={title} />
      </FileSlot>
    </>
  );
}

const styles = StyleSheet.create({
  reference: { alignItems: 'center', gap: space.sm },
  note: { textAlign: 'center' },
});
