import { randomUUID } from 'node:crypto';
import { planAfterFix } from '@crew-travel/contract/checks/fixes';
import { startingAt } from '@crew-travel/contract/plan/links';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../../testing/testServer';
import { editPlan, newItem, newMember, newOffice, newWeekend, type Member } from '../../testing/testTeam';

let server: TestServer;
let office: Member;
let ilka: Member;

beforeAll(async () => {
  server = await startTestServer();
  server.setTime('2027-06-25T09:00:00Z');
  office = await newOffice(server);
  ilka = await newMember(office, 'Ilka Varga');
});
afterAll(() => server.discard());

let flightNumber = 100;

/** A flight that lands at 09:00, its van an hour later, and a call a quarter of an hour after the van arrives. */
async function chain(flyers: string[] = [], riders = flyers) {
  const { id } = await newWeekend(office);
  const base = `/weekends/${id}`;
  const times = (start: string, end: string) => ({
    startAt: `2027-07-02T${start}`,
    endAt: `2027-07-02T${end}`,
  });
  const flight = await newItem(office, id, {
    ...{ type: 'flight', title: 'Secret charter', flightIata: `BA${flightNumber++}`, from: 'EDI', to: 'LHR' },
    ...times('07:30', '09:00'),
    assigneeIds: flyers,
  });
  const van = await newItem(office, id, {
    ...{ type: 'transfer', title: 'Van', assigneeIds: riders, ...times('05:00', '05:40') },
    follows: { itemId: flight.id, edge: 'end', minutes: 60 },
  });
  const call = await newItem(office, id, {
    title: 'Call',
    assigneeIds: riders,
    follows: { itemId: van.id, edge: 'end', minutes: 15 },
  });
  const record = async (item, path = base) =>
    (await office.get(`${path}/plan`)).plan.items.find((own) => own.id === item.id);
  const patch = (item, edit) => office.send('PATCH', `${base}/itinerary/${item.id}`, edit);
  return {
    ...{ id, base, flight, van, call, record, patch, times },
    clocks: (path = base) =>
      Promise.all([van, call].map(async (item) => (await record(item, path)).start.wall.slice(11))),
    land: (clock: string) => patch(flight, { endAt: `2027-07-02T${clock}` }),
    undo: async (index = 0) =>
      office.send('POST', `${base}/changes/${(await office.get(`${base}/changes`))[index].id}/undo`, {
        id: randomUUID(),
      }),
  };
}

const later = (ids: string[], minutes: number) => (plan) => ({
  ...plan,
  items: plan.items.map((item) =>
    ids.includes(item.id) ? startingAt(item, Date.parse(item.start.at) + minutes * 60_000) : item,
  ),
});

