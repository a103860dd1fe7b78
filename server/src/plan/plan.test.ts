import { randomUUID } from 'node:crypto';
import { flightDate } from '@crew-travel/contract/plan/flightNumber';
import type { NewItem } from '@crew-travel/contract/plan/itemInput';
import { nameMatcher } from '@crew-travel/contract/people/names';
import { journeyOf } from '@crew-travel/contract/journey/journey';
import { nextUp } from '@crew-travel/contract/journey/nextUp';
import type { Plan } from '@crew-travel/contract/plan/plan';
import { HOTEL_DEFAULTS, ROOM_DEFAULTS } from '@crew-travel/contract/plan/planRecords';
import { dateInWords, instantInWords, offsetLabel } from '@crew-travel/contract/time/time';
import type { ItineraryItem } from '@crew-travel/contract/trip/trip';
import { matchesSearch } from '@crew-travel/contract/text/matching';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { newDocument } from '../../testing/testFiles';
import { startTestServer, type TestServer } from '../../testing/testServer';
import { editPlan, newItem, newMember, newOffice, newWeekend, type Member } from '../../testing/testTeam';

let server: TestServer;
let office: Member;
let ilka: Member;

beforeAll(async () => {
  server = await startTestServer();
  server.setTime('2027-03-01T09:00:00Z');
  office = await newOffice(server);
  ilka = await newMember(office, 'Ilka Varga');
});
afterAll(() => server.discard());

const utc = (minute: string) => expect.stringMatching(`^${minute}:00(\\.000)?Z$`);

async function weekendIn(timezone = 'Europe/London', date = '2027-07-02') {
  const { id } = await newWeekend(office, { timezone, startDate: date, endDate: date });
  const base = `/weekends/${id}`;
  return {
    id,
    base,
    add: (details: Partial<NewItem> = {}) => newItem(office, id, { assigneeIds: [ilka.id], ...details }),
    attempt: (details: Partial<NewItem>) =>
      office.send('POST', `${base}/itinerary`, {
        type: 'flight',
        title: 'Flight',
        startAt: `${date}T12:00`,
        ...details,
      }),
    seen: (): Promise<ItineraryItem[]> => ilka.get(`${base}/itinerary`),
  };
}

