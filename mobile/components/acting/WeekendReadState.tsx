import type { ReactElement } from 'react';
import { ErrorState } from '@/components/core';
import { ReadState } from '@/components/loading/ReadState';
import type { Read } from '@/hooks/api/useRead';
import { isOffline, isRefusal } from '@/lib/api/errors';
import { NotOnWeekend } from './NotOnWeekend';

const NOT_SAVED = 'This weekend is not on this phone yet. It loads as soon as you have a connection.';

/** Stands in for a weekend's read that has nothing to show. */
export function WeekendReadState({ read }: { read: Read<unknown> }): ReactElement | null {
  if (read.data !== undefined) return null;
  if (isRefusal(read.error)) return <NotOnWeekend />;
  if (isOffline(read.error)) return <ErrorState message={NOT_SAVED} onRetry={() => void read.refetch()} />;
  return <ReadState reads={[read]} />;
}
