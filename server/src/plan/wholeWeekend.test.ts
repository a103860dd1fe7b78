import { randomUUID } from 'node:crypto';
import { momentMinutesLater } from '@crew-travel/contract/plan/moments';
import { planAfterWeekendEdit } from '@crew-travel/contract/plan/planEdits';
import { HOTEL_DEFAULTS, ROOM_DEFAULTS } from '@crew-travel/contract/plan/planRecords';
import { planAfterSwap } from '@crew-travel/contract/plan/planSwap';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../../testing/testServer';
import { editPlan, newItem, newMember, newOffice, newWeekend, type Member } from '../../testing/testTeam';

let server: TestServer;
let office: Member, other: Member, ilka: Member;

beforeAll(async () => {
  server = await startTestServer();
  server.setTime('2027-06-01T09:00:00Z');
  office = await newOffice(server);
  other = await newMember(office, 'Pia Planner', { role: 'coordinator' });
  ilka = await newMember(office, 'Ilka Varga');
});
afterAll(() => server.discard());

const planOf = async (id) => (await office.get(`/weekends/${id}/plan`)).plan;
const publish = (id) => office.send('POST', `/weekends/${id}/draft/publish`, { id: randomUUID() });
const starts = async (id) =>
  (await planOf(id)).items.map(({ start }) => `${start.wall} ${start.zone}`).sort();
const found = async (id, kinds) =>
  (await office.get(`/weekends/${id}/findings`))
    .filter(({ kind }) => kinds.test(kind))
    .map(({ message }) => message);
const withRoom = (userId) => (plan) => {
  const nights = { checkIn: '2027-07-01', checkOut: '2027-07-05' };
  return {
    ...plan,
    hotels: [{ ...HOTEL_DEFAULTS, id: 'inn', name: 'Auberge', address: 'Malmedy' }],
    rooms: [
      { ...ROOM_DEFAULTS, ...nights, id: 'single', hotelId: 'inn', occupants: [{ userId, ...nights }] },
    ],
  };
};

test.each([
  [{ timezone: 'Asia/Singapore', keep: 'clocks' }, '2027-07-02T08:00 Asia/Singapore'],
  [{ timezone: 'Asia/Singapore', keep: 'instants' }, '2027-07-02T15:00 Asia/Singapore'],
  [{ startDate: '2027-07-09', endDate: '2027-07-11', movePlan: true }, '2027-07-09T08:00 Europe/London'],
  [{ startDate: '2027-07-01' }, '2027-07-02T08:00 Europe/London'],
])('a drafted 08:00 goes with the live plan after %j', async (edit, expected) => {
  const { id } = await newWeekend(office);
  await newItem(office, id, { startAt: '2027-07-02T07:00' });
  const draft = (plan) => {
    const call = { ...plan.items[0], start: momentMinutesLater(plan.items[0].start, 60) };
    return { ...plan, items: [call, { ...call, id: 'new' }] };
  };
  await editPlan(office, id, draft, 'draft');
  await other.patch(`/weekends/${id}`, edit);
  expect((await publish(id)).status).toBe(200);
  expect(await starts(id)).toEqual([expected, expected]);
});

test('a drafted zone also holds for an item that was added live meanwhile', async () => {
  const { id } = await newWeekend(office);
  await editPlan(office, id, (plan) => planAfterWeekendEdit(plan, { timezone: 'Asia/Tokyo' }), 'draft');
  await newItem(other, id);
  await publish(id);
  expect(await starts(id)).toEqual(['2027-07-02T06:40 Asia/Tokyo']);
});

test.each([
  [true, '09', '2027-07-08'],
  [false, '02', '2027-07-01'],
])('what is added or retimed live goes with a drafted move of days: %s', async (movePlan, day, checkIn) => {
  const { id } = await newWeekend(office);
  const [retimed, deleted] = [await newItem(office, id), await newItem(office, id)];
  const days = { startDate: '2027-07-09', endDate: '2027-07-11', movePlan };
  await editPlan(office, id, (plan) => planAfterWeekendEdit(plan, days), 'draft');
  await other.patch(`/weekends/${id}/itinerary/${retimed.id}`, { startAt: '2027-07-02T07:00' });
  await other.delete(`/weekends/${id}/itinerary/${deleted.id}`);
  await newItem(other, id, { startAt: '2027-07-02T12:00' });
  await editPlan(other, id, withRoom(other.id));
  await publish(id);
  expect(await starts(id)).toEqual(['07', '12'].map((hour) => `2027-07-${day}T${hour}:00 Europe/London`));
  expect(await planOf(id)).toMatchObject({
    weekend: { startDate: '2027-07-09' },
    rooms: [{ checkIn, occupants: [{ checkIn }] }],
  });
});

