import type { Trip } from '@crew-travel/contract/trip/trip';
import { useEffect } from 'react';
import { useAppAction } from '@/store/hooks';
import { weekendViewed } from '@/store/slices/placeSlice';
import type { Read } from '@/hooks/api/useRead';
import { useScope } from '@/hooks/session/useScope';

/** The app reopens on the last viewed weekend that is the person's own. */
export function useRememberWeekend(weekendId: string, { data, isPending }: Read<Trip>): void {
  const dispatch = useAppAction();
  const { readOnly } = useScope();
  const isOwn = data?.inParty ?? false;
  useEffect(() => {
    if (!readOnly && !isPending) dispatch(weekendViewed(isOwn ? weekendId : null));
  }, [dispatch, readOnly, isPending, isOwn, weekendId]);
}
