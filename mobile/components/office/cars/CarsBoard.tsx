import { aboard } from '@crew-travel/contract/plan/vehicleFields';
import { freeSeats } from '@crew-travel/contract/vehicles/fillVehicles';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActionButton, EmptyState, FigureStrip, SearchField } from '@/components/core';
import { PlacingFrame } from '@/components/office/placing/PlacingFrame';
import { useCarsDesk } from '@/hooks/cars/useCarsDesk';
import { useIsWide } from '@/hooks/ui/useIsWide';
import type { OfficeView } from '@/lib/office/officeView';
import { space } from '@/theme';
import { CarGrid } from './CarGrid';
import { CarPanels } from './CarPanels';
import { HeldSeat, WithoutACar } from './CarPeople';

export function CarsBoard({ office }: { office: OfficeView }): ReactElement {
  const wide = useIsWide();
  const desk = useCarsDesk(office);
  const { held, dragging, open, needing, search, setSearch } = desk;
  const { weekend, vehicles } = office.plan;
  const driverless = vehicles.filter(({ driverIds }) => driverIds.length === 0).length;
  const add = (): void => open({ kind: 'add' });

  const toolbar = (
    <View style={styles.toolbar}>
      {wide && (
        <FigureStrip
          figures={[
            { label: 'Cars', value: vehicles.length },
            { label: 'People seated', value: new Set(vehicles.flatMap(aboard)).size },
            { label: 'Free seats', value: vehicles.reduce((sum, vehicle) => sum + freeSeats(vehicle), 0) },
            { label: 'Without a ride', value: needing.length, attention: needing.length > 0 },
            { label: 'No driver yet', value: driverless, attention: driverless > 0 },
          ]}
        />
      )}
      <View style={styles.row}>
        <SearchField
          label="Person or car"
          value={search}
          onChangeText={setSearch}
          style={wide ? styles.deskSearch : styles.fill}
        />
        <ActionButton compact kind="secondary" icon="add" label="Add cars" onPress={add} />
      </View>
    </View>
  );

  return (
    <PlacingFrame
      weekendId={weekend.id}
      title="Cars"
      actions={
        vehicles.length > 0 && (
          <ActionButton
            compact
            icon="color-wand"
            label={wide ? 'Fill the cars' : 'Fill'}
            accessibilityLabel="Fill the cars"
            onPress={() => open({ kind: 'fill' })}
          />
        )
      }
      toolbar={toolbar}
      waiting={<WithoutACar desk={desk} />}
      inHand={held && !dragging && <HeldSeat seat={held} desk={desk} />}
      panels={<CarPanels desk={desk} />}
    >
      {vehicles.length > 0 ? (
        <CarGrid desk={desk} />
      ) : (
        <ScrollView tabIndex={0}>
          <EmptyState
            icon="car"
            title="No cars yet"
            message="Add the hire cars and vans. Fill then seats those who fly together and share a hotel."
            action={{ label: 'Add the first cars', onPress: add }}
          />
        </ScrollView>
      )}
    </PlacingFrame>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.md },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
  deskSearch: { width: 300 },
  fill: { flex: 1 },
});
