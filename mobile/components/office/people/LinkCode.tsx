import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { AppText, Card } from '@/components/core';
import { radius, space } from '@/theme';

/** A link, to scan or to select. */
export function LinkCode({ url }: { url: string }): ReactElement {
  return (
    <>
      <View style={styles.code} role="img" aria-label="QR code of the link">
        <QRCode value={url} size={200} quietZone={space.md} />
      </View>
      <Card>
        <AppText variant="monoNote" selectable testID="issued-link">
          {url}
        </AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', borderRadius: radius.card, overflow: 'hidden' },
});
