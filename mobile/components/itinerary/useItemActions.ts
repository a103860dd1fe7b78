import { useNavigation } from '@react-navigation/native';
import type { IconName } from '@/components/core';
import { useBoardingPass } from '@/hooks/itinerary/useBoardingPass';
import { isCalledOff, type PlanLine } from '@/lib/itinerary/planLines';
import { call, copy } from '@/lib/itinerary/reachOut';
import { destinationOf, openDirections } from '@/lib/places/directions';

export interface ItemAction {
  label: string;
  icon: IconName;
  onPress(): void;
}

/** What can be done about an item, the most helpful first. */
export function useItemActions(line: PlanLine, dutyPhone = ''): ItemAction[] {
  const navigation = useNavigation();
  const openPass = useBoardingPass(line.weekendId, line);
  const { type, weekendId, driverPhone, bookingRef } = line;
  const callOffice: ItemAction[] = dutyPhone
    ? [{ label: 'Call the office', icon: 'call', onPress: () => call(dutyPhone) }]
    : [];
  if (isCalledOff(line)) return callOffice;

  const destination = destinationOf(line);
  const openRoom = () => navigation.navigate('Weekend', { weekendId, screen: 'Room' });
  const actions: (ItemAction | false | '' | null)[] = [
    type === 'flight' && openPass && { label: 'Boarding pass', icon: 'ticket', onPress: openPass },
    driverPhone && { label: 'Call driver', icon: 'call', onPress: () => call(driverPhone) },
    line.stay && { label: 'Your room', icon: 'key', onPress: openRoom },
    destination && { label: 'Directions', icon: 'navigate', onPress: () => openDirections(destination) },
    bookingRef && { label: 'Copy reference', icon: 'copy', onPress: () => copy(bookingRef, 'Reference') },
    destination && { label: 'Copy address', icon: 'copy', onPress: () => copy(destination, 'Address') },
  ];
  const own = actions.filter((action) => typeof action === 'object' && action !== null);
  return line.step.trouble?.kind === 'missed' ? [...callOffice, ...own] : [...own, ...callOffice];
}
