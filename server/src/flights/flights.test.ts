import { HOUR_MS, MINUTE_MS } from '@crew-travel/contract/time/time';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { startMockFlightSource, type MockFlightSource } from '../../testing/mockFlightSource';
import { startPushMocks, type PushMocks } from '../../testing/pushMocks';
import { startTestServer, type TestServer } from '../../testing/testServer';
import { newItem, newMember, newOffice, newWeekend } from '../../testing/testTeam';
import { openFlightSource } from './source';

let mocks: PushMocks;
let source: MockFlightSource;
let servers: [TestServer, ...TestServer[]];

/** The flight leaves São Paulo on 8 November at 22:50, which is 01:50 UTC on the 9th. */
const TEN_HOURS_BEFORE = '2027-11-08T15:50:00Z';
const STATUS_PATH = '/flights/BA246/status?date=2027-11-08';

beforeEach(async () => {
  [mocks, source] = await Promise.all([startPushMocks(), startMockFlightSource()]);
  servers = [await startTestServer({ ...mocks.env, ...source.env })];
  servers[0].setTime(TEN_HOURS_BEFORE);
  // Runs the first sweep now, so that the next comes only when a test moves the clock.
  await runJobs();
});
afterEach(async () => {
  for (const server of servers.reverse()) await server.discard();
  await Promise.all([mocks.stop(), source.stop()]);
});

async function runJobs(): Promise<void> {
  // Two SQLite connections in one thread would block each other, so only on PostgreSQL do the servers race.
  if (servers[0].env.DATABASE_URL) await Promise.all(servers.map(({ services }) => services.jobs.runDue()));
  else for (const { services } of servers) await services.jobs.runDue();
}

async function later(ms = 16 * MINUTE_MS): Promise<void> {
  await runJobs();
  for (const server of servers) server.passTime(ms);
  await runJobs();
}

async function teamAboard(details: object = {}) {
  const office = await newOffice(servers[0]);
  const crew = await newMember(office, 'Ilka Varga');
  const weekend = await newWeekend(office, { timezone: 'America/Sao_Paulo' });
  const flight = { type: 'flight', title: 'Home', flightIata: 'ba 0246', from: 'GRU', to: 'LHR' } as const;
  const times = { startAt: '2027-11-08T22:50', endAt: '2027-11-09T13:05' };
  const item = await newItem(office, weekend.id, { ...flight, ...times, assigneeIds: [crew.id], ...details });
  const itemPath = `/weekends/${weekend.id}/itinerary/${item.id}`;
  await crew.post(`/weekends/${weekend.id}/receipts`, { revision: 1, acknowledged: true });
  const phone = await mocks.newPhone(crew);
  return {
    office,
    crew,
    itemPath,
    byHand: `${itemPath}/flight-status`,
    shown: async () => (await crew.get(`/weekends/${weekend.id}/trip`)).items[0].flightStatus,
    // Pushes named for the weekend are the office's edits, or chase a missing Got it.
    told: () => phone.pushes().filter(({ title }) => !title.endsWith(weekend.name)),
  };
}

const report = (state: string, departure: object = {}) => source.answer('BA246', [{ state, departure }]);

test('with nothing known a flight is scheduled, under any spelling of its number', async () => {
  const { crew, shown } = await teamAboard();
  expect(await shown()).toBeNull();
  expect(await crew.get('/flights/ba-0246/status?date=2027-11-08')).toMatchObject({
    flightIata: 'BA246',
    date: '2027-11-08',
    status: 'scheduled',
    fetchedAt: null,
  });
  const faults = ['/flights/246/status?date=2027-11-08', '/flights/BA246/status?date=2027-02-30'];
  const answers = await Promise.all(faults.map((path) => crew.send('GET', path)));
  expect(answers.map(({ body }) => Object.keys(body.fields))).toEqual([['iata'], ['date']]);
});

test('the source is asked once in 15 minutes, however many teams, phones and processes ask', async () => {
  const teams = [await teamAboard(), await teamAboard()];
  servers.push(await startTestServer(servers[0].env));
  servers[1]?.setTime(servers[0].services.clock.instant());
  report('Expected');
  const counts = [];
  for (const minutes of [2, 7, 7, 2]) {
    await later(minutes * MINUTE_MS);
    await Promise.all(teams.flatMap(({ crew }) => [1, 2, 3].map(() => crew.get(STATUS_PATH))));
    counts.push(source.requests.length);
  }
  expect(counts).toEqual([1, 1, 1, 2]);
  expect(source.requests[0]).toBe('BA246 2027-11-08');
  for (const { shown } of teams)
    expect(await shown()).toMatchObject({ status: 'onTime', setByOffice: false });
});

