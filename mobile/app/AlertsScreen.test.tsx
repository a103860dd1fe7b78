import notifee from '@notifee/react-native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { NotificationsRow } from '@/components/notifications/NotificationsRow';
import { navigationRef } from '@/lib/navigation/navigationRef';
import { runtime } from '@/lib/runtime';
import { CrewProviders } from '@/providers/CrewProviders';
import { selectOwnScope } from '@/store/selectors';
import { startRealServer, type RealServer } from '@/testing/realServer';
import { press, shutDown, signIn, SOON } from '@/testing/wholeApp';
import App from './App';

let server: RealServer;
beforeAll(async () => void (server = await startRealServer()));
afterAll(() => shutDown(server));

test('on a phone that blocks notifications, settings are offered, the calendar subscribes and the switch is kept', async () => {
  const { user } = await (await server.newOffice()).addMember('Ilka Varga');
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: 0, android: { alarm: 1 } });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  const app = render(<App />);
  await signIn(server, user.email);
  await screen.findByText(/No trips assigned yet/, {}, SOON);
  act(() => navigationRef.navigate('Alerts'));
  await press('Allow notifications');
  await waitFor(() => expect(openSettings).toHaveBeenCalled());

  await press('Create calendar link');
  await screen.findByRole('button', { name: 'Copy link' }, SOON);
  // Android has no calendar app that takes a feed.
  for (const button of screen.queryAllByRole('button', { name: 'Subscribe' })) fireEvent.press(button);
  expect(openUrl.mock.calls).toEqual(
    Platform.OS === 'ios' ? [[expect.stringMatching(/^webcal:.*\.ics$/)]] : [],
  );

  app.unmount();
  render(
    <CrewProviders>
      <NotificationsRow />
    </CrewProviders>,
  );
  await screen.findByText(/server does not send them yet/, {}, SOON);
  fireEvent(screen.getByLabelText('Notifications'), 'valueChange', false);
  const api = runtime.api(selectOwnScope(runtime.store.getState()));
  await waitFor(
    async () => expect(await api.get('/me/notifications')).toMatchObject({ enabled: false }),
    SOON,
  );
  await screen.findByText(/^Off\./, {}, SOON);
});
