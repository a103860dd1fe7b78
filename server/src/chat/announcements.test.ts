import { randomUUID } from 'node:crypto';
import { momentMinutesLater } from '@crew-travel/contract/plan/moments';
import type { Plan } from '@crew-travel/contract/plan/plan';
import { operationsBetween } from '@crew-travel/contract/plan/planOperations';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import type { ApiClient } from '../../testing/apiClient';
import { newParty, type Party } from '../../testing/chatParty';
import { startPushMocks, type Phone, type PushMocks } from '../../testing/pushMocks';
import { startTestServer, type TestServer } from '../../testing/testServer';

let mocks: PushMocks;
let server: TestServer;
let party: Party;
beforeAll(async () => {
  mocks = await startPushMocks();
  server = await startTestServer(mocks.env);
});
beforeEach(async () => void (party = await newParty(server)));
afterAll(() => server.discard().then(mocks.stop));

const names = (people: { displayName: string }[]) => people.map(({ displayName }) => displayName);
const pinned = async (reader: ApiClient) => (await reader.get(`${party.base}/chat`)).pinned.length;
const toTheBus = () => ({ announcement: { to: { kind: 'item', id: party.bus.id } } });

test("an announcement stays pinned until each person's own Got it", async () => {
  const { office, ilka, zoe, mara, base, say } = party;
  await expect(say(ilka, 'Not mine to make', { announcement: {} })).rejects.toThrow('403');
  await say(office, 'Bus leaves at 06:10', { announcement: {} });
  const manager = mara.actingAs(ilka.id);
  for (const reader of [zoe, zoe, manager]) await reader.post(`${base}/messages/1/got-it`);

  expect(await Promise.all([ilka, zoe, manager, office, office.actingAs(ilka.id)].map(pinned))).toEqual([
    1, 0, 0, 0, 1,
  ]);
  const { confirmed, waiting } = await office.get(`${base}/messages/1/receipts`);
  expect([names(confirmed), names(waiting)]).toEqual([['Zoë Ferrán'], ['Ilka Varga', 'Søren Kjærby']]);
  await office.delete(`${base}/messages/1`);
  expect(await pinned(ilka)).toBe(0);
});

test('those outside its audience get a bare number for it, its replies and its deletion', async () => {
  const { office, ilka, zoe, soren, base, weekendId, say, thread, unread, listen } = party;
  const [inside, outside] = [await listen(zoe), await listen(soren)];
  await say(office, 'Use the side door', toTheBus());
  await say(ilka, 'Which door, @Søren?', { replyToSeq: 1 });
  await say(zoe, 'The left door', { replyToSeq: 2 });
  await zoe.delete(`${base}/messages/3`);

  const placeholders = [1, 2, 3, 4].map((seq) => ({ weekendId, seq, kind: 'hidden', body: '' }));
  expect(await thread(soren)).toEqual(placeholders);
  expect(await thread(office.actingAs(soren.id))).toEqual(placeholders);
  await expect.poll(() => outside.heard).toEqual(placeholders);
  await expect
    .poll(() => inside.heard.map(({ kind }) => kind))
    .toEqual(['announcement', 'text', 'text', 'deletion']);
  expect([await unread(soren), await pinned(soren), await unread(zoe)]).toEqual([0, 0, 2]);
  expect(await soren.get(`${base}/messages/search?text=door`)).toEqual([]);
  expect(await zoe.get(`${base}/messages/search?text=door`)).toMatchObject([
    { audienceName: 'Early bus' },
    { seq: 1 },
  ]);
  await expect(say(soren, 'Quote it for me', { replyToSeq: 1 })).rejects.toThrow('404');
  expect((await soren.send('POST', `${base}/messages/1/got-it`)).status).toBe(404);
});

