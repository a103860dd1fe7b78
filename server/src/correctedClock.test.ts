import { HOUR_MS } from '@crew-travel/contract/time/time';
import { expect, test } from 'vitest';
import { TEST_PASSWORD } from '../testing/testTeam';
import { newToldCrew } from '../testing/toldCrew';
import { pacingDelayMs } from './notifications/pacing';

const FAST_BY_MS = 9 * HOUR_MS;

test('once a clock that ran 9 hours fast is corrected, no limit or pacing waits out the difference', async () => {
  const { server, mocks, ilka, weekendId } = await newToldCrew('2027-06-30T10:00Z');
  const { services } = server;
  services.config.rateLimits = true;
  await mocks.newPhone(ilka, 'android');
  const signIn = (password) => server.nobody.send('POST', '/auth/login', { email: ilka.email, password });
  const say = (clientId) => ilka.send('POST', '/messages', { weekendId, clientId, body: 'Hello' });
  const pace = async () =>
    pacingDelayMs(services, await services.db.selectFrom('devices').selectAll().executeTakeFirst());

  server.passTime(FAST_BY_MS);
  for (let n = 0; n < 60; n++) await say(`m${n}`);
  for (let n = 0; n < 10; n++) await Promise.all([signIn('a wrong guess'), pace()]);
  expect((await signIn(TEST_PASSWORD)).status).toBe(429);
  expect(await pace()).toBeGreaterThan(0);

  server.passTime(-FAST_BY_MS);
  expect([(await signIn(TEST_PASSWORD)).status, (await say('last')).status, await pace()]).toEqual([
    200, 201, 0,
  ]);
}, 120_000);

test('nor does a chase for Got it, or a browser’s reminder', async () => {
  const { server, mocks, ilka, moveTo, wait } = await newToldCrew('2027-07-01T18:00Z');
  server.passTime(FAST_BY_MS);
  const browser = await mocks.newPhone(ilka, 'web');
  await moveTo('06:10');
  await wait(2);
  const titles = () => browser.pushes().map(({ title }) => title);

  server.passTime(-FAST_BY_MS);
  await wait(30, 5);
  expect(titles()).toContainEqual(expect.stringContaining('Please confirm'));

  await server.services.db.updateTable('devices').set({ remindedUntil: '2027-07-02T13:30:00Z' }).execute();
  server.setTime('2027-07-02T04:36Z');
  await wait(10, 2);
  expect(titles().filter((title) => title.includes('in 30 min'))).toHaveLength(1);
}, 120_000);
