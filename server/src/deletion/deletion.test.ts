import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { planWithoutPeople } from '@crew-travel/contract/plan/planEdits';
import { DAY_MS } from '@crew-travel/contract/time/time';
import sharp from 'sharp';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { ApiClient } from '../../testing/apiClient';
import { display, passesPdf, sendDrop } from '../../testing/bookings/drops';
import { startMockMailbox } from '../../testing/mockMailbox';
import { startPushMocks } from '../../testing/pushMocks';
import { sendSheet } from '../../testing/sheets';
import { newClaim, newDocument, newPaper, samplePdf, upload } from '../../testing/testFiles';
import { startTestServer } from '../../testing/testServer';
import {
  acceptInvite,
  editPlan,
  newItem,
  newMember,
  newOffice,
  newWeekend,
  TEST_PASSWORD,
} from '../../testing/testTeam';
import { hashOfToken } from '../access/tokens';
import { printOf } from '../imports/importer/merge';
import { appointCoordinator } from '../people/appointCoordinator';
import * as eraseAgain from '../platform/migrations/023-erase-again';

vi.setConfig({ testTimeout: 120_000 });

let server, mocks, mailbox;
beforeAll(async () => void ([mocks, mailbox] = await Promise.all([startPushMocks(), startMockMailbox()])));
afterAll(() => Promise.all([mocks.stop(), mailbox.stop()]));
beforeEach(async () => {
  server = await startTestServer({ ...mocks.env, ...mailbox.env });
  server.setTime('2027-06-25T09:00:00Z');
});
afterEach(() => server.discard());

async function everythingStored() {
  const { db, config } = server.services;
  const stored = [];
  for (const { name } of await db.introspection.getTables()) {
    stored.push(JSON.stringify(await db.selectFrom(name).selectAll().execute()));
  }
  const files = readdirSync(config.dataDir, { recursive: true, withFileTypes: true });
  for (const file of files.filter((entry) => entry.isFile() && !entry.name.includes('.sqlite'))) {
    stored.push(readFileSync(join(file.parentPath, file.name), 'latin1'));
  }
  return stored.join('\n');
}

async function found(traces) {
  await server.services.jobs.runDue();
  const stored = (await everythingStored()).toLowerCase();
  return traces.filter((trace) => stored.includes(trace.toLowerCase()));
}

async function tablesNaming(id) {
  const { db } = server.services;
  const names = [];
  for (const { name } of await db.introspection.getTables())
    if (JSON.stringify(await db.selectFrom(name).selectAll().execute()).includes(id)) names.push(name);
  // These two hold ids alone, and run out by themselves.
  return names.filter((name) => !['jobs', 'rateLimitCounts'].includes(name)).sort();
}

const linesOf = async (office, kind) =>
  (await office.get('/office/attention')).filter((line) => line.kind === kind);

