import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { navigationRef } from '@/lib/navigation/navigationRef';
import { runtime } from '@/lib/runtime';
import { PASSWORD, startRealServer, type RealServer } from '@/testing/realServer';
import App from '../App';

// The sheet's gestures and animation need a phone.
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));

// Nothing is laid out under Jest, so the list is told its size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(800),
    measureFirstChildLayout: box(800),
    measureItemLayout: box(60),
  };
});

const SOON = { timeout: 20_000 };
const press = async (name: string | RegExp) =>
  void fireEvent.press(await screen.findByRole('button', { name }, SOON));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label, {}, SOON), text);

let server: RealServer;
beforeAll(async () => void (server = await startRealServer()));
afterAll(async () => {
  await server.stop();
  runtime.reads.client
    .getMutationCache()
    .getAll()
    .forEach((mutation) => mutation.destroy());
  runtime.reads.client.clear();
});

test('on a phone, a coordinator retimes an item in the bottom sheet and is asked before typing is lost', async () => {
  const office = await server.newOffice();
  const { user } = await office.addMember('Pia Planner', { role: 'coordinator' });
  const dates = { timezone: 'Asia/Tokyo', startDate: '2027-04-09', endDate: '2027-04-11' };
  const { id } = await office.call('POST', '/weekends', { name: 'Suzuka', venue: '', ...dates });
  await office.call('POST', `/weekends/${id}/itinerary`, {
    type: 'callTime',
    title: 'Lobby call',
    startAt: '2027-04-09T07:30',
  });
  const alert = jest.spyOn(Alert, 'alert');

  render(<App />);
  await type('Server', server.url);
  await type('Email', user.email);
  await type('Password', PASSWORD);
  await press('Sign in');
  await screen.findByRole('button', { name: /Office/ }, SOON);
  act(() => navigationRef.navigate('OfficeBoard', { weekendId: id }));

  await press(/Lobby call/);
  await type('Start time', '710');
  await press('Close');
  await waitFor(() => expect(alert.mock.calls[0]?.[0]).toBe('Discard your changes?'));
  await press('Save');
  await screen.findByText(/^Saved/, {}, SOON);
  expect(await office.call('GET', `/weekends/${id}/itinerary`)).toMatchObject([
    { startAt: '2027-04-08T22:10:00.000Z' },
  ]);
});
