import { chmodSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS, HOUR_MS } from '@crew-travel/contract/time/time';
import { expect, onTestFinished, test } from 'vitest';
import { ApiClient } from '../../testing/apiClient';
import { startMockMailbox } from '../../testing/mockMailbox';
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
import { appointCoordinator } from '../people/appointCoordinator';
import { readConfig } from '../platform/config';
import { openServices } from '../platform/services';
import { openSqlite, sqliteFileIn } from '../platform/sqlite';
import { backUp, moveFromSqlite, restore } from './backups';
import { closedTeams } from './keepingAccess';

async function newServer(settings) {
  const server = await startTestServer(settings);
  server.setTime('2027-07-01T08:00:00Z');
  onTestFinished(server.discard);
  return server;
}

/** With services of its own, as the command line has. */
async function restoreOnto({ env, services: { clock } }, folder, options) {
  const services = await openServices(readConfig(env), { clock });
  return restore(services, folder, options).finally(services.close);
}

const at = ({ url }, { token }) => new ApiClient(url, token);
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

test('a running server shows the restored plan at once, on a link too, and later edits of it', async () => {
  const { server, office, ilka, weekendId, folder, link } = await travellingTeam();
  const path = `/weekends/${weekendId}/itinerary`;
  const titles = async () => (await ilka.get(path)).map(({ title }) => title).sort();
  const [{ id, title }] = await ilka.get(path);
  await backUp(server.services, folder);
  await office.patch(`${path}/${id}`, { title: 'Briefing' });
  await newItem(office, weekendId, { title: 'Debrief', assigneeIds: [ilka.id] });
  expect(await titles()).toEqual(['Briefing', 'Debrief']);

  await restoreOnto(server, folder);
  // First, since a link has no session by which the server would learn of the restore.
  const page = await (await fetch(link.url)).text();
  expect([title, 'Briefing', 'Debrief'].filter((one) => page.includes(one))).toEqual([title]);
  expect(await titles()).toEqual([title]);
  await office.patch(`${path}/${id}`, { title: 'Track walk' });
  expect(await titles()).toEqual(['Track walk']);
}, 120_000);

test('after a restore, the office is told of the change that a revision now stands for', async () => {
  const { server, office, ilka, weekendId, folder } = await travellingTeam();
  const afterAdding = async (title) => {
    await newItem(office, weekendId, { title, startAt: '2027-07-01T12:00Z', assigneeIds: [ilka.id] });
    return JSON.stringify(await office.get(`/weekends/${weekendId}/receipts`));
  };
  await backUp(server.services, folder);
  expect(await afterAdding('Debrief')).toContain('Debrief');
  await restoreOnto(server, folder);
  expect(await afterAdding('Track walk')).toContain('Track walk');
}, 120_000);

test('an invite that lives through a restore can still be replaced', async () => {
  const { server, office, folder, invite } = await travellingTeam();
  await backUp(server.services, folder);
  await restoreOnto(server, folder);
  await acceptInvite(server.url, (await office.post(`/people/${invite.userId}/invite`)).token);
  await expect(acceptInvite(server.url, invite.token)).rejects.toThrow('linkReplaced');
}, 120_000);

