import type { FlightStatus } from '@crew-travel/contract/flightStatus';
import type { ReactElement } from 'react';
import { StatusChip } from '@/components/core';

export interface Marks {
  inDraft?: 'new' | 'edited';
  flightState?: FlightStatus['status'];
}

export function ItemMarks({ inDraft, flightState }: Marks): ReactElement {
  return (
    <>
      {inDraft && <StatusChip tone="amber" label={inDraft === 'new' ? 'Draft: new' : 'Draft: edited'} />}
      {flightState === 'delayed' && <StatusChip tone="amber" label="Delayed" />}
      {flightState === 'cancelled' && <StatusChip tone="red" label="Cancelled" />}
    </>
  );
}
