import { operationsFor } from '@crew-travel/contract/plan/planOperations';
import { expect, onTestFinished, test } from 'vitest';
import { ApiClient } from '../../testing/apiClient';
import { startTestServer } from '../../testing/testServer';
import { newItem, newOffice, newWeekend } from '../../testing/testTeam';
import { currentReading } from '../notifications/currentReading';
import { inTransaction } from '../platform/database';
import { changePlan } from './changePlan';
import { loadPlan } from './planStore';

test("a reading shares the last one's records, with another process's edit and without one that was rolled back", async () => {
  const server = await startTestServer();
  const second = await startTestServer(server.env);
  onTestFinished(() => second.stop().then(server.discard));
  const { services } = server;
  const office = await newOffice(server);
  const weekend = await newWeekend(office);
  const [call, van] = [
    await newItem(office, weekend.id),
    await newItem(office, weekend.id, { title: 'Van' }),
  ];
  const path = `/weekends/${weekend.id}/itinerary`;
  const load = async (trx, { id }) =>
    (await loadPlan(trx, weekend)).plan.items.find((item) => item.id === id);
  const asRead = async ({ id }) => (await currentReading(services, weekend.id)).itemById.get(id);
  const shared = await asRead(call);

  await new ApiClient(second.url, office.token).patch(`${path}/${van.id}`, { title: 'Coach' });
  const author = { accountId: office.id, teamId: office.teamId };
  const failed = inTransaction(services.db, async (trx) => {
    const operations = operationsFor('item', shared, { ...shared, title: 'Never saved' });
    await changePlan(services, trx, { author, weekendId: weekend.id }, () => ({
      summary: 'Edited',
      operations,
    }));
    throw new Error((await load(trx, call)).title);
  });
  await expect(failed).rejects.toThrow('Never saved');

  expect(await asRead(call)).toBe(shared);
  expect([shared.title, (await asRead(van)).title]).toEqual(['Lobby call', 'Coach']);
});
