// Serves a sample season on loopback. It reads no setting but PORT, so it cannot touch a real team's data.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTeam } from '../server/src/accounts/newAccounts';
import { failureWords } from '../server/src/cli/failureWords';
import { readConfig } from '../server/src/platform/config';
import { startServer } from '../server/src/serve';
import { acceptInvite, TEST_PASSWORD } from '../server/testing/testTeam';
import { playSeason } from './demo/season';
import { COORDINATOR } from './demo/team';
import { builtWebDir } from './paths';

const toldToStop = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
const DATA_DIR = await mkdtemp(join(tmpdir(), 'crew-travel-demo-'));

try {
  const server = await startServer(
    readConfig({ PORT: process.env.PORT, DATA_DIR, WEB_DIR: builtWebDir, LOG_LEVEL: 'warn' }),
  );
  try {
    const team = { teamName: 'Meridian Racing', homeCurrency: 'EUR', ...COORDINATOR };
    const { token } = await createTeam(server.services, team);
    const { office, ilka, manager } = await playSeason(await acceptInvite(server.url, token));
    console.log(`
The sample season is at ${server.url}

  Crew         ${ilka.email}
  Manager      ${manager.email}
  Coordinator  ${office.email}
  Password     ${TEST_PASSWORD}

Ctrl-C ends it and removes its data.`);
    await toldToStop;
  } finally {
    await server.stop();
  }
} catch (error) {
  console.error(failureWords(error) ?? error);
  process.exitCode = 1;
} finally {
  await rm(DATA_DIR, { recursive: true, force: true });
}