describe('times', () => {
  test.each([
    ['Australia/Melbourne', '2027-04-03T07:00', '2027-04-02T20:00', 'UTC+11'],
    ['Australia/Melbourne', '2027-04-04T07:00', '2027-04-03T21:00', 'UTC+10'],
    ['Asia/Kolkata', '2027-09-24T09:00', '2027-09-24T03:30', 'UTC+5:30'],
    ['Asia/Calcutta', '2027-09-24T09:00', '2027-09-24T03:30', 'UTC+5:30'],
    ['America/Los_Angeles', '2027-11-20T21:30', '2027-11-21T05:30', 'UTC-8'],
  ])('%s %s is %sZ', async (zone, startAt, instant, label) => {
    const item = await (await weekendIn(zone, startAt.slice(0, 10))).add({ startAt });
    expect(item.startAt).toEqual(utc(instant));
    expect(offsetLabel(item.startAt, item.startZone)).toBe(label);
    expect(instantInWords(item.startAt, item.startZone)).toContain(dateInWords(startAt.slice(0, 10)));
  });

  test.each([
    ['Australia/Melbourne', '2027-04-04T02:30', 'timeHappensTwice', 'UTC+11 or UTC+10'],
    ['Europe/Madrid', '2027-03-28T02:30', 'timeDoesNotExist', 'the clocks go forward'],
  ])('%s %s is refused as %s', async (zone, startAt, code, words) => {
    const answer = await (await weekendIn(zone, startAt.slice(0, 10))).attempt({ type: 'callTime', startAt });
    expect(answer).toMatchObject({
      status: 400,
      body: { code, fields: { startAt: expect.stringContaining(words) } },
    });
  });

  test('a flight over the date line lands at an earlier clock time, and comes before its transfer', async () => {
    const { add, seen } = await weekendIn('America/Los_Angeles', '2027-04-12');
    await add({ type: 'transfer', startAt: '2027-04-12T12:30' });
    await add({
      type: 'flight',
      from: 'HND',
      to: 'LAX',
      startAt: '2027-04-12T17:00',
      endAt: '2027-04-12T11:00',
    });
    expect(await seen()).toMatchObject([
      { startAt: utc('2027-04-12T08:00'), endAt: utc('2027-04-12T18:00') },
      { type: 'transfer' },
    ]);
  });

  test("an overnight flight takes its airports' zones, and the date on which it leaves", async () => {
    const { add } = await weekendIn('Australia/Melbourne', '2027-11-07');
    const item = await add({
      type: 'flight',
      from: 'GRU',
      to: 'LHR',
      startAt: '2027-11-08T22:50',
      endAt: '2027-11-09T13:05',
    });
    expect(item).toMatchObject({ startAt: utc('2027-11-09T01:50'), endAt: utc('2027-11-09T13:05') });
    expect(flightDate(item.startAt, item.startZone)).toBe('2027-11-08');
  });

  test("a Monday flight from London is on Tuesday in a Melbourne weekend's time", async () => {
    const { add } = await weekendIn('Australia/Melbourne', '2027-04-02');
    const { startAt, startZone } = await add({ type: 'flight', from: 'LHR', startAt: '2027-03-29T21:00' });
    expect(instantInWords(startAt, startZone)).toMatch(/Mon.*21:00.*UTC\+1\b/);
    expect(instantInWords(startAt, 'Australia/Melbourne')).toMatch(/Tue.*07:00.*UTC\+11/);
  });

  test('saving an item unchanged moves nothing and tells nobody', async () => {
    const { add, base } = await weekendIn('Asia/Tokyo', '2027-04-09');
    let item = await add({ startAt: '2027-04-09T07:30' });
    for (let save = 0; save < 3; save++) item = await office.patch(`${base}/itinerary/${item.id}`, item);
    expect(await ilka.get(`${base}/trip`)).toMatchObject({
      revision: 1,
      items: [{ startAt: utc('2027-04-08T22:30') }],
    });
  });

  test('check-in follows the arrival, so the flight is next up', async () => {
    const { id, add, seen } = await weekendIn('Europe/Budapest', '2027-07-23');
    await add({
      type: 'flight',
      from: 'LHR',
      to: 'BUD',
      startAt: '2027-07-21T14:30',
      endAt: '2027-07-21T18:00',
    });
    const stay = { checkIn: '2027-07-21', checkOut: '2027-07-24' };
    await editPlan(office, id, (plan) => ({
      ...plan,
      hotels: [{ ...HOTEL_DEFAULTS, id: 'duna', name: 'Hotel Duna' }],
      rooms: [
        {
          ...ROOM_DEFAULTS,
          ...stay,
          id: 'single',
          hotelId: 'duna',
          occupants: [{ userId: ilka.id, ...stay }],
        },
      ],
    }));
    const items = await seen();
    expect(items).toMatchObject([
      { type: 'flight' },
      { stay: { date: stay.checkIn } },
      { stay: { date: stay.checkOut } },
    ]);
    const trip = await ilka.get(`/weekends/${items[0].weekendId}/trip`);
    expect(nextUp(journeyOf([trip]), Date.parse('2027-07-21T10:00Z'))?.lead.item.type).toBe('flight');
  });

  test.each([
    ['clocks', '2027-07-02T04:40'],
    ['instants', '2027-07-02T05:40'],
  ])("a new zone that keeps %s leaves an airport's time alone", async (keep, instant) => {
    const { add, base, seen } = await weekendIn();
    await add();
    await add({ type: 'flight', from: 'LHR', startAt: '2027-07-02T18:00' });
    expect((await office.send('PATCH', base, { timezone: 'Europe/Budapest' })).status).toBe(400);
    await office.patch(base, { timezone: 'Europe/Budapest', keep });
    expect(await seen()).toMatchObject([
      { startAt: utc(instant), startZone: 'Europe/Budapest' },
      { startAt: utc('2027-07-02T17:00'), startZone: 'Europe/London' },
    ]);
  });
});

test('flight numbers get one spelling, and need an airline', async () => {
  const { attempt } = await weekendIn();
  const spellings = {
    'U2 1234': 'U21234',
    u21234: 'U21234',
    '9W 7': '9W7',
    BA0123: 'BA123',
    'BA-123': 'BA123',
  };
  for (const [flightIata, stored] of Object.entries(spellings))
    expect((await attempt({ flightIata })).body.flightIata).toBe(stored);
  expect(await attempt({ flightIata: '1234' })).toMatchObject({
    status: 400,
    body: { fields: { flightIata: expect.stringContaining('airline code') } },
  });
});

