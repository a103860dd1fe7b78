import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { HINT_EVENT, type Hint } from '@crew-travel/contract/common/hints';
import { momentAt } from '@crew-travel/contract/plan/moments';
import type { Plan } from '@crew-travel/contract/plan/plan';
import { HOTEL_DEFAULTS, ITEM_DEFAULTS, ROOM_DEFAULTS } from '@crew-travel/contract/plan/planRecords';
import { planAfterSwap } from '@crew-travel/contract/plan/planSwap';
import { withFirstPlanTold } from '@crew-travel/contract/trip/entryChanges';
import type { Entry, Stay, Trip } from '@crew-travel/contract/trip/trip';
import fc from 'fast-check';
import ICAL from 'ical.js';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { ApiClient } from '../../testing/apiClient';
import { startPushMocks, type Phone, type PushMocks } from '../../testing/pushMocks';
import { sendSheet } from '../../testing/sheets';
import { startTestServer, type TestServer } from '../../testing/testServer';
import { editPlan, newMember, newOffice, newWeekend, type Member } from '../../testing/testTeam';

const CREW = ['Ilka Varga', 'Bram Okafor', 'Zoë Ferrán', 'Noor Haddad'];
const ROOMS = ['701', '702'];
const NIGHTS = { checkIn: '2027-07-02', checkOut: '2027-07-04' };
const [CHECK_IN, CHECK_OUT] = ['Check in at The Mill', 'Check out of The Mill'];
const PUSH_LINES = 4;

// The model, which shares no code with the server. People are names, and items are known by their titles.

interface Model {
  /** Items by title, which have an `hour`, and rooms by number, which have none. */
  records: Record<string, { hour?: number; people: string[]; seats?: Record<string, string> }>;
  members: string[];
}
/** What one person should see: the details of each line, by its title. */
type View = Record<string, string>;
type Differences = Record<string, (string | undefined)[]>;

const utc = (hour: number) => `2027-07-02T${hour - 1}:00:00Z`;
const wall = (hour: number) => `2027-07-02T${hour}:00`;
const except = (names: string[], name: string) => names.filter((other) => other !== name);
const referenceFor = (seat: string) => `REF${seat}X`;
const keysOf = (a: object, b: object) => Object.keys({ ...a, ...b });
const inParty = ({ records, members }: Model, name: string) =>
  members.includes(name) || Object.values(records).some(({ people }) => people.includes(name));

function viewOf({ records }: Model, name: string): View {
  const view: View = {};
  for (const [key, { hour, people, seats }] of Object.entries(records)) {
    if (!people.includes(name)) continue;
    const seat = seats?.[name];
    if (hour) view[key] = utc(hour).slice(0, 16) + (seat ? ` ${seat} ${referenceFor(seat)}` : '');
    else Object.assign(view, { [CHECK_IN]: [key, ...except(people, name)].join(), [CHECK_OUT]: '' });
  }
  return view;
}

function differences(old: View, next: View): Differences {
  const changed = keysOf(old, next).filter((title) => old[title] !== next[title]);
  return Object.fromEntries(changed.map((title) => [title, [old[title], next[title]]]));
}

/** A hint carries no data, so it also goes to those who only share what changed. */
function isHinted(old: Model, next: Model, name: string): boolean {
  const sharesAChange = keysOf(old.records, next.records)
    .map((key) => [old.records[key], next.records[key]])
    .some(([a, b]) => !isDeepStrictEqual(a, b) && [a, b].some((record) => record?.people.includes(name)));
  return sharesAChange || old.members.includes(name) !== next.members.includes(name);
}

/** A ticket goes with its holder's place on the item. */
function withPeople(
  record: Model['records'][string] | undefined,
  people: string[],
): Model['records'][string] {
  const held = Object.entries(record?.seats ?? {}).filter(([name]) => people.includes(name));
  return { people, ...(held.length > 0 && { seats: Object.fromEntries(held) }) };
}

function placed(model: Model, name: string, room?: string): Model {
  const next = structuredClone(model);
  for (const number of ROOMS) {
    const others = except(model.records[number].people, name);
    next.records[number].people = number === room ? [...others, name].sort() : others;
  }
  return next;
}

