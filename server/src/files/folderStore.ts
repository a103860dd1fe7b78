import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { FileStore } from './fileStore';

/** A rename is only durable once its folder is synced. Windows cannot sync a folder. */
async function syncFolder(folder: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(folder, 'r');
  await handle.sync().finally(() => handle.close());
}

export function folderStore(folder: string): FileStore {
  const pathOf = (key: string): string => join(folder, key);
  // Named after its file, so that `remove` also clears what a crash left half written.
  const partOf = (key: string): string => `${pathOf(key)}.part`;

  return {
    folder,
    async put(key, bytes) {
      await mkdir(folder, { recursive: true, mode: 0o700 });
      try {
        await writeFile(partOf(key), bytes, { mode: 0o600, flush: true });
        await rename(partOf(key), pathOf(key));
      } catch (error) {
        await rm(partOf(key), { force: true });
        throw error;
      }
      await syncFolder(folder);
    },
    get: (key) =>
      readFile(pathOf(key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code !== 'ENOENT') throw error;
        return undefined;
      }),
    async remove(key) {
      await Promise.all([pathOf(key), partOf(key)].map((path) => rm(path, { force: true })));
    },
  };
}
