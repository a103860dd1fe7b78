import { absencesOf } from '@crew-travel/contract/journey/absences';
import { dateAt, toInstant } from '@crew-travel/contract/time/time';
import type { ListedWeekend } from '@crew-travel/contract/plan/weekends';
import { useState, type ReactElement } from 'react';
import { ActionButton, RowGroup, SectionHeading } from '@/components/core';
import { NextUpCard } from '@/components/itinerary/NextUpCard';
import { useOpenLine } from '@/components/itinerary/useOpenLine';
import { useNow } from '@/hooks/ui/useNow';
import { useJourney, useNextUp } from '@/hooks/itinerary/useItinerary';
import { BeforeYouGo } from './BeforeYouGo';
import { WeekendRow } from './WeekendRow';

const PAST_AT_FIRST = 5;

export function WeekendList({ weekends }: { weekends: ListedWeekend[] }): ReactElement {
  const nowMs = useNow();
  const now = toInstant(nowMs);
  const travel = useJourney();
  const away = absencesOf(travel.journey).find(
    ({ leavesMs, returnsMs }) => leavesMs <= nowMs && nowMs < returnsMs,
  );
  const nextUp = useNextUp(travel);
  const openLine = useOpenLine();
  const [showsAll, setShowsAll] = useState(false);
  // A weekend is not past while its way home is still to come, or its cancellation is unread.
  const isPast = ({ id, endDate, timezone, withdrawn }: ListedWeekend) =>
    endDate < dateAt(now, timezone) && id !== nextUp?.lead.weekendId && !withdrawn;
  const past = weekends.filter(isPast).reverse();
  const coming = weekends.filter((weekend) => !isPast(weekend));
  const underWay = coming.filter((weekend) => away?.weekends.some(({ id }) => id === weekend.id));
  const section = (title: string, rows: ListedWeekend[]): ReactElement | false =>
    rows.length > 0 && (
      <>
        <SectionHeading title={title} />
        <RowGroup>
          {rows.map((weekend) => (
            <WeekendRow
              key={weekend.id}
              weekend={weekend}
              past={isPast(weekend)}
              away={weekend === underWay[0] ? away : undefined}
              thisYear={now.slice(0, 4)}
            />
          ))}
        </RowGroup>
      </>
    );

  return (
    <>
      {nextUp && <NextUpCard nextUp={nextUp} onOpen={openLine} />}
      {section('Under way', underWay)}
      <BeforeYouGo />
      {section(
        'Upcoming',
        coming.filter((weekend) => !underWay.includes(weekend)),
      )}
      {section('Past', showsAll ? past : past.slice(0, PAST_AT_FIRST))}
      {!showsAll && past.length > PAST_AT_FIRST && (
        <ActionButton kind="secondary" label="Show earlier weekends" onPress={() => setShowsAll(true)} />
      )}
    </>
  );
}
