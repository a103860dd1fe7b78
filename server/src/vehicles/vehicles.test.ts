import { operationsFor } from '@crew-travel/contract/plan/planOperations';
import { changeInWords } from '@crew-travel/contract/trip/changeWords';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/testServer';
import { editPlan, newMember, newOffice, newWeekend } from '../../testing/testTeam';
import { newToldCrew } from '../../testing/toldCrew';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.discard());

const HIRE = {
  reference: 'HZ-778',
  pickUp: { at: '2027-07-01T10:37', location: 'Hertz T5' },
  dropOff: { at: '2027-07-05T07:37', location: 'Hertz returns' },
};
const DRIVERS_OWN = /HZ-77|Hertz|07-0\dT\d\d:37|070\dT\d\d37/;

async function team() {
  const office = await newOffice(server);
  const [zoe, imre, ilka] = await Promise.all(
    ['Zoë Ferrán', 'Imre Varga', 'Ilka Varga'].map((name) => newMember(office, name)),
  );
  const weekend = await newWeekend(office);
  const path = `/weekends/${weekend.id}`;
  const car = await office.post(`${path}/vehicles`, {
    name: 'Car 1',
    seats: 4,
    driverIds: [zoe.id],
    riderIds: [imre.id],
    ...HIRE,
  });
  const tripOf = (person) => person.get(`${path}/trip`);
  const lastTold = async (person) => {
    const { changeLog, names } = await tripOf(person);
    return changeLog.at(-1).changes.map((change) => changeInWords(change, (id) => names[id]));
  };
  return {
    office,
    zoe,
    imre,
    ilka,
    weekend,
    path,
    car,
    carPath: `${path}/vehicles/${car.id}`,
    tripOf,
    lastTold,
  };
}

const feedOf = async (person) => {
  const { pathname } = new URL((await person.post('/me/calendar')).url);
  return (await fetch(server.url + pathname)).text();
};

test('only its drivers get the reference, the pick-up and the return', async () => {
  const { office, zoe, imre, ilka, path, car, carPath, tripOf } = await team();
  expect(await office.get(`${path}/vehicles`)).toEqual([car]);
  expect(car.pickUp).toMatchObject({ at: '2027-07-01T09:37:00.000Z', location: 'Hertz T5' });
  await office.patch(carPath, { reference: 'HZ-779', dropOff: { at: '2027-07-05T08:37' } });

  expect(await tripOf(zoe)).toMatchObject({
    revision: 2,
    vehicles: [{ reference: 'HZ-779', dropOff: { location: 'Hertz returns' } }],
    items: [{ title: 'Pick up Car 1', bookingRef: 'HZ-779' }, { title: 'Return Car 1' }],
  });
  const [driversFeed, ridersFeed, ridersTrip] = [await feedOf(zoe), await feedOf(imre), await tripOf(imre)];
  expect(driversFeed.match(/(?<=SUMMARY:).*/g)).toEqual(['Pick up Car 1', 'Return Car 1']);
  expect(driversFeed).not.toContain('HZ-77');
  expect(ridersTrip).toMatchObject({
    revision: 1,
    items: [],
    vehicles: [{ name: 'Car 1' }],
    names: { [zoe.id]: 'Zoë Ferrán' },
  });
  expect(JSON.stringify(ridersTrip) + ridersFeed).not.toMatch(DRIVERS_OWN);
  expect((await ilka.send('GET', `${path}/trip`)).status).toBe(403);
});

test('a driver who is stood down is told so, and keeps no reference', async () => {
  const { office, zoe, imre, carPath, tripOf, lastTold } = await team();
  await office.patch(carPath, { reference: 'HZ-779' });
  expect(JSON.stringify(await tripOf(zoe))).toContain('HZ-778');
  await office.patch(carPath, { driverIds: [imre.id], riderIds: [zoe.id] });
  expect(await lastTold(zoe)).toContainEqual(expect.stringMatching(/^Cancelled: Pick up Car 1/));
  expect(JSON.stringify(await tripOf(zoe))).not.toContain('HZ-77');
});

