import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startMockMailbox } from '../../testing/mockMailbox';
import { CREWS_READERS, PRIVATE_MARK, WALKERS } from '../../testing/routeWalk';
import { startTestServer } from '../../testing/testServer';
import { newItem, newMember, newOffice, newWeekend } from '../../testing/testTeam';
import { buildApp } from '../app';
import { hashOfToken } from './tokens';

const files = import.meta.glob('../**/*.walk.ts', { eager: true, import: 'expectations' });
const expectations = Object.assign({}, ...Object.values(files));

let server, mailbox;
beforeAll(async () => {
  mailbox = await startMockMailbox();
  server = await startTestServer(mailbox.env);
});
afterAll(() => server.discard().then(mailbox.stop));

async function freshWorld() {
  const [office, outsider] = await Promise.all([newOffice(server), newOffice(server)]);
  const [crew, otherCrew, stray] = await Promise.all([
    newMember(office, 'Ilka Varga'),
    newMember(office, 'Imre Varga'),
    newMember(office, 'Stig Berg', { role: 'manager' }),
  ]);
  const manager = await newMember(office, 'Mara Lind', { role: 'manager', representedUserIds: [crew.id] });
  const weekend = await newWeekend(office, { venue: PRIVATE_MARK });
  const item = await newItem(office, weekend.id, {
    type: 'flight',
    title: `Brussels to London ${PRIVATE_MARK}`,
    startAt: '2027-07-01T09:00',
    flightIata: 'BA389',
    from: 'BRU',
    assigneeIds: [crew.id],
  });
  const callers = {
    nobody: server.nobody,
    crew,
    otherCrew,
    manager: manager.actingAs(crew.id),
    managerAlone: manager,
    strayManager: stray.actingAs(crew.id),
    viewAs: office.actingAs(crew.id),
    coordinator: office,
    outsider,
  };
  return { world: { server, office, crew, otherCrew, manager, weekend, item }, callers };
}

/** What the server notes for itself, outside any transaction. */
const BOOKKEEPING = ['rateLimitCounts', 'jobs', 'meta', 'planNews', 'shownRevisions', 'storedChecks'];

/** The session ends just after the request was let in, as it may while a body is on its way. */
async function expectRefusedAtCommit(token, send) {
  const { services } = server;
  const { db, readRows } = services;
  const session = db.updateTable('sessions').where('id', '=', hashOfToken(token));
  const admission = vi.spyOn(services, 'readRows').mockImplementation(async (query, parameters) => {
    const rows = await readRows(query, parameters);
    if (parameters[0] === hashOfToken(token)) await session.set({ endedByDeactivation: 1 }).execute();
    return rows;
  });
  const loneWrites = ['insertInto', 'updateTable', 'deleteFrom'].map((write) => vi.spyOn(db, write));
  const { status } = await send();
  const written = loneWrites.flatMap(({ mock }) => mock.calls.flat());
  for (const spy of [admission, ...loneWrites]) spy.mockRestore();
  await session.set({ endedByDeactivation: 0 }).execute();
  expect(status, 'once the session has ended').toBe(401);
  expect(
    written.filter((table) => !BOOKKEEPING.includes(table)),
    'written with no transaction',
  ).toEqual([]);
}

test('every registered route has a stated expectation, and no expectation is left over', () => {
  const registered = server.routes.map(({ method, url }) => `${method} ${url.replace('/api', '')}`);
  expect(registered.sort()).toEqual(Object.keys(expectations).sort());
});

test('a route that declares no access rule stops the server from starting', async () => {
  const { SUBJECTS } = await import('../subjects');
  SUBJECTS.unshift((api) => void api.get('/unruled', () => 'open'));
  await expect(buildApp(server.services).finally(() => SUBJECTS.shift())).rejects.toThrow(
    'declares no access rule',
  );
});

test.each(Object.keys(expectations))('%s', async (route) => {
  const { allowed, request } = expectations[route];
  const [method, pattern] = route.split(' ');
  const { world, callers } = await freshWorld();
  const refusedFirst = [...WALKERS.filter((walker) => !allowed.includes(walker)), ...allowed];

  for (const walker of refusedFirst) {
    const defaultPath = pattern.replace(':id', world.weekend.id).replace(':itemId', world.item.id);
    const { path = defaultPath, body, token } = (await request?.(world, callers[walker])) ?? {};
    const send = () =>
      callers[walker].send(method, path, body, token && { authorization: `Bearer ${token}` });
    if (method !== 'GET' && walker === allowed[0] && walker !== 'nobody')
      await expectRefusedAtCommit(token ?? callers[walker].token, send);
    const answer = await send();
    const seen = `${walker} got ${answer.status} ${answer.bytes.toString().slice(0, 200)}`;
    if (allowed.includes(walker)) expect(answer.status, seen).toBeLessThan(300);
    else expect(answer.status, seen).toBe(walker === 'nobody' ? 401 : 403);
    if (!CREWS_READERS.includes(walker)) expect(answer.bytes.toString(), walker).not.toContain(PRIVATE_MARK);
  }
});
