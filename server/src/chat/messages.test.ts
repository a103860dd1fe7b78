import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { ApiClient } from '../../testing/apiClient';
import { newParty, type Party } from '../../testing/chatParty';
import { startTestServer, type TestServer } from '../../testing/testServer';
import { newItem, newWeekend, TEST_PASSWORD } from '../../testing/testTeam';
import { inTransaction } from '../platform/database';
import { eraseFromChat } from './erasure';
import { up as foldStoredPunctuation } from '../platform/migrations/009-search-punctuation';

let server: TestServer;
let party: Party;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => void (party = await newParty(server)));
afterAll(() => server.discard());

const bodies = (entries: { body: string }[]) => entries.map(({ body }) => body);
const upTo = (count: number) => Array.from({ length: count }, (_, index) => index + 1);

describe('exactly once, in one order', () => {
  test('a repeated client id gives the stored message over the socket and over HTTP', async () => {
    const { ilka, zoe, listen, say, thread } = party;
    const [sender, reader] = [await listen(ilka), await listen(zoe)];
    const first = await sender.send('Gate 4', { clientId: 'a' });
    expect(first).toMatchObject({
      ok: true,
      message: { seq: 1, senderId: ilka.id, body: 'Gate 4', clientId: 'a' },
    });
    expect(await sender.send('Gate 4', { clientId: 'a' })).toEqual(first);
    expect(await say(ilka, 'Gate 4', { clientId: 'a' })).toEqual(first.message);
    await say(ilka, 'Gate 4', { clientId: 'b' });
    await say(zoe, 'Same id, other sender', { clientId: 'a' });

    expect(bodies(await thread(zoe))).toEqual(['Gate 4', 'Gate 4', 'Same id, other sender']);
    await expect.poll(() => reader.heard).toEqual(await thread(zoe));
  });

  test('racing senders and racing repeats leave no gap, and each socket keeps its own order', async () => {
    const { ilka, zoe, soren, listen, say, thread } = party;
    const [one, two, reader] = [await listen(ilka), await listen(zoe), await listen(soren)];
    await Promise.all(
      upTo(20).flatMap((n) => [
        one.send(`ilka ${n}`),
        two.send(`zoe ${n}`),
        say(soren, 'once', { clientId: 'x' }),
      ]),
    );
    const stored = await thread(soren);
    expect(stored.map(({ seq }) => seq)).toEqual(upTo(41));
    expect(bodies(stored).filter((body) => body.startsWith('ilka'))).toEqual(
      upTo(20).map((n) => `ilka ${n}`),
    );
    await expect.poll(() => reader.heard).toEqual(stored);
  });

  test("the server's clock orders and times; a late message says when it was written", async () => {
    const { ilka, zoe, say } = party;
    const question = await say(ilka, 'Which gate?');
    const answer = await say(zoe, 'Six', {
      sentAt: new Date(Date.now() - 240_000).toISOString(),
      waitedMs: 30,
    });
    expect(answer).toMatchObject({ seq: 2, writtenAt: null });
    expect(answer.sentAt >= question.sentAt).toBe(true);
    const late = await say(zoe, 'Boarding now', { waitedMs: 7_200_000 });
    expect((Date.parse(late.sentAt) - Date.parse(late.writtenAt)) / 60_000).toBeCloseTo(120, 1);
  });

  test('pages go forward and back, and a catch-up brings only what was missed', async () => {
    const { ilka, zoe, base, say } = party;
    for (const n of upTo(7)) await say(ilka, String(n));
    expect(bodies(await zoe.get(`${base}/messages?after=2&limit=3`))).toEqual(['3', '4', '5']);
    expect(bodies(await zoe.get(`${base}/messages?before=5&limit=2`))).toEqual(['3', '4']);
    expect(bodies(await zoe.get(`${base}/messages?before=900&limit=2`))).toEqual(['6', '7']);

    const { edition, fresh } = await zoe.get(`${base}/chat`);
    const since = (after: number, held: string) =>
      zoe.get(`${base}/chat?${new URLSearchParams({ after: String(after), edition: held })}`);
    expect(fresh).toBe(true);
    expect(await since(5, edition)).toMatchObject({
      fresh: false,
      lastSeq: 7,
      entries: [{ seq: 6 }, { seq: 7 }],
    });
    expect(await since(5, 'before a restore')).toMatchObject({ fresh: true, entries: { length: 7 } });
    expect(await since(9, edition)).toMatchObject({ fresh: true });
  });

  test('a socket hears only the weekends it joined, and sends to the last or the named one', async () => {
    const { office, ilka, weekendId, listen } = party;
    const other = await newWeekend(office);
    await newItem(office, other.id, { assigneeIds: [ilka.id] });
    const { send, heard } = await listen(ilka);
    expect((await send('There', { weekendId: other.id })).message).toMatchObject({
      weekendId: other.id,
      seq: 1,
    });
    expect((await send('Here')).message).toMatchObject({ weekendId, seq: 1 });
    await expect.poll(() => bodies(heard)).toEqual(['Here']);
  });
});

