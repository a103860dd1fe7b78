import { existsSync } from 'node:fs';
import { link, readdir, readFile, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@crew-travel/contract/time/time';

/** Removed on the night after, so that none reaches the 30 days within which a deletion is promised. */
export const KEPT_DAYS = 28;

// Only these are ever removed. The second is what a backup that was killed leaves.
const WHOLE = /^\d{4}-\d\d-\d\dT\d{6}Z$/;
const UNFINISHED = /^\d{4}-\d\d-\d\dT\d{6}Z\.unfinished-\w+$/;

/** Such as 2027-07-01T033000Z. These sort by time. */
const nameAt = (moment: Date): string => moment.toISOString().replace(/:|\.\d+/g, '');

const namesIn = async (folder: string): Promise<string[]> =>
  existsSync(folder) ? (await readdir(folder)).sort() : [];

export const nightlyFolder = (parent: string, now: Date): string => join(parent, nameAt(now));

const oldestKeptAt = (now: Date): string => nameAt(new Date(now.getTime() - KEPT_DAYS * DAY_MS));

/** Gives their names. The newest whole backup stays however old it is. */
export async function removeOldBackups(parent: string, now: Date): Promise<string[]> {
  const names = await namesIn(parent);
  const old = [
    ...names.filter((name) => WHOLE.test(name)).slice(0, -1),
    ...names.filter((name) => UNFINISHED.test(name)),
  ].filter((name) => name < oldestKeptAt(now));
  for (const name of old) await rm(join(parent, name), { recursive: true, force: true });
  return old;
}

/** The folder of the newest whole backup, if it is kept past its time for want of another. */
export async function overdueBackup(parent: string, now: Date): Promise<string | undefined> {
  const newest = (await namesIn(parent)).findLast((name) => WHOLE.test(name));
  return newest && newest < oldestKeptAt(now) ? join(parent, newest) : undefined;
}

/** Hard-links the newest backup's files to their equals in the one before, so a month takes the room of one night. */
export async function shareUnchangedFiles(parent: string): Promise<void> {
  const [newest, previous] = (await namesIn(parent))
    .filter((name) => WHOLE.test(name))
    .map((name) => join(parent, name, 'files'))
    .reverse();
  if (!newest || !previous) return;
  for (const name of await namesIn(newest)) {
    const [copy, earlier] = [join(newest, name), join(previous, name)];
    if (!existsSync(earlier) || !(await readFile(copy)).equals(await readFile(earlier))) continue;
    try {
      await link(earlier, `${copy}.part`);
    } catch {
      // A disk with no hard links keeps its copies.
      return;
    }
    await rename(`${copy}.part`, copy);
  }
}
