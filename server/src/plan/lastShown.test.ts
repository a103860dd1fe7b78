import { randomUUID } from 'node:crypto';
import { changeInWords } from '@crew-travel/contract/trip/changeWords';
import { netChanges } from '@crew-travel/contract/trip/entryChanges';
import { expect, test } from 'vitest';
import { newToldCrew } from '../../testing/toldCrew';

async function lobbyCall() {
  const crew = await newToldCrew('2027-06-20T09:00:00Z', { call: { location: 'Lobby' } });
  const { office, ilka, base } = crew;
  return {
    ...crew,
    async notice() {
      const { changeLog } = await ilka.get(`${base}/trip`);
      return netChanges(changeLog).map((change) => changeInWords(change, String).replace(/ \(.*?\)/, ''));
    },
    state: async () => (await office.get(`${base}/receipts`))[0].state,
  };
}

test('a call that is moved, read and moved back is a change, for the person and for the office', async () => {
  const { ilka, moveTo, fetchPlan, gotIt, notice, state } = await lobbyCall();
  await moveTo('07:10').then(() => fetchPlan(ilka));
  await moveTo('06:40').then(() => fetchPlan(ilka));
  expect([await notice(), await state()]).toEqual([['Lobby call now 06:40, was 07:10'], 'onPhone']);
  await gotIt(ilka);
  expect([await notice(), await state()]).toEqual([[], 'acknowledged']);
});

test('a move that no phone held is no change, until a second phone comes online and says that it did', async () => {
  const { ilka, base, moveTo, fetchPlan, notice, state } = await lobbyCall();
  await moveTo('07:10');
  await moveTo('06:40').then(() => fetchPlan(ilka));
  expect([await notice(), await state()]).toEqual([[], 'acknowledged']);
  await ilka.post(`${base}/receipts`, { revision: 2, acknowledged: false });
  expect([await notice(), await state()]).toEqual([['Lobby call now 06:40, was 07:10'], 'onPhone']);
});

test('"was" skips what an offline phone never had, and a later change hides no unacknowledged one', async () => {
  const { ilka, edit, moveTo, fetchPlan, notice } = await lobbyCall();
  await edit({ location: 'Car park' });
  await moveTo('06:00').then(() => fetchPlan(ilka));
  await moveTo('06:20');
  await moveTo('07:10');
  expect(await notice()).toEqual(['Lobby call now 07:10, was 06:00; place now Car park, was Lobby']);
});

test('a move that was only pushed counts as read when it is put back', async () => {
  const { ilka, mocks, moveTo, wait, notice } = await lobbyCall();
  await mocks.newPhone(ilka);
  await moveTo('07:10').then(() => wait(1));
  await moveTo('07:30');
  expect(await notice()).toEqual(['Lobby call now 07:30, was 06:40']);
  await moveTo('06:40');
  expect(await notice()).toEqual(['Lobby call now 06:40, was 07:10']);
});

test('an item that is deleted, read and brought back by Undo is back on', async () => {
  const { office, ilka, base, item, fetchPlan, notice, state } = await lobbyCall();
  await office.delete(`${base}/itinerary/${item.id}`).then(() => fetchPlan(ilka));
  const [deletion] = await office.get(`${base}/changes`);
  await office.post(`${base}/changes/${deletion.id}/undo`, { id: randomUUID() }).then(() => fetchPlan(ilka));
  expect([await notice(), await state()]).toEqual([['Back on: Lobby call, Fri 2 Jul 06:40'], 'onPhone']);
});

test('a plan that was only fetched in the background is on the phone, but is not what "was"', async () => {
  const { ilka, base, moveTo, notice, state } = await lobbyCall();
  await moveTo('07:10');
  await ilka.post(`${base}/receipts`, { revision: 2, acknowledged: false, inBackground: true });
  expect(await state()).toBe('onPhone');
  await moveTo('07:30');
  expect(await notice()).toEqual(['Lobby call now 07:30, was 06:40']);
});

test('a weekend is listed as emptied once nothing is left of a member’s plan', async () => {
  const { office, ilka, base, item } = await lobbyCall();
  const operations = [{ kind: 'member', id: ilka.id, before: null, after: {} }];
  await office.post(`${base}/changes`, { id: randomUUID(), summary: 'Added Ilka', operations });
  expect((await ilka.get('/weekends'))[0].emptied).toBeUndefined();
  await office.delete(`${base}/itinerary/${item.id}`);
  expect(await ilka.get('/weekends')).toMatchObject([{ inParty: true, emptied: true }]);
});