test('a move, a new plate and a removal reach its people, and can be undone', async () => {
  const { office, zoe, imre, ilka, weekend, path, tripOf, lastTold } = await team();
  const { id } = await office.post(`${path}/vehicles`, { name: 'Car 2', driverIds: [ilka.id] });
  await editPlan(office, weekend.id, (plan) => ({
    ...plan,
    vehicles: plan.vehicles.map((one) => ({ ...one, riderIds: one.id === id ? [imre.id] : [] })),
  }));
  expect(await lastTold(imre)).toEqual([
    'Your car: vehicle now Car 2, was Car 1; driver now Ilka Varga, was Zoë Ferrán',
  ]);
  expect(await lastTold(zoe)).toEqual(['Your car: riders removed, was Imre Varga']);
  await office.patch(`${path}/vehicles/${id}`, { plate: 'LB27 XYZ' });
  expect(await lastTold(imre)).toEqual(['Your car: vehicle now Car 2 (LB27 XYZ), was Car 2']);

  await office.delete(`${path}/vehicles/${id}`);
  expect(await lastTold(imre)).toEqual(['Cancelled: Your car, Car 2 (LB27 XYZ)']);
  const [removal] = await office.get(`${path}/changes`);
  await office.post(`${path}/changes/${removal.id}/undo`, { id: 'undo' });
  expect((await tripOf(imre)).vehicles).toMatchObject([{ plate: 'LB27 XYZ' }]);
});

test('a draft stays in the office, and a leaver is found, and then erased', async () => {
  const { office, zoe, imre, path, car, tripOf } = await team();
  const operations = operationsFor('vehicle', car, { ...car, name: 'Golf' });
  await office.post(`${path}/draft`, { id: 'step', summary: 'Renamed', operations });
  expect((await tripOf(zoe)).vehicles[0].name).toBe('Car 1');
  await office.post(`${path}/draft/publish`, { id: 'publish' });

  await imre.post('/me/deletion');
  await office.post(`/people/${imre.id}/deactivate`);
  expect(await office.get(`${path}/findings`)).toMatchObject([
    { message: 'Imre Varga has left the team, but still has a seat in Golf.', vehicleIds: [car.id] },
  ]);
  expect(await office.get(`/people/${imre.id}/holdings`)).toMatchObject([{ lines: ['A seat in Golf'] }]);
  await office.post(`/deletions/${imre.id}`);
  expect((await tripOf(zoe)).vehicles).toMatchObject([{ name: 'Golf', riderIds: [] }]);
  expect(JSON.stringify(await tripOf(zoe))).not.toContain('Imre');
});

test('bad input names its field, and a stale edit is refused', async () => {
  const { office, path, car, carPath } = await team();
  for (const [field, edit] of [
    ['seats', { seats: 0 }],
    ['name', { name: ' ' }],
    ['driverIds', { driverIds: ['nobody'] }],
    ['riderIds', { riderIds: [(await newOffice(server)).id] }],
    ['pickUp.at', { pickUp: { at: '2027-03-28T01:30' } }],
    ['dropOff.at', { dropOff: { at: '2027-06-30T10:00' } }],
  ]) {
    const { status, body } = await office.send('PATCH', carPath, edit);
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  }
  expect(await office.get(`${path}/vehicles`)).toEqual([car]);
  expect(await office.patch(carPath, { ...car, seats: 7 })).toEqual({ ...car, seats: 7, version: 2 });
  expect((await office.send('PATCH', carPath, car)).status).toBe(409);
});

test('a push tells a rider of the car, and only its driver of the hire', async () => {
  const { mocks, office, ilka, base, wait } = await newToldCrew('2027-06-20T10:00Z');
  const zoe = await newMember(office, 'Zoë Ferrán');
  const phones = [await mocks.newPhone(ilka), await mocks.newPhone(zoe)];
  await office.post(`${base}/vehicles`, { name: 'Car 1', driverIds: [zoe.id], riderIds: [ilka.id], ...HIRE });
  await wait(2);
  const [rider, driver] = phones.map((phone) => phone.pushes().map(({ body }) => body));
  expect(rider).toEqual(['New: Your car, Car 1']);
  expect(driver).toEqual([expect.stringContaining('New: Pick up Car 1, Thu 1 Jul 10:37')]);
  expect(driver[0]).not.toContain(HIRE.reference);
});
