import type { Trip } from '@crew-travel/contract/trip/trip';
import { useNow } from '@/hooks/ui/useNow';
import { tonightOf, type Tonight } from '@/lib/itinerary/tonight';
import { useJourney } from './useItinerary';

export function useTonight(onScreen: Trip): Tonight | null {
  return tonightOf(onScreen.stays, useJourney(onScreen).journey, useNow());
}
