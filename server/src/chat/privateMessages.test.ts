import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import type { ApiClient } from '../../testing/apiClient';
import { newParty, type Party } from '../../testing/chatParty';
import { fillThread } from '../../testing/chatCrowd';
import { startPushMocks, type Phone, type PushMocks } from '../../testing/pushMocks';
import { upload } from '../../testing/testFiles';
import { startTestServer, type TestServer } from '../../testing/testServer';
import { openFileStore } from '../files/openFileStore';

let mocks: PushMocks;
let server: TestServer;
let party: Party;
beforeAll(async () => {
  mocks = await startPushMocks();
  server = await startTestServer(mocks.env);
});
beforeEach(async () => void (party = await newParty(server)));
afterAll(() => server.discard().then(mocks.stop));

const toOffice = true;
const names = (people: { displayName: string }[]) => people.map(({ displayName }) => displayName);
const bodies = async (reader: ApiClient) => (await party.thread(reader)).map(({ body }) => body);
const states = async (reader: ApiClient) =>
  (await party.thread(reader)).flatMap(({ question }) => question ?? []);
const putOn = (item: { id: string }, ...people: { id: string }[]) =>
  party.office.patch(`${party.base}/itinerary/${item.id}`, { assigneeIds: people.map(({ id }) => id) });
const represent = (...drivers: { id: string }[]) =>
  party.office.patch(`/people/${party.mara.id}`, { representedUserIds: drivers.map(({ id }) => id) });

async function needsYou() {
  const lines: { kind: string; message: string }[] = await party.office.get('/office/attention');
  return lines.filter(({ kind }) => kind === 'question').map(({ message }) => message);
}

async function pushTitles(phones: Phone[]) {
  server.passTime(1000);
  await server.services.jobs.runDue();
  return phones.map((phone) =>
    phone.pushes().flatMap(({ data, title }) => (data.opens === 'chat' ? title?.split(' · ')[0] : [])),
  );
}

