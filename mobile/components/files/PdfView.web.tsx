import { PDF_MIME } from '@crew-travel/contract/common/uploadLimits';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { LoadingState, Notice, ToolButton } from '@/components/core';
import { drawPdf, MAX_PAGES } from '@/lib/files/pdfPages.web';
import { saveFile } from '@/lib/imports/saveFile';
import { space } from '@/theme';
import { Enlargeable } from './Enlargeable';
import { PdfFailed } from './PdfFailed';

export function PdfView({ bytes, label }: { bytes: Uint8Array; label: string }): ReactElement {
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

  const download = (
    <ToolButton
      icon="download"
      label="Download"
      onPress={() => void saveFile({ bytes, name: `${label}.pdf`, mime: PDF_MIME })}
      grow
    />
  );
  if (pages === 'failed') return <PdfFailed>{download}</PdfFailed>;
  return (
    <>
      <Enlargeable moreButtons={download}>
        <div ref={holder} style={{ display: 'grid', gap: space.sm }} />
      </Enlargeable>
      {pages === undefined && <LoadingState />}
      {Number(pages) > MAX_PAGES && (
        <Notice
          message={`These are the first ${MAX_PAGES} of ${pages} pages. Download it to see the rest.`}
        />
      )}
    </>
  );
}
