import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../../testing/testServer';
import { newItem, newMember, newOffice, newWeekend } from '../../testing/testTeam';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.discard());

const INN = {
  hotelName: 'The Paddock Inn',
  hotelAddress: '1 Example Road',
  checkIn: '2027-07-01',
  checkOut: '2027-07-05',
};

async function team() {
  const office = await newOffice(server);
  const names = ['Zoë Ferrán', 'Łucja Wróbelska', 'Imre Varga'];
  const [zoe, lucja, imre] = await Promise.all(names.map((name) => newMember(office, name)));
  const weekend = await newWeekend(office);
  const path = `/weekends/${weekend.id}`;
  const addRoom = (fields) => office.post(`${path}/rooms`, { ...INN, ...fields });
  return { office, zoe, lucja, imre, weekend, path, addRoom };
}

describe('the office', () => {
  test('adds a room, which only its occupants learn of', async () => {
    const { zoe, lucja, imre, path, addRoom } = await team();
    const room = await addRoom({ occupantIds: [zoe.id, lucja.id], roomNumber: '0712' });
    await addRoom({ occupantIds: [imre.id] });

    expect(room).toMatchObject({
      ...INN,
      roomNumber: '0712',
      beds: 2,
      occupantIds: [zoe.id, lucja.id].sort(),
    });
    expect(await zoe.get(`${path}/room`)).toMatchObject([
      { ...INN, roomNumber: '0712', roommates: [{ displayName: 'Łucja Wróbelska' }] },
    ]);
    expect(await imre.get(`${path}/room`)).toMatchObject([{ roomNumber: null, roommates: [] }]);
    expect(JSON.stringify(await imre.get(`${path}/trip`))).not.toMatch(
      new RegExp(`"0712"|Zoë|${zoe.id}|${room.id}`),
    );
  });

  test('reuses a hotel by its name, but not its namesake across town', async () => {
    const { office, path, addRoom } = await team();
    const first = await addRoom({});
    expect((await addRoom({ hotelName: 'the paddock inn ', hotelAddress: undefined })).hotelId).toBe(
      first.hotelId,
    );
    expect((await addRoom({ hotelAddress: '9 Other Street' })).hotelId).not.toBe(first.hotelId);
    expect(await office.get(`${path}/rooms`)).toHaveLength(3);
  });

  test('puts people given one number in one room, each with their own nights', async () => {
    const { office, zoe, lucja, imre, path, addRoom } = await team();
    await addRoom({ occupantIds: [zoe.id], roomNumber: '712' });
    await addRoom({ occupantIds: [lucja.id], roomNumber: '712', checkOut: '2027-07-03' });
    await addRoom({ occupantIds: [imre.id], roomNumber: '0712' });

    expect(await office.get(`${path}/rooms`)).toMatchObject([
      { beds: 2, checkOut: '2027-07-05' },
      { beds: 1 },
    ]);
    expect(await zoe.get(`${path}/room`)).toMatchObject([
      { checkOut: '2027-07-05', roommates: [{ userId: lucja.id, from: '2027-07-01', to: '2027-07-03' }] },
    ]);
  });

  test('moves the dates of those who leave with the room, and refuses a stale edit', async () => {
    const { office, zoe, lucja, path, addRoom } = await team();
    const { id, version } = await addRoom({
      occupants: [
        { userId: zoe.id, checkIn: '2027-07-01', checkOut: '2027-07-05' },
        { userId: lucja.id, checkIn: '2027-07-01', checkOut: '2027-07-03' },
      ],
    });
    const edited = await office.patch(`${path}/rooms/${id}`, { checkOut: '2027-07-06', version });

    expect(edited).toEqual((await office.get(`${path}/rooms`))[0]);
    expect((await zoe.get(`${path}/room`))[0].checkOut).toBe('2027-07-06');
    expect((await lucja.get(`${path}/room`))[0].checkOut).toBe('2027-07-03');
    expect((await office.send('PATCH', `${path}/rooms/${id}`, { roomNumber: '1', version })).status).toBe(
      409,
    );
  });

  test('removes a room, which reaches its guest as a cancellation, and can undo it', async () => {
    const { office, zoe, path, addRoom } = await team();
    const { id } = await addRoom({ occupantIds: [zoe.id] });
    await office.delete(`${path}/rooms/${id}`);
    const { stays, changeLog } = await zoe.get(`${path}/trip`);
    expect(stays).toEqual([]);
    expect(changeLog.at(-1).changes.map(({ after }) => after)).toEqual([null, null]);

    const [removal] = await office.get(`${path}/changes`);
    await office.post(`${path}/changes/${removal.id}/undo`, { id: 'undo' });
    expect(await zoe.get(`${path}/room`)).toHaveLength(1);
  });

  test.each([
    ['checkOut', { checkOut: '2027-07-01' }],
    ['checkOut', { checkOut: '2027-06-30' }],
    ['checkOut', { checkOut: '2028-07-05' }],
    ['checkIn', { checkIn: '2027-02-30' }],
    ['occupantIds', { occupantIds: ['nobody'] }],
    ['hotelName', { hotelName: ' ' }],
    ['roomNumber', { roomNumber: 712 }],
    ['beds', { beds: 0 }],
  ])('is told what is wrong with %s in %j, and nothing changes', async (field, fields) => {
    const office = await newOffice(server);
    const path = `/weekends/${(await newWeekend(office)).id}`;
    const { status, body } = await office.send('POST', `${path}/rooms`, { ...INN, ...fields });
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
    expect((await office.get(`${path}/plan`)).plan).toMatchObject({ hotels: [], rooms: [] });
  });

  test("is offered each hotel of the team's weekends once, as it last stood", async () => {
    const { office, addRoom } = await team();
    await addRoom({});
    const next = await newWeekend(office, {
      name: 'Next year',
      startDate: '2028-07-07',
      endDate: '2028-07-09',
    });
    await office.post(`/weekends/${next.id}/rooms`, { ...INN, hotelName: 'THE PADDOCK INN' });
    expect(await office.get('/hotels')).toMatchObject([
      { name: 'THE PADDOCK INN', zone: 'Europe/London', weekendName: 'Next year' },
    ]);
  });
});

