import { DAY_MS } from '@crew-travel/contract/time/time';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../../testing/testServer';
import { newItem, newMember, newOffice, newWeekend } from '../../testing/testTeam';
import { importIntoPlan } from '../imports/importer/planImport';
import { inOneReading, inTransaction } from './database';
import { stampPlans } from './teamLock';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.discard());

test('a phone reads its plan for the first time, as last committed, while a long write is under way', async () => {
  const office = await newOffice(server);
  const [ilka, { id }] = [await newMember(office, 'Ilka Varga'), await newWeekend(office)];
  await newItem(office, id, { assigneeIds: [ilka.id] });
  const names = async () => [
    (await ilka.get(`/weekends/${id}/trip`)).weekend.name,
    (await ilka.get('/weekends'))[0].name,
  ];
  // Her session is then due to be renewed, which is a write.
  server.passTime(2 * DAY_MS);

  await inTransaction(server.services.db, async (trx) => {
    await stampPlans(trx, office.teamId, id);
    await trx.updateTable('weekends').set({ name: 'Home race' }).where('id', '=', id).execute();
    expect(await names()).toEqual(['British round', 'British round']);
  });
  expect(await names()).toEqual(['Home race', 'Home race']);
});

test('a first read waits neither for an open reading nor for a long select', async () => {
  const { db } = server.services;
  const office = await newOffice(server);
  const { id } = await newWeekend(office);
  await newItem(office, id, { assigneeIds: [office.id] });
  await inOneReading(db, async () =>
    expect((await office.get(`/weekends/${id}/trip`)).items).toHaveLength(1),
  );

  const numbers = sql`(with recursive up(n) as (select 1 union all select n + 1 from up where n < 200000) select n from up)`;
  let turns = 0;
  const counting = setInterval(() => (turns += 1), 1);
  const rows = await db.selectFrom(numbers.as('numbers')).selectAll().execute();
  clearInterval(counting);
  expect([rows.length, rows.at(-1)]).toEqual([200_000, { n: 200_000 }]);
  expect(turns).toBeGreaterThan(0);
});

test('an import holds no lock while it is worked out, and starts again if an edit gets in', async () => {
  const office = await newOffice(server);
  const { id } = await newWeekend(office);
  const titlesSeen = [];
  const importer = {
    summary: 'Imported',
    async propose(upload, basis) {
      titlesSeen.push(basis.plan.items.map(({ title }) => title));
      if (titlesSeen.length === 1) await newItem(office, id, { title: 'Lobby call' });
      return { preview: { questions: [] } };
    },
  };
  const author = { accountId: office.id, teamId: office.teamId, role: 'coordinator' };
  const outcome = await importIntoPlan(server.services, author, id, importer, { choices: {}, apply: true });
  expect([outcome.applied, titlesSeen]).toEqual([true, [[], ['Lobby call']]]);
});
