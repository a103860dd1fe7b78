import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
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
  [{}, ['password', 'reset', '--email', 'who@team.example'], /has no active account/],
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

test('a backup of the wrong folder is refused, and so is a damaged backup', async () => {
  const [env, { DATA_DIR: other }] = await Promise.all([scratchSettings(), scratchSettings()]);
  expect((await runCli(env, ['backup', join(other, 'empty')])).stderr).toContain('holds no Crew Travel data');
  expect(existsSync(join(other, 'empty'))).toBe(false);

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
