import { randomUUID } from 'node:crypto';
import { FILE_URL_PREFIX, type Upload } from '@crew-travel/contract/common/uploads';
import type { Viewer } from '../access/viewer';
import { inSmallTransaction } from '../platform/database';
import type { Services } from '../platform/services';
import { dropUnusedFiles } from './attachments';
import type { FileStore } from './fileStore';

/** The file is its uploader's alone until it is attached. */
export async function storeFile(
  services: Services,
  store: FileStore,
  { accountId: uploaderId, personId: forId, teamId }: Viewer,
  { bytes, mime }: { bytes: Uint8Array; mime: string },
): Promise<Upload & { id: string }> {
  const file = { id: randomUUID(), mime, size: bytes.length };
  // The row comes first, so that no crash leaves bytes that a deletion cannot find.
  await inSmallTransaction(services.db, (trx) =>
    trx
      .insertInto('files')
      .values({ ...file, teamId, uploaderId, forId, createdAt: services.clock.instant() })
      .execute(),
  );
  try {
    await store.put(file.id, bytes);
  } catch (error) {
    await inSmallTransaction(services.db, (trx) => dropUnusedFiles(services, trx, [file.id]));
    throw error;
  }
  return { ...file, fileUrl: `${FILE_URL_PREFIX}${file.id}` };
}