test('the source is asked only within 24 hours of departure, and no more once the flight has gone', async () => {
  await teamAboard({ startAt: '2027-11-09T13:50', endAt: '2027-11-10T04:00' });
  report('expected');
  await later(50 * MINUTE_MS);
  expect(source.requests).toHaveLength(0);
  await later(12 * MINUTE_MS);
  expect(source.requests).toHaveLength(1);
  await later(27 * HOUR_MS);
  expect(source.requests).toHaveLength(1);
});

test('the source is asked again when a clock that ran 9 hours fast is corrected', async () => {
  await teamAboard();
  report('expected');
  await later(9 * HOUR_MS);
  expect(source.requests).toHaveLength(1);
  await later(-9 * HOUR_MS);
  expect(source.requests).toHaveLength(2);
});

test('a delayed flight is followed past its scheduled time', async () => {
  const { shown } = await teamAboard();
  report('delayed', { estimated: '2027-11-09T06:00' });
  await later();
  report('Canceled');
  await later(14 * HOUR_MS);
  expect((await shown()).status).toBe('cancelled');
});

test('a reply about another day or airport withdraws no cancellation', async () => {
  const { shown } = await teamAboard();
  report('cancelled');
  await later();
  const cancelled = await shown();
  for (const departure of [{ scheduled: '2027-11-09T22:50' }, { iata: 'EZE' }]) {
    report('expected', departure);
    await later();
    expect(await shown()).toEqual({ ...cancelled, status: 'cancelled' });
  }
  report('expected', { scheduled: '2027-11-08T22:50' });
  await later();
  expect((await shown()).status).toBe('onTime');
});

test('an early reply shows which clock +00:00 is on, so a delay as long as the offset is not lost', async () => {
  const { shown } = await teamAboard();
  report('expected', { estimated: '2027-11-08T22:50:00+00:00' });
  await later();
  report('expected', { estimated: '2027-11-09T01:50:00+00:00' });
  await later();
  expect(await shown()).toMatchObject({ status: 'delayed', departureEstimated: '2027-11-09T04:50:00.000Z' });
});

test('whatever way the source fails, the last status stands with its time', async () => {
  const { crew } = await teamAboard();
  report('delayed', { estimated: '2027-11-09T00:05:00-03:00', gate: 312 });
  await later();
  const known = await crew.get(STATUS_PATH);
  expect(known).toMatchObject({ departureEstimated: '2027-11-09T03:05:00.000Z', departureGate: '312' });
  const oversized = JSON.stringify({ data: [{ state: 'expected', pad: 'x'.repeat(2 ** 20) }] });
  const badTime = [{ state: 'expected', departure: { estimated: 'soon' } }];
  const badGate = [{ state: 'expected', departure: { gate: 'A\0' } }];
  const failures = ['hang up', 500, 302, '<html>Down</html>', 'null', [], [{}], badTime, badGate, oversized];
  for (const failure of failures) {
    source.answer('BA246', failure);
    await later();
    expect(await crew.get(STATUS_PATH)).toEqual(known);
  }
  await later(5 * MINUTE_MS);
  expect(source.requests).toHaveLength(1 + failures.length);
});

test.each([
  ['2027-11-08 23:50', 'delayed', '2027-11-09T02:50:00.000Z'],
  ['2027-11-09 01:55Z', 'scheduled', '2027-11-09T01:55:00.000Z'],
  [Date.parse('2027-11-09T02:50Z') / 1000, 'delayed', '2027-11-09T02:50:00.000Z'],
])(
  'an estimate of %j beside an unknown word is read as %s',
  async (estimated, status, departureEstimated) => {
    const { shown } = await teamAboard();
    report('boarding soon', { estimated });
    await later();
    expect(await shown()).toMatchObject({ status, departureEstimated });
  },
);

test("a through flight's other leg is never shown", async () => {
  const { shown } = await teamAboard();
  const firstLeg = {
    state: 'delayed',
    departure: { iata: 'EZE', gate: '1', estimated: '2027-11-09T02:30Z' },
  };
  source.answer('BA246', [firstLeg, { state: 'expected', departure: { iata: 'gru', gate: '2' } }]);
  await later();
  expect(await shown()).toMatchObject({ status: 'onTime', departureGate: '2' });
  report('delayed', { estimated: '2027-11-07T23:30' });
  await later();
  expect(await shown()).toMatchObject({ status: 'onTime', departureGate: '2' });
});

