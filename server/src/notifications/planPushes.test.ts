import { HOUR_MS } from '@crew-travel/contract/time/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startPushMocks, type PushMocks } from '../../testing/pushMocks';
import { startTestServer, type TestServer } from '../../testing/testServer';
import { newItem, newMember, newOffice, newWeekend } from '../../testing/testTeam';

let mocks: PushMocks;
let server: TestServer;

beforeAll(async () => {
  mocks = await startPushMocks();
  server = await startTestServer(mocks.env);
});
afterAll(async () => {
  await server.discard();
  await mocks.stop();
});

async function later(ms = 16_000): Promise<void> {
  await server.services.jobs.runDue();
  server.passTime(ms);
  await server.services.jobs.runDue();
}

/** Ilka has a lobby call at 06:40 and has read of it. Imre is in the team and not on it. */
async function lobbyCall() {
  const office = await newOffice(server);
  const [ilka, imre] = [await newMember(office, 'Ilka Varga'), await newMember(office, 'Imre Varga')];
  const weekend = await newWeekend(office);
  const item = await newItem(office, weekend.id, { assigneeIds: [ilka.id] });
  const gotIt = (revision: number) =>
    ilka.post(`/weekends/${weekend.id}/receipts`, { revision, acknowledged: true });
  await gotIt(1);
  await later();
  const [phone, imresPhone] = [await mocks.newPhone(ilka), await mocks.newPhone(imre, 'android')];
  const path = `/weekends/${weekend.id}/itinerary`;
  const edit = (fields: object) => office.patch(`${path}/${item.id}`, fields);
  const moveTo = (clock: string) => edit({ startAt: `2027-07-02T${clock}` });
  const bodies = () => phone.pushes().map(({ body }) => body);
  return { office, ilka, imre, weekend, item, path, phone, imresPhone, edit, moveTo, bodies, gotIt };
}

test('a moved call tells its people and their managers, and nobody else', async () => {
  const { office, ilka, weekend, item, phone, imresPhone, moveTo } = await lobbyCall();
  const manager = await newMember(office, 'Mara Lind', { role: 'manager', representedUserIds: [ilka.id] });
  const [managersPhone, officesPhone] = [
    await mocks.newPhone(manager, 'android'),
    await mocks.newPhone(office),
  ];
  await moveTo('06:10');
  await later();
  const body = 'Lobby call now 06:10, was 06:40 (Fri 2 Jul, UTC+1)';
  const data = { opens: 'itinerary', weekendId: weekend.id, itemId: item.id, personId: ilka.id };
  expect(phone.pushes()).toMatchObject([{ title: 'British round', body, data }]);
  expect(managersPhone.pushes()).toMatchObject([{ title: 'Ilka Varga · British round', body, data }]);
  expect([...imresPhone.pushes(), ...officesPhone.pushes()]).toEqual([]);
});

test('a burst of edits makes one push, from the first time to the last', async () => {
  const { moveTo, bodies } = await lobbyCall();
  for (const clock of ['06:30', '06:20', '06:10']) await moveTo(clock).then(() => later(8000));
  await later(HOUR_MS);
  expect(bodies()).toEqual(['Lobby call now 06:10, was 06:40 (Fri 2 Jul, UTC+1)']);
});

test('steady editing holds news back for about a minute at most, and the later push replaces the first', async () => {
  const { moveTo, phone } = await lobbyCall();
  for (let minute = 10; minute < 18; minute += 1) await moveTo(`06:${minute}`).then(() => later(9000));
  expect(phone.pushes()).toHaveLength(1);
  await later();
  const [first, second] = phone.pushes();
  expect(second).toMatchObject({ body: expect.stringContaining('now 06:17'), replaceId: first?.replaceId });
});

test('no push for an unchanged save, a move put back, an item that came and went, or one more passenger', async () => {
  const { office, ilka, imre, weekend, path, edit, moveTo, bodies, imresPhone } = await lobbyCall();
  await moveTo('06:40');
  await moveTo('06:10');
  await moveTo('06:40');
  const slip = await newItem(office, weekend.id, { title: 'Slip', assigneeIds: [ilka.id] });
  await office.delete(`${path}/${slip.id}`);
  await edit({ assigneeIds: [ilka.id, imre.id] });
  await later(HOUR_MS);
  expect(bodies()).toEqual([]);
  expect(imresPhone.pushes()).toMatchObject([{ body: 'New: Lobby call, Fri 2 Jul 06:40 (UTC+1)' }]);
});

test('someone taken off an item is told', async () => {
  const { edit, bodies } = await lobbyCall();
  await edit({ assigneeIds: [] });
  await later();
  expect(bodies()).toEqual(['Cancelled: Lobby call, Fri 2 Jul 06:40 (UTC+1)']);
});

test("a deleted weekend's people are told", async () => {
  const { office, weekend, bodies } = await lobbyCall();
  await office.delete(`/weekends/${weekend.id}`);
  await later();
  expect(bodies()).toEqual(['Cancelled: Lobby call, Fri 2 Jul 06:40 (UTC+1)']);
});

test('a moved time leads a long list, whose rest is counted', async () => {
  const { office, ilka, weekend, moveTo, bodies } = await lobbyCall();
  for (const hour of [0, 1, 2, 3, 4])
    await newItem(office, weekend.id, { startAt: `2027-07-01T1${hour}:00`, assigneeIds: [ilka.id] });
  await moveTo('06:10');
  await later();
  expect(bodies()).toEqual([
    expect.stringMatching(/^Lobby call now 06:10.*\n(New: .*\n){3}And 2 more changes/),
  ]);
});

test('a push held up by an outage never gives an old time', async () => {
  const { phone, moveTo, bodies } = await lobbyCall();
  phone.failNext({ status: 503 });
  await moveTo('06:10');
  await later();
  await moveTo('05:50');
  await later(HOUR_MS);
  expect(bodies().map((body) => body.slice(0, 20))).toEqual(['Lobby call now 05:50', 'Lobby call now 05:50']);
});

test('someone who has already tapped "Got it" is left alone', async () => {
  const { moveTo, gotIt, bodies } = await lobbyCall();
  await moveTo('06:10');
  await gotIt(2);
  await later();
  expect(bodies()).toEqual([]);
});
