import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { fileForm } from '../../testing/apiClient';
import { samplePdf } from '../../testing/testFiles';
import { startTestServer } from '../../testing/testServer';
import { newMember, newOffice, newWeekend } from '../../testing/testTeam';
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
