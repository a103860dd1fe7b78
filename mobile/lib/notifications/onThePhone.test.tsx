import { DEFAULT_LEADS } from '@crew-travel/contract/notifications/reminderLeads';
import { addDays, DAY_MS, toInstant } from '@crew-travel/contract/time/time';
import notifee, { AlarmType, EventType } from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, waitFor } from '@testing-library/react-native';
import * as expoPush from 'expo-notifications';
import { Alert, Platform } from 'react-native';
import { startRealServer } from '@/testing/realServer';
import { TestPhone } from '@/testing/testPhone';
import { navigationRef } from '@/lib/navigation/navigationRef';
import { openDrawers } from '@/lib/paperwork/openDrawers';
import { queryKeys } from '@/lib/query/queryKeys';
import { listenForPushes } from './listenForPushes';
import { chooseLeads, syncReminders } from './syncReminders';
import { notifier } from './notifier';

const DAY = addDays(toInstant(Date.now()).slice(0, 10), 3);
const until = (check) => waitFor(check, { timeout: 120_000 });
const listenerOf = (adder) => adder.mock.calls.at(-1)[0];
const pushOf = (data, body = 'Hello') => ({
  request: { identifier: 'push', content: { title: 'Round 3', body, data } },
});

const Blank = () => null;
const screens = { Weekends: Blank, Weekend: Blank, Papers: Blank };
const Navigation = createStaticNavigation(createNativeStackNavigator({ screens }));

let server, office, phone, stops;
/** The system's list of reminders. Whatever joins it has passed Notifee's own checks. */
const set = new Map();
const timesSet = () => [...set.values()].map(({ trigger }) => toInstant(trigger.timestamp).slice(11, 16));
const allowExactAlarms = (alarm) =>
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: 1, android: { alarm } });

beforeAll(async () => {
  server = await startRealServer();
  office = await server.newOffice();
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.getTriggerNotificationIds.mockImplementation(async () => [...set.keys()]);
  notifee.cancelTriggerNotifications.mockImplementation(async (ids) => ids.forEach((id) => set.delete(id)));
  notifee.cancelAllNotifications.mockImplementation(async () => set.clear());
  notifee.createTriggerNotification.mockImplementation(async (shown, trigger) => {
    set.set(shown.id, { ...validateNotification(shown), trigger: validateTrigger(trigger) });
  });
});
afterAll(() => server.stop());
beforeEach(async () => {
  allowExactAlarms(1);
  phone = await new TestPhone(server.url).start();
  stops = [];
});
afterEach(() => {
  stops.forEach((stop) => stop());
  phone.close();
  set.clear();
});

async function signedInWithCall() {
  const ilka = await office.addMember('Ilka Varga');
  const dates = { timezone: 'Asia/Tokyo', startDate: DAY, endDate: DAY };
  const weekend = await office.call('POST', '/weekends', { name: 'Round 3', venue: 'Suzuka', ...dates });
  const path = `/weekends/${weekend.id}/itinerary`;
  const call = {
    type: 'callTime',
    title: 'Lobby call',
    startAt: `${DAY}T15:40`,
    assigneeIds: [ilka.user.id],
  };
  const item = await office.call('POST', path, call);
  await phone.app.session.open(phone.server, ilka);
  const pull = () => phone.app.reads.fetch(phone.scope, queryKeys.weekends);
  stops.push(syncReminders(phone.app, notifier));
  await pull();
  await until(() => expect(timesSet()).toEqual(['06:10']));
  return { item, edit: (fields) => office.call('PATCH', `${path}/${item.id}`, fields).then(pull) };
}

test('a reminder follows the plan and the chosen lead, and goes with its item', async () => {
  const { item, edit } = await signedInWithCall();
  expect(notifee.requestPermission).toHaveBeenCalled();
  expect([...set.values()][0]).toMatchObject({
    title: 'Lobby call in 30 min',
    data: { itemId: item.id },
    trigger: { alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE } },
  });
  await edit({ startAt: `${DAY}T15:10` });
  await until(() => expect(timesSet()).toEqual(['05:40']));
  await chooseLeads(phone.app, { ...DEFAULT_LEADS, callTime: 60 });
  await until(() => expect(timesSet()).toEqual(['05:10']));
  await edit({ assigneeIds: [] });
  await until(() => expect(timesSet()).toEqual([]));
});

test('reminders are set again from the stored plan with no connection, and a sign-out removes them', async () => {
  await signedInWithCall();
  await chooseLeads(phone.app, { ...DEFAULT_LEADS, callTime: 15 });
  stops.pop()();
  set.clear();
  phone.setSignal('cut');
  await phone.start();
  stops.push(syncReminders(phone.app, notifier), phone.app.session.onWipe(notifier.wipe));
  await until(() => expect(timesSet()).toEqual(['06:25']));
  await phone.app.session.signOut();
  expect(timesSet()).toEqual([]);
  expect(expoPush.unregisterForNotificationsAsync).toHaveBeenCalled();
});

