import { useEffect, type ReactNode } from 'react';
import { useFilesAhead } from '@/hooks/api/useDocuments';
import { useRead } from '@/hooks/api/useRead';
import { useWeekendsAhead } from '@/hooks/api/useWeekends';
import { endpoints } from '@/lib/api/endpoints';
import { dropWithdrawnFiles } from '@/lib/files/savedFiles';
import { runtime } from '@/lib/runtime';
import { useAppState } from '@/store/hooks';
import { scopeId, type Scope } from '@/store/scope';
import { selectKeptScopes } from '@/store/selectors';

function WeekendFiles({ scope, weekendId }: { scope: Scope; weekendId: string }): null {
  useFilesAhead(scope, weekendId);
  return null;
}

function PersonFiles({ scope }: { scope: Scope }): ReactNode {
  useRead({ scope, path: endpoints.papers.own, stored: true });
  useRead({ scope, path: endpoints.papers.ownRequests, stored: true });
  useRead({ scope, path: endpoints.expenses.own, stored: true });
  return useWeekendsAhead(scope).map(({ id }) => <WeekendFiles key={id} scope={scope} weekendId={id} />);
}

/** Keeps the coming weekends' documents, and the lists of papers and claims, for a manager's drivers too. */
export function DocumentSync(): ReactNode {
  useEffect(() => dropWithdrawnFiles(runtime), []);
  return useAppState(selectKeptScopes).map((scope) => <PersonFiles key={scopeId(scope)} scope={scope} />);
}
