import { addDays, dateAt, toInstant } from '@crew-travel/contract/time/time';
import type { ListedWeekend } from '@crew-travel/contract/plan/weekends';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card, EmptyState, ListRow, RowGroup, SectionHeading, StatusChip } from '@/components/core';
import { DateTile } from '@/components/weekends/DateTile';
import { ReadState } from '@/components/loading/ReadState';
import { useOfficeWeekends } from '@/hooks/api/useWeekends';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { useNow } from '@/hooks/ui/useNow';
import { dateText, dateWithYearText } from '@/lib/time/formats';

export function OfficeWeekends(): ReactElement {
  const navigation = useNavigation();
  const wide = useIsWide();
  const now = toInstant(useNow());
  const read = useOfficeWeekends();
  if (!read.data) return <ReadState reads={[read]} />;

  const weekends = read.data.filter(({ withdrawn }) => !withdrawn);
  if (weekends.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="flag"
          title="No weekends yet"
          message="Create the first, then add its flights, transfers and call times."
          action={{ label: 'Create a weekend', onPress: () => navigation.navigate('OfficeNewWeekend') }}
        />
      </Card>
    );
  }

  // The day after a race is still the office's work: everyone is on the way home.
  const isPast = ({ endDate, timezone }: ListedWeekend): boolean =>
    addDays(endDate, 1) < dateAt(now, timezone);
  const row = ({ id, name, venue, startDate, endDate, timezone }: ListedWeekend): ReactElement => {
    const today = dateAt(now, timezone);
    const format = startDate.slice(0, 4) === today.slice(0, 4) ? dateText : dateWithYearText;
    return (
      <ListRow
        key={id}
        title={name}
        detail={[`${format(startDate)} – ${format(endDate)}`, venue]
          .filter(Boolean)
          .join(wide ? ' · ' : '\n')}
        leading={<DateTile date={startDate} />}
        trailing={startDate <= today && today <= endDate && <StatusChip tone="green" label="Under way" />}
        onPress={() => navigation.navigate('OfficeBoard', { weekendId: id })}
      />
    );
  };
  const section = (title: string, list: ListedWeekend[]): ReactElement | false =>
    list.length > 0 && (
      <>
        <SectionHeading small title={title} />
        <RowGroup>{list.map(row)}</RowGroup>
      </>
    );

  return (
    <>
      {section(
        'Coming up',
        weekends.filter((weekend) => !isPast(weekend)),
      )}
      {section('Past', weekends.filter(isPast).reverse())}
    </>
  );
}
