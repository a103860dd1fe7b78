import { countedPeople } from '@crew-travel/contract/text/counts';
import { dotted } from '@crew-travel/contract/text/dotted';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { WeekendReadState } from '@/components/acting/WeekendReadState';
import { ScreenFrame } from '@/components/core';
import { PartyList } from '@/components/party/PartyList';
import { ConnectionNotice } from '@/components/shell/ConnectionNotice';
import { useParty } from '@/hooks/api/useParty';
import { useWeekends } from '@/hooks/api/useWeekends';
import { WeekendIdContext } from '@/hooks/navigation/useWeekendId';

export default function PartyScreen({ route }: StaticScreenProps<{ weekendId: string }>): ReactElement {
  const { weekendId } = route.params;
  const weekend = useWeekends().data?.find(({ id }) => id === weekendId);
  const read = useParty(weekendId);
  return (
    <WeekendIdContext value={weekendId}>
      <ScreenFrame
        label={dotted(weekend?.name, read.data && countedPeople(read.data.length))}
        title="Who’s here"
        banner={<ConnectionNotice updatedAt={read.updatedAt} zone={weekend?.timezone} />}
      >
        <WeekendReadState read={read} />
        {read.data && <PartyList party={read.data} />}
      </ScreenFrame>
    </WeekendIdContext>
  );
}
