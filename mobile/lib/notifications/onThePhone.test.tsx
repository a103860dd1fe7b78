import { randomUUID } from 'node:crypto';
import { DEFAULT_LEADS } from '@crew-travel/contract/notifications/reminderLeads';
import { addDays, toInstant } from '@crew-travel/contract/time/time';
import notifee, { AlarmType, EventType } from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, waitFor } from '@testing-library/react-native';
import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import { BackgroundTaskResult, unregisterTaskAsync } from 'expo-background-task';
import * as expoPush from 'expo-notifications';
import { Alert, AppState, Platform } from 'react-native';
import { createRuntime } from '@/lib/createRuntime';
import { isLostBySignOut } from '@/lib/queueKinds';
import { receiptKind } from '@/lib/trips/receipts';
import { standInForReminders, runTask } from '@/testing/phoneSystem';
import { startRealServer } from '@/testing/realServer';
import { TestPhone } from '@/testing/testPhone';
import { navigationRef } from '@/lib/navigation/navigationRef';
import { openDrawers } from '@/lib/paperwork/openDrawers';
import { travelKeys } from '@/lib/query/travelKeys';
import { defineBackgroundTasks, registerBackgroundTasks } from './backgroundTasks';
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
const set = standInForReminders();
/** When each shows, in UTC, once the phone has flown to Austin. */
const timesSet = () =>
  [...set.values()].map(({ firesAt }) => toInstant(firesAt('America/Chicago')).slice(11, 16));
const allowExactAlarms = (alarm) =>
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: 1, android: { alarm } });

beforeAll(async () => {
  server = await startRealServer();
  office = await server.newOffice();
  notifee.getInitialNotification.mockResolvedValue(null);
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
  const pull = () => phone.app.reads.fetch(phone.scope, travelKeys.weekends);
  stops.push(syncReminders(phone.app, notifier));
  await pull();
  await until(() => expect(timesSet()).toEqual(['06:10']));
  return { item, edit: (fields) => office.call('PATCH', `${path}/${item.id}`, fields).then(pull) };
}

test('a reminder follows the plan and the chosen lead, and goes with its item', async () => {
  const { item, edit } = await signedInWithCall();
  expect(notifee.requestPermission).toHaveBeenCalled();
  expect([...set.values()][0]).toMatchObject({
    title: 'Lobby call at 15:40',
    body: expect.stringMatching(/15:40 \(UTC\+9\)(\n|<br>)Plan last checked \d\d:\d\d \(UTC\+9\), \w{3}/),
    data: { itemId: item.id },
    ...Platform.select({
      android: { alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE } },
      ios: { interruptionLevel: 'timeSensitive' },
    }),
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

test('without leave for exact alarms, Android gets an inexact one, and an exact one on coming back with leave', async () => {
  allowExactAlarms(0);
  await signedInWithCall();
  const alarmType = () => [...set.values()][0].alarmManager?.type;
  expect([await notifier.permission(), alarmType()]).toEqual(
    Platform.select({
      android: ['inexact', AlarmType.SET_AND_ALLOW_WHILE_IDLE],
      ios: ['allowed', undefined],
    }),
  );
  phone.setSignal('cut');
  allowExactAlarms(1);
  AppState.addEventListener.mock.lastCall[1]('active');
  await until(() =>
    expect(alarmType()).toBe(Platform.select({ android: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE })),
  );
});

test('a reminder that the system is holding back stays, unless its item has moved', async () => {
  const reminder = { id: 'one', title: 'Call', body: '', data: {}, atMs: Date.now() - 1000 };
  set.set(`one ${reminder.atMs}`, {});
  await notifier.schedule([reminder]);
  expect(set.size).toBe(1);
  await notifier.schedule([{ ...reminder, atMs: reminder.atMs - 1000 }]);
  expect(set.size).toBe(0);
});

/** The app as the system starts it for a task: nothing restored, no socket, no queue and no screen. */
async function withAppClosed(on) {
  const { device } = phone;
  const app = createRuntime({
    device,
    kinds: [receiptKind],
    newId: randomUUID,
    defaultServer: '',
    allowPlainHttp: false,
  });
  defineBackgroundTasks(app);
  registerBackgroundTasks();
  return runTask(on).finally(() => app.reads.client.clear());
}

test('with the app closed, a push or the timer fetches the plan and sets the reminders again', async () => {
  const { item } = await signedInWithCall();
  await chooseLeads(phone.app, { ...DEFAULT_LEADS, callTime: 60 });
  stops.pop()();
  phone.kill();
  const weekend = `/weekends/${item.weekendId}`;
  await office.call('PATCH', `${weekend}/itinerary/${item.id}`, { startAt: `${DAY}T15:10` });
  expect([await withAppClosed('push'), timesSet()]).toEqual([
    expoPush.BackgroundNotificationTaskResult.NewData,
    ['05:10'],
  ]);
  expect(await office.call('GET', `${weekend}/receipts`)).toMatchObject([{ state: 'onPhone' }]);

  await office.call('PATCH', `${weekend}/itinerary/${item.id}`, { assigneeIds: [] });
  phone.setSignal('cut');
  expect([await withAppClosed('timer'), timesSet()]).toEqual([BackgroundTaskResult.Failed, ['05:10']]);
  phone.setSignal('up');
  // A first try may take a kept-alive connection that was cut.
  await until(async () => expect(await withAppClosed('timer')).toBe(BackgroundTaskResult.Success));
  expect(timesSet()).toEqual([]);
});

test('a token that an offline sign-out could not drop is dropped by the next task, which then ends', async () => {
  expoPush.unregisterForNotificationsAsync.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
  expect(await withAppClosed('timer')).toBe(BackgroundTaskResult.Failed);
  expect(unregisterTaskAsync).not.toHaveBeenCalled();
  expect(await withAppClosed('timer')).toBe(BackgroundTaskResult.Success);
  expect(unregisterTaskAsync).toHaveBeenCalled();
});

test('a sign-out would lose an unsent "Got it", and not the mere note that the plan is stored', async () => {
  await phone.app.session.open(phone.server, await office.addMember('Ilka Varga'));
  phone.setSignal('cut');
  for (const acknowledged of [false, true])
    await phone.app.queue.add(receiptKind, phone.scope, { weekendId: 'w', revision: 1, acknowledged });
  expect(phone.state.queue.map(isLostBySignOut)).toEqual([false, true]);
});

test("an iPhone's token is for the service that its build was signed for", async () => {
  const environments = [];
  for (const signedFor of ['development', 'production']) {
    getIosPushNotificationServiceEnvironmentAsync.mockResolvedValue(signedFor);
    environments.push((await notifier.device()).environment);
  }
  expect(environments).toEqual([Platform.select({ ios: 'sandbox', android: 'production' }), 'production']);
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
