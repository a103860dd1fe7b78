import { useNavigation } from '@react-navigation/native';
import type { IconName } from '@/components/core';
import type { RoomingEditor } from '@/hooks/rooms/useRoomingEditor';

export interface RoomingTool {
  label: string;
  detail: string;
  icon: IconName;
  onPress(): void;
}

/** Buttons on a desk, and the rows of a drawer on a phone. */
export function useRoomingTools({ office, open }: RoomingEditor): RoomingTool[] {
  const navigation = useNavigation();
  const weekendId = office.plan.weekend.id;
  const leaving = (go: () => void) => (): void => {
    open(null);
    go();
  };
  return [
    {
      label: 'Add a hotel',
      detail: 'A new one, or one from another weekend',
      icon: 'business',
      onPress: () => open({ kind: 'addHotel' }),
    },
    {
      label: 'Who shares',
      detail: 'Singles, sharing groups and usual roommates',
      icon: 'people',
      onPress: leaving(() => navigation.navigate('OfficeSharing')),
    },
    {
      label: 'Export',
      detail: 'The rooming list for a hotel, or just its changes',
      icon: 'share',
      onPress: leaving(() => navigation.navigate('OfficeExport', { weekendId })),
    },
    {
      label: 'Import',
      detail: 'A rooming list, or the hotel’s reply with the numbers',
      icon: 'download',
      onPress: leaving(() => navigation.navigate('OfficeImport', { kind: 'rooms', weekendId })),
    },
  ];
}
