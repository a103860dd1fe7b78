import type { Airport } from '@crew-travel/contract/plan/weekends';
import { boardPaths } from '@/lib/api/paths/board';
import { useOfficeRead } from './useOfficeRead';

export interface AirportSearch {
  airports: Airport[];
  /** The airport whose code was typed. */
  exact: Airport | undefined;
  searching: boolean;
  error: Error | null;
}

const LEAST_LETTERS = 3;
const MOST_LETTERS = 40;

export function useAirports(typed: string): AirportSearch {
  const search = typed.trim().slice(0, MOST_LETTERS).toUpperCase();
  const enabled = search.length >= LEAST_LETTERS;
  const {
    data = [],
    isPending,
    error,
  } = useOfficeRead<Airport[]>(boardPaths.airports, { params: { search }, enabled });
  return {
    airports: data,
    exact: data.find(({ code }) => code === search),
    searching: enabled && isPending,
    error,
  };
}
