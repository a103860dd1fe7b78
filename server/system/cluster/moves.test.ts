import { expect, test } from 'vitest';
import { playSeason } from '../../../scripts/demo/season';
import { newItem } from '../../testing/testTeam';
import { expectBackupToRestore } from '../support/backupStory';
import { s3Settings, scratchSettings, serveForTest } from '../support/scratch';
import { at, createOffice, runCli } from '../support/serverProcess';
import { viewOf } from '../support/teamView';

test('a backup of PostgreSQL and S3 restores there while serving, and onto SQLite', async () => {
  await expectBackupToRestore({ ...(await scratchSettings(process.env.TEST_DATABASE_URL)), ...s3Settings() });
});

test('a team moves from SQLite to PostgreSQL whole, and stays signed in', async () => {
  const onPostgres = await scratchSettings(process.env.TEST_DATABASE_URL);
  const onSqlite = { DATA_DIR: onPostgres.DATA_DIR };
  const old = await serveForTest(onSqlite);
  const { office, ilka } = await playSeason(await createOffice(onSqlite, old.url));
  const views = (server) => Promise.all([office, ilka].map(({ token }) => viewOf(server.url, token)));
  const before = await views(old);

  // The second would find tables if the first had made them.
  for (const args of [
    ['password', 'reset', '--email', office.email],
    ['backup', `${onSqlite.DATA_DIR}/copy`],
  ])
    expect((await runCli(onPostgres, args)).stderr).toContain('DATABASE_URL holds no Crew Travel data');
  expect((await runCli(onPostgres, ['move-to-postgres'])).stderr).toContain('Stop the server first');
  await old.stop('SIGKILL');
  expect(await runCli(onPostgres, ['move-to-postgres'])).toMatchObject({ status: 0, stderr: '' });
  expect((await runCli(onPostgres, ['move-to-postgres'])).stderr).toContain('already has a team');

  const moved = await serveForTest(onPostgres);
  expect(await views(moved)).toEqual(before);
  const [{ id }] = before[0]['/weekends'];
  expect(await newItem(at(moved, office), id, { title: 'After the move' })).toMatchObject({
    title: 'After the move',
  });
});
