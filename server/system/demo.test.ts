import { addDays, toInstant } from '@crew-travel/contract/time/time';
import { expect, onTestFinished, test } from 'vitest';
import { playSeason } from '../../scripts/demo/season';
import { startTestServer } from '../testing/testServer';
import { newOffice } from '../testing/testTeam';

const nextMonday = addDays(toInstant(Date.now()).slice(0, 10), 7 - ((new Date().getUTCDay() + 6) % 7));

// Half a year apart, for both sides of summer time.
test.each([
  ['before the flights out', 0],
  ['before the flights home', 26 * 7 + 4],
])("%s, the check finds only the sample season's one connection at risk", async (_, days) => {
  const server = await startTestServer();
  onTestFinished(() => server.discard());
  const { office } = await playSeason(await newOffice(server), `${addDays(nextMonday, days)}T06:00:00.000Z`);

  const weekends = await office.get('/weekends');
  expect(weekends.map(({ startDate }) => new Date(startDate).getUTCDay())).toEqual([4, 4, 4, 4]);
  const findings = await Promise.all(weekends.map(({ id }) => office.get(`/weekends/${id}/findings`)));
  expect(findings.flat().map(({ message }) => message)).toEqual([expect.stringContaining('35 min')]);
});
