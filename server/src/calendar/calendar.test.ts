import fc from 'fast-check';
import ICAL from 'ical.js';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../../testing/testServer';
import { newItem, newMember, newOffice, newWeekend } from '../../testing/testTeam';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.discard());

async function subscriber() {
  const office = await newOffice(server);
  const crew = await newMember(office, 'Ilka Varga');
  const weekend = await newWeekend(office);
  const { url } = await crew.post('/me/calendar');
  const text = async () => (await fetch(url)).text();
  const events = async () =>
    new ICAL.Component(ICAL.parse(await text())).getAllSubcomponents('vevent').map((part) => {
      const { uid, summary, sequence, location, startDate, endDate } = new ICAL.Event(part);
      const status = part.getFirstPropertyValue('status');
      return {
        uid,
        summary,
        sequence,
        location,
        status,
        start: startDate.toString(),
        end: endDate.toString(),
      };
    });
  const add = (details: object = {}, weekendId = weekend.id) =>
    newItem(office, weekendId, { assigneeIds: [crew.id], ...details });
  return { office, crew, weekend, url, text, events, add };
}

test("the feed holds a person's own items of every weekend, at the right instants", async () => {
  const { office, url, events, add } = await subscriber();
  expect((await fetch(url)).headers.get('content-type')).toBe('text/calendar; charset=utf-8');
  expect(await events()).toEqual([]);
  await add({ location: 'Hotel lobby' });
  await add({ title: 'Not hers', assigneeIds: [office.id] });
  const flyaway = await newWeekend(office, { timezone: 'Asia/Tokyo' });
  const times = { startAt: '2027-04-12T17:00', endAt: '2027-04-12T11:00' };
  await add({ type: 'flight', title: 'To Los Angeles', from: 'HND', to: 'LAX', ...times }, flyaway.id);
  expect((await events()).sort((a, b) => a.start.localeCompare(b.start))).toMatchObject([
    {
      summary: 'To Los Angeles',
      start: '2027-04-12T08:00:00Z',
      end: '2027-04-12T18:00:00Z',
      location: 'HND',
    },
    { summary: 'Lobby call', start: '2027-07-02T05:40:00Z', location: 'Hotel lobby', status: 'CONFIRMED' },
  ]);
});

test("an event has its place's address, also one given later on another person's item", async () => {
  const { events, add } = await subscriber();
  await add({ location: 'Paddock' });
  const [before] = await events();
  await add({ location: 'Paddock', address: 'Gate 1, Dadford Road', assigneeIds: [] });
  const [after] = await events();
  expect([before.location, after.location]).toEqual(['Paddock', 'Paddock, Gate 1, Dadford Road']);
  expect(after.sequence).toBeGreaterThan(before.sequence);
});

test('an item keeps its UID and raises its SEQUENCE as it moves, is cancelled and comes back', async () => {
  const { office, crew, weekend, events, add } = await subscriber();
  const path = `/weekends/${weekend.id}/itinerary/${(await add()).id}`;
  const seen = await events();
  for (const edit of [{ startAt: '2027-07-02T06:10' }, { assigneeIds: [] }, { assigneeIds: [crew.id] }]) {
    await office.patch(path, edit);
    seen.push(...(await events()));
  }
  await office.delete(`/weekends/${weekend.id}`);
  seen.push(...(await events()));
  expect(new Set(seen.map(({ uid }) => uid)).size).toBe(1);
  expect(
    seen.map(({ sequence, status, summary, start }) => `${sequence} ${status} ${summary} ${start}`),
  ).toEqual([
    '1 CONFIRMED Lobby call 2027-07-02T05:40:00Z',
    '2 CONFIRMED Lobby call 2027-07-02T05:10:00Z',
    '3 CANCELLED Cancelled: Lobby call 2027-07-02T05:10:00Z',
    '4 CONFIRMED Lobby call 2027-07-02T05:10:00Z',
    '5 CANCELLED Cancelled: Lobby call 2027-07-02T05:10:00Z',
  ]);
});

