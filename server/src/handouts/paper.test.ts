import { afterAll, beforeAll, expect, test } from 'vitest';
import { paperWeekend, wordsOn } from '../../testing/paperWeekend';
import { startTestServer } from '../../testing/testServer';
import { newOffice } from '../../testing/testTeam';

let server, office, world;
beforeAll(async () => {
  server = await startTestServer();
  server.setTime('2027-06-30T10:00:00Z');
  office = await newOffice(server);
  world = await paperWeekend(office);
  const title = 'Physio 815, ref QX7K2P <img src=x onerror=alert(1)>';
  await world.add({ title, startAt: '2027-07-03T18:00', assigneeIds: [world.ada.id] });
  await world.add({
    type: 'transfer',
    title: 'Night ferry',
    startAt: '2027-07-03T23:00',
    endAt: '2027-07-04T05:00',
  });
});
afterAll(() => server.discard());

const page = (path) => office.get(`${world.base}/print/${path}`);
const words = async (path) => wordsOn(await page(path));
const PRIVATE = /815|QX7K2P|ZM4R8T|HZ559017|31K|22B|ZZ99/;

test('every page carries the version and the time, and what was typed stays text', async () => {
  const [{ number }] = await office.get(`${world.base}/changes`);
  for (const path of [
    'schedule',
    'day?date=2027-07-03',
    'people',
    `person/${world.ada.id}`,
    `manifest/${world.car.id}`,
  ]) {
    const html = await page(path);
    expect(wordsOn(html), path).toContain(`Plan version ${number} · 30 Jun 2027 12:0`);
    expect(html, path).not.toContain('<img');
  }
});

test('the schedule and the day sheet say who does what, with no reference, seat or room number', async () => {
  const schedule = await words('schedule');
  expect(schedule).toMatch(
    /08:00 UTC\+1 London to Milan .* Ada Brandt, Gus Guest .*Check in at Hotel del Parco.*Garage 14/,
  );
  expect(schedule + (await words('day?date=2027-07-01'))).not.toMatch(/(Pick up|Return) Car 1/);
  expect(schedule).toContain('Physio …, ref … &lt;img');
  expect(await page('schedule')).not.toMatch(PRIVATE);
  for (const day of ['01', '02', '03']) expect(await page(`day?date=2027-07-${day}`)).not.toMatch(PRIVATE);

  expect(await words('day?date=2027-07-02')).toMatch(
    /Friday 2 July Time What Who 06:40 Lobby call Garage 14 Ada Brandt, Gus Guest $/,
  );
  expect(await words('day?date=2027-07-04')).toContain('Night ferry Arrives Sun 4 Jul 05:00');
  expect(await words('day?date=2027-08-01')).toContain('Nothing is planned');
  expect((await office.send('GET', `${world.base}/print/day?date=2027-02-30`)).status).toBe(400);
});

test('a group gets only its own people and items', async () => {
  expect(await words('schedule?group=guests')).toMatch(/Guests · Monza.*Lobby call/);
  expect(await words('schedule?group=guests')).not.toMatch(/Ada|Physio/);
  expect((await page('people?group=Guests')).match(/<h1>.*/g)).toEqual(['<h1>Gus Guest</h1>']);
  expect((await office.send('GET', `${world.base}/print/schedule?group=Cooks`)).body.fields.group).toMatch(
    /Nobody/,
  );
});

test("a person's page has their own references and nobody else's", async () => {
  const own = await words(`person/${world.ada.id}`);
  expect(own).toMatch(/You ride in Car 1 .*Seat 22B · Ref ZM4R8T.*With Gus Guest Room 815/);
  expect(own).not.toMatch(/31K|HZ559017/);
  const [, ada, gus] = (await page('people')).split('class="sheet"').map(wordsOn);
  expect([ada, gus]).toEqual([expect.stringContaining('Seat 22B'), expect.stringContaining('Seat 31K')]);
  expect(gus).not.toMatch(/22B|ZM4R8T|Physio/);
});

test('a manifest has a row for each passenger of a flight, a coach or a car, as a sheet too', async () => {
  const { flight, coach, car } = world;
  expect(await words(`manifest/${flight.id}`)).toContain(
    '1 Ada Brandt Mechanics 22B ZM4R8T 2 Gus Guest Guests 31K QX7K2P',
  );
  expect(await words(`manifest/${coach.id}`)).toMatch(/2 passengers.*Blue Iveco · Driver Paolo Neri/);
  expect(await words(`manifest/${car.id}`)).toMatch(
    /GK 402 TP.*1 Ada Brandt Mechanics Rider 2 Gus Guest Guests Driver/,
  );
  expect((await page(`manifest/${flight.id}?format=csv`)).trim().split('\r\n')).toEqual([
    'Name,Groups,Seat,Reference,On,Plan',
    expect.stringMatching(/^Ada Brandt,Mechanics,22B,ZM4R8T,London to Milan.*BA562.*Plan version/),
    expect.stringMatching(/^Gus Guest,Guests,31K,QX7K2P/),
  ]);
  expect(await page(`manifest/${car.id}?format=xlsx`)).toMatch(/^PK/);
  expect((await office.send('GET', `${world.base}/print/manifest/none`)).status).toBe(404);
});

test('a ride waits for a late flight on shared pages too, unless some on it are not aboard', async () => {
  const { base, flight, coach } = await paperWeekend(office);
  const read = async (path) => wordsOn(await office.get(`${base}/print/${path}`));
  await office.put(`${base}/itinerary/${flight.id}/flight-status`, {
    status: 'delayed',
    departureEstimated: '2027-07-01T10:00',
  });
  expect(await read('day?date=2027-07-01')).toContain('13:45 planned 11:45 Coach to the hotel');
  expect(await read(`manifest/${coach.id}`)).toContain('Thu 1 Jul 13:45 · planned 11:45');
  await office.patch(`${base}/itinerary/${coach.id}`, { assigneeIds: [...coach.assigneeIds, office.id] });
  expect(await read('schedule')).toContain('11:45 Coach to the hotel Some land late');
});

test('the schedule has people check in after they land, and out before they fly', async () => {
  const { base, flight, coach, add } = await paperWeekend(office);
  await office.delete(`${base}/itinerary/${coach.id}`);
  await office.patch(`${base}/itinerary/${flight.id}`, {
    startAt: '2027-07-01T18:00',
    endAt: '2027-07-01T21:00',
  });
  await add({
    type: 'flight',
    title: 'Milan to London',
    from: 'LIN',
    to: 'LHR',
    startAt: '2027-07-05T07:00',
  });
  expect(wordsOn(await office.get(`${base}/print/schedule`))).toMatch(
    /London to Milan.*Check in at.*Check out of.*Milan to London/,
  );
});
