import { test } from 'vitest';
import { expectToSurviveKills } from './support/killRounds';
import { scratchSettings } from './support/scratch';

test('50 rounds of kill -9 lose no acknowledged write, double none, and half apply no change set', async () => {
  await expectToSurviveKills(await scratchSettings(), 50);
}, 900_000);