describe('asking the office', () => {
  test('only the sender, their managers and the office read it and its replies, on every path', async () => {
    const { office, ilka, zoe, mara, base, weekendId, say, thread, unread, listen } = party;
    const [manager, outside] = [await listen(mara, { actingAs: ilka.id }), await listen(zoe)];
    const own = await listen(ilka);
    const { message } = await own.send('Lost my passport, @Zoë', { toOffice, about: 'Early bus' });
    expect(message).toMatchObject({ toOffice, question: 'open', about: 'Early bus', mentions: [] });
    await say(office, 'Which passport?', { replyToSeq: 1 });
    await say(ilka, 'The red passport', { replyToSeq: 2, toOffice: false });

    const said = ['Lost my passport, @Zoë', 'Which passport?', 'The red passport'];
    for (const reader of [ilka, office, mara.actingAs(ilka.id)]) {
      expect(await bodies(reader)).toEqual(said);
      expect(await reader.get(`${base}/messages/search?text=passport`)).toHaveLength(3);
    }
    await expect.poll(() => manager.heard.map(({ body }) => body)).toEqual(said);
    const placeholders = [1, 2, 3].map((seq) => ({ weekendId, seq, kind: 'hidden', body: '' }));
    await expect.poll(() => outside.heard).toEqual(placeholders);
    for (const reader of [zoe, office.actingAs(zoe.id)]) {
      expect(await thread(reader)).toEqual(placeholders);
      expect((await reader.get(`${base}/chat`)).entries).toEqual(placeholders);
      expect(await reader.get(`${base}/messages/search?text=passport`)).toEqual([]);
    }
    expect([await unread(zoe), await unread(ilka), await unread(office)]).toEqual([0, 1, 2]);
    await expect(say(zoe, 'Quote it', { replyToSeq: 2, toOffice })).rejects.toThrow('404');
    await expect(zoe.get(`${base}/thread-people?replyToSeq=1`)).rejects.toThrow('404');
  });

  test('a question and its answer are pushed through a mute, and to nobody outside', async () => {
    const { office, ilka, zoe, base, say } = party;
    const phones = await Promise.all([office, ilka, zoe].map((person) => mocks.newPhone(person)));
    for (const person of [office, ilka]) await person.put(`${base}/chat/mute`, { muted: true });
    await say(ilka, '@Zoë @Mechanics I need to fly home', { toOffice });
    await say(office, 'Booked', { replyToSeq: 1 });
    await expect
      .poll(() => pushTitles(phones))
      .toEqual([['Question for the office'], ['The office answered'], []]);
  });

  test('it narrows a reply to everyone, or to an item', async () => {
    const { office, ilka, zoe, bus, say } = party;
    await say(zoe, 'Dinner?');
    await say(office, 'Side door', { announcement: { to: { kind: 'item', id: bus.id } } });
    for (const replyToSeq of [1, 2]) await say(ilka, 'I am unwell', { replyToSeq, toOffice });
    await say(office, 'Rest', { replyToSeq: 4 });
    expect(await bodies(zoe)).toEqual(['Dinner?', 'Side door', '', '', '']);
    expect(await states(ilka)).toEqual(['open', 'answered']);
    await expect(say(office, 'Hm', { announcement: {}, toOffice })).rejects.toThrow('toOffice');
    await expect(say(ilka, 'Hm', { about: 'Room 12' })).rejects.toThrow('about');
  });

  test('a manager reads it for just as long as they represent its sender', async () => {
    const { ilka, zoe, mara, say } = party;
    await say(mara.actingAs(ilka.id), 'For Ilka', { toOffice });
    await say(zoe, 'From Zoë', { toOffice });
    await represent(zoe);
    expect(await bodies(mara.actingAs(zoe.id))).toEqual(['', 'From Zoë']);
    await expect(bodies(mara.actingAs(ilka.id))).rejects.toThrow('403');
    expect(await bodies(ilka)).toEqual(['For Ilka', '']);
  });

  test('it stands in Needs you until it is answered or marked done, and the sender sees which', async () => {
    const { office, ilka, base, say, thread } = party;
    await say(ilka, 'Can I take a later one?', { toOffice, about: 'Early bus' });
    await say(ilka, 'Please', { replyToSeq: 1 });
    const asked = ['Ilka Varga asks about Early bus: “Can I take a later one?”'];
    expect(await needsYou()).toEqual(asked);
    await say(office, 'Meant for someone else', { replyToSeq: 1 });
    await office.delete(`${base}/messages/3`);
    expect(await needsYou()).toEqual(asked);
    const answer = await say(office, 'Yes', { replyToSeq: 1 });
    expect(await needsYou()).toEqual([]);

    const { seq } = await say(ilka, 'And on Sunday?', { replyToSeq: answer.seq });
    expect(await needsYou()).toEqual(['Ilka Varga asks: “And on Sunday?”']);
    await Promise.all([1, 2].map(() => office.post(`${base}/messages/${seq}/done`)));
    expect(await thread(ilka)).toHaveLength(seq + 1);
    expect(await states(ilka)).toEqual(['answered', 'answered', 'done']);
    await ilka.delete(`${base}/messages/${(await say(ilka, 'Never mind', { toOffice })).seq}`);
    expect(await needsYou()).toEqual([]);
  });

  test('Needs you says so when an answer can no longer reach the sender', async () => {
    const { ilka, zoe, bus, say } = party;
    await say(ilka, 'I cannot come', { toOffice });
    await putOn(bus, zoe);
    expect(await needsYou()).toEqual([expect.stringMatching(/I cannot come.*cannot read its chat/)]);
  });

  test('someone taken off the weekend since they asked is pushed the answer, and nothing else', async () => {
    const { office, ilka, zoe, bus, say, thread } = party;
    const phone = await mocks.newPhone(ilka);
    await say(ilka, 'I need to fly home early', { toOffice });
    await say(zoe, 'A window seat?', { toOffice });
    await putOn(bus, zoe);
    expect(await needsYou()).toContainEqual(expect.stringMatching(/fly home.*as a notification or mail/));
    await say(office, 'Dinner at eight');
    await say(office, 'Seat 12A', { replyToSeq: 2 });
    await say(office, 'You are on the 18:05', { replyToSeq: 1 });
    await expect.poll(() => pushTitles([phone])).toEqual([['The office answered']]);
    const { body, data } = phone.pushes().find((push) => push.data.opens === 'chat')!;
    expect([body, data.weekendId]).toEqual([expect.stringMatching(/: You are on the 18:05$/), undefined]);
    await expect(thread(ilka)).rejects.toThrow('403');
  });
});

