import { FORMER_MEMBER } from '@crew-travel/contract/common/protocol';
import { journeyOf, type CrewJourney } from '@crew-travel/contract/journey/journey';
import { stepOf, type Step } from '@crew-travel/contract/journey/steps';
import { toInstant } from '@crew-travel/contract/time/time';
import type { Difference } from '@crew-travel/contract/plan/differences';
import { differencesIn } from '@crew-travel/contract/trip/changeWords';
import { netChanges } from '@crew-travel/contract/trip/entryChanges';
import { inItineraryOrder } from '@crew-travel/contract/trip/personalPlan';
import type { EntryChange, ItineraryItem, Trip } from '@crew-travel/contract/trip/trip';
import { dateText, hourText } from '../time/formats';

export type Mark = 'new' | 'changed' | 'cancelled';

/** An item as the screens show it: with its weekend, and what has changed about it. */
export interface PlanLine extends ItineraryItem {
  weekendName: string;
  weekendZone: string;
  /** Its expected times, and what is broken about it. */
  step: Step<ItineraryItem>;
  /** What waits for "Got it". */
  change: EntryChange | null;
  mark: Mark | null;
  differences: Difference[];
}

/** Taken off the plan by the office, or cancelled by the airline. */
export function isCalledOff({ mark, flightStatus }: PlanLine): boolean {
  return mark === 'cancelled' || flightStatus?.status === 'cancelled';
}

function markOf(change: EntryChange | undefined): Mark | null {
  if (!change) return null;
  return change.after ? (change.before ? 'changed' : 'new') : 'cancelled';
}

/** A trip's items in order, with the cancelled ones and any change of car among them until they are acknowledged. */
export function planLines(
  trip: Trip,
  acknowledged: number,
  journey: Pick<CrewJourney<ItineraryItem>, 'steps'> = journeyOf([trip]),
): PlanLine[] {
  const { weekend, changeLog, names } = trip;
  const changes = new Map(netChanges(changeLog, acknowledged).map((change) => [change.itemId, change]));
  const wording = { nameOf: (id: string) => names[id] ?? FORMER_MEMBER, date: dateText, clock: hourText };
  const gone = { weekendId: weekend.id, assigneeIds: [], companions: [], flightStatus: null, version: 0 };
  const unlisted = [...changes.values()].flatMap(({ before, after }): ItineraryItem[] => {
    const entry = after ? after.car && after : before;
    return entry ? [{ ...entry, ...gone, updatedAt: entry.startAt }] : [];
  });
  const standing = journey.steps.filter((step) => step.weekend === weekend);
  const lines = [...standing, ...unlisted.map((item) => stepOf(item, weekend))].map((step): PlanLine => {
    const { item } = step;
    const change = changes.get(item.id);
    return {
      ...item,
      step,
      // A check-in has no time of its own to keep: it follows the arrival, however late.
      dueAt:
        item.type === 'hotel' && step.startMs > step.plannedStartMs ? toInstant(step.startMs) : item.dueAt,
      weekendName: weekend.name,
      weekendZone: weekend.timezone,
      change: change ?? null,
      mark: markOf(change),
      differences: change ? differencesIn(change, wording) : [],
    };
  });
  return lines.sort(inItineraryOrder);
}
