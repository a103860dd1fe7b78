import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Divider } from '@/components/core';
import { useOpenFindings } from '@/hooks/api/useChecks';
import { useOfficeWeekends } from '@/hooks/api/useWeekends';
import { dateText } from '@/lib/time/formats';
import { space } from '@/theme';
import { weekendPlaces, type Place } from './places';
import { SidebarLink } from './SidebarLink';

interface Props {
  weekendId: string;
  hasLabels: boolean;
  linkTo: (place: Place) => Omit<ComponentProps<typeof SidebarLink>, 'look'>;
}

export function WeekendLinks({ weekendId, hasLabels, linkTo }: Props): ReactElement {
  const weekend = useOfficeWeekends().data?.find(({ id }) => id === weekendId);
  const problems = useOpenFindings(weekendId)?.length;
  return (
    <>
      {hasLabels && (
        <AppText variant="label" numberOfLines={2} style={styles.heading}>
          {weekend ? `${weekend.venue || weekend.name}\n${dateText(weekend.startDate)}` : ' \n '}
        </AppText>
      )}
      {weekendPlaces(weekendId).map(({ title, places }, index) => (
        <View key={title} role="group" aria-label={title}>
          {index > 0 && (
            <View style={styles.rule}>
              <Divider />
            </View>
          )}
          {places.map((place) => (
            <SidebarLink
              key={place.label}
              look={hasLabels ? 'row' : 'icon'}
              count={place.screen === 'OfficeCheck' ? problems : 0}
              {...linkTo(place)}
            />
          ))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 10, paddingBottom: space.md },
  rule: { marginHorizontal: 10, marginVertical: 6 },
});
