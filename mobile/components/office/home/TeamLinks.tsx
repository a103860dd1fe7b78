import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, ListRow, RowGroup, SectionHeading, StatusChip } from '@/components/core';
import { useTeamClaims } from '@/hooks/api/useExpenses';
import { useTeamPapers } from '@/hooks/api/usePapers';
import { useDeletions } from '@/hooks/api/usePeople';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { radius, space, useTextScale } from '@/theme';

const TILE_WIDTH = 134;
const LINKS = [
  { route: 'OfficePeople', icon: 'people', title: 'People', detail: 'Invite, group and deactivate' },
  {
    route: 'OfficePapers',
    icon: 'id-card',
    title: 'Papers',
    detail: 'Passports, visas and licences',
  },
  { route: 'OfficeExpenses', icon: 'receipt', title: 'Expenses', detail: 'Approve, reject and mark paid' },
  {
    route: 'OfficeDeletions',
    icon: 'trash-bin',
    title: 'Deletions',
    detail: 'Requests to remove someone’s data',
  },
] as const;

/** The team's screens, each with how much waits for the office there. */
export function TeamLinks(): ReactElement {
  const navigation = useNavigation();
  const wide = useIsWide();
  const minWidth = TILE_WIDTH * useTextScale();
  const waiting = {
    OfficePeople: 0,
    OfficePapers: useTeamPapers().data?.filter(({ status }) => status === 'submitted').length,
    OfficeExpenses: useTeamClaims('submitted').data?.length,
    OfficeDeletions: useDeletions().data?.length,
  };
  const links = LINKS.map(({ route, ...link }) => ({
    ...link,
    count: waiting[route] ?? 0,
    accessibilityLabel: waiting[route] ? `${link.title}, ${waiting[route]} waiting` : link.title,
    onPress: () => navigation.navigate(route),
  }));

  if (wide) {
    return (
      <>
        <SectionHeading small title="The team" />
        <RowGroup>
          {links.map(({ count, ...row }) => (
            <ListRow
              key={row.title}
              {...row}
              trailing={count > 0 && <StatusChip tone="amber" label={`${count} waiting`} />}
            />
          ))}
        </RowGroup>
      </>
    );
  }
  return (
    <View style={styles.tiles}>
      {links.map(({ icon, title, count, accessibilityLabel, onPress }) => (
        <Card
          key={title}
          aria-label={accessibilityLabel}
          onPress={onPress}
          style={[styles.tile, { minWidth }]}
        >
          <Icon name={icon} />
          <AppText variant="noteStrong" style={styles.title}>
            {title}
          </AppText>
          {count > 0 && <StatusChip tone="amber" label={String(count)} />}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '45%',

    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 10,
    borderRadius: radius.tile,
  },
  title: { flex: 1 },
});
