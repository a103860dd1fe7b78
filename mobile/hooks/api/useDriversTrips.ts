import type { Trip } from '@crew-travel/contract/trip/trip';
import { useQueries } from '@tanstack/react-query';
import { useAccount } from '@/hooks/session/useAccount';
import { useOwnScope } from '@/hooks/session/useScope';
import { useNow } from '@/hooks/ui/useNow';
import { travelKeys, type ReadKey } from '@/lib/query/travelKeys';
import { runtime } from '@/lib/runtime';
import { weekendsAhead } from '@/lib/trips/weekendsAhead';

export interface DriversTrips {
  trips: Trip[];
  /** The names of those of whom something is not at hand. */
  missing: string[];
  /** Of the oldest trip. */
  updatedAt: number | undefined;
}

/** The trips ahead of everyone whom the account represents, from the reads that are kept in sync anyway. */
export function useDriversTrips(): DriversTrips {
  const { represented } = useAccount();
  const own = useOwnScope();
  const nowMs = useNow();
  const query = <Answer>(actingAs: string, key: ReadKey<Answer>) =>
    runtime.reads.options({ scope: { ...own, actingAs }, key, stored: true });

  const lists = useQueries({ queries: represented.map(({ id }) => query(id, travelKeys.weekends)) });
  const wanted = represented.flatMap((driver, index) =>
    weekendsAhead(lists[index]?.data?.value ?? [], nowMs).map(({ id }) => ({
      driver,
      key: travelKeys.trip(id),
    })),
  );
  const answers = useQueries({ queries: wanted.map(({ driver, key }) => query(driver.id, key)) });
  const held = answers.flatMap(({ data }) => data ?? []);
  const lacking = wanted.filter((_, index) => !answers[index]?.data).map(({ driver }) => driver);
  return {
    trips: held.map(({ value }) => value),
    missing: represented
      .filter((driver, index) => !lists[index]?.data || lacking.includes(driver))
      .map(({ displayName }) => displayName),
    updatedAt: held.length > 0 ? Math.min(...held.map(({ fetchedAt }) => fetchedAt)) : undefined,
  };
}
