import { randomUUID } from 'node:crypto';
import type { NewItem } from '@crew-travel/contract/plan/itemInput';
import type { Plan } from '@crew-travel/contract/plan/plan';
import { HOTEL_DEFAULTS, partyOf, ROOM_DEFAULTS } from '@crew-travel/contract/plan/planRecords';
import { planAfterSwap, ticketsToReissue } from '@crew-travel/contract/plan/planSwap';
import { HOUR_MS } from '@crew-travel/contract/time/time';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import type { Json } from '../../testing/apiClient';
import { startPushMocks, type PushMocks } from '../../testing/pushMocks';
import { startTestServer, type TestServer } from '../../testing/testServer';
import {
  editPlan,
  freshEmail,
  newItem,
  newMember,
  newOffice,
  newWeekend,
  type Member,
} from '../../testing/testTeam';
import { listPlanHolders } from './planHolders';

const HUNGARY = {
  name: 'Hungarian round',
  venue: 'Hungaroring',
  timezone: 'Europe/Budapest',
  startDate: '2027-07-23',
  endDate: '2027-07-25',
};
const flight = (from: string, to: string, startAt: string, endAt: string) =>
  ({ type: 'flight', title: `${from} to ${to}`, from, to, startAt, endAt }) as const;
const OUT = flight('LHR', 'BUD', '2027-07-22T14:30', '2027-07-22T18:00');
const HOME = flight('BUD', 'LHR', '2027-07-26T10:00', '2027-07-26T11:40');
const CALL = { startAt: '2027-07-23T06:40' };

let server: TestServer;
let mocks: PushMocks;
let office: Member;
let ilka: Member;
let weekendId: string;

const add = (details: Partial<NewItem>, to = weekendId) =>
  newItem(office, to, { assigneeIds: [ilka.id], ...details });
const findings = (): Promise<Json[]> => office.get(`/weekends/${weekendId}/findings`);
const kinds = async () => (await findings()).map(({ kind }) => kind);
const livePlan = async (id = weekendId): Promise<Plan> => (await office.get(`/weekends/${id}/plan`)).plan;

/** Flights with a ticket each way, a call and a bed. */
async function planSoundTrip() {
  const tickets = [{ userId: ilka.id, seat: '14C', bookingRef: 'QX7P2M' }];
  await add({ ...OUT, flightIata: 'BA866', tickets });
  await add({ ...HOME, flightIata: 'BA867', tickets });
  await add(CALL);
  const nights = { checkIn: '2027-07-22', checkOut: '2027-07-26' };
  const hotel = { ...HOTEL_DEFAULTS, id: randomUUID(), name: 'Hotel Duna' };
  const room = {
    ...ROOM_DEFAULTS,
    ...nights,
    id: randomUUID(),
    hotelId: hotel.id,
    roomNumber: '0712',
    confirmation: '12E345',
    occupants: [{ userId: ilka.id, ...nights }],
  };
  await editPlan(office, weekendId, (plan) => ({ ...plan, hotels: [hotel], rooms: [room] }));
}

beforeAll(async () => {
  mocks = await startPushMocks();
  server = await startTestServer(mocks.env);
  server.setTime('2027-07-20T09:00:00Z');
});
afterAll(async () => {
  await server.discard();
  await mocks.stop();
});
beforeEach(async () => {
  office = await newOffice(server);
  ilka = await newMember(office, 'Ilka Varga');
  weekendId = (await newWeekend(office, HUNGARY)).id;
});

