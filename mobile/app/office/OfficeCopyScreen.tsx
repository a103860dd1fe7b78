import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PlanFrame } from '@/components/office/PlanFrame';
import { CopyForm } from '@/components/weekendTools/CopyForm';

export default function OfficeCopyScreen({ route }: StaticScreenProps<{ weekendId: string }>): ReactElement {
  return (
    <PlanFrame weekendId={route.params.weekendId} title="Copy this weekend">
      {({ live }) => <CopyForm source={live.weekend} />}
    </PlanFrame>
  );
}
