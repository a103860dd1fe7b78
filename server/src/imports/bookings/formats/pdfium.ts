import { PDFiumLibrary, PDFiumModule } from '@hyzyla/pdfium';
import type { Box, Word } from '../passes/pictures';
import type { Page } from '../passes/readPasses';
import { Unreadable } from '../reading/reading';

/** The parts of PDFium's C interface that say where each letter stands. The package's classes do not wrap them. */
type Pdfium = Awaited<ReturnType<typeof PDFiumModule>> & {
  _FPDF_InitLibrary(): void;
  _FPDFText_GetUnicode(text: number, index: number): number;
  _FPDFText_GetLooseCharBox(text: number, index: number, rectangle: number): number;
  _FPDF_PageToDevice(...pageThenAreaThenPointThenResult: number[]): number;
};

export interface Pdf {
  pageCount: number;
  /** Drawn with its longer side at `edge` pixels. `text` is in the order in which the file holds it. */
  page(index: number, edge: number): Promise<Page & { text: string }>;
  close(): void;
}

const MAX_LETTERS_ON_A_PAGE = 50_000;
let loading: Promise<Pdfium> | undefined;

async function load(): Promise<Pdfium> {
  const pdfium = (await PDFiumModule({})) as Pdfium;
  pdfium._FPDF_InitLibrary();
  return pdfium;
}

function wordsOn(pdfium: Pdfium, document: number, index: number, width: number, height: number): Word[] {
  const page = pdfium._FPDF_LoadPage(document, index);
  const letters = pdfium._FPDFText_LoadPage(page);
  const result = pdfium.wasmExports.malloc(16);
  const toPixels = (x: number, y: number): number[] => {
    pdfium._FPDF_PageToDevice(page, 0, 0, width, height, 0, x, y, result, result + 4);
    return [...new Int32Array(pdfium.HEAPU8.buffer, result, 2)];
  };
  const boxOf = (first: number, last: number): Box => {
    const corners = [first, last].flatMap((letter) => {
      pdfium._FPDFText_GetLooseCharBox(letters, letter, result);
      const [left = 0, top = 0, right = 0, bottom = 0] = new Float32Array(pdfium.HEAPU8.buffer, result, 4);
      return [toPixels(left, top), toPixels(right, bottom)];
    });
    const [xs, ys] = [corners.map(([x = 0]) => x), corners.map(([, y = 0]) => y)];
    return { left: Math.min(...xs), top: Math.min(...ys), right: Math.max(...xs), bottom: Math.max(...ys) };
  };
  try {
    const length = pdfium._FPDFText_CountChars(letters);
    if (length > MAX_LETTERS_ON_A_PAGE)
      throw new Unreadable('tooLarge', `Page ${index + 1} has too much text to be a booking.`);
    const text = Array.from({ length }, (_, at) =>
      String.fromCharCode(pdfium._FPDFText_GetUnicode(letters, at)),
    ).join('');
    return [...text.matchAll(/\S+/g)].map(({ 0: word, index: at }) => ({
      text: word,
      ...boxOf(at, at + word.length - 1),
    }));
  } finally {
    pdfium.wasmExports.free(result);
    pdfium._FPDFText_ClosePage(letters);
    pdfium._FPDF_ClosePage(page);
  }
}

export async function openPdf(bytes: Uint8Array): Promise<Pdf> {
  const pdfium = await (loading ??= load());
  const document = await new PDFiumLibrary(pdfium).loadDocument(bytes).catch((error: Error) => {
    throw /password|security/i.test(error.message)
      ? new Unreadable(
          'locked',
          'This PDF is locked with a password. Open it, print it to a new PDF, and add that.',
        )
      : new Unreadable('damaged', 'This PDF is damaged. Download it again.');
  });
  const copy = pdfium.wasmExports.malloc(bytes.length);
  pdfium.HEAPU8.set(bytes, copy);
  const handle = pdfium._FPDF_LoadMemDocument(copy, bytes.length, 0);
  return {
    pageCount: document.getPageCount(),
    async page(index, edge) {
      const page = document.getPage(index);
      // Drawing a page closes it.
      const [text, { originalWidth, originalHeight }] = [page.getText(), page.getOriginalSize()];
      const { data, width, height } = await page.render({
        scale: edge / Math.max(originalWidth, originalHeight),
        render: 'bitmap',
      });
      return { text, pixels: { data, width, height }, words: wordsOn(pdfium, handle, index, width, height) };
    },
    close() {
      document.destroy();
      pdfium._FPDF_CloseDocument(handle);
      pdfium.wasmExports.free(copy);
    },
  };
}