/** A weekend on which one person has something of every kind. */
async function fullWeekend() {
  const office = await newOffice(server);
  const [leaver, other] = [await newMember(office, 'Quilla Zembrov'), await newMember(office, 'Imre Varga')];
  const { id } = await newWeekend(office, { timezone: 'Europe/Budapest' });
  const base = `/weekends/${id}`;
  const applied = ({ status, body }) => expect(status, JSON.stringify(body)).toBe(200);

  const pass = await passesPdf([{ name: 'ZEMBROV/QUILLA', seat: '12C', reference: 'PNRQZ7' }]);
  for (const file of [display(['ZEMBROV/QUILLA MS'], 'PNRQZ7'), pass])
    applied(await sendDrop(office, `${base}/import/bookings?apply=true`, [file]));
  const sheet = 'Date,Time,What,Who\n2027-07-02,07:00,Track walk,Quillie Z';
  const { questions } = (await sendSheet(office, `${base}/import/itinerary`, sheet)).body;
  applied(
    await sendSheet(office, `${base}/import/itinerary?apply=true`, sheet, {
      answers: { [questions[0].key]: leaver.id },
    }),
  );
  const tickets = [{ userId: leaver.id, seat: '14C', bookingRef: 'REFQZ7' }];
  await newItem(office, id, { type: 'flight', assigneeIds: [leaver.id, other.id], tickets });

  const stay = { hotelName: 'Inn', hotelAddress: '1 Road', checkIn: '2027-07-01', checkOut: '2027-07-03' };
  await office.post(`${base}/rooms`, { ...stay, confirmation: 'FIRSTQZ7', occupantIds: [leaver.id] });
  const confirmedAs = (confirmation) => (plan) => ({ ...plan, rooms: [{ ...plan.rooms[0], confirmation }] });
  await editPlan(office, id, confirmedAs('HOTELQZ7'));
  await editPlan(office, id, confirmedAs('DRAFTQZ7'), 'draft');
  const lastNight = { ...stay, checkIn: '2027-07-03', checkOut: '2027-07-04' };
  await office.post(`${base}/rooms`, {
    ...lastNight,
    confirmation: 'TWINQZ7',
    occupantIds: [leaver.id, other.id],
  });
  const [{ hotelId, digest }] = await office.get(`${base}/rooming-lists`);
  await office.post(`${base}/rooming-lists/${hotelId}/sent`, { digest });
  const hire = { name: 'Van', seats: 4, riderIds: [], reference: 'HIREQZ7' };
  const van = await office.post(`${base}/vehicles`, { ...hire, driverIds: [leaver.id, other.id] });
  await office.patch(`${base}/vehicles/${van.id}`, { driverIds: [leaver.id] });

  const rooming =
    'Guest,Hotel,Check-in,Check-out,Confirmation\nQuilla Zembrov,Lodge,2027-06-29,2027-06-30,LISTQZ7';
  applied(await sendSheet(office, `${base}/import/rooms?apply=true`, rooming));

  const link = await office.post(`${base}/people/${leaver.id}/link`);
  const fileUrl = await upload(office, samplePdf('PASSQZ7'));
  await newDocument(office, id, leaver.id, { fileUrl, title: 'TITLEQZ7', clientId: 'pass' });
  const photoUrl = await upload(
    leaver,
    await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
      .jpeg()
      .toBuffer(),
  );
  const { seq } = await leaver.post('/messages', {
    weekendId: id,
    clientId: 'one',
    body: 'SAIDQZ7',
    photoUrl,
  });
  await other.post('/messages', { weekendId: id, clientId: 'two', body: 'Agreed', replyToSeq: seq });
  await leaver.post('/messages', {
    weekendId: id,
    clientId: 'three',
    body: 'Why?',
    toOffice: true,
    about: 'ABOUTQZ7',
  });

  const marks = 'PNR REF LIST FIRST HOTEL DRAFT HIRE PASS TITLE SAID ABOUT'
    .split(' ')
    .map((mark) => `${mark}QZ7`);
  return {
    office,
    leaver,
    other,
    id,
    base,
    link,
    traces: [...marks, ...['PNRQZ7', 'LISTQZ7'].map(printOf), 'ZEMBROV/QUILLA', photoUrl.split('/').at(-1)],
  };
}