describe('followers move with their anchor', () => {
  test('in the same change set, as long as before, and back on undo', async () => {
    const { base, flight, van, clocks, land, undo } = await chain();
    expect(van).toMatchObject({
      follows: { itemId: flight.id, edge: 'end', minutes: 60 },
      endAt: expect.stringContaining('T09:40'),
    });
    expect(await clocks()).toEqual(['10:00', '10:55']);
    await land('09:30');
    expect(await clocks()).toEqual(['10:30', '11:25']);
    expect((await office.get(`${base}/changes`))[0].operationCount).toBe(3);
    await undo();
    expect(await clocks()).toEqual(['10:00', '10:55']);
  });

  test('once, when a bulk move takes both', async () => {
    const { id, flight, van, clocks } = await chain();
    await editPlan(office, id, later([flight.id, van.id], 20));
    expect(await clocks()).toEqual(['10:20', '11:15']);
  });

  test('in a draft, and on publishing so does one that was linked meanwhile', async () => {
    const { id, base, flight, clocks, record } = await chain();
    await editPlan(office, id, later([flight.id], 30), 'draft');
    expect((await office.get(`${base}/plan`)).draft[0].operations).toHaveLength(3);
    expect(await clocks()).toEqual(['10:00', '10:55']);
    const taxi = await newItem(office, id, { follows: { itemId: flight.id, edge: 'start', minutes: -120 } });
    await office.post(`${base}/draft/publish`, { id: randomUUID() });
    expect(await clocks()).toEqual(['10:30', '11:25']);
    expect((await record(taxi)).start.wall).toBe('2027-07-02T06:00');
  });

  test('in an import, which shows them, and not again when the sheet is sent twice', async () => {
    const { id } = await newWeekend(office);
    const send = (clock: string, query = '') => {
      const form = new FormData();
      const rows = `Date,Start,Type,Title\n2027-07-03,${clock},Other,Qualifying\n2027-07-03,14:15,Call time,Garage\n`;
      form.set('file', new Blob([rows]), 'plan.csv');
      return office.post(`/weekends/${id}/import/itinerary${query}`, form);
    };
    await send('15:00', '?apply=true');
    const [garage, qualifying] = await office.get(`/weekends/${id}/itinerary`);
    await office.patch(`/weekends/${id}/itinerary/${garage.id}`, {
      follows: { itemId: qualifying.id, edge: 'start', minutes: -45 },
    });
    expect((await send('16:00')).rows[1]).toMatchObject({
      outcome: 'changed',
      title: 'Garage',
      detail: 'Moves with Qualifying',
    });
    await send('16:00', '?apply=true');
    expect((await send('16:00', '?apply=true')).counts.changed).toBe(0);
    expect((await office.get(`/weekends/${id}/itinerary`))[0].startAt).toContain('T14:15');
  });

  test('when the weekend changes zone, and in a copy of it', async () => {
    const { base, van, clocks, record } = await chain();
    const copy = await office.post(`${base}/copy`, {
      name: 'Again',
      venue: 'Silverstone',
      timezone: 'Europe/London',
      startDate: '2027-08-06',
    });
    await office.post(`/weekends/${copy.id}/draft/publish`, { id: randomUUID() });
    expect(await record(van, `/weekends/${copy.id}`)).toMatchObject({
      follows: van.follows,
      start: { wall: '2027-08-06T10:00' },
    });
    await office.patch(base, { timezone: 'Europe/Rome', keep: 'clocks' });
    expect(await clocks()).toEqual(['11:00', '11:55']);
    expect((await record(van)).follows.minutes).toBe(60);
  });
});

test('a follower moved by hand keeps its link with the new gap, and null unlinks it', async () => {
  const { van, clocks, land, patch, times } = await chain();
  expect((await patch(van, times('10:15', '10:55'))).body.follows.minutes).toBe(75);
  await land('09:30');
  expect(await clocks()).toEqual(['10:45', '11:40']);
  await patch(van, { follows: null });
  await land('09:00');
  expect(await clocks()).toEqual(['10:45', '11:40']);
});

test('circles, and links to nothing, are refused', async () => {
  const { flight, van, call, patch, clocks } = await chain();
  const other = await chain();
  for (const [item, follows, message] of [
    [flight, { itemId: call.id, edge: 'start', minutes: 5 }, 'in a circle'],
    [van, { itemId: van.id, edge: 'start', minutes: 0 }, 'would follow itself'],
    [van, { itemId: other.flight.id, edge: 'end', minutes: 5 }, 'not in this weekend'],
    [van, { itemId: flight.id, edge: 'end', minutes: 1.5 }, 'whole minutes'],
  ]) {
    const { status, body } = await patch(item, { follows });
    expect([status, JSON.stringify(body)]).toEqual([400, expect.stringContaining(message)]);
  }
  expect(await clocks()).toEqual(['10:00', '10:55']);
});

test('deleting an anchor leaves its followers; undo links them again, unless they have moved since', async () => {
  const { base, flight, van, clocks, record, undo, patch, times } = await chain();
  await office.delete(`${base}/itinerary/${flight.id}`);
  expect([await clocks(), (await record(van)).follows]).toEqual([['10:00', '10:55'], null]);
  await undo();
  expect((await record(van)).follows).toEqual(van.follows);
  await office.delete(`${base}/itinerary/${flight.id}`);
  await patch(van, times('12:00', '12:40'));
  expect((await undo(1)).status).toBe(409);
});

