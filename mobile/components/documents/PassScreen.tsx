import type { TravelDocument } from '@crew-travel/contract/paperwork/documents';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Segmented } from '@/components/core';
import { Dialog } from '@/components/core/Dialog';
import { DrawerBody } from '@/components/core/DrawerBody';
import { useOwnTrip } from '@/hooks/api/useTrips';
import { useActing } from '@/hooks/session/useActing';
import { useBrightScreen } from '@/hooks/ui/useBrightScreen';
import { endpoints } from '@/lib/api/endpoints';
import { dotted } from '@/lib/itinerary/itemWords';
import { measure, space, usePalette } from '@/theme';
import { DocumentView } from './DocumentView';
import { PassFlight } from './PassFlight';
import { PassView } from './PassView';

interface Props {
  pass: TravelDocument;
  /** All of the person's documents for the weekend, oldest first. */
  documents: TravelDocument[];
  onChoose(documentId: string): void;
  onClose(): void;
}

/** A boarding pass over the whole screen, bright and awake for the gate's scanner. */
export function PassScreen({ pass, documents, onChoose, onClose }: Props): ReactElement {
  useBrightScreen();
  const palette = usePalette();
  const { top, left, right } = useSafeAreaInsets();
  const { person } = useActing();
  const { weekendId, itemId, barcode } = pass;
  const list = endpoints.documents.own(weekendId);
  const trip = useOwnTrip(weekendId).data;
  const passes = documents
    .filter((other) => other.category === 'boardingPass' && itemId !== null && other.itemId === itemId)
    .map(({ id }, index, all) => ({ value: id, label: `Pass ${index + 1} of ${all.length}` }));
  const insets = { paddingTop: top + space.md, paddingLeft: left, paddingRight: right };

  return (
    <Dialog label={pass.title} onClose={onClose}>
      <View testID="pass" style={[styles.screen, insets, { backgroundColor: palette.card }]}>
        <View style={styles.column}>
          <DrawerBody
            title={pass.title}
            label={dotted(person.displayName, 'Boarding pass')}
            onClose={onClose}
          >
            {barcode && <PassView key={pass.id} pass={pass} barcode={barcode} list={list} />}
            {trip && itemId && <PassFlight trip={trip} itemId={itemId} />}
            {passes.length > 1 && (
              <Segmented label="Pass" options={passes} value={pass.id} onChange={onChoose} />
            )}
            {!barcode && <DocumentView key={pass.id} document={pass} list={list} />}
          </DrawerBody>
        </View>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: measure.column, alignSelf: 'center' },
});
