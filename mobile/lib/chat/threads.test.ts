import type { SignedIn } from '@crew-travel/contract/people/accounts';
import type { Message } from '@crew-travel/contract/chat/chat';
import { isShown } from '@crew-travel/contract/chat/chatRules';
import axios from 'axios';
import { CrowdServer } from '@/testing/crowdServer';
import { TestPhone, type Signal } from '@/testing/testPhone';
import { travelPaths } from '@/lib/api/travelPaths';
import { travelKeys } from '@/lib/query/travelKeys';
import { createThreads, type Threads } from './createThreads';
import { gotItKind, messageKind } from './queueKinds';
import { firstSeq } from './thread';

let server: CrowdServer;
const phones: ChatPhone[] = [];
beforeAll(async () => void (server = await new CrowdServer().start()));
afterEach(() => phones.splice(0).forEach((phone) => phone.close()));
afterAll(() => server.discard());

const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

async function until(check: () => unknown, timeoutMs = 30_000): Promise<void> {
  for (const deadline = Date.now() + timeoutMs; ; await pause(25)) {
    try {
      return void (await check());
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
  }
}

/** The app's real queue, socket, storage and threads. */
class ChatPhone extends TestPhone {
  private threads: Threads | undefined;

  constructor(readonly weekendId: string) {
    super(server.url, [messageKind, gotItKind]);
    phones.push(this);
  }

  get chat() {
    return this.threads!.of(this.scope, this.weekendId);
  }
  get thread() {
    return this.chat.view.thread;
  }
  get bodies() {
    return this.thread?.entries.filter(isShown).map(({ body }) => body);
  }
  get waiting() {
    return this.state.queue.filter(({ kind }) => kind !== 'receipt');
  }

  async signIn(member: SignedIn): Promise<this> {
    await super.start();
    await this.app.session.open(this.server, member);
    await this.start();
    await this.app.reads.fetch(this.scope, travelKeys.unread);
    await this.chat.sync();
    return this;
  }

  override async start(): Promise<this> {
    this.threads?.stop();
    await super.start();
    this.threads = createThreads(this.app);
    void this.chat.connect();
    return this;
  }

  override close(): void {
    this.threads?.stop();
    super.close();
  }

  type(body: string) {
    return this.app.queue.add(messageKind, this.scope, { weekendId: this.weekendId, body });
  }

  async unread() {
    return (await this.app.reads.peek(this.scope, travelKeys.unread))?.[0]?.unread ?? 0;
  }
}

async function newThread(size: number, messages = 0) {
  const { weekendId, officeToken, members } = await server.newCrowd(size, messages);
  const office = axios.create({
    baseURL: `${server.url}/api`,
    headers: { authorization: `Bearer ${officeToken}` },
  });
  const all = await Promise.all(members.map((member) => new ChatPhone(weekendId).signIn(member)));
  const say = (body: string, more = {}) =>
    office.post(travelPaths.chat.send, { weekendId, clientId: body, body, ...more });
  return { weekendId, office, members, all, ilka: all[0]!, zoe: all.at(-1)!, say };
}

test('queued messages survive a restart and go in the order typed, ahead of one typed on reconnect', async () => {
  const { ilka, zoe, say } = await newThread(2);
  await say('Which gate?');
  await until(() => expect(ilka.bodies).toEqual(['Which gate?']));
  await ilka.chat.save();
  ilka.setSignal('cut');
  await ilka.type('gate 4');
  await ilka.type('no, gate 6');
  await ilka.start();
  await until(() => expect(ilka.bodies).toEqual(['Which gate?']));
  expect(ilka.waiting).toHaveLength(2);

  ilka.setSignal('up');
  await ilka.type('here now');
  const order = ['Which gate?', 'gate 4', 'no, gate 6', 'here now'];
  await until(() => expect([ilka.bodies, zoe.bodies, ilka.waiting]).toEqual([order, order, []]));
});

test('a lost acknowledgement doubles nothing, and the same text again is a second message', async () => {
  const { ilka, zoe } = await newThread(2);
  ilka.setSignal('losing-answers');
  await ilka.type('On my way');
  await until(() => expect(zoe.bodies).toEqual(['On my way']));
  expect(ilka.waiting).toHaveLength(1);
  ilka.setSignal('up');
  await ilka.type('On my way');
  const twice = ['On my way', 'On my way'];
  await until(() => expect([ilka.bodies, zoe.bodies, ilka.waiting]).toEqual([twice, twice, []]));
});

test("unread leaves out one's own and a repeat, and reading on one phone clears both", async () => {
  const { all, members, weekendId, say } = await newThread(1, 40);
  const [phone, tablet] = [all[0]!, await new ChatPhone(weekendId).signIn(members[0]!)];
  phone.chat.markRead(40);
  phone.setSignal('cut');
  await phone.type('43');
  await say('41');
  const { data: second } = await say('42');
  phone.setSignal('up');
  await until(() => expect([phone.thread?.cursor, tablet.thread?.cursor]).toEqual([43, 43]));
  await phone.chat.receive(second);
  await until(async () => expect([await phone.unread(), await tablet.unread()]).toEqual([2, 2]));

  phone.chat.markRead(43);
  await until(async () => expect([await phone.unread(), await tablet.unread()]).toEqual([0, 0]));
});

test('a refused message stays with its reason and holds up nothing', async () => {
  const { ilka } = await newThread(1);
  await ilka.type('x'.repeat(2001));
  await ilka.type('Short');
  await until(() => expect([ilka.bodies, ilka.waiting.length]).toEqual([['Short'], 1]));
  expect(ilka.waiting[0]?.refusal?.fields).toEqual({ body: 'Use at most 2000 characters.' });
});

test('a refusal in the middle of a backlog stops only itself, and a lost answer doubles none of the rest', async () => {
  const { ilka, zoe } = await newThread(2);
  const typed = Array.from({ length: 70 }, (_, index) => `Offline ${index}`);
  ilka.setSignal('cut');
  for (const body of [...typed.slice(0, 61), 'x'.repeat(2001), ...typed.slice(61)]) await ilka.type(body);
  ilka.setSignal('losing-answers');
  await until(() => {
    ilka.app.queue.wake();
    expect(zoe.bodies).toHaveLength(50);
  });
  expect(ilka.waiting).toHaveLength(71);
  ilka.setSignal('up');
  await until(() => expect([ilka.bodies, zoe.bodies, ilka.waiting.length]).toEqual([typed, typed, 1]));
  expect(ilka.waiting[0]?.refusal?.fields).toEqual({ body: 'Use at most 2000 characters.' });
});

test('a phone that was away catches up with a deletion, and sends its Got it', async () => {
  const { ilka, office, weekendId, say } = await newThread(1);
  await say('Wrong chat');
  await say('Bus at 06:10', { announcement: {} });
  await until(() => expect(ilka.thread?.pinned).toHaveLength(1));
  ilka.setSignal('cut');
  await ilka.app.queue.add(gotItKind, ilka.scope, { weekendId, seq: 2 });
  await office.delete(travelPaths.chat.message(weekendId, 1));
  ilka.setSignal('up');
  await until(() =>
    expect([ilka.bodies, ilka.thread?.pinned, ilka.waiting]).toEqual([['', 'Bus at 06:10'], [], []]),
  );
  expect((await office.get(travelPaths.chat.receipts(weekendId, 2))).data.waiting).toEqual([]);
});

test('someone taken off the weekend loses the stored thread', async () => {
  const { ilka, office, weekendId } = await newThread(1, 3);
  await ilka.chat.save();
  const [item] = (await office.get(`/weekends/${weekendId}/itinerary`)).data;
  await office.delete(`/weekends/${weekendId}/itinerary/${item.id}`);
  await until(() =>
    expect(ilka.chat.result()).toMatchObject({ data: { thread: undefined }, error: { status: 403 } }),
  );
  await until(async () => expect(await ilka.app.vault(ilka.scope).keys('thread')).toEqual([]));
});

function seeded(seed: number): (below: number) => number {
  let state = seed;
  return (below) => (state = (state * 48_271) % 2_147_483_647) % below;
}

test('a long stretch of older messages loads in one call, with no gap, and stops at the first', async () => {
  const { weekendId, members } = await server.newCrowd(1, 3500);
  const phone = await new ChatPhone(weekendId).signIn(members[0]!);
  const from = (first: number) => Array.from({ length: 3501 - first }, (_, n) => `Message ${first + n}`);
  const held = firstSeq(phone.thread!);
  await phone.chat.loadOlder(2030);
  expect(phone.bodies).toEqual(from(held - 2030));
  await phone.chat.loadOlder(5000);
  expect(phone.bodies).toEqual(from(1));
});

test('20 phones send 2,000 messages through faults: none lost, none doubled, one order', async () => {
  const { all, office, weekendId } = await newThread(20);
  const random = seeded(2027);
  const signals: Signal[] = ['cut', 'portal', 'losing-answers', 'up', 'up', 'up'];
  const typed = all.map((): string[] => []);
  let serverBack: Promise<unknown> | undefined;

  for (let step = 1; step <= 2000; step++) {
    const sender = random(20);
    typed[sender]!.push(`${sender}:${step}`);
    await all[sender]!.type(`${sender}:${step}`);
    if (random(15) === 0) all[random(20)]!.setSignal(signals[random(signals.length)]!);
    if (random(50) === 0) await all[random(20)]!.start();
    if (step === 800) serverBack = server.kill().then(() => server.start());
    if (step === 900) await serverBack;
    await pause(1);
  }
  all.forEach((phone) => phone.setSignal('up'));
  await until(
    () =>
      expect(all.map((phone) => [phone.waiting.length, phone.thread?.cursor])).toEqual(
        all.map(() => [0, 2000]),
      ),
    150_000,
  );

  const pages = await Promise.all(
    [0, 1000].map((after) =>
      office.get<Message[]>(travelPaths.chat.messages(weekendId), { params: { after, limit: 1000 } }),
    ),
  );
  const stored = pages.flatMap(({ data }) => data.map(({ body }) => body));
  expect(typed.map((_, sender) => stored.filter((body) => body.startsWith(`${sender}:`)))).toEqual(typed);
  for (const phone of all) {
    while (firstSeq(phone.thread!) > 1) await phone.chat.loadOlder(1000);
    expect(phone.bodies).toEqual(stored);
  }
}, 300_000);

test('a backlog goes once each and in order, though the app is ended in the middle of it', async () => {
  const { ilka, zoe } = await newThread(2);
  const typed = Array.from({ length: 120 }, (_, index) => `Offline ${index}`);
  ilka.setSignal('cut');
  for (const body of typed) await ilka.type(body);
  ilka.setSignal('up');
  await until(() => expect(zoe.bodies?.length).toBeGreaterThan(0));
  await ilka.start();
  await until(() => expect([ilka.bodies, zoe.bodies, ilka.waiting]).toEqual([typed, typed, []]));
});
