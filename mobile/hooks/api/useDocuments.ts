import type { TravelDocument } from '@crew-travel/contract/paperwork/documents';
import { useQuery } from '@tanstack/react-query';
import { documentPaths } from '@/lib/api/paths/papers';
import { saveFiles } from '@/lib/files/savedFiles';
import { scopedKey } from '@/lib/query/keys';
import { runtime } from '@/lib/runtime';
import type { Scope } from '@/store/scope';
import { useRead, type Read } from './useRead';

const isPass = ({ category }: TravelDocument): number => Number(category === 'boardingPass');

export function useDocuments(scope: Scope, weekendId: string): Read<TravelDocument[]> {
  return useRead({ scope, path: documentPaths.own(weekendId), stored: true });
}

/** Fetches a weekend's files ahead, and says when all are on this device. Any refresh tries the missing again. */
export function useFilesAhead(scope: Scope, weekendId: string): boolean {
  const list = documentPaths.own(weekendId);
  const { data, saved } = useDocuments(scope, weekendId);
  // On a weak connection a pass must not wait behind a hotel's brochure.
  const fileUrls = [...(data ?? [])]
    .sort((one, other) => isPass(other) - isPass(one))
    .map(({ fileUrl }) => fileUrl);
  const files = useQuery({
    queryKey: scopedKey(scope, list, 'files', fileUrls),
    queryFn: () => saveFiles(runtime, scope, list, fileUrls),
    enabled: saved && fileUrls.length > 0,
    refetchInterval: ({ state }) => (state.data ? false : 60_000),
  });
  return saved && (fileUrls.length === 0 || files.data === true);
}
