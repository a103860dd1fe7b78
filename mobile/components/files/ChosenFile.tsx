import { PDF_MIME } from '@crew-travel/contract/common/uploadLimits';
import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Notice } from '@/components/core';
import type { UploadFile } from '@/lib/api/multipart';
import { dataUri } from '@/lib/files/dataUri';
import { radius, usePalette } from '@/theme';

/** Memoised, or the photo would be turned into text again for each key typed in its form. */
export const ChosenFile = memo(function ChosenFile({ file }: { file: UploadFile }): ReactElement {
  const palette = usePalette();
  if (file.mime === PDF_MIME) return <Notice icon="document-text" message={file.name} />;
  return (
    <Image
      source={{ uri: dataUri(file.bytes, file.mime) }}
      accessibilityLabel="The photo to send"
      cachePolicy="none"
      contentFit="contain"
      style={[styles.photo, { backgroundColor: palette.well }]}
    />
  );
});

const styles = StyleSheet.create({
  photo: { height: 150, borderRadius: radius.tile },
});
