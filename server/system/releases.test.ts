import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { clockReading } from '../src/platform/clock';
import { startTestServer } from '../testing/testServer';
import { newItem, TEST_PASSWORD } from '../testing/testTeam';
import { scratchSettings } from './support/scratch';
import { at, runCli } from './support/serverProcess';
import { viewOf } from './support/teamView';

const FIXTURES = join(import.meta.dirname, 'fixtures');

const WAYS = {
  'opened in place': (data, env) => cpSync(data, env.DATA_DIR, { recursive: true }),
  'restored as a backup': async (data, env) =>
    expect(await runCli(env, ['restore', data])).toMatchObject({ status: 0 }),
};

const cases = readdirSync(FIXTURES).flatMap((release) => Object.keys(WAYS).map((way) => [release, way]));

test.each(cases)('the data folder of %s is whole when %s', async (release, way) => {
  const { madeAt, sessions } = JSON.parse(
    gunzipSync(readFileSync(join(FIXTURES, release, 'expected.json.gz'))),
  );
  const env = await scratchSettings();
  await WAYS[way](join(FIXTURES, release, 'data'), env);
  const server = await startTestServer(env, { clock: clockReading(() => Date.parse(madeAt)) });
  onTestFinished(server.discard);

  for (const { email, token, view } of sessions) {
    // Later releases may add fields.
    expect(await viewOf(server.url, token)).toMatchObject(view);
    await server.nobody.post('/auth/login', { email, password: TEST_PASSWORD });
  }
  const [office] = sessions;
  const item = await newItem(at(server, office), office.view['/weekends'][0].id, {
    title: 'After the upgrade',
  });
  expect(item.title).toBe('After the upgrade');
});
