import type { Stay } from '@crew-travel/contract/trip/trip';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, AppText, Card, Cluster, IconButton } from '@/components/core';
import { call, copy } from '@/lib/itinerary/reachOut';
import { space } from '@/theme';
import { TaxiAddress } from './TaxiAddress';

export function HotelAddress({ stay }: { stay: Stay }): ReactElement {
  const [showing, setShowing] = useState(false);
  const { hotelName, hotelAddress, hotelLocalAddress, hotelPhone } = stay;
  const address = hotelAddress || hotelLocalAddress;
  return (
    <Card>
      <View style={styles.lines}>
        <AppText variant="label">Address</AppText>
        <AppText selectable tone={address ? 'ink' : 'quiet'}>
          {address || 'The travel office has not added it yet.'}
        </AppText>
      </View>
      <Cluster>
        <ActionButton
          compact
          kind="secondary"
          icon="car"
          label="Show a taxi driver"
          style={styles.main}
          onPress={() => setShowing(true)}
        />
        {address ? (
          <IconButton
            icon="copy"
            label="Copy the address"
            onPress={() => copy(`${hotelName}, ${address}`, 'Address')}
          />
        ) : null}
        {hotelPhone ? (
          <IconButton icon="call" label="Call the hotel" onPress={() => call(hotelPhone)} />
        ) : null}
      </Cluster>
      {showing && <TaxiAddress stay={stay} onClose={() => setShowing(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.xs },
  main: { flexGrow: 1 },
});
