import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow, RowGroup } from '@/components/core';
import { PaperworkRows } from '@/components/papers/PaperworkRows';
import { TabFrame } from '@/components/shell/TabFrame';
import { usePrint } from '@/hooks/api/useHandouts';
import { useWeekendId } from '@/hooks/navigation/useWeekendId';
import { useScope } from '@/hooks/session/useScope';
import { travelPaths } from '@/lib/api/travelPaths';

export default function MoreScreen(): ReactElement {
  const navigation = useNavigation();
  const weekendId = useWeekendId();
  const { actingAs, accountId } = useScope();
  const print = usePrint({ acting: true });
  return (
    <TabFrame title="More">
      <RowGroup>
        <ListRow
          icon="people"
          title="Who’s here"
          detail="The travel party, by group"
          onPress={() => navigation.navigate('Party', { weekendId })}
        />
        <ListRow
          icon="print"
          title="Print the itinerary"
          detail="Or save it as a PDF"
          onPress={() => print(travelPaths.handouts.person(weekendId, actingAs ?? accountId))}
        />
      </RowGroup>
      <PaperworkRows />
      <RowGroup>
        <ListRow
          icon="calendar"
          title="Reminders and calendar"
          onPress={() => navigation.navigate('Alerts')}
        />
        <ListRow icon="settings" title="Settings" onPress={() => navigation.navigate('Settings')} />
      </RowGroup>
    </TabFrame>
  );
}
