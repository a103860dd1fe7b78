import { useEffect, type ReactNode } from 'react';
import { useFilesAhead } from '@/hooks/api/useDocuments';
import { useRead } from '@/hooks/api/useRead';
import { useWeekendsAhead } from '@/hooks/api/useWeekends';
import { dropWithdrawnFiles } from '@/lib/files/savedFiles';
import { runtime } from '@/lib/runtime';
import { useAppState } from '@/store/hooks';
import { scopeId, type Scope } from '@/store/scope';
import { selectKeptScopes } from '@/store/selectors';
import { travelKeys } from '@/lib/query/travelKeys';

function WeekendFiles({ scope, weekendId }: { scope: Scope; weekendId: string }): null {
  useFilesAhead(scope, weekendId);
  return null;
}

function PersonFiles({ scope }: { scope: Scope }): ReactNode {
  useRead({ scope, key: travelKeys.ownPapers, stored: true });
  useRead({ scope, key: travelKeys.ownPaperRequests, stored: true });
  useRead({ scope, key: travelKeys.ownExpenses, stored: true });
  useRead({ scope, key: travelKeys.claimWeekends, stored: true });
  return useWeekendsAhead(scope).map(({ id }) => <WeekendFiles key={id} scope={scope} weekendId={id} />);
}

/** Keeps the coming weekends' documents, and the lists of papers and claims, for a manager's drivers too. */
export function DocumentSync(): ReactNode {
  useEffect(() => dropWithdrawnFiles(runtime), []);
  return useAppState(selectKeptScopes).map((scope) => <PersonFiles key={scopeId(scope)} scope={scope} />);
}
