import { Refusal } from '../../platform/refusal';
import { workerTask } from '../../platform/workers/pool';
import type { DroppedFile, Turn } from './formats/contents';
import type { default as readBookingFile, PartReading } from './readBookingFile.task';
import type { Reading, ReadingContext } from './reading/reading';

const readInWorker = workerTask<typeof readBookingFile>('imports/bookings/readBookingFile');

const PAGES_A_TURN = 40;

async function readInTurns(file: DroppedFile, context: ReadingContext): Promise<Reading> {
  const whole: Reading = { bookings: [], passes: [], problems: [] };
  let turn: Turn | undefined = { firstPage: 0, pageCount: PAGES_A_TURN, texts: [], wasOnlyText: true };
  while (turn) {
    const passed = whole.passes.flatMap(({ legs }) => legs);
    const part: PartReading = await readInWorker(file, context, turn, passed);
    whole.bookings.push(...part.bookings);
    whole.passes.push(...part.passes);
    whole.problems.push(...part.problems);
    turn = part.nextTurn;
  }
  return whole;
}

/** Each file has tasks of its own, so that one that runs out of time or memory spoils nothing else in the drop. */
export async function readDroppedFile(file: DroppedFile, context: ReadingContext): Promise<Reading> {
  try {
    return await readInTurns(file, context);
  } catch (error) {
    if (!(error instanceof Refusal) || error.code !== 'tooLarge') throw error;
    return {
      bookings: [],
      passes: [],
      problems: [{ origin: file.name, kind: 'tooLarge', message: error.message }],
    };
  }
}
