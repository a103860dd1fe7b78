import type { ComponentProps, ReactElement } from 'react';
import { PersonBar } from '@/components/acting/PersonBar';
import { ScreenFrame } from '@/components/core';
import { useOwnTrip } from '@/hooks/api/useTrips';
import { useWeekends } from '@/hooks/api/useWeekends';
import { useWeekendId } from '@/hooks/navigation/useWeekendId';
import { ConnectionNotice } from './ConnectionNotice';
import { ViewAsBar } from './ViewAsBar';

interface Props extends Omit<ComponentProps<typeof ScreenFrame>, 'label'> {
  /** When this tab's data was last confirmed, where that is not the trip's. */
  updatedAt?: number;
  /** False where the content says how fresh it is. */
  showsConnection?: boolean;
}

/** The frame of a weekend's tab: its name, whose it is, and how fresh it is. */
export function TabFrame({ updatedAt, showsConnection = true, banner, ...frame }: Props): ReactElement {
  const weekendId = useWeekendId();
  const trip = useOwnTrip(weekendId);
  const listed = useWeekends().data?.find(({ id }) => id === weekendId);
  const weekend = trip.data?.weekend ?? listed;
  return (
    <ScreenFrame
      {...frame}
      label={weekend?.name ?? 'Weekend'}
      banner={
        <>
          <PersonBar />
          <ViewAsBar />
          {showsConnection && (
            <ConnectionNotice
              updatedAt={updatedAt ?? trip.updatedAt}
              zone={weekend?.timezone}
              failed={trip.error !== null}
            />
          )}
          {banner}
        </>
      }
    />
  );
}
