// Usage: npm test [-- CHECK...]. Runs every check, or those named.
import { FORMAT, ON_SQLITE, TYPED_PROJECTS, vitest } from './checks/commands';
import { runSideBySide, type Check } from './checks/sideBySide';
import { findChromium, HOW_TO_GET_CHROMIUM } from './chromium';

const BUILDS: Check[] = [
  // It takes a second, and runs alone so that the short checks do not take the cores meanwhile.
  { name: 'build:server', command: 'tsx scripts/build.ts server', cores: Infinity },
  { name: 'build:web', command: 'tsx scripts/build.ts web', cores: 2, after: 'build:server' },
];

/** The longest come first, so that the short ones fill the cores at the end. */
const CHECKS: Check[] = [
  { name: 'browser', command: 'playwright test', env: ON_SQLITE, cores: 3, after: 'build:web' },
  { name: 'app:ios', command: 'npm test -w mobile -- --selectProjects ios', env: ON_SQLITE },
  { name: 'app:android', command: 'npm test -w mobile -- --selectProjects android', env: ON_SQLITE },
  { name: 'phones', command: vitest('phones'), cores: 2 },
  { name: 'postgres', command: vitest('server'), cores: 2, needs: 'TEST_DATABASE_URL' },
  { name: 'server', command: vitest('contract', 'server'), env: ON_SQLITE, cores: 2 },
  { name: 'system', command: vitest('system'), env: ON_SQLITE, after: 'build:server' },
  { name: 'cluster', command: vitest('cluster'), needs: 'TEST_S3_URL', after: 'build:server' },
  { name: 'lint', command: 'eslint --max-warnings 0 .' },
  { name: 'types', command: TYPED_PROJECTS.map((project) => `tsc -p ${project}`).join(' && ') },
  { name: 'format', command: FORMAT },
];

/** Too slow for every run. */
const ON_REQUEST: Check[] = [{ name: 'install', command: vitest('install'), cores: 2 }];

function refuse(message: string): never {
  console.error(message);
  process.exit(1);
}

const named = process.argv.slice(2);
const known = [...CHECKS, ...ON_REQUEST];
const isCalled = (check: Check, name: string): boolean => `${check.name}:`.startsWith(`${name}:`);
const unknown = named.find((name) => !known.some((check) => isCalled(check, name)));
if (unknown)
  refuse(`There is no check "${unknown}". Choose from: ${known.map(({ name }) => name).join(', ')}.`);

const chosen =
  named.length === 0 ? CHECKS : known.filter((check) => named.some((name) => isCalled(check, name)));
if (chosen.some(({ name }) => name === 'browser') && !findChromium()) refuse(HOW_TO_GET_CHROMIUM);

const lastBuild = BUILDS.findLastIndex(({ name }) => chosen.some(({ after }) => after === name));
await runSideBySide([...BUILDS.slice(0, lastBuild + 1), ...chosen]);
