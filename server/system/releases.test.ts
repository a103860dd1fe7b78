import { randomUUID } from 'node:crypto';
import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { issueLinkByEmail } from '../src/accounts/newAccounts';
import { clockReading } from '../src/platform/clock';
import { startTestServer } from '../testing/testServer';
import { acceptInvite, editPlan, newItem, TEST_PASSWORD } from '../testing/testTeam';
import { scratchSettings } from './support/scratch';
import { at, runCli } from './support/serverProcess';
import { viewOf } from './support/teamView';

const FIXTURES = join(import.meta.dirname, 'fixtures');

const WAYS = {
  'opened in place': (data, env) => cpSync(data, env.DATA_DIR, { recursive: true }),
  'restored as a backup': async (data, env) =>
    expect(await runCli(env, ['restore', data])).toMatchObject({ status: 0 }),
};

/** The stored draft is published, or else the last stored change undone, and then every record is edited. */
async function expectEditable(office, weekendId) {
  const base = `/weekends/${weekendId}`;
  const stored = (await office.get(`${base}/changes`)).find(({ summary }) => !summary.includes('upgrade'));
  if ((await office.get(`${base}/plan`)).draft.length > 0)
    await office.post(`${base}/draft/publish`, { id: randomUUID() });
  else if (stored) await office.post(`${base}/changes/${stored.id}/undo`, { id: randomUUID() });

  const edited = (plan) => ({
    ...plan,
    weekend: { ...plan.weekend, venue: 'Edited' },
    items: plan.items.map((item) => ({ ...item, note: 'Edited' })),
    hotels: plan.hotels.map((hotel) => ({ ...hotel, parking: 'Edited' })),
    rooms: plan.rooms.map((room) => ({ ...room, roomType: 'Edited' })),
  });
  const { plan } = await office.get(`${base}/plan`);
  await editPlan(office, weekendId, edited, 'changes');
  expect((await office.get(`${base}/plan`)).plan).toEqual(edited(plan));
}

const cases = readdirSync(FIXTURES).flatMap((release) => Object.keys(WAYS).map((way) => [release, way]));

test.each(cases)('the data folder of %s is whole when %s', async (release, way) => {
  const { madeAt, sessions } = JSON.parse(
    gunzipSync(readFileSync(join(FIXTURES, release, 'expected.json.gz'))),
  );
  const env = await scratchSettings();
  await WAYS[way](join(FIXTURES, release, 'data'), env);
  const server = await startTestServer(env, { clock: clockReading(() => Date.parse(madeAt)) });
  onTestFinished(server.discard);

  for (const session of way === 'restored as a backup' ? sessions : []) {
    expect((await at(server, session).send('GET', '/me')).status).toBe(401);
    const invite = await issueLinkByEmail(server.services, session.email);
    session.token = (await acceptInvite(server.url, invite.token)).token;
    if (session === sessions[0]) await at(server, session).post('/people/review', { corrections: [] });
  }
  for (const { email, token, view } of sessions) {
    // A stored delay or cancellation becomes one more change, which waits for Got it.
    for (const weekend of view['/weekends'])
      weekend.revision = expect.toBeOneOf([weekend.revision, weekend.revision + 1]);
    // Later releases may add fields.
    expect(await viewOf(server.url, token)).toMatchObject(view);
    await server.nobody.post('/auth/login', { email, password: TEST_PASSWORD });
  }
  const [office] = sessions;
  const item = await newItem(at(server, office), office.view['/weekends'][0].id, {
    title: 'After the upgrade',
  });
  expect(item.title).toBe('After the upgrade');
  for (const { id } of office.view['/weekends']) await expectEditable(at(server, office), id);
});
