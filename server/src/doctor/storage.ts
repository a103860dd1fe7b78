import { randomUUID } from 'node:crypto';
import { constants, existsSync } from 'node:fs';
import { access, statfs } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { counted } from '@crew-travel/contract/text/counts';
import { DAY_MS, HOUR_MS } from '@crew-travel/contract/time/time';
import { lastBackup } from '../backup/lastBackup';
import type { FileStore } from '../files/fileStore';
import { openFileStore } from '../files/openFileStore';
import type { Services } from '../platform/services';
import { sound, toFix, toNote, type Diagnosis } from './diagnosis';

const GB = 1024 ** 3;
const LEAST_FREE_BYTES = GB;
/** Each has to be downloaded. */
const FILES_TRIED_IN_A_BUCKET = 20;
/** A day, with room for a change of the clocks and a slow backup. */
const BACKUP_OVERDUE_MS = 26 * HOUR_MS;

export async function checkDisk({ db, config }: Services): Promise<Diagnosis> {
  const backup = await lastBackup(db);
  const folders = [config.dataDir, openFileStore(config).folder, backup && dirname(backup.folder)];
  const disks: { folder: string; free: number }[] = [];
  for (const folder of folders) {
    if (!folder || !existsSync(folder)) continue;
    const { blocks, bavail, bsize } = await statfs(folder);
    // Some mounts report no size at all.
    if (blocks > 0) disks.push({ folder, free: bavail * bsize });
  }
  const [fullest] = disks.sort((one, other) => one.free - other.free);
  if (!fullest) return sound('Nothing is kept on a local disk.');
  const found = `${(fullest.free / GB).toFixed(1)} GB free for ${fullest.folder}.`;
  return fullest.free < LEAST_FREE_BYTES
    ? toFix(`Only ${found}`, 'Make room or enlarge the disk: nothing can be saved once it is full.')
    : sound(found);
}

async function canRead(store: FileStore, id: string): Promise<boolean> {
  if (!store.folder) return (await store.get(id)) !== undefined;
  return access(join(store.folder, id), constants.R_OK).then(
    () => true,
    () => false,
  );
}

export async function checkFiles({ db, config }: Services): Promise<Diagnosis> {
  const store = openFileStore(config);
  const place = store.folder ?? 'the bucket';
  const checkSettings = store.folder
    ? "Check FILES_DIR, and that the folder and its files belong to the server's user."
    : 'Check S3_URL and its keys.';

  const attached = db.selectFrom('attachments').select('fileId').distinct();
  const files = await (store.folder ? attached : attached.limit(FILES_TRIED_IN_A_BUCKET)).execute();
  const readable = await Promise.all(files.map(({ fileId }) => canRead(store, fileId)));
  const lost = readable.filter((found) => !found).length;
  const tried = counted(files.length, 'stored file');
  if (lost > 0) {
    return toFix(
      `${lost} of ${tried} cannot be read from ${place}.`,
      `${checkSettings} A backup has them in its "files" folder.`,
    );
  }
  try {
    const trial = `doctor-${randomUUID()}`;
    await store.put(trial, Buffer.from(trial));
    await store.remove(trial);
  } catch (error) {
    return toFix(`No file can be saved in ${place}. (${(error as Error).message})`, checkSettings);
  }
  return sound(`Uploads can be saved in ${place}; ${tried} checked.`);
}

export async function checkBackup({ db, clock }: Services): Promise<Diagnosis> {
  const advice =
    'Run "systemctl enable --now crew-travel-backup.timer" and "systemctl start crew-travel-backup". ' +
    'If that fails, "journalctl -u crew-travel-backup" says why.';
  const backup = await lastBackup(db);
  if (!backup) return toFix('This data has not been backed up.', advice);
  const ageMs = Math.max(0, clock.nowMs() - Date.parse(backup.takenAt));
  const [hours, days] = [Math.floor(ageMs / HOUR_MS), Math.floor(ageMs / DAY_MS)];
  const age = days > 1 ? counted(days, 'day') : hours > 0 ? counted(hours, 'hour') : 'under an hour';
  const found = `The last was ${age} ago, to ${backup.folder}`;
  if (ageMs > BACKUP_OVERDUE_MS) return toFix(`${found}.`, advice);
  return existsSync(backup.folder)
    ? sound(`${found}.`)
    : toNote(`${found}, and is no longer there.`, 'Unless you moved it somewhere safe, take another.');
}