describe('changes', () => {
  test('an edit of a stale version is refused', async () => {
    const { add, base, seen } = await weekendIn();
    const { id, version } = await add();
    await office.patch(`${base}/itinerary/${id}`, { version, title: 'First' });
    expect(await office.send('PATCH', `${base}/itinerary/${id}`, { version, title: 'Second' })).toMatchObject(
      { status: 409, body: { code: 'planConflict' } },
    );
    expect(await seen()).toMatchObject([{ title: 'First' }]);
  });

  test('a draft, a live edit and an undo each change only their own people', async () => {
    const { id, add, base } = await weekendIn();
    const imre = await newMember(office, 'Imre Sándor');
    const flight = await add({ type: 'flight' });
    const tickets = [{ userId: ilka.id, seat: '12A', bookingRef: 'K7Q20M' }];
    const seated = (plan: Plan) => ({
      ...plan,
      items: [{ ...plan.items[0], assigneeIds: [ilka.id, office.id], tickets }],
    });
    const standing = async () => (await office.get(`${base}/itinerary`))[0];

    await editPlan(office, id, seated, 'draft');
    await office.patch(`${base}/itinerary/${flight.id}`, { assigneeIds: [ilka.id, imre.id] });
    const [live] = await office.get(`${base}/changes`);
    await office.post(`${base}/draft/publish`, { id: randomUUID() });
    expect(await standing()).toMatchObject({ assigneeIds: [ilka.id, imre.id, office.id].sort(), tickets });
    await office.post(`${base}/changes/${live.id}/undo`, { id: randomUUID() });
    expect(await standing()).toMatchObject({ assigneeIds: [ilka.id, office.id].sort(), tickets });
  });

  test('an item, its history, revisions and a draft that were stored before a field existed all work', async () => {
    const { id, add, base, seen } = await weekendIn();
    const call = await add();
    await editPlan(
      office,
      id,
      (plan) => ({ ...plan, items: [...plan.items, { ...plan.items[0], id: 'copy' }] }),
      'draft',
    );
    const stored = {
      planRecords: 'fields',
      changeSets: 'operations',
      draftSteps: 'operations',
      revisions: 'changes',
      sharedEntries: 'entry',
    };
    for (const [table, column] of Object.entries(stored)) {
      await server.services.db
        .updateTable(table)
        .set((row) => ({ [column]: row.fn('replace', [column, row.val('"terminal":"",'), row.val('')]) }))
        .where('weekendId', '=', id)
        .execute();
    }

    const [added] = await office.get(`${base}/changes`);
    await office.post(`${base}/draft/publish`, { id: randomUUID() });
    const { items, changeLog } = await ilka.get(`${base}/trip`);
    expect([...items, changeLog[0].changes[0].after].map(({ terminal }) => terminal)).toEqual(['', '', '']);
    for (const note of ['Team kit', '']) await office.patch(`${base}/itinerary/${call.id}`, { note });
    await office.post(`${base}/changes/${added.id}/undo`, { id: randomUUID() });
    expect(await seen()).toMatchObject([{ id: 'copy' }]);
  });

  test('a change set sent again applies once', async () => {
    const { add, base, seen } = await weekendIn();
    const { id } = await add();
    const change = {
      id: randomUUID(),
      summary: 'Added a note',
      operations: [{ kind: 'item', id, before: { note: '' }, after: { note: 'Team kit' } }],
    };
    await office.post(`${base}/changes`, change);
    await office.patch(`${base}/itinerary/${id}`, { note: '' });
    const history = await office.get(`${base}/changes`);
    expect((await office.post(`${base}/changes`, change)).id).toBe(change.id);
    expect(await office.get(`${base}/changes`)).toEqual(history);
    expect(await seen()).toMatchObject([{ note: '' }]);
  });

  test('a draft is invisible to crew, whose copy stays fresh until it is published', async () => {
    const { id, add, base, seen } = await weekendIn();
    await add();
    const tag = (await ilka.send('GET', `${base}/itinerary`)).headers.get('etag') ?? '';
    const askAgain = async () =>
      (await ilka.send('GET', `${base}/itinerary`, undefined, { 'if-none-match': tag })).status;
    const renamed = (plan: Plan) => ({
      ...plan,
      items: plan.items.map((item) => ({ ...item, title: 'Early call' })),
    });
    await editPlan(office, id, renamed, 'draft');
    expect(await askAgain()).toBe(304);
    expect((await ilka.send('GET', `${base}/trip?draft=true`)).status).toBe(403);

    await office.post(`${base}/draft/publish`, { id: randomUUID() });
    expect(await askAgain()).toBe(200);
    expect(await seen()).toMatchObject([{ title: 'Early call' }]);
  });

  test('a new name, a flight status and a deletion each show on the very next read', async () => {
    const [{ add, base, seen }, other] = [await weekendIn(), await weekendIn()];
    const imre = await newMember(office, 'Imre Varga');
    const { id } = await add({ type: 'flight', assigneeIds: [ilka.id, imre.id] });
    await seen();
    await other.add();
    await seen();
    await office.patch(`/people/${imre.id}`, { displayName: 'Imre Nagy' });
    expect(await seen()).toMatchObject([{ companions: [{ displayName: 'Imre Nagy' }] }]);
    await office.put(`${base}/itinerary/${id}/flight-status`, { status: 'cancelled' });
    expect(await seen()).toMatchObject([{ flightStatus: { status: 'cancelled' } }]);
    await office.delete(base);
    expect(await seen()).toEqual([]);
  });

  test("each person's items are the office's, less links, their own name and other people's tickets", async () => {
    const { add, base } = await weekendIn();
    const crew = await Promise.all(
      ['Zoë "Z" Ferrán', 'Bram 🏁', 'Bram 🏁', 'Åsa, Jr'].map((name) => newMember(office, name)),
    );
    const tickets = [1, 2].map((index) => ({ userId: crew[index].id, seat: `${index}A`, bookingRef: '' }));
    const saved = await add({ title: 'Überfahrt \\ 東京', assigneeIds: crew.map(({ id }) => id), tickets });
    const [
      {
        tickets: _tickets,
        follows: _follows,
        delayMinutes: _delay,
        notKept: _notKept,
        companions,
        ...shared
      },
    ] = await office.get(`${base}/itinerary`);
    expect(saved).toMatchObject({ ...shared, companions });
    for (const member of crew) {
      const own = companions.findIndex(({ displayName }) => displayName === member.displayName);
      const seat = tickets.find(({ userId }) => userId === member.id)?.seat ?? '';
      expect(await member.get(`${base}/itinerary`)).toEqual([
        { ...shared, seat, companions: companions.toSpliced(own, 1) },
      ]);
    }
  });

  test('a document keeps someone in the party, and is in the history only if it brought them in', async () => {
    const { id, add, base, seen } = await weekendIn();
    const item = await add();
    await newDocument(office, id, ilka.id);
    expect(await office.get(`${base}/changes`)).toHaveLength(1);
    await newDocument(office, id, office.id);
    expect(await office.get(`${base}/changes`)).toHaveLength(2);
    await office.delete(`${base}/itinerary/${item.id}`);
    expect(await seen()).toEqual([]);
    expect(await ilka.get(`${base}/trip`)).toMatchObject({ inParty: true });
  });

  test('undo never brings back someone who has left the team', async () => {
    const { id, add, base } = await weekendIn();
    const leaver = await newMember(office, 'Imre Varga');
    await add({ assigneeIds: [ilka.id, leaver.id] });
    const removal = await editPlan(office, id, (plan) => ({ ...plan, items: [] }));
    await office.post(`/people/${leaver.id}/deactivate`);
    await office.post(`${base}/changes/${removal.id}/undo`, { id: randomUUID() });
    expect(await office.get(`${base}/itinerary`)).toMatchObject([{ assigneeIds: [ilka.id] }]);
  });
});

describe('names', () => {
  test('are found without their accents', () => {
    const names = ['Zoë Ferrán', 'Søren Kjærby', 'Łucja Wróbelska', 'Işıl Dağlı'];
    const found = ['ferran', 'soren', 'lucja', 'isil'].map((search) =>
      names.filter((name) => matchesSearch(name, search)),
    );
    expect(found).toEqual(names.map((name) => [name]));
  });

  test('match as tickets write them, and an initial is a question', () => {
    const team = [{ displayName: 'Ilka Varga' }, { displayName: 'Imre Varga' }];
    const match = nameMatcher(team);
    for (const typed of ['VARGA/ILKA MS', 'Varga Ilka', 'Varga, Ilka'])
      expect(match(typed).person).toBe(team[0]);
    expect(match('VARGA/I')).toEqual({ person: null, candidates: team });
  });
});
