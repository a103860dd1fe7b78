import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import type { Json } from '../../testing/apiClient';
import { newClaim, newDocument, newPaper } from '../../testing/testFiles';
import { startTestServer, type TestServer } from '../../testing/testServer';
import { editPlan, newItem, newMember, newOffice, newWeekend, type Member } from '../../testing/testTeam';

const MONDAY = '2027-07-19T08:00:00.000Z';
const HUNGARY = { venue: 'Hungaroring', timezone: 'Europe/Budapest' };

let server: TestServer;
let office: Member;
let ilka: Member;

const lines = (): Promise<Json[]> => office.get('/office/attention');
const kinds = async () => (await lines()).map(({ kind }) => kind);

async function confirm(id: string) {
  const { revision } = await ilka.get(`/weekends/${id}/trip`);
  await ilka.post(`/weekends/${id}/receipts`, { revision, acknowledged: true });
}

/** Out on the 22nd and home on the 26th, which Ilka has confirmed. */
async function soundRound(month = '07') {
  const day = (date: number) => `2027-${month}-${date}`;
  const { id } = await newWeekend(office, { ...HUNGARY, startDate: day(23), endDate: day(25) });
  const fly = (flightIata: string, from: string, to: string, startAt: string, endAt: string) =>
    newItem(office, id, {
      type: 'flight',
      title: flightIata,
      flightIata,
      from,
      to,
      startAt,
      endAt,
      assigneeIds: [ilka.id],
    });
  const out = await fly('BA866', 'LHR', 'BUD', `${day(22)}T14:30`, `${day(22)}T18:00`);
  const home = await fly('BA867', 'BUD', 'LHR', `${day(26)}T10:00`, `${day(26)}T11:40`);
  await confirm(id);
  async function cancel() {
    await office.put(`/weekends/${id}/itinerary/${out.id}/flight-status`, { status: 'cancelled' });
    await confirm(id);
  }
  return { id, out, home, cancel };
}

async function storeChecks() {
  server.passTime(10_000);
  await server.services.jobs.runDue();
}

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.discard());
beforeEach(async () => {
  server.setTime(MONDAY);
  office = await newOffice(server);
  ilka = await newMember(office, 'Ilka Varga');
});

test('lists the whole season most urgent first, each line with the way to its fix', async () => {
  const [october, july] = [await soundRound('10'), await soundRound()];
  expect(await lines()).toEqual([]);

  await newClaim(ilka, july.id);
  await ilka.post('/me/deletion', {});
  await office.post('/paper-requests', {
    userId: ilka.id,
    type: 'visa',
    description: '',
    dueDate: '2027-07-18',
  });
  await office.post('/paper-requests', {
    userId: ilka.id,
    type: 'licence',
    description: '',
    dueDate: '2027-07-19',
  });
  await october.cancel();
  await july.cancel();

  expect(await lines()).toMatchObject([
    { weekendId: july.id, urgency: 'now', path: `/office/weekends/${july.id}/flights/${july.out.id}/rebook` },
    { weekendId: null, message: '1 visa is overdue, from Ilka Varga.' },
    { weekendId: october.id, message: expect.stringContaining('is cancelled') },
    { message: '1 expense claim waits for approval, from Ilka Varga.', path: '/office/expenses' },
    { kind: 'waitingDeletions', path: '/office/deletions' },
  ]);
  expect(await (await newOffice(server)).get('/office/attention')).toEqual([]);
});

test('a line goes at once when it is mended or dismissed, but not for a draft', async () => {
  const { id, out, cancel } = await soundRound();
  await cancel();
  expect(await kinds()).toEqual(['flightCancelled']);
  await storeChecks();

  const [finding] = await office.get(`/weekends/${id}/findings`);
  await office.put(`/weekends/${id}/findings/${finding.id}`, { dismissed: true });
  expect(await kinds()).toEqual([]);
  await office.put(`/weekends/${id}/findings/${finding.id}`, { dismissed: false });
  await editPlan(office, id, (plan) => ({ ...plan, items: [] }), 'draft');
  expect(await kinds()).toEqual(['flightCancelled']);

  await office.patch(`/weekends/${id}/itinerary/${out.id}`, { flightIata: 'BA868' });
  expect(await kinds()).toEqual([]);
});

