import { setImmediate as nextTurn } from 'node:timers/promises';
import { withFirstPlanTold } from '@crew-travel/contract/trip/entryChanges';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startTestServer, type TestServer } from '../../testing/testServer';
import { newItem, newMember, newOffice, newWeekend } from '../../testing/testTeam';
import { ApiClient } from '../../testing/apiClient';
import { nextGroup } from '../platform/yieldToRequests';
import { stampedCache } from './weekendCache';

let server: TestServer;
let second: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  second = await startTestServer(server.env);
});
afterAll(() => second.stop().then(server.discard));

async function travelling() {
  const office = await newOffice(server);
  const [ilka, { id }] = [await newMember(office, 'Ilka Varga'), await newWeekend(office)];
  const item = await newItem(office, id, { assigneeIds: [ilka.id] });
  return { office, ilka, id, item, base: `/weekends/${id}` };
}

const elsewhere = ({ token }: ApiClient) => new ApiClient(second.url, token);

test('a "Got it" shows at once in another process, to its reader and in "View as" but not to a manager', async () => {
  const { office, ilka, base } = await travelling();
  const manager = await newMember(office, 'Mara Holm', { role: 'manager', representedUserIds: [ilka.id] });
  const readers = [
    elsewhere(ilka),
    elsewhere(office).actingAs(ilka.id),
    elsewhere(manager).actingAs(ilka.id),
  ];
  const unseen = () =>
    Promise.all(readers.map(async (reader) => (await reader.get(`${base}/trip`)).changeLog.length));
  expect(await unseen()).toEqual([1, 1, 1]);
  await ilka.post(`${base}/receipts`, { revision: 1, acknowledged: true });
  expect(await unseen()).toEqual([0, 0, 1]);
  await manager.actingAs(ilka.id).post(`${base}/receipts`, { revision: 1, acknowledged: true });
  expect(await unseen()).toEqual([0, 0, 0]);
});

test('a first plan does not repeat its items as changes until a second revision follows', async () => {
  const { office, ilka, item, base } = await travelling();
  const first = await ilka.get(`${base}/trip`);
  expect(first.changeLog).toEqual([{ revision: 1, changes: [] }]);
  await office.patch(`${base}/itinerary/${item.id}`, { note: 'Side door' });
  const { changeLog } = await ilka.get(`${base}/trip`);
  expect(changeLog[0].changes).toMatchObject([{ before: null, after: { id: item.id, note: '' } }]);
  expect(withFirstPlanTold(first).changeLog).toMatchObject([changeLog[0]]);
});

test('a crowd is served in order, and leaves turns to other requests', async () => {
  const served = [];
  const crowd = Array.from({ length: 100 }, (_, place) => nextGroup().then(() => served.push(place)));
  await crowd[0];
  await nextTurn();
  expect(served.length).toBeLessThan(20);
  await Promise.all(crowd);
  expect(served).toEqual([...crowd.keys()]);
});

test('cached cancellations close to someone taken off, once acknowledged', async () => {
  const { office, ilka, item, base } = await travelling();
  const statuses = () =>
    Promise.all(
      ['trip', 'itinerary', 'room'].map(
        async (view) => (await elsewhere(ilka).send('GET', `${base}/${view}`)).status,
      ),
    );
  await office.delete(`${base}/itinerary/${item.id}`);
  expect(await statuses()).toEqual([200, 200, 200]);
  await ilka.post(`${base}/receipts`, { revision: 2, acknowledged: true });
  expect(await statuses()).toEqual([403, 403, 403]);
});

test('a coordinator who is made crew loses what was cached for them', async () => {
  const { office, base } = await travelling();
  const deputy = await newMember(office, 'Dana Roos', { role: 'coordinator' });
  const statuses = () =>
    Promise.all(
      ['trip', 'itinerary'].map(async (view) => (await deputy.send('GET', `${base}/${view}`)).status),
    );
  expect(await statuses()).toEqual([200, 200]);
  await office.patch(`/people/${deputy.id}`, { role: 'crew' });
  expect(await statuses()).toEqual([403, 403]);
});

test('an answer is gzipped only for those who accept it', async () => {
  const { ilka, base } = await travelling();
  const ask = (encodings: string) =>
    ilka.send('GET', `${base}/trip`, undefined, { 'accept-encoding': encodings });
  const answers = await Promise.all(['br, gzip;q=0.8', 'identity', 'gzip;q=0', 'br'].map(ask));
  expect(answers.map(({ headers }) => headers.get('content-encoding'))).toEqual(['gzip', null, null, null]);
  for (const { body } of answers) expect(body.items).toMatchObject([{ title: 'Lobby call' }]);
});

test("a tag outlives another person's change, and a 304 reads only the session", async () => {
  const { office, ilka, id, base } = await travelling();
  const held = { 'if-none-match': (await ilka.send('GET', `${base}/trip`)).headers.get('etag')! };
  const askAgain = async () => (await ilka.send('GET', `${base}/trip`, undefined, held)).status;
  await newItem(office, id, { assigneeIds: [office.id] });
  expect(await askAgain()).toBe(304);
  const readRows = vi.spyOn(server.services, 'readRows');
  expect(await askAgain()).toBe(304);
  expect(readRows).toHaveBeenCalledTimes(1);
  readRows.mockRestore();
});

test('the cache shares a load, forgets a failure and stays within its size', async () => {
  const cache = stampedCache<string>(10, (text) => text.length);
  const read = (key: string, stamp: number, text: string) =>
    cache(server.services, key, stamp, async () => text);
  await expect(cache(server.services, 'a', 1, () => Promise.reject(new Error('away')))).rejects.toThrow(
    'away',
  );
  expect(await Promise.all([read('a', 1, 'first'), read('a', 1, 'again')])).toEqual(['first', 'first']);
  expect([await read('a', 2, 'newer'), await read('a', 1, 'older')]).toEqual(['newer', 'newer']);
  await read('b', 1, 'larger');
  expect(await read('a', 2, 'again')).toBe('again');
});
