import { HOUR_MS } from '@crew-travel/contract/time/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startMockMailbox } from '../../testing/mockMailbox';
import { startTestServer } from '../../testing/testServer';
import { freshEmail, newMember, newOffice, TEST_PASSWORD } from '../../testing/testTeam';
import { readConfig } from '../platform/config';
import { serverOfferOf } from './phoneApps';

const FINGERPRINT = Array(32).fill('AB').join(':');
let mailbox, server, office;

beforeAll(async () => {
  mailbox = await startMockMailbox();
  server = await startTestServer({
    ...mailbox.env,
    RATE_LIMITS: 'on',
    IOS_APP_ID: 'TEAM123456.example.crewtravel',
    ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase(),
    ANDROID_APP_URL: 'https://team.example/app.apk',
  });
  office = await newOffice(server);
});
afterAll(() => server.discard().then(mailbox.stop));

const invite = (email = freshEmail()) =>
  office.post('/invites', { email, displayName: 'Ilka Varga', role: 'crew' });
const forgot = (email) => server.nobody.send('POST', '/auth/forgot-password', { email });
const reset = (token) =>
  server.nobody.send('POST', '/auth/reset-password', { token, password: 'parc ferme at dusk' });

async function mailedResetTokens(email) {
  await server.services.jobs.runDue();
  return mailbox.mailsTo(email).flatMap(({ text }) => /\/reset\/(\S+)/.exec(text)?.[1] ?? []);
}

test('an invite that does not work says why', async () => {
  const accept = (token) =>
    server.nobody.send('POST', '/auth/accept-invite', { token, password: TEST_PASSWORD });
  const [replaced, revoked, used] = [await invite(), await invite(), await invite()];
  const { token: live } = await office.post(`/people/${replaced.userId}/invite`);
  await office.delete(`/people/${revoked.userId}/invite`);
  await accept(used.token);
  for (const [token, code, words] of [
    [live.slice(0, -1), 'linkCutShort', 'cut short'],
    [`${live.slice(0, 40)}...`, 'linkCutShort', 'cut short'],
    [replaced.token, 'linkReplaced', 'replaced'],
    [revoked.token, 'linkRevoked', 'revoked'],
    [used.token, 'linkUsed', 'Sign in'],
    ['x'.repeat(43), 'linkUnknown', 'does not know'],
  ])
    expect(await accept(token)).toMatchObject({
      status: 410,
      body: { code, message: expect.stringContaining(words) },
    });
  expect((await accept(live)).status).toBe(200);
});

test('an invite at a loopback address says that no phone can open it', async () => {
  expect((await invite()).warning).toContain('No phone can open this link');
  const hosted = await startTestServer({ PUBLIC_URL: 'https://travel.team.example' });
  const itsOffice = await newOffice(hosted);
  const { warning } = await itsOffice.post(`/people/${itsOffice.id}/reset-link`).finally(hosted.discard);
  expect(warning).toBeNull();
});

test('Forgot password answers everyone alike, and mails only an active account', async () => {
  const [active, leaver] = [await newMember(office, 'Zoë Ferrán'), await newMember(office, 'Imre Varga')];
  await office.post(`/people/${leaver.id}/deactivate`);
  const emails = [active.email, leaver.email, freshEmail(), freshEmail()];
  await invite(emails[2]);
  for (const email of emails)
    expect(await forgot(` ${email.toUpperCase()} `)).toMatchObject({ status: 200, body: { ok: true } });
  const mailed = await Promise.all(emails.map(mailedResetTokens));
  expect(mailed.map(({ length }) => length)).toEqual([1, 0, 0, 0]);
});

test('it changes nothing until its link is used, once, within an hour', async () => {
  const zoe = await newMember(office, 'Zoë Ferrán');
  const fromOffice = await office.post(`/people/${zoe.id}/reset-link`);
  await server.services.jobs.runDue();
  await forgot(zoe.email);
  const stale = (await mailedResetTokens(zoe.email)).at(-1);
  await zoe.get('/me');
  await server.nobody.post('/auth/login', { email: zoe.email, password: TEST_PASSWORD });
  await server.nobody.post('/auth/link', { kind: 'reset', token: fromOffice.token });

  server.passTime(HOUR_MS);
  expect((await reset(stale)).body.code).toBe('linkExpired');
  await forgot(zoe.email);
  const token = (await mailedResetTokens(zoe.email)).at(-1);
  expect([(await reset(token)).status, (await reset(token)).status]).toEqual([200, 410]);
  expect((await zoe.send('GET', '/me')).status).toBe(401);
});

test('it is limited to three an hour, for known and unknown emails alike', async () => {
  for (const email of [(await newMember(office, 'Zoë Ferrán')).email, freshEmail()]) {
    const statuses = [];
    for (let ask = 0; ask < 4; ask += 1) statuses.push((await forgot(email)).status);
    expect(statuses).toEqual([200, 200, 200, 429]);
  }
});

test("the link files and the offer name the operator's apps, and only those", async () => {
  const read = (name) => fetch(`${server.url}/.well-known/${name}`);
  const apple = await read('apple-app-site-association');
  expect(apple.headers.get('content-type')).toContain('application/json');
  expect((await apple.json()).applinks.details).toEqual([
    { appIDs: ['TEAM123456.example.crewtravel'], components: [{ '/': '/invite/*' }, { '/': '/reset/*' }] },
  ]);
  expect(await (await read('assetlinks.json')).json()).toMatchObject([
    { target: { package_name: 'app.crewtravel', sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
  expect(await server.nobody.get('/auth/offer')).toEqual({
    mail: true,
    phoneApps: { ios: null, android: 'https://team.example/app.apk' },
  });
  expect(serverOfferOf(readConfig({}))).toEqual({ mail: false, phoneApps: { ios: null, android: null } });
  expect(() => serverOfferOf(readConfig({ ANDROID_CERT_SHA256: 'AB:CD' }))).toThrow('ANDROID_CERT_SHA256');
});