function swapped(model: Model, leaver: string, substitute: string, sinceHour: number | null): Model {
  const next = structuredClone(model);
  const hasBed = ROOMS.some((number) => model.records[number].people.includes(substitute));
  for (const [key, record] of Object.entries(model.records)) {
    const { hour, people } = record;
    if (!people.includes(leaver) || (hour ?? 24) < (sinceHour ?? 0)) continue;
    const arriving = hour || !hasBed ? [substitute] : [];
    const after = [...new Set([...except(people, leaver), ...arriving])].sort();
    next.records[key] = { ...(hour && { hour }), ...withPeople(record, after) };
  }
  next.members = except(next.members, leaver);
  if (!inParty(next, substitute)) next.members = [...next.members, substitute].sort();
  return next;
}

const anyHour = fc.integer({ min: 11, max: 14 });
const anyStep = fc.record({
  kind: fc.constantFrom(
    'add',
    'move',
    'assign',
    'remove',
    'ticket',
    'ticket',
    'clash',
    'place',
    'place',
    'import',
    'swap',
    'undo',
  ),
  fate: fc.constantFrom('live', 'live', 'published', 'discarded'),
  pick: fc.nat(50),
  hour: anyHour,
  sinceHour: fc.option(anyHour, { freq: 2 }),
  people: fc.subarray(CREW, { minLength: 1, maxLength: 3 }).map((names) => [...names].sort()),
  pair: fc.shuffledSubarray(CREW, { minLength: 2, maxLength: 2 }),
  room: fc.constantFrom(...ROOMS, ...ROOMS, undefined),
});
type Step = typeof anyStep extends fc.Arbitrary<infer Value> ? Value : never;

// The real thing.

/** Someone who follows `name`'s plan: that person, or their manager. */
interface Reader {
  name: string;
  api: ApiClient;
  phone: Phone;
  feedUrl?: string;
  hints: Hint[];
}

let mocks: PushMocks;
let server: TestServer;
let office: Member;
const ids: Record<string, string> = {};
const readers: Reader[] = [];
const count = { tickets: 0, clashes: 0 };

async function follow(name: string, account: Member, api: ApiClient, feedUrl?: string): Promise<void> {
  const hints: Hint[] = [];
  (await account.connect()).on(HINT_EVENT, (hint: Hint) => hints.push(hint));
  const phone = await mocks.newPhone(account, readers.length % 2 ? 'ios' : 'android');
  readers.push({ name, api, phone, feedUrl, hints });
}

beforeAll(async () => {
  mocks = await startPushMocks(() => server.services.clock.nowMs());
  server = await startTestServer(mocks.env);
  office = await newOffice(server);
  for (const name of CREW) {
    const member = await newMember(office, name);
    ids[name] = member.id;
    await follow(name, member, member, (await member.post('/me/calendar')).url);
  }
  const driverId = ids[CREW[0]];
  const manager = await newMember(office, 'Mara Lind', { role: 'manager', representedUserIds: [driverId] });
  await follow(CREW[0], manager, manager.actingAs(driverId));
});
afterAll(async () => {
  await server.discard();
  await mocks.stop();
});

const namesOf = (userIds: string[]) => userIds.map((id) => CREW.find((name) => ids[name] === id)).sort();

function detailsOf({ stay, startAt, seat, bookingRef }: Entry): string {
  if (!stay) return `${startAt.slice(0, 16)} ${seat} ${bookingRef}`.trim();
  return [stay.roomNumber, ...namesOf(stay.roommateIds)].join();
}

function withBed(plan: Plan, name: string, number?: string): Plan {
  const rooms = plan.rooms.map((room) => {
    const others = room.occupants.filter(({ userId }) => userId !== ids[name]);
    const own = room.roomNumber === number ? [{ userId: ids[name], ...NIGHTS }] : [];
    return { ...room, occupants: [...others, ...own] };
  });
  return { ...plan, rooms };
}

function withHotel(plan: Plan): Plan {
  const hotel = { ...HOTEL_DEFAULTS, id: randomUUID(), name: 'The Mill' };
  const room = { ...ROOM_DEFAULTS, ...NIGHTS, hotelId: hotel.id, beds: CREW.length };
  const rooms = ROOMS.map((roomNumber, position) => ({ ...room, id: randomUUID(), roomNumber, position }));
  return { ...plan, hotels: [hotel], rooms };
}

