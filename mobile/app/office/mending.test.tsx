import { act, render, screen } from '@testing-library/react-native';
import { navigationRef } from '@/lib/navigation/navigationRef';
import { startRealServer, type RealServer } from '@/testing/realServer';
import { press, shutDown, signIn, SOON, type } from '@/testing/wholeApp';
import App from '../App';

let server: RealServer;
beforeAll(async () => void (server = await startRealServer()));
afterAll(() => shutDown(server));

test('on a phone, a coordinator rebooks a flight into a draft, and the van goes with it', async () => {
  const office = await server.newOffice();
  const { user } = await office.addMember('Pia Planner', { role: 'coordinator' });
  const dates = { timezone: 'Europe/Rome', startDate: '2027-05-14', endDate: '2027-05-16' };
  const { id } = await office.call('POST', '/weekends', { name: 'Imola', venue: '', ...dates });
  const add = (item) => office.call('POST', `/weekends/${id}/itinerary`, { ...item, assigneeIds: [user.id] });
  const times = { startAt: '2027-05-13T08:00', endAt: '2027-05-13T11:10' };
  const lost = await add({ type: 'flight', title: 'Out', from: 'LHR', to: 'BLQ', ...times });
  await add({ type: 'transfer', title: 'Van', startAt: '2027-05-13T12:00' });

  render(<App />);
  await signIn(server, user.email);
  await screen.findByRole('button', { name: /Office/ }, SOON);
  act(() => navigationRef.navigate('OfficeRebook', { weekendId: id, itemId: lost.id }));
  await press('A new flight');
  await type('Departure time', '1700');
  await type('Arrival time', '2010');
  for (const city of ['London', 'Rome']) await screen.findByText(new RegExp(`^${city}, UTC`), {}, SOON);
  await press('Use this flight');
  await press('All who are left · 1');
  await press('Rebook 1 person in a draft');
  await screen.findByText('Draft: new', {}, SOON);
  await press('Review and publish');
  await press('Publish to 1 person');
  await screen.findByText(/^Published/, {}, SOON);

  expect(await office.call('GET', `/weekends/${id}/itinerary`)).toMatchObject([
    { title: 'Out', assigneeIds: [] },
    { title: 'London to Bologna', assigneeIds: [user.id] },
    { title: 'Van', startAt: '2027-05-13T19:00:00.000Z' },
  ]);
});
