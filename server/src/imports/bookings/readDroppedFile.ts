import { Refusal } from '../../platform/refusal';
import { workerTask } from '../../platform/workers/pool';
import type { DroppedFile } from './formats/contents';
import type readBookingFile from './readBookingFile.task';
import type { Reading, ReadingContext } from './reading/reading';

const readInWorker = workerTask<typeof readBookingFile>('imports/bookings/readBookingFile');

/** One task for each file, so that one that runs out of time or memory spoils nothing else in the drop. */
export async function readDroppedFile(file: DroppedFile, context: ReadingContext): Promise<Reading> {
  try {
    return await readInWorker(file, context);
  } catch (error) {
    if (!(error instanceof Refusal) || error.code !== 'tooLarge') throw error;
    return {
      bookings: [],
      passes: [],
      problems: [{ origin: file.name, kind: 'tooLarge', message: error.message }],
    };
  }
}
