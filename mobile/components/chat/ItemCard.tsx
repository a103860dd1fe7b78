import { entryOf } from '@crew-travel/contract/trip/personalPlan';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, ListRow, Note, StatusChip } from '@/components/core';
import { TYPE_ICONS } from '@/components/itinerary/typeIcons';
import { usePublishedPlan } from '@/hooks/api/useChat';
import { useOwnTrip } from '@/hooks/api/useTrips';
import { startClocks } from '@/lib/itinerary/clocks';
import { dayClockText } from '@/lib/time/formats';
import { space } from '@/theme';
import { useThreadSetting } from './threadContext';

/** An item as the reader's own itinerary has it now. Those who are not on it get nothing. */
export function ItemCard({ weekendId, itemId }: { weekendId: string; itemId: string }): ReactElement | null {
  const navigation = useNavigation<NavigationProp<{ Itinerary: { itemId: string } }>>();
  const { zone, isOffice } = useThreadSetting();
  const trip = useOwnTrip(weekendId).data;
  const { plan } = usePublishedPlan(weekendId);
  const own = trip?.items.find(({ id }) => id === itemId);
  const planned = isOffice ? plan?.items.find(({ id }) => id === itemId) : undefined;
  // A trip does not say whether the item was cancelled, or the reader taken off it.
  const dropped = trip?.changeLog
    .flatMap(({ changes }) => changes)
    .findLast((change) => change.itemId === itemId)?.before;
  const standing = own ?? (planned && entryOf(planned));
  const entry = standing ?? dropped;
  if (!entry) return null;

  return (
    <Card flush testID="item-card">
      <ListRow
        icon={TYPE_ICONS[entry.type]}
        title={entry.title}
        detail={entry.location}
        onPress={own && (() => navigation.navigate('Itinerary', { itemId }))}
      >
        {standing ? (
          startClocks(standing, zone).map((clock) => (
            <AppText key={clock.caption} variant="mono">
              {dayClockText(clock.instant, clock.zone)} <Note mono>{clock.caption}</Note>
            </AppText>
          ))
        ) : (
          <View style={styles.status}>
            <StatusChip label="No longer in your plan" />
          </View>
        )}
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { paddingTop: space.xs },
});