describe('refusals', () => {
  test('bad messages name their field, and the socket carries on', async () => {
    const { ilka, base, listen, thread } = party;
    const { socket, send } = await listen(ilka);
    for (const body of ['', ' \n ', '\u200b', 'x'.repeat(2001), 'a\0b', '\ud83d', 7, null, { text: 'hi' }])
      expect(await send(body)).toMatchObject({
        ok: false,
        code: 'invalidInput',
        fields: { body: expect.any(String) },
      });
    for (const payload of [null, 'hello', [], { body: 'no client id' }])
      expect(await socket.emitWithAck('message:send', payload)).toMatchObject({
        ok: false,
        code: 'invalidInput',
      });
    expect(await socket.emitWithAck('message:send')).toMatchObject({ ok: false });
    socket.emit('message:send', 'no acknowledgement');
    for (const query of ['after=x', 'after=-1', 'after=99999999999', 'limit=0', 'limit=1001'])
      expect((await ilka.send('GET', `${base}/messages?${query}`)).status).toBe(400);

    const kept = ['🏁'.repeat(2000), '<b>bold</b> & "100%"'];
    for (const body of kept) await send(body);
    expect(bodies(await thread(ilka))).toEqual(kept);
  });

  const backlog = (weekendId: string, numbers: number[]) => ({
    messages: numbers.map((n) => ({ weekendId, clientId: `c${n}`, body: `${n}` })),
  });

  test('a backlog is stored whole or not at all, and its repeats are not', async () => {
    const { office, ilka, zoe, weekendId, listen, thread } = party;
    const reader = await listen(zoe);
    const first = await ilka.post('/messages/backlog', backlog(weekendId, [1, 2]));
    const [third, fourth] = backlog(weekendId, [3, 4]).messages;
    const elsewhere = { ...fourth, weekendId: (await newWeekend(office)).id };
    const refused = [
      [third, { ...fourth, replyToSeq: 99 }],
      [third, elsewhere],
      [],
      backlog(weekendId, upTo(51)).messages,
    ];
    const answers = await Promise.all(
      refused.map((messages) => ilka.send('POST', '/messages/backlog', { messages })),
    );
    expect(answers.map(({ status }) => status)).toEqual([404, 400, 400, 400]);
    expect(await thread(zoe)).toEqual(first);

    const fromTwoTabs = await Promise.all(
      [4, 3].map((count) => ilka.post('/messages/backlog', backlog(weekendId, upTo(count)))),
    );
    const stored = await thread(zoe);
    expect(bodies(stored)).toEqual(['1', '2', '3', '4']);
    expect(fromTwoTabs).toEqual([stored, stored.slice(0, 3)]);
    await expect.poll(() => reader.heard).toEqual(stored);
  });

  test('with rate limits on, 100 that waited go at once, and backlogs are no way to flood', async () => {
    const limited = await startTestServer({ RATE_LIMITS: 'on' });
    const { ilka, weekendId } = await newParty(limited);
    const statusOf = async (numbers: number[]) =>
      (await ilka.send('POST', '/messages/backlog', backlog(weekendId, numbers))).status;
    const statuses = [];
    for (const from of [0, 50, 100]) statuses.push(await statusOf(upTo(50).map((n) => from + n)));
    for (let repeats = 0; repeats < 58; repeats++) statuses.push(await statusOf([1]));
    expect(statuses).toEqual([201, 201, 429, ...Array(57).fill(201), 429]);
    await limited.discard();
  });

  test('a flood is refused for a while, and a repeat never is', async () => {
    const limited = await startTestServer({ RATE_LIMITS: 'on' });
    const { ilka, zoe, listen, say } = await newParty(limited);
    const { send } = await listen(ilka);
    const answers = await Promise.all(upTo(121).map((n) => send('Hello', { clientId: `c${n}` })));
    expect(answers.filter(({ ok }) => ok)).toHaveLength(120);
    expect(answers[120]).toMatchObject({ ok: false, status: 429, code: 'tooManyRequests' });
    expect(await send('Hello', { clientId: 'c1' })).toEqual(answers[0]);
    await say(zoe, 'Others can still write');
    limited.passTime(60_000);
    expect(await send('Hello', { clientId: 'c121' })).toMatchObject({ ok: true, message: { seq: 122 } });
    await limited.discard();
  });
});

