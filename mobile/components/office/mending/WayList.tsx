import { flightsLike, type Way } from '@crew-travel/contract/mending/rebook';
import type { PlanItem } from '@crew-travel/contract/plan/plan';
import type { ReactElement } from 'react';
import { Card, SectionHeading } from '@/components/core';
import { formOf } from '@/lib/board/itemForm';
import { withStatus } from '@/lib/office/linkedPlan';
import type { OfficeView } from '@/lib/office/officeView';
import { LegChoices } from './LegChoices';
import { WayCard } from './WayCard';

interface Props {
  office: OfficeView;
  lost: PlanItem;
  ways: Way[];
  passengerIds: string[];
  leftIds: string[];
  onChange: (ways: Way[]) => void;
}

/** The flights that are chosen, with their people, and those that could be. */
export function WayList({ office, lost, ways, passengerIds, leftIds, onChange }: Props): ReactElement {
  const planned = withStatus(office);
  const edit = (way: Way, part: Partial<Way>): void => {
    const keeps = (userId: string): boolean => !part.userIds?.includes(userId);
    const edited = ways.map((other) =>
      other === way ? { ...way, ...part } : { ...other, userIds: other.userIds.filter(keeps) },
    );
    onChange(edited.filter(({ legs }) => legs.length > 0));
  };
  const unused = flightsLike(planned, lost).filter(({ id }) => !ways.some(({ legs }) => legs[0]?.id === id));

  return (
    <>
      {ways.map((way) => (
        <WayCard
          key={way.legs[0]?.id}
          {...{ way, office, passengerIds, leftIds }}
          goal={lost.to}
          wayOf={(userId) => ways.find(({ userIds }) => userIds.includes(userId))}
          onChange={(part) => edit(way, part)}
        />
      ))}
      <SectionHeading small title={ways.length > 0 ? 'Add another flight' : 'Put them on'} />
      <Card flush>
        <LegChoices
          planned={unused}
          fresh={{
            'A new flight': formOf(
              { type: 'flight', from: lost.from, to: lost.to },
              lost.start.wall.slice(0, 10),
            ),
          }}
          weekendZone={office.plan.weekend.timezone}
          onChoose={(leg) => onChange([...ways, { legs: [leg], userIds: [] }])}
        />
      </Card>
    </>
  );
}