test('a flight and the van that meets it follow the news, and each change raises their SEQUENCE', async () => {
  server.setTime('2027-06-30T12:00:00Z');
  const { office, weekend, events, add } = await subscriber();
  const route = { type: 'flight', title: 'Out', flightIata: 'BA541', from: 'BLQ', to: 'LHR' };
  const flight = await add({ ...route, startAt: '2027-07-01T08:00Z', endAt: '2027-07-01T10:00Z' });
  await add({ type: 'transfer', title: 'Van', startAt: '2027-07-01T10:45Z' });
  const byHand = `/weekends/${weekend.id}/itinerary/${flight.id}/flight-status`;
  const seen = [await events()];
  for (const status of [
    { status: 'delayed', departureEstimated: '2027-07-01T08:20Z' },
    { status: 'delayed', departureEstimated: '2027-07-01T10:00Z' },
    { status: 'cancelled' },
    { status: 'onTime' },
    { status: 'onTime', departureGate: '4' },
  ]) {
    await office.put(byHand, status);
    seen.push(await events());
  }
  const inBrief = ({ sequence, status, summary, start }) =>
    `${sequence} ${status} ${summary} ${start.slice(11, 16)}`;
  expect(seen.map((both) => both.map(inBrief).join(' | '))).toEqual([
    '1 CONFIRMED Out 08:00 | 2 CONFIRMED Van 10:45',
    '2 CONFIRMED Delayed: Out 08:20 | 2 CONFIRMED Van 10:45',
    '3 CONFIRMED Delayed: Out 10:00 | 3 CONFIRMED Van 12:45',
    '4 CANCELLED Cancelled: Out 08:00 | 4 CONFIRMED Van 10:45',
    '5 CONFIRMED Out 08:00 | 5 CONFIRMED Van 10:45',
    '5 CONFIRMED Out 08:00 | 5 CONFIRMED Van 10:45',
  ]);
});

test('a stay spans its nights, and no room number, reference, seat, note or roommate is in the feed', async () => {
  const { office, crew, weekend, text, events, add } = await subscriber();
  const hotel = { hotelName: 'Whittle Hall', hotelAddress: '1 Park Lane', roomNumber: 'W712' };
  const dates = { checkIn: '2027-07-01', checkOut: '2027-07-05' };
  await office.post(`/weekends/${weekend.id}/rooms`, {
    ...hotel,
    ...dates,
    occupantIds: [crew.id, office.id],
  });
  const tickets = [{ userId: crew.id, seat: '31K', bookingRef: 'QX(7+Z' }];
  await add({ type: 'flight', title: 'Out, ref qx(7+z', note: 'Door code ZZ99', tickets });
  await add({ title: 'Massage', location: 'Room W712' });
  await add({ title: 'Physio, Suite W712', location: 'Zimmer w712' });
  expect(await events()).toMatchObject([
    { summary: 'Stay at Whittle Hall', start: '2027-07-01', end: '2027-07-05' },
    { summary: 'Check out of Whittle Hall', start: '2027-07-05' },
    { summary: 'Out, ref …' },
    { location: 'Room …' },
    { summary: 'Physio, Suite …', location: 'Zimmer …' },
  ]);
  expect((await text()).replaceAll('\r\n ', '')).not.toMatch(/W712|QX\(|31K|ZZ99|Olga/i);
});

test('any title stays one title, in lines of at most 75 bytes', async () => {
  const { text, events, add } = await subscriber();
  const random = fc.sample(fc.string({ unit: 'grapheme', minLength: 30, maxLength: 40 }), {
    seed: 8,
    numRuns: 8,
  });
  const titles = ['a\nEND:VEVENT\nBEGIN:VEVENT', 'a; b, c\\n "d"', '鈴鹿🏁'.repeat(40), ...random];
  const stored = [];
  for (const title of titles) stored.push((await add({ title })).title);
  await add({ title: 'a\rSTATUS:CANCELLED\u0007b' });
  expect((await events()).map(({ summary }) => summary)).toEqual([...stored, 'a\nSTATUS:CANCELLED b']);
  expect(
    Math.max(...(await text()).split('\r\n').map((line) => Buffer.byteLength(line))),
  ).toBeLessThanOrEqual(75);
});

test('a link ends when it is replaced or revoked, or its owner is deactivated', async () => {
  const { office, crew, url } = await subscriber();
  const statusOf = async (link: string) => (await fetch(link)).status;
  const second = await crew.post('/me/calendar');
  expect([await statusOf(url), await statusOf(second.url)]).toEqual([404, 200]);
  expect(await crew.get('/me/calendar')).toEqual({ createdAt: second.createdAt });
  await crew.delete('/me/calendar');
  expect([await statusOf(second.url), await crew.get('/me/calendar')]).toEqual([404, { createdAt: null }]);
  const third = await crew.post('/me/calendar');
  await office.post(`/people/${crew.id}/deactivate`);
  expect(await statusOf(third.url)).toBe(404);
});

test("a manager's link is their own, whomever they act for", async () => {
  const { office, crew, add } = await subscriber();
  await add();
  const manager = await newMember(office, 'Mara Lind', { role: 'manager', representedUserIds: [crew.id] });
  const { url } = await manager.actingAs(crew.id).post('/me/calendar');
  expect(await (await fetch(url)).text()).not.toContain('VEVENT');
});
