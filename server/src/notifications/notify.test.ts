import { DAY_MS, HOUR_MS } from '@crew-travel/contract/time/time';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startPushMocks, type PushMocks } from '../../testing/pushMocks';
import { startTestServer, type TestServer } from '../../testing/testServer';
import { Member, newMember, newOffice, TEST_PASSWORD } from '../../testing/testTeam';
import { inTransaction } from '../platform/database';
import { cutToBytes } from './gateway';
import { definePush, notify, type Audience, type NotifyOptions } from './notify';
import { readPushSettings } from './settings';

const note = definePush<string>('note', async (_services, text) =>
  text ? { title: text, body: text, target: { opens: 'papers' } } : undefined,
);

let mocks: PushMocks;
let server: TestServer;
let office: Member;

beforeAll(async () => {
  mocks = await startPushMocks();
  server = await startTestServer(mocks.env);
  office = await newOffice(server);
});
afterAll(async () => {
  await server.discard();
  await mocks.stop();
});

async function later(ms = 0): Promise<void> {
  await server.services.jobs.runDue();
  server.passTime(ms);
  await server.services.jobs.runDue();
}

async function send(audience: Audience, text = 'Hello', options?: NotifyOptions): Promise<void> {
  const { services } = server;
  await inTransaction(services.db, (trx) => notify(services, trx, note, audience, text, options));
  await later();
}

async function secondSession({ email }: Member): Promise<Member> {
  return new Member(server.url, await server.nobody.post('/auth/login', { email, password: TEST_PASSWORD }));
}

describe.each(['ios', 'android', 'web'] as const)('on %s', (platform) => {
  async function traveller() {
    const member = await newMember(office, 'Ilka Varga');
    return { member, phone: await mocks.newPhone(member, platform), to: { people: [member.id] } };
  }

  test('a push reaches the person, and their manager with the driver named', async () => {
    const { member, phone, to } = await traveller();
    const manager = await newMember(office, 'Max Agent', {
      role: 'manager',
      representedUserIds: [member.id],
    });
    const managersPhone = await mocks.newPhone(manager, platform);
    await send(to);
    await send({ accounts: [member.id] }, 'Only you');
    const data = { opens: 'papers', personId: member.id };
    expect(phone.pushes()).toMatchObject([
      { title: 'Hello', body: 'Hello', data: { ...data, accountId: member.id } },
      { title: 'Only you' },
    ]);
    expect(managersPhone.pushes()).toMatchObject([
      { title: 'Ilka Varga · Hello', data: { ...data, accountId: manager.id } },
    ]);
  });

  test.each(['🏁', '"', '\u0001', '鈴'])('a very long text of %j is cut to fit', async (character) => {
    const { phone, to } = await traveller();
    await send(to, character.repeat(5000));
    expect(phone.pushes()[0]?.body).toMatch(new RegExp(`^(?:${character}){300,}…$`, 'u'));
  });

  test.each([429, 500, 503, { ios: 403, android: 401, web: 408 }[platform]])(
    '%i is tried again later, once',
    async (status) => {
      const { member, phone, to } = await traveller();
      const tablet = await mocks.newPhone(await secondSession(member), platform);
      await send(to, 'First');
      phone.failNext({ status });
      await send(to);
      expect(phone.pushes()).toHaveLength(1);
      await later(61_000);
      await later(HOUR_MS);
      expect([phone.pushes().length, tablet.pushes().length]).toEqual([2, 2]);
    },
  );

  test('a token is dropped when the service says that it is dead, and for no other refusal', async () => {
    const { phone, to } = await traveller();
    phone.failNext({ status: 400 });
    await send(to, 'Refused');
    await later(HOUR_MS);
    await send(to, 'Kept');
    expect(phone.pushes()).toMatchObject([{ title: 'Kept' }]);

    phone.uninstall();
    const refusedBefore = mocks.refusals.length;
    await send(to);
    await send(to);
    await later(HOUR_MS);
    expect(mocks.refusals.slice(refusedBefore)).toEqual([
      { ios: 'Unregistered', android: 'UNREGISTERED', web: 'Web Push 410' }[platform],
    ]);
  });
});

test("FCM's Retry-After is obeyed", async () => {
  const member = await newMember(office, 'Ilka Varga');
  const phone = await mocks.newPhone(member, 'android');
  phone.failNext({ status: 503, retryAfterSeconds: 600 });
  await send({ people: [member.id] });
  await later(500_000);
  expect(phone.pushes()).toEqual([]);
  await later(101_000);
  expect(phone.pushes()).toHaveLength(1);
});

test("a development build's token goes to Apple's sandbox", async () => {
  const member = await newMember(office, 'Ilka Varga');
  const phone = await mocks.newPhone(member, 'ios', { environment: 'sandbox' });
  await send({ people: [member.id] });
  expect(phone.pushes()).toHaveLength(1);
});

test('a token has one owner, even for a push that was already waiting', async () => {
  const [first, second] = [await newMember(office, 'Ilka Varga'), await newMember(office, 'Imre Varga')];
  const phone = await mocks.newPhone(first);
  await send({ people: [first.id] }, 'Waiting', { delayMs: HOUR_MS });
  await second.post('/me/devices', { token: phone.token, platform: 'ios' });
  await send({ people: [first.id] }, 'For the first');
  await send({ people: [second.id] }, 'For the second');
  await later(HOUR_MS);
  expect(phone.pushes()).toMatchObject([{ title: 'For the second' }]);
});

