import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow, RowGroup } from '@/components/core';
import { PaperworkRows } from '@/components/papers/PaperworkRows';
import { TabFrame } from '@/components/shell/TabFrame';
import { useWeekendId } from '@/hooks/navigation/useWeekendId';

export default function MoreScreen(): ReactElement {
  const navigation = useNavigation();
  const weekendId = useWeekendId();
  return (
    <TabFrame title="More">
      <RowGroup>
        <ListRow
          icon="people"
          title="Who’s here"
          detail="The travel party, by group"
          onPress={() => navigation.navigate('Party', { weekendId })}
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
