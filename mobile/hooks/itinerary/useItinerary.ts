import { journeyOf, type CrewJourney } from '@crew-travel/contract/journey/journey';
import { nextUp, type NextUp } from '@crew-travel/contract/journey/nextUp';
import type { Step } from '@crew-travel/contract/journey/steps';
import { netChanges } from '@crew-travel/contract/trip/entryChanges';
import type { ItineraryItem, Trip } from '@crew-travel/contract/trip/trip';
import { useMemo } from 'react';
import { errorWords } from '@/lib/api/errors';
import { showToast } from '@/lib/feedback/toast';
import { planLines, type PlanLine } from '@/lib/itinerary/planLines';
import { acknowledgedRevision, receiptKind, withQueuedReceipts } from '@/lib/trips/receipts';
import { useTripsAhead } from '@/hooks/api/useTrips';
import { useNow } from '@/hooks/ui/useNow';
import { useQueue } from '@/hooks/api/useWrite';

export interface Travel {
  trips: Trip[];
  journey: CrewJourney<ItineraryItem>;
}

/** The journey of the person on screen, across the weekends under way and to come, and the one on screen. */
export function useJourney(onScreen?: Trip): Travel {
  const ahead = useTripsAhead();
  return useMemo(() => {
    const others = ahead.filter(({ weekend }) => weekend.id !== onScreen?.weekend.id);
    const trips = onScreen ? [...others, onScreen] : others;
    return { trips, journey: journeyOf(trips) };
  }, [ahead, onScreen]);
}

export interface OwnItinerary {
  lines: PlanLine[];
  /** Changes to their car, which are told with the rest but have no place in a day. */
  carChanges: PlanLine[];
  travel: Travel;
  acknowledged: number;
  acknowledge(): void;
}

export function useItinerary(trip: Trip): OwnItinerary {
  const { add, entries } = useQueue(receiptKind);
  const acknowledged = acknowledgedRevision(trip.weekend.id, trip.acknowledgedRevision, entries);
  const seen = useMemo(() => withQueuedReceipts(trip, entries), [trip, entries]);
  const travel = useJourney(trip);
  const { journey } = travel;
  const told = useMemo(() => {
    const all = planLines(seen, acknowledged, journey);
    return { lines: all.filter(({ car }) => !car), carChanges: all.filter(({ car }) => car) };
  }, [seen, acknowledged, journey]);
  return {
    ...told,
    travel,
    acknowledged,
    acknowledge() {
      // The revision on screen, so that one which arrives a moment later is not acknowledged unseen.
      const receipt = { weekendId: trip.weekend.id, revision: trip.revision, acknowledged: true };
      add(receipt).catch((error: unknown) => showToast({ tone: 'error', message: errorWords(error) }));
    },
  };
}

export function useNextUp({ trips: stored, journey }: Travel): NextUp<PlanLine> | null {
  const { entries } = useQueue(receiptKind);
  const trips = stored.map((trip) => withQueuedReceipts(trip, entries));
  // A missed connection is news for as long as the flight that causes it is.
  const isAcknowledged = ({ item, weekend, trouble }: Step): boolean => {
    const trip = trips.find((candidate) => candidate.weekend === weekend);
    const unseen = netChanges(trip?.changeLog ?? [], trip?.acknowledgedRevision);
    return (
      !unseen.some(({ itemId }) => itemId === item.id) && (!trouble?.cause || isAcknowledged(trouble.cause))
    );
  };
  const found = nextUp(journey, useNow(), isAcknowledged);
  if (!found) return null;

  const steps = [found.lead, ...found.beneath];
  const told = journey.steps.filter((step) => [...steps, found.now, found.next].includes(step));
  const lines = trips
    .filter((trip) => steps.some(({ weekend }) => weekend === trip.weekend))
    .flatMap((trip) => planLines(trip, trip.acknowledgedRevision, { steps: told }));
  const lineOf = (step: Step | null): PlanLine | null => lines.find((line) => line.step === step) ?? null;
  const [lead, ...beneath] = steps.flatMap((step) => lineOf(step) ?? []);
  return lead ? { lead, beneath, now: lineOf(found.now), next: lineOf(found.next) } : null;
}
