import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { delimiter, join } from 'node:path';
import { rootDir } from '../paths';

export interface Check {
  name: string;
  command: string;
  env?: NodeJS.ProcessEnv;
  /** How many cores it keeps busy; one if left out. */
  cores?: number;
  /** The check whose output it uses. */
  after?: string;
  /** A setting without which the check cannot run. */
  needs?: string;
}

/** Enough for a test runner's account of what failed. */
const LAST_LINES = 80;

async function run({ name, command, env }: Check, failures: string[]): Promise<string> {
  const started = Date.now();
  const PATH = [join(rootDir, 'node_modules/.bin'), process.env.PATH].join(delimiter);
  const child = spawn(command, { shell: true, cwd: rootDir, env: { ...process.env, PATH, ...env } });
  // Held until the end, so that neighbours' lines do not mix.
  const output: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk: Buffer) => output.push(chunk));
  const [status] = await once(child, 'close');
  const result = `${status === 0 ? 'passed' : 'FAILED'} in ${Math.round((Date.now() - started) / 1000)} s`;
  const lines = Buffer.concat(output).toString().split('\n');
  console.log([`── ${name}: ${result}`, ...lines].join('\n'));
  if (status !== 0) failures.push(`── ${name} ended with`, ...lines.slice(-LAST_LINES));
  return result;
}

/** Starts checks in their order as cores come free, goes on after a failure, and sets the exit code. */
export async function runSideBySide(checks: Check[]): Promise<void> {
  const results = new Map<string, string>();
  const failures: string[] = [];
  const running = new Map<Check, Promise<void>>();
  const fits = (check: Check): boolean =>
    running.size === 0 ||
    [check, ...running.keys()].reduce((sum, { cores = 1 }) => sum + cores, 0) <= availableParallelism();

  while (results.size < checks.length) {
    for (const check of checks.filter((check) => !results.has(check.name) && !running.has(check))) {
      const { name, needs, after } = check;
      const earlier = after ? results.get(after) : 'passed';
      if (needs && !process.env[needs]) results.set(name, `not run: set ${needs}`);
      else if (earlier && !earlier.startsWith('passed')) results.set(name, `not run: ${after} failed`);
      else if (earlier && fits(check)) {
        const finish = (result: string): void => {
          results.set(name, result);
          running.delete(check);
        };
        running.set(check, run(check, failures).then(finish));
      }
    }
    if (running.size > 0) await Promise.race(running.values());
  }

  // Said again, since a long log is read from its end.
  console.log(failures.join('\n'));
  for (const { name } of checks) console.log(`${name.padEnd(16)}${results.get(name)}`);
  const count = (word: string): number =>
    [...results.values()].filter((text) => text.startsWith(word)).length;
  console.log(`checks: ${count('passed')} passed, ${count('FAILED')} failed`);
  process.exitCode = count('FAILED') > 0 ? 1 : 0;
}