test('an erasure leaves nothing of theirs in any table or file, and keeps what others need', async () => {
  const { office, leaver, other, id, base, link, traces } = await fullWeekend();
  const staffList = `Name,Email,Phone\nQuilla Zembrov,${leaver.email},+44 7700 900111`;
  expect((await sendSheet(office, '/people/import?apply=true', staffList)).status).toBe(200);
  await leaver.put('/me/shared-phone', { sharedPhone: '+44 7700 900222' });
  await leaver.post('/me/devices', { platform: 'ios', token: 'abcdef0123456789' });
  const manager = (
    await newMember(office, 'Mara Lind', { role: 'manager', representedUserIds: [leaver.id] })
  ).actingAs(leaver.id);
  await newPaper(manager, { fileUrl: await upload(manager, samplePdf('PAPERQZ7')) });
  await upload(manager, samplePdf('UNSENTQZ7'));
  await newClaim(leaver, id, { note: 'OPENQZ7', amount: '300.00' });
  const claim = await newClaim(leaver, id, {
    note: 'NOTEQZ7',
    receiptUrl: await upload(leaver, samplePdf('BILLQZ7')),
  });
  await office.post(`/expenses/${claim.id}/review`, { status: 'approved' });
  const { token } = await server.nobody.post('/auth/login', { email: leaver.email, password: TEST_PASSWORD });
  const browser = await mocks.newPhone(new ApiClient(server.url, token), 'web');
  const feed = await leaver.post('/me/calendar');
  await office.post('/paper-requests', { userId: leaver.id, type: 'visa', description: 'ASKEDQZ7' });
  mailbox.refusals.set(leaver.email, 451);
  const reset = await office.post(`/people/${leaver.id}/reset-link`);
  const linkTokens = [link.url.split('/').at(-1), feed.url.split('/').at(-2)];
  traces.push(browser.token, ...linkTokens.map(hashOfToken), 'ASKEDQZ7');
  traces.push('Zembrov', leaver.email, '7700 900111', '7700 900222', 'abcdef0123456789');
  traces.push('PAPERQZ7', 'UNSENTQZ7', 'OPENQZ7', 'NOTEQZ7', 'BILLQZ7');
  expect(await found(traces)).toEqual(traces);

  expect((await office.send('POST', `/deletions/${leaver.id}`)).status).toBe(409);
  await office.post(`/people/${leaver.id}/deactivate`);
  expect(await linesOf(office, 'leaversOnFile')).toMatchObject([{ path: '/office/deletions' }]);
  expect(await office.get('/deletions')).toEqual([]);
  expect(await office.get('/deletions?leavers=true')).toMatchObject([
    { userId: leaver.id, dueAt: null, owed: [{ amount: '18.40' }], submitted: [{ amount: '300.00' }] },
  ]);
  await office.post(`/deletions/${leaver.id}`);

  const [mails, tries] = [mailbox.mailsTo(leaver.email), mailbox.triesFor(leaver.email)];
  expect(tries, 'a mail was waiting to go').toBeGreaterThan(mails.length);
  mailbox.refusals.clear();
  server.passTime(DAY_MS);
  expect.soft(await found([...traces, 'Quillie'])).toEqual([]);
  expect
    .soft(await tablesNaming(leaver.id))
    .toEqual([
      'changeSets',
      'expenses',
      'messages',
      'planRecords',
      'revisions',
      'sentRoomingLists',
      'sessions',
      'users',
    ]);
  expect(mailbox.triesFor(leaver.email)).toBe(tries);
  await expect(server.nobody.post('/auth/link', { kind: 'reset', token: reset.token })).rejects.toThrow(
    '410',
  );
  expect(await linesOf(office, 'leaversOnFile')).toEqual([]);
  expect((await leaver.send('GET', '/me')).body.code).toBe('accountDeactivated');
  expect(await office.get('/expenses')).toMatchObject([{ amount: '18.40', status: 'approved', note: '' }]);
  expect(await other.get(`${base}/room`)).toMatchObject([{ roommates: [], confirmation: 'TWINQZ7' }]);
});

test('the upgrade finishes an erasure that 0.2.0 made', async () => {
  const { db } = server.services;
  const office = await newOffice(server);
  const [{ id: userId }, { id }] = [await newMember(office, 'Quilla Zembrov'), await newWeekend(office)];
  const rooming =
    'Guest,Hotel,Check-in,Check-out,Confirmation\nQuilla Zembrov,Inn,2027-07-01,2027-07-03,LISTQZ7';
  await sendSheet(office, `/weekends/${id}/import/rooms?apply=true`, rooming);
  await editPlan(office, id, (plan) => planWithoutPeople(plan, [userId]));
  await office.post(`/people/${userId}/deactivate`);
  await db.updateTable('users').set({ erasedAt: '2027-06-01T09:00:00Z' }).where('id', '=', userId).execute();
  for (const table of ['revisions', 'travellers'])
    await db.deleteFrom(table).where('userId', '=', userId).execute();
  const traces = ['LISTQZ7', printOf('LISTQZ7')];
  expect(await found(traces)).toEqual(traces);

  await eraseAgain.up(db);
  expect(await found(traces)).toEqual([]);
});

