import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, Cluster, ListRow, RowGroup, SectionHeading } from '@/components/core';
import { useIsWide } from '@/hooks/useIsWide';

const LINKS = [
  { route: 'OfficePeople', icon: 'people', title: 'People', detail: 'Invite, group and deactivate' },
  {
    route: 'OfficePapers',
    icon: 'id-card',
    title: 'Papers',
    detail: 'Request and review passports, visas and licences',
  },
  { route: 'OfficeExpenses', icon: 'receipt', title: 'Expenses', detail: 'Approve, reject and mark paid' },
  {
    route: 'OfficeDeletions',
    icon: 'trash-bin',
    title: 'Deletions',
    detail: 'Requests to remove someone’s data',
  },
] as const;

export function TeamLinks(): ReactElement {
  const navigation = useNavigation();
  if (useIsWide()) {
    return (
      <>
        <SectionHeading small title="The team" />
        <RowGroup>
          {LINKS.map(({ route, ...row }) => (
            <ListRow
              key={route}
              {...row}
              accessibilityLabel={row.title}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </RowGroup>
      </>
    );
  }
  return (
    <Cluster style={styles.chips}>
      {LINKS.map(({ route, icon, title }) => (
        <Chip key={route} icon={icon} label={title} onPress={() => navigation.navigate(route)} />
      ))}
    </Cluster>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});
