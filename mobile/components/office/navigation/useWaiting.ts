import { useTeamClaims } from '@/hooks/api/useExpenses';
import { useTeamPapers } from '@/hooks/api/usePapers';
import { useDeletions } from '@/hooks/api/usePeople';
import { TEAM_PLACES, type Place } from './places';

/** The team's screens, each with how much waits for the office there. */
export function useWaiting(): { place: Place; count: number }[] {
  const waiting: Partial<Record<Place['screen'], number>> = {
    OfficePapers: useTeamPapers().data?.filter(({ status }) => status === 'submitted').length,
    OfficeExpenses: useTeamClaims('submitted').data?.length,
    OfficeDeletions: useDeletions().data?.filter(({ requestedAt }) => requestedAt).length,
  };
  return TEAM_PLACES.map((place) => ({ place, count: waiting[place.screen] ?? 0 }));
}

export const labelWithCount = ({ label }: Place, count = 0): string =>
  count > 0 ? `${label}, ${count} waiting` : label;
