import { readerIdOf, type Viewer } from '../access/viewer';
import { notFound } from '../platform/refusal';
import type { Services } from '../platform/services';
import { finishAnswer, type FinishedAnswer } from '../platform/taggedAnswer';
import { nextGroup } from '../platform/yieldToRequests';
import { wholeItinerary } from './itinerary';
import { draftReadingFor, readingFor } from './planReading';
import { loadTrip } from './trips';
import { planStampOf, stampedCache } from './weekendCache';

const MAX_CACHED_BYTES = 32 * 1024 * 1024;
const OVERHEAD_BYTES = 600;

const VIEWS = {
  trip: loadTrip,
  items: async (...read) => (await loadTrip(...read)).items,
  stays: async (...read) => (await loadTrip(...read)).stays,
  async everyItem(services, viewer, weekendId, drafted) {
    const reading = await (drafted ? draftReadingFor : readingFor)(services, viewer, weekendId);
    if (reading.deleted) throw notFound('weekend');
    return wholeItinerary(reading);
  },
} satisfies Record<string, (...read: Parameters<typeof loadTrip>) => Promise<unknown>>;

const cachedAnswer = stampedCache<FinishedAnswer>(
  MAX_CACHED_BYTES,
  ({ gzipped }) => gzipped.buffer.byteLength + OVERHEAD_BYTES,
);

/** Built on the first request after a change. Drafts have no stamp, so they are built every time. */
export async function tripAnswer(
  services: Services,
  view: keyof typeof VIEWS,
  viewer: Viewer,
  weekendId: string,
  drafted: boolean,
): Promise<FinishedAnswer> {
  const { personId, isOffice, receiptStamp } = viewer;
  async function build(): Promise<FinishedAnswer> {
    await nextGroup();
    return finishAnswer(await VIEWS[view](services, viewer, weekendId, drafted), personId, services.epoch);
  }
  if (drafted) return build();
  // A view checks access as it builds, so the key must hold all that a view reads of the viewer.
  const key = `${view} ${weekendId} ${personId} ${isOffice} ${readerIdOf(viewer)} ${receiptStamp}`;
  return cachedAnswer(services, key, await planStampOf(services, viewer, weekendId), build);
}
