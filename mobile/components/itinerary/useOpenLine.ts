import type { ItineraryItem } from '@crew-travel/contract/trip/trip';
import { useNavigation } from '@react-navigation/native';

/** Opens an item's drawer on its own weekend's itinerary. */
export function useOpenLine(): (line: ItineraryItem) => void {
  const navigation = useNavigation();
  return ({ id, weekendId }) =>
    navigation.navigate('Weekend', { weekendId, screen: 'Itinerary', params: { itemId: id } });
}
