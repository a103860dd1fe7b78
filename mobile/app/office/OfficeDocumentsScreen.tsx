import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { DESK_FRAME } from '@/components/office/tables/deskFrame';
import { MainAction } from '@/components/office/tables/MainAction';
import { ReadGate } from '@/components/loading/ReadGate';
import { PlanFrame } from '@/components/office/drafts/PlanFrame';
import { DocumentForm } from '@/components/office/paperwork/DocumentForm';
import { DocumentTable } from '@/components/office/paperwork/DocumentTable';
import { useWeekendDocuments } from '@/hooks/api/useDocuments';

export default function OfficeDocumentsScreen({
  route,
}: StaticScreenProps<{ weekendId: string }>): ReactElement {
  const { weekendId } = route.params;
  const read = useWeekendDocuments(weekendId);
  const [adding, setAdding] = useState(false);
  return (
    <PlanFrame
      {...DESK_FRAME}
      weekendId={weekendId}
      title="Travel documents"
      actions={<MainAction icon="add" label="New document" onPress={() => setAdding(true)} />}
    >
      {(office) => (
        <>
          <ReadGate read={read}>
            {(documents) => <DocumentTable office={office} documents={documents} />}
          </ReadGate>
          {adding && (
            <DocumentForm weekendId={weekendId} items={office.live.items} onClose={() => setAdding(false)} />
          )}
        </>
      )}
    </PlanFrame>
  );
}
