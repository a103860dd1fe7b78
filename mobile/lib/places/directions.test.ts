import { Linking, Platform } from 'react-native';
import { destinationOf, openDirections } from './directions';
import { mapsAppOfBrowser } from './mapsLink';

test("an address goes to the phone's own maps app, as text", () => {
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  openDirections('B&B (east),\n1 Mill Lane #2');
  const start = Platform.OS === 'ios' ? 'https://maps.apple.com/?daddr=' : 'geo:0,0?q=';
  expect(open).toHaveBeenCalledWith(`${start}B%26B%20east%2C%201%20Mill%20Lane%20%232`);
});

test.each([
  ['Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X)', 'apple'],
  ['Mozilla/5.0 (Linux; Android 10; K)', 'android'],
  ['Mozilla/5.0 (Windows NT 10.0; Win64; x64)', 'website'],
])('%s has %s maps', (userAgent, app) => expect(mapsAppOfBrowser(userAgent)).toBe(app));

test.each([
  [{ type: 'callTime', location: 'Garage 14' }, ''],
  [{ type: 'callTime', location: 'Paddock', address: '52.07, -1.01' }, '52.07, -1.01'],
  [{ type: 'hotel', location: '', stay: { hotelName: 'The Mill' } }, ''],
  [{ type: 'hotel', location: '1 Mill Lane', stay: { hotelName: 'The Mill' } }, 'The Mill, 1 Mill Lane'],
])('%j leads to "%s"', (entry, destination) => {
  expect(destinationOf({ address: '', stay: null, ...entry } as never)).toBe(destination);
});
