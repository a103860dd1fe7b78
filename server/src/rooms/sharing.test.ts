import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/testServer';
import { newMember, newOffice, newWeekend } from '../../testing/testTeam';
import { inTransaction } from '../platform/database';
import { eraseSharingMarks } from './sharingStore';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.discard());

async function team() {
  const office = await newOffice(server);
  const [a, b, c] = await Promise.all(['Ada', 'Ben', 'Cy'].map((name) => newMember(office, name)));
  const mark = (person, marks) => office.send('PATCH', '/people/sharing', { userIds: [person.id], ...marks });
  const marksOf = async ({ id }) => (await office.get('/people/sharing')).find(({ userId }) => userId === id);
  return { office, a, b, c, mark, marksOf };
}

test('marks hold both ways, and a new usual roommate ends the old pairing', async () => {
  const { a, b, c, mark, marksOf } = await team();
  await mark(a, { usualRoommateId: b.id, neverWithIds: [c.id] });
  expect(await marksOf(b)).toMatchObject({ usualRoommateId: a.id });
  expect(await marksOf(c)).toMatchObject({ neverWithIds: [a.id] });

  await mark(c, { usualRoommateId: b.id });
  expect(await marksOf(a)).toMatchObject({ usualRoommateId: null, neverWithIds: [c.id] });
});

test.each([
  ['a single room', () => ({ single: true })],
  ['a mark never to share', (b) => ({ neverWithIds: [b.id] })],
])('%s ends a usual pairing, and bars a new one', async (_, marks) => {
  const { a, b, mark, marksOf } = await team();
  await mark(a, { usualRoommateId: b.id });
  await mark(a, marks(b));
  expect((await marksOf(b))?.usualRoommateId ?? null).toBeNull();
  expect(Object.keys((await mark(b, { usualRoommateId: a.id })).body.fields)).toEqual(['usualRoommateId']);
});

test('a group is set for many at once, and leaves their other marks alone', async () => {
  const { office, a, b, mark, marksOf } = await team();
  await mark(a, { single: true });
  await office.patch('/people/sharing', { userIds: [a.id, b.id], sharingGroup: 'Garage' });
  expect(await marksOf(a)).toMatchObject({ single: true, sharingGroup: 'Garage' });
  expect(await marksOf(b)).toMatchObject({ single: false, sharingGroup: 'Garage' });
});

test('bad marks name their field and change nothing', async () => {
  const { office, a, b, mark } = await team();
  const refused = async (marks) =>
    Object.keys((await mark(a, { sharingGroup: 'Garage', ...marks })).body.fields);
  expect(await refused({ usualRoommateId: a.id })).toEqual(['usualRoommateId']);
  expect(await refused({ neverWithIds: ['nobody'] })).toEqual(['neverWithIds']);
  expect(await refused({ userIds: [a.id, b.id], neverWithIds: [] })).toEqual(['userIds']);
  expect(await office.get('/people/sharing')).toEqual([]);
});

test('pairings are those who shared a night, and marks never reach the crew', async () => {
  const { office, a, b, c, mark } = await team();
  await mark(a, { sharingGroup: 'Light sleepers', neverWithIds: [c.id] });
  const path = `/weekends/${(await newWeekend(office)).id}`;
  const nights = (from, to) => ({ checkIn: `2027-07-0${from}`, checkOut: `2027-07-0${to}` });
  const occupants = [
    { userId: a.id, ...nights(1, 3) },
    { userId: b.id, ...nights(2, 3) },
    { userId: c.id, ...nights(3, 5) },
  ];
  await office.post(`${path}/rooms`, { hotelName: 'Inn', ...nights(1, 5), occupants });

  expect(await office.get('/people/pairings')).toEqual([
    { userIds: [a.id, b.id].sort(), weekendName: 'British round' },
  ]);
  expect(JSON.stringify([await a.get(`${path}/trip`), await a.get('/me')])).not.toMatch(
    new RegExp(`sleepers|${c.id}`),
  );
});

test("erasing someone's marks takes them out of other people's too", async () => {
  const { office, a, b, c, mark } = await team();
  await mark(a, { sharingGroup: 'Garage', usualRoommateId: b.id, neverWithIds: [c.id] });
  await inTransaction(server.services.db, (trx) => eraseSharingMarks(trx, a.id));
  expect(await office.get('/people/sharing')).toEqual([]);
});
