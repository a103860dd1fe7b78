import type { ReactNode } from 'react';
import { ErrorState, LoadingState } from '@/components/core';
import type { Read } from '@/hooks/api/useRead';
import { errorWords } from '@/lib/api/errors';

interface Props<Data> {
  read: Read<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows a read's data once there is any, and its loading or its failure until then. */
export function ReadGate<Data>({ read: { data, error, refetch }, children }: Props<Data>): ReactNode {
  if (data !== undefined) return children(data);
  return error ? <ErrorState message={errorWords(error)} onRetry={refetch} /> : <LoadingState />;
}