test("one can go to a hotel's guests, and an unknown audience is refused", async () => {
  const { office, ilka, soren, base, say, thread } = party;
  const stay = {
    hotelName: 'Mill House',
    hotelAddress: '1 Mill Lane',
    checkIn: '2027-07-01',
    checkOut: '2027-07-04',
  };
  await office.post(`${base}/rooms`, { ...stay, occupantIds: [soren.id] });
  const [hotel] = (await office.get(`${base}/plan`)).plan.hotels;
  await say(office, 'Breakfast from 05:30', { announcement: { to: { kind: 'hotel', id: hotel.id } } });
  expect(await thread(soren)).toMatchObject([{ audienceName: 'Mill House' }]);
  expect(await thread(ilka)).toMatchObject([{ kind: 'hidden' }]);
  await expect(say(office, 'Hm', { announcement: { to: { kind: 'item', id: 'gone' } } })).rejects.toThrow(
    'announcement.to',
  );
  await expect(say(office, 'Hm', { announcement: { itemId: 'gone' } })).rejects.toThrow(
    'announcement.itemId',
  );
});

test('a published change shows each reader only their own lines', async () => {
  const { office, ilka, soren, mara, base, bus, call, thread, listen } = party;
  async function publish(itemIds: string[], postToChat: boolean) {
    const { plan }: { plan: Plan } = await office.get(`${base}/plan`);
    const items = plan.items.map((item) =>
      itemIds.includes(item.id) ? { ...item, start: momentMinutesLater(item.start, -30) } : item,
    );
    const operations = operationsBetween(plan, { ...plan, items });
    await office.post(`${base}/draft`, { id: randomUUID(), summary: 'Earlier start', operations });
    await office.post(`${base}/draft/publish`, { id: randomUUID(), postToChat });
  }
  const [manager, other] = [await listen(mara, { actingAs: ilka.id }), await listen(soren)];
  await publish([bus.id, call.id], true);
  await publish([call.id], false);
  await publish([bus.id], true);

  const ilkas = [
    { body: 'Early bus now 06:10, was 06:40 (Fri 2 Jul, UTC+1)' },
    { body: 'Early bus now 05:40, was 06:10 (Fri 2 Jul, UTC+1)' },
  ];
  const sorens = [
    { kind: 'planNotice', body: 'Lobby call now 06:10, was 06:40 (Fri 2 Jul, UTC+1)' },
    { kind: 'hidden' },
  ];
  expect(await thread(ilka)).toMatchObject(ilkas);
  expect(await thread(soren)).toMatchObject(sorens);
  await expect.poll(() => manager.heard).toMatchObject(ilkas);
  await expect.poll(() => other.heard).toMatchObject(sorens);
  expect(await thread(office)).toMatchObject([
    { body: 'Earlier start (3 people)' },
    { body: 'Earlier start (2 people)' },
  ]);
});

