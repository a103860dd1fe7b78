import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../../testing/testServer';
import { newItem, newMember, newOffice, newWeekend } from '../../testing/testTeam';
import { inTransaction } from './database';
import { stampPlans } from './teamLock';
import { mapInTurns } from './turns';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.discard());

test('a phone reads its plan, as last committed, while a long write is under way', async () => {
  const office = await newOffice(server);
  const [ilka, { id }] = [await newMember(office, 'Ilka Varga'), await newWeekend(office)];
  await newItem(office, id, { assigneeIds: [ilka.id] });
  const names = async () => [
    (await ilka.get(`/weekends/${id}/trip`)).weekend.name,
    (await ilka.get('/weekends'))[0].name,
  ];
  await names();

  await inTransaction(server.services.db, async (trx) => {
    await stampPlans(trx, office.teamId, id);
    await trx.updateTable('weekends').set({ name: 'Home race' }).where('id', '=', id).execute();
    expect(await names()).toEqual(['British round', 'British round']);
  });
  expect(await names()).toEqual(['Home race', 'Home race']);
});

test('a long loop lets the event loop turn before it ends', async () => {
  let turned = false;
  setImmediate(() => (turned = true));
  const seen = await mapInTurns([1, 2, 3], () => {
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 15);
    return turned;
  });
  expect([seen[0], seen[2]]).toEqual([false, true]);
});
