import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, StatusChip } from '@/components/core';
import { labelWithCount, useWaiting } from '@/components/office/navigation/useWaiting';
import { radius, space, useTextScale } from '@/theme';

const TILE_WIDTH = 134;

/** On a phone, what a desk has in its rail. */
export function TeamLinks(): ReactElement {
  const navigation = useNavigation();
  const minWidth = TILE_WIDTH * useTextScale();
  const links = useWaiting();
  return (
    <View style={styles.tiles}>
      {links.map(({ place, count }) => (
        <Card
          key={place.label}
          aria-label={labelWithCount(place, count)}
          onPress={() => navigation.dispatch(CommonActions.navigate(place.screen))}
          style={[styles.tile, { minWidth }]}
        >
          <Icon name={place.icon} />
          <AppText variant="noteStrong" style={styles.title}>
            {place.label}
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