test('an empty server admits only the coordinator who is named, until she has reviewed the people', async () => {
  const { server, office, ilka, weekendId, linkPath, folder, invite, feed, link } = await travellingTeam();
  const demoted = await newMember(office, 'Noor Haddad', { role: 'coordinator' });
  const manager = await newMember(office, 'Mara Lind', { role: 'manager', representedUserIds: [ilka.id] });
  const [leaver, erased] = [await newMember(office, 'Tom Okafor'), await newMember(office, 'Stig Berg')];
  const others = [ilka, demoted, manager, leaver, erased];
  await ilka.post('/me/deletion');
  await backUp(server.services, folder);
  const mailbox = await startMockMailbox();
  onTestFinished(mailbox.stop);
  const spare = await newServer(mailbox.env);
  spare.passTime(29.5 * DAY_MS);
  const mailed = async () => {
    await spare.services.jobs.runDue();
    return others.filter(({ email }) => mailbox.triesFor(email) > 0);
  };
  await expect(restoreOnto(spare, folder, { coordinators: [ilka.email] })).rejects.toThrow(demoted.email);
  expect(await rowsOf(spare, 'teams')).toEqual([]);
  const { admitted } = await restoreOnto(spare, folder, { coordinators: [office.email] });

  for (const person of [office, ...others])
    expect([await statusOf(at(spare, person)), await signIn(spare, person)]).toEqual([401, 401]);
  await expect(at(spare, ilka).connect()).rejects.toThrow('Sign in');
  const { nobody } = spare;
  for (const [status, answer] of [
    [401, nobody.send('POST', '/auth/login', { email: ilka.email, password: TEST_PASSWORD })],
    [401, nobody.send('POST', '/auth/login', { email: freshEmail(), password: TEST_PASSWORD })],
    [409, nobody.send('POST', '/auth/forgot-password', { email: ilka.email })],
    [410, nobody.send('POST', '/auth/accept-invite', { token: invite.token, password: TEST_PASSWORD })],
    ...[feed, link].map(({ url }) => [404, nobody.send('GET', new URL(url).pathname)]),
  ]) {
    expect((await answer).status).toBe(status);
    expect((await answer).bytes.toString()).toContain('restored from a backup');
  }
  expect(await rowsOf(spare, 'devices')).toEqual([]);
  expect(JSON.stringify(await rowsOf(spare, 'users'))).not.toContain('447700900123');
  await expect(issueLinkByEmail(spare.services, ilka.email)).rejects.toThrow('reviewed the people');

  const named = await acceptInvite(spare.url, admitted.get(office.email).token);
  expect((await named.get('/me')).team.awaitsReview.backedUpAt).toMatch('2027-07-01T08');
  for (const path of [`/people/${ilka.id}/invite`, '/invites/mail', linkPath])
    await expect(named.post(path)).rejects.toThrow('awaitingReview');
  await newItem(named, weekendId, { assigneeIds: others.map(({ id }) => id) });
  spare.passTime(HOUR_MS);
  expect(await mailed()).toEqual([]);
  await restoreOnto(spare, folder);
  await expect(named.post('/invites/mail'), 'a second restore opens nothing').rejects.toThrow(
    'awaitingReview',
  );

  const corrections = [
    { userId: manager.id, representedUserIds: [demoted.id] },
    { userId: demoted.id, role: 'crew' },
    { userId: leaver.id, standing: 'left' },
    { userId: erased.id, standing: 'erased' },
    { userId: ilka.id, deletionWithdrawn: true },
  ];
  const review = (...more) => named.post('/people/review', { corrections: [...corrections, ...more] });
  await expect(review({ userId: office.id, standing: 'left' })).rejects.toThrow('lastCoordinator');
  expect(await review()).toHaveLength(3);
  await expect(review()).rejects.toThrow('alreadyOpen');

  expect(await mailed()).toEqual([ilka, demoted, manager]);
  expect((await named.get('/me')).team).not.toHaveProperty('awaitsReview');
  expect((await at(spare, leaver).send('GET', '/me')).body.code).toBe('accountDeactivated');
  expect(JSON.stringify(await rowsOf(spare, 'users'))).not.toContain('Stig Berg');
  expect([await statusOf(at(spare, ilka)), await signIn(spare, ilka)], 'it may have leaked').toEqual([
    401, 401,
  ]);
  const tokenFor = ({ email }) => /(?:invite|reset)\/(\S+)/.exec(mailbox.mailsTo(email).at(-1).text)[1];
  const back = (person) => acceptInvite(spare.url, tokenFor(person));
  expect(await (await back(ilka)).get(`/weekends/${weekendId}/itinerary`)).toHaveLength(1);
  expect((await (await back(manager)).get('/me')).represented).toMatchObject([{ id: demoted.id }]);
  const stillOut = async () =>
    (await named.get('/office/attention')).filter(({ kind }) => kind === 'shutOutByRestore');
  expect(await stillOut()).toMatchObject([{ message: expect.stringMatching(/^Noor Haddad is not back in/) }]);
  for (const { email } of [demoted, leaver]) await nobody.post('/auth/forgot-password', { email });
  expect(await mailed()).not.toContain(leaver);
  const reset = await nobody.post('/auth/reset-password', {
    token: tokenFor(demoted),
    password: TEST_PASSWORD,
  });
  expect(reset.user.role).toBe('crew');
  expect(await stillOut()).toEqual([]);
  expect(await nobody.get('/auth/offer')).not.toHaveProperty('notice');
}, 120_000);

