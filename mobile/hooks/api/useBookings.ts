import {
  BOOKING_TOO_LARGE,
  DROP_TOO_LARGE,
  MAX_BOOKING_BYTES,
  MAX_BOOKING_FILES,
  MAX_DROP_BYTES,
} from '@crew-travel/contract/imports/bookingLimits';
import type { ImportChoices, ImportPreview, ReadBookings } from '@crew-travel/contract/imports/sheets';
import { useState } from 'react';
import type { ApiClient } from '@/lib/api/client';
import { travelPaths } from '@/lib/api/travelPaths';
import { ApiError } from '@/lib/api/errors';
import type { UploadFile } from '@/lib/api/multipart';
import type { DroppedFile } from '@/lib/imports/droppedFile';
import { travelKeys } from '@/lib/query/travelKeys';
import { useImport, type Destination, type Import } from './useSheets';

export interface Progress {
  done: number;
  total: number;
}

export interface BookingImport extends Import<DroppedFile[]> {
  /** While files are being sent and read. */
  progress: Progress | null;
}

const AT_ONCE = 2;

const opened = async ({ name, bytes }: DroppedFile): Promise<UploadFile> => ({
  name,
  mime: '',
  bytes: await bytes(),
});

/** Each file is sent once, and named by its key from then on. Trying again sends only those that are missing. */
export function useBookingImport(weekendId: string, against: Destination): BookingImport {
  const [keys] = useState(() => new WeakMap<DroppedFile, string[]>());
  const [progress, setProgress] = useState<Progress | null>(null);
  const path = travelPaths.bookings.import(weekendId);

  async function readAhead(api: ApiClient, files: DroppedFile[]): Promise<string[]> {
    const waiting = files.filter((file) => !keys.has(file)).values();
    const report = (): void =>
      setProgress({ done: files.filter((file) => keys.has(file)).length, total: files.length });
    async function work(): Promise<void> {
      for (const file of waiting) {
        report();
        keys.set(
          file,
          (await api.upload<ReadBookings>(travelPaths.bookings.read(weekendId), await opened(file))).keys,
        );
        report();
      }
    }
    const workers = Array.from({ length: AT_ONCE }, work);
    await Promise.allSettled(workers);
    setProgress(null);
    await Promise.all(workers);
    return files.flatMap((file) => keys.get(file) ?? []);
  }

  const send = (dropped: DroppedFile[], choices: ImportChoices, apply: boolean) => async (api: ApiClient) => {
    const files = dropped.filter(({ size }) => size <= MAX_BOOKING_BYTES);
    const unsent = dropped
      .filter((file) => !files.includes(file))
      .map(({ name }) => `${name}: ${BOOKING_TOO_LARGE}`);
    if (files.length === 0) throw new ApiError(413, 'tooLarge', unsent.join(' '));
    if (files.length > MAX_BOOKING_FILES || files.reduce((sum, { size }) => sum + size, 0) > MAX_DROP_BYTES)
      throw new ApiError(413, 'tooLarge', DROP_TOO_LARGE);

    const post = (whole: UploadFile[], read?: string[]): Promise<ImportPreview> =>
      api.upload(
        path,
        { files: whole, fields: { choices: JSON.stringify({ ...choices, read }) } },
        { params: { apply } },
      );
    const preview = await post([], await readAhead(api, files)).catch(async (error: unknown) => {
      if (!(error instanceof ApiError) || error.code !== 'readingGone') throw error;
      return post(await Promise.all(files.map(opened)));
    });
    return { ...preview, notices: [...unsent, ...preview.notices] };
  };
  return { ...useImport(send, travelKeys.plan(weekendId), against), progress };
}
