import type { ReactElement } from 'react';
import { Notice } from '@/components/core';

export function OfflineEditsNotice(): ReactElement {
  return <Notice tone="amber" icon="cloud-offline" message="Offline. Office edits need a connection." />;
}