/** One weekend, edited on the server and in the model side by side. */
class Run {
  private model: Model = {
    records: Object.fromEntries(ROOMS.map((number) => [number, { people: [] }])),
    members: [],
  };
  /** Every state that has been live. */
  private readonly states = [this.model];
  private readonly undoable: { changeId: string; before: Model }[] = [];
  private readonly imported = new Set<string>();
  private readonly base: string;
  /** Every booking reference that was ever issued, in a draft too. */
  private readonly references: string[] = [];
  private titleCount = 0;

  constructor(private readonly weekendId: string) {
    this.base = `/weekends/${weekendId}`;
  }

  async take(step: Step): Promise<void> {
    const { base, model: before } = this;
    if (step.kind === 'undo') {
      const last = this.undoable.pop();
      if (!last) return;
      await office.post(`${base}/changes/${last.changeId}/undo`, { id: randomUUID() });
      return this.check(last.before);
    }
    if (step.kind === 'clash') return this.clash(step);
    const next = await this.edit(step);
    const changed = !isDeepStrictEqual(before, next);
    if (step.fate !== 'live') {
      await this.check(before);
      if (step.fate === 'discarded' || !changed) return void (await office.delete(`${base}/draft`));
      await office.post(`${base}/draft/publish`, { id: randomUUID() });
    }
    if (changed) this.undoable.push({ changeId: (await office.get(`${base}/changes`))[0].id, before });
    await this.check(next);
  }

  /** A draft moves an item and issues tickets, and the item is moved elsewhere or removed before it is published. */
  private async clash(step: Step): Promise<void> {
    const title = this.pickTitle(step.pick);
    if (!title) return;
    const [drafted, live] = [11, 12, 13].filter((hour) => hour !== this.model.records[title].hour);
    await this.edit({ ...step, kind: 'move', fate: 'published', hour: drafted });
    await this.edit({ ...step, kind: 'ticket', fate: 'published' });
    await this.take({ ...step, kind: step.room ? 'move' : 'remove', fate: 'live', hour: live });
    const refused = await office.send('POST', `${this.base}/draft/publish`, { id: randomUUID() });
    expect(refused.body.code).toBe('planConflict');
    await this.check(this.model);
    await office.delete(`${this.base}/draft`);
    count.clashes += 1;
  }

  /** Gives everyone on an item a new seat and reference. */
  private async issueTickets({ pick, fate }: Step): Promise<Model> {
    const next = structuredClone(this.model);
    const title = this.pickTitle(pick);
    if (!title) return next;
    const seats: Record<string, string> = (next.records[title].seats = {});
    const tickets = next.records[title].people.map((name) => {
      const seat = (seats[name] = `${this.references.length + 10}C`);
      this.references.push(referenceFor(seat));
      return { userId: ids[name], seat, bookingRef: referenceFor(seat) };
    });
    const issue = (plan: Plan) => ({
      ...plan,
      items: plan.items.map((item) => (item.title === title ? { ...item, tickets } : item)),
    });
    await editPlan(office, this.weekendId, issue, fate === 'live' ? 'changes' : 'draft');
    count.tickets += tickets.length;
    return next;
  }

  /** The references in a text that are another person's, or were never published. */
  private leaksIn(text: string, name: string): string[] {
    const everOwn = JSON.stringify(this.states.map((state) => viewOf(state, name)));
    return this.references.filter((reference) => text.includes(reference) && !everOwn.includes(reference));
  }