test("a phone's new token replaces its old one", async () => {
  const member = await newMember(office, 'Ilka Varga');
  const [old, renewed] = [await mocks.newPhone(member), await mocks.newPhone(member)];
  await send({ people: [member.id] });
  expect([old.pushes().length, renewed.pushes().length]).toEqual([0, 1]);
});

test.each<[string, (manager: Member) => Promise<unknown>]>([
  ['signing out', (manager) => manager.post('/auth/logout')],
  ['deactivation', (manager) => office.post(`/people/${manager.id}/deactivate`)],
  ['the switch', (manager) => manager.put('/me/notifications', { enabled: false })],
  ['an ended representation', (manager) => office.patch(`/people/${manager.id}`, { representedUserIds: [] })],
])('%s stops a push that is waiting', async (_name, revoke) => {
  const driver = await newMember(office, 'Ilka Varga');
  const manager = await newMember(office, 'Max Agent', { role: 'manager', representedUserIds: [driver.id] });
  const [driversPhone, managersPhone] = [await mocks.newPhone(driver), await mocks.newPhone(manager)];
  await send({ people: [driver.id] }, 'Hello', { delayMs: HOUR_MS });
  await revoke(manager);
  await later(HOUR_MS);
  expect([driversPhone.pushes().length, managersPhone.pushes().length]).toEqual([1, 0]);
});

test('the switch can be turned on again', async () => {
  const member = await newMember(office, 'Ilka Varga');
  const phone = await mocks.newPhone(member);
  await member.put('/me/notifications', { enabled: false });
  expect(await member.get('/me/notifications')).toMatchObject({
    enabled: false,
    platforms: ['ios', 'android'],
  });
  await send({ people: [member.id] }, 'Off');
  await member.put('/me/notifications', { enabled: true });
  await send({ people: [member.id] }, 'On');
  expect(phone.pushes()).toMatchObject([{ title: 'On' }]);
});

test('waiting pushes with one key become one, and a composer can drop its push', async () => {
  const member = await newMember(office, 'Ilka Varga');
  const phone = await mocks.newPhone(member);
  for (const text of ['One', 'Two'])
    await send({ people: [member.id] }, text, { delayMs: HOUR_MS, dedupeKey: 'k' });
  await send({ people: [member.id] }, '');
  await later(HOUR_MS);
  expect(phone.pushes()).toMatchObject([{ title: 'One' }]);
});

test('a bad token is refused by name', async () => {
  const answer = await office.send('POST', '/me/devices', { token: 'a b/c', platform: 'ios' });
  expect([answer.status, Object.keys(answer.body.fields)]).toEqual([400, ['token']]);
});

test('with no keys push is on for browsers, and nothing is queued for a phone', async () => {
  const keyless = await startTestServer();
  try {
    const { services } = keyless;
    const itsOffice = await newOffice(keyless);
    await itsOffice.post('/me/devices', { token: 'a1b2', platform: 'ios' });
    await inTransaction(services.db, (trx) =>
      notify(services, trx, note, { people: [itsOffice.id] }, 'Hello', { delayMs: HOUR_MS }),
    );
    expect(await itsOffice.get('/services')).toEqual({
      push: true,
      mail: false,
      localOnly: true,
      flightSource: false,
    });
    expect(await services.db.selectFrom('jobs').selectAll().where('kind', '=', 'push:ios').execute()).toEqual(
      [],
    );
  } finally {
    await keyless.discard();
  }
});

test('faulty settings are named at start', () => {
  const { env } = mocks;
  expect(() => readPushSettings({ ...env, APNS_KEY_ID: '' })).toThrow('Set all of APNS_KEY_FILE');
  expect(() => readPushSettings({ ...env, APNS_KEY_FILE: env.FCM_SERVICE_ACCOUNT_FILE })).toThrow(
    'APNS_KEY_FILE',
  );
  expect(() => readPushSettings({ FCM_SERVICE_ACCOUNT_FILE: env.APNS_KEY_FILE })).toThrow(
    'FCM_SERVICE_ACCOUNT',
  );
  expect(() => readPushSettings({ FCM_URL: 'http://push.example' })).toThrow('FCM_URL: use an https address');
  expect(() => readPushSettings({ WEB_PUSH_ORIGINS: 'https://a.example, http://b.example' })).toThrow(
    'WEB_PUSH_ORIGINS',
  );
});

test('any text is cut within its size and between characters', () => {
  const texts = fc.string({ unit: 'grapheme', maxLength: 80 });
  fc.assert(
    fc.property(texts, fc.integer({ min: 3, max: 120 }), (text, size) => {
      const cut = cutToBytes(text, size);
      expect(Buffer.byteLength(JSON.stringify(cut)) - 2).toBeLessThanOrEqual(size);
      expect(Buffer.from(cut).toString()).toBe(cut);
      expect(text.startsWith(cut.replace(/…$/, ''))).toBe(true);
    }),
    { seed: 5 },
  );
});

// Last, since it lets every session of this file expire.
test('an expired session gets no more pushes', async () => {
  const member = await newMember(office, 'Ilka Varga');
  const phone = await mocks.newPhone(member);
  await later(91 * DAY_MS);
  await send({ people: [member.id] });
  expect(phone.pushes()).toEqual([]);
});
