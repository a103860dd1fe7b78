import type { ListedWeekend } from '@crew-travel/contract/plan/weekends';
import { netChanges } from '@crew-travel/contract/trip/entryChanges';
import type { Trip } from '@crew-travel/contract/trip/trip';
import type { QueueEntry } from '../queue/types';
import { acknowledgedRevision, withQueuedReceipts, type Receipt } from './receipts';

/** The chips for what waits for "Got it", the gravest first. */
export const PLAN_NEWS = {
  flightCancelled: { label: 'Flight cancelled', tone: 'red' },
  changed: { label: 'Plan changed', tone: 'amber' },
  new: { label: 'New plan', tone: 'amber' },
} as const;
export type PlanNews = (typeof PLAN_NEWS)[keyof typeof PLAN_NEWS];

export function gravestNews(all: (PlanNews | undefined)[]): PlanNews | undefined {
  return Object.values(PLAN_NEWS).find((news) => all.includes(news));
}

/** Until the trip has caught up with the list, any newer revision counts as news. */
export function planNewsOf(
  weekend: ListedWeekend,
  stored: Trip | undefined,
  queued: QueueEntry<Receipt>[],
): PlanNews | undefined {
  const onServer = Math.max(weekend.acknowledgedRevision, stored?.acknowledgedRevision ?? 0);
  const acknowledged = acknowledgedRevision(weekend.id, onServer, queued);
  if (weekend.revision <= acknowledged) return undefined;

  const changes = stored ? netChanges(withQueuedReceipts(stored, queued).changeLog, acknowledged) : [];
  if (changes.length === 0 && stored && stored.revision >= weekend.revision) return undefined;
  if (changes.some(({ after }) => after?.flightNews?.status === 'cancelled'))
    return PLAN_NEWS.flightCancelled;
  const isChange = acknowledged > 0 || changes.some(({ before, after }) => before ?? after?.flightNews);
  return isChange ? PLAN_NEWS.changed : PLAN_NEWS.new;
}
