import { expect, test } from 'vitest';
import { newItem, newMember, newWeekend } from '../../testing/testTeam';
import { newToldCrew } from '../../testing/toldCrew';
import { tellUntoldNews } from './changeStatus';

const at = (clock: string) => `2027-07-05T${clock}`;
const delayedTo = (clock: string) => ({ status: 'delayed', departureEstimated: at(clock) });

/** Ilka flies from Heathrow at 20:00 and lands in Dublin, on the same clock, at 21:20. She has read of it. */
async function flyingHome() {
  const route = { type: 'flight', title: 'Home', flightIata: 'BA838', from: 'LHR', to: 'DUB' } as const;
  const crew = await newToldCrew('2027-07-04T09:00:00Z', {
    call: { ...route, startAt: at('20:00'), endAt: at('21:20') },
  });
  const { office, ilka, base, item, mocks } = crew;
  const phone = await mocks.newPhone(ilka);
  const byHand = `${base}/itinerary/${item.id}/flight-status`;
  const holder = async () => (await office.get(`${base}/receipts`)).find(({ userId }) => userId === ilka.id);
  /** Gives what Ilka now has to acknowledge, and acknowledges it. */
  async function read() {
    await crew.wait(1);
    const words = (await holder()).soonest?.words;
    await crew.gotIt(ilka);
    return words;
  }
  const newsAfter = (status: object | null) =>
    (status ? office.put(byHand, status) : office.delete(byHand)).then(read);
  return { ...crew, phone, byHand, holder, read, newsAfter };
}

test('a cancellation waits for "Got it" from the passenger, and from her manager, with one push each', async () => {
  const { office, ilka, base, mocks, phone, byHand, holder, wait, fetchPlan, gotIt } = await flyingHome();
  const mara = await newMember(office, 'Mara Lind', { role: 'manager', representedUserIds: [ilka.id] });
  const [forIlka, marasPhone] = [mara.actingAs(ilka.id), await mocks.newPhone(mara, 'android')];
  await forIlka.post(`${base}/receipts`, { revision: 1, acknowledged: true });
  await office.put(byHand, { status: 'cancelled' });
  await office.put(byHand, { status: 'cancelled' });
  await wait(2);

  const body = 'Home, Mon 5 Jul 20:00 (UTC+1). Ask the travel office what happens next.';
  expect(phone.pushes()).toMatchObject([{ title: 'BA838 is cancelled', body }]);
  expect(marasPhone.pushes()).toMatchObject([{ title: 'Ilka Varga · BA838 is cancelled', body }]);
  expect(await holder()).toMatchObject({ state: 'notOnPhone', changeCount: 1 });
  await fetchPlan(ilka);
  expect((await holder()).state).toBe('onPhone');
  await gotIt(ilka);
  expect((await holder()).state).toBe('acknowledged');
  expect(await forIlka.get('/weekends')).toMatchObject([{ revision: 2, acknowledgedRevision: 1 }]);
});

test('a delay is told once its small steps add up to 30 minutes, and again when it shrinks or is withdrawn', async () => {
  const { newsAfter, phone } = await flyingHome();
  const told = [];
  for (const clock of ['20:15', '20:29', '20:30', '20:45', '21:00', '20:40'])
    told.push(await newsAfter(delayedTo(clock)));
  told.push(await newsAfter(null));
  expect(told.map((words) => words?.split(' (')[0])).toEqual([
    undefined,
    undefined,
    'BA838 is delayed. Home: departure now 20:30, was 20:00',
    undefined,
    'BA838 is delayed. Home: departure now 21:00, was 20:30',
    'BA838 leaves earlier. Home: departure now 20:40, was 21:00',
    'BA838 is back to its planned time. Home: departure now 20:00, was 20:40',
  ]);
  expect(phone.pushes()).toHaveLength(told.length);
});

test('an earlier departure and a withdrawn cancellation are news; a gate, and tidying up afterwards, are not', async () => {
  const { newsAfter, server } = await flyingHome();
  expect(await newsAfter({ status: 'onTime', departureGate: 'A4' })).toBeUndefined();
  expect(await newsAfter({ status: 'onTime', departureEstimated: at('19:57') })).toMatch(
    /^BA838 leaves earlier.*now 19:57/,
  );
  expect(await newsAfter({ status: 'cancelled' })).toBe('BA838 is cancelled. Home, Mon 5 Jul 20:00 (UTC+1)');
  expect(await newsAfter(delayedTo('22:00'))).toMatch(/^BA838 is no longer shown as cancelled.*now 22:00/);
  server.setTime('2027-07-06T08:00:00Z');
  expect(await newsAfter(null)).toBeUndefined();
});

