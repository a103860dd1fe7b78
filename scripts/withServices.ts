// Usage: withServices.ts COMMAND... Runs the command with a throwaway PostgreSQL and S3 store on loopback.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startPostgres } from './services/postgres';
import { startSeaweed } from './services/seaweed';

const [command = 'npm', ...args] = process.argv.slice(2);

const postgres = await startPostgres({ durable: false });
try {
  const store = await startSeaweed();
  try {
    const env = { ...process.env, TEST_DATABASE_URL: postgres.url, TEST_S3_URL: store.url };
    const child = spawn(command, args, { env, stdio: 'inherit' });
    for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => child.kill(signal));
    const [status] = await once(child, 'exit');
    process.exitCode = status ?? 1;
  } finally {
    await store.stop();
  }
} finally {
  await postgres.stop();
}
