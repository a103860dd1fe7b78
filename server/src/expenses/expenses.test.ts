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

test('an amount is read in its currency, and a stored claim keeps a code that is none', async () => {
  const { ilka, weekendId } = await traveller();
  const body = claimBody(weekendId, await upload(ilka), { amount: '1,200', currency: 'YEN' });
  expect((await ilka.send('POST', '/expenses', body)).body.fields).toHaveProperty('currency');
  const claim = await ilka.post('/expenses', { ...body, currency: 'jpy' });
  const edit = async (fields) => (await ilka.send('PATCH', `/expenses/${claim.id}`, fields)).body;
  expect(claim).toMatchObject({ amount: '1200.00', currency: 'JPY' });
  expect(await edit({ amount: '9,000' })).toMatchObject({ amount: '9000.00' });
  await edit({ amount: '12.50', currency: 'EUR' });
  expect((await edit({ currency: 'JPY' })).fields.amount).toContain('no decimals');

  await server.services.db
    .updateTable('expenses')
    .set({ currency: 'YEN' })
    .where('id', '=', claim.id)
    .execute();
  expect((await ilka.post('/expenses', body)).id).toBe(claim.id);
  expect(await edit({ currency: 'YEN', note: 'Ramen' })).toMatchObject({ amount: '12.50', note: 'Ramen' });
  expect((await review(claim, { status: 'approved' })).body).toMatchObject({
    status: 'approved',
    currency: 'YEN',
  });
});

test('a weekend that someone was taken off is offered with its currency, and a deleted or a stranger’s is not', async () => {
  const { ilka, weekendId } = await traveller();
  const [deleted] = await Promise.all([newWeekend(office), newWeekend(office)]);
  await newItem(office, deleted.id, { assigneeIds: [ilka.id] });
  await office.delete(`/weekends/${deleted.id}`);
  await editPlan(office, weekendId, (plan) => planWithoutPeople(plan, [ilka.id]));
  expect(await ilka.get('/expenses/weekends')).toMatchObject([{ id: weekendId, currency: 'GBP' }]);
});

test('one person’s claims are paid together or not at all, with one push, and exported as they are filtered', async () => {
  const [{ ilka, weekendId }, other] = await Promise.all([traveller(), traveller()]);
  const claims = [
    await newClaim(ilka, weekendId, { note: '=Dinner' }),
    await newClaim(ilka, weekendId, { amount: '1200', currency: 'JPY' }),
    await newClaim(other.ilka, other.weekendId),
    await newClaim(ilka, weekendId),
  ];
  for (const claim of claims.slice(0, 3)) await review(claim, { status: 'approved' });
  await server.services.jobs.runDue();
  const phone = await mocks.newPhone(ilka, 'android');
  const pay = async (...places) => {
    const body = {
      clientId: `payment-${places.join('')}`,
      expenseIds: places.map((place) => claims[place].id),
    };
    return (await office.send('POST', '/expenses/payments', body)).status;
  };
  expect([await pay(0, 2), await pay(0, 3), await pay(0, 1), await pay(0, 1), await pay(1)]).toEqual([
    400, 409, 200, 200, 409,
  ]);
  await server.services.jobs.runDue();
  expect(phone.pushes().map(({ body }) => body)).toEqual(['18.40 EUR and 1200 JPY, for 2 claims.']);

  const rows = async (filter) =>
    String((await office.send('GET', `/expenses/export?format=csv&${filter}`)).bytes)
      .trim()
      .split('\r\n')
      .slice(1);
  expect(await rows(`userId=${ilka.id}&status=paid`)).toHaveLength(2);
  expect(await rows(`weekendId=${weekendId}&search=dinner`)).toEqual([
    expect.stringContaining("Ilka Varga,2024-07-02,British round,meals,18.40,EUR,'=Dinner,paid"),
  ]);
});

test("a correction names its owner's rejected claim, and no other", async () => {
  const [{ ilka, weekendId }, other] = [await traveller(), await traveller()];
  const first = await newClaim(ilka, weekendId);
  const correction = { correctsId: first.id };
  await expect(newClaim(ilka, weekendId, correction)).rejects.toThrow('Only a rejected claim');
  await review(first, { status: 'rejected', rejectReason: 'Leave out the wine' });
  await expect(newClaim(other.ilka, other.weekendId, correction)).rejects.toThrow('403');
  expect([first.correctsId, (await newClaim(ilka, weekendId, correction)).correctsId]).toEqual([
    null,
    first.id,
  ]);
});