test('a deleted weekend leaves only its cancellations, and those go after it is over', async () => {
  const { office, other, id, base, traces } = await fullWeekend();
  await newItem(office, id, { assigneeIds: [other.id], note: 'GATEQZ7' });
  traces.push('TWINQZ7', 'GATEQZ7');
  expect(await found(traces)).toEqual(traces);
  const coming = await newWeekend(office, { startDate: '2027-10-01', endDate: '2027-10-03' });
  await newItem(office, coming.id, { startAt: '2027-10-01T07:00', assigneeIds: [other.id] });

  await office.delete(base);
  await office.delete(`/weekends/${coming.id}`);
  expect.soft(await found(traces)).toEqual([]);
  expect(JSON.stringify((await other.get(`${base}/trip`)).changeLog)).toContain('Lobby call');

  server.passTime(29.5 * DAY_MS);
  expect.soft(await found(['Track walk'])).toEqual([]);
  expect.soft(await tablesNaming(id)).toEqual(['planRecords', 'travellers', 'weekends']);
  expect(await other.get('/weekends')).toMatchObject([{ id: coming.id, withdrawn: true }]);
});

test('a submitted claim grows urgent before day 29, and a withdrawn request erases nobody', async () => {
  const office = await newOffice(server);
  const crew = await newMember(office, 'Quilla Zembrov');
  const { id } = await newWeekend(office);
  await newItem(office, id, { assigneeIds: [crew.id] });
  await newClaim(crew, id, { amount: '300.00' });
  const phone = await mocks.newPhone(office, 'android');
  await crew.post('/me/deletion');
  for (const [days, urgency] of [
    [0, 'waiting'],
    [9, 'soon'],
    [14, 'now'],
  ]) {
    server.passTime(days * DAY_MS);
    await server.services.jobs.runDue();
    expect(await linesOf(office, 'waitingDeletions')).toMatchObject([
      { urgency, message: expect.stringContaining('300.00 EUR') },
    ]);
  }
  expect(phone.pushes().flatMap(({ body }) => body.match(/claims within \d+ days/) ?? [])).toEqual([
    'claims within 29 days',
    'claims within 6 days',
  ]);

  expect((await crew.delete('/me/deletion')).user.deletionRequestedAt).toBeNull();
  expect(await office.get('/deletions')).toEqual([]);
  expect((await office.send('POST', `/deletions/${crew.id}`)).status).toBe(409);
  server.passTime(7 * DAY_MS);
  expect(await found(['Zembrov'])).toEqual(['Zembrov']);
});

test('an only coordinator is asked for a successor, whom the operator can appoint', async () => {
  const office = await newOffice(server);
  const crew = await newMember(office, 'Imre Varga');
  await office.post('/me/deletion');
  expect(await linesOf(office, 'missingSuccessor')).toMatchObject([{ path: '/office/people' }]);
  expect(await appointCoordinator(server.services, { email: crew.email })).toBeUndefined();
  expect(await linesOf(crew, 'missingSuccessor')).toEqual([]);

  const newcomer = { email: 'noor@team.example', displayName: 'Noor Haddad' };
  await expect(appointCoordinator(server.services, { email: newcomer.email })).rejects.toThrow(
    '--display-name',
  );
  await newOffice(server);
  await expect(appointCoordinator(server.services, newcomer)).rejects.toThrow('--team');
  const { token } = await appointCoordinator(server.services, { ...newcomer, team: office.teamId });
  expect(await (await acceptInvite(server.url, token)).get('/deletions')).toMatchObject([
    { userId: office.id },
  ]);
});

test('a job carries it out before day 30, for a last coordinator too', async () => {
  const office = await newOffice(server, 'Quilla Zembrov');
  await office.post('/me/deletion');
  expect((await office.send('POST', `/deletions/${office.id}`)).body.code).toBe('lastCoordinator');
  const afterDays = async (days) => {
    await server.services.jobs.runDue();
    server.passTime(days * DAY_MS);
    await server.services.jobs.runDue();
    return everythingStored();
  };
  expect(await afterDays(28)).toContain('Zembrov');
  expect(await afterDays(1.5)).not.toContain('Zembrov');
});
