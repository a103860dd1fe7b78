import type { PlanReceipt } from '@crew-travel/contract/trip/trip';
import { queryKeys } from '@/lib/query/queryKeys';
import { isRefusal } from '../api/errors';
import { endpoints } from '@/lib/api/endpoints';
import type { QueueEntry, QueueKind } from '../queue/types';

export interface Receipt extends PlanReceipt {
  weekendId: string;
}

/** Tells the server which revision this phone holds and, after "Got it", which was acknowledged. */
export const receiptKind: QueueKind<Receipt, void> = {
  name: 'receipt',
  async send({ payload: { weekendId, ...receipt } }, { api }) {
    try {
      await api.post(endpoints.weekends.receipts(weekendId), receipt);
    } catch (error) {
      // Refused means that the weekend or revision is gone, and nobody could do anything about that.
      if (!isRefusal(error)) throw error;
    }
  },
  async delivered(_, { payload: { weekendId, revision, acknowledged } }, { reads, scope }) {
    if (!acknowledged) return;
    const key = queryKeys.trip(weekendId);
    await reads.update(scope, key, (trip) => ({
      ...trip,
      acknowledgedRevision: Math.max(trip.acknowledgedRevision, revision),
    }));
    await reads.refresh(key, queryKeys.weekends);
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
