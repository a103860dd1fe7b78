import { rmSync, writeFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { startPostgres } from '../../../scripts/services/postgres';
import { waitFor } from '../../../scripts/services/processes';
import { ApiClient } from '../../testing/apiClient';
import { Member, TEST_PASSWORD } from '../../testing/testTeam';
import { expectToSurviveKills } from '../support/killRounds';
import { MixedWrites } from '../support/mixedWrites';
import { scratchSettings, serveForTest } from '../support/scratch';
import { at, BUILT_COMMAND, createOffice } from '../support/serverProcess';

test('kill -9 loses nothing on PostgreSQL either', async () => {
  await expectToSurviveKills(await scratchSettings(process.env.TEST_DATABASE_URL), 10);
});

test('PostgreSQL restarts under load: 503 meanwhile, nothing lost, and chat crosses processes again', async () => {
  const postgres = await startPostgres({ durable: true });
  onTestFinished(postgres.stop);
  const env = { ...(await scratchSettings()), DATABASE_URL: postgres.url };
  const [first, second] = await Promise.all([serveForTest(env), serveForTest(env)]);
  const writes = await MixedWrites.begin(await createOffice(env, first.url));
  const listener = await at(second, writes.crew).connect();
  await listener.emitWithAck('join', { weekendId: writes.weekendId });

  for (const how of ['clean', 'crash', 'crash']) {
    const before = writes.total;
    const writing = writes.run(first);
    await waitFor('writes to flow', () => writes.total >= before + 10);
    await postgres.halt(how);
    await writing;
    expect((await new ApiClient(second.url).send('GET', '/health')).status).toBe(503);
    await postgres.resume();
    for (const { url } of [first, second]) await waitFor('health', () => new ApiClient(url).get('/health'));
    let heard = false;
    listener.once('message:new', () => (heard = true));
    await waitFor('a message from the other process', () => writes.run(first, 1).then(() => heard));
  }

  expect(new Set(writes.refusals.map(({ status, code }) => `${status} ${code}`))).toEqual(
    new Set(['503 unavailable']),
  );
  await writes.expectAllKept(second);
});

test('a full disk gives 507, plans stay readable, and writing goes on once there is room', async () => {
  const env = await scratchSettings();
  // A small disk that only this process has, and that goes with it.
  const mountAndRun = 'mount -t tmpfs -o size=16m tmpfs "$DATA_DIR" && exec "$@"';
  const server = await serveForTest(env, [
    'unshare',
    '-Urm',
    'sh',
    '-c',
    mountAndRun,
    'sh',
    ...BUILT_COMMAND,
  ]);
  const token = await waitFor('the set-up link', () => /\/setup\/(\S+)/.exec(server.output())?.[1]);
  const team = {
    teamName: 'Sample Racing',
    homeCurrency: 'EUR',
    email: 'olga@team.example',
    displayName: 'Olga',
  };
  const signedIn = await new ApiClient(server.url).post('/auth/setup', {
    ...team,
    token,
    password: TEST_PASSWORD,
  });
  const writes = await MixedWrites.begin(new Member(server.url, signedIn));
  await writes.run(server, 5);

  const ballast = `/proc/${server.pid}/root${env.DATA_DIR}/ballast`;
  expect(() => writeFileSync(ballast, Buffer.alloc(16 * 1024 * 1024))).toThrow('ENOSPC');
  await writes.run(server);

  expect(writes.refusals).toEqual(Array(3).fill({ status: 507, code: 'storageFull' }));
  expect((await writes.crew.get(`/weekends/${writes.weekendId}/itinerary`)).length).toBeGreaterThan(15);
  rmSync(ballast);
  await writes.expectAllKept(server);
});