describe('photos', () => {
  async function sendPhoto(sender: ApiClient, more = {}) {
    const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } });
    return party.say(sender, '', { photoUrl: await upload(sender, await image.jpeg().toBuffer()), ...more });
  }
  const statuses = ({ photoUrl }: { photoUrl: string }, ...readers: ApiClient[]) =>
    Promise.all(
      readers.map(async (reader) => (await reader.send('GET', photoUrl.replace('/api', ''))).status),
    );

  async function expectGone(message: { photoUrl: string }) {
    expect(await statuses(message, party.office)).toEqual([404]);
    await server.services.jobs.runDue();
    const store = openFileStore(server.services.config);
    await expect.poll(() => store.get(message.photoUrl.split('/').at(-1)!)).toBeFalsy();
  }

  test('one is read by exactly those who read its message', async () => {
    const { office, ilka, zoe, soren, imre, mara, call, say } = party;
    const open = await sendPhoto(soren);
    expect(await statuses(open, soren, zoe, office, mara.actingAs(ilka.id), imre, mara)).toEqual([
      200, 200, 200, 200, 403, 403,
    ]);
    expect((await say(zoe, 'Thanks', { replyToSeq: open.seq })).replyTo.excerpt).toBe('Photo');
    const closed = await sendPhoto(mara.actingAs(ilka.id), { toOffice });
    expect(await needsYou()).toEqual(['Mara Lind for Ilka Varga sent a photo.']);
    expect(await statuses(closed, ilka, office, zoe, office.actingAs(zoe.id))).toEqual([200, 200, 403, 403]);

    await putOn(call);
    await represent(zoe);
    expect(await statuses(open, soren)).toEqual([403]);
    expect(await statuses(closed, mara, mara.actingAs(zoe.id))).toEqual([403, 403]);
    for (const sender of [ilka, mara.actingAs(zoe.id)])
      await expect(say(sender, 'Again', { photoUrl: closed.photoUrl })).rejects.toThrow('403');
    await expect(say(zoe, 'A PDF', { photoUrl: await upload(zoe) })).rejects.toThrow('photoUrl');
  });

  test('one goes with its message, its sender or its weekend', async () => {
    const { office, ilka, zoe, base, weekendId, thread } = party;
    const [deleted, erased, last] = [await sendPhoto(ilka), await sendPhoto(zoe), await sendPhoto(ilka)];
    await ilka.delete(`${base}/messages/${deleted.seq}`);
    await expectGone(deleted);
    await zoe.post('/me/deletion');
    await office.post(`/deletions/${zoe.id}`);
    await expectGone(erased);
    expect((await thread(ilka)).flatMap(({ photoUrl }) => photoUrl ?? [])).toEqual([last.photoUrl]);
    await office.delete(base);
    await expectGone(last);
    const left = server.services.db.selectFrom('messages').select('seq').where('weekendId', '=', weekendId);
    expect(await left.execute()).toEqual([]);
  });
});

describe('an announcement to an item', () => {
  const announce = () =>
    party.say(party.office, 'Side door', { announcement: { to: { kind: 'item', id: party.bus.id } } });
  const pins = async (reader: ApiClient) => (await reader.get(`${party.base}/chat`)).pinned.length;

  test('reaches a newcomer with later replies only, and stops chasing whoever is taken off', async () => {
    const { office, ilka, zoe, soren, base, bus, call, say } = party;
    await putOn(call, soren, zoe);
    await announce();
    await say(ilka, 'Earlier', { replyToSeq: 1 });
    await server.services.jobs.runDue();
    const phone = await mocks.newPhone(soren);
    const { edition } = await soren.get(`${base}/chat`);
    await putOn(bus, ilka, soren);
    await say(ilka, 'Later', { replyToSeq: 1 });
    await say(office, 'Quoting the earlier', { replyToSeq: 2 });

    expect(await bodies(soren)).toEqual(['Side door', '', 'Later', '']);
    expect(await bodies(zoe)).toEqual(['Side door', 'Earlier', '', '']);
    expect(await soren.get(`${base}/chat?after=2&edition=${edition}`)).toMatchObject({ fresh: true });
    expect([await pins(soren), await pins(zoe)]).toEqual([1, 0]);
    expect(names((await office.get(`${base}/messages/1/receipts`)).waiting)).toEqual([
      'Ilka Varga',
      'Søren Kjærby',
    ]);
    await server.services.jobs.runDue();
    await expect.poll(() => JSON.stringify(phone.pushes())).toContain('Side door');

    await putOn(bus, ilka, zoe);
    await say(ilka, 'Welcome back', { replyToSeq: 1 });
    expect(await bodies(zoe)).toEqual(['Side door', 'Earlier', '', '', 'Welcome back']);
    await office.delete(`${base}/itinerary/${bus.id}`);
    expect([await pins(soren), await pins(zoe)]).toEqual([0, 1]);
  });

  test('counts for a newcomer who had read past it, until they confirm it', async () => {
    const { soren, base, bus, weekendId } = party;
    await announce();
    await soren.post(`${base}/chat/read`, { seq: 1 });
    await putOn(bus, soren);
    expect(await soren.get('/chat/unread')).toEqual([{ weekendId, unread: 0, missed: 1 }]);
    await soren.post(`${base}/messages/1/got-it`);
    expect(await soren.get('/chat/unread')).toEqual([]);
  });

  test('offers only its readers to mention in a reply', async () => {
    const { office, ilka, zoe, base } = party;
    await announce();
    const offered = async (query: string) =>
      (await ilka.get(`${base}/thread-people?${query}`)).people.map(({ id }: { id: string }) => id).sort();
    expect(await offered('replyToSeq=1')).toEqual([office.id, ilka.id, zoe.id].sort());
    expect(await offered('replyToSeq=1&toOffice=true')).toEqual([office.id, ilka.id].sort());
  });
});

test('a search with 140 matches gives the rest on a second page', async () => {
  const { ilka, base, weekendId } = party;
  await fillThread(server, weekendId, [ilka.id], 140);
  const first = await ilka.get(`${base}/messages/search?text=message`);
  const rest = await ilka.get(`${base}/messages/search?text=message&before=${first.at(-1).seq}`);
  expect([first.length, rest.length, rest[0].seq]).toEqual([100, 40, 40]);
});
