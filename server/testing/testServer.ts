import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { clockReading } from '../src/platform/clock';
import { readConfig, type Environment } from '../src/platform/config';
import type { ServiceOptions } from '../src/platform/services';
import { startServer, type RunningServer } from '../src/serve';
import { ApiClient } from './apiClient';

export interface TestServer extends RunningServer {
  /** Its settings, with which to start it again or to start a second one on the same data. */
  env: Environment;
  nobody: ApiClient;
  /** Sets the server's clock, which then runs on from there. */
  setTime(instant: string): void;
  passTime(ms: number): void;
  /** Stops it and removes its data. */
  discard(): Promise<void>;
}

async function administer(adminUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(adminUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty data folder and, when TEST_DATABASE_URL is set, an empty PostgreSQL database. */
export async function scratchStorage(
  adminUrl = process.env.TEST_DATABASE_URL,
): Promise<{ env: Environment; remove(): Promise<void> }> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'crew-travel-'));
  const removeFolder = () => rm(DATA_DIR, { recursive: true, force: true });
  if (!adminUrl) return { env: { DATA_DIR }, remove: removeFolder };
  const name = `crew_travel_${randomUUID().replaceAll('-', '')}`;
  await administer(adminUrl, `create database ${name}`);
  return {
    env: { DATA_DIR, DATABASE_URL: Object.assign(new URL(adminUrl), { pathname: name }).href },
    remove: () => administer(adminUrl, `drop database ${name} with (force)`).then(removeFolder),
  };
}

/** The real server on a free loopback port. Rate limits are off unless `settings` turns them on. */
export async function startTestServer(
  settings: Environment = {},
  options: ServiceOptions = {},
): Promise<TestServer> {
  const storage = settings.DATA_DIR ? undefined : await scratchStorage();
  const env = { PORT: '0', RATE_LIMITS: 'off', LOG_LEVEL: 'error', ...storage?.env, ...settings };
  let aheadMs = 0;
  const server = await startServer(readConfig(env), {
    clock: clockReading(() => Date.now() + aheadMs),
    ...options,
  });
  return {
    ...server,
    env,
    nobody: new ApiClient(server.url),
    setTime: (instant) => void (aheadMs = Date.parse(instant) - Date.now()),
    passTime: (ms) => void (aheadMs += ms),
    discard: () => server.stop().then(storage?.remove),
  };
}
