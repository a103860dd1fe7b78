import type { Paper, PaperFields, PaperRequest } from '@crew-travel/contract/paperwork/papers';
import type { QueueEntry } from '@/lib/queue/types';

/** The open requests that no paper waiting on this phone answers. */
export function outstandingOf(requests: PaperRequest[], queued: QueueEntry<PaperFields>[]): PaperRequest[] {
  const isAnswered = (id: string) =>
    queued.some(({ payload, refusal }) => payload.requestId === id && !refusal);
  return requests.filter(({ id, state }) => state === 'open' && !isAnswered(id));
}

/** Of papers listed newest first, the one whose rejection reopened a request, unless that is in doubt. */
export function rejectedFor(request: PaperRequest, papers: Paper[]): Paper | undefined {
  const tries = papers.filter(
    ({ type, rejectReason }) =>
      rejectReason && type === request.type && rejectReason === request.rejectReason,
  );
  return tries.every(({ country }) => country === tries[0]?.country) ? tries[0] : undefined;
}
