import type { AttentionLine, WeekendReadiness } from '@crew-travel/contract/checks/attention';
import { useEffect, useEffectEvent } from 'react';
import { useNow } from '@/hooks/ui/useNow';
import { travelKeys, type ReadKey } from '@/lib/query/travelKeys';
import { useOfficeRead, type Read } from './useRead';

/** Time alone makes things urgent or past, and sends no hint. */
function useTimelyRead<Answer>(key: ReadKey<Answer>): Read<Answer> {
  const read = useOfficeRead(key);
  const now = useNow();
  const refreshIfOld = useEffectEvent((at: number) => {
    if (!read.isFetching && (read.updatedAt ?? at) < at) void read.refetch();
  });
  useEffect(() => refreshIfOld(now), [now]);
  return read;
}

export function useAttention(): Read<AttentionLine[]> {
  return useTimelyRead(travelKeys.attention);
}

export function useReadiness(): Read<WeekendReadiness[]> {
  return useTimelyRead(travelKeys.readiness);
}
