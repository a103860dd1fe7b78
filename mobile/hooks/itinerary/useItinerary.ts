import { journeyOf, type Journey } from '@crew-travel/contract/journey/journey';
import { nextUp, type NextUp } from '@crew-travel/contract/journey/nextUp';
import type { Step } from '@crew-travel/contract/journey/steps';
import type { ItineraryItem, Trip } from '@crew-travel/contract/trip/trip';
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

/** The journey of the person on screen, across the weekends under way and to come, and the one on screen. */
export function useJourney(onScreen?: Trip): { trips: Trip[]; journey: Journey<ItineraryItem> } {
  const ahead = useTripsAhead();
  return useMemo(() => {
    const others = ahead.filter(({ weekend }) => weekend.id !== onScreen?.weekend.id);
    const trips = onScreen ? [...others, onScreen] : others;
    return { trips, journey: journeyOf(trips) };
  }, [ahead, onScreen]);
}

export function useItinerary(trip: Trip): { lines: PlanLine[]; acknowledged: number; acknowledge(): void } {
  const { add } = useQueue(receiptKind);
  const acknowledged = useAcknowledged()(trip.weekend.id, trip.acknowledgedRevision);
  const { journey } = useJourney(trip);
  return {
    lines: useMemo(() => planLines(trip, acknowledged, journey), [trip, acknowledged, journey]),
    acknowledged,
    acknowledge() {
      // The revision on screen, so that one which arrives a moment later is not acknowledged unseen.
      const receipt = { weekendId: trip.weekend.id, revision: trip.revision, acknowledged: true };
      add(receipt).catch((error: unknown) => showToast({ tone: 'error', message: errorWords(error) }));
    },
  };
}

export function useNextUp(onScreen?: Trip): NextUp<PlanLine> | null {
  const { trips, journey } = useJourney(onScreen);
  const acknowledged = useAcknowledged();
  const found = nextUp(journey, useNow());
  if (!found) return null;

  const steps = [found.lead, ...found.beneath];
  const lines = trips
    .filter((trip) => steps.some(({ weekend }) => weekend === trip.weekend))
    .flatMap((trip) => planLines(trip, acknowledged(trip.weekend.id, trip.acknowledgedRevision), journey));
  const lineOf = (step: Step | null): PlanLine | null => lines.find((line) => line.step === step) ?? null;
  const [lead, ...beneath] = steps.flatMap((step) => lineOf(step) ?? []);
  return lead ? { lead, beneath, now: lineOf(found.now), next: lineOf(found.next) } : null;
}
