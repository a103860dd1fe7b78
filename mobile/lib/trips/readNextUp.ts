import type { Scope } from '@/store/scope';
import { travelKeys } from '@/lib/query/travelKeys';
import type { Reads } from '../query/reads';
import { weekendsAhead } from './weekendsAhead';

/** Brings into memory every stored weekend that Next up chooses from, so that its first answer is its last. */
export async function readNextUp(reads: Reads, scope: Scope, lastViewed?: string | null): Promise<void> {
  const readTrip = (weekendId: string) => reads.peek(scope, travelKeys.trip(weekendId));
  async function readAhead(): Promise<unknown> {
    const weekends = await reads.peek(scope, travelKeys.weekends);
    return Promise.all(weekendsAhead(weekends ?? [], Date.now()).map(({ id }) => readTrip(id)));
  }
  await Promise.all([readAhead(), lastViewed && readTrip(lastViewed)]);
}
