import { runtime } from '../runtime';

/** Where the app opens when no link says otherwise. */
export function lastWeekendPath(): string | null {
  const { session, place } = runtime.store.getState();
  return session.account && place.weekendId ? `weekends/${place.weekendId}/itinerary` : null;
}