test('a link tells crew nothing of an anchor that they are not on', async () => {
  const { id, base, flight } = await chain([], [ilka.id]);
  await editPlan(office, id, later([flight.id], 30), 'draft');
  await office.post(`${base}/draft/publish`, { id: randomUUID(), postToChat: true });
  const feed = await (await fetch((await ilka.post('/me/calendar')).url)).text();
  const read = JSON.stringify([
    feed,
    ...(await Promise.all(['trip', 'itinerary', 'messages'].map((path) => ilka.get(`${base}/${path}`)))),
  ]);
  expect(read).toContain('now 10:30');
  for (const secret of [flight.id, flight.title, flight.flightIata, 'follows'])
    expect(read).not.toContain(secret);
});

describe('a delay', () => {
  async function delayed() {
    const linked = await chain([(await newMember(office, `Flyer ${flightNumber}`)).id]);
    const { id, base, flight } = linked;
    const findings = async () =>
      (await office.get(`${base}/findings`)).filter(({ kind }) => kind !== 'noWayHome');
    const report = (status: string, clock?: string) =>
      office.put(`${base}/itinerary/${flight.id}/flight-status`, {
        status,
        departureEstimated: clock && `2027-07-02T${clock}`,
      });
    const accept = async () => {
      const [finding, ...others] = await findings();
      expect(others).toEqual([]);
      for (let sent = 0; sent < 2; sent++)
        await editPlan(office, id, (plan) => planAfterFix(plan, finding.fixes[0], randomUUID));
      expect(await findings()).toEqual([]);
      return linked.clocks();
    };
    return { ...linked, report, accept, findings };
  }

  test('only proposes the move; a second delay and a withdrawn one each move from the plan', async () => {
    const { report, accept, clocks } = await delayed();
    await report('delayed', '09:30');
    expect(await clocks()).toEqual(['10:00', '10:55']);
    expect(await accept()).toEqual(['12:00', '12:55']);
    await report('delayed', '09:50');
    expect(await accept()).toEqual(['12:20', '13:15']);
    await report('onTime');
    expect(await accept()).toEqual(['10:00', '10:55']);
  });

  test('still stands when only the landing time is corrected', async () => {
    const { report, accept, clocks, land, findings } = await delayed();
    await report('delayed', '09:30');
    await accept();
    await land('09:05');
    expect([await clocks(), await findings()]).toEqual([['12:00', '12:55'], []]);
  });

  test.each(['accepted', 'met by hand'])(
    'that was %s moves nothing twice when the flight is retimed',
    async (how) => {
      const { flight, van, report, accept, clocks, patch, times, findings } = await delayed();
      await report('delayed', '09:30');
      await (how === 'accepted' ? accept() : patch(van, times('12:00', '12:40')));
      await patch(flight, times('09:30', '11:00'));
      expect([await clocks(), await findings()]).toEqual([['12:00', '12:55'], []]);
    },
  );
});

test('a change to two weekends is applied, and undone, in both or in neither', async () => {
  const [here, next] = [await chain(), await chain()];
  const renaming = (id: string, title: string) => [
    { kind: 'item', id, before: { title }, after: { title: 'Coach' } },
  ];
  const send = (weekendId: string, title: string, id = randomUUID()) =>
    office.send('POST', `${here.base}/changes`, {
      ...{ id, summary: 'Both', operations: renaming(here.van.id, 'Van') },
      alongWith: { weekendId, operations: renaming(next.van.id, title) },
    });
  const titles = async () => [(await here.record(here.van)).title, (await next.record(next.van)).title];

  expect((await send(next.id, 'Stale')).status).toBe(409);
  expect((await send((await newWeekend(await newOffice(server))).id, 'Van')).status).toBe(403);
  expect(await titles()).toEqual(['Van', 'Van']);
  const id = randomUUID();
  for (let sent = 0; sent < 2; sent++) expect((await send(next.id, 'Van', id)).status).toBe(200);
  await here.patch(here.van, { title: 'Bus' });
  expect([(await next.undo()).status, await titles()]).toEqual([409, ['Bus', 'Coach']]);
  await here.undo();
  await next.undo();
  expect(await titles()).toEqual(['Van', 'Van']);
});
