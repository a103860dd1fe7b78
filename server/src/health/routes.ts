import { stat, statfs } from 'node:fs/promises';
import { join } from 'node:path';
import { EPOCH_HEADER } from '@crew-travel/contract/common/protocol';
import { doneSchema } from '@crew-travel/contract/common/schemas';
import { MINUTE_MS } from '@crew-travel/contract/time/time';
import { forAnyone } from '../access/routeRules';
import { openFileStore } from '../files/openFileStore';
import { DONE, type Api } from '../platform/api';
import { Refusal } from '../platform/refusal';
import { storedEpoch, type Services } from '../platform/services';

const LEAST_FREE_BYTES = 2 * 1024 * 1024;

async function isFull(folder: string): Promise<boolean> {
  // The files folder is made with the first upload, and some mounts report no size at all.
  const disk = await statfs(folder).catch(() => undefined);
  return disk !== undefined && disk.blocks > 0 && disk.bavail * disk.bsize < LEAST_FREE_BYTES;
}

/** Not 503: plans can still be read, so a load balancer should keep the server. */
async function requireSoundStorage({ db, config }: Services, filesDir: string | undefined): Promise<void> {
  const sample = await db.selectFrom('attachments').select('fileId').limit(1).executeTakeFirst();
  const folders = { DATA_DIR: config.databaseUrl ? undefined : config.dataDir, FILES_DIR: filesDir };
  for (const [setting, folder] of Object.entries(folders)) {
    if (folder && (await isFull(folder)))
      throw new Refusal(507, 'storageFull', `The disk that holds ${setting} is full. Make room on it.`);
  }
  // Looking for a file also finds a volume that is not mounted, whose folder is there and empty.
  if (filesDir && sample && !(await stat(join(filesDir, sample.fileId)).catch(() => undefined)))
    throw new Refusal(
      507,
      'filesMissing',
      'The files folder is missing, or lacks stored files. Check FILES_DIR.',
    );
}

export function addHealth(api: Api, services: Services): void {
  const { folder } = openFileStore(services.config);
  const logFault = (): Promise<void> =>
    requireSoundStorage(services, folder).catch((err: unknown) =>
      services.log.error({ err }, err instanceof Refusal ? err.message : 'storage could not be checked'),
    );

  // Not a job, since none can start on a full disk.
  let timer: NodeJS.Timeout | undefined;
  api.addHook('onListen', async () => {
    timer = setInterval(() => void logFault(), MINUTE_MS).unref();
    await logFault();
  });
  api.addHook('onClose', async () => clearInterval(timer));

  api.get(
    '/health',
    forAnyone({ summary: 'Ready to serve', response: { 200: doneSchema } }),
    async (_request, reply) => {
      // Doctor knows the server by this, also straight after a restore.
      reply.header(EPOCH_HEADER, await storedEpoch(services.db));
      await requireSoundStorage(services, folder);
      return DONE;
    },
  );
}
