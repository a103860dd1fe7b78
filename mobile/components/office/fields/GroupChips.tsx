import type { Person } from '@crew-travel/contract/people/people';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, Cluster } from '@/components/core';
import { groupsOf, isOnTeam } from '@/lib/office/peopleWords';
import { space } from '@/theme';

interface Props {
  people: readonly Person[];
  partyIds?: ReadonlySet<string>;
  chosen: ReadonlySet<string>;
  onChoose: (userIds: string[], on: boolean) => void;
  /** More chips, after the groups. */
  children?: ReactNode;
}

export function GroupChips({ people, partyIds, chosen, onChoose, children }: Props): ReactElement {
  const team = people.filter(isOnTeam);
  const party = team.filter(({ id }) => partyIds?.has(id));
  const sets = [
    ['Everyone', team] as const,
    ['Travel party', party.length < team.length ? party : []] as const,
    ...groupsOf(people),
  ];
  return (
    <Cluster role="group" aria-label="Groups" style={styles.chips}>
      {sets.map(([name, members], index) => {
        const ids = members.map(({ id }) => id);
        const count = ids.filter((id) => chosen.has(id)).length;
        const whole = count === ids.length;
        return (
          ids.length > 0 && (
            <Chip
              key={index}
              label={`${name} · ${count > 0 && !whole ? `${count}/` : ''}${ids.length}`}
              selected={whole}
              onPress={() => onChoose(ids, !whole)}
            />
          )
        );
      })}
      {children}
    </Cluster>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0, paddingBottom: space.sm },
});
