import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { MINUTE_MS } from '@crew-travel/contract/time/time';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { fileForm } from '../testing/apiClient';
import { samplePdf } from '../testing/testFiles';
import { startTestServer } from '../testing/testServer';
import { editPlan, newItem, newMember, newOffice, newWeekend, TEST_PASSWORD } from '../testing/testTeam';
import { lockThread } from './chat/threadLog';
import { inTransaction } from './platform/database';

// The limits of docs/operator.md, with its figures written out, so that the two cannot drift apart unnoticed.

const MB = 1024 * 1024;
let server, office, weekendId;

beforeAll(async () => {
  server = await startTestServer({ RATE_LIMITS: 'on' });
  office = await newOffice(server);
  weekendId = (await newWeekend(office)).id;
});
afterAll(() => server.discard());

const statusOf = async (path, body) => (await office.send('POST', path, body)).status;
const padded = (bytes, size) => fileForm(Buffer.concat([bytes], size), 'upload');

/** Announces a body and sends none: the refusal must not wait for it. */
async function statusForAnnounced(path, bytes) {
  const headers = {
    authorization: `Bearer ${office.token}`,
    'content-type': 'application/json',
    'content-length': bytes,
  };
  return new Promise((resolve, reject) => {
    const call = request(`${server.url}/api${path}`, { method: 'POST', headers }, (answer) => {
      resolve(answer.statusCode);
      call.destroy();
    });
    call.on('error', reject).flushHeaders();
  });
}

async function countUntilRefused(most, send) {
  for (let sent = 0; sent <= most; sent++) {
    const { status, headers } = await send(sent);
    if (status === 429) return Number(headers.get('retry-after')) > 0 ? sent : 'refused with no Retry-After';
  }
  return 'never refused';
}

test('a JSON body may have 1 MB, and a change set 32 MB', async () => {
  expect(await statusForAnnounced('/weekends', MB + 1)).toBe(413);
  expect(await statusForAnnounced(`/weekends/${weekendId}/changes`, 32 * MB + 1)).toBe(413);
});

test('a PDF may have 10 MB, and a photo 2 MB', async () => {
  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
  const pdfOf = (size) => fileForm(samplePdf('x'.repeat(size - 1000)), 'upload');
  expect(await statusOf('/uploads', pdfOf(10 * MB))).toBeLessThan(300);
  expect(await statusOf('/uploads', pdfOf(10 * MB + 2000))).toBe(413);
  expect(await statusOf('/uploads', padded(photo, 2 * MB))).toBeLessThan(300);
  expect(await statusOf('/uploads', padded(photo, 2 * MB + 1))).toBe(413);
});

test('a message may have 2,000 characters, and an item 2,000 people', async () => {
  const message = (length) => ({ weekendId, clientId: `long${length}`, body: 'x'.repeat(length) });
  expect(await statusOf('/messages', message(2000))).toBe(201);
  expect(await statusOf('/messages', message(2001))).toBe(400);
  await expect(newItem(office, weekendId, { assigneeIds: Array(2001).fill(office.id) })).rejects.toThrow(
    'at most 2000',
  );
});

test('a photo may have 52 megapixels', async () => {
  const photoOf = async (height) =>
    fileForm(
      await sharp({ create: { width: 8000, height, channels: 3, background: 'white' } })
        .jpeg()
        .toBuffer(),
      'upload',
    );
  expect(await statusOf('/uploads', await photoOf(6500))).toBeLessThan(300);
  expect(await statusOf('/uploads', await photoOf(6501))).toBe(413);
});

const idsOf = (count) => Array.from({ length: count }, (_, n) => `id${n}`);
const roomWith = (details) => ({
  hotelName: 'Inn',
  hotelAddress: '',
  checkIn: '2027-01-01',
  checkOut: '2027-01-02',
  occupantIds: [],
  ...details,
});
const stepsOf = (count) => idsOf(count).map((id) => ({ id, summary: 'Nothing', operations: [] }));

test.each([
  ['a weekend, 90 days', 'PATCH', '/weekends/:id', { endDate: '2027-10-01' }, /endDate.*90 days/],
  [
    'a stay, 90 nights',
    'POST',
    '/weekends/:id/rooms',
    roomWith({ checkOut: '2027-04-02' }),
    /checkOut.*90 nights/,
  ],
  ['a room, 20 beds', 'POST', '/weekends/:id/rooms', roomWith({ beds: 21 }), /beds.*20/],
  ['a draft, 1,000 edits', 'PUT', '/weekends/:id/draft', { steps: stepsOf(1001) }, /steps.*1000/],
  ['a manager, 100 drivers', 'PATCH', '/people/anyone', { representedUserIds: idsOf(101) }, /at most 100/],
  [
    'those kept apart, 200',
    'PATCH',
    '/people/sharing',
    { userIds: ['anyone'], neverWithIds: idsOf(201) },
    /at most 200/,
  ],
  ['a page of history, 200', 'GET', '/weekends/:id/changes?limit=201', undefined, /limit.*200/],
  ['a page of chat, 1,000', 'GET', '/weekends/:id/messages?limit=1001', undefined, /limit.*1000/],
])('past the limit of %s, the field is named', async (_limit, method, path, body, message) => {
  expect(await office.send(method, path.replace(':id', weekendId), body)).toMatchObject({
    status: 400,
    body: { message: expect.stringMatching(message) },
  });
});

