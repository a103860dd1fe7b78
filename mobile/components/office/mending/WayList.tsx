import { flightsLike, flightsOnFrom, type Way } from '@crew-travel/contract/mending/rebook';
import type { PlanItem } from '@crew-travel/contract/plan/plan';
import { useState, type ReactElement } from 'react';
import { ListRow, RowGroup, SectionHeading, StatusChip } from '@/components/core';
import { formOf } from '@/lib/board/itemForm';
import { withStatus } from '@/lib/office/linkedPlan';
import type { OfficeView } from '@/lib/office/officeView';
import { LegDrawer } from './LegDrawer';
import { legName, LegRow } from './LegRow';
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
  const [adding, setAdding] = useState<{ onto?: Way }>();
  const planned = withStatus(office);
  const edit = (way: Way, part: Partial<Way>): void => {
    const keeps = (userId: string): boolean => !part.userIds?.includes(userId);
    const edited = ways.map((other) =>
      other === way ? { ...way, ...part } : { ...other, userIds: other.userIds.filter(keeps) },
    );
    onChange(edited.filter(({ legs }) => legs.length > 0));
  };
  const addLeg = (leg: PlanItem, onto?: Way): void =>
    onto ? edit(onto, { legs: [...onto.legs, leg] }) : onChange([...ways, { legs: [leg], userIds: [] }]);
  const choices = (flights: PlanItem[], onto?: Way): ReactElement[] => [
    ...flights.map((leg) => (
      <LegRow
        key={leg.id}
        leg={leg}
        icon="add"
        accessibilityLabel={`Use ${legName(leg)}`}
        trailing={<StatusChip label={`${leg.assigneeIds.length} aboard`} />}
        onPress={() => addLeg(leg, onto)}
      />
    )),
    <ListRow
      key="new"
      icon="add"
      title={onto ? 'A connecting flight' : 'A new flight'}
      onPress={() => setAdding({ onto })}
    />,
  ];
  const before = adding?.onto?.legs.at(-1);
  const unused = flightsLike(planned, lost).filter(({ id }) => !ways.some(({ legs }) => legs[0]?.id === id));

  return (
    <>
      {ways.map((way) => {
        const last = way.legs.at(-1) ?? lost;
        return (
          <WayCard
            key={way.legs[0]?.id}
            {...{ way, office, passengerIds, leftIds }}
            wayOf={(userId) => ways.find(({ userIds }) => userIds.includes(userId))}
            onPeople={(userIds) => edit(way, { userIds })}
            onRemoveLeg={() => edit(way, { legs: way.legs.slice(0, -1) })}
          >
            {last.to !== lost.to &&
              choices(
                flightsOnFrom(planned, last).filter(({ id }) => id !== lost.id),
                way,
              )}
          </WayCard>
        );
      })}
      <SectionHeading small title={ways.length > 0 ? 'Add another flight' : 'Put them on'} />
      <RowGroup>{choices(unused)}</RowGroup>
      {adding && (
        <LegDrawer
          initial={formOf(
            { type: 'flight', from: before?.to ?? lost.from, to: lost.to },
            (before?.end ?? lost.start).wall.slice(0, 10),
          )}
          weekendZone={office.plan.weekend.timezone}
          onAdd={(leg) => addLeg(leg, adding.onto)}
          onClose={() => setAdding(undefined)}
        />
      )}
    </>
  );
}