test('without leave for exact alarms, Android gets an inexact one rather than none', async () => {
  allowExactAlarms(0);
  const data = { opens: 'itinerary', accountId: 'ilka' };
  await notifier.schedule([{ id: 'one', title: 'Call', body: 'Soon', data, atMs: Date.now() + DAY_MS }]);
  expect([await notifier.permission(), set.get('one').trigger.alarmManager.type]).toEqual(
    Platform.select({
      android: ['inexact', AlarmType.SET_AND_ALLOW_WHILE_IDLE],
      ios: ['allowed', AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
    }),
  );
});

test('the token is registered once a connection comes, and again when it changes', async () => {
  await phone.app.session.open(phone.server, await office.addMember('Ilka Varga'));
  const accepted = [];
  const api = (scope) => ({
    post: (path, body) =>
      phone.app
        .api(scope)
        .post(path, body)
        .then(() => accepted.push(body)),
  });
  phone.setSignal('cut');
  stops.push(listenForPushes({ ...phone.app, api }, notifier));
  await until(() => expect(phone.state.connection.online).toBe(false));
  phone.setSignal('up');
  await until(() => expect(accepted.at(-1)).toMatchObject({ token: 'a1b2c3', platform: Platform.OS }));
  listenerOf(expoPush.addPushTokenListener)({ data: 'd4e5f6' });
  await until(() => expect(accepted.map(({ token }) => token)).toContain('d4e5f6'));
});

test("a push in the foreground is shown once, as plain text, and never another account's", async () => {
  const ilka = await office.addMember('Ilka Varga');
  await phone.app.session.open(phone.server, ilka);
  stops.push(listenForPushes(phone.app, notifier));
  const receive = listenerOf(expoPush.addNotificationReceivedListener);
  receive(pushOf({ opens: 'itinerary', accountId: 'someone-else' }));
  receive(pushOf({ opens: 'itinerary', accountId: ilka.user.id }, 'Van <b>2\nGate 4'));
  expect(notifee.displayNotification.mock.calls.map(([shown]) => validateNotification(shown).body)).toEqual([
    Platform.select({ ios: 'Van <b>2\nGate 4', android: 'Van &lt;b>2<br>Gate 4' }),
  ]);
  expect(await listenerOf(expoPush.setNotificationHandler).handleNotification()).toMatchObject({
    shouldShowBanner: false,
  });
});

test('a tap opens the item as the right driver, even when it starts the app', async () => {
  const driver = (await office.addMember('Ilka Varga')).user;
  const manager = await office.addMember('Mara Lind', { role: 'manager', representedUserIds: [driver.id] });
  await phone.app.session.open(phone.server, manager);
  const accountId = manager.user.id;
  const data = { opens: 'itinerary', weekendId: 'w', itemId: 'i', personId: driver.id, accountId };
  expoPush.getLastNotificationResponse.mockReturnValueOnce({ notification: pushOf(data) });
  stops.push(listenForPushes(phone.app, notifier));
  render(<Navigation ref={navigationRef} />);
  await until(() =>
    expect(navigationRef.getCurrentRoute().params).toEqual({
      weekendId: 'w',
      screen: 'Itinerary',
      params: { itemId: 'i' },
    }),
  );
  expect(phone.scope.actingAs).toBe(driver.id);

  const press = (pressed) =>
    act(() =>
      listenerOf(notifee.onBackgroundEvent)({
        type: EventType.PRESS,
        detail: { notification: { data: pressed } },
      }),
    );
  await press({ opens: 'papers', personId: 'a-former-driver', accountId });
  expect(navigationRef.getCurrentRoute().name).toBe('Weekend');
  await press({ opens: 'papers', personId: accountId, accountId });
  expect([navigationRef.getCurrentRoute().name, phone.scope.actingAs]).toEqual(['Papers', null]);

  // A form that is open would close with the change of person, so that is asked first.
  const alert = jest.spyOn(Alert, 'alert');
  openDrawers.add('a claim');
  await press(data);
  expect([alert.mock.lastCall[0], phone.scope.actingAs]).toEqual(['Switch to Ilka Varga?', null]);
  await act(async () => alert.mock.lastCall[2].find(({ text }) => text === 'Switch').onPress());
  expect([navigationRef.getCurrentRoute().name, phone.scope.actingAs]).toEqual(['Weekend', driver.id]);
});
