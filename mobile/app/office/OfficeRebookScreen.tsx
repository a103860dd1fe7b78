import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/core';
import { PlanFrame } from '@/components/office/drafts/PlanFrame';
import { RebookDesk } from '@/components/office/mending/RebookDesk';

export default function OfficeRebookScreen({
  route,
}: StaticScreenProps<{ weekendId: string; itemId: string }>): ReactElement {
  const { weekendId, itemId } = route.params;
  return (
    <PlanFrame weekendId={weekendId} title="Rebook a flight" width="desk">
      {(office) => {
        const lost = office.plan.items.find(({ id, type }) => id === itemId && type === 'flight');
        return lost ? (
          <RebookDesk key={itemId} office={office} lost={lost} />
        ) : (
          <EmptyState
            icon="airplane"
            title="This flight is not in the plan"
            message="It has been removed. Go back to the board."
          />
        );
      }}
    </PlanFrame>
  );
}
