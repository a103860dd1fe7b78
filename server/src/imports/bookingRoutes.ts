import { FieldError } from '@crew-travel/contract/common/fieldError';
import { idParamsSchema, switchSchema } from '@crew-travel/contract/common/schemas';
import {
  DROP_TOO_LARGE,
  MAX_BOOKING_BYTES,
  MAX_BOOKING_FILES,
  MAX_DROP_BYTES,
} from '@crew-travel/contract/imports/bookingLimits';
import { importPreviewSchema, readBookingsSchema } from '@crew-travel/contract/imports/sheets';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { forOffice } from '../access/routeRules';
import { openFileStore } from '../files/openFileStore';
import type { Api } from '../platform/api';
import type { Services } from '../platform/services';
import { OFFICE_LANE } from '../platform/workers/pool';
import { dropReaders, sizeOf, type DropReader } from './bookings/dropReader';
import type { DroppedFile } from './bookings/formats/contents';
import { importBookings } from './bookings/importBookings';
import { badFile } from './files/grid';
import { choicesIn, MAX_CHOICES_BYTES } from './importRoutes';

const noFile = (): FieldError =>
  new FieldError('file', 'Send each booking as a multipart field named "file".');

async function receiveDrop(request: FastifyRequest): Promise<{ files: DroppedFile[]; sent: unknown }> {
  // An oversized file is cut one byte past the limit, which its reading then reports, and spoils no other.
  const limits = {
    fileSize: MAX_BOOKING_BYTES + 1,
    fieldSize: MAX_CHOICES_BYTES,
    files: MAX_BOOKING_FILES,
    parts: 2 * MAX_BOOKING_FILES,
  };
  const options = { limits, throwFileSizeLimit: false };
  const files: DroppedFile[] = [];
  let [sent, size]: [unknown, number] = [{}, 0];
  try {
    for await (const part of request.isMultipart() ? request.parts(options) : []) {
      if (part.type === 'field' && part.fieldname === 'choices') sent = part.value;
      if (part.type !== 'file') continue;
      const bytes = await part.toBuffer();
      size += bytes.length;
      if (size > MAX_DROP_BYTES) throw badFile(413, DROP_TOO_LARGE);
      files.push({ name: part.filename?.slice(0, 100) || `File ${files.length + 1}`, bytes });
    }
  } catch (error) {
    const { status, statusCode = status } = error as { status?: number; statusCode?: number };
    throw statusCode === 413
      ? badFile(413, DROP_TOO_LARGE)
      : badFile(400, 'The upload was cut short. Send it again.');
  }
  return { files, sent };
}

/** In order, and no more at once than there are threads, so that others' work gets its turns. */
async function readAll(
  { read }: DropReader,
  files: DroppedFile[],
): Promise<Awaited<ReturnType<typeof read>>[]> {
  const results: Awaited<ReturnType<typeof read>>[] = [];
  const waiting = files.entries();
  let size = 0;
  async function work(): Promise<void> {
    for (const [index, file] of waiting) {
      const result = await read(file);
      results[index] = result;
      size += sizeOf(result.reading);
      if (size > MAX_DROP_BYTES) throw badFile(413, DROP_TOO_LARGE);
    }
  }
  await Promise.all(Array.from({ length: OFFICE_LANE.threads }, work));
  return results;
}

export function addBookingRoutes(api: Api, services: Services): void {
  const [store, readerFor] = [openFileStore(services.config), dropReaders(services)];
  const shared = { consumes: ['multipart/form-data'], params: idParamsSchema };

  api.post(
    '/weekends/:id/import/bookings',
    forOffice({
      ...shared,
      summary: 'Preview or apply confirmations and boarding passes',
      querystring: z.object({ apply: switchSchema }),
      response: { 200: importPreviewSchema },
    }),
    async (request) => {
      const { viewer, params, query } = request;
      const reader = await readerFor(viewer, params.id);
      const { files, sent } = await receiveDrop(request);
      const choices = choicesIn(sent);
      const earlier = (choices.read ?? []).map(reader.recall);
      if (earlier.length + files.length === 0) throw noFile();
      if (earlier.length + files.length > MAX_BOOKING_FILES) throw badFile(413, DROP_TOO_LARGE);
      const readings = [...earlier, ...(await readAll(reader, files)).map(({ reading }) => reading)];
      return importBookings(services, store, viewer, params.id, {
        readings,
        choices,
        apply: query.apply === 'true',
      });
    },
  );

  api.post(
    '/weekends/:id/import/bookings/read',
    forOffice({
      ...shared,
      summary: 'Read files ahead, so that an import can name them by key',
      response: { 200: readBookingsSchema },
    }),
    async (request) => {
      const reader = await readerFor(request.viewer, request.params.id);
      const { files } = await receiveDrop(request);
      if (files.length === 0) throw noFile();
      return { keys: (await readAll(reader, files)).map(({ key }) => key) };
    },
  );
}