describe('the plan check', () => {
  test('finds nothing in a sound weekend', async () => {
    await planSoundTrip();
    await add({ type: 'transfer', title: 'Van to the track', ...CALL, endAt: '2027-07-23T07:10' });
    expect(await findings()).toEqual([]);
  });

  test('reports one clash for everyone in it, and a dismissal lasts until the times change', async () => {
    const assigneeIds = [ilka.id, (await newMember(office, 'Zoë Ferrán')).id];
    await add({
      type: 'other',
      title: 'Briefing',
      location: 'Garage',
      startAt: '2027-07-23T09:00',
      endAt: '2027-07-23T10:00',
      assigneeIds,
    });
    const photo = await add({
      type: 'other',
      title: 'Photo',
      location: 'Grid',
      startAt: '2027-07-23T09:30',
      assigneeIds,
    });
    const found = await findings();
    expect(found).toMatchObject([{ kind: 'twoPlaces', dismissed: false }]);
    expect(found[0].message).toContain('Ilka Varga and Zoë Ferrán cannot be at both Briefing and Photo');

    for (const dismissed of [true, false, true]) {
      await office.put(`/weekends/${weekendId}/findings/${found[0].id}`, { dismissed });
      expect(await findings()).toMatchObject([{ dismissed }]);
    }
    await office.patch(`/weekends/${weekendId}/itinerary/${photo.id}`, { startAt: '2027-07-23T09:45' });
    expect(await findings()).toMatchObject([{ dismissed: false }]);
  });

  test('finds a transfer that leaves before the landing', async () => {
    await planSoundTrip();
    await add({ type: 'transfer', title: 'Airport van', startAt: '2027-07-22T17:45' });
    expect(await kinds()).toEqual(['transferBeforeLanding']);
  });

  async function setStatus(flightIata: string, status: object) {
    const { id } = (await livePlan()).items.find((item) => item.flightIata === flightIata)!;
    await office.put(`/weekends/${weekendId}/itinerary/${id}/flight-status`, status);
  }

  test.each([
    ['its new landing', { arrivalEstimated: '2027-07-22T17:10:00Z' }, '19:10'],
    ['its new take-off', { departureEstimated: '2027-07-22T15:00:00Z' }, '19:30'],
  ])('finds the transfer that a delayed flight misses, by %s', async (_name, estimate, landing) => {
    await planSoundTrip();
    await add({ type: 'transfer', title: 'Airport van', startAt: '2027-07-22T18:45' });
    expect(await kinds()).toEqual([]);
    await setStatus('BA866', { status: 'delayed', ...estimate });
    expect(await findings()).toMatchObject([
      {
        kind: 'transferBeforeLanding',
        message: expect.stringContaining(`lands Thu 22 Jul ${landing} (UTC+2)`),
      },
    ]);
    await setStatus('BA866', { status: 'onTime' });
    expect(await kinds()).toEqual([]);
  });

  test('finds the rest that a delay cuts short', async () => {
    await planSoundTrip();
    await setStatus('BA866', { status: 'delayed', departureEstimated: '2027-07-22T20:30:00Z' });
    expect(await findings()).toMatchObject([
      { kind: 'shortRest', message: expect.stringContaining('Only 5 h 40 min of rest') },
    ]);
  });

  test.each([
    ['out', 'BA866', flight('LGW', 'BUD', '2027-07-22T15:30', '2027-07-22T19:00')],
    ['home', 'BA867', flight('BUD', 'LHR', '2027-07-26T11:00', '2027-07-26T12:40')],
  ])('finds a cancelled flight %s, until there is another', async (_way, flightIata, rebooked) => {
    await planSoundTrip();
    await setStatus(flightIata, { status: 'cancelled' });
    expect(await findings()).toMatchObject([
      { kind: 'flightCancelled', message: expect.stringContaining('no other flight for Ilka Varga') },
    ]);
    await add(rebooked);
    expect(await kinds()).toEqual([]);
  });

  test('finds someone with nothing planned', async () => {
    await editPlan(office, weekendId, (plan) => ({ ...plan, members: [{ id: ilka.id }] }));
    expect(await findings()).toMatchObject([{ kind: 'nothingPlanned', userIds: [ilka.id] }]);
  });

  test('finds no way home, until the next weekend has an onward flight', async () => {
    await add(OUT);
    await add(CALL);
    expect(await kinds()).toEqual(['noWayHome']);
    const next = await newWeekend(office, {
      timezone: 'Europe/Brussels',
      startDate: '2027-07-30',
      endDate: '2027-08-01',
    });
    await add(flight('BUD', 'BRU', '2027-07-27T10:00', '2027-07-27T12:00'), next.id);
    expect(await kinds()).toEqual([]);
  });

  test("finds less rest than the weekend's minimum", async () => {
    await add({ type: 'other', title: 'Car build', startAt: '2027-07-22T19:00', endAt: '2027-07-23T00:30' });
    await add(CALL);
    expect(await findings()).toMatchObject([
      { kind: 'shortRest', message: expect.stringContaining('Only 6 h 10 min of rest') },
    ]);
    await office.patch(`/weekends/${weekendId}`, { minRestHours: 6 });
    expect(await kinds()).toEqual([]);
  });
});

