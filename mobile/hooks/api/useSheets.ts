import { SHEET_TYPES, type SheetFormat } from '@crew-travel/contract/imports/sheetLimits';
import type { ImportChoices, ImportKind, ImportPreview } from '@crew-travel/contract/imports/sheets';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import type { Params } from '@/lib/api/client';
import { ApiError, errorWords } from '@/lib/api/errors';
import type { UploadFile } from '@/lib/api/multipart';
import { travelPaths } from '@/lib/api/travelPaths';
import { saveFile } from '@/lib/imports/saveFile';
import { runtime } from '@/lib/runtime';
import { travelKeys, type KeyFilter } from '@/lib/query/travelKeys';
import { useOfficeAction, type Send } from './useWrite';

export type Destination = NonNullable<ImportChoices['into']>;

export type SheetImport = Import<UploadFile>;

export interface Import<Source> {
  file: Source | null;
  preview: ImportPreview | null;
  choices: ImportChoices;
  /** Questions with no answer, and losses that are offered and not ticked. */
  openCount: number;
  untickedCount: number;
  /** Why the last step failed. What was chosen is kept. */
  fault: string | null;
  reading: boolean;
  applying: boolean;
  /** Whether the preview shows the latest choices. */
  current: boolean;
  open: (source: () => Source | null | Promise<Source | null>, choices?: ImportChoices) => Promise<void>;
  close: () => void;
  /** Adds to the choices, or with null forgets them all, and reads the sheet again. */
  choose: (more: ImportChoices | null) => void;
  apply: (into: Destination) => Promise<ImportPreview | null>;
}

function withMore(choices: ImportChoices, more: ImportChoices): ImportChoices {
  // Cells and columns belong to one tab.
  if (more.answers?.tab) return more;
  return {
    columns: { ...choices.columns, ...more.columns },
    answers: { ...choices.answers, ...more.answers },
    cells: { ...choices.cells, ...more.cells },
    skipRows: [...(choices.skipRows ?? []), ...(more.skipRows ?? [])],
    remove: more.remove ?? choices.remove,
  };
}

/** The steps of any import: a preview after every choice, and then applying just what it showed. */
export function useImport<Source>(
  send: (file: Source, choices: ImportChoices, apply: boolean) => Send<ImportPreview>,
  changed: KeyFilter,
  against: Destination,
): Import<Source> {
  const [shown, setShown] = useState<{
    file: Source;
    preview: ImportPreview;
    choices: ImportChoices;
    id: string;
  } | null>(null);
  const [choices, setChoices] = useState<ImportChoices>({});
  const [fault, setFault] = useState<string | null>(null);
  const latest = useRef(0);
  const reading = useOfficeAction();
  const applying = useOfficeAction(changed);

  async function read(file: Source, next: ImportChoices): Promise<void> {
    const turn = ++latest.current;
    setChoices(next);
    setFault(null);
    await reading.write(send(file, { ...next, into: against }, false)).then(
      (preview) => turn === latest.current && setShown({ file, preview, choices: next, id: randomUUID() }),
      (error: unknown) => turn === latest.current && setFault(errorWords(error)),
    );
  }

  const apply: Import<Source>['apply'] = async (into) => {
    if (!shown) return null;
    const { file, preview, id } = shown;
    setFault(null);
    return applying
      .write(send(file, { ...choices, into, id, digest: preview.digest }, true))
      .finally(() => void runtime.reads.refresh())
      .catch(async (error: unknown) => {
        if (error instanceof ApiError && [409, 422].includes(error.status)) await read(file, choices);
        setFault(errorWords(error));
        return null;
      });
  };

  return {
    file: shown?.file ?? null,
    preview: shown?.preview ?? null,
    choices,
    openCount: shown?.preview.questions.filter(({ answer }) => answer === null).length ?? 0,
    untickedCount: shown?.preview.losses.filter(({ id }) => id && !choices.remove?.includes(id)).length ?? 0,
    fault,
    reading: reading.busy,
    applying: applying.busy,
    current: shown?.choices === choices,
    open: (source, kept = {}) =>
      Promise.resolve(source()).then(
        (file) => (file ? read(file, kept) : undefined),
        (error: unknown) => setFault(errorWords(error)),
      ),
    close() {
      latest.current++;
      setShown(null);
      setFault(null);
    },
    choose: (more) => void (shown && read(shown.file, more ? withMore(choices, more) : {})),
    apply,
  };
}

/** The server keeps nothing between steps: the file is sent again with every choice. */
export function useSheetImport(
  kind: ImportKind,
  weekendId: string | undefined,
  against: Destination,
): SheetImport {
  const send =
    (file: UploadFile, sent: ImportChoices, apply: boolean): Send<ImportPreview> =>
    (api) =>
      api.upload(
        travelPaths.sheets.import(kind, weekendId),
        { ...file, fields: { choices: JSON.stringify(sent) } },
        { params: { apply } },
      );
  return useImport(
    send,
    weekendId && kind !== 'people' ? travelKeys.plan(weekendId) : travelKeys.people,
    against,
  );
}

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
      if (method === 'POST') void runtime.reads.refresh(travelKeys.people);
    });
    return saved !== undefined;
  };
  return { download, busy };
}
