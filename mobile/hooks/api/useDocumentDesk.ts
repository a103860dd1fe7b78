import type { NewDocument } from '@crew-travel/contract/documents';
import type { Upload } from '@crew-travel/contract/uploads';
import type { UploadFile } from '@/lib/api/multipart';
import { documentPaths, UPLOADS_PATH } from '@/lib/api/paths/papers';
import { useOnlineWrite } from './useOnlineWrite';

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
  const give = useOnlineWrite(
    async (api, { file, documents }: Handout) => {
      const { fileUrl } = await api.upload<Upload>(UPLOADS_PATH, file);
      for (const document of documents) await api.post(list, { ...document, fileUrl });
    },
    { refresh: [list] },
  );
  const remove = useOnlineWrite((api, id: string) => api.delete(documentPaths.one(weekendId, id)), {
    refresh: [list],
  });
  return { give: give.mutateAsync, remove: remove.mutateAsync };
}
