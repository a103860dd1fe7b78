import { wordsOfClaim } from '@crew-travel/contract/paperwork/claimSearch';
import type { Expense } from '@crew-travel/contract/paperwork/expenses';
import { foldText } from '@crew-travel/contract/text/matching';
import { useState } from 'react';
import { useTeamNames } from '@/hooks/api/usePeople';
import { useSearch, type Search } from '@/hooks/ui/useSearch';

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
  const { people, nameOf } = useTeamNames();
  const search = useSearch(claims, (claim) => wordsOfClaim(claim, nameOf(claim.userId)));
  const [chosenId, setChosenId] = useState('');
  const [weekendId, setWeekendId] = useState('');
  // A whole name means that person: not a longer name that holds it, nor a note that mentions them.
  const typed = foldText(search.text.trim());
  const named = typed ? people.filter(({ displayName }) => foldText(displayName) === typed) : [];
  const userId = chosenId || (named.length === 1 && named[0]?.id) || '';
  return {
    search,
    userId,
    weekendId,
    setWeekendId,
    setUserId(id) {
      setChosenId(id);
      search.setText('');
    },
    shown: search.found.filter(
      (claim) => (!userId || claim.userId === userId) && (!weekendId || claim.weekendId === weekendId),
    ),
  };
}
