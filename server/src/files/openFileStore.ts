import { join, resolve } from 'node:path';
import { z } from 'zod';
import { readSettings, SettingsError, type Config } from '../platform/config';
import type { FileStore } from './fileStore';
import { folderStore } from './folderStore';
import { s3Store } from './s3Store';

const settingsSchema = z.object({
  FILES_DIR: z.string().optional(),
  S3_URL: z
    .url({ protocol: /^https?$/, error: "use the bucket's address, such as https://s3.team.example/travel" })
    .optional(),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
});

export function openFileStore({ env, dataDir }: Pick<Config, 'env' | 'dataDir'>): FileStore {
  const settings = readSettings(settingsSchema, env);
  const {
    FILES_DIR,
    S3_URL,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  } = settings;
  if (!S3_URL && !accessKeyId && !secretAccessKey)
    return folderStore(FILES_DIR ? resolve(FILES_DIR) : join(dataDir, 'files'));
  if (!S3_URL || !accessKeyId || !secretAccessKey)
    throw new SettingsError('Set all of S3_URL, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.');
  if (FILES_DIR) throw new SettingsError('Set FILES_DIR or S3_URL, not both.');
  return s3Store(S3_URL, { accessKeyId, secretAccessKey, region: settings.S3_REGION });
}
