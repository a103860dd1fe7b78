import { FORMER_MEMBER } from '@crew-travel/contract/common/protocol';
import type { PlanVehicle } from '@crew-travel/contract/plan/plan';
import { aboard } from '@crew-travel/contract/plan/vehicleFields';
import { listInWords } from '@crew-travel/contract/text/counts';
import type { Trip } from '@crew-travel/contract/trip/trip';
import { dotted } from '@crew-travel/contract/text/dotted';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, ListRow, RowGroup } from '@/components/core';
import { useActing } from '@/hooks/session/useActing';
import { space } from '@/theme';
import { MyCarDrawer } from './MyCarDrawer';

/** A row for each car that the person is in, which opens who is with them and, for a driver, the hire. */
export function MyCars({ trip }: { trip: Trip }): ReactElement {
  const { actingAs } = useActing();
  const [openId, setOpenId] = useState<string>();
  const { vehicles, personId, names } = trip;
  const label = actingAs ? 'Their car' : 'My car';
  const opened = vehicles.find(({ id }) => id === openId);

  function whoDrives({ driverIds }: PlanVehicle): string {
    if (!actingAs && driverIds.includes(personId)) return 'You drive';
    const drivers = listInWords(driverIds.map((id) => names[id] ?? FORMER_MEMBER));
    return drivers ? `${drivers} ${driverIds.length > 1 ? 'drive' : 'drives'}` : 'No driver yet';
  }

  return (
    <View testID="my-car" style={styles.cars}>
      <RowGroup>
        {vehicles.map((vehicle) => (
          <ListRow
            key={vehicle.id}
            icon="car"
            title={`${label}: ${vehicle.name}`}
            detail={dotted(whoDrives(vehicle), `${aboard(vehicle).length}\u00a0aboard`)}
            trailing={
              vehicle.plate ? (
                <AppText variant="label" tone="ink">
                  {vehicle.plate}
                </AppText>
              ) : undefined
            }
            onPress={() => setOpenId(vehicle.id)}
          />
        ))}
      </RowGroup>
      {opened && (
        <MyCarDrawer label={label} vehicle={opened} trip={trip} onClose={() => setOpenId(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cars: { marginTop: space.sm },
});