test('what is past goes, though someone with no way home stays listed after flying out', async () => {
  const { id, home } = await soundRound();
  await office.delete(`/weekends/${id}/itinerary/${home.id}`);
  for (const location of ['Garage', 'Media pen'])
    await newItem(office, id, { startAt: '2027-07-23T10:00', location, assigneeIds: [ilka.id] });
  await confirm(id);
  expect(await kinds()).toEqual(['noWayHome', 'twoPlaces']);
  server.setTime('2027-07-24T08:00:00.000Z');
  expect(await kinds()).toEqual(['noWayHome']);
  server.setTime('2027-07-28T08:00:00.000Z');
  expect(await kinds()).toEqual([]);
  expect(await office.get('/office/readiness')).toEqual([]);
});

test('names those who lack a change to something soon, until they confirm it', async () => {
  const { id } = await soundRound();
  await newItem(office, id, { startAt: '2027-07-24T09:00', assigneeIds: [ilka.id] });
  expect(await kinds()).toEqual([]);
  expect(await office.get('/office/readiness')).toEqual([
    { weekendId: id, items: 3, party: 1, withBed: 0, confirmed: 0, problems: 0, broken: 0 },
  ]);

  server.setTime('2027-07-23T20:00:00.000Z');
  expect(await lines()).toMatchObject([
    { urgency: 'now', message: expect.stringMatching(/^Ilka Varga has not confirmed.*Lobby call/) },
  ]);
  await confirm(id);
  expect(await kinds()).toEqual([]);
  expect(await office.get('/office/readiness')).toMatchObject([{ confirmed: 1 }]);
});

test('names those with no pass for tomorrow’s flight', async () => {
  const { id, out, home } = await soundRound();
  await newDocument(office, id, ilka.id, { itemId: home.id });
  server.setTime('2027-07-20T20:00:00.000Z');
  expect(await kinds()).toEqual([]);
  server.setTime('2027-07-21T06:00:00.000Z');
  expect(await lines()).toMatchObject([
    { weekendId: id, message: expect.stringContaining('Ilka Varga has no boarding pass for BA866') },
  ]);
  await newDocument(office, id, ilka.id, { itemId: out.id });
  expect(await kinds()).toEqual([]);
});

test('a passport that runs out is in each weekend’s check, and in the list once', async () => {
  const [july] = [await soundRound(), await soundRound('10')];
  const old = await newPaper(ilka, { expiresOn: '2027-07-18' });
  await office.post(`/papers/${old.id}/review`, { status: 'accepted' });
  const message = 'Ilka Varga’s passport expires on 18 Jul 2027, before the trip starts on 22 Jul 2027.';
  expect(await office.get(`/weekends/${july.id}/findings`)).toMatchObject([{ message, userIds: [ilka.id] }]);
  expect(await lines()).toMatchObject([{ message: `${message} It falls short for 1 later weekend too.` }]);

  const next = await newPaper(ilka, { expiresOn: '2027-12-01' });
  expect(await kinds()).toEqual(['waitingPapers']);
  await office.patch(`/weekends/${july.id}`, { passportMonths: 6 });
  expect((await lines())[0].message).toContain('must last until 26 Jan 2028, 6 months after the trip');
  await office.post(`/papers/${next.id}/review`, { status: 'rejected', rejectReason: 'Not hers' });
  expect((await lines())[0].message).toContain(message);
});

