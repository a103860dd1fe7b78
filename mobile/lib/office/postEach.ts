import type { ApiClient } from '../api/client';

/** A browser opens six connections to a server, and one is left for reads. */
const AT_ONCE = 5;

/** Posts one record for each of many people, a few at a time, and stops at a failure. */
export async function postEach(api: ApiClient, path: string, bodies: readonly object[]): Promise<void> {
  for (let from = 0; from < bodies.length; from += AT_ONCE) {
    await Promise.all(bodies.slice(from, from + AT_ONCE).map((body) => api.post(path, body)));
  }
}
