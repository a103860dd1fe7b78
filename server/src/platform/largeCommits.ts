import { statSync } from 'node:fs';
import { open } from 'node:fs/promises';
import type { Database } from 'better-sqlite3';
import type checkpoint from './checkpoint.task';
import { workerTask } from './workers/pool';

const LARGE_LOG_BYTES = 16 * 1024 * 1024;

const checkpointInWorker = workerTask<typeof checkpoint>('platform/checkpoint');

interface LargeCommits {
  wrap(commit: () => Promise<void>): Promise<void>;
  /** Resolves once no other thread has the database open. */
  copied(): Promise<void>;
}

/**
 * A commit flushes SQLite's write-ahead log and copies it into the database, which after a large write would hold
 * the main thread. This wraps a commit so that other threads do both.
 */
export function offloadLargeCommits(writer: Database): LargeCommits {
  const logFile = `${writer.name}-wal`;
  const usualPages = writer.pragma('wal_autocheckpoint', { simple: true });
  // Otherwise the file would keep its largest size.
  writer.pragma(`journal_size_limit = ${LARGE_LOG_BYTES}`);
  let state: 'usual' | 'copying' | 'copied' = 'usual';
  let copy = Promise.resolve();

  async function wrap(commit: () => Promise<void>): Promise<void> {
    if (state === 'copied') {
      writer.pragma(`wal_autocheckpoint = ${usualPages}`);
      state = 'usual';
    }
    if ((statSync(logFile, { throwIfNoEntry: false })?.size ?? 0) <= LARGE_LOG_BYTES) return commit();
    const log = await open(logFile, 'r+');
    await log.datasync().finally(() => log.close());
    if (state === 'copying') return commit();
    state = 'copying';
    writer.pragma('wal_autocheckpoint = 0');
    // If the worker fails, the next commit does the copying.
    const settle = (): void => void (state = 'copied');
    await commit().finally(() => void (copy = checkpointInWorker(writer.name).then(settle, settle)));
  }
  return { wrap, copied: () => copy };
}