  /** Sends the edit, live or into the draft, and gives the model as it would leave it. */
  private async edit(step: Step): Promise<Model> {
    const { kind, fate, pair, room, sinceHour } = step;
    const send = (change: (plan: Plan) => Plan) =>
      editPlan(office, this.weekendId, change, fate === 'live' ? 'changes' : 'draft');
    if (kind === 'import') return this.importSheet(step);
    if (kind === 'ticket') return this.issueTickets(step);
    if (kind === 'place') {
      await send((plan) => withBed(plan, pair[0], room));
      return placed(this.model, pair[0], room);
    }
    if (kind === 'swap') {
      const since = sinceHour ? this.moment(utc(sinceHour)).at : null;
      const swap = { leaverId: ids[pair[0]], substituteId: ids[pair[1]], since };
      await send((plan) => planAfterSwap(plan, swap));
      return swapped(this.model, pair[0], pair[1], sinceHour);
    }

    const next = structuredClone(this.model);
    const title = (kind !== 'add' && this.pickTitle(step.pick)) || this.freshTitle();
    const old = next.records[title];
    const hour = (kind === 'assign' && old?.hour) || step.hour;
    const people = (kind === 'move' && old?.people) || step.people;
    const removes = kind === 'remove' && old;
    if (removes) delete next.records[title];
    else next.records[title] = { hour, ...withPeople(old, people) };

    const fields = { type: 'callTime' as const, title, assigneeIds: people.map((name) => ids[name]) };
    const path = `${this.base}/itinerary`;
    const id = (await office.get(path)).find((item: Entry) => item.title === title)?.id;
    if (fate !== 'live') {
      await send((plan) => {
        const standing = plan.items.find((item) => item.id === id) ?? { ...ITEM_DEFAULTS, id: randomUUID() };
        const item = { ...standing, ...fields, start: this.moment(utc(hour)) };
        return {
          ...plan,
          items: [...plan.items.filter((other) => other.id !== id), ...(removes ? [] : [item])],
        };
      });
    } else if (removes) await office.delete(`${path}/${id}`);
    else if (old)
      await office.patch(`${path}/${id}`, { assigneeIds: fields.assigneeIds, startAt: wall(hour) });
    else await office.post(path, { ...fields, startAt: wall(hour) });
    return next;
  }

  /** A new row, and one for an item that no sheet has named yet, which gains its people. The office takes the sheet's word. */
  private async importSheet({ pick, hour, people, fate }: Step): Promise<Model> {
    const next = structuredClone(this.model);
    const standing = this.pickTitle(pick);
    const titles = [this.freshTitle(), ...(standing && !this.imported.has(standing) ? [standing] : [])];
    for (const title of titles) {
      this.imported.add(title);
      const aboard = [...new Set([...(next.records[title]?.people ?? []), ...people])].sort();
      next.records[title] = { hour, ...withPeople(next.records[title], aboard) };
    }
    const rows = titles.map((title) => `2027-07-02,${hour}:00,call time,${title},${people.join('; ')}`);
    const sheet = ['Date,Start,Type,Title,People', ...rows].join('\n');
    const path = `${this.base}/import/itinerary`;
    const into = fate === 'live' ? 'live' : 'draft';
    const answers = {};
    // Saying which item a row is can raise a question about its time.
    for (let round = 0; round < 2; round++) {
      for (const { key, topic, choices, answer } of (await sendSheet(office, path, sheet, { into, answers }))
        .body.questions)
        answers[key] = answer ?? choices.at(topic.startsWith('tie') ? 0 : -1).value;
    }
    const answer = await sendSheet(office, `${path}?apply=true`, sheet, { into, answers });
    expect(answer.status, answer.body.message).toBe(200);
    return next;
  }

  private moment = (instant: string) => momentAt(instant, { zone: 'Europe/London', zoneSource: 'weekend' });
  private freshTitle = () => `Call ${(this.titleCount += 1) + 10}`;

  private pickTitle(pick: number): string | undefined {
    const titles = Object.keys(this.model.records).filter((key) => !ROOMS.includes(key));
    return titles[pick % titles.length];
  }

  private async check(next: Model): Promise<void> {
    const old = this.model;
    this.states.push((this.model = next));
    const pushCounts = readers.map(({ phone }) => phone.pushes().length);
    await server.services.jobs.runDue();
    // FCM lets a phone have one push in three minutes.
    server.passTime(180_000);
    await server.services.jobs.runDue();
    await Promise.all(
      readers.map(async (reader, index) => {
        const changed = Object.keys(differences(viewOf(old, reader.name), viewOf(next, reader.name)));
        this.checkPushes(reader, pushCounts[index], changed);
        await Promise.all([this.checkReads(reader), this.checkFeed(reader)]);
        await this.checkHints(reader);
      }),
    );
  }

  private checkPushes({ name, phone }: Reader, earlier: number, changed: string[]): void {
    const pushes = phone.pushes().slice(earlier);
    expect(pushes, `pushes about ${name}`).toHaveLength(changed.length > 0 ? 1 : 0);
    expect(this.leaksIn(JSON.stringify(pushes), name)).toEqual([]);
    const told = pushes.flatMap(({ body }) => body.match(/Call \d+|Check (in at|out of) The Mill/g) ?? []);
    expect(new Set(told).size).toBe(Math.min(changed.length, PUSH_LINES));
    expect(changed).toEqual(expect.arrayContaining(told));
  }

