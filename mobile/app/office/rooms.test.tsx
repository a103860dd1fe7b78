import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '@/lib/navigation/navigationRef';
import { startRealServer, type RealServer } from '@/testing/realServer';
import { press, shutDown, signIn, SOON, type } from '@/testing/wholeApp';
import App from '../App';

let server: RealServer;
beforeAll(async () => void (server = await startRealServer()));
afterAll(() => shutDown(server));

test('on a phone, a coordinator takes a bed and a car by tapping, and enters the room’s number', async () => {
  const office = await server.newOffice();
  const { user } = await office.addMember('Pia Planner', { role: 'coordinator' });
  const dates = { timezone: 'Asia/Tokyo', startDate: '2127-04-11', endDate: '2127-04-13' };
  const { id: weekendId } = await office.call('POST', '/weekends', { name: 'Suzuka', venue: '', ...dates });
  const path = `/weekends/${weekendId}`;
  const call = { type: 'callTime', title: 'Lobby call', startAt: '2127-04-11T07:30' };
  await office.call('POST', `${path}/itinerary`, { ...call, assigneeIds: [user.id] });
  await office.call('POST', `${path}/rooms`, {
    hotelName: 'Inn',
    checkIn: '2127-04-10',
    checkOut: '2127-04-14',
  });
  const nights = { checkIn: '2127-04-10', checkOut: '2127-04-14' };
  await office.call('POST', `${path}/rooms`, { hotelName: 'Inn', ...nights, roomNumber: '0712' });
  await office.call('POST', `${path}/vehicles`, { name: 'Van', reference: 'HZ-778' });

  render(<App />);
  await signIn(server, user.email);
  await screen.findByRole('button', { name: /Office/ }, SOON);
  act(() => navigationRef.navigate('OfficeRooms', { weekendId }));
  const layout = { width: 390, height: 500 };
  fireEvent(await screen.findByTestId('room-grid', {}, SOON), 'layout', { nativeEvent: { layout } });
  await press(/^Pia Planner.*3 nights/);
  await press('Put in Room #1');
  await screen.findByText('Everyone has one', {}, SOON);

  act(() => navigationRef.navigate('Weekend', { weekendId, screen: 'Room' }));
  await press('Enter the room number');
  await type('Room number', '0712');
  await press('Save the number');
  await screen.findByText(/Look at your key card again/, {}, SOON);
  await press('I have looked: it is right');
  await waitFor(async () => {
    expect(await office.call('GET', `${path}/rooms`)).toMatchObject([
      { roomNumber: '0712', occupantIds: [user.id] },
      { occupantIds: [] },
    ]);
  }, SOON);
  await waitFor(() => expect(screen.queryByText(/^Pending/)).toBeNull(), SOON);
  expect(await screen.findByText('0712', {}, SOON)).toBeVisible();

  act(() => navigationRef.navigate('OfficeCars', { weekendId }));
  fireEvent(await screen.findByTestId('car-grid', {}, SOON), 'layout', { nativeEvent: { layout } });
  await press(/^Pia Planner, No flight/);
  await press('Put in Van');
  await press('Pia Planner, rider');
  await press('Make a driver');
  await screen.findByRole('button', { name: 'Pia Planner, driver' }, SOON);
  act(() => navigationRef.navigate('Weekend', { weekendId, screen: 'Itinerary' }));
  fireEvent.press(await screen.findByText(/^You drive/, {}, SOON));
  expect(await screen.findByText('HZ-778', {}, SOON)).toBeOnTheScreen();
});
