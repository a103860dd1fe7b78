import { act, render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { navigationRef } from '@/lib/navigation/navigationRef';
import { startRealServer, type RealServer } from '@/testing/realServer';
import { press, shutDown, signIn, SOON, type } from '@/testing/wholeApp';
import App from '../App';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

let server: RealServer;
beforeAll(async () => void (server = await startRealServer()));
afterAll(() => shutDown(server));

function offer(picker, name: string, text: string): File {
  const copy = new File(Paths.cache, name);
  copy.create();
  copy.write(new TextEncoder().encode(text));
  picker.mockResolvedValueOnce({ assets: [{ uri: copy.uri, name, fileName: name }] });
  return copy;
}

test('on a phone, a coordinator picks a booking and a photo, and completes the flight', async () => {
  const office = await server.newOffice();
  const { user } = await office.addMember('Pia Planner', { role: 'coordinator' });
  const dates = { timezone: 'Europe/Rome', startDate: '2027-05-14', endDate: '2027-05-16' };
  const { id } = await office.call('POST', '/weekends', { name: 'Imola', venue: '', ...dates });
  const booking = 'Passenger: Pia Planner\nFlight BA540 on 13 May 2027 from LHR to BLQ, departs 08:00';
  const copies = [
    offer(getDocumentAsync, 'out.txt', booking),
    offer(launchImageLibraryAsync, 'blank.png', '-'),
  ];

  render(<App />);
  await signIn(server, user.email);
  await screen.findAllByRole('button', { name: /Office|Imola/ }, SOON);
  act(() => navigationRef.navigate('OfficeBookings', { weekendId: id }));
  await press('Choose files');
  await screen.findByText('BA540: No arrival time was found.', {}, SOON);
  await type('Lands at', '1110');
  await press('Use these');
  await screen.findByText('LHR to BLQ · BA540', {}, SOON);
  await press('Add photos');
  await screen.findByText(/^blank.png: /, {}, SOON);
  await press('Publish');
  await screen.findByText(/^Added\./, {}, SOON);

  expect(await office.call('GET', `/weekends/${id}/itinerary`)).toMatchObject([
    { flightIata: 'BA540', endAt: '2027-05-13T09:10:00.000Z', assigneeIds: [user.id] },
  ]);
  expect(copies.map(({ exists }) => exists)).toEqual([false, false]);
});
