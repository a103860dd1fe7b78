import { counted, listInWords } from '@crew-travel/contract/text/counts';
import { useState, type ReactElement } from 'react';
import { ActionButton, EmptyState, Notice, ScreenFrame } from '@/components/core';
import { DriversDay } from '@/components/drivers/DriversDay';
import { ConnectionNotice } from '@/components/shell/ConnectionNotice';
import { useDriversTrips } from '@/hooks/api/useDriversTrips';
import { useAccount } from '@/hooks/session/useAccount';
import { useNow } from '@/hooks/ui/useNow';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import { driversTimeline } from '@/lib/itinerary/driversTimeline';

const DAYS_AT_A_TIME = 7;

export default function DriversScreen(): ReactElement {
  const { represented } = useAccount();
  const { trips, missing, updatedAt } = useDriversTrips();
  const nowMs = useNow();
  const pullToRefresh = usePullToRefresh();
  const [shown, setShown] = useState(DAYS_AT_A_TIME);
  const days = driversTimeline(represented, trips, nowMs);

  return (
    <ScreenFrame
      {...pullToRefresh}
      label={counted(represented.length, 'driver')}
      title="All drivers"
      banner={<ConnectionNotice updatedAt={updatedAt} zone={trips[0]?.weekend.timezone} />}
    >
      {missing.length > 0 && (
        <Notice
          tone="amber"
          message={`Not all of the plan for ${listInWords(missing)} is on this phone yet.`}
        />
      )}
      {days.length + missing.length === 0 && (
        <EmptyState
          icon="calendar-clear"
          title="Nothing is coming up"
          message="Your drivers’ travel appears here as soon as the travel office plans it."
        />
      )}
      {days.slice(0, shown).map((day) => (
        <DriversDay key={day.rows.at(-1)?.key} day={day} nowMs={nowMs} />
      ))}
      {days.length > shown && (
        <ActionButton
          kind="secondary"
          label="Show later days"
          onPress={() => setShown(shown + DAYS_AT_A_TIME)}
        />
      )}
    </ScreenFrame>
  );
}
