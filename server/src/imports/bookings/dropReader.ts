import { createHash } from 'node:crypto';
import { MINUTE_MS } from '@crew-travel/contract/time/time';
import { LRUCache } from 'lru-cache';
import { teamWeekend } from '../../access/scope';
import type { Viewer } from '../../access/viewer';
import { listPeople } from '../../people/peopleList';
import { Refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import type { DroppedFile } from './formats/contents';
import { readDroppedFile } from './readDroppedFile';
import type { Reading } from './reading/reading';

export interface DropReader {
  read(file: DroppedFile): Promise<{ key: string; reading: Reading }>;
  /** What this coordinator has had read for this weekend. */
  recall(key: string): Reading;
}

const KEPT_BYTES = 128 * 1024 * 1024;
const KEPT_MS = 30 * MINUTE_MS;
const BYTES_FOR_WORDS = 4096;

export function sizeOf({ bookings, passes }: Reading): number {
  return [
    ...bookings.map(({ document }) => (document?.pdf?.length ?? 0) + (document?.text.length ?? 0)),
    ...passes.map(
      ({ picture, photo, barcode }) => ((picture ?? photo)?.bytes.length ?? 0) + barcode.png.length,
    ),
  ].reduce((sum, bytes) => sum + bytes + BYTES_FOR_WORDS, BYTES_FOR_WORDS);
}

/** Readings stay in memory for a while, so that answering a question does not read every page again. */
export function dropReaders(services: Services): (viewer: Viewer, weekendId: string) => Promise<DropReader> {
  const kept = new LRUCache<string, Reading>({
    maxSize: KEPT_BYTES,
    sizeCalculation: sizeOf,
    ttl: KEPT_MS,
    ttlAutopurge: true,
  });
  return async (viewer, weekendId) => {
    const { startDate } = await teamWeekend(services.db, viewer, weekendId);
    const team = await listPeople(services, services.db, viewer.teamId);
    const context = {
      near: startDate,
      names: team.map(({ displayName }) => displayName),
      bookers: team.filter(({ role }) => role === 'coordinator').map(({ displayName }) => displayName),
    };
    const owner = `${viewer.accountId} ${weekendId} ${startDate}`;
    return {
      async read(file) {
        const key = createHash('sha256')
          .update(JSON.stringify([context, file.name]))
          .update(file.bytes)
          .digest('base64url');
        const earlier = kept.get(`${owner} ${key}`);
        // A file that ran out of time on a busy server gets another try.
        const isSettled = earlier?.problems.every(({ kind }) => kind !== 'tooLarge');
        const reading = earlier && isSettled ? earlier : await readDroppedFile(file, context);
        kept.set(`${owner} ${key}`, reading);
        for (const { cause } of reading.problems)
          if (cause) services.log.info({ cause }, 'unreadable booking');
        return { key, reading };
      },
      recall(key) {
        const reading = kept.get(`${owner} ${key}`);
        if (!reading)
          throw new Refusal(410, 'readingGone', 'These files are no longer held. Send them again.');
        return reading;
      },
    };
  };
}
