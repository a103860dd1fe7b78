import type { HistoryEntry } from '@crew-travel/contract/planChanges';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ChangeSheet } from '@/components/history/ChangeSheet';
import { HistoryPage } from '@/components/history/HistoryPage';
import { PlanFrame } from '@/components/office/PlanFrame';

export default function OfficeHistoryScreen({
  route,
}: StaticScreenProps<{ weekendId: string }>): ReactElement {
  const [opened, setOpened] = useState<HistoryEntry | null>(null);
  return (
    <PlanFrame weekendId={route.params.weekendId} title="Plan history" width="desk">
      {(office) => (
        <>
          <HistoryPage office={office} onOpen={setOpened} />
          {opened && <ChangeSheet office={office} entry={opened} onClose={() => setOpened(null)} />}
        </>
      )}
    </PlanFrame>
  );
}
