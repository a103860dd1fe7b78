import { execFile, execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { endProcess, freePort, waitFor } from './processes';
import { findProgram } from './programs';

export interface Postgres {
  url: string;
  /** `crash` skips the checkpoint, so the next start has to recover from the log. */
  halt(how: 'clean' | 'crash'): Promise<void>;
  resume(): Promise<void>;
  stop(): Promise<void>;
}

const DEBIAN_HOME = '/usr/lib/postgresql';

function findPostgres(): string | undefined {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME).reverse() : [];
  const initdb = findProgram(
    ['initdb'],
    versions.map((version) => join(DEBIAN_HOME, version, 'bin')),
  );
  return initdb && dirname(realpathSync(initdb));
}

/** PostgreSQL refuses to run as root. */
function owner(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']).toString());
  return { uid: id('-u'), gid: id('-g') };
}

export async function runSql<Row extends pg.QueryResultRow>(url: string, text: string): Promise<Row[]> {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query<Row>(text)).rows;
  } finally {
    await client.end();
  }
}

/** A throwaway server on loopback, in a temporary folder. */
export async function startPostgres({ durable }: { durable: boolean }): Promise<Postgres> {
  const bin = findPostgres();
  if (!bin)
    throw new Error('PostgreSQL is not installed: put its initdb on PATH (apt-get install postgresql).');

  const folder = mkdtempSync(join(tmpdir(), 'crew-travel-postgres-'));
  const user = owner();
  if (user) chownSync(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder };
  const initArgs = ['-D', folder, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync'];
  await promisify(execFile)(join(bin, 'initdb'), initArgs, options);

  const port = await freePort();
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const settings = [
    'listen_addresses=127.0.0.1',
    'unix_socket_directories=',
    `port=${port}`,
    `fsync=${durable}`,
  ];
  const args = ['-D', folder, ...[...settings, 'max_connections=300'].flatMap((setting) => ['-c', setting])];
  let server: ChildProcess;

  const postgres: Postgres = {
    url,
    halt: (how) => endProcess(server, how === 'crash' ? 'SIGQUIT' : 'SIGINT'),
    async resume() {
      server = spawn(join(bin, 'postgres'), args, { ...options, stdio: 'ignore' });
      await waitFor('PostgreSQL to start', () => runSql(url, 'select 1'));
    },
    async stop() {
      await postgres.halt('crash');
      rmSync(folder, { recursive: true, force: true });
    },
  };
  await postgres.resume();
  return postgres;
}
