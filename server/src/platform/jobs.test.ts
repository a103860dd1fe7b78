import { setTimeout as pause } from 'node:timers/promises';
import { HOUR_MS, MINUTE_MS } from '@crew-travel/contract/time/time';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startTestServer, type TestServer } from '../../testing/testServer';
import { inTransaction } from './database';
import { Jobs } from './jobs';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.discard());

test('running what is due includes a job added by one that ends during the poll', async () => {
  const { db, clock, log } = server.services;
  const add = (kind: string) => inTransaction(db, (trx) => jobs.add(trx, { kind, payload: null }));
  const second = vi.fn(async () => undefined);
  let asked = false;
  let endFirst: (() => void) | undefined;
  const slowToAnswer = db.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      if (asked && result.numAffectedRows === undefined) {
        endFirst?.();
        await pause(100);
      }
      return result;
    },
  });
  const jobs = new Jobs(slowToAnswer, clock, log);
  jobs.handle('first', async () => {
    await new Promise<void>((resolve) => (endFirst = resolve));
    await add('second');
  });
  jobs.handle('second', second);
  await jobs.start();
  await add('first');
  await vi.waitFor(() => expect(endFirst).toBeDefined(), { timeout: 5000 });

  asked = true;
  await jobs.runDue();
  expect(second).toHaveBeenCalledOnce();
  await jobs.stop();
});

test('jobs go on when a clock that ran 9 hours fast is corrected', async () => {
  const { db, clock, log } = server.services;
  await server.services.jobs.stop();
  const jobs = new Jobs(db, clock, log);
  const [repeating, delayed] = [vi.fn(async () => undefined), vi.fn(async () => undefined)];
  const add = (payload: string) =>
    inTransaction(db, (trx) => jobs.add(trx, { kind: 'delayed', payload, delayMs: 10 * MINUTE_MS }));
  jobs.every('repeating', 10 * MINUTE_MS, repeating);
  jobs.handle('delayed', delayed);
  server.passTime(9 * HOUR_MS);
  await jobs.start();
  await jobs.runDue();
  await add('while fast');

  server.passTime(-9 * HOUR_MS);
  await add('once right');
  await jobs.runDue();
  await jobs.stop();
  expect(repeating).toHaveBeenCalledTimes(2);
  expect(delayed.mock.calls).toEqual([['while fast', expect.anything()]]);
});
