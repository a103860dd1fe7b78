import { SHEET_TYPES, type SheetFormat } from '@crew-travel/contract/imports/sheetLimits';
import type { Params } from '@/lib/api/client';
import { teamPaths } from '@/lib/api/paths/team';
import { runtime } from '@/lib/runtime';
import { saveFile } from '@/lib/imports/saveFile';
import { useOfficeAction } from './useOfficeAction';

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
  const { run, busy } = useOfficeAction();
  const download: SheetDownload['download'] = async ({ path, name, format, method, params }) => {
    const saved = await run(async (api) => {
      const bytes = await api.bytes(path, { method, params: { ...params, format } });
      const safeName = name.replace(/[\\/:*?"<>|#%\s]+/g, ' ').slice(0, 80);
      await saveFile({ bytes, name: `${safeName.trim()}.${format}`, mime: SHEET_TYPES[format] });
      // A sheet of links makes them.
      if (method === 'POST') void runtime.reads.refresh(teamPaths.people);
    });
    return saved !== undefined;
  };
  return { download, busy };
}
