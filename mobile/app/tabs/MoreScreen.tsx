import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow, RowGroup, StatusChip } from '@/components/core';
import { TabFrame } from '@/components/shell/TabFrame';
import { useClaims } from '@/hooks/api/useClaims';
import { usePapers } from '@/hooks/api/usePapers';

export default function MoreScreen(): ReactElement {
  const navigation = useNavigation();
  const needed = usePapers().outstanding.length;
  const unsent = useClaims().lines.filter((line) => line.unsent.length > 0).length;
  return (
    <TabFrame title="More">
      <RowGroup>
        <ListRow
          icon="id-card"
          title="Papers"
          detail="Passport, visas, licences"
          trailing={needed > 0 && <StatusChip tone="amber" label={`${needed} needed`} />}
          onPress={() => navigation.navigate('Papers')}
        />
        <ListRow
          icon="receipt"
          title="Expenses"
          detail="Receipts and claims"
          trailing={unsent > 0 && <StatusChip tone="amber" label={`${unsent} unsent`} />}
          onPress={() => navigation.navigate('Expenses')}
        />
      </RowGroup>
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
