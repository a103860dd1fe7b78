import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR_MS, toInstant } from '@crew-travel/contract/time/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { runSql } from '../../../scripts/services/postgres';
import { ApiClient } from '../../testing/apiClient';
import { startMockFlightSource } from '../../testing/mockFlightSource';
import { startPushMocks } from '../../testing/pushMocks';
import { newClaim, samplePdf, upload } from '../../testing/testFiles';
import { scratchStorage } from '../../testing/testServer';
import { newItem, newMember, newWeekend } from '../../testing/testTeam';
import { s3Settings } from '../support/scratch';
import { at, createOffice, serve } from '../support/serverProcess';

const PATIENT = { timeout: 45_000, interval: 100 };
let storage, push, source, first, second, office;

beforeAll(async () => {
  [storage, push, source] = await Promise.all([scratchStorage(), startPushMocks(), startMockFlightSource()]);
  const env = { ...storage.env, ...s3Settings(), ...push.env, ...source.env, RATE_LIMITS: 'on' };
  // Together, on an empty database, so that both try to migrate it.
  [first, second] = await Promise.all([serve(env), serve(env)]);
  office = await createOffice(env, first.url);
});

afterAll(async () => {
  await Promise.all([first?.stop(), second?.stop()]);
  await Promise.all([storage.remove(), push.stop(), source.stop()]);
});

async function travellingPair() {
  const [ilka, imre] = [await newMember(office, 'Ilka Varga'), await newMember(office, 'Imre Varga')];
  const { id: weekendId } = await newWeekend(office);
  const item = await newItem(office, weekendId, { assigneeIds: [ilka.id, imre.id] });
  return { ilka, imre, weekendId, item };
}

async function listen(server, member, weekendId, event) {
  const socket = await at(server, member).connect();
  const heard = [];
  socket.on(event, (payload) => heard.push(payload));
  expect(await socket.emitWithAck('join', { weekendId })).toMatchObject({ ok: true });
  return { socket, heard };
}

test('chat sent at both processes at once reaches both, in one order, long messages too', async () => {
  const { ilka, imre, weekendId } = await travellingPair();
  const ends = [
    await listen(first, ilka, weekendId, 'message:new'),
    await listen(second, imre, weekendId, 'message:new'),
  ];
  const bodies = Array.from({ length: 10 }, (_, n) => `${n} ${'鈴'.repeat(n * 220)}`.trim());

  await Promise.all(
    ends.flatMap(({ socket }) =>
      bodies.map((body, n) => socket.emitWithAck('message:send', { clientId: `m${n}`, body })),
    ),
  );

  const stored = (await ilka.get(`/weekends/${weekendId}/messages?after=0`)).map(({ seq, body }) => [
    seq,
    body,
  ]);
  expect(stored.map(([seq]) => seq)).toEqual(Array.from({ length: 20 }, (_, n) => n + 1));
  for (const { heard } of ends) {
    await expect
      .poll(() => heard.map(({ seq, body }) => [seq, body]).sort(([a], [b]) => a - b), PATIENT)
      .toEqual(stored);
  }
});

test("a change at one process is hinted at the other, and shows on the other's very next read", async () => {
  const { ilka, weekendId, item } = await travellingPair();
  const { heard } = await listen(second, ilka, weekendId, 'hint');
  const path = `/weekends/${weekendId}/itinerary`;
  const unchanged = { 'if-none-match': (await ilka.send('GET', path)).headers.get('etag') };
  expect((await at(second, ilka).send('GET', path, undefined, unchanged)).status).toBe(304);

  await office.patch(`${path}/${item.id}`, { title: 'Earlier call' });

  expect((await at(second, ilka).send('GET', path, undefined, unchanged)).body[0].title).toBe('Earlier call');
  await expect
    .poll(() => heard, PATIENT)
    .toContainEqual(expect.objectContaining({ topic: 'trip', weekendId }));
});

test('deactivating someone at one process ends their requests and socket at the other', async () => {
  const { ilka, weekendId } = await travellingPair();
  const { socket } = await listen(second, ilka, weekendId, 'message:new');
  await at(second, ilka).get(`/weekends/${weekendId}/itinerary`);

  await office.post(`/people/${ilka.id}/deactivate`);

  expect((await at(second, ilka).send('GET', `/weekends/${weekendId}/itinerary`)).body.code).toBe(
    'accountDeactivated',
  );
  await expect.poll(() => socket.connected, PATIENT).toBe(false);
});

test('sign-in attempts are counted together', async () => {
  const statuses = [];
  for (let attempt = 0; attempt < 12; attempt++) {
    const nobody = new ApiClient([first, second][attempt % 2].url);
    statuses.push(
      (await nobody.send('POST', '/auth/login', { email: 'who@team.example', password: 'a guess' })).status,
    );
  }
  expect(statuses).toEqual([...Array(10).fill(401), 429, 429]);
});

test('a file goes to the S3 store through one process, and comes back through the other', async () => {
  const { ilka, imre, weekendId } = await travellingPair();
  const receipt = samplePdf('Taxi');
  const { receiptUrl } = await newClaim(at(second, ilka), weekendId, {
    receiptUrl: await upload(ilka, receipt),
  });

  expect((await at(second, ilka).send('GET', receiptUrl)).bytes).toEqual(receipt);
  expect((await at(second, imre).send('GET', receiptUrl)).status).toBe(403);
  expect(existsSync(join(storage.env.DATA_DIR, 'files'))).toBe(false);
});

test('each push is sent once, and each flight is asked about once, by whichever process', async () => {
  const { ilka, weekendId } = await travellingPair();
  const crew = await Promise.all(Array.from({ length: 6 }, (_, n) => newMember(office, `Crew ${n}`)));
  const phones = await Promise.all(crew.map((member, n) => push.newPhone(member, n % 2 ? 'ios' : 'android')));
  const flights = ['BA1', 'BA2', 'BA3', 'BA4'];
  await newItem(office, weekendId, { title: 'Team photo', assigneeIds: crew.map(({ id }) => id) });
  for (const flightIata of flights) {
    source.answer(flightIata, [{ state: 'expected', departure: { iata: 'BRU', gate: 'B36' } }]);
    const startAt = toInstant(Date.now() + 5 * HOUR_MS);
    await newItem(office, weekendId, {
      type: 'flight',
      flightIata,
      from: 'BRU',
      startAt,
      assigneeIds: [ilka.id],
    });
  }

  // Rather than wait a minute for each search for due flights, make one due at every turn of both processes.
  const searchAgain = () =>
    runSql(storage.env.DATABASE_URL, `update jobs set "runAt" = '2000' where kind = 'findDueFlights'`);
  await expect
    .poll(() => searchAgain().then(() => phones.every((phone) => phone.pushes().length > 0)), PATIENT)
    .toBe(true);
  await sleep(2000);

  expect(phones.map((phone) => phone.pushes().length)).toEqual(Array(6).fill(1));
  expect(source.requests.map((request) => request.split(' ')[0]).sort()).toEqual(flights);
  const items = await at(second, ilka).get(`/weekends/${weekendId}/itinerary`);
  expect(items.flatMap(({ flightStatus }) => flightStatus?.departureGate ?? [])).toEqual(
    Array(4).fill('B36'),
  );
});
