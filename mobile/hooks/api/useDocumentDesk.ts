import type { NewDocument, TravelDocument } from '@crew-travel/contract/paperwork/documents';
import type { Upload } from '@crew-travel/contract/common/uploads';
import type { UploadFile } from '@/lib/api/multipart';
import { documentPaths, UPLOADS_PATH } from '@/lib/api/paths/papers';
import { postEach } from '@/lib/office/postEach';
import { useOfficeAction } from './useOfficeAction';
import { useOfficeRead } from './useOfficeRead';
import type { Read } from './useRead';

interface Handout {
  file: UploadFile;
  /** One for each person who gets the file. */
  documents: Omit<NewDocument, 'fileUrl'>[];
}

export interface DocumentDesk {
  give(handout: Handout): Promise<unknown>;
  remove(documentId: string): Promise<unknown>;
}

export function useDocumentDesk(weekendId: string): DocumentDesk {
  const list = documentPaths.all(weekendId);
  const { write } = useOfficeAction(list);
  return {
    give: ({ file, documents }) =>
      write(async (api) => {
        const { fileUrl } = await api.upload<Upload>(UPLOADS_PATH, file);
        await postEach(
          api,
          list,
          documents.map((document) => ({ ...document, fileUrl })),
        );
      }),
    remove: (id) => write((api) => api.delete(documentPaths.one(weekendId, id))),
  };
}

export function useWeekendDocuments(weekendId: string): Read<TravelDocument[]> {
  return useOfficeRead(documentPaths.all(weekendId));
}
