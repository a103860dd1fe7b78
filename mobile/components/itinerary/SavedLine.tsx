import type { Trip } from '@crew-travel/contract/trip/trip';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '@/components/core';
import { useOwnTrip } from '@/hooks/api/useTrips';
import { useWeekends } from '@/hooks/api/useWeekends';
import { useAppSaved } from '@/hooks/itinerary/useAppSaved';
import { useDocumentsSaved } from '@/hooks/api/useDocuments';

/** Shown only while the plan, its documents and the app itself would all open with no connection. */
export function SavedLine({ trip: { weekend, revision } }: { trip: Trip }): ReactElement | null {
  const planSaved = useOwnTrip(weekend.id).saved;
  const documentsSaved = useDocumentsSaved(weekend.id);
  const appSaved = useAppSaved();
  const list = useWeekends();
  const newest = list.data?.find(({ id }) => id === weekend.id)?.revision ?? revision;
  if (!planSaved || !list.saved || !documentsSaved || !appSaved || newest > revision) return null;
  return (
    <View style={styles.line}>
      <Icon name="checkmark-circle" size={15} tone="green" />
      <AppText variant="note" tone="quiet" style={styles.words}>
        Everything is saved on this phone
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  words: { flexShrink: 1 },
});