test('a short delay is news only for the passenger whose connection, in the next weekend, it breaks', async () => {
  const { office, ilka, base, edit, newsAfter } = await flyingHome();
  const imre = await newMember(office, 'Imre Varga');
  await edit({ assigneeIds: [ilka.id, imre.id] });
  const next = await newWeekend(office, {
    timezone: 'America/New_York',
    startDate: '2027-07-09',
    endDate: '2027-07-11',
  });
  const onward = { type: 'flight', title: 'Onward', flightIata: 'EI109', from: 'DUB', to: 'JFK' } as const;
  await newItem(office, next.id, {
    ...onward,
    startAt: at('22:20'),
    endAt: '2027-07-06T00:50',
    assigneeIds: [ilka.id],
  });
  expect(await newsAfter(delayedTo('20:10'))).toBeUndefined();
  expect(await newsAfter(delayedTo('20:20'))).toMatch(/now 20:20.*affects the connection to EI109$/);
  expect(await newsAfter(delayedTo('20:22'))).toBeUndefined();
  expect((await imre.get(`${base}/trip`)).revision).toBe(1);
});

test('an onward flight that is on time has no news of its own when a delay makes it missed', async () => {
  const { office, ilka, weekendId, base, byHand, read } = await flyingHome();
  const add = (item: object) => newItem(office, weekendId, { assigneeIds: [ilka.id], ...item });
  await add({
    type: 'flight',
    title: 'Onward',
    flightIata: 'EI3200',
    from: 'DUB',
    to: 'KIR',
    startAt: at('22:20'),
    endAt: at('23:10'),
  });
  await add({ type: 'transfer', title: 'Taxi home', startAt: at('23:40'), startZone: 'Europe/Dublin' });
  await read();
  await office.put(byHand, delayedTo('21:00'));
  const [{ changes }] = (await ilka.get(`${base}/trip`)).changeLog;
  expect(changes.map(({ after }) => [after.title, after.flightNews.affects.map(({ name }) => name)])).toEqual(
    [['Home', ['the connection to EI3200', 'Taxi home']]],
  );
});

test('a retiming or a rebooking ends the old news in its own revision', async () => {
  const { ilka, base, edit, read, newsAfter } = await flyingHome();
  await newsAfter(delayedTo('22:00'));
  await edit({ startAt: at('23:30'), endAt: '2027-07-06T00:50' });
  expect(await read()).toMatch(/^Home now 23:30, was 20:00 [^;]*; landing now [^;]*$/);
  expect((await ilka.get(`${base}/trip`)).items[0].flightStatus).toBeNull();
  expect(await newsAfter({ status: 'onTime' })).toBeUndefined();

  await newsAfter({ status: 'cancelled' });
  await edit({ flightIata: 'EI189' });
  expect(await read()).toBe('Home: flight now EI189, was BA838');
});

test('someone who is put on a delayed flight is told when the delay is withdrawn', async () => {
  const { ilka, edit, read, newsAfter } = await flyingHome();
  await edit({ assigneeIds: [] });
  await newsAfter(delayedTo('22:00'));
  await edit({ assigneeIds: [ilka.id] });
  expect(await read()).toMatch(/^BA838 is delayed. New: Home.*departure now 22:00/);
  expect(await newsAfter(null)).toMatch(/departure now 20:00, was 22:00/);
});

test('a cancellation that an earlier release stored waits for "Got it" after the upgrade, once', async () => {
  const { server, office, base, read } = await flyingHome();
  const { teamId } = (await office.get(`${base}/trip`)).weekend;
  const known = await office.get('/flights/BA838/status?date=2027-07-05');
  const status = JSON.stringify({ ...known, status: 'cancelled', setByOffice: true });
  await server.services.db
    .insertInto('flightOverrides')
    .values({ teamId, legKey: 'BA838 2027-07-05 LHR', status })
    .execute();
  await tellUntoldNews(server.services);
  expect(await read()).toMatch(/BA838 is cancelled/);
  await tellUntoldNews(server.services);
  expect(await read()).toBeUndefined();
});

test('a status set by hand goes with the last weekend that has its flight', async () => {
  const { office, ilka, base, byHand } = await flyingHome();
  async function planAgain() {
    const { id } = await newWeekend(office);
    const leg = { flightIata: 'BA838', from: 'LHR', startAt: at('20:00') };
    await newItem(office, id, { ...leg, type: 'flight', assigneeIds: [ilka.id] });
    return `/weekends/${id}`;
  }
  const shown = async () => (await ilka.get('/flights/BA838/status?date=2027-07-05')).status;
  await office.put(byHand, { status: 'cancelled' });
  const second = await planAgain();

  await office.delete(base);
  expect(await shown()).toBe('cancelled');
  await office.delete(second);
  await planAgain();
  expect(await shown()).toBe('scheduled');
});