test('the check-in of a stay follows the flight that lands after the desk opens', async () => {
  const { office, zoe } = await team();
  const weekend = await newWeekend(office, {
    timezone: 'Europe/Budapest',
    startDate: '2027-07-23',
    endDate: '2027-07-25',
  });
  const times = { startAt: '2027-07-21T14:30', endAt: '2027-07-21T18:00' };
  await newItem(office, weekend.id, {
    type: 'flight',
    title: 'Out',
    from: 'LHR',
    to: 'BUD',
    ...times,
    assigneeIds: [zoe.id],
  });
  const nights = { checkIn: '2027-07-21', checkOut: '2027-07-26' };
  await office.post(`/weekends/${weekend.id}/rooms`, { ...INN, ...nights, occupantIds: [zoe.id] });
  expect(await zoe.get(`/weekends/${weekend.id}/itinerary`)).toMatchObject([
    { title: 'Out' },
    { type: 'hotel', startAt: '2027-07-21T16:00:00.000Z' },
    { type: 'hotel', startAt: '2027-07-26T09:00:00.000Z' },
  ]);
});

describe('an occupant', () => {
  test('enters the number, which the roommate and the office then see, and a replay undoes no correction', async () => {
    const { office, zoe, lucja, path, addRoom } = await team();
    const number = `${path}/rooms/${(await addRoom({ occupantIds: [zoe.id, lucja.id] })).id}/number`;
    const { revision } = await lucja.get(`${path}/trip`);
    await zoe.put(number, { roomNumber: '0712', clientId: 'first' });
    expect(await lucja.get(`${path}/trip`)).toMatchObject({
      revision: revision + 1,
      stays: [{ roomNumber: '0712' }],
    });

    await lucja.put(number, { roomNumber: '0721' });
    await zoe.put(number, { roomNumber: '0712', clientId: 'first' });
    expect(await office.get(`${path}/rooms`)).toMatchObject([{ roomNumber: '0721', numberFromGuest: true }]);
  });

  test('does not overwrite a newer number with one typed offline', async () => {
    const { zoe, lucja, path, addRoom } = await team();
    const number = `${path}/rooms/${(await addRoom({ occupantIds: [zoe.id, lucja.id] })).id}/number`;
    await lucja.put(number, { roomNumber: '21', replaces: null });
    expect((await zoe.send('PUT', number, { roomNumber: '12', replaces: null })).body.code).toBe(
      'numberChanged',
    );
    await zoe.put(number, { roomNumber: '22', replaces: '21' });
    expect(await lucja.get(`${path}/room`)).toMatchObject([{ roomNumber: '22' }]);
  });

  test("is asked to look again at another room's number", async () => {
    const { zoe, imre, path, addRoom } = await team();
    await addRoom({ occupantIds: [imre.id], roomNumber: '12A' });
    const number = `${path}/rooms/${(await addRoom({ occupantIds: [zoe.id] })).id}/number`;
    expect((await zoe.send('PUT', number, { roomNumber: '12a' })).body.code).toBe('numberTaken');
    await zoe.put(number, { roomNumber: '12a', lookedAgain: true });
    expect(await zoe.get(`${path}/room`)).toMatchObject([{ roomNumber: '12a', roommates: [] }]);
  });

  test("cannot change the office's number, or touch another's room", async () => {
    const { office, zoe, imre, path, addRoom } = await team();
    const { id } = await addRoom({ occupantIds: [zoe.id] });
    await addRoom({ occupantIds: [imre.id] });
    const enter = (person, roomNumber, roomId = id) =>
      person.send('PUT', `${path}/rooms/${roomId}/number`, { roomNumber });
    await enter(zoe, '11');
    await office.patch(`${path}/rooms/${id}`, { roomNumber: '12' });

    expect(await enter(zoe, '13')).toMatchObject({ status: 409, body: { code: 'numberAlreadySet' } });
    expect((await enter(zoe, '12')).status).toBe(200);
    expect((await enter(zoe, ' ')).status).toBe(400);
    const refused = await enter(imre, '13');
    expect([refused.status, refused.body]).toEqual([403, (await enter(imre, '13', 'no-such-room')).body]);
    expect((await zoe.get(`${path}/room`))[0]).toMatchObject({ roomNumber: '12', numberFromGuest: false });
  });
});
