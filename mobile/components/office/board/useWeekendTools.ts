import { CommonActions, useNavigation } from '@react-navigation/native';
import type { IconName } from '@/components/core';
import { weekendPlaces } from '@/components/office/navigation/places';

interface ToolGroup {
  title: string;
  tools: { label: string; icon: IconName; onPress: () => void }[];
}

/** For a phone, which has no sidebar: the way from the board to each of a weekend's other screens. */
export function useWeekendTools(weekendId: string): ToolGroup[] {
  const navigation = useNavigation();
  return weekendPlaces(weekendId).map(({ title, places }) => ({
    title,
    tools: places
      .filter(({ screen }) => screen !== 'OfficeBoard')
      .map(({ label, icon, screen, params }) => ({
        label,
        icon,
        onPress: () => navigation.dispatch(CommonActions.navigate(screen, params)),
      })),
  }));
}
