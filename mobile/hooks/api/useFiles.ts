import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useOwnScope, useScope } from '@/hooks/session/useScope';
import { ApiError } from '@/lib/api/errors';
import type { UploadFile } from '@/lib/api/multipart';
import { openFile } from '@/lib/files/savedFiles';
import type { QueueEntry } from '@/lib/queue/types';
import { runtime } from '@/lib/runtime';
import type { Scope } from '@/store/scope';
import { cacheKey, travelKeys } from '@/lib/query/travelKeys';

/** With `list`, a file of the person on screen, which is kept. Without, one that the office looks at, which is not. */
export type FileSource = { fileUrl: string; mime: string; list?: string } | { unsent: QueueEntry };

export async function unsentFile(entry: QueueEntry): Promise<UploadFile> {
  const bytes = await runtime.queue.photo(entry);
  if (!entry.photo || !bytes) throw new ApiError(404, 'photoLost', 'The photo is no longer on this phone.');
  return { ...entry.photo, bytes };
}

async function load(source: FileSource, onScreen: Scope, own: Scope): Promise<UploadFile> {
  if ('unsent' in source) return unsentFile(source.unsent);
  const { fileUrl, mime, list } = source;
  const bytes = await (list ? openFile(runtime, onScreen, list, fileUrl) : runtime.api(own).bytes(fileUrl));
  return { bytes, mime, name: '' };
}

/** For sending a file again with a new record. */
export function useFileLoader(): (source: FileSource) => Promise<UploadFile> {
  const [onScreen, own] = [useScope(), useOwnScope()];
  return async (source) => ({ ...(await load(source, onScreen, own)), name: 'file' });
}

export function useFile(source: FileSource): UseQueryResult<UploadFile> {
  const onScreen = useScope();
  const own = useOwnScope();
  return useQuery({
    queryKey: cacheKey(onScreen, travelKeys.file('unsent' in source ? source.unsent.id : source.fileUrl)),
    // A file never changes, so a refresh must not fetch or draw it again.
    queryFn: ({ client, queryKey }) =>
      client.getQueryData<UploadFile>(queryKey) ?? load(source, onScreen, own),
    gcTime: 0,
  });
}
