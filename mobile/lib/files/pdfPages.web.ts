const PAGE_WIDTH = 1400;
export const MAX_PAGES = 20;

/** Draws a PDF's pages into `holder`, one after another, and gives their number. */
export async function drawPdf(
  bytes: Uint8Array,
  holder: HTMLElement,
  label: string,
  signal: AbortSignal,
): Promise<number> {
  const { getDocument, GlobalWorkerOptions, version } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  // The build puts the worker and the decoders for scans here, and the service worker keeps them.
  const readerFiles = `/pdfjs/${version}/`;
  GlobalWorkerOptions.workerSrc = `${readerFiles}pdf.worker.min.mjs`;
  // The reader takes over the buffer that it is given.
  const reading = getDocument({ data: bytes.slice(), isEvalSupported: false, wasmUrl: readerFiles });
  try {
    const pdf = await reading.promise;
    for (let number = 1; number <= Math.min(pdf.numPages, MAX_PAGES) && !signal.aborted; number += 1) {
      const page = await pdf.getPage(number);
      const viewport = page.getViewport({ scale: PAGE_WIDTH / page.getViewport({ scale: 1 }).width });
      const canvas = Object.assign(document.createElement('canvas'), {
        width: viewport.width,
        height: viewport.height,
        role: 'img',
        ariaLabel: `${label}, page ${number}`,
      });
      canvas.style.cssText =
        'width: 100%; box-sizing: border-box; border: 1px solid #8884; border-radius: 12px';
      await page.render({ canvas, viewport }).promise;
      page.cleanup();
      if (!signal.aborted) holder.append(canvas);
    }
    return pdf.numPages;
  } finally {
    await reading.destroy();
  }
}
