import { PDF_MIME } from '@crew-travel/contract/uploadLimits';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ActionButton, ErrorState, LoadingState, Notice } from '@/components/core';
import { drawPdf, MAX_PAGES } from '@/lib/files/pdfPages.web';
import { space, usePalette } from '@/theme';

function download(bytes: Uint8Array, label: string): void {
  const href = URL.createObjectURL(new Blob([bytes.slice()], { type: PDF_MIME }));
  Object.assign(document.createElement('a'), { href, download: `${label}.pdf` }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

export default function PdfView({ bytes, label }: { bytes: Uint8Array; label: string }): ReactElement {
  const palette = usePalette();
  const holder = useRef<HTMLDivElement>(null);
  const [pages, setPages] = useState<number | 'failed'>();

  useEffect(() => {
    const element = holder.current;
    if (!element) return undefined;
    const closing = new AbortController();
    drawPdf(bytes, element, label, closing.signal).then(setPages, () => setPages('failed'));
    return () => {
      closing.abort();
      element.replaceChildren();
    };
  }, [bytes, label]);

  return (
    <>
      <div
        ref={holder}
        style={{ display: 'grid', gap: space.sm, background: palette.rule, padding: pages ? 1 : 0 }}
      />
      {pages === undefined && <LoadingState />}
      {pages === 'failed' && (
        <ErrorState title="This PDF could not be shown" message="It may be damaged or have a password." />
      )}
      {Number(pages) > MAX_PAGES && (
        <Notice message={`These are the first ${MAX_PAGES} of ${pages} pages.`} />
      )}
      <ActionButton
        compact
        kind="secondary"
        icon="download"
        label="Download"
        onPress={() => download(bytes, label)}
      />
    </>
  );
}