test("someone's soonest unconfirmed change moves on as each passes, and back with the clock", async () => {
  for (const hour of ['06', '08']) await add({ startAt: `2027-07-23T${hour}:00Z` });
  const began = server.services.clock.instant();
  const soonest = [];
  for (const hour of ['05', '07', '09', '07', '05']) {
    server.setTime(`2027-07-23T${hour}:00:00.000Z`);
    const [holder] = await listPlanHolders(server.services, { id: weekendId, teamId: office.teamId });
    soonest.push(`${holder.changeCount} from ${holder.soonest.at.slice(11, 13)}`);
  }
  server.setTime(began);
  expect(soonest).toEqual(['2 from 06', '2 from 08', '2 from 06', '2 from 08', '2 from 06']);
});

test('who has the plan lists the most urgent first, and a reminder reaches only those behind', async () => {
  const [zoe, soren] = [await newMember(office, 'Zoë Ferrán'), await newMember(office, 'Søren Kjærby')];
  const imre = await office.post('/people', { email: freshEmail(), displayName: 'Imre Varga', role: 'crew' });
  const userIds = [ilka.id, zoe.id, soren.id, imre.id];
  for (const [index, id] of userIds.entries())
    await add({ startAt: `2027-07-23T0${5 + index}:00`, assigneeIds: [id] });
  const receipts = `/weekends/${weekendId}/receipts`;
  await ilka.post(receipts, { revision: 1, acknowledged: true });
  await zoe.post(receipts, { revision: 1, acknowledged: false });
  expect(await office.get(receipts)).toMatchObject([
    { userId: zoe.id, state: 'onPhone', changeCount: 1 },
    { userId: soren.id, state: 'notOnPhone' },
    { userId: imre.id, state: 'notSignedIn' },
    { userId: ilka.id, state: 'acknowledged', changeCount: 0, soonest: null },
  ]);

  const phones = await Promise.all([ilka, zoe, soren].map((member) => mocks.newPhone(member)));
  await office.post(`${receipts}/remind`, { userIds: [ilka.id, zoe.id, imre.id] });
  server.passTime(HOUR_MS);
  await vi.waitFor(async () => {
    await server.services.jobs.runDue();
    const reminders = phones.map(
      (phone) => phone.pushes().filter(({ body }) => body.includes('so that the office knows')).length,
    );
    expect(reminders).toEqual([0, 1, 0]);
  }, 10_000);
});

test('holdings list what is still ahead', async () => {
  await planSoundTrip();
  await add({ title: 'Factory call', startAt: '2027-07-19T08:00' });
  const lines = [/^LHR to BUD.*BA866 · QX7P2M$/, /^Lobby call/, /^BUD to LHR/, /^A bed at Hotel Duna/].map(
    (line) => expect.stringMatching(line),
  );
  expect(await office.get(`/people/${ilka.id}/holdings`)).toEqual([
    { weekendId, weekendName: HUNGARY.name, lines },
  ]);
});

test('a copy keeps clock times and people, drops bookings, and stays hidden until it is published', async () => {
  await planSoundTrip();
  const source = await livePlan();
  const copy = await office.post(`/weekends/${weekendId}/copy`, {
    name: 'Singapore round',
    venue: 'Marina Bay',
    timezone: 'Asia/Singapore',
    startDate: '2027-10-08',
  });
  expect(copy.endDate).toBe('2027-10-10');
  expect(await ilka.get('/weekends')).toHaveLength(1);

  await office.post(`/weekends/${copy.id}/draft/publish`, { id: randomUUID() });
  const trip = await ilka.get(`/weekends/${copy.id}/trip`);
  expect(trip.items.filter(({ stay }: Json) => !stay)).toMatchObject([
    { from: 'LHR', to: null, flightIata: null, seat: '', bookingRef: '' },
    {
      title: 'Lobby call',
      startAt: expect.stringContaining('2027-10-07T22:40'),
      startZone: 'Asia/Singapore',
    },
    { from: null, to: 'LHR' },
  ]);
  expect(trip.stays).toMatchObject([
    { checkIn: '2027-10-07', checkOut: '2027-10-11', roomNumber: null, confirmation: '' },
  ]);
  expect(await livePlan()).toEqual(source);
});

