import type { FlightStatus } from '@crew-travel/contract/flights/flightStatus';
import type { PlanItem } from '@crew-travel/contract/plan/plan';
import type { ReactElement } from 'react';
import { StatusChip } from '@/components/core';
import { useNow } from '@/hooks/ui/useNow';
import { planBadge } from '@/lib/flights/planBadge';

export interface Marks {
  inDraft?: 'new' | 'edited';
  flight?: FlightStatus;
}

export function isDisrupted(flight: FlightStatus | undefined): boolean {
  return flight?.status === 'delayed' || flight?.status === 'cancelled';
}

export function ItemMarks({ inDraft, flight, item }: Marks & { item: PlanItem }): ReactElement {
  const { label, tone } = planBadge(item, flight, useNow());
  return (
    <>
      {inDraft && <StatusChip tone="amber" label={inDraft === 'new' ? 'Draft: new' : 'Draft: edited'} />}
      {isDisrupted(flight) && <StatusChip label={label} tone={tone} />}
    </>
  );
}
