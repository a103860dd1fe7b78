import type { Trip } from '@crew-travel/contract/trip/trip';
import { NavigationContainerRefContext } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TabFrame } from '@/components/shell/TabFrame';
import { useNextUp } from '@/hooks/itinerary/useItinerary';
import { WeekendIdContext } from '@/hooks/navigation/useWeekendId';
import { navigationRef } from '@/lib/navigation/navigationRef';
import { DutyPhoneButton } from './DutyPhoneButton';
import { NextUpCard } from './NextUpCard';

const notYet = (): void => undefined;

/** The top of the itinerary, for the one frame before there is a navigator to hold it or to take a tap. */
export function FirstLook({ trip }: { trip: Trip }): ReactElement {
  const nextUp = useNextUp(trip);
  const { id, dutyPhone } = trip.weekend;
  return (
    <NavigationContainerRefContext value={navigationRef}>
      <WeekendIdContext value={id}>
        <View style={styles.untouchable}>
          <TabFrame
            title="Itinerary"
            scroll={false}
            back={notYet}
            actions={<DutyPhoneButton phone={dutyPhone} />}
          >
            {nextUp && <NextUpCard nextUp={nextUp} weekendId={id} onOpen={notYet} />}
          </TabFrame>
        </View>
      </WeekendIdContext>
    </NavigationContainerRefContext>
  );
}

const styles = StyleSheet.create({
  untouchable: { flex: 1, pointerEvents: 'none' },
});
