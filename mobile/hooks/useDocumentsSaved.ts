import { useFilesAhead } from './api/useDocuments';
import { useScope } from './useScope';

/** Whether every document of the weekend is stored on this device. */
export function useDocumentsSaved(weekendId: string): boolean {
  return useFilesAhead(useScope(), weekendId);
}
