import type { Stay } from '@crew-travel/contract/trip/trip';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton, AppText, Divider } from '@/components/core';
import { Dialog } from '@/components/core/Dialog';
import { measure, space, usePalette } from '@/theme';

/** The whole screen, to be read from a driver's seat. It leaves out the room number, which is not a stranger's to see. */
export function TaxiAddress({ stay, onClose }: { stay: Stay; onClose: () => void }): ReactElement {
  const palette = usePalette();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { hotelName, hotelAddress, hotelLocalAddress, hotelPhone } = stay;
  const insets = { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  return (
    <Dialog label="Address for a taxi driver" onClose={onClose}>
      <View style={[styles.screen, insets, { backgroundColor: palette.card }]}>
        <ScrollView tabIndex={0} contentContainerStyle={[styles.column, styles.words]}>
          {hotelLocalAddress ? (
            <>
              <AppText variant="title" maxFontSizeMultiplier={1.4} style={styles.huge}>
                {hotelLocalAddress}
              </AppText>
              <Divider />
            </>
          ) : null}
          <AppText
            variant="title"
            heading={1}
            maxFontSizeMultiplier={1.4}
            style={!hotelLocalAddress && styles.huge}
          >
            {hotelName}
          </AppText>
          {hotelAddress ? (
            <AppText variant={hotelLocalAddress ? 'section' : 'title'} maxFontSizeMultiplier={1.4}>
              {hotelAddress}
            </AppText>
          ) : null}
          {hotelPhone ? (
            <AppText variant="figure" maxFontSizeMultiplier={1.4}>
              {hotelPhone}
            </AppText>
          ) : null}
        </ScrollView>
        <View style={styles.column}>
          <ActionButton kind="secondary" label="Close" onPress={onClose} />
        </View>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { width: '100%', maxWidth: measure.column, alignSelf: 'center', padding: space.gutter },
  words: { flexGrow: 1, justifyContent: 'center', gap: space.lg },
  huge: { fontSize: 38, lineHeight: 52 },
});
