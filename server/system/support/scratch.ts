import { onTestFinished } from 'vitest';
import type { Environment } from '../../src/platform/config';
import { scratchStorage } from '../../testing/testServer';
import { serve, type ServerProcess } from './serverProcess';

/** Settings for empty storage that goes with the test: SQLite, or a new database on the given PostgreSQL. */
export async function scratchSettings(postgresUrl = ''): Promise<Environment> {
  const { env, remove } = await scratchStorage(postgresUrl);
  onTestFinished(remove);
  return env;
}

export async function serveForTest(...args: Parameters<typeof serve>): Promise<ServerProcess> {
  const server = await serve(...args);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

export function s3Settings(): Environment {
  const { origin, pathname, username, password } = new URL(process.env.TEST_S3_URL!);
  return { S3_URL: origin + pathname, S3_ACCESS_KEY_ID: username, S3_SECRET_ACCESS_KEY: password };
}
