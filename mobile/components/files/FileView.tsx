import { PDF_MIME } from '@crew-travel/contract/uploadLimits';
import { lazy, type ReactElement } from 'react';
import { ErrorState, LoadingState, OnDemand } from '@/components/core';
import { useFile, type FileSource } from '@/hooks/api/useFile';
import { errorWords, isOffline } from '@/lib/api/errors';
import { PhotoView } from './PhotoView';

const PdfView = lazy(() => import('./PdfView'));

export function FileView({ source, label }: { source: FileSource; label: string }): ReactElement {
  const { data, error, refetch } = useFile(source);
  if (data?.mime === PDF_MIME)
    return (
      <OnDemand>
        <PdfView bytes={data.bytes} label={label} />
      </OnDemand>
    );
  if (data) return <PhotoView file={data} label={label} />;
  if (!error) return <LoadingState />;
  const message = isOffline(error)
    ? 'This file is not saved on this device yet. Connect to open it.'
    : errorWords(error);
  return <ErrorState message={message} onRetry={() => void refetch()} />;
}
