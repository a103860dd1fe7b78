import { SHEET_TYPES, type SheetFormat } from '@crew-travel/contract/sheetLimits';
import type { Params } from '@/lib/api/client';
import { errorWords } from '@/lib/api/errors';
import { showToast } from '@/lib/feedback/toast';
import { saveFile } from '@/lib/sheets/saveFile';
import { useOnlineWrite } from './useOnlineWrite';

export interface SheetRequest {
  path: string;
  /** The file's name, without its ending. */
  name: string;
  format: SheetFormat;
  method?: 'GET' | 'POST';
  params?: Params;
}

interface SheetDownload {
  /** True once the sheet has been saved or offered for sharing. A failure is shown. */
  download: (request: SheetRequest) => Promise<boolean>;
  busy: boolean;
}

export function useSheetDownload(): SheetDownload {
  const { mutateAsync, isPending } = useOnlineWrite(
    async (api, { path, name, format, method, params }: SheetRequest) => {
      const bytes = await api.bytes(path, { method, params: { ...params, format } });
      const safeName = name.replace(/[\\/:*?"<>|#%\s]+/g, ' ').slice(0, 80);
      await saveFile({ bytes, name: `${safeName.trim()}.${format}`, mime: SHEET_TYPES[format] });
    },
  );
  const download: SheetDownload['download'] = (request) =>
    mutateAsync(request).then(
      () => true,
      (error: unknown) => {
        showToast({ tone: 'error', message: errorWords(error) });
        return false;
      },
    );
  return { download, busy: isPending };
}
