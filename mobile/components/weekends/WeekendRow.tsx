import type { Absence } from '@crew-travel/contract/journey/absences';
import type { ListedWeekend } from '@crew-travel/contract/plan/weekends';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { UnreadBadge } from '@/components/chat/UnreadBadge';
import { AppText, Cluster, ListRow, Note, StatusChip, type Status } from '@/components/core';
import { usePlanNews } from '@/hooks/itinerary/usePlanNews';
import { useScope } from '@/hooks/session/useScope';
import type { PlanNews } from '@/lib/trips/planNews';
import { dateText, dateWithYearText } from '@/lib/time/formats';
import { awayText } from '@/lib/trips/absenceWords';
import { space } from '@/theme';
import { DateTile } from './DateTile';

interface Props {
  weekend: ListedWeekend;
  past: boolean;
  /** The person's own dates, once they have left for it. */
  away: Absence | undefined;
  thisYear: string;
}

function chipOf(weekend: ListedWeekend, news: PlanNews | undefined): Status | null {
  if (weekend.withdrawn) return { label: 'Cancelled for you', tone: 'red' };
  if (news) return news;
  return weekend.inParty ? null : { label: 'Not travelling', tone: 'neutral' };
}

export function WeekendRow({ weekend, past, away, thisYear }: Props): ReactElement {
  const navigation = useNavigation();
  const { id, name, venue, startDate, endDate } = weekend;
  const [waiting] = usePlanNews([useScope()], id);
  const chip = past ? null : chipOf(weekend, waiting?.news);
  const format = startDate.startsWith(thisYear) ? dateText : dateWithYearText;

  return (
    <ListRow
      title={name}
      detail={venue}
      onPress={() => navigation.navigate('Weekend', { weekendId: id })}
      leading={<DateTile date={startDate} quiet={past} />}
    >
      <Note>{startDate === endDate ? format(startDate) : `${format(startDate)} – ${format(endDate)}`}</Note>
      {away && <AppText variant="noteStrong">{awayText(away)}</AppText>}
      <Cluster style={chip && styles.chips}>
        {chip && <StatusChip {...chip} />}
        <UnreadBadge weekendId={id} />
      </Cluster>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  chips: { paddingTop: space.xs },
});