describe('who receives', () => {
  test('someone outside the party cannot join, send or hear', async () => {
    const { ilka, imre, weekendId, listen } = party;
    const [outsider, member] = [await listen(imre), await listen(ilka)];
    expect(outsider.joined).toMatchObject({ ok: false, code: 'forbidden' });
    expect(await outsider.send('Hi')).toMatchObject({ ok: false, fields: { weekendId: expect.any(String) } });
    expect(await outsider.send('Hi', { weekendId })).toMatchObject({ ok: false, code: 'forbidden' });
    await member.send('Members only');
    await expect.poll(() => member.heard).toHaveLength(1);
    await outsider.send('A round trip, so that anything sent before it has arrived');
    expect(outsider.heard).toEqual([]);
  });

  test('leaving, deactivation, sign-out and a lost representation hold on open sockets', async () => {
    const { office, ilka, zoe, soren, mara, base, call, listen, say } = party;
    const login = await server.nobody.post('/auth/login', { email: ilka.email, password: TEST_PASSWORD });
    const secondPhone = new ApiClient(server.url, login.token);
    const gone = [
      await listen(soren),
      await listen(mara, { actingAs: ilka.id }),
      await listen(zoe),
      await listen(secondPhone),
    ];
    const staying = await listen(ilka);
    await say(soren, 'Before', { clientId: 'before' });
    await expect.poll(() => gone.map(({ heard }) => heard.length)).toEqual([1, 1, 1, 1]);

    await office.delete(`${base}/itinerary/${call.id}`);
    await office.patch(`/people/${mara.id}`, { representedUserIds: [] });
    await office.post(`/people/${zoe.id}/deactivate`);
    await secondPhone.post('/auth/logout');
    await say(office, 'After');
    await expect.poll(() => staying.heard).toHaveLength(2);

    expect(await gone[0]?.send('Still here?')).toMatchObject({ ok: false, code: 'forbidden' });
    expect(await gone[1]?.send('Still here?')).toMatchObject({ ok: false, code: 'notRepresented' });
    await expect.poll(() => gone.map(({ socket }) => socket.connected)).toEqual([true, true, false, false]);
    expect(gone.map(({ heard }) => heard.length)).toEqual([1, 1, 1, 1]);
    expect(await say(soren, 'Before', { clientId: 'before' })).toMatchObject({ seq: 1 });
  });

  test('a manager writes under their own name, for the driver; View as cannot write', async () => {
    const { office, ilka, mara, listen, say } = party;
    const manager = await listen(mara, { actingAs: ilka.id });
    const signed = { senderId: mara.id, senderName: 'Mara Lind', forId: ilka.id, forName: 'Ilka Varga' };
    expect((await manager.send('She is on her way')).message).toMatchObject(signed);
    expect(await say(mara.actingAs(ilka.id), 'Two minutes')).toMatchObject(signed);
    await expect.poll(() => manager.heard).toMatchObject([{ actingAs: ilka.id }, { actingAs: ilka.id }]);
    expect(await (await listen(office, { actingAs: ilka.id })).send('As Ilka')).toMatchObject({
      ok: false,
      status: 403,
    });
  });
});

test("unread leaves out one's own, is shared between devices, and is not the manager's", async () => {
  const { ilka, zoe, mara, base, weekendId, say, unread } = party;
  await say(zoe, 'Read already');
  await ilka.post(`${base}/chat/read`, { seq: 1 });
  for (const sender of [zoe, zoe, ilka]) await say(sender, 'More');
  await mara.actingAs(ilka.id).post(`${base}/chat/read`, { seq: 4 });
  expect(await unread(ilka)).toBe(2);

  const otherPhone = await ilka.connect();
  const told = new Promise((resolve) => otherPhone.once('chat:read', resolve));
  await ilka.post(`${base}/chat/read`, { seq: 999 });
  expect(await told).toEqual({ weekendId, personId: ilka.id, readSeq: 4 });
  await ilka.post(`${base}/chat/read`, { seq: 2 });
  expect(await unread(ilka)).toBe(0);

  const hinted = new Promise((resolve) => otherPhone.once('hint', resolve));
  await say(zoe, 'New');
  expect(await hinted).toMatchObject({ topic: 'chat', weekendId });
  expect(await unread(ilka)).toBe(1);
});

