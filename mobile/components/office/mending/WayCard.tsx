import type { Way } from '@crew-travel/contract/mending/rebook';
import { countedPeople } from '@crew-travel/contract/text/counts';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Chip, Cluster, Divider, IconButton } from '@/components/core';
import { PeopleField } from '@/components/office/fields/PeopleField';
import type { OfficeView } from '@/lib/office/officeView';
import { groupsOf } from '@/lib/office/peopleWords';
import { space } from '@/theme';
import { legName, LegRow } from './LegRow';

interface Props {
  way: Way;
  office: OfficeView;
  passengerIds: string[];
  leftIds: string[];
  wayOf: (userId: string) => Way | undefined;
  onPeople: (userIds: string[]) => void;
  onRemoveLeg: () => void;
  /** Ways to go on from the last leg. */
  children: ReactNode;
}

const wayName = ({ legs }: Way): string => legs.map(legName).join(' and ');

/** One of the flights that a lost one's passengers are shared among. */
export function WayCard({
  way,
  office,
  passengerIds,
  leftIds,
  wayOf,
  onPeople,
  onRemoveLeg,
  children,
}: Props): ReactElement {
  const passengers = office.people.filter(({ id }) => passengerIds.includes(id));
  const left = passengers.filter(({ id }) => leftIds.includes(id));
  const groups = [...groupsOf(left)].filter(([, members]) => members.length < left.length);
  return (
    <Card flush role="group" aria-label={wayName(way)}>
      {way.legs.map((leg) => (
        <LegRow
          key={leg.id}
          leg={leg}
          actions={
            leg === way.legs.at(-1) && (
              <IconButton
                kind="bare"
                icon="close"
                label={`Do not use ${legName(leg)}`}
                onPress={onRemoveLeg}
              />
            )
          }
        />
      ))}
      {children}
      <Divider />
      <View style={styles.people}>
        <PeopleField
          label={`${countedPeople(way.userIds.length)} onto ${wayName(way)}`}
          people={passengers}
          items={office.plan.items}
          value={way.userIds}
          detailOf={({ id }) => {
            const other = wayOf(id);
            return other && other !== way ? `Now on ${wayName(other)}` : undefined;
          }}
          onChange={onPeople}
        />
        {left.length > 0 && (
          <Cluster style={styles.chips}>
            {[['All who are left', left] as const, ...groups].map(([name, members]) => (
              <Chip
                key={name}
                icon="add"
                label={`${name} · ${members.length}`}
                onPress={() => onPeople([...way.userIds, ...members.map(({ id }) => id)])}
              />
            ))}
          </Cluster>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  people: { padding: space.lg, gap: space.xs },
  chips: { rowGap: 0 },
});
