import { execFile, spawn } from 'node:child_process';
import type { NewTeam } from '@crew-travel/contract/people/accounts';
import { builtCli } from '../../../scripts/paths';
import { endProcess, hasEnded, waitFor } from '../../../scripts/services/processes';
import type { Environment } from '../../src/platform/config';
import { ApiClient } from '../../testing/apiClient';
import { acceptInvite, freshEmail, type Member } from '../../testing/testTeam';

export interface ServerProcess {
  url: string;
  pid: number;
  /** All that it has printed. */
  output(): string;
  isRunning(): boolean;
  /** Gives the exit status. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export const BUILT_COMMAND = [process.execPath, builtCli];

/** Only PATH is inherited, so that a developer's own DATABASE_URL is never written to. */
const settings = (env: Environment): Environment => ({ PATH: process.env.PATH, ...env });

/** `crew-travel serve` as a process of its own, on a free loopback port unless `env` names one. */
export async function serve(env: Environment, [program, ...args] = BUILT_COMMAND): Promise<ServerProcess> {
  const child = spawn(program!, [...args, 'serve'], {
    env: settings({ PORT: '0', RATE_LIMITS: 'off', ...env }),
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const address = (): string | undefined => /serving at (\S+)/.exec(output)?.[1];
  const stop: ServerProcess['stop'] = (signal = 'SIGTERM') =>
    endProcess(child, signal).then(() => child.exitCode);

  await waitFor('the server to start', () => address() ?? hasEnded(child)).catch(() => stop('SIGKILL'));
  const url = address();
  if (!url) throw new Error(`The server did not start:\n${output}`);
  return { url, pid: child.pid!, output: () => output, isRunning: () => !hasEnded(child), stop };
}

export function runCli(
  env: Environment,
  args: string[],
  [program, ...first] = BUILT_COMMAND,
): Promise<{ status: number; stdout: string; stderr: string }> {
  return new Promise((resolve) => {
    execFile(
      program!,
      [...first, ...args],
      { env: settings(env), timeout: 120_000 },
      (error, stdout, stderr) => resolve({ status: error ? Number(error.code ?? 1) : 0, stdout, stderr }),
    );
  });
}

/** Makes a team as an operator does, and gives its coordinator. */
export async function createOffice(
  env: Environment,
  url: string,
  team: Partial<NewTeam> = {},
  command = BUILT_COMMAND,
): Promise<Member> {
  const { teamName = 'Sample Racing', email = freshEmail(), displayName = 'Olga Office' } = team;
  const options = ['--name', teamName, '--currency', 'EUR', '--email', email, '--display-name', displayName];
  const { stdout, stderr } = await runCli(env, ['team', 'create', ...options], command);
  const token = /\/invite\/(\S+)\n$/.exec(stdout)?.[1];
  if (!token) throw new Error(`No invite link was printed:\n${stdout}${stderr}`);
  return acceptInvite(url, token);
}

/** The same session, at another process. */
export const at = ({ url }: { url: string }, { token }: { token?: string }): ApiClient =>
  new ApiClient(url, token);
