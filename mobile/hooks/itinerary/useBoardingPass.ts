import type { ItineraryItem } from '@crew-travel/contract/trip/trip';
import { useNavigation } from '@react-navigation/native';
import { useDocuments } from '@/hooks/api/useDocuments';
import { useScope } from '@/hooks/session/useScope';

/** Opens the boarding pass for a flight. For one that only may be this flight's, it opens the list. */
export function useBoardingPass(weekendId: string, item: ItineraryItem): (() => void) | null {
  const navigation = useNavigation();
  const { data = [] } = useDocuments(useScope(), weekendId);
  const passes = data.filter(({ category }) => category === 'boardingPass');
  const documentId = passes.filter(({ itemId }) => itemId === item.id).at(-1)?.id;
  // An untied pass that an earlier release stored names no flights, so it may be for any.
  const mayHaveOne = passes.some(({ itemId, mayBeFor }) => mayBeFor?.includes(item.id) ?? !itemId);
  if (!documentId && !mayHaveOne) return null;
  const params = documentId ? ({ documentId, backTo: 'Itinerary' } as const) : {};
  return () => navigation.navigate('Weekend', { weekendId, screen: 'Documents', params });
}
