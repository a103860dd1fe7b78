import { ACCOUNT_DEACTIVATED, SESSION_EXPIRED } from '@crew-travel/contract/common/protocol';
import { DAY_MS, MINUTE_MS } from '@crew-travel/contract/time/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../../testing/testServer';
import {
  acceptInvite,
  freshEmail,
  newMember,
  newOffice,
  TEST_PASSWORD,
  type Member,
} from '../../testing/testTeam';
import { readConfig } from '../platform/config';

let server: TestServer;
let office: Member;
const logLines: string[] = [];

beforeAll(async () => {
  server = await startTestServer(
    { RATE_LIMITS: 'on', LOG_LEVEL: 'debug' },
    { logTo: { write: (line) => void logLines.push(line) } },
  );
  office = await newOffice(server);
});
afterAll(() => server.discard());

const invite = (email = freshEmail()) =>
  office.send('POST', '/invites', { email, displayName: 'Ilka Varga', role: 'crew' });
const accept = (token: string) =>
  server.nobody.send('POST', '/auth/accept-invite', { token, password: TEST_PASSWORD });
const signIn = (email: string, password = TEST_PASSWORD) =>
  server.nobody.send('POST', '/auth/login', { email, password });

test('an invite works once when two requests race', async () => {
  const { token } = (await invite()).body;
  const answers = await Promise.all([accept(token), accept(token)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 410]);
});

test('an invite expires after 7 days', async () => {
  const [early, late] = [(await invite()).body, (await invite()).body];
  server.passTime(7 * DAY_MS - MINUTE_MS);
  expect((await accept(early.token)).status).toBe(200);
  server.passTime(2 * MINUTE_MS);
  expect(await accept(late.token)).toMatchObject({
    status: 410,
    body: { message: 'Invite expired, ask your coordinator' },
  });
});

test('an email in use cannot be invited, in any case or from any team', async () => {
  for (const email of [office.email.toUpperCase(), (await newOffice(server)).email]) {
    expect(await invite(email)).toMatchObject({ status: 409, body: { code: 'emailInUse' } });
  }
});

test('the database holds only hashes, and the log holds no token, password or email', async () => {
  const { token } = (await invite()).body;
  const ilka = await acceptInvite(server.url, token);
  await (await fetch(`${server.url}/invite/${token}`)).arrayBuffer();
  await signIn(ilka.email);
  await invite(ilka.email);
  await ilka.get('/me');

  const tables = (['users', 'links', 'sessions'] as const).map((table) =>
    server.services.db.selectFrom(table).selectAll().execute(),
  );
  const [stored, log] = [JSON.stringify(await Promise.all(tables)), logLines.join('')];
  expect(stored).toContain('$argon2id$');
  expect(log).toContain('/api/auth/login');
  expect(log).not.toContain(ilka.email);
  for (const secret of [token, ilka.token, TEST_PASSWORD]) expect(stored + log).not.toContain(secret);
});

test('ten wrong passwords close one account to that address for 15 minutes', async () => {
  const { email } = await newMember(office, 'Zoë Ferrán');
  for (let attempt = 0; attempt < 10; attempt++) expect((await signIn(email, 'mistyped')).status).toBe(401);
  expect((await signIn(email)).status).toBe(429);
  expect((await signIn(office.email)).status).toBe(200);
  server.passTime(16 * MINUTE_MS);
  expect((await signIn(email)).status).toBe(200);
});

test('a reset link works once, and ends the old password and sessions', async () => {
  const zoe = await newMember(office, 'Zoë Ferrán');
  const { token } = await office.post(`/people/${zoe.id}/reset-link`);
  const reset = { token, password: 'parc ferme at dusk' };
  await server.nobody.post('/auth/reset-password', reset);
  expect((await server.nobody.send('POST', '/auth/reset-password', reset)).status).toBe(410);
  expect(await zoe.send('GET', '/me')).toMatchObject({ status: 401, body: { code: SESSION_EXPIRED } });
  expect((await signIn(zoe.email)).status).toBe(401);
  expect((await signIn(zoe.email, reset.password)).status).toBe(200);
});

test('the last coordinator cannot step down or be deactivated', async () => {
  const only = await newOffice(server);
  const refused = { status: 409, body: { code: 'lastCoordinator' } };
  expect(await only.send('PATCH', `/people/${only.id}`, { role: 'crew' })).toMatchObject(refused);
  expect(await only.send('POST', `/people/${only.id}/deactivate`)).toMatchObject(refused);
  await newMember(only, 'Mara Lind', { role: 'coordinator' });
  expect((await only.patch(`/people/${only.id}`, { role: 'crew' })).role).toBe('crew');
});

test("a deactivated person's phone is told why, and they cannot sign in", async () => {
  const leaver = await newMember(office, 'Imre Varga');
  await office.post(`/people/${leaver.id}/deactivate`);
  expect(await leaver.send('GET', '/weekends')).toMatchObject({
    status: 401,
    body: { code: ACCOUNT_DEACTIVATED },
  });
  expect(await signIn(leaver.email)).toMatchObject({ status: 401, body: { code: 'signInClosed' } });
});

test('so is a lost phone whose session a new password had ended, and it never gets in again', async () => {
  const lost = await newMember(office, 'Tom Okafor');
  const answer = async () => (await lost.send('GET', '/me')).body.code;
  for (const password of ['parc ferme at dusk', 'box this lap please']) {
    const { token } = await office.post(`/people/${lost.id}/reset-link`);
    await server.nobody.post('/auth/reset-password', { token, password });
    expect(await answer()).toBe(SESSION_EXPIRED);
  }
  for (const step of ['deactivate', 'reactivate']) {
    await office.post(`/people/${lost.id}/${step}`);
    expect(await answer()).toBe(ACCOUNT_DEACTIVATED);
  }
});

test('settings refuse plain http beyond loopback', () => {
  expect(() => readConfig({ HOST: '0.0.0.0' })).toThrow('beyond loopback');
  expect(() => readConfig({ PUBLIC_URL: 'http://travel.team.example' })).toThrow('use https');
  expect(readConfig({ HOST: '0.0.0.0', PUBLIC_URL: 'https://travel.team.example' }).behindProxy).toBe(true);
  expect(readConfig({}).publicUrl).toBe('http://127.0.0.1:4000');
});
