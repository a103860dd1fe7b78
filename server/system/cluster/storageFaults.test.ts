import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync, rmSync } from 'node:fs';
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

test('a full disk gives 507, plans stay readable through restarts, and writing goes on once there is room', async () => {
  const env = await scratchSettings();
  // A small disk that only this test's processes have, and that goes with them.
  const mount = 'mount -t tmpfs -o size=16m tmpfs "$0" && echo mounted && exec cat';
  const holder = spawn('unshare', ['-Urm', 'sh', '-c', mount, env.DATA_DIR]);
  onTestFinished(() => void holder.kill());
  await once(holder.stdout, 'data');
  const onTheDisk = [
    'nsenter',
    '-U',
    '-m',
    '--preserve-credentials',
    '-t',
    String(holder.pid),
    ...BUILT_COMMAND,
  ];
  let server = await serveForTest(env, onTheDisk);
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
  const office = new Member(server.url, signedIn);
  const writes = await MixedWrites.begin(office);
  const base = `/weekends/${writes.weekendId}`;
  const links = [
    await writes.crew.post('/me/calendar'),
    await office.post(`${base}/people/${writes.crew.id}/link`),
  ];
  await writes.run(server, 5);

  const ballast = `/proc/${holder.pid}/root${env.DATA_DIR}/ballast`;
  const fillUp = () =>
    expect(() => appendFileSync(ballast, Buffer.alloc(16 * 1024 * 1024))).toThrow('ENOSPC');
  fillUp();
  await writes.run(server);

  expect(writes.refusals).toEqual(Array(3).fill({ status: 507, code: 'storageFull' }));
  expect((await writes.crew.get(`/weekends/${writes.weekendId}/itinerary`)).length).toBeGreaterThan(15);

  const shared = [
    '/me',
    '/weekends',
    ...['trip', 'room', 'documents', 'chat'].map((part) => `${base}/${part}`),
  ];
  const reads = [
    [writes.crew, [...shared, ...links.map(({ url }) => new URL(url).pathname)]],
    [
      office,
      [
        ...shared,
        '/office/attention',
        ...['plan', 'findings', 'print/schedule'].map((part) => `${base}/${part}`),
      ],
    ],
  ];
  for (const signal of ['SIGTERM', 'SIGTERM', 'SIGKILL']) {
    await server.stop(signal);
    fillUp();
    server = await serveForTest(env, onTheDisk);
    fillUp();
    expect((await new ApiClient(server.url).send('GET', '/health')).body.code).toBe('storageFull');
    await waitFor('the log to name the cause', () => server.output().includes('DATA_DIR is full'));
    for (const [reader, paths] of reads)
      for (const path of paths)
        expect.soft((await at(server, reader).send('GET', path)).status, path).toBe(200);
    // The next stop is then a clean one, which leaves none of SQLite's own files behind.
    rmSync(ballast);
  }
  await writes.expectAllKept(server);
});