test.each([
  ['back', '2027-10-29', '2027-10-30T04:40', '2027-10-31T05:40', '2027-10-31T00:30'],
  ['forward', '2028-03-24', '2028-03-25T05:40', '2028-03-26T04:40', '2028-03-26T01:30'],
])(
  'a copy onto the weekend when the clocks go %s keeps each call at its clock time',
  async (_way, startDate, saturday, sunday, curfew) => {
    await add({ title: 'Saturday call', startAt: '2027-07-24T06:40' });
    await add({ title: 'Curfew', startAt: '2027-07-25T02:30' });
    await add({ title: 'Sunday call', startAt: '2027-07-25T06:40' });
    const copy = await office.post(`/weekends/${weekendId}/copy`, { ...HUNGARY, startDate });
    await office.post(`/weekends/${copy.id}/draft/publish`, { id: randomUUID() });
    const items: Json[] = await ilka.get(`/weekends/${copy.id}/itinerary`);
    expect(items.map(({ startAt }) => startAt.slice(0, 16))).toEqual([saturday, curfew, sunday]);
    expect(await office.get(`/weekends/${copy.id}/findings`)).toContainEqual(
      expect.objectContaining({
        message: expect.stringMatching(/^Curfew was copied without its time .*02:30/),
      }),
    );
  },
);

test('a weekend that is made or copied again with the same client id is made once', async () => {
  for (const path of ['/weekends', `/weekends/${weekendId}/copy`]) {
    const send = () => office.post(path, { ...HUNGARY, clientId: 'first press' });
    expect(await send()).toEqual(await send());
  }
  expect(await office.get('/weekends')).toHaveLength(3);
});

describe('a swap', () => {
  async function swapFrom(since: string | null) {
    await planSoundTrip();
    const zoe = await newMember(office, 'Zoë Ferrán');
    const swap = { leaverId: ilka.id, substituteId: zoe.id, since };
    const reissued = ticketsToReissue(await livePlan(), swap).map(
      ({ item, bookingRef }) => `${item.flightIata} ${bookingRef}`,
    );
    await editPlan(office, weekendId, (plan) => planAfterSwap(plan, swap));
    return { zoe, reissued, trip: await zoe.get(`/weekends/${weekendId}/trip`) };
  }

  test('hands over everything but the tickets', async () => {
    const { zoe, reissued, trip } = await swapFrom(null);
    expect(reissued).toEqual(['BA866 QX7P2M', 'BA867 QX7P2M']);
    expect(trip.items).toHaveLength(5);
    expect(JSON.stringify(trip)).not.toContain('QX7P2M');
    expect([...partyOf(await livePlan())]).toEqual([zoe.id]);
  });

  test.each([
    ['all of the nights', '2027-07-22', [['0800', '2027-07-22', '2027-07-26']]],
    [
      'the last two',
      '2027-07-24',
      [
        ['0712', '2027-07-22', '2027-07-24'],
        ['0800', '2027-07-24', '2027-07-26'],
      ],
    ],
  ])('leaves a substitute in the bed that they have for %s', async (_nights, checkIn, stays) => {
    await planSoundTrip();
    const zoe = await newMember(office, 'Zoë Ferrán');
    const own = {
      hotelName: 'Hotel Duna',
      hotelAddress: '',
      roomNumber: '0800',
      checkIn,
      checkOut: '2027-07-26',
    };
    await office.post(`/weekends/${weekendId}/rooms`, { ...own, occupantIds: [zoe.id] });
    await editPlan(office, weekendId, (plan) =>
      planAfterSwap(plan, { leaverId: ilka.id, substituteId: zoe.id, since: null }),
    );
    const beds: Json[] = await zoe.get(`/weekends/${weekendId}/room`);
    expect(beds.map((bed) => [bed.roomNumber, bed.checkIn, bed.checkOut])).toEqual(stays);
    expect([...partyOf(await livePlan())]).toEqual([zoe.id]);
    expect(await kinds()).toEqual([]);
  });

  test('in mid-weekend splits the bed and leaves the past alone', async () => {
    const { reissued, trip } = await swapFrom('2027-07-24T10:00:00.000Z');
    expect(reissued).toEqual(['BA867 QX7P2M']);
    expect(trip.stays).toMatchObject([{ checkIn: '2027-07-24', checkOut: '2027-07-26' }]);
    expect(await ilka.get(`/weekends/${weekendId}/room`)).toMatchObject([
      { checkIn: '2027-07-22', checkOut: '2027-07-24' },
    ]);
  });
});
