import type { ReactElement } from 'react';
import { LoadingState, Notice } from '@/components/core';
import { useHasLasted } from '@/hooks/ui/useHasLasted';

const SLOW_AFTER_MS = 3000;

/** A download is given minutes, and someone at a gate should not spend them on a bare spinner. */
export function FileWait(): ReactElement {
  const slow = useHasLasted(true, SLOW_AFTER_MS);
  return (
    <>
      <LoadingState />
      {slow && (
        <Notice
          icon="cloud-download"
          message="This file is not on this device yet, and the connection is slow."
        />
      )}
    </>
  );
}
