import type { Scope } from '@/store/scope';
import { travelKeys } from '@/lib/query/travelKeys';
import type { Reads } from '../query/reads';
import { weekendsAhead } from './weekendsAhead';

/**
 * Brings into memory all that the itinerary's first frame shows, and every weekend that Next up chooses from. That frame
 * is then not drawn again, and starts no request that would compete with the first tap.
 */
export async function readNextUp(reads: Reads, scope: Scope, lastViewed?: string | null): Promise<void> {
  const readTrip = (weekendId: string) => reads.peek(scope, travelKeys.trip(weekendId));
  async function readAhead(): Promise<unknown> {
    const weekends = await reads.peek(scope, travelKeys.weekends);
    return Promise.all(
      weekendsAhead(weekends ?? [], Date.now())
        .filter(({ id }) => id !== lastViewed)
        .map(({ id }) => readTrip(id)),
    );
  }
  await Promise.all([
    readAhead(),
    lastViewed && readTrip(lastViewed),
    lastViewed && reads.peek(scope, travelKeys.ownDocuments(lastViewed)),
    reads.peek(scope, travelKeys.unread),
  ]);
}