test('stored checks keep no deleted weekend, and no erased name', async () => {
  const stored = async () =>
    JSON.stringify(
      await server.services.db
        .selectFrom('storedChecks')
        .selectAll()
        .where('teamId', '=', office.teamId)
        .execute(),
    );
  const [july, october] = [await soundRound(), await soundRound('10')];
  await july.cancel();
  await october.cancel();
  await office.delete(`/weekends/${october.id}`);
  await storeChecks();
  expect(await lines()).toMatchObject([{ weekendId: july.id }]);
  expect(await stored()).toContain('Ilka');
  expect(await stored()).not.toContain(october.id);

  await ilka.post('/me/deletion', {});
  await office.post(`/deletions/${ilka.id}`, {});
  expect(await stored()).not.toContain('Ilka');
});

test('after an erasure, a read checks the nearest weekends and leaves the rest of a large season to the job', async () => {
  const [july] = [await soundRound(), await soundRound('10')];
  const call = await newItem(office, july.id, { startAt: '2027-07-23T08:00' });
  await editPlan(office, july.id, (plan) => {
    const item = plan.items.find(({ id }) => id === call.id);
    const calls = Array.from({ length: 2000 }, (_, index) => ({ ...item, id: `call-${index}` }));
    return { ...plan, items: [...plan.items, ...calls] };
  });
  await storeChecks();
  const parties = async () => (await office.get('/office/readiness')).map(({ party }) => party);

  const held = vi.spyOn(server.services.jobs, 'startDueJobs').mockResolvedValue();
  await ilka.post('/me/deletion', {});
  await office.post(`/deletions/${ilka.id}`, {});
  expect(await parties()).toEqual([0, 1]);
  held.mockRestore();
  await storeChecks();
  expect(await parties()).toEqual([0, 0]);
});

test('a rename shows at once, and only the weekends that named the person are checked before the answer', async () => {
  const [july, october] = [await soundRound(), await soundRound('10')];
  await july.cancel();
  await storeChecks();
  await office.patch(`/people/${ilka.id}`, { displayName: 'Ilka Berg' });
  const standing = server.services.db
    .selectFrom('storedChecks')
    .innerJoin('weekends', 'weekends.id', 'weekendId')
    .select('id')
    .where('weekends.teamId', '=', office.teamId)
    .whereRef('weekends.planStamp', '=', 'storedChecks.planStamp');
  expect(await standing.execute()).toEqual([{ id: october.id }]);
  expect((await lines())[0].message).toContain('Ilka Berg');
});

test('a flight that is in both plans of a double-header is one broken journey, and says so', async () => {
  const { id } = await soundRound();
  const next = await newWeekend(office, { startDate: '2027-07-30', endDate: '2027-08-01' });
  const [, { type, title, from, to, startAt, endAt }] = await office.get(`/weekends/${id}/itinerary`);
  await newItem(office, next.id, { type, title, from, to, startAt, endAt, assigneeIds: [ilka.id] });
  const broken = (await lines()).filter(({ action }) => action === 'Fix');
  expect(broken.map(({ message }) => message)).toContainEqual(
    expect.stringContaining('in the plans of both'),
  );
  const [first, second] = await office.get('/office/readiness');
  expect(first.broken + second.broken).toBe(broken.length);
});

test('a weekend gets its country from its circuit or zone, unless it is given one', async () => {
  const { id, country } = await newWeekend(office);
  expect(country).toBe('GB');
  const edit = async (body: object) => (await office.patch(`/weekends/${id}`, body)).country;
  expect(await edit({ venue: 'A test track', timezone: 'America/Toronto' })).toBe('CA');
  expect(await edit({ country: 'bs' })).toBe('BS');
  expect(await edit({ name: 'Speed week' })).toBe('BS');
  const copy = { name: 'Next', venue: 'Monaco', timezone: 'Europe/Monaco', startDate: '2027-09-03' };
  expect((await office.post(`/weekends/${id}/copy`, copy)).country).toBe('MC');
});
