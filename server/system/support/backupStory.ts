import { join } from 'node:path';
import { expect } from 'vitest';
import { EPOCH_HEADER } from '@crew-travel/contract/common/protocol';
import { playSeason } from '../../../scripts/demo/season';
import type { Environment } from '../../src/platform/config';
import { newClaim } from '../../testing/testFiles';
import { acceptInvite, newItem, newWeekend, type Member } from '../../testing/testTeam';
import { scratchSettings, serveForTest } from './scratch';
import { at, createOffice, runCli } from './serverProcess';
import { viewOf } from './teamView';

/** Backs up a season while it is being written to, and restores it both in place and on a new machine. */
export async function expectBackupToRestore(env: Environment): Promise<void> {
  const server = await serveForTest(env);
  const { office, ilka } = await playSeason(await createOffice(env, server.url));
  const before = await viewOf(server.url, office.token);
  const folder = join((await scratchSettings()).DATA_DIR!, 'backup');

  const neighbour = await createOffice(env, server.url);
  const busy = await newWeekend(neighbour);
  let backingUp = true;
  const backup = runCli(env, ['backup', folder]).finally(() => (backingUp = false));
  while (backingUp) await newItem(neighbour, busy.id);
  expect(await backup).toMatchObject({ status: 0, stdout: expect.stringContaining('2 teams, 17 files') });

  const [{ id: weekendId }] = await ilka.get('/weekends');
  const late = await newClaim(ilka, weekendId);
  await newItem(office, weekendId, { assigneeIds: [ilka.id] });
  await ilka.delete(`/expenses/${before['/expenses'].find(isIlkasOpenClaim).id}`);
  const stale = await ilka.send('GET', `/weekends/${weekendId}/itinerary`);

  expect((await runCli(env, ['restore', folder])).stderr).toContain('--replace');
  expect(await runCli(env, ['restore', folder, '--replace'])).toMatchObject({ status: 0 });

  expect(await viewOf(server.url, office.token)).toEqual(before);
  expect((await ilka.send('GET', late.receiptUrl!)).status).toBeGreaterThanOrEqual(400);
  expect((await ilka.send('GET', '/me')).headers.get(EPOCH_HEADER)).not.toBe(stale.headers.get(EPOCH_HEADER));

  const elsewhere = await scratchSettings();
  const restored = await runCli(elsewhere, ['restore', folder, '--coordinator', office.email]);
  expect(restored).toMatchObject({ status: 0, stdout: expect.stringContaining('Nobody can sign in to') });
  const spare = await serveForTest(elsewhere);
  const admit = async (coordinator: Member, { stdout }: { stdout: string }): Promise<Member> => {
    expect((await at(spare, coordinator).send('GET', '/me')).status).toBe(401);
    const reviewer = await acceptInvite(spare.url, stdout.trim().split('/').at(-1)!);
    await reviewer.post('/people/review', { corrections: [] });
    return reviewer;
  };
  expect(await viewOf(spare.url, (await admit(office, restored)).token)).toEqual(before);
  const admitted = await admit(
    neighbour,
    await runCli(elsewhere, ['password', 'reset', '--email', neighbour.email]),
  );
  // Each item was one change set, so a backup taken between two tables would disagree with itself.
  const items = await admitted.get(`/weekends/${busy.id}/itinerary`);
  const history = await admitted.get(`/weekends/${busy.id}/changes?limit=1`);
  expect(items.length).toBe(history[0].number);

  function isIlkasOpenClaim({ userId, status }: { userId: string; status: string }): boolean {
    return userId === ilka.id && status === 'submitted';
  }
}
