import { searchClaims } from '@crew-travel/contract/paperwork/claimSearch';
import type { Expense } from '@crew-travel/contract/paperwork/expenses';
import { useState } from 'react';
import { useTeamNames } from '@/hooks/api/usePeople';
import type { Search } from '@/hooks/ui/useSearch';
import { useSettled } from '@/hooks/ui/useSettled';

export interface ClaimFilter {
  search: Search<Expense>;
  /** Empty for everyone, and for every weekend. */
  userId: string;
  weekendId: string;
  setUserId: (userId: string) => void;
  setWeekendId: (weekendId: string) => void;
  shown: Expense[];
}

export function useClaimFilter(claims: readonly Expense[]): ClaimFilter {
  const names = new Map(useTeamNames().people.map(({ id, displayName }) => [id, displayName]));
  const [text, setText] = useState('');
  const [chosenId, setChosenId] = useState('');
  const [weekendId, setWeekendId] = useState('');
  const { namedIds, found } = searchClaims(claims, useSettled(text), names);
  // The next name typed takes the place of the person chosen before.
  const userId = (namedIds.length === 1 && namedIds[0]) || chosenId;
  return {
    search: { text, setText, found },
    userId,
    weekendId,
    setWeekendId,
    setUserId(id) {
      setChosenId(id);
      setText('');
    },
    shown: found.filter(
      (claim) => (!userId || claim.userId === userId) && (!weekendId || claim.weekendId === weekendId),
    ),
  };
}
