import type { ReactElement } from 'react';
import { AppText } from '@/components/core';
import { airportByText } from '@/lib/itinerary/edges';
import type { PlanLine } from '@/lib/itinerary/planLines';

interface Props {
  line: PlanLine;
  nowMs: number;
  onHero?: boolean;
}

export function AirportBy({ line, nowMs, onHero = false }: Props): ReactElement | null {
  const text = airportByText(line, nowMs);
  if (!text) return null;
  return (
    <AppText variant={onHero ? 'strong' : 'noteStrong'} tone={onHero ? 'onHero' : 'ink'}>
      {text}
    </AppText>
  );
}
