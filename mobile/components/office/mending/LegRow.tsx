import type { PlanItem } from '@crew-travel/contract/plan/plan';
import type { ComponentProps, ReactElement } from 'react';
import { ListRow, Note } from '@/components/core';
import { TYPE_ICONS } from '@/components/itinerary/typeIcons';
import { clockOf, detailsInWords, endInWords } from '@/lib/board/itemWords';
import { dateText } from '@/lib/time/formats';

type Props = { leg: PlanItem } & Partial<ComponentProps<typeof ListRow>>;

export const legName = (leg: PlanItem): string => leg.flightIata ?? leg.title;

export function LegRow({ leg, ...row }: Props): ReactElement {
  const times = [clockOf(leg.start), endInWords(leg)].filter(Boolean).join('–');
  return (
    <ListRow
      icon={TYPE_ICONS[leg.type]}
      title={(leg.type === 'flight' && detailsInWords(leg)) || leg.title}
      {...row}
    >
      <Note mono>
        {dateText(leg.start.wall.slice(0, 10))} {times}
      </Note>
    </ListRow>
  );
}
