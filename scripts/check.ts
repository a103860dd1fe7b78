// Usage: npm run check [-- COMMIT]. Format, lint, types and the tests of what differs from COMMIT, or from HEAD.
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { FORMAT, ON_SQLITE, TYPED_PROJECTS, vitest } from './checks/commands';
import { runSideBySide, type Check } from './checks/sideBySide';

function gitPaths(command: string, ...args: string[]): string[] {
  return execFileSync('git', [command, '-z', ...args], { encoding: 'utf8' }).split('\0');
}

/** Tests stand beside their subject. Following imports would choose them all, as each starts the whole server. */
function testsNearest(folder: string): string[] {
  if (!folder.includes('/')) return [];
  const tests = readdirSync(folder).filter((name) => /\.test\.tsx?$/.test(name));
  return tests.length > 0 ? tests.map((name) => join(folder, name)) : testsNearest(dirname(folder));
}

function onFiles(check: Check, files: string[]): Check[] {
  const command = [check.command, ...files.map((file) => JSON.stringify(file))].join(' ');
  return files.length > 0 ? [{ ...check, command }] : [];
}

const changed = [
  ...gitPaths('diff', '--name-only', process.argv[2] ?? 'HEAD'),
  ...gitPaths('ls-files', '--others', '--exclude-standard'),
].filter((file) => /\.(tsx?|m?js)$/.test(file) && existsSync(file));
const tests = [...new Set(changed.map(dirname).flatMap(testsNearest))];

await runSideBySide([
  ...onFiles(
    { name: 'app', command: 'npm test -w mobile --', env: ON_SQLITE, cores: 2 },
    tests.filter((file) => file.startsWith('mobile/')),
  ),
  ...onFiles(
    { name: 'server', command: vitest('contract', 'server'), env: ON_SQLITE },
    tests.filter((file) => /^(contract|server)\/src\//.test(file)),
  ),
  ...onFiles({ name: 'lint', command: 'eslint --max-warnings 0 --no-warn-ignored' }, changed),
  ...TYPED_PROJECTS.map((project) => ({ name: `types ${project}`, command: `tsc -p ${project}` })),
  { name: 'format', command: FORMAT },
]);
