import { aboard } from '@crew-travel/contract/plan/vehicleFields';
import { matchesSearch } from '@crew-travel/contract/text/matching';
import { byVehicleName } from '@crew-travel/contract/vehicles/vehicleMoves';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/core';
import { DESK_LIST } from '@/components/office/tables/deskList';
import type { CarsEditor } from '@/hooks/cars/useCarsEditor';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { useSettled } from '@/hooks/ui/useSettled';
import { personMatches } from '@/lib/rooms/gridRows';
import { space, useTextScale } from '@/theme';
import { CarCard } from './CarCard';

const LEAST_CARD_WIDTH = 270;

export function CarGrid({ editor }: { editor: CarsEditor }): ReactElement {
  const { office } = editor;
  const wide = useIsWide();
  const [width, setWidth] = useState(0);
  const columns = Math.max(1, Math.floor(width / (LEAST_CARD_WIDTH * useTextScale())));
  const search = useSettled(editor.search);
  const isFound = (userId: string): boolean => personMatches(userId, search, office);
  const all = [...office.plan.vehicles].sort(byVehicleName);
  const found = all.filter(
    (one) => matchesSearch(`${one.name} ${one.plate}`, search) || aboard(one).some(isFound),
  );
  // Someone who was found among those waiting needs the cars in view to be dragged to one.
  const shown = found.length === 0 && editor.waiting.some(isFound) ? all : found;
  const rows = Array.from({ length: Math.ceil(shown.length / columns) }, (_, row) =>
    Array.from({ length: columns }, (_unused, column) => shown[row * columns + column]),
  );

  return (
    <View
      testID="car-grid"
      style={styles.fill}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <FlashList
          {...DESK_LIST}
          data={rows}
          keyExtractor={([first]) => first?.id ?? ''}
          contentContainerStyle={{ paddingTop: space.md, paddingHorizontal: wide ? space.md : space.gutter }}
          ListEmptyComponent={<AppText tone="quiet">No car matches. Clear the search.</AppText>}
          renderItem={({ item }) => (
            <View style={styles.row}>
              {item.map((vehicle, column) => (
                <View key={column} style={styles.fill}>
                  {vehicle && <CarCard vehicle={vehicle} editor={editor} />}
                </View>
              ))}
            </View>
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', gap: space.md, paddingBottom: space.md },
});
