import type { ComponentProps, ReactElement } from 'react';
import { PersonSwitcher } from '@/components/acting/PersonSwitcher';
import { ScreenFrame } from '@/components/core';
import { useOwnTrip } from '@/hooks/api/useTrips';
import { useWeekendId } from '@/hooks/useWeekendId';
import { ConnectionNotice } from './ConnectionNotice';
import { ViewAsBar } from './ViewAsBar';

interface Props extends Omit<ComponentProps<typeof ScreenFrame>, 'label'> {
  /** When this tab's data was last confirmed, where that is not the trip's. */
  updatedAt?: number;
}

/** The frame of a weekend's tab: its name, whose it is, and how fresh it is. */
export function TabFrame({ updatedAt, actions, banner, ...frame }: Props): ReactElement {
  const trip = useOwnTrip(useWeekendId());
  const weekend = trip.data?.weekend;
  return (
    <ScreenFrame
      {...frame}
      label={weekend?.name ?? 'Weekend'}
      actions={
        <>
          {actions}
          <PersonSwitcher />
        </>
      }
      banner={
        <>
          <ViewAsBar />
          <ConnectionNotice
            updatedAt={updatedAt ?? trip.updatedAt}
            zone={weekend?.timezone}
            failed={trip.error !== null}
          />
          {banner}
        </>
      }
    />
  );
}
