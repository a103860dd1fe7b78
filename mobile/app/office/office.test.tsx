import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { navigationRef } from '@/lib/navigation/navigationRef';
import { startRealServer, type RealServer } from '@/testing/realServer';
import { press, shutDown, signIn, SOON, type } from '@/testing/wholeApp';
import App from '../App';

let server: RealServer;
beforeAll(async () => void (server = await startRealServer()));
afterAll(() => shutDown(server));

test('on a phone, a coordinator retimes an item in the drawer and is asked before typing is lost', async () => {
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
  await signIn(server, user.email);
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
