import type { PaperFields, PaperRequest } from '@crew-travel/contract/paperwork/papers';
import type { QueueEntry } from '@/lib/queue/types';

/** The open requests that no paper waiting on this phone answers. */
export function outstandingOf(requests: PaperRequest[], queued: QueueEntry<PaperFields>[]): PaperRequest[] {
  const isAnswered = (id: string) =>
    queued.some(({ payload, refusal }) => payload.requestId === id && !refusal);
  return requests.filter(({ id, state }) => state === 'open' && !isAnswered(id));
}
