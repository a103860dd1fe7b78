import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow, RowGroup } from '@/components/core';
import { PaperworkRows } from '@/components/papers/PaperworkRows';
import { TabFrame } from '@/components/shell/TabFrame';

export default function MoreScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <TabFrame title="More">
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
