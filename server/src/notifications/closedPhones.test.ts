import { expect, test } from 'vitest';
import { newItem, newMember } from '../../testing/testTeam';
import { newToldCrew } from '../../testing/toldCrew';

const CANCELLED = 'Cancelled: Lobby call, Fri 2 Jul 06:40 (UTC+1)';

test('the newest push, which is all that an offline phone keeps, leads with what was not fetched', async () => {
  const { mocks, office, ilka, weekendId, base, item, say, wait, fetchPlan } =
    await newToldCrew('2027-06-20T10:00Z');
  const mara = await newMember(office, 'Mara Lind', { role: 'manager', representedUserIds: [ilka.id] });
  const [phone, managersPhone] = [await mocks.newPhone(ilka, 'android'), await mocks.newPhone(mara)];
  const newest = () => phone.pushes().at(-1);
  await office.delete(`${base}/itinerary/${item.id}`).then(() => wait(1));
  await newItem(office, weekendId, { title: 'Dinner', startAt: '2027-07-01T20:00', assigneeIds: [ilka.id] });
  await wait(1);
  expect(newest().body).toBe(`${CANCELLED}\nNew: Dinner, Thu 1 Jul 20:00 (UTC+1)`);

  await say('Who has the van keys?').then(() => wait(0));
  expect(newest()).toMatchObject({
    title: 'Plan changed · British round',
    data: { opens: 'itinerary', weekendId },
  });
  expect(newest().body).toMatch(/^Cancelled: Lobby call.*Olga Office: Who has the van keys\?$/s);
  expect(managersPhone.pushes().at(-1).body).toContain(`Ilka Varga · ${CANCELLED}`);

  await fetchPlan(ilka);
  await say('Found them').then(() => wait(0));
  expect(newest()).toMatchObject({ title: 'British round', data: { opens: 'chat' } });

  await office.patch(`/people/${mara.id}`, { representedUserIds: [] });
  await office.post('/paper-requests', { userId: mara.id, type: 'passport', description: 'For the visa' });
  await wait(0);
  expect(managersPhone.pushes().at(-1)).toMatchObject({ body: 'Open Papers to photograph it.' });
});

test('a flight that the airline cancelled leads the chat, ahead of earlier changes', async () => {
  const { mocks, office, ilka, weekendId, base, moveTo, say, wait, gotIt } =
    await newToldCrew('2027-07-01T08:00Z');
  const flight = await newItem(office, weekendId, {
    type: 'flight',
    title: 'Home',
    flightIata: 'BA392',
    from: 'LHR',
    startAt: '2027-07-04T19:00',
    assigneeIds: [ilka.id],
  });
  await gotIt(ilka).then(() => wait(1));
  const phone = await mocks.newPhone(ilka, 'android');
  await moveTo('06:10').then(() => wait(1));
  await office
    .put(`${base}/itinerary/${flight.id}/flight-status`, { status: 'cancelled' })
    .then(() => wait(1));
  await say('Anyone for dinner?').then(() => wait(0));
  expect(phone.pushes().at(-1).body).toMatch(/^[^\n]*cancelled.*Lobby call now 06:10.*Anyone for dinner/is);
});

test("a busy chat is batched within FCM's throttle, and holds up neither a mention nor a change", async () => {
  const { mocks, ilka, say, moveTo, wait, fetchPlan } = await newToldCrew('2027-06-20T10:00Z');
  const phone = await mocks.newPhone(ilka, 'android');
  for (let line = 1; line <= 30; line += 1) await say(`Line ${line}`).then(() => wait(0));
  expect(phone.pushes()).toHaveLength(5);
  await wait(6);
  expect(phone.pushes().slice(5)).toMatchObject([
    { body: [30, 29, 28, 27].map((n) => `Olga Office: Line ${n}`).join('\n') },
  ]);

  await say('@Ilka Varga to the pen').then(() => wait(0));
  await moveTo('06:10').then(() => wait(1));
  await fetchPlan(ilka);
  expect(phone.pushes().slice(6)).toMatchObject([
    { title: 'Mentioned in British round' },
    { data: { opens: 'itinerary' } },
  ]);
  expect(mocks.refusals).toEqual([]);
});

test('plan news starts a closed app, and breaks Sleep Focus only when it is near; chat does neither', async () => {
  const { server, mocks, office, ilka, say, moveTo, wait } = await newToldCrew('2027-06-20T10:00Z');
  const mara = await newMember(office, 'Mara Lind', { role: 'manager', representedUserIds: [ilka.id] });
  const [iphone, android] = [await mocks.newPhone(ilka), await mocks.newPhone(mara, 'android')];
  await say('Hello').then(() => wait(0));
  await moveTo('06:30').then(() => wait(1));
  expect(iphone.wakes()).toMatchObject([{ refresh: 'plan', accountId: ilka.id }]);
  expect(android.wakes()).toEqual([{ refresh: 'plan', accountId: mara.id }]);
  server.setTime('2027-07-01T12:00Z');
  await moveTo('06:10').then(() => wait(1));
  expect(iphone.pushes().map(({ timeSensitive }) => timeSensitive)).toEqual([false, false, true]);
});
