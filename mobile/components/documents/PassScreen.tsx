import type { TravelDocument } from '@crew-travel/contract/paperwork/documents';
import { dotted } from '@crew-travel/contract/text/dotted';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Segmented } from '@/components/core';
import { Dialog } from '@/components/core/Dialog';
import { DrawerBody } from '@/components/core/DrawerBody';
import { FileSlot } from '@/components/files/FileSlot';
import { useOwnTrip } from '@/hooks/api/useTrips';
import { useActing } from '@/hooks/session/useActing';
import { useBrightScreen } from '@/hooks/ui/useBrightScreen';
import { travelPaths } from '@/lib/api/travelPaths';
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
  const { weekendId, itemId } = pass;
  const list = travelPaths.documents.own(weekendId);
  const trip = useOwnTrip(weekendId).data;
  const passes = itemId
    ? documents.filter((other) => other.category === 'boardingPass' && other.itemId === itemId)
    : [pass];
  const choices = passes.map(({ id }, index) => ({
    value: id,
    label: `Pass ${index + 1} of ${passes.length}`,
  }));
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
            {trip && itemId && pass.barcode && <PassFlight brief trip={trip} itemId={itemId} />}
            {passes.map(
              (each) =>
                each.barcode && (
                  <FileSlot key={each.id} isShown={each.id === pass.id}>
                    <PassView pass={each} barcode={each.barcode} list={list} />
                  </FileSlot>
                ),
            )}
            {trip && itemId && <PassFlight trip={trip} itemId={itemId} />}
            {passes.length > 1 && (
              <Segmented label="Pass" options={choices} value={pass.id} onChange={onChoose} />
            )}
            {passes.map(
              (each) =>
                !each.barcode && (
                  <FileSlot key={each.id} isShown={each.id === pass.id}>
                    <DocumentView document={each} list={list} />
                  </FileSlot>
                ),
            )}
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