test('each team has its own review, and the operator can name someone else for it', async () => {
  const { server, office, ilka, folder } = await travellingTeam();
  const neighbour = await newOffice(server);
  await backUp(server.services, folder);
  const spare = await newServer();
  const { admitted } = await restoreOnto(spare, folder, { coordinators: [neighbour.email] });
  const next = await acceptInvite(spare.url, admitted.get(neighbour.email).token);
  await next.post('/people/review', { corrections: [] });
  await newMember(next, 'Bram Okafor');
  expect(await closedTeams(spare.services.db)).toHaveLength(1);

  const first = await acceptInvite(spare.url, (await issueLinkByEmail(spare.services, office.email)).token);
  const { token } = await appointCoordinator(spare.services, { email: ilka.email });
  expect([await statusOf(first), await signIn(spare, office)]).toEqual([401, 401]);
  const second = await acceptInvite(spare.url, token);
  expect(await second.post('/people/review', { corrections: [] })).toMatchObject([{ userId: office.id }]);
}, 120_000);

test('a spare server that holds an older copy counts as empty', async () => {
  const { server, office, ilka, folder } = await travellingTeam();
  await backUp(server.services, folder);
  const spare = await newServer();
  await restoreOnto(spare, folder, { moving: true });
  server.passTime(DAY_MS);
  await office.post(`/people/${ilka.id}/deactivate`);
  await backUp(server.services, `${folder}-later`);
  await restoreOnto(spare, `${folder}-later`);
  expect([await statusOf(at(spare, ilka)), await signIn(spare, ilka)]).toEqual([401, 401]);
  expect(await closedTeams(spare.services.db)).toHaveLength(1);
}, 120_000);

test('a backup from before a change of database gives back no erased person, and signs nobody out', async () => {
  const { server, office, ilka, folder } = await travellingTeam();
  await backUp(server.services, folder);
  const moved = await newServer();
  moved.passTime(HOUR_MS);
  await moveFromSqlite({ ...moved.services, config: { ...moved.services.config, dataDir: folder } });
  await at(moved, ilka).post('/me/deletion');
  await at(moved, office).post(`/deletions/${ilka.id}`);
  await restoreOnto(moved, folder);
  expect(JSON.stringify(await rowsOf(moved, 'users'))).not.toContain('Ilka Varga');
  expect(await statusOf(at(moved, office))).toBe(200);
}, 120_000);

test('a planned move keeps everyone signed in, but takes only a fresh backup and an empty server', async () => {
  const { server, ilka, folder, feed, link } = await travellingTeam();
  await backUp(server.services, folder);
  const spare = await newServer();
  spare.passTime(2 * DAY_MS);
  await expect(restoreOnto(spare, folder, { moving: true })).rejects.toThrow('within the last day');
  spare.passTime(-2 * DAY_MS);
  await restoreOnto(spare, folder, { moving: true });
  expect([await statusOf(at(spare, ilka)), await signIn(spare, ilka)]).toEqual([200, 200]);
  expect([await opens(spare, feed), await opens(spare, link)]).toEqual([true, true]);
  expect(await rowsOf(spare, 'devices')).toHaveLength(1);
  await expect(restoreOnto(spare, folder, { moving: true })).rejects.toThrow('has a team');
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