test('a plan moves with its nights, and names a time that the new day does not have', async () => {
  const { id } = await newWeekend(office);
  await newItem(office, id, { title: 'Curfew', startAt: '2027-07-04T01:30' });
  await editPlan(office, id, withRoom(other.id));
  const move = (startDate, endDate) =>
    office.send('PATCH', `/weekends/${id}`, { startDate, endDate, movePlan: true });
  expect((await move('2028-03-24', '2028-03-26')).body.message).toMatch(/Curfew: 01:30 .* does not exist/);
  await move('2027-11-05', '2027-11-07');
  const nights = { checkIn: '2027-11-04', checkOut: '2027-11-08' };
  expect(await planOf(id)).toMatchObject({
    items: [{ start: { at: '2027-11-07T01:30:00.000Z' } }],
    rooms: [{ ...nights, occupants: [nights] }],
  });
});

test('a copy of Spa for Austin, draft and all, drops Cologne and the hotel and lists them until they are filled in', async () => {
  const { id } = await newWeekend(office, { venue: 'Spa', timezone: 'Europe/Brussels' });
  const fly = (title, from, to, day) =>
    newItem(office, id, {
      ...{ type: 'flight', title, from, to, assigneeIds: [ilka.id] },
      ...{ startAt: `2027-07-0${day}T09:00`, endAt: `2027-07-0${day}T11:20` },
    });
  const [out, home] = [await fly('Out', 'LHR', 'CGN', 1), await fly('Home', 'CGN', 'LHR', 5)];
  await editPlan(office, id, withRoom(ilka.id), 'draft');
  const austin = { name: 'US round', venue: 'Austin', timezone: 'America/Chicago', startDate: '2027-10-22' };
  const copy = await office.post(`/weekends/${id}/copy`, austin);
  await publish(copy.id);

  const { items, hotels, rooms } = await planOf(copy.id);
  expect([out, home].map((flight) => items.find((item) => item.id === flight.id))).toMatchObject([
    { from: 'LHR', to: null, end: null, start: { zone: 'Europe/London' } },
    { from: null, to: 'LHR', end: null, start: { zone: 'America/Chicago', wall: '2027-10-25T09:00' } },
  ]);
  expect([hotels, rooms]).toMatchObject([[{ address: '' }], [{ checkIn: '2027-10-21' }]]);
  expect(await found(copy.id, /notKept/i)).toEqual([
    'Out was copied without its arrival airport (was CGN) and its landing (was 11:20).',
    expect.stringContaining('without their hotel'),
    'Home was copied without its departure airport (was CGN) and its landing (was 11:20).',
  ]);
  expect(JSON.stringify(await ilka.get(`/weekends/${copy.id}/trip`))).not.toContain('CGN');

  await office.patch(`/weekends/${copy.id}/itinerary/${out.id}`, { to: 'AUS', endAt: '2027-10-21T13:30' });
  await office.patch(`/weekends/${copy.id}/itinerary/${home.id}`, { from: 'AUS' });
  await editPlan(office, copy.id, (plan) => ({
    ...plan,
    hotels: [{ ...plan.hotels[0], name: 'Lone Star' }],
  }));
  expect(await found(copy.id, /notKept/i)).toEqual(['Home was copied without its landing (was 11:20).']);
});

test('undoing an undo lets the first change stand, and be undone, again', async () => {
  const { id } = await newWeekend(office);
  await newItem(office, id);
  const history = () => office.get(`/weekends/${id}/changes`);
  const undo = async (index) =>
    office.post(`/weekends/${id}/changes/${(await history()).at(index).id}/undo`, { id: randomUUID() });
  await undo(0);
  expect((await undo(0)).summary).toMatch(/^Redid: Added/);
  expect((await history()).map(({ undone }) => undone)).toEqual([false, true, false]);
  await undo(-1);
  expect(await starts(id)).toEqual([]);
});

test('a draft that would end an item before its start is refused by that item’s name', async () => {
  const { id } = await newWeekend(office);
  const item = await newItem(office, id, { endAt: '2027-07-02T09:00' });
  const [{ start }] = (await planOf(id)).items;
  const operations = [
    { kind: 'item', id: item.id, before: { start }, after: { start: momentMinutesLater(start, 80) } },
  ];
  await office.post(`/weekends/${id}/draft`, { id: randomUUID(), summary: 'Later', operations });
  await other.patch(`/weekends/${id}/itinerary/${item.id}`, { endAt: '2027-07-02T07:00' });
  expect((await publish(id)).body.message).toContain('Lobby call: It would end');
});

test('two calls at one minute clash though one has no place', async () => {
  const { id } = await newWeekend(office);
  for (const location of ['Garage', '']) await newItem(office, id, { location, assigneeIds: [office.id] });
  expect(await found(id, /twoPlaces/)).toHaveLength(1);
});

test('a swap hands over a hotel item that is running, and not one that is over', async () => {
  const { id } = await newWeekend(office);
  for (const [title, endAt] of [
    ['Over', '2027-07-02T11:00'],
    ['Running', '2027-07-05T11:00'],
  ])
    await newItem(office, id, {
      type: 'hotel',
      title,
      startAt: '2027-07-01T15:00',
      endAt,
      assigneeIds: [other.id],
    });
  const swap = { leaverId: other.id, substituteId: ilka.id, since: '2027-07-03T08:00:00.000Z' };
  const { items } = planAfterSwap(await planOf(id), swap);
  expect(items.filter(({ assigneeIds }) => assigneeIds.includes(ilka.id))).toMatchObject([
    { title: 'Running' },
  ]);
});
