import type { Entry } from '@crew-travel/contract/trip/trip';
import { Linking } from 'react-native';
import { showToast } from '../feedback/toast';
import { mapsApp } from './mapsApp';
import { mapsLink } from './mapsLink';

/** Empty where there is no address: no map knows "Garage 14". A hotel item's place is its address. */
export function destinationOf({ address, type, location, stay }: Entry): string {
  if (address || type !== 'hotel' || !location) return address;
  return stay ? `${stay.hotelName}, ${location}` : location;
}

export function openDirections(destination: string): void {
  Linking.openURL(mapsLink(mapsApp(), destination)).catch(() =>
    showToast(`This device has no maps app. The address is ${destination}.`),
  );
}
