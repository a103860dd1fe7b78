import { expect, onTestFinished, test } from 'vitest';
import { Phones } from '../../testing/push/mockService';
import { startMockWebPush } from '../../testing/push/mockWebPush';
import { startTestServer } from '../../testing/testServer';
import { newOffice } from '../../testing/testTeam';
import { ApiClient } from '../../testing/apiClient';
import { newToldCrew } from '../../testing/toldCrew';
import { isPushService } from './browserSubscriptions';

// The real services' addresses go only to this pure function, never to a server.
test.each([
  ['https://fcm.googleapis.com/fcm/send/a', true],
  ['https://updates.push.services.mozilla.com/wpush/v2/a', true],
  ['https://web.push.apple.com/a', true],
  ['https://wns2-par02p.notify.windows.com/w/?token=a', true],
  ['https://push.team.example/a', true],
  ['https://push.team.example:8443/a', false],
  ['blob:https://push.team.example/a', false],
  ['http://fcm.googleapis.com/a', false],
  ['https://fcm.googleapis.com:8443/a', false],
  ['https://fcm.googleapis.com.other.example/a', false],
  ['https://fcm.googleapis.com@other.example/a', false],
  ['https://name:word@fcm.googleapis.com/a', false],
  ['https://storage.googleapis.com/a', false],
  ['https://notpush.apple.com/a', false],
  ['https://localhost/a', false],
  ['not an address', false],
])('%s is a push service: %s', (endpoint, allowed) => {
  expect(isPushService(endpoint, ['https://push.team.example'])).toBe(allowed);
});

test('the keys are made once, and a subscription needs an allowed service and real keys', async () => {
  const [allowed, other] = [await startMockWebPush(new Phones()), await startMockWebPush(new Phones())];
  const server = await startTestServer({ WEB_PUSH_ORIGINS: allowed.url });
  const second = await startTestServer(server.env);
  onTestFinished(async () => {
    await Promise.all([second.stop(), allowed.stop(), other.stop()]);
    await server.discard();
  });
  const office = await newOffice(server);
  const asked = [office, new ApiClient(second.url, office.token), office];
  const [key, ...again] = await Promise.all(
    asked.map(async (at) => (await at.get('/me/notifications')).webPushKey),
  );
  expect(again).toEqual([key, key]);

  const good = allowed.subscribe(key);
  const refusedFields = async (subscription) => {
    const { status, body } = await office.send('POST', '/me/devices', { platform: 'web', subscription });
    return [status, ...Object.keys(body.fields ?? {})];
  };
  const offTheCurve = Buffer.alloc(65, 4).toString('base64url');
  expect(await refusedFields(other.subscribe(key))).toEqual([400, 'subscription.endpoint']);
  expect(await refusedFields({ ...good, keys: { ...good.keys, p256dh: offTheCurve } })).toEqual([
    400,
    'subscription.keys.p256dh',
  ]);
  expect(await refusedFields({ ...good, keys: { ...good.keys, auth: 'abc' } })).toEqual([
    400,
    'subscription.keys.auth',
  ]);
  expect(await refusedFields(undefined)).toEqual([400, 'subscription']);
  expect(await refusedFields(good)).toEqual([200]);
});

test('a redirect is not followed, and the office is told of the failure until a push gets through', async () => {
  const { mocks, office, ilka, base, moveTo, wait } = await newToldCrew('2027-06-20T10:00Z');
  const browser = await mocks.newPhone(ilka, 'web');
  const reach = async () => (await office.get(`${base}/receipts`))[0].reach;
  browser.failNext({ status: 307 });
  await moveTo('06:10').then(() => wait(1));
  expect(mocks.refusals).toEqual(['Web Push 307']);
  expect(await reach()).toEqual({ ways: [], obstacle: 'pushFailing' });
  await moveTo('06:00').then(() => wait(1));
  expect(await reach()).toEqual({ ways: ['webApp'], obstacle: null });
});
