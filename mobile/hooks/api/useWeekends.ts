import type { OutsideServices } from '@crew-travel/contract/people/people';
import type {
  Airport,
  ListedWeekend,
  NewWeekend,
  Weekend,
  WeekendCopy,
} from '@crew-travel/contract/plan/weekends';
import { useMemo } from 'react';
import { useNow } from '@/hooks/ui/useNow';
import { useScope } from '@/hooks/session/useScope';
import { travelPaths } from '@/lib/api/travelPaths';
import { sendOnce } from '@/lib/api/sendOnce';
import { runtime } from '@/lib/runtime';
import { weekendsAhead } from '@/lib/trips/weekendsAhead';
import type { Scope } from '@/store/scope';
import { travelKeys } from '@/lib/query/travelKeys';
import { useOfficeAction, type Outcome } from './useWrite';
import { useOfficeRead, useRead, type Read } from './useRead';

/** The weekend list of the person on screen, or of another scope. */
export function useWeekends(scope?: Scope): Read<ListedWeekend[]> {
  const onScreen = useScope();
  return useRead({ scope: scope ?? onScreen, key: travelKeys.weekends, stored: true });
}

/** The weekends that are under way or come next. */
export function useWeekendsAhead(scope?: Scope): ListedWeekend[] {
  const { data } = useWeekends(scope);
  const ids = weekendsAhead(data ?? [], useNow())
    .map(({ id }) => id)
    .join(' ');
  return useMemo(() => (data ?? []).filter(({ id }) => ids.split(' ').includes(id)), [data, ids]);
}

export function useOfficeWeekends(): Read<ListedWeekend[]> {
  return useOfficeRead(travelKeys.weekends);
}

export function useOutsideServices(): Read<OutsideServices> {
  return useOfficeRead(travelKeys.services);
}

export interface WeekendWrites {
  create: (fields: NewWeekend) => Promise<Weekend>;
  copy: (sourceId: string, details: WeekendCopy) => Promise<Weekend>;
  remove: (weekendId: string) => Outcome<unknown>;
  busy: boolean;
}

export function useWeekendWrites(): WeekendWrites {
  const { write, run, busy } = useOfficeAction();
  const refreshed = <Result>(result: Result): Result => {
    void runtime.reads.refresh(travelKeys.weekends);
    return result;
  };
  const make = (path: string, fields: object): Promise<Weekend> =>
    write((api) =>
      sendOnce([path, fields], (clientId) => api.post<Weekend>(path, { ...fields, clientId })),
    ).then(refreshed);
  return {
    busy,
    create: (fields) => make(travelPaths.weekends.all, fields),
    copy: (sourceId, details) => make(travelPaths.weekends.copy(sourceId), details),
    remove: (weekendId) => run((api) => api.delete(travelPaths.weekends.one(weekendId))).then(refreshed),
  };
}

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
  const { data = [], isPending, error } = useOfficeRead(travelKeys.airports(search), enabled);
  return {
    airports: data,
    exact: data.find(({ code }) => code === search),
    searching: enabled && isPending,
    error,
  };
}
