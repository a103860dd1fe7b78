import { randomUUID } from 'node:crypto';
import { operationsBetween } from '@crew-travel/contract/plan/planOperations';
import { momentMinutesLater } from '@crew-travel/contract/plan/moments';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { sendSheet } from '../../testing/sheets';
import { startTestServer } from '../../testing/testServer';
import { newItem, newMember, newOffice, newWeekend } from '../../testing/testTeam';
import { keepClockTimes } from './keepClockTimes';

let server, office, ilka;

beforeAll(async () => {
  server = await startTestServer();
  server.setTime('2027-01-20T09:00:00Z');
  office = await newOffice(server);
  ilka = await newMember(office, 'Ilka Varga');
});
afterAll(() => server.discard());

// British Columbia stopped putting its clocks back in 2026, which Node 20 does not know.
async function inVancouver() {
  const { id } = await newWeekend(office, {
    timezone: 'America/Vancouver',
    startDate: '2027-01-22',
    endDate: '2027-01-24',
  });
  const base = `/weekends/${id}`;
  return {
    base,
    add: (details) => newItem(office, id, { assigneeIds: [ilka.id], ...details }),
    starts: async () => (await ilka.get(`${base}/itinerary`)).map(({ startAt }) => startAt.slice(5, 16)),
  };
}

test('times are read by the packaged rules, which the app is given', async () => {
  const { add } = await inVancouver();
  expect((await add({ startAt: '2027-01-22T07:00' })).startAt).toBe('2027-01-22T14:00:00.000Z');
  const { zones } = await ilka.get('/zones');
  expect(zones.find(({ names }) => names.includes('America/Vancouver')).offsets.at(-1)).toBe(-420);
});

test('under new rules a stored clock time stands, in the plan, a draft and the history', async () => {
  const { base, add, starts } = await inVancouver();
  await add({ title: 'Recce', startAt: '2027-01-05T07:00' });
  await add({ title: 'Lobby call', startAt: '2027-01-22T07:00' });
  const briefing = await add({ title: 'Briefing', startAt: '2027-01-23T07:10' });
  await office.patch(`${base}/itinerary/${briefing.id}`, { startAt: '2027-01-23T07:40' });
  const [moved] = await office.get(`${base}/changes`);
  const { plan } = await office.get(`${base}/plan`);
  const items = plan.items.map((item) =>
    item.title === 'Lobby call' ? { ...item, start: momentMinutesLater(item.start, 30) } : item,
  );
  await office.post(`${base}/draft`, {
    id: randomUUID(),
    summary: 'Later',
    operations: operationsBetween(plan, { ...plan, items }),
  });

  const { db } = server.services;
  const asOldRulesHadIt = (table, column) =>
    db
      .updateTable(table)
      .set({ [column]: sql`replace(${sql.ref(column)}, 'T14:', 'T15:')` })
      .execute();
  await asOldRulesHadIt('planRecords', 'fields');
  await asOldRulesHadIt('draftSteps', 'operations');
  await asOldRulesHadIt('changeSets', 'operations');
  await db.deleteFrom('meta').where('name', '=', 'zoneRules').execute();
  await Promise.all([keepClockTimes(server.services), keepClockTimes(server.services)]);

  expect(await starts()).toEqual(['01-05T14:00', '01-22T14:00', '01-23T14:40']);
  const { revision, changeLog } = await ilka.get(`${base}/trip`);
  expect([revision, changeLog.at(-1).changes.map(({ after }) => after.title)]).toEqual([
    5,
    ['Lobby call', 'Briefing'],
  ]);
  await office.post(`${base}/draft/publish`, { id: randomUUID() });
  await office.post(`${base}/changes/${moved.id}/undo`, { id: randomUUID() });
  expect(await starts()).toEqual(['01-05T14:00', '01-22T14:30', '01-23T14:10']);
});

test('a retiming drops the estimates, and only another number or day drops a cancellation', async () => {
  const { base, add } = await inVancouver();
  const { id } = await add({
    type: 'flight',
    flightIata: 'BA84',
    from: 'YVR',
    to: 'LHR',
    startAt: '2027-01-24T18:30',
  });
  const path = `${base}/itinerary/${id}`;
  const statusAfter = async (edit) => {
    await office.patch(path, edit);
    const [{ flightStatus }] = await ilka.get(`${base}/itinerary`);
    return [
      flightStatus?.status ?? 'scheduled',
      flightStatus?.departureEstimated,
      flightStatus?.departureGate,
    ].filter(Boolean);
  };
  const delay = { status: 'delayed', departureEstimated: '2027-01-24T22:00' };

  await office.put(`${path}/flight-status`, delay);
  expect(await statusAfter({ note: 'Lounge is open' })).toEqual(['delayed', '2027-01-25T05:00:00.000Z']);
  expect(await statusAfter({ startAt: '2027-01-24T20:00' })).toEqual(['scheduled']);
  await office.put(`${path}/flight-status`, { ...delay, departureGate: 'D52' });
  expect(await statusAfter({ startAt: '2027-01-24T23:30' })).toEqual(['scheduled', 'D52']);

  await office.put(`${path}/flight-status`, { status: 'cancelled' });
  for (const edit of [{ startAt: '2027-01-24T19:00' }, { from: 'YXX' }])
    expect(await statusAfter(edit)).toEqual(['cancelled']);
  expect(await statusAfter({ flightIata: 'BA86' })).toEqual(['scheduled']);
  expect(await statusAfter({ flightIata: 'BA84', startAt: '2027-01-25T19:00' })).toEqual(['scheduled']);
});

test('an import asks about a time that cannot fit the distance', async () => {
  const { base } = await inVancouver();
  const questions = async (landing) => {
    const sheet = `Date,Start,End,Flight,From,To,People\n2027-01-21,12:10,${landing},LH 458,MUC,SFO,Ilka Varga`;
    const answer = await sendSheet(office, `${base}/import/itinerary`, sheet);
    return answer.body.questions;
  };
  expect(await questions('14:50')).toEqual([]);
  expect(await questions('14:50 +1')).toMatchObject([
    {
      message: expect.stringContaining('MUC to SFO in 35 h 40 min is too long'),
      choices: [{ label: 'It lands on Thu 21 Jan 14:50 (UTC-8)' }, { label: 'The times are right' }],
    },
  ]);
});
