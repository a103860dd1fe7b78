import { chmodSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { ApiClient } from '../../testing/apiClient';
import { newClaim } from '../../testing/testFiles';
import { startTestServer } from '../../testing/testServer';
import {
  acceptInvite,
  editPlan,
  freshEmail,
  newItem,
  newMember,
  newOffice,
  newWeekend,
  TEST_PASSWORD,
} from '../../testing/testTeam';
import { issueLinkByEmail } from '../accounts/newAccounts';
import { readConfig } from '../platform/config';
import { openServices } from '../platform/services';
import { openSqlite, sqliteFileIn } from '../platform/sqlite';
import { backUp, restore } from './backups';
import { closedTeams } from './keepingAccess';

async function newServer() {
  const server = await startTestServer();
  server.setTime('2027-07-01T08:00:00Z');
  onTestFinished(server.discard);
  return server;
}

/** With services of its own, as the command line has. */
async function restoreOnto({ env, services: { clock } }, folder) {
  const services = await openServices(readConfig(env), { clock });
  await restore(services, folder).finally(services.close);
}

const statusOf = async (caller, path = '/me') => (await caller.send('GET', path)).status;
const opens = async (server, { url }) => (await fetch(server.url + new URL(url).pathname)).ok;
const signIn = async ({ nobody }, { email }, password = TEST_PASSWORD) =>
  (await nobody.send('POST', '/auth/login', { email, password })).status;
const rowsOf = ({ services }, table) => services.db.selectFrom(table).selectAll().execute();

async function travellingTeam() {
  const server = await newServer();
  const office = await newOffice(server);
  const invite = await office.post('/invites', {
    email: freshEmail(),
    displayName: 'Imre Varga',
    role: 'crew',
  });
  const ilka = await newMember(office, 'Ilka Varga');
  await server.services.db
    .updateTable('users')
    .set({ sharedPhone: '+447700900123' })
    .where('id', '=', ilka.id)
    .execute();
  const { id: weekendId } = await newWeekend(office);
  await newItem(office, weekendId, { assigneeIds: [ilka.id] });
  await ilka.post('/me/devices', { platform: 'ios', token: 'a1b2' });
  const linkPath = `/weekends/${weekendId}/people/${ilka.id}/link`;
  const folder = join(server.env.DATA_DIR, 'backup');
  const [feed, link] = [await ilka.post('/me/calendar'), await office.post(linkPath)];
  expect([await opens(server, feed), await opens(server, link)]).toEqual([true, true]);
  return { server, office, ilka, weekendId, linkPath, folder, invite, feed, link };
}

test('a restore over live data gives back no access and no erased person', async () => {
  const { server, office, ilka, weekendId, linkPath, folder, invite, feed, link } = await travellingTeam();
  const demoted = await newMember(office, 'Noor Haddad', { role: 'coordinator' });
  const manager = await newMember(office, 'Mara Lind', { role: 'manager', representedUserIds: [ilka.id] });
  const [leaver, erased] = [await newMember(office, 'Tom Okafor'), await newMember(office, 'Stig Berg')];
  await newItem(office, weekendId, { assigneeIds: [erased.id] });
  await newClaim(erased, weekendId);
  await backUp(server.services, folder);

  const { token } = await office.post(`/people/${ilka.id}/reset-link`);
  await server.nobody.post('/auth/reset-password', { token, password: 'box this lap please' });
  expect(await opens(server, feed), 'a reset ends the calendar link').toBe(false);
  await server.services.db.updateTable('users').set({ sharedPhone: '' }).execute();
  await office.delete(linkPath);
  await office.patch(`/people/${demoted.id}`, { role: 'crew' });
  await office.patch(`/people/${manager.id}`, { representedUserIds: [] });
  await office.post(`/people/${leaver.id}/deactivate`);
  await erased.post('/me/deletion');
  await office.post(`/deletions/${erased.id}`);
  const joined = await acceptInvite(server.url, invite.token);
  const successor = await newMember(office, 'Bram Okafor', { role: 'coordinator' });
  await newWeekend(office, { name: 'A later round' });
  await restoreOnto(server, folder);

  expect(await successor.get('/weekends')).toHaveLength(1);
  for (const person of [office, joined]) expect(await statusOf(person)).toBe(200);
  for (const person of [ilka, leaver, erased])
    expect([await statusOf(person), await signIn(server, person)]).toEqual([401, 401]);
  expect(await signIn(server, ilka, 'box this lap please')).toBe(200);
  expect(await statusOf(demoted, '/people')).toBe(403);
  expect(await statusOf(manager.actingAs(ilka.id), '/weekends')).toBe(403);
  expect([await opens(server, feed), await opens(server, link)]).toEqual([false, false]);
  await expect(acceptInvite(server.url, invite.token)).rejects.toThrow('linkUsed');
  expect(await rowsOf(server, 'devices')).toEqual([]);
  expect(JSON.stringify(await rowsOf(server, 'users'))).not.toMatch(/Stig Berg|447700900123/);
  expect(readdirSync(join(server.env.DATA_DIR, 'files'))).toEqual([]);
}, 120_000);

test("what was not ended lives through a restore, and the feed's SEQUENCE rises", async () => {
  const { server, office, weekendId, folder, feed, link } = await travellingTeam();
  const sequence = async () => Number(/SEQUENCE:(\d+)/.exec(await (await fetch(feed.url)).text())[1]);
  await backUp(server.services, folder);
  await editPlan(office, weekendId, (plan) => ({
    ...plan,
    items: plan.items.map((item) => ({ ...item, title: 'Briefing' })),
  }));
  const served = await sequence();
  await restoreOnto(server, folder);
  expect(await sequence()).toBe(served + 1);
  expect(await opens(server, link)).toBe(true);
  expect(await rowsOf(server, 'devices')).toHaveLength(1);
}, 120_000);

test('an empty server admits only the coordinator who is named, and then those whom she invites', async () => {
  const { server, office, ilka, weekendId, folder, invite, feed, link } = await travellingTeam();
  await backUp(server.services, folder);
  const spare = await newServer();
  await restoreOnto(spare, folder);

  expect(await closedTeams(spare.services.db)).toEqual(['Sample Racing']);
  for (const person of [office, ilka])
    expect([await statusOf(new ApiClient(spare.url, person.token)), await signIn(spare, person)]).toEqual([
      401, 401,
    ]);
  expect([await opens(spare, feed), await opens(spare, link)]).toEqual([false, false]);
  await expect(acceptInvite(spare.url, invite.token)).rejects.toThrow('linkRevoked');
  expect(await rowsOf(spare, 'devices')).toEqual([]);
  expect(JSON.stringify(await rowsOf(spare, 'users'))).not.toContain('447700900123');

  const named = await acceptInvite(spare.url, (await issueLinkByEmail(spare.services, office.email)).token);
  const back = await acceptInvite(spare.url, (await named.post(`/people/${ilka.id}/invite`)).token);
  expect(await back.get(`/weekends/${weekendId}/itinerary`)).toHaveLength(1);
}, 120_000);

test("in a folder that is open to all, the data and a backup are the owner's alone", async () => {
  const { server, ilka, weekendId, folder } = await travellingTeam();
  const { DATA_DIR } = server.env;
  const openToOthers = () =>
    readdirSync(DATA_DIR, { recursive: true }).filter((name) => statSync(join(DATA_DIR, name)).mode & 0o077);
  chmodSync(DATA_DIR, 0o755);
  await newClaim(ilka, weekendId);
  await backUp(server.services, folder);
  expect(openToOthers()).toEqual([]);

  chmodSync(sqliteFileIn(folder), 0o644);
  await openSqlite(folder).close();
  expect(openToOthers()).toEqual([]);
}, 120_000);
