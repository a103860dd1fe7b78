import { FieldError } from '@crew-travel/contract/common/fieldError';
import { FILE_URL_PREFIX } from '@crew-travel/contract/common/uploads';
import type { Generated } from 'kysely';
import type { Viewer } from '../access/viewer';
import { inBatches, type Db, type Trx } from '../platform/database';
import { forbidden, notFound } from '../platform/refusal';
import type { Services } from '../platform/services';
import type { Flag, Tables } from '../platform/tables';

declare module '../platform/tables' {
  interface Tables {
    /** `id` is the key in the file store. `forId` is the uploader, or whom they were acting for. */
    files: {
      id: string;
      teamId: string;
      uploaderId: string;
      forId: string | null;
      mime: string;
      size: number;
      createdAt: string;
    };
    /** The file of a document, paper, claim or message, and whose record that is. */
    attachments: { recordId: string; fileId: string; userId: string; shared: Generated<Flag> };
  }
}

export const REMOVE_FILE_JOB = 'removeFile';

type SharingRule = (db: Db, viewer: Viewer, fileUrl: string) => Promise<boolean>;
const sharingRules = new Set<SharingRule>();

/** Lets a subject say who reads the files that it attaches as `shared`. */
export function shareFilesBy(rule: SharingRule): void {
  sharingRules.add(rule);
}

async function findFile(db: Db, fileId: string): Promise<Tables['files'] | undefined> {
  return db.selectFrom('files').selectAll().where('id', '=', fileId).executeTakeFirst();
}

/** A file is its uploader's until it is attached. From then on it is read by whoever may read its record. */
async function mayRead(db: Db, viewer: Viewer, file: Tables['files']): Promise<boolean> {
  if (file.teamId !== viewer.teamId) return false;
  const uses = await db
    .selectFrom('attachments')
    .select(['userId', 'shared'])
    .where('fileId', '=', file.id)
    .execute();
  if (uses.length === 0) return file.uploaderId === viewer.accountId;
  if (uses.some(({ userId, shared }) => !shared && (viewer.isOffice || userId === viewer.personId)))
    return true;
  for (const rule of sharingRules) if (await rule(db, viewer, FILE_URL_PREFIX + file.id)) return true;
  return false;
}

export async function requireReadableFile(db: Db, viewer: Viewer, fileId: string): Promise<Tables['files']> {
  const file = await findFile(db, fileId);
  if (!file) throw notFound('file');
  if (!(await mayRead(db, viewer, file))) throw forbidden();
  return file;
}

/** Of these files, forgets those that nothing uses. Their bytes go once the transaction commits. */
export async function dropUnusedFiles(services: Services, trx: Trx, fileIds: string[]): Promise<void> {
  for (const batch of inBatches(fileIds)) {
    const dropped = await trx
      .deleteFrom('files')
      .where('id', 'in', batch)
      .where('id', 'not in', trx.selectFrom('attachments').select('fileId').where('fileId', 'in', batch))
      .returning('id')
      .execute();
    await services.jobs.add(trx, ...dropped.map(({ id }) => ({ kind: REMOVE_FILE_JOB, payload: id })));
  }
}

export async function detachFiles(services: Services, trx: Trx, recordIds: string[]): Promise<void> {
  for (const batch of inBatches(recordIds)) {
    const detached = await trx
      .deleteFrom('attachments')
      .where('recordId', 'in', batch)
      .returning('fileId')
      .execute();
    await dropUnusedFiles(
      services,
      trx,
      detached.map(({ fileId }) => fileId),
    );
  }
}

interface Attachment {
  recordId: string;
  /** The record's owner. */
  userId: string;
  fileUrl: string;
  /** The field of the request that named the file. */
  field: string;
  /** Its readers are not the owner and the office, but those whom a sharing rule lets in. */
  shared?: boolean;
}

/** Gives a record its file, and answers with the file's type. */
export async function attachFile(
  trx: Trx,
  viewer: Viewer,
  { recordId, userId, fileUrl, field, shared }: Attachment,
): Promise<string> {
  const file = await findFile(trx, fileUrl.slice(FILE_URL_PREFIX.length));
  if (!file) throw new FieldError(field, 'This file is no longer on the server. Send it again.', 'fileGone');
  // The second test keeps a former manager from reaching a driver's passport through a record of their own.
  if (file.uploaderId !== viewer.accountId || !(await mayRead(trx, viewer, file)))
    throw forbidden('A file can be attached only by whoever uploaded it.');
  await trx
    .insertInto('attachments')
    .values({ recordId, fileId: file.id, userId, shared: shared ? 1 : 0 })
    .execute();
  return file.mime;
}

/** For a deletion: every file of this person's records, and what was uploaded by or for them and never attached. */
export async function eraseFiles(services: Services, trx: Trx, userId: string): Promise<void> {
  const attached = await trx
    .selectFrom('attachments')
    .select('recordId')
    .where('userId', '=', userId)
    .execute();
  await detachFiles(
    services,
    trx,
    attached.map(({ recordId }) => recordId),
  );
  const uploaded = await trx
    .selectFrom('files')
    .select('id')
    .where((row) => row.or({ uploaderId: userId, forId: userId }))
    .execute();
  await dropUnusedFiles(
    services,
    trx,
    uploaded.map(({ id }) => id),
  );
}
