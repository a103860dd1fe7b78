import { journeyOf } from '@crew-travel/contract/journey/journey';
import { nextUp } from '@crew-travel/contract/journey/nextUp';
import { endOf, endZoneOf, isFlight, overAt, type Step } from '@crew-travel/contract/journey/steps';
import { toInstant } from '@crew-travel/contract/time/time';
import { useMemo } from 'react';
import { useTripsAhead } from '@/hooks/api/useTrips';
import { useOwnScope } from '@/hooks/session/useScope';
import { useNow } from '@/hooks/ui/useNow';
import { instantText } from '@/lib/time/formats';
import { troubleNotes, type TroubleNote } from '@/lib/trips/troubleNotes';

export interface NextStep {
  step: { title: string; when: string } | null;
  troubles: TroubleNote[];
}

function whenText(step: Step, nowMs: number): string {
  const isInTheAir = isFlight(step) && step.startMs <= nowMs && step.endMs !== null && !step.awaitsNews;
  return isInTheAir
    ? `Lands ${instantText(toInstant(endOf(step)), endZoneOf(step))}`
    : instantText(toInstant(step.startMs), step.item.startZone);
}

/** Where a driver is due next or, given null, the account itself, and what is wrong with the journey ahead. */
export function useNextStep(actingAs: string | null): NextStep {
  const trips = useTripsAhead({ ...useOwnScope(), actingAs });
  const nowMs = useNow();
  const journey = useMemo(() => journeyOf(trips), [trips]);
  // A lost flight is told as trouble, so it never stands as the next step.
  const found = nextUp(journey, nowMs, () => true);
  const step = found?.now && isFlight(found.now) ? found.now : found?.lead;
  return {
    step: step ? { title: step.item.title, when: whenText(step, nowMs) } : null,
    troubles: troubleNotes(journey.steps.filter((ahead) => overAt(ahead) > nowMs)),
  };
}
