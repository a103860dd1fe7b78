// Usage: npm test [-- CHECK...]. Runs every check, or those named, and goes on after a failure.
import { spawnSync } from 'node:child_process';
import { delimiter, join } from 'node:path';
import { findChromium, HOW_TO_GET_CHROMIUM } from './chromium';
import { rootDir } from './paths';

interface Check {
  name: string;
  command: string;
  env?: NodeJS.ProcessEnv;
  /** A setting without which the check cannot run. */
  needs?: string;
  /** Too slow for every run: it runs only when it is named. */
  onRequest?: boolean;
}

const ON_SQLITE = { TEST_DATABASE_URL: undefined };
const PROJECTS = ['contract', 'server', 'mobile', '.'];

const CHECKS: Check[] = [
  { name: 'format', command: 'prettier --check --cache --log-level warn .' },
  { name: 'lint', command: 'eslint --max-warnings 0 .' },
  { name: 'types', command: PROJECTS.map((project) => `tsc -p ${project}`).join(' && ') },
  {
    name: 'server',
    command: 'vitest run --project contract --project server',
    env: ON_SQLITE,
  },
  { name: 'postgres', command: 'vitest run --project server', needs: 'TEST_DATABASE_URL' },
  { name: 'app', command: 'npm test -w mobile', env: ON_SQLITE },
  { name: 'browser', command: 'tsx scripts/build.ts && playwright test', env: ON_SQLITE },
  { name: 'system', command: 'tsx scripts/build.ts server && vitest run --project system', env: ON_SQLITE },
  {
    name: 'cluster',
    command: 'tsx scripts/build.ts server && vitest run --project cluster',
    needs: 'TEST_S3_URL',
  },
  { name: 'install', command: 'vitest run --project install', onRequest: true },
  { name: 'phones', command: 'vitest run --project phones' },
];

function run({ name, command, env, needs }: Check): { name: string; result: string; seconds?: number } {
  if (needs && !process.env[needs]) return { name, result: `not run: set ${needs}` };
  console.log(`\n── ${name}: ${command}`);
  const started = Date.now();
  const PATH = [join(rootDir, 'node_modules/.bin'), process.env.PATH].join(delimiter);
  const { status } = spawnSync(command, {
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, PATH, ...env },
  });
  return {
    name,
    result: status === 0 ? 'passed' : 'FAILED',
    seconds: Math.round((Date.now() - started) / 1000),
  };
}

function refuse(message: string): never {
  console.error(message);
  process.exit(1);
}

const named = process.argv.slice(2);
const known = CHECKS.map((check) => check.name);
const unknown = named.find((name) => !known.includes(name));
if (unknown) refuse(`There is no check "${unknown}". Choose from: ${known.join(', ')}.`);

const chosen = CHECKS.filter((check) => (named.length === 0 ? !check.onRequest : named.includes(check.name)));
if (chosen.some((check) => check.name === 'browser') && !findChromium()) refuse(HOW_TO_GET_CHROMIUM);

const outcomes = chosen.map(run);
console.log();
for (const { name, result, seconds } of outcomes) {
  console.log(`${name.padEnd(10)}${result}${seconds === undefined ? '' : ` in ${seconds} s`}`);
}
const count = (result: string): number => outcomes.filter((outcome) => outcome.result === result).length;
console.log(`checks: ${count('passed')} passed, ${count('FAILED')} failed`);
process.exitCode = count('FAILED') > 0 ? 1 : 0;
