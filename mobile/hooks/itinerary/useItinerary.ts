import { nextUp, type NextUp } from '@crew-travel/contract/journey/nextUp';
import type { Trip } from '@crew-travel/contract/trip/trip';
import { useMemo } from 'react';
import { errorWords } from '@/lib/api/errors';
import { showToast } from '@/lib/feedback/toast';
import { planLines, type PlanLine } from '@/lib/itinerary/planLines';
import { acknowledgedRevision, receiptKind } from '@/lib/trips/receipts';
import { useTripsAhead } from '@/hooks/api/useTrips';
import { useNow } from '@/hooks/ui/useNow';
import { useQueue } from '@/hooks/api/useWrite';

/** The revision of a weekend that has been acknowledged, counting a "Got it" that is still queued. */
export function useAcknowledged(): (weekendId: string, onServer: number) => number {
  const { entries } = useQueue(receiptKind);
  return (weekendId, onServer) => acknowledgedRevision(weekendId, onServer, entries);
}

export function useItinerary(trip: Trip): { lines: PlanLine[]; acknowledged: number; acknowledge(): void } {
  const { add } = useQueue(receiptKind);
  const acknowledged = useAcknowledged()(trip.weekend.id, trip.acknowledgedRevision);
  return {
    lines: useMemo(() => planLines(trip, acknowledged), [trip, acknowledged]),
    acknowledged,
    acknowledge() {
      // The revision on screen, so that one which arrives a moment later is not acknowledged unseen.
      const receipt = { weekendId: trip.weekend.id, revision: trip.revision, acknowledged: true };
      add(receipt).catch((error: unknown) => showToast({ tone: 'error', message: errorWords(error) }));
    },
  };
}

/** Next up across the weekends under way and to come, and the one on screen. */
export function useNextUp(onScreen?: Trip): NextUp<PlanLine> | null {
  const ahead = useTripsAhead();
  const acknowledged = useAcknowledged();
  const others = ahead.filter(({ weekend }) => weekend.id !== onScreen?.weekend.id);
  const standing = [...others, ...(onScreen ? [onScreen] : [])]
    .flatMap((trip) => planLines(trip, acknowledged(trip.weekend.id, trip.acknowledgedRevision)))
    .filter(({ mark }) => mark !== 'cancelled');
  return nextUp(standing, useNow());
}
