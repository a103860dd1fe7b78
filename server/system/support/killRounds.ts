import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { expect } from 'vitest';
import { waitFor } from '../../../scripts/services/processes';
import type { Environment } from '../../src/platform/config';
import { MixedWrites } from './mixedWrites';
import { serveForTest } from './scratch';
import { createOffice } from './serverProcess';

export async function expectToSurviveKills(env: Environment, rounds: number): Promise<void> {
  let server = await serveForTest(env);
  const writes = await MixedWrites.begin(await createOffice(env, server.url));

  for (const pauseMs of fc.sample(fc.noBias(fc.nat(60)), { seed: 9, numRuns: rounds })) {
    const before = writes.total;
    const writing = writes.run(server);
    await waitFor('writes to flow', () => writes.total >= before + 3 || writes.refusals.length > 0);
    await sleep(pauseMs);
    await server.stop('SIGKILL');
    await writing;
    expect(writes.refusals).toEqual([]);
    server = await serveForTest(env);
  }
  await writes.expectAllKept(server);
}
