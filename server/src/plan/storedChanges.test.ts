import { DAY_MS } from '@crew-travel/contract/time/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { sendSheet } from '../../testing/sheets';
import { startTestServer } from '../../testing/testServer';
import { newItem, newMember, newOffice, newWeekend } from '../../testing/testTeam';
import { forgetOldCancellations } from '../weekends/remains';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.discard());

async function charactersIn(table, weekendId) {
  const rows = server.services.db.selectFrom(table).selectAll().where('weekendId', '=', weekendId);
  return JSON.stringify(await rows.execute()).length;
}

test('what sixty people are told of the same items takes less room than the plan', async () => {
  const office = await newOffice(server);
  const staff = Array.from({ length: 60 }, (_, person) => `Mechanic ${person},Garage`);
  await sendSheet(office, '/people/import?apply=true', ['Name,Groups', ...staff].join('\n'));
  const { id, startDate } = await newWeekend(office);
  const rows = Array.from({ length: 100 }, (_, row) => `Call time,Duty ${row},${startDate},09:00,Garage`);
  const sheet = ['Type,Title,Date,Start,Who', ...rows].join('\n');
  expect((await sendSheet(office, `/weekends/${id}/import/itinerary?apply=true`, sheet)).status).toBe(200);
  expect(await office.get(`/weekends/${id}/changes`)).toContainEqual(
    expect.objectContaining({ affectedCount: 60 }),
  );

  const told = (await charactersIn('revisions', id)) + (await charactersIn('sharedEntries', id));
  const plan = await charactersIn('planRecords', id);
  expect(told).toBeLessThan(plan);
  expect(await charactersIn('sheetImports', id)).toBeLessThan(plan / 3);

  // The import still knows whom its last row listed, so it does not put back someone taken off in the app.
  const duty = (await office.get(`/weekends/${id}/itinerary`)).find(({ title }) => title === 'Duty 99');
  await office.patch(`/weekends/${id}/itinerary/${duty.id}`, { assigneeIds: duty.assigneeIds.slice(1) });
  expect((await sendSheet(office, `/weekends/${id}/import/itinerary?apply=true`, sheet)).status).toBe(200);
  const items = await office.get(`/weekends/${id}/itinerary`);
  expect(items.find((item) => item.id === duty.id).assigneeIds).toHaveLength(59);
});

test('two people on one flight are each told their own seat and reference, before and after', async () => {
  const office = await newOffice(server);
  const people = [await newMember(office, 'Ilka Varga'), await newMember(office, 'Zoe Brandt')];
  const standby = await newMember(office, 'Tom Reed');
  const { id } = await newWeekend(office);
  const flight = await newItem(office, id, {
    type: 'flight',
    title: 'Out',
    assigneeIds: [...people, standby].map((person) => person.id),
    tickets: people.map((person, place) => ({
      userId: person.id,
      seat: `1${place}A`,
      bookingRef: `REF${place}`,
    })),
  });
  await office.patch(`/weekends/${id}/itinerary/${flight.id}`, { title: 'Flight out' });

  const told = async (person) =>
    (await person.get(`/weekends/${id}/trip`)).changeLog
      .flatMap(({ changes: [{ before, after }] }) => [before, after])
      .map((entry) => entry && [entry.title, entry.seat, entry.bookingRef].join(' ').trim());
  expect(await told(people[0])).toEqual([null, 'Out 10A REF0', 'Out 10A REF0', 'Flight out 10A REF0']);
  expect(await told(people[1])).toEqual([null, 'Out 11A REF1', 'Out 11A REF1', 'Flight out 11A REF1']);
  expect(await told(standby)).toEqual([null, 'Out', 'Out', 'Flight out']);
});

test('an entry goes with the last person who was told it, and the rest with their weekend', async () => {
  const office = await newOffice(server);
  const [tom, ilka] = [await newMember(office, 'Tom Reed'), await newMember(office, 'Ilka Varga')];
  const { id } = await newWeekend(office, { startDate: '2024-07-02', endDate: '2024-07-04' });
  await newItem(office, id, { title: 'Dentist', assigneeIds: [tom.id] });
  await newItem(office, id, { title: 'Debrief', note: 'Door code 4471', assigneeIds: [tom.id, ilka.id] });
  const shared = async () => {
    const rows = server.services.db.selectFrom('sharedEntries').select('entry').where('weekendId', '=', id);
    return (await rows.execute()).map(({ entry }) => JSON.parse(entry));
  };

  await office.post(`/people/${tom.id}/deactivate`);
  await office.post(`/deletions/${tom.id}`);
  expect(await shared()).toMatchObject([{ title: 'Debrief' }]);
  expect((await ilka.get(`/weekends/${id}/trip`)).items).toMatchObject([{ title: 'Debrief' }]);

  await office.delete(`/weekends/${id}`);
  expect(await shared()).toMatchObject([{ title: 'Debrief', note: '' }]);
  server.passTime(29 * DAY_MS);
  await forgetOldCancellations(server.services);
  expect(await shared()).toEqual([]);
});