test('a deletion takes a number, and leaves no copy in quotes, search or a repeat', async () => {
  const { office, ilka, zoe, base, say, thread, unread } = party;
  await say(ilka, 'Door code 4711', { clientId: 'code' });
  expect((await say(zoe, 'Thanks', { replyToSeq: 1 })).replyTo).toEqual({
    seq: 1,
    senderName: 'Ilka Varga',
    excerpt: 'Door code 4711',
  });
  expect((await zoe.send('DELETE', `${base}/messages/1`)).status).toBe(403);
  await ilka.delete(`${base}/messages/1`);
  await office.delete(`${base}/messages/1`);

  const entries = await thread(zoe);
  expect(entries).toMatchObject([
    { deleted: true },
    { replyTo: { excerpt: '' } },
    { kind: 'deletion', targetSeq: 1 },
  ]);
  const repeat = await say(ilka, 'Door code 4711', { clientId: 'code' });
  expect(JSON.stringify([entries, repeat])).not.toContain('Door code');
  expect(await zoe.get(`${base}/messages/search?text=door`)).toEqual([]);
  expect(await unread(zoe)).toBe(0);
  expect((await office.send('DELETE', `${base}/messages/3`)).status).toBe(404);
});

test('search ignores case, accents and word order, and takes % and _ as text', async () => {
  const { ilka, base, say } = party;
  for (const body of ['Søren has the VAN keys', 'Tank at 100%', 'Tank at 1000', 'van_2 is full'])
    await say(ilka, body);
  const search = async (text: string) =>
    bodies(await ilka.get(`${base}/messages/search?text=${encodeURIComponent(text)}`));
  expect(await search('keys soren')).toEqual(['Søren has the VAN keys']);
  expect(await search('Van')).toEqual(['van_2 is full', 'Søren has the VAN keys']);
  expect(await search('100%')).toEqual(['Tank at 100%']);
  expect(await search('n_')).toEqual(['van_2 is full']);
});

test('search takes any apostrophe or none, also in messages stored by an earlier release', async () => {
  const { ilka, base, say } = party;
  const { db } = server.services;
  await say(ilka, 'Ask O’Tierney');
  await db
    .updateTable('messages')
    .set({ searchText: 'ask o’tierney' })
    .where('body', '=', 'Ask O’Tierney')
    .execute();
  await foldStoredPunctuation(db);
  await say(ilka, "O'Tierney is here");
  for (const text of ["O'Tierney", 'O’Tierney', 'otierney']) {
    const found = await ilka.get(`${base}/messages/search?text=${encodeURIComponent(text)}`);
    expect(bodies(found)).toEqual(["O'Tierney is here", 'Ask O’Tierney']);
  }
});

test("erasing a person removes their words and mentions, and voids phones' copies", async () => {
  const { ilka, zoe, soren, base, say, thread } = party;
  await say(zoe, 'My passport is blue');
  await say(ilka, '@zoe and @Søren Kjærby, noted', { replyToSeq: 1 });
  const { edition } = await soren.get(`${base}/chat`);
  await inTransaction(server.services.db, (trx) => eraseFromChat(server.services, trx, zoe.id));

  expect(await thread(soren)).toMatchObject([
    { deleted: true, body: '' },
    {
      body: '@Former member and @Søren Kjærby, noted',
      mentions: [{ at: 19, userIds: [soren.id] }],
      replyTo: { excerpt: '' },
    },
    { kind: 'erasure' },
  ]);
  expect(await soren.get(`${base}/messages/search?text=zoe`)).toEqual([]);
  expect(await soren.get(`${base}/chat?${new URLSearchParams({ after: '2', edition })}`)).toMatchObject({
    fresh: true,
  });
});

test('a second server on the same data serves the same thread', async () => {
  const { ilka, zoe, listen, thread } = party;
  const second = await startTestServer(server.env);
  const [here, there] = [await listen(ilka), await listen(new ApiClient(second.url, zoe.token))];
  await Promise.all(upTo(15).flatMap((n) => [here.send(`here ${n}`), there.send(`there ${n}`)]));
  const stored = await thread(zoe);
  expect(stored.map(({ seq }) => seq)).toEqual(upTo(30));
  // Only PostgreSQL relays between processes; on SQLite each hears at least up to its own last message.
  const due = (sender: string) =>
    stored.filter(({ senderId }) => server.env.DATABASE_URL || senderId === sender);
  await expect.poll(() => here.heard).toEqual(expect.arrayContaining(due(ilka.id)));
  await expect.poll(() => there.heard).toEqual(expect.arrayContaining(due(zoe.id)));
  expect(new Set(there.heard.map(({ seq }) => seq)).size).toBe(there.heard.length);
  await second.stop();
});
