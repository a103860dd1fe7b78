import { idParamsSchema } from '@crew-travel/contract/common/schemas';
import { FieldError } from '@crew-travel/contract/common/fieldError';
import { DAY_MS, HOUR_MS } from '@crew-travel/contract/time/time';
import { MAX_PDF_BYTES } from '@crew-travel/contract/common/uploadLimits';
import { uploadSchema } from '@crew-travel/contract/common/uploads';
import type { FastifyRequest } from 'fastify';
import { forPerson } from '../access/routeRules';
import { enforceRateLimit } from '../platform/rateLimits';
import type { Api } from '../platform/api';
import { inTransaction } from '../platform/database';
import { Refusal } from '../platform/refusal';
import type { Services } from '../platform/services';
import { dropUnusedFiles, REMOVE_FILE_JOB, requireReadableFile } from './attachments';
import { cleanUpload, damagedFile, tooLarge } from './cleanUpload';
import { openFileStore } from './openFileStore';
import { storeFile } from './storeFile';

/** A phone can lose its connection for days between sending a photo and sending its claim. */
const UNUSED_KEPT_MS = 7 * DAY_MS;
const UPLOADS_AN_HOUR = 600;

async function receiveFile(request: FastifyRequest): Promise<Buffer> {
  const missing = new FieldError('file', 'Send the file as multipart form data, in a part named "file".');
  if (!request.isMultipart()) throw missing;
  const unreadable = (): never => {
    throw damagedFile();
  };
  const part = await request
    .file({ limits: { fileSize: MAX_PDF_BYTES }, throwFileSizeLimit: false })
    .catch(unreadable);
  if (!part) throw missing;
  const bytes = await part.toBuffer().catch(unreadable);
  if (part.file.truncated) throw tooLarge();
  return bytes;
}

async function clearUnusedUploads(services: Services): Promise<void> {
  const unused = await services.db
    .selectFrom('files')
    .leftJoin('attachments', 'fileId', 'id')
    .select('id')
    .where('fileId', 'is', null)
    .where('createdAt', '<', services.clock.instant(-UNUSED_KEPT_MS))
    .execute();
  const fileIds = unused.map(({ id }) => id);
  if (fileIds.length > 0) await inTransaction(services.db, (trx) => dropUnusedFiles(services, trx, fileIds));
}

export function addFiles(api: Api, services: Services): void {
  const { db, jobs } = services;
  const store = openFileStore(services.config);

  jobs.handle<string>(REMOVE_FILE_JOB, (fileId) => store.remove(fileId));
  jobs.every('clearUnusedUploads', 6 * HOUR_MS, () => clearUnusedUploads(services));

  api.post(
    '/uploads',
    forPerson({ summary: 'Upload a photo or a PDF as multipart `file`', response: { 201: uploadSchema } }),
    async (request, reply) => {
      await enforceRateLimit(services, {
        name: `uploads ${request.viewer.accountId}`,
        times: UPLOADS_AN_HOUR,
        perMs: HOUR_MS,
        message: 'Too many uploads. Try again in an hour.',
      });
      const file = await cleanUpload(await receiveFile(request));
      reply.code(201);
      return storeFile(services, store, request.viewer, file);
    },
  );

  api.get(
    '/files/:id',
    forPerson({ summary: 'Download a file', params: idParamsSchema }),
    async ({ viewer, params }, reply) => {
      const { id, mime } = await requireReadableFile(db, viewer, params.id);
      const bytes = await store.get(id);
      if (!bytes)
        throw new Refusal(
          507,
          'filesMissing',
          "This file is missing from the server's storage. Tell its operator.",
        );
      return reply
        .headers({ 'content-disposition': 'attachment', 'content-security-policy': 'sandbox' })
        .type(mime)
        .send(bytes);
    },
  );
}
