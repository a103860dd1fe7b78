import { rename, statfs } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { newClaim } from '../../testing/testFiles';
import { startTestServer } from '../../testing/testServer';
import { newItem, newMember, newOffice, newWeekend } from '../../testing/testTeam';

vi.mock('node:fs/promises', async (original) => {
  const real = await original();
  return { ...real, statfs: vi.fn(real.statfs) };
});

let server;
beforeAll(async () => void (server = await startTestServer({}, { logTo: { write: () => undefined } })));
afterAll(() => server.discard());

const health = () => server.nobody.send('GET', '/health');

test('a missing files folder is named by health and at start, and plans stay readable', async () => {
  const office = await newOffice(server);
  const [ilka, { id }] = [await newMember(office, 'Ilka Varga'), await newWeekend(office)];
  await newItem(office, id, { assigneeIds: [ilka.id] });
  expect((await health()).status).toBe(200);
  const { receiptUrl } = await newClaim(ilka, id);
  const files = join(server.env.DATA_DIR, 'files');
  await rename(files, `${files}-away`);

  expect(await health()).toMatchObject({ status: 507, body: { code: 'filesMissing' } });
  expect(await ilka.get(`/weekends/${id}/itinerary`)).toHaveLength(1);
  expect(await ilka.send('GET', receiptUrl)).toMatchObject({ status: 507, body: { code: 'filesMissing' } });
  const lines = [];
  const second = await startTestServer(server.env, { logTo: { write: (line) => void lines.push(line) } });
  onTestFinished(second.stop);
  await expect.poll(() => lines.join(''), { timeout: 10_000 }).toContain('The files folder is missing');

  await rename(`${files}-away`, files);
  expect((await health()).status).toBe(200);
});

test('a full disk is named until there is room', async () => {
  vi.mocked(statfs).mockResolvedValue({ blocks: 4096, bavail: 0, bsize: 4096 });
  expect(await health()).toMatchObject({ status: 507, body: { code: 'storageFull' } });
  vi.mocked(statfs).mockResolvedValue({ blocks: 4096, bavail: 2048, bsize: 4096 });
  expect((await health()).status).toBe(200);
});
