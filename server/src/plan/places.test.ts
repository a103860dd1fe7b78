import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { sendSheet } from '../../testing/sheets';
import { startTestServer } from '../../testing/testServer';
import { editPlan, newItem, newMember, newOffice, newWeekend } from '../../testing/testTeam';

let server, office, ada;
beforeAll(async () => {
  server = await startTestServer();
  office = await newOffice(server);
  ada = await newMember(office, 'Ada Byron');
});
afterAll(() => server.discard());

const addressesIn = async (id: string) =>
  (await ada.get(`/weekends/${id}/trip`)).items.map(({ address }) => address);

async function weekend() {
  const { id } = await newWeekend(office);
  let minute = 10;
  const add = (location: string, more = {}) =>
    newItem(office, id, { location, assigneeIds: [ada.id], startAt: `2027-07-02T06:${minute++}`, ...more });
  const pathOf = (item) => `/weekends/${id}/itinerary/${item.id}`;
  return { id, add, pathOf };
}

test('an address is entered once, corrected anywhere, and outlives its item', async () => {
  const { id, add, pathOf } = await weekend();
  const [first] = [await add('Paddock'), await add(' paddock'), await add('Garage 14')];
  const { revision } = await ada.get(`/weekends/${id}/trip`);
  const others = await add('Paddock', { address: 'Gate 1', assigneeIds: [] });
  expect(await addressesIn(id)).toEqual(['Gate 1', 'Gate 1', '']);
  expect((await ada.get(`/weekends/${id}/trip`)).revision).toBe(revision + 1);

  await office.patch(pathOf(first), { address: 'Gate 2' });
  expect(await addressesIn(id)).toEqual(['Gate 2', 'Gate 2', '']);
  const [correction] = await office.get(`/weekends/${id}/changes?limit=1`);
  await office.post(`/weekends/${id}/changes/${correction.id}/undo`, { id: randomUUID() });
  expect(await addressesIn(id)).toEqual(['Gate 1', 'Gate 1', '']);

  await office.delete(pathOf(others));
  const visit = await add('Factory', { address: 'Unit 4' });
  await office.patch(pathOf(first), { location: 'Factory' });
  expect(await addressesIn(id)).toEqual(['Unit 4', 'Gate 1', '', 'Unit 4']);
  await office.patch(pathOf(visit), { location: 'Wind tunnel' });
  expect(await addressesIn(id)).toEqual(['Unit 4', 'Gate 1', '', '']);
});

test.each([
  ['Padock gate', 'Paddock gate', 'Dadford Road'],
  ['Paddcok', 'Paddock', 'Dadford Road'],
  ['Pit lane', 'Pitlane', 'Dadford Road'],
  ['Gate A', 'Gate B', ''],
  ['Terminal 2', 'Terminal 3', ''],
  ['North gate', 'South gate', ''],
  ['East gate', 'West gate', ''],
])('"%s" renamed "%s" has the address "%s"', async (was, location, kept) => {
  const { id, add, pathOf } = await weekend();
  const [holder, borrower] = [await add(was, { address: 'Dadford Road' }), await add(was), await add(was)];
  await office.patch(pathOf(borrower), { location });
  expect(await addressesIn(id)).toEqual(['Dadford Road', kept, 'Dadford Road']);
  await office.delete(pathOf(borrower));
  await office.patch(pathOf(holder), { location });
  expect(await addressesIn(id)).toEqual([kept, 'Dadford Road']);
});

test('a name does not carry an address to another home, zone or venue', async () => {
  const { id, add } = await weekend();
  await add('Home', { address: '1 Private Lane', assigneeIds: [] });
  await add('Home');
  await add('Arrivals', { address: 'Heathrow' });
  await add('Arrivals', { startZone: 'America/Chicago' });
  expect(await addressesIn(id)).toEqual(['', 'Heathrow', '']);

  const next = { name: 'Next', venue: 'Donington', timezone: 'Europe/London' };
  const copy = await office.post(`/weekends/${id}/copy`, {
    ...next,
    startDate: '2027-07-16',
    endDate: '2027-07-18',
  });
  const copied = await office.get(`/weekends/${copy.id}/itinerary?draft=true`);
  expect(copied.map(({ address }) => address)).toEqual(['', '', '', '']);
});

test('sheets bring addresses and coordinates, and a hotel lends its own to items that name it', async () => {
  const { id } = await weekend();
  async function bring(kind: string, sheet: string) {
    const path = `/weekends/${id}/import/${kind}?apply=true`;
    expect((await sendSheet(office, path, sheet)).status).toBe(200);
  }
  await bring(
    'itinerary',
    `Date,Start,Title,People,Location,Address
2027-07-02,07:00,Call,Ada Byron,Paddock,"52.0786, -1.0169"
2027-07-02,08:00,Briefing,Ada Byron,Paddock,
2027-07-02,09:00,Lunch,Ada Byron,The Mill,`,
  );
  await bring(
    'rooms',
    `Hotel,Address,GPS,Guest,Check-in,Check-out
The Mill,1 Mill Lane,"52.13, -0.99",Olga Office,2027-07-02,2027-07-04`,
  );
  expect(await addressesIn(id)).toEqual(['52.0786, -1.0169', '52.0786, -1.0169', '52.13, -0.99']);

  await editPlan(office, id, (plan) => ({ ...plan, hotels: [{ ...plan.hotels[0], coordinates: '' }] }));
  expect((await addressesIn(id))[2]).toBe('The Mill, 1 Mill Lane');
});
