import { useNavigation } from '@react-navigation/native';
import type { PlanLine } from '@/lib/itinerary/planLines';

/** Opens an item's drawer on its own weekend's itinerary. */
export function useOpenLine(): (line: PlanLine) => void {
  const navigation = useNavigation();
  return ({ id, weekendId }) =>
    navigation.navigate('Weekend', { weekendId, screen: 'Itinerary', params: { itemId: id } });
}
