import { spawnSync } from 'node:child_process';
import { chownSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { builtCli } from '../../scripts/paths';
import { ApiClient } from '../testing/apiClient';
import { acceptInvite, TEST_PASSWORD } from '../testing/testTeam';
import { expectBackupToRestore } from './support/backupStory';
import { scratchSettings, serveForTest } from './support/scratch';
import { createOffice, runCli } from './support/serverProcess';

const TEAM = ['team', 'create', '--name', 'Équipe 7', '--currency', 'eur', '--display-name', 'Olga'];
const lastLine = ({ stdout }) => stdout.trimEnd().split('\n').at(-1);

test('a team is made on an empty folder with no server, and its link is the last line', async () => {
  const env = { ...(await scratchSettings()), PUBLIC_URL: 'https://travel.team.example' };
  const link = lastLine(await runCli(env, [...TEAM, '--email', ' Olga@Team.example ']));
  expect(link).toMatch(/^https:\/\/travel\.team\.example\/invite\/[\w-]+$/);

  const server = await serveForTest(env);
  const office = await acceptInvite(server.url, link.split('/').at(-1));
  expect(await office.get('/me')).toMatchObject({
    user: { email: 'olga@team.example', role: 'coordinator' },
    team: { name: 'Équipe 7', homeCurrency: 'EUR' },
  });
  expect(server.output()).not.toContain('/setup/');
  expect((await runCli(env, [...TEAM, '--email', 'olga@team.example'])).stderr).toContain(
    'already has an account',
  );
  expect(await runCli(env, ['password', 'reset', '--email', 'who@team.example'])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('has no active account'),
  });
});

test('a first start prints the set-up link, logs no secret, and stops cleanly', async () => {
  const env = await scratchSettings();
  const server = await serveForTest(env);
  await expect.poll(server.output).toContain(`${server.url}/setup/`);

  const office = await createOffice(env, server.url);
  const token = lastLine(await runCli(env, ['password', 'reset', '--email', office.email]))
    .split('/')
    .at(-1);
  const nobody = new ApiClient(server.url);
  await nobody.post('/auth/reset-password', { token, password: 'a new long password' });
  await nobody.post('/auth/login', { email: office.email, password: 'a new long password' });

  expect((await runCli({ ...env, PORT: new URL(server.url).port }, ['serve'])).stderr).toMatch(
    /^PORT: another/,
  );
  expect(await server.stop('SIGTERM')).toBe(0);
  for (const secret of [token, office.token, office.email, TEST_PASSWORD]) {
    expect(server.output()).not.toContain(secret);
  }
});

test.each([
  [{}, ['launch'], /no command "launch"/],
  [{}, TEAM, /Give --email/],
  [{}, [...TEAM, '--email', 'olga'], /^--email: /],
  [{}, ['backup'], /Give one FOLDER/],
  [{}, ['restore', '.'], /holds no Crew Travel data/],
  [{}, ['move-to-postgres'], /Set DATABASE_URL/],
  [{ PORT: 'many' }, ['serve'], /^PORT: /],
  [{ PUBLIC_URL: 'http://travel.team.example' }, ['serve'], /^PUBLIC_URL: use https/],
])('%j %j is refused in words', async (settings, args, words) => {
  const { status, stderr } = await runCli({ ...(await scratchSettings()), ...settings }, args);
  expect(stderr).toMatch(words);
  expect(stderr).not.toContain('    at ');
  expect(status).toBe(1);
});

test.each([
  'password reset --email who@team.example',
  'coordinator appoint --email who@team.example',
  'backup FOLDER',
  'nightly-backup FOLDER',
  'doctor',
])('%s in the wrong folder says so, and leaves nothing behind', async (words) => {
  const { DATA_DIR: empty } = await scratchSettings();
  const args = words.split(' ').map((word) => word.replace('FOLDER', join(empty, 'backups')));
  const { status, stderr } = await runCli({ DATA_DIR: join(empty, 'data') }, args);
  expect(stderr).toContain(`${join(empty, 'data')} holds no Crew Travel data`);
  expect(status).toBe(1);
  expect(readdirSync(empty)).toEqual([]);
});

const NOBODY = 65534;
const canRunAsNobody = () =>
  process.getuid?.() === 0 &&
  spawnSync(process.execPath, ['--check', builtCli], { uid: NOBODY, gid: NOBODY }).status === 0;

test.runIf(canRunAsNobody())("what root's commands make belongs to the owner of the data", async () => {
  const env = await scratchSettings();
  chownSync(env.DATA_DIR, NOBODY, NOBODY);
  expect((await runCli(env, [...TEAM, '--email', 'olga@team.example'])).status).toBe(0);
  expect((await runCli(env, ['nightly-backup', join(env.DATA_DIR, 'backups')])).status).toBe(0);
  const made = readdirSync(env.DATA_DIR, { recursive: true });
  expect(new Set(made.map((path) => statSync(join(env.DATA_DIR, path)).uid))).toEqual(new Set([NOBODY]));

  const { DATA_DIR: rootsOwn } = await scratchSettings();
  expect((await runCli(env, ['restore', rootsOwn])).stderr).toContain(
    "The server's user is not allowed there",
  );
});

test('a damaged backup is refused', async () => {
  const [env, { DATA_DIR: other }] = await Promise.all([scratchSettings(), scratchSettings()]);
  const server = await serveForTest(env);
  const office = await createOffice(env, server.url);
  for (const contents of ['not a database at all, only some text', '']) {
    writeFileSync(join(other, 'crew-travel.sqlite'), contents);
    expect((await runCli(env, ['restore', other, '--replace'])).status).toBe(1);
    expect((await office.send('GET', '/me')).status).toBe(200);
  }
});

test('a backup taken while serving restores whole, files included', async () => {
  await expectBackupToRestore(await scratchSettings());
});
