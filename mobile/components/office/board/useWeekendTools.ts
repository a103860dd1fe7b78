import { useNavigation } from '@react-navigation/native';
import type { IconName } from '@/components/core';

export interface WeekendTool {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** The way to each of a weekend's other screens. */
export function useWeekendTools(weekendId: string): WeekendTool[] {
  const navigation = useNavigation();
  const weekend = { weekendId };
  return [
    { label: 'Rooms', icon: 'bed', onPress: () => navigation.navigate('OfficeRooms', weekend) },
    { label: 'Cars', icon: 'car', onPress: () => navigation.navigate('OfficeCars', weekend) },
    {
      label: 'Import',
      icon: 'download',
      onPress: () => navigation.navigate('OfficeImport', { weekendId, kind: 'itinerary' }),
    },
    { label: 'Check', icon: 'shield-checkmark', onPress: () => navigation.navigate('OfficeCheck', weekend) },
    {
      label: 'Who has the plan',
      icon: 'checkmark-done',
      onPress: () => navigation.navigate('OfficeReceipts', weekend),
    },
    { label: 'History', icon: 'time', onPress: () => navigation.navigate('OfficeHistory', weekend) },
    { label: 'Documents', icon: 'ticket', onPress: () => navigation.navigate('OfficeDocuments', weekend) },
    {
      label: 'Chat',
      icon: 'chatbubble',
      onPress: () => navigation.navigate('Weekend', { weekendId, screen: 'Chat' }),
    },
    {
      label: 'Swap a person',
      icon: 'swap-horizontal',
      onPress: () => navigation.navigate('OfficeSwap', weekend),
    },
    {
      label: 'Continue to next',
      icon: 'arrow-forward',
      onPress: () => navigation.navigate('OfficeContinue', weekend),
    },
    { label: 'Export', icon: 'share', onPress: () => navigation.navigate('OfficeExport', weekend) },
    { label: 'Copy weekend', icon: 'copy', onPress: () => navigation.navigate('OfficeCopy', weekend) },
    { label: 'Edit weekend', icon: 'create', onPress: () => navigation.navigate('OfficeWeekend', weekend) },
  ];
}
