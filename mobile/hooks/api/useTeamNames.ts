import type { Person } from '@crew-travel/contract/people';
import { FORMER_MEMBER } from '@crew-travel/contract/protocol';
import { boardPaths } from '@/lib/api/paths/board';
import { useOfficeRead } from './useOfficeRead';

export function useTeamNames(): { people: Person[]; nameOf(userId: string): string } {
  const { data } = useOfficeRead<Person[]>(boardPaths.people);
  const names = new Map(data?.map(({ id, displayName }) => [id, displayName]));
  return { people: data ?? [], nameOf: (userId) => names.get(userId) ?? (data ? FORMER_MEMBER : '…') };
}
