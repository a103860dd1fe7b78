import type { HistoryEntry } from '@crew-travel/contract/plan/planChanges';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ChangeDrawer } from '@/components/office/history/ChangeDrawer';
import { HistoryPage } from '@/components/office/history/HistoryPage';
import { PlanFrame } from '@/components/office/drafts/PlanFrame';

export default function OfficeHistoryScreen({
  route,
}: StaticScreenProps<{ weekendId: string }>): ReactElement {
  const [opened, setOpened] = useState<HistoryEntry | null>(null);
  return (
    <PlanFrame weekendId={route.params.weekendId} title="Plan history" width="desk">
      {(office) => (
        <>
          <HistoryPage office={office} onOpen={setOpened} />
          {opened && <ChangeDrawer office={office} entry={opened} onClose={() => setOpened(null)} />}
        </>
      )}
    </PlanFrame>
  );
}
