// Plain JavaScript with no dependencies, because it runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

// npm writes this file last, so an interrupted install has none.
const installRecord = join(root, 'node_modules/.package-lock.json');

const readJson = (path) => JSON.parse(readFileSync(join(root, path), 'utf8'));

function matchesLockfile() {
  return Object.entries(readJson('package-lock.json').packages).every(([path, wanted]) => {
    if (!path.includes('node_modules/') || wanted.link || wanted.optional || wanted.devOptional) return true;
    const manifest = join(path, 'package.json');
    return existsSync(join(root, manifest)) && readJson(manifest).version === wanted.version;
  });
}

/** The SQLite driver is compiled for one major version of Node. */
function sqliteLoads() {
  const probe = "new (require('better-sqlite3'))(':memory:').close()";
  return spawnSync(process.execPath, ['-e', probe], { cwd: root, stdio: 'ignore' }).status === 0;
}

function npm(...args) {
  console.error(`Running npm ${args[0]}. The first time takes a few minutes.`);
  const { status } = spawnSync('npm', [...args, '--global=false', '--dry-run=false', '--loglevel=error'], {
    cwd: root,
    // Standard output is kept for the command that the user asked for.
    stdio: ['ignore', process.stderr, process.stderr],
    env: { JOBS: 'max', ...process.env },
    shell: process.platform === 'win32',
  });
  if (status !== 0) process.exit(status ?? 1);
}

export function ensureInstalled() {
  if (!existsSync(installRecord) || !matchesLockfile()) npm('ci', '--include=dev');
  else if (!sqliteLoads()) npm('rebuild', 'better-sqlite3');
}
