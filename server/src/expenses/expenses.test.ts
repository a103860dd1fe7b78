import { planWithoutPeople } from '@crew-travel/contract/plan/planEdits';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startPushMocks } from '../../testing/pushMocks';
import { claimBody, newClaim, upload } from '../../testing/testFiles';
import { startTestServer } from '../../testing/testServer';
import { editPlan, newItem, newMember, newOffice, newWeekend } from '../../testing/testTeam';

let server, mocks, office;
beforeAll(async () => {
  mocks = await startPushMocks();
  server = await startTestServer(mocks.env);
  server.setTime('2027-04-01T21:15:00Z');
  office = await newOffice(server);
});
afterAll(async () => {
  await server.discard();
  await mocks.stop();
});

async function traveller() {
  const [ilka, { id: weekendId }] = await Promise.all([newMember(office, 'Ilka Varga'), newWeekend(office)]);
  await newItem(office, weekendId, { assigneeIds: [ilka.id] });
  return { ilka, weekendId };
}

const review = ({ id }, verdict) => office.send('POST', `/expenses/${id}/review`, verdict);

test('amounts are read as typed, and a date is in the future only if it is so everywhere', async () => {
  const { ilka, weekendId } = await traveller();
  const receiptUrl = await upload(ilka);
  for (const fault of [
    { amount: '0' },
    { amount: '1,284' },
    { amount: 18.4 },
    { spentOn: '2027-04-03' },
    { receiptUrl: undefined },
  ]) {
    const { status, body } = await ilka.send('POST', '/expenses', claimBody(weekendId, receiptUrl, fault));
    expect([status, Object.keys(body.fields)]).toEqual([400, Object.keys(fault)]);
  }
  await newClaim(ilka, weekendId, { amount: '1.284,5', spentOn: '2027-04-02', currency: 'aud' });
  expect(await ilka.get('/expenses')).toMatchObject([
    { amount: '1284.50', currency: 'AUD', status: 'submitted' },
  ]);
});

test('a claim moves only forwards, and its owner cannot change it after review', async () => {
  const { ilka, weekendId } = await traveller();
  const claim = await newClaim(ilka, weekendId, { note: 'Dinner' });
  const path = `/expenses/${claim.id}`;
  expect(await ilka.patch(path, { amount: '20' })).toMatchObject({ amount: '20.00', note: 'Dinner' });
  expect((await review(claim, { status: 'approved', version: claim.version })).body.code).toBe(
    'claimChanged',
  );
  const statuses = [];
  for (const status of ['paid', 'approved', 'rejected', 'paid', 'submitted'])
    statuses.push((await review(claim, { status, rejectReason: 'No' })).status);
  expect(statuses).toEqual([409, 200, 409, 200, 409]);
  expect((await ilka.send('PATCH', path, { amount: '99' })).body.message).toBe('Already reviewed');
  expect((await ilka.send('DELETE', path)).status).toBe(409);
});

test('each review is pushed to the owner and their manager, without the reason, and to nobody else', async () => {
  const { ilka, weekendId } = await traveller();
  const manager = await newMember(office, 'Mara Lind', { role: 'manager', representedUserIds: [ilka.id] });
  const colleague = await newMember(office, 'Imre Varga');
  const phones = await Promise.all(
    [ilka, manager, colleague, office].map((member) => mocks.newPhone(member)),
  );
  const [dinner, taxi] = [await newClaim(ilka, weekendId), await newClaim(ilka, weekendId, { amount: '7' })];
  for (const [claim, status] of [
    [dinner, 'approved'],
    [dinner, 'approved'],
    [dinner, 'paid'],
    [taxi, 'rejected'],
  ]) {
    await review(claim, { status, rejectReason: 'A private journey' });
    await server.services.jobs.runDue();
  }
  const [hers, managers, ...others] = phones.map((phone) => phone.pushes());
  expect(hers.map(({ body }) => body)).toEqual([
    'Your claim for 18.40 EUR was approved.',
    'Your claim for 18.40 EUR was paid.',
    'Your claim for 7.00 EUR was rejected.',
  ]);
  expect(hers[0].data).toMatchObject({ opens: 'expenses', personId: ilka.id });
  expect(managers.map(({ title }) => title)).toEqual(
    ['approved', 'paid', 'rejected'].map((status) => `Ilka Varga · Expense ${status}`),
  );
  expect(others).toEqual([[], []]);
});

test('of racing reviewers and a racing edit, exactly one wins', async () => {
  const { ilka, weekendId } = await traveller();
  const claim = await newClaim(ilka, weekendId);
  const answers = await Promise.all([
    review(claim, { status: 'approved', version: 1 }),
    review(claim, { status: 'rejected', rejectReason: 'No', version: 1 }),
    ilka.send('PATCH', `/expenses/${claim.id}`, { amount: '900' }),
  ]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
});

test('a replay gets its first answer, at the same moment, after a review and after a deletion', async () => {
  const { ilka, weekendId } = await traveller();
  const body = claimBody(weekendId, await upload(ilka));
  const [claim, twin] = await Promise.all([ilka.post('/expenses', body), ilka.post('/expenses', body)]);
  expect(twin).toEqual(claim);
  await ilka.delete(`/expenses/${claim.id}`);
  expect(await ilka.delete(`/expenses/${claim.id}`)).toEqual({ ok: true });
  expect(await ilka.post('/expenses', body)).toEqual(claim);
  expect(await ilka.get('/expenses')).toEqual([]);

  const next = await newClaim(ilka, weekendId);
  const edit = { clientId: 'edit', receiptUrl: await upload(ilka) };
  const edited = await ilka.patch(`/expenses/${next.id}`, edit);
  await review(next, { status: 'approved' });
  expect(await ilka.patch(`/expenses/${next.id}`, edit)).toEqual(edited);
  expect((await ilka.send('GET', next.receiptUrl)).status).toBe(404);
});

test('someone taken off a weekend can still claim for it, and claims keep it from being deleted', async () => {
  const { ilka, weekendId } = await traveller();
  await editPlan(office, weekendId, (plan) => planWithoutPeople(plan, [ilka.id]));
  await newClaim(ilka, weekendId);
  expect(await ilka.get('/expenses')).toMatchObject([{ weekendName: 'British round' }]);
  expect((await office.send('DELETE', `/weekends/${weekendId}`)).body.code).toBe('weekendHasClaims');
});
