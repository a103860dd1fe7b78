import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/core';
import { FlightFindings } from '@/components/office/flights/FlightFindings';
import { FlightRemedies } from '@/components/office/flights/FlightRemedies';
import { FlightSummary } from '@/components/office/flights/FlightSummary';
import { StatusEditor } from '@/components/office/flights/StatusEditor';
import { PlanFrame } from '@/components/office/drafts/PlanFrame';

export default function OfficeFlightStatusScreen({
  route,
}: StaticScreenProps<{ weekendId: string; itemId: string }>): ReactElement {
  const { weekendId, itemId } = route.params;
  return (
    <PlanFrame weekendId={weekendId} title="Flight status">
      {(office) => {
        const { live, flightStatusByItem } = office;
        const item = live.items.find(({ id, type }) => id === itemId && type === 'flight');
        return item ? (
          <>
            <FlightSummary item={item} status={flightStatusByItem[itemId]} />
            <FlightRemedies office={office} item={item} />
            <FlightFindings office={office} itemId={itemId} />
            <StatusEditor
              key={itemId}
              weekendId={weekendId}
              item={item}
              status={flightStatusByItem[itemId]}
            />
          </>
        ) : (
          <EmptyState
            icon="airplane"
            title="This flight is not in the live plan"
            message="It has been removed, or is still in a draft. Publish the draft to give it a status."
          />
        );
      }}
    </PlanFrame>
  );
}
