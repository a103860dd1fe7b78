import { HOUR_MS, toInstant } from '@crew-travel/contract/time/time';
import notifee from '@notifee/react-native';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { launch } from '@/lib/launch';
import { launchUrl } from '@/lib/navigation/launchUrl';
import { navigationRef } from '@/lib/navigation/navigationRef';
import { runtime } from '@/lib/runtime';
import { PASSWORD, startRealServer, type RealServer } from '@/testing/realServer';
import { press, shutDown, SOON, type } from '@/testing/wholeApp';
import App from '../App';

let server: RealServer;
beforeAll(async () => void (server = await startRealServer()));
afterAll(() => shutDown(server));

test('on a phone, crew name their server, sign in, ring the driver and see a change', async () => {
  const office = await server.newOffice();
  const { user } = await office.addMember('Ilka Varga');
  const startAt = toInstant(Date.now() + 3 * HOUR_MS);
  const dates = { timezone: 'Asia/Tokyo', startDate: startAt.slice(0, 10), endDate: startAt.slice(0, 10) };
  const { id } = await office.call('POST', '/weekends', { name: 'Round 3', venue: 'Suzuka', ...dates });
  const van = { type: 'transfer', title: 'Van', startAt, location: 'Door 4', driverPhone: '+81 59 378 0000' };
  const item = await office.call('POST', `/weekends/${id}/itinerary`, { ...van, assigneeIds: [user.id] });
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  launch();
  expect(notifee.onBackgroundEvent).toHaveBeenCalled();
  const firstRun = render(<App />);
  await type('Email', user.email);
  await type('Password', PASSWORD);
  await press('Sign in');
  await screen.findByText(/Enter your team’s server/, {}, SOON);
  await type('Server', server.url);
  await press('Sign in');

  await press('Call driver');
  expect(openUrl).toHaveBeenCalledWith('tel:+81593780000');
  await press(/Suzuka/);
  await press('Got it');
  await waitFor(() => expect(screen.queryByTestId('plan-changes')).toBeNull(), SOON);
  await office.call('PATCH', `/weekends/${id}/itinerary/${item.id}`, { location: 'Door 6' });
  await screen.findAllByText('Meeting point now Door 6, was Door 4', {}, SOON);
  expect(launchUrl()).toBe(`crewtravel://weekends/${id}/itinerary`);

  firstRun.unmount();
  render(<App />);
  expect(screen.getByTestId('next-up')).toHaveTextContent(/Van.*Door 6/);
  expect(screen.getByRole('tab', { name: 'Itinerary' })).toBeOnTheScreen();
  expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual(['Weekends', 'Weekend']);
  await screen.findAllByText('Meeting point now Door 6, was Door 4', {}, SOON);

  jest.mocked(notifee.cancelAllNotifications).mockClear();
  await act(() => runtime.session.signOut());
  expect(notifee.cancelAllNotifications).toHaveBeenCalled();
  expect(await screen.findByLabelText('Server', {}, SOON)).toHaveProp('value', server.url);
});