test('an announcement has one reminder a minute, and the newest 50 are pinned', async () => {
  const announcer = await newMember(office, 'Noor Haddad', { role: 'coordinator' });
  const [crew, { id }] = [await newMember(office, 'Bram Okafor'), await newWeekend(office)];
  await newItem(office, id, { assigneeIds: [crew.id] });
  for (const clientId of idsOf(51))
    await announcer.post('/messages', { weekendId: id, clientId, body: clientId, announcement: {} });
  const pinned = (await crew.get(`/weekends/${id}/chat`)).pinned.map(({ body }) => body);
  expect(pinned.sort()).toEqual(idsOf(51).slice(1).sort());
  expect(await countUntilRefused(2, () => office.send('POST', `/weekends/${id}/messages/1/remind`))).toBe(1);
});

test('a socket may have 200 events waiting', async () => {
  const socket = await office.connect();
  const join = () => socket.emitWithAck('join', { weekendId });
  // The first event waits for the database until all have arrived.
  const answers = await inTransaction(server.services.db, async (trx) => {
    await lockThread(trx, weekendId);
    const all = [
      socket.emitWithAck('message:send', { weekendId, clientId: 'held', body: 'Hello' }),
      ...idsOf(200).map(join),
    ];
    await all[200];
    return all;
  });
  expect((await Promise.all(answers)).map(({ status }) => status ?? 200)).toEqual([
    ...Array(200).fill(200),
    429,
  ]);
});

test('an address has 10 wrong passwords for an account in 15 minutes', async () => {
  const { email } = await newMember(office, 'Ilka Varga');
  const guess = () => server.nobody.send('POST', '/auth/login', { email, password: 'a wrong guess' });
  expect(await countUntilRefused(20, guess)).toBe(10);
  server.passTime(15 * MINUTE_MS);
  expect((await guess()).status).toBe(401);
});

test('an account has 120 messages a minute', async () => {
  const talker = await newMember(office, 'Tom Okafor', { role: 'coordinator' });
  const say = (n) => talker.send('POST', '/messages', { weekendId, clientId: `m${n}`, body: 'Hello' });
  expect(await countUntilRefused(130, say)).toBe(120);
});

test('an account has 600 uploads an hour', async () => {
  const crew = await newMember(office, 'Zoë Ferrán');
  expect(
    await countUntilRefused(610, () => crew.send('POST', '/uploads', fileForm(samplePdf('Taxi'), 'upload'))),
  ).toBe(600);
}, 120_000);

test('an account has 3,000 requests a minute, which costs its neighbours at the same address nothing', async () => {
  const crew = await newMember(office, 'Imre Varga');
  const answers = [];
  for (let batch = 0; batch < 61; batch++) {
    answers.push(
      ...(await Promise.all(Array.from({ length: 50 }, () => crew.send('GET', '/me/notifications')))),
    );
  }
  expect(answers.filter(({ status }) => status === 200)).toHaveLength(3000);
  expect((await office.send('GET', '/me')).status).toBe(200);
}, 120_000);

test('a sheet may have 5 MB and 20,000 rows', async () => {
  const preview = (text) => office.send('POST', '/people/import', fileForm(text, 'crew.csv'));
  const rows = (count) =>
    ['Name,Email', ...Array.from({ length: count }, (_, n) => `P ${n},p${n}@team.example`)].join('\n');
  expect((await preview('x'.repeat(5 * MB + 1))).status).toBe(413);
  expect((await preview(rows(20_000))).status).toBe(200);
  const { status, body } = await preview(rows(20_100));
  expect([400, 413]).toContain(status);
  expect(body.message).toMatch(/20,?000/);
}, 120_000);

test('a weekend may have 25,000 records', async () => {
  const { id } = await newWeekend(office);
  await newItem(office, id);
  const fill = editPlan(office, id, (plan) => ({
    ...plan,
    items: [
      ...plan.items,
      ...Array.from({ length: 25_000 }, (_, n) => ({ ...plan.items[0], id: `item${n}` })),
    ],
  }));
  await expect(fill).rejects.toThrow(/gave 4(00|13).*25,?000/);
  expect(await office.get(`/weekends/${id}/itinerary`)).toHaveLength(1);
}, 120_000);

const from = (address) => ({ 'x-forwarded-for': address });
const signInFrom = (address, email, password = 'a wrong guess', device = '') =>
  server.nobody.send(
    'POST',
    '/auth/login',
    { email, password },
    { ...from(address), 'x-device-key': device },
  );

