// npm runs this to make a package: for `npm pack`, and for an install from a git URL.
// It also runs it after an install in the checkout itself, where nobody has asked for a build.
import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';
import { root } from './install.js';

const { npm_command: command, npm_config_local_prefix: project = '' } = process.env;
const makingPackage = command === 'pack' || command === 'publish' || resolve(project) !== resolve(root);

if (makingPackage) {
  const { status } = spawnSync(process.execPath, ['scripts/run.js', 'scripts/build.ts'], {
    cwd: root,
    stdio: 'inherit',
  });
  process.exit(status ?? 1);
}
