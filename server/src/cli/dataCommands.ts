import { counted } from '@crew-travel/contract/text/counts';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import type { Copied } from '../backup/backups';
import { closedTeams } from '../backup/keepingAccess';
import { noteBackup } from '../backup/lastBackup';
import {
  KEPT_DAYS,
  nightlyFolder,
  overdueBackup,
  removeOldBackups,
  shareUnchangedFiles,
} from '../backup/nightly';
import { readConfig } from '../platform/config';
import { printLink } from './accountCommands';
import { CommandError, type Command } from './command';
import { requireDatabaseIn, withData, withDataOrNew } from './serverData';

// Loaded on demand, so that a server on PostgreSQL never loads the SQLite driver.
const loadBackups = () => import('../backup/backups');

/** In WAL mode an exclusive lock is refused for as long as any other process has the database open. */
async function requireUnused(file: string): Promise<void> {
  const { default: Sqlite } = await import('better-sqlite3');
  const probe = new Sqlite(file, { timeout: 0 });
  try {
    probe.exec('pragma locking_mode = exclusive; begin exclusive; commit');
  } catch {
    throw new CommandError('Stop the server first: what it saved after the move would be left behind.');
  } finally {
    probe.close();
  }
}

function report(done: string, { teams, files, missingFiles }: Copied): void {
  console.log(`${done}: ${counted(teams, 'team')}, ${counted(files, 'file')}.`);
  if (missingFiles.length === 0) return;
  throw new CommandError(
    `But ${counted(missingFiles.length, 'file')} could not be found, among them ${missingFiles[0]}. ` +
      'Unless they were deleted just now, check FILES_DIR or S3_URL and the backup folder.',
  );
}

async function backUpTo(folder: string): Promise<Copied> {
  if (existsSync(folder)) throw new CommandError(`${folder} exists. Name a new folder for each backup.`);
  const { backUp } = await loadBackups();
  return withData(async (services) => {
    const copied = await backUp(services, folder);
    await noteBackup(services, folder);
    return copied;
  });
}

export const backupCommand: Command = {
  name: 'backup',
  argument: 'FOLDER',
  summary: 'Writes the database and every file to a new folder. The server may be running.',
  async run({ argument }) {
    const folder = resolve(argument);
    report(`Backed up to ${folder}`, await backUpTo(folder));
  },
};

/** While backups fail, the only one left is not removed. It must not outlast an erasure for that. */
async function eraseFromOverdueBackup(parent: string, now: Date): Promise<void> {
  const folder = await overdueBackup(parent, now);
  if (!folder) return;
  console.log(`Kept ${folder}, which is over ${KEPT_DAYS} days old, since there is no other backup.`);
  const { eraseFromBackup } = await import('../backup/eraseFromBackup');
  await withData((services) => eraseFromBackup(services, folder)).then(
    (erased) => erased && console.log(`Made ${counted(erased, 'later erasure')} in it.`),
    (error: Error) => console.error(`It still holds anyone who was erased since: ${error.message}`),
  );
}

export const nightlyBackupCommand: Command = {
  name: 'nightly-backup',
  argument: 'FOLDER',
  summary: `Adds a dated backup to the folder, and removes those over ${KEPT_DAYS} days old.`,
  async run({ argument }) {
    const [parent, now] = [resolve(argument), new Date()];
    const removeOld = async (): Promise<void> => {
      for (const name of await removeOldBackups(parent, now))
        console.log(`Removed ${name}, which was over ${KEPT_DAYS} days old.`);
    };
    // Before, to make room; and after, for an old one that was spared as the newest.
    await removeOld();
    const folder = nightlyFolder(parent, now);
    const copied = await backUpTo(folder).finally(() => eraseFromOverdueBackup(parent, now));
    await shareUnchangedFiles(parent);
    await removeOld();
    report(`Backed up to ${folder}`, copied);
  },
};

export const restoreCommand: Command = {
  name: 'restore',
  argument: 'FOLDER',
  optional: { coordinator: 'EMAIL,…' },
  switches: ['replace', 'moving'],
  summary:
    'Puts a backup in place of all the data. On an empty server, name who reviews the people, or say that you are moving.',
  async run({ argument, options }) {
    const folder = resolve(argument);
    await requireDatabaseIn(folder, 'Name a folder that crew-travel backup made.');
    const { countTeams, restore } = await loadBackups();
    await withDataOrNew(async (services) => {
      const teams = await countTeams(services.db);
      if (teams > 0 && !options.replace && !options.moving) {
        throw new CommandError(
          `This server has ${counted(teams, 'team')}, and all since the backup would be lost. Add --replace to go on.`,
        );
      }
      const coordinators =
        String(options.coordinator ?? '')
          .toLowerCase()
          .match(/[^\s,]+/g) ?? [];
      const { admitted, ...copied } = await restore(services, folder, {
        coordinators,
        moving: Boolean(options.moving),
      });
      for (const name of await closedTeams(services.db)) {
        console.log(
          `Nobody can sign in to ${name} yet, since a backup cannot say who has left. ` +
            'Name a coordinator with "crew-travel password reset --email EMAIL". ' +
            'They review the people in the app, which lets the others back in.',
        );
      }
      for (const email of coordinators.filter((named) => !admitted.has(named)))
        console.log(`${email} has nothing to review: their team's access stays as it was.`);
      const { databaseUrl, dataDir } = services.config;
      try {
        report(`Restored ${folder} to ${databaseUrl ? 'DATABASE_URL' : dataDir}`, copied);
      } finally {
        for (const [email, link] of admitted) printLink(`${email}, who reviews the people`, link);
      }
    });
  },
};

export const moveCommand: Command = {
  name: 'move-to-postgres',
  summary: "Copies DATA_DIR's database into the empty one at DATABASE_URL. Stop the server first.",
  async run() {
    const { databaseUrl, dataDir } = readConfig(process.env);
    if (!databaseUrl) throw new CommandError('Set DATABASE_URL to the PostgreSQL database to move to.');
    const file = await requireDatabaseIn(dataDir, "Set DATA_DIR as the server's is.");
    await requireUnused(file);
    const { countTeams, moveFromSqlite } = await loadBackups();
    await withDataOrNew(async (services) => {
      if ((await countTeams(services.db)) > 0) {
        throw new CommandError('The database at DATABASE_URL already has a team. Use an empty one.');
      }
      const moved = counted(await moveFromSqlite(services), 'team');
      console.log(`Moved ${moved}. Start the server with DATABASE_URL set; files stay where they were.`);
      console.log(`Once it serves, delete ${file}: no later erasure reaches that copy.`);
    });
  },
};
