import type { PlanReceipt, Trip } from '@crew-travel/contract/trip/trip';
import { travelKeys } from '@/lib/query/travelKeys';
import { isRefusal } from '../api/errors';
import { travelPaths } from '@/lib/api/travelPaths';
import type { QueueEntry, QueueKind } from '../queue/types';

export interface Receipt extends PlanReceipt {
  weekendId: string;
}

function withHeld(trip: Trip, revisions: number[]): Trip {
  const changeLog = trip.changeLog.map((step) =>
    revisions.includes(step.revision) ? { ...step, shown: 'held' as const } : step,
  );
  return { ...trip, changeLog };
}

/** Tells the server which revision this phone holds and, after "Got it", which was acknowledged. */
export const receiptKind: QueueKind<Receipt, void> = {
  name: 'receipt',
  async send({ payload: { weekendId, ...receipt } }, { api }) {
    try {
      await api.post(travelPaths.weekends.receipts(weekendId), receipt);
    } catch (error) {
      // Refused means that the weekend or revision is gone, and nobody could do anything about that.
      if (!isRefusal(error)) throw error;
    }
  },
  async delivered(_, { payload: { weekendId, revision, acknowledged, inBackground } }, { reads, scope }) {
    const key = travelKeys.trip(weekendId);
    if (!acknowledged) {
      // A newer trip may have been fetched before the server knew of this receipt.
      const stored = await reads.peek(scope, key);
      if (stored && stored.revision > revision && !inBackground)
        await reads.update(scope, key, (trip) => withHeld(trip, [revision]));
      return;
    }
    await reads.update(scope, key, (trip) => ({
      ...trip,
      acknowledgedRevision: Math.max(trip.acknowledgedRevision, revision),
    }));
    await reads.refresh(key, travelKeys.weekends);
  },
};

/** A "Got it" counts at once, while it still waits in the queue. */
export function acknowledgedRevision(
  weekendId: string,
  onServer: number,
  queued: QueueEntry<Receipt>[],
): number {
  const waiting = queued.filter(({ payload }) => payload.weekendId === weekendId && payload.acknowledged);
  return Math.max(onServer, ...waiting.map(({ payload }) => payload.revision));
}

/** A trip as it will read once this phone's receipts have been sent. */
export function withQueuedReceipts(trip: Trip, queued: QueueEntry<Receipt>[]): Trip {
  const weekendId = trip.weekend.id;
  const own = queued.filter(({ payload }) => payload.weekendId === weekendId && !payload.inBackground);
  if (own.length === 0) return trip;
  return {
    ...withHeld(
      trip,
      own.map(({ payload }) => payload.revision),
    ),
    acknowledgedRevision: acknowledgedRevision(weekendId, trip.acknowledgedRevision, own),
  };
}
