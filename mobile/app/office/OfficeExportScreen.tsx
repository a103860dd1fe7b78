import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PlanFrame } from '@/components/office/drafts/PlanFrame';
import { ExportDesk } from '@/components/office/imports/ExportDesk';

export default function OfficeExportScreen({
  route,
}: StaticScreenProps<{ weekendId: string }>): ReactElement {
  return (
    <PlanFrame weekendId={route.params.weekendId} title="Export sheets" width="desk">
      {(office) => <ExportDesk office={office} />}
    </PlanFrame>
  );
}