test('those aboard hear of a gate, a delay, its end and a cancellation, each once', async () => {
  const { office, told } = await teamAboard();
  const grounded = await mocks.newPhone(await newMember(office, 'Imre Varga'));
  for (const [state, departure] of [
    ['expected', {}],
    ['expected', { gate: 'B1' }],
    ['expected', { gate: 'B1' }],
    ['delayed', { gate: 'B1', estimated: '2027-11-09T00:02' }],
    ['delayed', { gate: 'B1', estimated: '2027-11-09T00:04' }],
    ['expected', { gate: 'C7' }],
    ['cancelled', {}],
    ['cancelled', { gate: 'C7' }],
  ] as const) {
    report(state, departure);
    await later();
    // Its push goes out before the next report, which would otherwise race it for the gate.
    await later(2 * MINUTE_MS);
  }
  const scheduled = 'Scheduled Mon 8 Nov 22:50 (UTC-3).';
  expect(told().map(({ title, body }) => `${title} | ${body}`)).toEqual([
    `BA246 leaves from gate B1 | ${scheduled} Gate B1.`,
    'BA246 is delayed | Home: departure now Tue 9 Nov 00:02 (UTC-3), was Mon 8 Nov 22:50 (UTC-3); arrival now 14:17, was 13:05 (Tue 9 Nov, UTC+0). Gate B1. Bag drop may still close at the usual time.',
    'BA246 is back to its planned time | Home: departure now Mon 8 Nov 22:50 (UTC-3), was Tue 9 Nov 00:02 (UTC-3); arrival now 13:05, was 14:17 (Tue 9 Nov, UTC+0). Gate C7.',
    'BA246 is cancelled | Home, Mon 8 Nov 22:50 (UTC-3). Ask the travel office what happens next.',
  ]);
  expect(grounded.pushes()).toEqual([]);
});

test("a status set by hand is that team's alone, and outranks the source until it is cleared", async () => {
  const [ours, theirs] = [await teamAboard(), await teamAboard()];
  const delay = { status: 'delayed', departureEstimated: '2027-11-09T00:30', departureGate: 'gate b12' };
  await ours.office.put(ours.byHand, delay);
  await ours.office.put(ours.byHand, delay);
  report('expected');
  await later();
  expect(await ours.shown()).toMatchObject({
    status: 'delayed',
    departureEstimated: '2027-11-09T03:30:00.000Z',
    departureGate: 'B12',
    setByOffice: true,
  });
  expect((await theirs.shown()).status).toBe('onTime');
  expect([ours.told().length, theirs.told().length]).toEqual([1, 0]);
  expect(await ours.office.delete(ours.byHand)).toMatchObject({ status: 'onTime', setByOffice: false });
});

test('a cancellation does not follow an item to the flight that it is rebooked on', async () => {
  const { office, itemPath, byHand, shown } = await teamAboard();
  await office.put(byHand, { status: 'cancelled' });
  await office.patch(itemPath, { flightIata: 'LA8084' });
  expect(await shown()).toBeNull();
});

test('a charter with no number can be given a status', async () => {
  const { office, byHand, told } = await teamAboard({ flightIata: null });
  await office.put(byHand, { status: 'delayed' });
  await later();
  expect(told()).toMatchObject([{ title: 'Home is delayed' }]);
  expect(source.requests).toEqual([]);
});

test('a slip of the hand is refused by field', async () => {
  const { office, byHand, shown } = await teamAboard();
  for (const [typed, field] of [
    [{ status: 'late' }, 'status'],
    [{ status: 'onTime', departureEstimated: '2027-11-08T23:30' }, 'status'],
    [{ status: 'delayed', departureEstimated: '2027-11-08T00:30' }, 'departureEstimated'],
    [{ status: 'delayed', departureEstimated: '2027-11-08T22:00' }, 'departureEstimated'],
    [{ status: 'delayed', departureEstimated: 'soon' }, 'departureEstimated'],
    [
      { status: 'delayed', departureEstimated: '2027-11-09T12:00', arrivalEstimated: '2027-11-09T14:00' },
      'arrivalEstimated',
    ],
  ] as const) {
    const { status, body } = await office.send('PUT', byHand, typed);
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  }
  expect(await shown()).toBeNull();
});

test('faulty settings are named at start', () => {
  for (const [name, value] of [
    ['FLIGHT_SOURCE_URL', 'https://flights.example/all'],
    ['FLIGHT_SOURCE_URL', 'http://flights.example/{flight}'],
    ['FLIGHT_SOURCE_HEADERS', 'key: value'],
    ['FLIGHT_SOURCE_FIELDS', '{"gate":"gate"}'],
    ['FLIGHT_SOURCE_STATES', '{"late":"tardy"}'],
  ] as const) {
    expect(() => openFlightSource({ ...source.env, [name]: value })).toThrow(name);
  }
});
