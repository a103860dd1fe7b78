import { useState } from 'react';
import { runtime } from '@/lib/runtime';

/** The spinner shows only for a pull, never for a refresh in the background. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh(): void } {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void runtime.reads.refresh().finally(() => setRefreshing(false));
    },
  };
}
