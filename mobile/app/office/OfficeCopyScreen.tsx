import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PlanFrame } from '@/components/office/drafts/PlanFrame';
import { CopyForm } from '@/components/office/weekendTools/CopyForm';

export default function OfficeCopyScreen({ route }: StaticScreenProps<{ weekendId: string }>): ReactElement {
  return (
    <PlanFrame weekendId={route.params.weekendId} title="Copy this weekend">
      {({ live }) => <CopyForm source={live.weekend} />}
    </PlanFrame>
  );
}
