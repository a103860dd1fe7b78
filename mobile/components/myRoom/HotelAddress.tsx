import { hotelDestination } from '@crew-travel/contract/plan/places';
import type { Stay } from '@crew-travel/contract/trip/trip';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Cluster, IconButton, ToolButton } from '@/components/core';
import { call, copy } from '@/lib/itinerary/reachOut';
import { openDirections } from '@/lib/places/directions';
import { space, useTextScale } from '@/theme';
import { TaxiAddress } from './TaxiAddress';

export function HotelAddress({ stay }: { stay: Stay }): ReactElement {
  const textScale = useTextScale();
  const [showing, setShowing] = useState(false);
  const { hotelName, hotelAddress, hotelLocalAddress, hotelPhone } = stay;
  const address = hotelAddress || hotelLocalAddress;
  const destination = hotelDestination({
    ...stay,
    name: hotelName,
    address,
    localAddress: hotelLocalAddress,
  });
  return (
    <Card>
      <Cluster>
        <View style={[styles.lines, { flexBasis: 130 * textScale }]}>
          <AppText variant="label">Address</AppText>
          <AppText selectable tone={address ? 'ink' : 'quiet'}>
            {address || 'The travel office has not added it yet.'}
          </AppText>
        </View>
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
      <Cluster>
        <ToolButton icon="car" label="Show a taxi driver" grow onPress={() => setShowing(true)} />
        {destination ? (
          <ToolButton icon="navigate" label="Directions" grow onPress={() => openDirections(destination)} />
        ) : null}
      </Cluster>
      {showing && <TaxiAddress stay={stay} onClose={() => setShowing(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: { flexGrow: 1, flexShrink: 1, gap: space.xs },
});
