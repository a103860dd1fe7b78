import type { ListedWeekend } from '@crew-travel/contract/plan/weekends';
import { useMemo } from 'react';
import { tripPaths } from '@/lib/api/paths/trips';
import { weekendsAhead } from '@/lib/trips/weekendsAhead';
import type { Scope } from '@/store/scope';
import { useNow } from '../useNow';
import { useScope } from '../useScope';
import { useRead, type Read } from './useRead';

/** The weekend list of the person on screen, or of another scope. */
export function useWeekends(scope?: Scope): Read<ListedWeekend[]> {
  const onScreen = useScope();
  return useRead({ scope: scope ?? onScreen, path: tripPaths.weekends, stored: true });
}

/** The weekends that are under way or come next. */
export function useWeekendsAhead(scope?: Scope): ListedWeekend[] {
  const { data } = useWeekends(scope);
  const ids = weekendsAhead(data ?? [], useNow())
    .map(({ id }) => id)
    .join(' ');
  return useMemo(() => (data ?? []).filter(({ id }) => ids.split(' ').includes(id)), [data, ids]);
}
