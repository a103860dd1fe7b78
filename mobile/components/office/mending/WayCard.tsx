import type { Way } from '@crew-travel/contract/mending/rebook';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Chip, Cluster, Divider, TextField } from '@/components/core';
import { FieldPair } from '@/components/office/fields/FieldPair';
import { PeopleField } from '@/components/office/fields/PeopleField';
import type { OfficeView } from '@/lib/office/officeView';
import { groupsOf } from '@/lib/office/peopleWords';
import { space } from '@/theme';
import { ChosenLegs } from './ChosenLegs';
import { legName } from './LegRow';

interface Props {
  way: Way;
  office: OfficeView;
  passengerIds: string[];
  leftIds: string[];
  wayOf: (userId: string) => Way | undefined;
  goal: string | null;
  onChange: (part: Partial<Way>) => void;
}

const wayName = ({ legs }: Way): string => legs.map(legName).join(' and ');

/** One of the flights that a lost one's passengers are shared among. */
export function WayCard({ way, office, passengerIds, leftIds, wayOf, goal, onChange }: Props): ReactElement {
  const passengers = office.people.filter(({ id }) => passengerIds.includes(id));
  const left = passengers.filter(({ id }) => leftIds.includes(id));
  const groups = [...groupsOf(left)].filter(([, members]) => members.length < left.length);
  // Who comes first is fixed while a number is typed, so that the 1 of 12 drops nobody who was chosen by name.
  const [typing, setTyping] = useState<{ text: string; order: string[] }>();
  const onPeople = (userIds: string[]): void => {
    setTyping(undefined);
    onChange({ userIds });
  };
  const fillSeats = (typed: string): void => {
    const free = [...way.userIds, ...leftIds];
    const [text, order] = [typed.replace(/\D/g, ''), typing?.order.filter((id) => free.includes(id)) ?? free];
    setTyping({ text, order });
    onChange({ userIds: order.slice(0, Number(text)) });
  };
  return (
    <Card flush role="group" aria-label={wayName(way)}>
      <ChosenLegs office={office} legs={way.legs} goal={goal} onChange={(legs) => onChange({ legs })} />
      <Divider />
      <View style={styles.people}>
        <FieldPair ratio={0.3}>
          <TextField
            mono
            label="Seats"
            inputMode="numeric"
            maxLength={4}
            selectTextOnFocus
            value={typing?.text ?? String(way.userIds.length)}
            onChangeText={fillSeats}
            onBlur={() => setTyping(undefined)}
          />
          <PeopleField
            label={`Who takes ${wayName(way)}`}
            people={passengers}
            items={office.plan.items}
            value={way.userIds}
            detailOf={({ id }) => {
              const other = wayOf(id);
              return other && other !== way ? `Now on ${wayName(other)}` : undefined;
            }}
            onChange={onPeople}
          />
        </FieldPair>
        {left.length > 0 && (
          <Cluster tight>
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
});
