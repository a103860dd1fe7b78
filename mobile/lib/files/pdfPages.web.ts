import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
// Loaded into the page, so that no second script has to be fetched, offline or not.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

const PAGE_WIDTH = 1400;
export const MAX_PAGES = 20;

/** Draws a PDF's pages into `holder`, one after another, and gives their number. */
export async function drawPdf(
  bytes: Uint8Array,
  holder: HTMLElement,
  label: string,
  signal: AbortSignal,
): Promise<number> {
  // The reader takes over the buffer that it is given.
  const pdf = await getDocument({ data: bytes.slice(), isEvalSupported: false }).promise;
  try {
    for (let number = 1; number <= Math.min(pdf.numPages, MAX_PAGES) && !signal.aborted; number += 1) {
      const page = await pdf.getPage(number);
      const viewport = page.getViewport({ scale: PAGE_WIDTH / page.getViewport({ scale: 1 }).width });
      const canvas = Object.assign(document.createElement('canvas'), {
        width: viewport.width,
        height: viewport.height,
        role: 'img',
        ariaLabel: `${label}, page ${number}`,
      });
      canvas.style.width = '100%';
      await page.render({ canvas, viewport }).promise;
      if (!signal.aborted) holder.append(canvas);
    }
    return pdf.numPages;
  } finally {
    await pdf.destroy();
  }
}