  private async checkReads({ name, api }: Reader): Promise<void> {
    const views = this.states.map((state) => viewOf(state, name));
    const log = views
      .slice(1)
      .map((view, index) => differences(views[index], view))
      .filter((changes) => Object.keys(changes).length > 0);
    const answers = await Promise.all(
      ['itinerary', 'room', 'trip'].map((part) => api.send('GET', `${this.base}/${part}`)),
    );
    const status = inParty(this.model, name) || log.length > 0 ? 200 : 403;
    expect(
      answers.map((answer) => answer.status),
      `answers to ${name}`,
    ).toEqual([status, status, status]);
    expect(this.leaksIn(answers.map(({ bytes }) => bytes).join(), name)).toEqual([]);
    if (status === 403) return;

    const [items, stays, trip] = answers.map(({ body }) => body) as [Entry[], Stay[], Trip];
    await api.post(`${this.base}/receipts`, { revision: trip.revision, acknowledged: false });
    const view = viewOf(this.model, name);
    expect(items.map((item) => [item.title, detailsOf(item)]).sort()).toEqual(Object.entries(view).sort());
    expect(
      stays.map((stay) => [stay.roomNumber, ...namesOf(stay.roommates.map(({ userId }) => userId))].join()),
    ).toEqual(view[CHECK_IN] ? [view[CHECK_IN]] : []);
    expect([trip.items, trip.stays]).toEqual([items, stays]);
    const logged = withFirstPlanTold(trip).changeLog.map(({ changes }) =>
      Object.fromEntries(
        changes.map(({ before, after }) => [
          (after ?? before)?.title,
          [before, after].map((entry) => (entry ? detailsOf(entry) : undefined)),
        ]),
      ),
    );
    expect(logged, `the change log of ${name}`).toEqual(log);
  }

  /** What was ever theirs stays in the feed as cancelled, at the last time that they knew. */
  private async checkFeed({ name, feedUrl }: Reader): Promise<void> {
    if (!feedUrl) return;
    const feed = await (await fetch(feedUrl)).text();
    expect(feed).not.toMatch(/REF\d+CX/);
    const events = new ICAL.Component(ICAL.parse(feed))
      .getAllSubcomponents('vevent')
      .map((part) => new ICAL.Event(part))
      .filter(({ uid }) => uid.startsWith(this.weekendId));
    const ever: View = Object.assign({}, ...this.states.map((state) => viewOf(state, name)));
    const dates: View = { [CHECK_IN]: NIGHTS.checkIn, [CHECK_OUT]: NIGHTS.checkOut };
    const now = viewOf(this.model, name);
    expect(
      events.map(({ summary, startDate }) => `${summary} ${String(startDate).slice(0, 16)}`).sort(),
    ).toEqual(
      Object.entries(ever)
        .map(
          ([title, start]) =>
            `${title in now ? '' : 'Cancelled: '}${title.replace('Check in', 'Stay')} ${dates[title] ?? start.slice(0, 16)}`,
        )
        .sort(),
    );
  }

  /** Counted from the start, so that a stray hint that arrives late fails a later check. */
  private async checkHints({ name, hints }: Reader): Promise<void> {
    const { weekendId, states } = this;
    const expected = states
      .filter((state, index) => index > 0 && isHinted(states[index - 1], state, name))
      .map(() => ({ topic: 'trip', weekendId, personId: ids[name] }));
    const heard = () =>
      hints.filter((hint) => hint.weekendId === weekendId && !['chat', 'party'].includes(hint.topic));
    await expect
      .poll(heard, { interval: 5, timeout: 5000, message: `hints about ${name}` })
      .toEqual(expected);
  }
}

test('after any edits, every channel gives each person what concerns them and nothing else', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 14, maxLength: 18 }), async (steps) => {
      const { id } = await newWeekend(office);
      await editPlan(office, id, withHotel);
      const run = new Run(id);
      for (const step of steps) await run.take(step);
    }),
    { seed: 2027, numRuns: 4, unbiased: true, endOnFailure: true },
  );
  expect(mocks.refusals).toEqual([]);
  expect(Math.min(count.tickets, count.clashes), 'the seed reaches tickets and conflicts').toBeGreaterThan(2);
}, 120_000);
