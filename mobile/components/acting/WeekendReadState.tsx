import type { ReactElement } from 'react';
import { ErrorState } from '@/components/core';
import { ReadState } from '@/components/loading/ReadState';
import type { Read } from '@/hooks/api/useRead';
import { useWeekends } from '@/hooks/api/useWeekends';
import { useWeekendId } from '@/hooks/navigation/useWeekendId';
import { isOffline, isRefusal } from '@/lib/api/errors';
import { NotOnWeekend } from './NotOnWeekend';

const NOT_SAVED = 'This weekend is not on this phone yet. It loads as soon as you have a connection.';

/** Stands in for a weekend's read that has nothing to show. */
export function WeekendReadState({ read }: { read: Read<unknown> }): ReactElement | null {
  const weekendId = useWeekendId();
  const isUnlisted = useWeekends().data?.every(({ id }) => id !== weekendId);
  if (read.data !== undefined) return null;
  // With no server to ask, the person's stored list of weekends answers.
  if (isRefusal(read.error) || (isOffline(read.error) && isUnlisted)) return <NotOnWeekend />;
  if (isOffline(read.error)) return <ErrorState message={NOT_SAVED} onRetry={() => void read.refetch()} />;
  return <ReadState reads={[read]} />;
}
