import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { fileForm } from '../../testing/apiClient';
import { samplePdf } from '../../testing/testFiles';
import { startTestServer } from '../../testing/testServer';
import { newItem, newMember, newOffice, newWeekend } from '../../testing/testTeam';
import { changingPeople, deactivatePerson } from '../people/peopleEdits';
import { inTransaction } from '../platform/database';
import { lockTeam, stampPlans } from '../platform/teamLock';
import { hashOfToken } from './tokens';

let server, office;
beforeAll(async () => {
  server = await startTestServer();
  office = await newOffice(server);
});
afterAll(() => server.discard());

const newCoordinator = () => newMember(office, 'Noor Haddad', { role: 'coordinator' });

function onceLetIn({ token }, meanwhile) {
  const { readRows } = server.services;
  const spy = vi.spyOn(server.services, 'readRows').mockImplementation(async (query, parameters) => {
    const rows = await readRows(query, parameters);
    if (parameters[0] !== hashOfToken(token)) return rows;
    spy.mockRestore();
    await meanwhile();
    return rows;
  });
}

test('a coordinator who is deactivated meanwhile cannot take herself back', async () => {
  const noor = await newCoordinator();
  onceLetIn(noor, () => office.post(`/people/${noor.id}/deactivate`));
  expect((await noor.send('POST', `/people/${noor.id}/reactivate`)).status).toBe(401);
  const stored = server.services.db.selectFrom('users').select('deactivatedAt').where('id', '=', noor.id);
  expect(await stored.execute()).toEqual([{ deactivatedAt: expect.any(String) }]);
});

test('one who is demoted meanwhile posts nothing through her socket', async () => {
  const [noor, { id: weekendId }] = [await newCoordinator(), await newWeekend(office)];
  const socket = await noor.connect();
  await socket.emitWithAck('join', { weekendId });
  onceLetIn(noor, () => office.patch(`/people/${noor.id}`, { role: 'crew' }));
  expect(await socket.emitWithAck('message:send', { clientId: 'late', body: 'Hello' })).toMatchObject({
    status: 403,
  });
  expect(JSON.stringify(await office.get(`/weekends/${weekendId}/messages`))).not.toContain('Hello');
});

test("a manager's upload is not kept when the representation ends meanwhile", async () => {
  const driver = await newMember(office, 'Ilka Varga');
  const manager = await newMember(office, 'Mara Lind', { role: 'manager', representedUserIds: [driver.id] });
  onceLetIn(manager, () => office.patch(`/people/${manager.id}`, { representedUserIds: [] }));
  const form = fileForm(samplePdf('Passport'), 'passport.pdf');
  expect((await manager.actingAs(driver.id).send('POST', '/uploads', form)).status).toBe(403);
  expect(await server.services.db.selectFrom('files').select('id').execute()).toEqual([]);
});

test('people can still end their own rights', async () => {
  const [first, second, third] = [await newCoordinator(), await newCoordinator(), await newCoordinator()];
  await first.post(`/people/${first.id}/deactivate`);
  await second.patch(`/people/${second.id}`, { role: 'crew' });
  await third.post('/auth/logout');
  const answers = await Promise.all([first, second, third].map((one) => one.send('GET', '/people')));
  expect(answers.map(({ status }) => status)).toEqual([401, 403, 401]);
});

describe.runIf(process.env.TEST_DATABASE_URL)('beside an open write on PostgreSQL', () => {
  async function traveller() {
    const [crew, { id: weekendId }] = [await newMember(office, 'Imre Varga'), await newWeekend(office)];
    await newItem(office, weekendId, { assigneeIds: [crew.id] });
    return { crew, weekendId };
  }

  test("chat, Got it and reads go on, however many wait for the team's lock", async () => {
    const { db } = server.services;
    const { crew, weekendId } = await traveller();
    let queued;
    await inTransaction(db, async (trx) => {
      await stampPlans(trx, office.teamId, weekendId);
      queued = Array.from({ length: 30 }, () => inTransaction(db, (next) => lockTeam(next, office.teamId)));
      const { seq } = await office.post('/messages', {
        weekendId,
        clientId: 'a',
        body: 'Bus at 7',
        announcement: {},
      });
      await crew.post(`/weekends/${weekendId}/messages/${seq}/got-it`);
      await crew.post(`/weekends/${weekendId}/receipts`, { revision: 1, acknowledged: true });
      await crew.post(`/weekends/${weekendId}/chat/read`, { seq });
      await crew.post('/messages', { weekendId, clientId: 'b', body: 'On my way' });
      expect(await crew.get(`/weekends/${weekendId}/messages`)).toHaveLength(2);
    });
    await Promise.all(queued);
  });

  test.each([
    ['their own', 401],
    ["their manager's", 403],
  ])("%s message waits for someone's deactivation, and is refused", async (whose, status) => {
    const { services } = server;
    const { crew, weekendId } = await traveller();
    const manager = await newMember(office, 'Mara Lind', { role: 'manager', representedUserIds: [crew.id] });
    const writer = whose === 'their own' ? crew : manager.actingAs(crew.id);
    const blocked = sql`select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock' and query like '%"users"%'`;
    let answer;
    await changingPeople(services, office.teamId, async (trx) => {
      await deactivatePerson(services, trx, { id: crew.id, teamId: office.teamId });
      answer = writer.send('POST', '/messages', { weekendId, clientId: 'late', body: 'Hello' });
      await vi.waitUntil(async () => (await blocked.execute(services.db)).rows.length > 0, 20_000);
    });
    expect((await answer).status).toBe(status);
  });
});