test('a guesser shuts out neither the owner elsewhere nor the others at the address', async () => {
  const { email } = await newMember(office, 'Ilka Varga');
  expect(await countUntilRefused(20, () => signInFrom('192.0.2.1', email))).toBe(10);
  expect((await signInFrom('192.0.2.2', email, TEST_PASSWORD)).status).toBe(200);
  expect((await signInFrom('192.0.2.1', email, TEST_PASSWORD)).status).toBe(429);

  expect(await countUntilRefused(100, (n) => signInFrom('192.0.2.1', `guess${n}@team.example`))).toBe(90);
  expect((await signInFrom('192.0.2.1', office.email, TEST_PASSWORD)).status).toBe(200);
  for (let guess = 0; guess < 2; guess++) await signInFrom('192.0.2.1', office.email);
  expect((await signInFrom('192.0.2.1', office.email, TEST_PASSWORD)).status).toBe(429);
}, 120_000);

test('an account has 100 tries from new addresses, and stays open where its owner has signed in', async () => {
  const { email } = await newMember(office, 'Ilka Varga');
  await signInFrom('192.0.2.3', email, TEST_PASSWORD);
  server.passTime(15 * MINUTE_MS);
  expect(await countUntilRefused(110, (n) => signInFrom(`198.51.100.${n}`, email))).toBe(100);
  expect((await signInFrom('192.0.2.3', email, TEST_PASSWORD)).status).toBe(200);
}, 120_000);

test('an address has 300 requests a minute with an unknown session, which costs nobody else anything', async () => {
  const me = (caller, address) => caller.send('GET', '/me', undefined, from(address));
  const flood = await Promise.all(idsOf(310).map(() => me(server.nobody, '192.0.2.4')));
  expect(flood.map(({ status }) => status).sort()).toEqual([...Array(300).fill(401), ...Array(10).fill(429)]);
  expect((await me(office, '192.0.2.4')).status).toBe(200);
  expect((await signInFrom('192.0.2.4', office.email, TEST_PASSWORD)).status).toBe(200);
  expect((await me(server.nobody, '192.0.2.5')).status).toBe(401);
}, 120_000);

test('a device that has signed in before has 10 tries of its own, wherever it is and whoever is guessing', async () => {
  const [{ email }, phone, guessers] = [await newMember(office, 'Ilka Varga'), randomUUID(), randomUUID()];
  const hotel = '192.0.2.6';
  await signInFrom(hotel, email, TEST_PASSWORD, phone);
  await signInFrom(hotel, office.email, TEST_PASSWORD, guessers);
  expect(await countUntilRefused(20, () => signInFrom(hotel, email, undefined, randomUUID()))).toBe(10);
  await countUntilRefused(110, (n) => signInFrom(`203.0.113.${n}`, email));

  for (const address of [hotel, '192.0.2.7']) {
    expect((await signInFrom(address, email, TEST_PASSWORD, guessers)).status).toBe(429);
    expect((await signInFrom(address, email, TEST_PASSWORD, phone)).status).toBe(200);
  }
  expect((await signInFrom(hotel, email)).status, 'the guesser gains no tries by it').toBe(429);
  expect(await countUntilRefused(20, (n) => signInFrom(`203.0.113.${n}`, email, undefined, phone))).toBe(10);
}, 120_000);

test('a flood from one address closes no link, sign-in or socket to the others there', async () => {
  const hotel = '192.0.2.8';
  const flood = async (count, method, path) => {
    const statuses = [];
    while (statuses.length < count) {
      const batch = idsOf(50).map(() =>
        server.nobody.send(method, path.replace('*', randomUUID()), undefined, from(hotel)),
      );
      statuses.push(...(await Promise.all(batch)).map(({ status }) => status));
    }
    return statuses.filter((status) => status !== 429).length;
  };
  const guest = await newMember(office, 'Gus Guest');
  const { id } = await newWeekend(office, { startDate: '2090-07-02', endDate: '2090-07-04' });
  await newItem(office, id, { startAt: '2090-07-02T06:40', assigneeIds: [guest.id] });
  const links = [
    await guest.post('/me/calendar'),
    await office.post(`/weekends/${id}/people/${guest.id}/link`),
  ];
  expect(await flood(350, 'GET', '/itinerary/*')).toBe(300);
  expect(await flood(3050, 'GET', '/calendar/*/travel.ics')).toBe(0);
  for (const { url } of links) expect((await fetch(url, { headers: from(hotel) })).status).toBe(200);

  expect(await flood(350, 'POST', '/auth/login')).toBe(300);
  expect((await signInFrom(hotel, office.email, TEST_PASSWORD)).status).toBe(200);

  const refusals = await Promise.all(
    idsOf(310).map(() => server.nobody.connect().catch(({ data }) => data.code)),
  );
  expect(refusals.sort()).toEqual([
    ...Array(300).fill('sessionExpired'),
    ...Array(10).fill('tooManyRequests'),
  ]);
  expect((await office.connect()).connected).toBe(true);
}, 120_000);
