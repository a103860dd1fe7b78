import type { Upload } from '@crew-travel/contract/common/uploads';
import type { NewDocument, TravelDocument } from '@crew-travel/contract/paperwork/documents';
import { useQuery } from '@tanstack/react-query';
import { useScope } from '@/hooks/session/useScope';
import type { UploadFile } from '@/lib/api/multipart';
import { travelPaths } from '@/lib/api/travelPaths';
import { saveFiles } from '@/lib/files/savedFiles';
import { postEach } from '@/lib/office/postEach';
import { runtime } from '@/lib/runtime';
import type { Scope } from '@/store/scope';
import { cacheKey, travelKeys } from '@/lib/query/travelKeys';
import { useOfficeAction } from './useWrite';
import { useOfficeRead, useRead, type Read } from './useRead';

const isPass = ({ category }: TravelDocument): number => Number(category === 'boardingPass');

export function useDocuments(scope: Scope, weekendId: string): Read<TravelDocument[]> {
  return useRead({ scope, key: travelKeys.ownDocuments(weekendId), stored: true });
}

/** Fetches a weekend's files ahead, and says when all are on this device. Any refresh tries the missing again. */
export function useFilesAhead(scope: Scope, weekendId: string): boolean {
  const list = travelKeys.ownDocuments(weekendId);
  const { data, saved } = useDocuments(scope, weekendId);
  // On a weak connection a pass must not wait behind a hotel's brochure.
  const fileUrls = [...(data ?? [])]
    .sort((one, other) => isPass(other) - isPass(one))
    .map(({ fileUrl }) => fileUrl);
  const files = useQuery({
    queryKey: cacheKey(scope, list, 'files', fileUrls),
    queryFn: () => saveFiles(runtime, scope, list.path, fileUrls),
    enabled: saved && fileUrls.length > 0,
    refetchInterval: ({ state }) => (state.data ? false : 60_000),
  });
  return saved && (fileUrls.length === 0 || files.data === true);
}

/** Whether every document of the weekend is stored on this device. */
export function useDocumentsSaved(weekendId: string): boolean {
  return useFilesAhead(useScope(), weekendId);
}

interface Handout {
  file: UploadFile;
  /** One for each person who gets the file. */
  documents: Omit<NewDocument, 'fileUrl'>[];
}

export interface DocumentActions {
  give(handout: Handout): Promise<unknown>;
  remove(documentId: string): Promise<unknown>;
}

export function useDocumentActions(weekendId: string): DocumentActions {
  const list = travelKeys.documents(weekendId);
  const { write } = useOfficeAction(list);
  return {
    give: ({ file, documents }) =>
      write(async (api) => {
        const { fileUrl } = await api.upload<Upload>(travelPaths.uploads, file);
        await postEach(
          api,
          list.path,
          documents.map((document) => ({ ...document, fileUrl })),
        );
      }),
    remove: (id) => write((api) => api.delete(travelPaths.documents.one(weekendId, id))),
  };
}

export function useWeekendDocuments(weekendId: string): Read<TravelDocument[]> {
  return useOfficeRead(travelKeys.documents(weekendId));
}
