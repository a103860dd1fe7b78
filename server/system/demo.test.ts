import { expect, onTestFinished, test } from 'vitest';
import { playSeason } from '../../scripts/demo/season';
import { startTestServer } from '../testing/testServer';
import { newOffice } from '../testing/testTeam';

const [AT_RISK, LATE_COACH] = ['is at risk: 35 min to connect', 'Airport to hotel has not moved with it'];

test.each([
  ['2027-01-11T06:00:00.000Z', [LATE_COACH, AT_RISK]],
  // The clocks change between the double-header's two rounds.
  ['2027-03-05T06:00:00.000Z', [AT_RISK]],
  ['2027-07-18T23:00:00.000Z', [AT_RISK]],
])('at %s, the check finds nothing in the sample season but its two delays', async (now, expected) => {
  const server = await startTestServer();
  onTestFinished(() => server.discard());
  server.setTime(now);
  const { office } = await playSeason(await newOffice(server), now);

  const weekends = await office.get('/weekends');
  expect(weekends.map(({ startDate }) => new Date(startDate).getUTCDay())).toEqual([4, 4, 4, 4]);
  const findings = await Promise.all(weekends.map(({ id }) => office.get(`/weekends/${id}/findings`)));
  expect(findings.flat().map(({ message }) => message)).toEqual(
    expected.map((part) => expect.stringContaining(part)),
  );
});
