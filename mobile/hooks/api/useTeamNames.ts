import type { Person } from '@crew-travel/contract/people/people';
import { useMemo } from 'react';
import { namesOf, type NameOf } from '@/lib/office/officeView';
import { usePeople } from './useTeam';

export function useTeamNames(): { people: Person[]; nameOf: NameOf } {
  const { data } = usePeople();
  return useMemo(() => ({ people: data ?? [], nameOf: data ? namesOf(data) : () => '…' }), [data]);
}
