import type { ItineraryItem } from '@crew-travel/contract/trip';

/** Opens the boarding pass for a flight, where the person has one. */
export function useBoardingPass(_weekendId: string, _item: ItineraryItem): (() => void) | null {
  return null;
}
