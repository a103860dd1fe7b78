import type { Paper, PaperFields, PaperRequest } from '@crew-travel/contract/paperwork/papers';
import type { UploadFile } from '@/lib/api/multipart';
import { paperPaths } from '@/lib/api/paths/papers';
import { outstandingOf } from '@/lib/paperwork/outstanding';
import { paperKind } from '@/lib/paperwork/queueKinds';
import type { QueueEntry } from '@/store/slices/queueSlice';
import { useQueue } from '../useQueue';
import { unsentFile } from './useFile';
import type { Read } from './useRead';
import { useStoredRead } from './useStoredRead';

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
  const held = useStoredRead<Paper[]>(paperPaths.own);
  const requests = useStoredRead<PaperRequest[]>(paperPaths.ownRequests);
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
