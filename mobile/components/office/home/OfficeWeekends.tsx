import { addDays, dateAt, toInstant } from '@crew-travel/contract/time/time';
import type { ListedWeekend } from '@crew-travel/contract/plan/weekends';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  Chip,
  EmptyState,
  ListRow,
  Note,
  RowGroup,
  SectionHeading,
  StatusChip,
} from '@/components/core';
import { DateTile } from '@/components/weekends/DateTile';
import { ReadState } from '@/components/loading/ReadState';
import { useReadiness } from '@/hooks/api/useAttention';
import { useOfficeWeekends } from '@/hooks/api/useWeekends';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { useNow } from '@/hooks/ui/useNow';
import { dateText, dateWithYearText } from '@/lib/time/formats';
import { readinessChip, readinessLine } from './readinessWords';

export function OfficeWeekends(): ReactElement {
  const navigation = useNavigation();
  const wide = useIsWide();
  const now = toInstant(useNow());
  const read = useOfficeWeekends();
  const readiness = new Map(useReadiness().data?.map((ready) => [ready.weekendId, ready]));
  if (!read.data) return <ReadState reads={[read]} />;

  const weekends = read.data.filter(({ withdrawn }) => !withdrawn);
  const heading = (
    <SectionHeading
      title="Weekends"
      trailing={
        <View style={styles.beside}>
          <Chip
            icon="download"
            label="Import calendar"
            onPress={() => navigation.navigate('OfficeImport', { kind: 'season' })}
          />
        </View>
      }
    />
  );
  if (weekends.length === 0) {
    return (
      <>
        {heading}
        <Card>
          <EmptyState
            icon="flag"
            title="No weekends yet"
            message="Create the first, then add its flights, transfers and call times."
            action={{ label: 'Create a weekend', onPress: () => navigation.navigate('OfficeNewWeekend') }}
          />
        </Card>
      </>
    );
  }

  // The day after a race is still the office's work: everyone is on the way home.
  const isPast = ({ id, endDate, timezone }: ListedWeekend): boolean =>
    !readiness.has(id) && addDays(endDate, 1) < dateAt(now, timezone);
  const row = ({ id, name, venue, startDate, endDate, timezone }: ListedWeekend): ReactElement => {
    const today = dateAt(now, timezone);
    const format = startDate.slice(0, 4) === today.slice(0, 4) ? dateText : dateWithYearText;
    const ready = readiness.get(id);
    const isUnderWay = startDate <= today && today <= endDate;
    const chip = ready && <StatusChip {...readinessChip(ready)} />;
    return (
      <ListRow
        key={id}
        testID="office-weekend"
        title={name}
        detail={[isUnderWay && 'Under way', `${format(startDate)} – ${format(endDate)}`, venue]
          .filter(Boolean)
          .join(' · ')}
        leading={<DateTile date={startDate} />}
        trailing={wide && chip}
        onPress={() => navigation.navigate('OfficeBoard', { weekendId: id })}
      >
        {ready && ready.party > 0 && <Note>{readinessLine(ready)}</Note>}
        {!wide && chip}
      </ListRow>
    );
  };
  const [coming, past] = [weekends.filter((weekend) => !isPast(weekend)), weekends.filter(isPast).reverse()];

  return (
    <>
      {heading}
      {coming.length > 0 && <RowGroup>{coming.map(row)}</RowGroup>}
      {past.length > 0 && (
        <>
          <SectionHeading small title="Past" />
          <RowGroup>{past.map(row)}</RowGroup>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The chip's target is taller than the heading, which must stay level with its neighbour.
  beside: { marginVertical: -9 },
});
