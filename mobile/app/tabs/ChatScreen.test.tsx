import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Alert, DeviceEventEmitter, Linking } from 'react-native';
import { navigationRef } from '@/lib/navigation/navigationRef';
import { startRealServer, type RealServer } from '@/testing/realServer';
import { press, shutDown, signIn, SOON, type } from '@/testing/wholeApp';
import App from '../App';

let server: RealServer;
beforeAll(async () => void (server = await startRealServer()));
afterAll(() => shutDown(server));

test('on a phone, crew confirm an announcement, ring a number, reply, and delete after the system asks', async () => {
  const office = await server.newOffice();
  const ilka = await office.addMember('Ilka Varga');
  const dates = { timezone: 'Asia/Tokyo', startDate: '2027-04-09', endDate: '2027-04-11' };
  const { id: weekendId } = await office.call('POST', '/weekends', { name: 'Suzuka', venue: '', ...dates });
  const call = {
    type: 'callTime',
    title: 'Lobby call',
    startAt: '2027-04-09T07:30',
    assigneeIds: [ilka.user.id],
  };
  await office.call('POST', `/weekends/${weekendId}/itinerary`, call);
  await office.call('POST', '/messages', {
    weekendId,
    clientId: 'a',
    body: 'Late? Ring +81 59 378 0000',
    announcement: {},
  });
  const thread = () => office.call('GET', `/weekends/${weekendId}/messages`);
  const [alert, openUrl] = [
    jest.spyOn(Alert, 'alert'),
    jest.spyOn(Linking, 'openURL').mockResolvedValue(true),
  ];

  render(<App />);
  await signIn(server, ilka.user.email);
  await screen.findAllByText(/Suzuka/, {}, SOON);
  act(() => navigationRef.navigate('Weekend', { weekendId, screen: 'Chat' }));

  await screen.findByTestId('pinned', {}, SOON);
  const keyboard = { endCoordinates: { screenX: 0, screenY: 300, width: 390, height: 268 } };
  act(() => DeviceEventEmitter.emit('keyboardDidShow', keyboard));
  expect(screen.queryByTestId('pinned')).toBeNull();
  act(() => DeviceEventEmitter.emit('keyboardDidHide', keyboard));
  expect(screen.getByTestId('pinned')).toBeTruthy();

  fireEvent.press((await screen.findAllByRole('button', { name: 'Got it' }, SOON))[0]!);
  await waitFor(
    async () =>
      expect((await office.call('GET', `/weekends/${weekendId}/messages/1/receipts`)).waiting).toEqual([]),
    SOON,
  );
  fireEvent.press(screen.getByText('+81 59 378 0000'));
  expect(openUrl).toHaveBeenCalledWith('tel:+81593780000');

  fireEvent(screen.getByTestId('message'), 'longPress');
  await press(/Reply/);
  await type('Message', 'Will do');
  await press('Send');
  await waitFor(() => expect(screen.getAllByTestId('message')).toHaveLength(2), SOON);
  expect((await thread())[1]).toMatchObject({ body: 'Will do', replyTo: { seq: 1 } });

  fireEvent(screen.getByText('Will do'), 'longPress');
  await press(/Delete for everyone/);
  await act(async () => alert.mock.calls[0]?.[2]?.find(({ text }) => text === 'Delete')?.onPress?.());
  await screen.findByText('Message deleted', {}, SOON);
});