describe('pushes', () => {
  async function received(...phones: Phone[]) {
    server.passTime(1000);
    await server.services.jobs.runDue();
    return phones.map((phone) => phone.pushes().filter(({ data }) => data.opens === 'chat'));
  }
  const counts = async (...phones: Phone[]) => (await received(...phones)).map(({ length }) => length);
  const phonesOf = (...members: ApiClient[]) => Promise.all(members.map((member) => mocks.newPhone(member)));

  test('each message gives one push, collapsed, and none to the sender or an outsider', async () => {
    const { ilka, zoe, imre, mara, say } = party;
    const phones = await phonesOf(ilka, mara, zoe, imre);
    for (const clientId of ['a', 'a', 'b']) await say(zoe, 'Gate 4', { clientId }).then(() => received());
    const [ilkas = [], maras = [], ...others] = await received(...phones);
    expect(ilkas).toMatchObject([
      { title: 'British round', body: 'Zoë Ferrán: Gate 4' },
      { replaceId: ilkas[0]?.replaceId },
    ]);
    expect(maras).toMatchObject([{ data: { personId: ilka.id } }, {}]);
    expect(others).toEqual([[], []]);
  });

  test('a backlog of chat gives one push though its first is deleted, and a mention in one has its own', async () => {
    const { ilka, zoe, soren, weekendId, base } = party;
    const phones = await phonesOf(ilka, zoe);
    const send = (...bodies: string[]) =>
      soren.post('/messages/backlog', {
        messages: bodies.map((body) => ({ weekendId, clientId: body, body })),
      });
    await zoe.put(`${base}/chat/mute`, { muted: true });
    await send('Wrong chat', 'Gate 4', 'No, gate 6');
    await soren.delete(`${base}/messages/1`);
    expect(await received(...phones)).toMatchObject([
      [{ body: expect.stringMatching(/gate 6\n.*Gate 4/) }],
      [],
    ]);
    await send('Here', '@mechanics to the garage', 'Now');
    expect((await received(...phones))[1]).toMatchObject([{ title: 'Mentioned in British round' }]);
  });

  test('two who write at the same moment each hear of the other', async () => {
    const { ilka, zoe, say } = party;
    const phones = await phonesOf(ilka, zoe);
    await Promise.all([say(ilka, 'Gate 4'), say(zoe, 'Gate 6')]);
    expect((await received(...phones)).map((pushes) => pushes.map(({ body }) => body))).toEqual([
      ['Zoë Ferrán: Gate 6'],
      ['Ilka Varga: Gate 4'],
    ]);
  });

  test('announcements and mentions pass the mute, but not the switch', async () => {
    const { office, ilka, zoe, soren, base, say } = party;
    const phones = await phonesOf(ilka, zoe, soren);
    for (const member of [ilka, zoe, soren]) await member.put(`${base}/chat/mute`, { muted: true });
    await soren.put('/me/notifications', { enabled: false });
    await say(office, 'A joke');
    expect(await counts(...phones)).toEqual([0, 0, 0]);
    await say(office, '@mechanics to the garage');
    expect(await counts(...phones)).toEqual([0, 1, 0]);
    await say(office, '@Ilka Varga to the pen');
    await say(office, 'Curfew at ten', { announcement: {} });
    expect(await counts(...phones)).toEqual([2, 2, 0]);
    await ilka.put(`${base}/chat/mute`, { muted: false });
    await say(office, 'Another joke');
    expect(await counts(...phones)).toEqual([3, 2, 0]);
  });

  test('none goes to someone who has the thread open', async () => {
    const { office, ilka, mara, weekendId, say, listen } = party;
    const phones = await phonesOf(ilka);
    const { socket } = await listen(ilka);
    await say(office, '@Ilka Varga hello');
    expect(await counts(...phones)).toEqual([0]);
    await socket.emitWithAck('join', { weekendId, background: true });
    await say(mara.actingAs(ilka.id), 'Hello again');
    expect(await counts(...phones)).toEqual([1]);
  });

  test('they keep the audience, and a card goes only to its people', async () => {
    const { office, ilka, zoe, soren, bus, say } = party;
    const phones = await phonesOf(zoe, soren);
    await say(office, 'Use the side door', toTheBus());
    await say(ilka, '@Søren Kjærby is not on it', { replyToSeq: 1 });
    expect(await counts(...phones)).toEqual([2, 0]);
    await say(office, 'Be on time', { announcement: { itemId: bus.id } });
    expect((await received(...phones)).map((pushes) => pushes.at(-1)?.body)).toEqual([
      'Early bus, Fri 2 Jul 06:40 (UTC+1)\nOlga Office: Be on time',
      'Olga Office: Be on time',
    ]);
  });

  test('a reminder goes just to those who have not confirmed', async () => {
    const { office, ilka, zoe, soren, base, say } = party;
    const phones = await phonesOf(ilka, zoe, soren);
    await say(office, 'Use the side door', toTheBus());
    expect(await counts(...phones)).toEqual([1, 1, 0]);
    await zoe.post(`${base}/messages/1/got-it`);
    await ilka.post(`${base}/chat/read`, { seq: 1 });
    expect(await office.post(`${base}/messages/1/remind`)).toEqual({ ok: true, reminded: 1, unreached: [] });
    expect(await counts(...phones)).toEqual([2, 1, 0]);
  });

  test('a reminder names whom it could not reach, with a text for them', async () => {
    const { office, ilka, zoe, base, say } = party;
    await phonesOf(ilka);
    await say(office, 'Use the side door', toTheBus());
    expect(await office.post(`${base}/messages/1/remind`)).toMatchObject({
      reminded: 1,
      unreached: [{ userId: zoe.id, obstacle: 'noPush', text: expect.stringContaining('Use the side door') }],
    });
  });
});
