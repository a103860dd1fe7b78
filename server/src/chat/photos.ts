import { FieldError } from '@crew-travel/contract/common/fieldError';
import type { Viewer } from '../access/viewer';
import { membershipsOf, weekendAccess } from '../access/weekendAccess';
import { attachFile } from '../files/attachments';
import type { Db, Trx } from '../platform/database';
import { readableBy } from './messageQueries';
import { readerOf } from './readers';

export async function attachPhoto(
  trx: Trx,
  viewer: Viewer,
  messageId: string,
  fileUrl: string,
): Promise<void> {
  const field = 'photoUrl';
  const mime = await attachFile(trx, viewer, {
    recordId: messageId,
    userId: viewer.accountId,
    fileUrl,
    field,
    shared: true,
  });
  if (!mime.startsWith('image/')) throw new FieldError(field, 'Send a JPEG, PNG or WebP image.');
}

/** A photo is read by exactly those who can read its message at this moment. */
export async function readsPhoto(db: Db, viewer: Viewer, fileUrl: string): Promise<boolean> {
  const messages = await db
    .selectFrom('messages')
    .select('weekendId')
    .distinct()
    .where('photoUrl', '=', fileUrl)
    .where(readableBy(readerOf(viewer)))
    .execute();
  for (const { weekendId } of messages) {
    const [membership] = await membershipsOf(db, viewer, weekendId);
    if (membership && weekendAccess(viewer, membership) === 'open') return true;
  }
  return false;
}
