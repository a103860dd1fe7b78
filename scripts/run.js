// Runs a TypeScript script, after installing the dependencies if they are missing or out of date.
import { spawnSync } from 'node:child_process';
import { ensureInstalled, root } from './install.js';

ensureInstalled();
const { status } = spawnSync(process.execPath, ['--import', 'tsx', ...process.argv.slice(2)], {
  cwd: root,
  stdio: 'inherit',
});
process.exit(status ?? 1);
