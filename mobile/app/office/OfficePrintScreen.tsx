import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PlanFrame } from '@/components/office/drafts/PlanFrame';
import { PrintDesk } from '@/components/office/handouts/PrintDesk';

export default function OfficePrintScreen({ route }: StaticScreenProps<{ weekendId: string }>): ReactElement {
  return (
    <PlanFrame weekendId={route.params.weekendId} title="Print pages" width="desk">
      {(office) => <PrintDesk office={office} />}
    </PlanFrame>
  );
}
