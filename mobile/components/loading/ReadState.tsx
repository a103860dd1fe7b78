import type { ReactElement } from 'react';
import { ErrorState, LoadingState } from '@/components/core';
import type { Read } from '@/hooks/api/useRead';
import { errorWords } from '@/lib/api/errors';

/** Stands in for reads that have nothing to show yet. */
export function ReadState({
  reads,
}: {
  reads: Pick<Read<unknown>, 'data' | 'error' | 'refetch'>[];
}): ReactElement | null {
  const missing = reads.filter(({ data }) => data === undefined);
  if (missing.length === 0) return null;
  const error = missing.find((read) => read.error)?.error;
  if (!error) return <LoadingState />;
  return (
    <ErrorState message={errorWords(error)} onRetry={() => missing.forEach((read) => void read.refetch())} />
  );
}
