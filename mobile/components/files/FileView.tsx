import { PDF_MIME, TEXT_MIME } from '@crew-travel/contract/common/uploadLimits';
import type { ReactElement } from 'react';
import { AppText, ErrorState } from '@/components/core';
import { useFile, type FileSource } from '@/hooks/api/useFiles';
import { errorWords, isOffline } from '@/lib/api/errors';
import { FileWait } from './FileWait';
import { PhotoView } from './PhotoView';
import { PdfView } from './PdfView';

export function FileView({ source, label }: { source: FileSource; label: string }): ReactElement {
  const { data, error, refetch } = useFile(source);
  if (data?.mime === PDF_MIME) return <PdfView bytes={data.bytes} label={label} />;
  if (data?.mime === TEXT_MIME) {
    return (
      <AppText variant="monoNote" selectable>
        {new TextDecoder().decode(data.bytes)}
      </AppText>
    );
  }
  if (data) return <PhotoView file={data} label={label} />;
  if (!error) return <FileWait />;
  const message = isOffline(error)
    ? 'This file is not saved on this device yet. Connect to open it.'
    : errorWords(error);
  return <ErrorState message={message} onRetry={() => void refetch()} />;
}
