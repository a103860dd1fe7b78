import type {
  NewPaperRequest,
  Paper,
  PaperFields,
  PaperRequest,
  PaperReview,
} from '@crew-travel/contract/paperwork/papers';
import { travelKeys } from '@/lib/query/travelKeys';
import { useOfficeAction, useOnlineWrite, useQueue } from './useWrite';
import type { UploadFile } from '@/lib/api/multipart';
import { travelPaths } from '@/lib/api/travelPaths';
import { postEach } from '@/lib/office/postEach';
import { outstandingOf } from '@/lib/paperwork/outstanding';
import { paperKind } from '@/lib/paperwork/queueKinds';
import type { QueueEntry } from '@/store/slices/queueSlice';
import { unsentFile } from './useFiles';
import { useOfficeRead, useStoredRead, type Read } from './useRead';

export interface Papers {
  held: Read<Paper[]>;
  requests: Read<PaperRequest[]>;
  unsent: QueueEntry<PaperFields>[];
  /** Open requests that no paper on this phone answers yet. */
  outstanding: PaperRequest[];
  /** With `refused`, takes that entry's place, and its photo if there is no new one. */
  submit(fields: PaperFields, photo: UploadFile | undefined, refused?: QueueEntry): Promise<void>;
}

export function usePapers(): Papers {
  const held = useStoredRead(travelKeys.ownPapers);
  const requests = useStoredRead(travelKeys.ownPaperRequests);
  const { entries, add, discard } = useQueue(paperKind);
  return {
    held,
    requests,
    unsent: entries.filter(({ id }) => !held.data?.some(({ clientId }) => clientId === id)),
    outstanding: outstandingOf(requests.data ?? [], entries),
    async submit(fields, photo, refused) {
      await add(fields, { photo: photo ?? (refused && (await unsentFile(refused))) });
      if (refused) await discard(refused.id);
    },
  };
}

/** For its owner, their manager and the office alike. */
export function usePaperRemoval(): (paperId: string) => Promise<unknown> {
  const settings = { acting: true, refresh: [travelKeys.papers] };
  return useOnlineWrite((api, paperId: string) => api.delete(travelPaths.papers.one(paperId)), settings)
    .mutateAsync;
}

export function useTeamPapers(): Read<Paper[]> {
  return useOfficeRead(travelKeys.papers);
}

export function usePaperRequests(): Read<PaperRequest[]> {
  return useOfficeRead(travelKeys.paperRequests);
}

export interface PaperWrites {
  request(requests: NewPaperRequest[]): Promise<unknown>;
  cancel(requestId: string): Promise<unknown>;
  tie(requestId: string, paperId: string): Promise<unknown>;
  review(paperId: string, review: PaperReview): Promise<unknown>;
}

export function usePaperWrites(): PaperWrites {
  const { write, run } = useOfficeAction(travelKeys.papers);
  return {
    request: (requests) => write((api) => postEach(api, travelPaths.papers.requests, requests)),
    cancel: (requestId) => write((api) => api.post(travelPaths.papers.cancel(requestId))),
    tie: (requestId, paperId) => run((api) => api.post(travelPaths.papers.fulfil(requestId), { paperId })),
    review: (paperId, review) => write((api) => api.post(travelPaths.papers.review(paperId), review)),
  };
}
