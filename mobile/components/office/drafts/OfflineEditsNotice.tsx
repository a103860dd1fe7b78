import type { ReactElement } from 'react';
import { Notice } from '@/components/core';
import { ConnectionNotice } from '@/components/shell/ConnectionNotice';
import { useOnline } from '@/hooks/session/useOnline';

/** Says that the Office cannot save just now: there is no connection, or the session has ended. */
export function OfflineEditsNotice(): ReactElement {
  if (useOnline()) return <ConnectionNotice />;
  return <Notice tone="amber" icon="cloud-offline" message="Offline. Office edits need a connection." />;
}
