// Keeps a data folder and a phone's storage as this version writes them. Every later version's tests open both.
import { execFileSync } from 'node:child_process';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { version } from '../package.json';
import { createTeam } from '../server/src/accounts/newAccounts';
import { backUp } from '../server/src/backup/backups';
import { viewOf } from '../server/system/support/teamView';
import { startTestServer } from '../server/testing/testServer';
import { acceptInvite } from '../server/testing/testTeam';
import { playSeason } from './demo/season';
import { COORDINATOR } from './demo/team';
import { mobileDir, rootDir } from './paths';

const folder = join(rootDir, 'server/system/fixtures', version);
await rm(folder, { recursive: true, force: true });

const server = await startTestServer();
try {
  const { token } = await createTeam(server.services, {
    teamName: 'Meridian Racing',
    homeCurrency: 'EUR',
    ...COORDINATOR,
  });
  const { office, ilka } = await playSeason(await acceptInvite(server.url, token));
  const sessions = [];
  for (const member of [office, ilka]) {
    sessions.push({ email: member.email, token: member.token, view: await viewOf(server.url, member.token) });
  }
  await backUp(server.services, join(folder, 'data'));
  await writeFile(
    join(folder, 'expected.json.gz'),
    gzipSync(JSON.stringify({ madeAt: new Date(), sessions })),
  );
} finally {
  await server.discard();
}

execFileSync('npx', ['jest', '--selectProjects', 'ios', '--testMatch', '**/testing/releases/record.ts'], {
  cwd: mobileDir,
  env: { ...process.env, RELEASE_VERSION: version },
  stdio: 'inherit',
});
