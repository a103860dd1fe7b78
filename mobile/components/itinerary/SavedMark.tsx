import type { Trip } from '@crew-travel/contract/trip/trip';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Note, Tappable } from '@/components/core';
import { useDocumentsSaved } from '@/hooks/api/useDocuments';
import { useOwnTrip } from '@/hooks/api/useTrips';
import { useWeekends } from '@/hooks/api/useWeekends';
import { useAppSaved } from '@/hooks/itinerary/useAppSaved';
import { useActing } from '@/hooks/session/useActing';
import { useHasLasted } from '@/hooks/ui/useHasLasted';
import { showToast } from '@/lib/feedback/toast';
import { measure, space } from '@/theme';

const SAVED = 'Everything is saved on this phone';
const NOT_SAVED = 'Not everything is on this phone yet. Keep the app open while you have a connection.';
/** Reading what is stored takes a moment, which is no cause for words. */
const WARN_AFTER_MS = 2000;

/** A tick while the plan, its documents and the app itself would all open with no connection, and words while not. */
export function SavedMark({ trip: { weekend, revision } }: { trip: Trip }): ReactElement | null {
  const planSaved = useOwnTrip(weekend.id).saved;
  const documentsSaved = useDocumentsSaved(weekend.id);
  const appSaved = useAppSaved();
  const list = useWeekends();
  const { readOnly } = useActing();
  const newest = list.data?.find(({ id }) => id === weekend.id)?.revision ?? revision;
  const isSaved = planSaved && list.saved && documentsSaved && appSaved && newest <= revision;
  const isMissing = useHasLasted(!isSaved, WARN_AFTER_MS);
  if (readOnly || (!isSaved && !isMissing)) return null;

  return isSaved ? (
    <Tappable aria-label={SAVED} onPress={() => showToast(SAVED)} style={styles.mark}>
      <Icon name="cloud-done" tone="green" />
    </Tappable>
  ) : (
    <Tappable onPress={() => showToast(NOT_SAVED)} style={styles.mark}>
      <Note maxFontSizeMultiplier={1.15} style={styles.words}>
        {'Not all\nsaved yet'}
      </Note>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  mark: { minWidth: measure.touch, minHeight: measure.touch, alignItems: 'center', justifyContent: 'center' },
  words: { textAlign: 'right', paddingRight: space.xs },
});
